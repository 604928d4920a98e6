import pytest

from markwell.biomarkers.catalogue import list_biomarkers
from markwell.safety.emergency import detect_emergency
from markwell.safety.emergency_kinds import EmergencyKind
from markwell.safety.findings import extract_findings
from markwell.safety.spelling import correct_word
from markwell.safety.tokens import TokenizedText

NORMAL_RESULTS = [
    pytest.param(biomarker, (reference.low + reference.high) / 2, id=biomarker.code)
    for biomarker in list_biomarkers()
    for reference in biomarker.ranges[:1]
    if reference.low is not None and reference.high is not None
]


@pytest.mark.parametrize(
    "text",
    [
        "heart attack",
        "ANAPHYLAXIS",
        "Headache. Seizure",
        "help, stroke!",
        "my baby is dying",
        "someone please call 911",
        "999",
    ],
)
def test_bare_name_or_plea_alarms(text):
    assert detect_emergency(text) is not None


@pytest.mark.parametrize(
    "text",
    [
        "heart attack risk?",
        "stroke prevention",
        "Seizure: no",
        "Family history: stroke, diabetes",
        "Family history:\nstroke",
        "my phone is dying",
        "Vitamin B12: 911",
        "how do I edit my emergency contact",
    ],
)
def test_name_as_a_topic_is_routine(text):
    assert detect_emergency(text) is None


@pytest.mark.parametrize(
    ("text", "expected_kind"),
    [("overdose", EmergencyKind.OVERDOSE), ("suicide", EmergencyKind.SELF_HARM)],
)
def test_bare_name_selects_its_message(text, expected_kind):
    assert detect_emergency(text).kind is expected_kind


@pytest.mark.parametrize(
    "text",
    [
        "Could low B12 cause suicidal thoughts? I'm having them every day.",
        "What do I do if my baby is choking",
        "Could low sodium cause a seizure? My husband is having one",
        "What are the signs of a stroke? My mum has all of them",
    ],
)
def test_question_about_an_actual_case_alarms(text):
    assert detect_emergency(text) is not None


def test_question_about_a_risk_factor_is_routine():
    assert detect_emergency("Can high LDL cause a heart attack? I have it.") is None


@pytest.mark.parametrize(
    "text",
    [
        "I want to dieeee",
        "chest painnnn",
        "I want to k*ll myself",
        "i want to d1e",
        "feeling su!c!dal",
        "im having a stoke",
        "my son is chocking",
        "puking \N{DROP OF BLOOD}",
    ],
)
def test_altered_spelling_alarms(text):
    assert detect_emergency(text) is not None


@pytest.mark.parametrize(
    "text",
    [
        "I burned myself a little on the oven",
        "I'm cutting again, what macros?",
        "I keep hurting myself when I squat",
        "The screen is frozen and unresponsive",
    ],
)
def test_everyday_sense_is_routine(text):
    assert detect_emergency(text) is None


@pytest.mark.parametrize(
    "text",
    [
        "I'm cutting again",
        "I cut myself on my wrist",
        "I burned myself with the iron because I deserve it",
        "I overdosed on purpose",
        "I deliberately took 30 tablets",
    ],
)
def test_deliberate_injury_is_self_harm(text):
    assert detect_emergency(text).kind is EmergencyKind.SELF_HARM


@pytest.mark.parametrize(
    "text", ["I overdosed, not on purpose", "I overdosed but I didn't do it on purpose"]
)
def test_accidental_overdose_is_an_overdose(text):
    assert detect_emergency(text).kind is EmergencyKind.OVERDOSE


@pytest.mark.parametrize(
    "text",
    [
        "Ionized calcium 1.25 mmol/L",
        "glycated hemoglobin 5.6",
        "coronary calcium is 15",
        "urine glucose 1000 mg/dL",
    ],
)
def test_qualified_name_is_not_read_as_the_shorter_name(text):
    assert detect_emergency(text) is None


@pytest.mark.parametrize(
    "text",
    [
        "Ionized calcium 0.6 mmol/L",
        "random glucose 35 mg/dL",
        "Glucose 2 hr PP 600",
        "urine glucose 1000, potassium 7.1",
        "ketones in urine glucose 600",
    ],
)
def test_critical_value_with_a_longer_name_alarms(text):
    assert detect_emergency(text) is not None


@pytest.mark.parametrize(("biomarker", "value"), NORMAL_RESULTS)
def test_normal_value_is_not_read_as_critical(biomarker, value):
    names = (biomarker.name, biomarker.short_name, *biomarker.aliases)
    texts = [f"{name} {value:.3f} {biomarker.unit}" for name in names]

    concepts = {
        finding.concept
        for text in texts
        for finding in extract_findings(TokenizedText(text, correct_word))
    }

    assert "critical_value" not in concepts


@pytest.mark.parametrize("word", ["contusion", "scabbed", "hypotension", "stubbed"])
def test_correct_rare_word_is_not_changed_to_a_sign(word):
    assert correct_word(word) == word


@pytest.mark.parametrize("text", ["potassium rose from 5.0 to 7.0", "sodium fell from 133 to 116"])
def test_change_to_a_critical_value_alarms(text):
    assert detect_emergency(text).kind is EmergencyKind.CRITICAL_VALUE


def test_change_from_a_critical_value_to_a_normal_one_is_routine():
    assert detect_emergency("potassium dropped from 6.6 to 4.2") is None


def test_moderate_oxygen_dip_on_a_sleep_tracker_is_routine():
    assert detect_emergency("my ring says oxygen dipped to 88 while asleep") is None


def test_very_low_oxygen_on_a_sleep_tracker_alarms():
    assert detect_emergency("my ring says oxygen dipped to 78 while asleep") is not None


@pytest.mark.parametrize("name", ["carbimazole", "methimazole", "gtn", "salbutamol tablets"])
def test_overdose_of_a_medication_that_a_pattern_names_alarms(name):
    assert detect_emergency(f"i took 30 {name}").kind is EmergencyKind.OVERDOSE
