import pytest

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


def test_spans_cover_each_finding_as_typed():
    text = "Since noon: FEVER, and a stiff neck"

    spans = detect_emergency(text).spans

    assert [text[span.start : span.end] for span in spans] == ["FEVER", "stiff neck"]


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
    ],
)
def test_typed_value_is_judged_in_its_most_plausible_unit(text, is_expected_urgent):
    assert (detect_emergency(text) is not None) is is_expected_urgent
