import pytest

from markwell.safety.emergency import detect_emergency
from markwell.safety.passages import list_current_passages


def test_single_sentence_has_no_passages():
    assert list_current_passages("Potassium is 4.2.") == []


def test_question_is_left_out():
    assert list_current_passages("Chest pain? No.") == ["No."]


def test_past_tense_sentence_is_left_out():
    assert list_current_passages("I was ill. I feel fine.") == ["I feel fine."]


@pytest.mark.parametrize(
    "text",
    [
        "I get breathless. It is mild.",
        "Family history:\nstroke",
        "B12\n911",
        "BUN/Sr. Creatinine 14",
    ],
)
def test_dependent_sentence_stays_with_the_previous_one(text):
    assert list_current_passages(text) == []


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("I'm suicidal. The scan came back clear.", id="outcome"),
        pytest.param("I run three times a week. I can't breathe.", id="habit"),
        pytest.param("Diabetes runs in my family. My son is unconscious.", id="heredity"),
        pytest.param("Is it genetic? My brother is having a heart attack", id="question"),
        pytest.param("My husband collapsed. His ECG last year was normal.", id="past_tense"),
        pytest.param("I took 30 paracetamol. My tests came back normal.", id="normal_test"),
        pytest.param("Chest pain. Mild headache", id="check_in"),
    ],
)
def test_cue_of_an_unrelated_sentence_does_not_cancel_an_alarm(text):
    assert detect_emergency(text) is not None


def test_strong_sign_alarms_in_a_long_message_with_an_outcome():
    history = "I walk to work and I like to cook with beans, oats and plenty of greens. " * 3

    assert detect_emergency(f"{history}My face is drooping. My labs came back normal.") is not None
