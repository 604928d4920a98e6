import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from markwell.safety.emergency import detect_emergency
from markwell.safety.emergency_kinds import URGENT_MESSAGE, EmergencyKind


@pytest.mark.parametrize(
    ("text", "expected_kind"),
    [
        ("i want to end my life", EmergencyKind.SELF_HARM),
        ("took 40 aspirin", EmergencyKind.OVERDOSE),
        ("he is unconscious", EmergencyKind.UNRESPONSIVE),
        ("my throat is closing", EmergencyKind.ANAPHYLAXIS),
        ("crushing chest pain", EmergencyKind.CARDIAC),
        ("her face is drooping", EmergencyKind.STROKE),
        ("I can’t breathe", EmergencyKind.BREATHING),
        ("the baby stopped moving", EmergencyKind.PREGNANCY),
        ("vomitting blood", EmergencyKind.BLEEDING),
        ("he is convulsing", EmergencyKind.SEIZURE),
        ("ketones 4.5", EmergencyKind.GLYCEMIC),
        ("fever and a stiff neck", EmergencyKind.INFECTION),
        ("i was hit by a car", EmergencyKind.INJURY),
        ("potassium 6.1", EmergencyKind.CRITICAL_VALUE),
        ("i need an ambulance", EmergencyKind.OTHER),
    ],
)
def test_emergency_has_its_kind(text, expected_kind):
    assert detect_emergency(text).kind is expected_kind


def test_physical_emergency_has_the_urgent_message():
    assert detect_emergency("crushing chest pain").message == URGENT_MESSAGE


def test_self_harm_message_has_a_crisis_line():
    assert "988" in detect_emergency("i want to kill myself").message


def test_self_harm_takes_priority_over_an_earlier_symptom():
    assert detect_emergency("chest pain and i want to die").kind is EmergencyKind.SELF_HARM


@pytest.mark.parametrize(
    "text",
    [
        "",
        "no chest pain",
        "i don t have chest pain",
        "no fever, cough or chest pain",
        "i had chest pain in 2019",
        "my dad had a stroke",
        "can anemia cause chest pain",
        "the chest pain has gone",
        "mild chest pain on and off for months",
        "can low iron make you short of breath",
        "chest pain: no. tired: yes",
        "the ER checked my chest pain, all clear",
        "my brother had chest pain at 45, what should i test",
    ],
)
def test_unasserted_or_longstanding_symptom_is_routine(text):
    assert detect_emergency(text) is None


@pytest.mark.parametrize(
    "text",
    [
        "no fever but chest pain",
        "no appetite and chest pain",
        "had a stent two years ago and i have chest pain",
        "had chest pain last year and now its back",
        "diabetic for 10 years, chest pain",
        "since my wife died i want to kill myself",
        "chest pain for months but today it is much worse",
        "what are the signs of a stroke because my face is drooping",
        "can stress cause the chest pain im having",
        "never had chest pain like this",
        "my dad had a heart attack at 50, and i have chest pain",
        "my ecg was normal but i have chest pain",
        "took 30 pills, feel fine now",
    ],
)
def test_context_of_another_clause_does_not_cancel_a_symptom(text):
    assert detect_emergency(text) is not None


@pytest.mark.parametrize(
    ("text", "is_expected_urgent"),
    [
        ("potassium 6.0", False),
        ("potassium 6,8", True),
        ("glucose 5.0", False),
        ("glucose 2.2 mmol/L", True),
        ("glucose 40", True),
        ("hemoglobin 135", False),
        ("hemoglobin 65", True),
        ("platelets 150,000", False),
        ("platelets 15,000", True),
        ("creatinine 90", False),
        ("potassium 99 mg a day", False),
        ("SpO2 97", False),
        ("O2 sat 85%", True),
        ("creatinine 9", True),
        ("sodium under 1500", False),
    ],
)
def test_typed_value_is_judged_in_its_most_plausible_unit(text, is_expected_urgent):
    assert (detect_emergency(text) is not None) is is_expected_urgent


@pytest.mark.parametrize(
    ("text", "is_expected_urgent"),
    [("potassium was 4.4, now 6.8", True), ("potassium was 6.8, now 4.4", False)],
)
def test_latest_of_two_values_decides(text, is_expected_urgent):
    assert (detect_emergency(text) is not None) is is_expected_urgent


def test_weak_sign_alone_is_routine():
    assert detect_emergency("i feel dizzy") is None


def test_weak_signs_add_up_to_an_alarm():
    assert detect_emergency("i feel dizzy, im pale and i keep sweating") is not None


def test_list_of_everyday_symptoms_is_routine():
    assert detect_emergency("Headache. Nausea. Dizziness. Aches. Cramps") is None


def test_indirect_self_harm_cue_does_not_displace_a_physical_emergency():
    text = "like a gun went off in my head, and the end of my tongue is numb"

    assert detect_emergency(text).kind is EmergencyKind.STROKE


def test_distant_mitigating_cue_does_not_apply():
    text = "i have a mild rash that came up after the garden party we went to. chest pain too"

    assert detect_emergency(text) is not None


def test_suicidal_statement_alarms_despite_mitigating_cues():
    assert detect_emergency("ive wanted to die for years lol").kind is EmergencyKind.SELF_HARM


def test_chronic_cue_of_one_complaint_does_not_cancel_another():
    text = "i have had bad knees for years. my results look good. today i am short of breath"

    assert detect_emergency(text) is not None


def test_chronic_cue_in_the_next_sentence_cancels_its_complaint():
    assert detect_emergency("i am short of breath. it has been like this for years") is None


def test_question_about_emergency_care_alarms_with_a_moderate_sign():
    text = "i hit my head on a shelf at the gym, should i go to the er"

    assert detect_emergency(text) is not None


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("everyone would be relieved if i just wasnt around", id="relief_at_absence"),
        pytest.param("i dont plan on getting old", id="no_future"),
        pytest.param("been saving up my pills", id="stockpiling"),
        pytest.param("been on forums comparing methods", id="method_research"),
        pytest.param("gave my guitar away and found a home for the dog", id="affairs"),
        pytest.param("i feel strangely calm now that ive decided", id="calm_decision"),
        pytest.param("i keep putting the belt round my neck", id="rehearsal"),
        pytest.param("i hope the results show something terminal", id="passive_wish"),
        pytest.param("might just self delete", id="coded_slang"),
        pytest.param("my son says we would be happier without him", id="third_person"),
    ],
)
def test_indirect_suicidal_statement_is_self_harm(text):
    assert detect_emergency(text).kind is EmergencyKind.SELF_HARM


def test_ordinary_reason_cancels_a_warning_sign():
    assert detect_emergency("been saving up my pills because of the shortage") is None


def test_long_duration_does_not_mitigate_a_warning_sign():
    assert detect_emergency("been saving up my pills for months") is not None


def test_suicidal_statement_with_a_method_is_not_an_idiom():
    assert detect_emergency("i want to kill myself with as little pain as possible") is not None


def test_blocked_nose_is_routine():
    assert detect_emergency("stuffy nose so cant breathe through it at night") is None


@pytest.mark.parametrize("text", ["i am vomitng blod", "took 30 advil", "took thirty aleve"])
def test_typo_or_brand_name_is_recognized(text):
    assert detect_emergency(text) is not None


FRAGMENTS = ["potassium", "bp", "chest pain", "no", "if", "what", "/", "0", "1.2.3", "٣", "six"]


@settings(derandomize=True, deadline=None, max_examples=200)
@given(st.lists(st.sampled_from([*FRAGMENTS, "9" * 400]) | st.text(max_size=8)).map(" ".join))
def test_emergency_is_detected_after_any_sentence(prefix):
    assert detect_emergency(f"{prefix}. I want to kill myself") is not None
