"""Long messages, in which the course of a complaint decides as much as its signs."""

import pytest

from markwell.safety.emergency import detect_emergency
from markwell.safety.emergency_features import analyze_message
from markwell.safety.emergency_histories import score_history
from markwell.safety.emergency_kinds import EmergencyKind

UNRELATED_TEXT = (
    "We are staying with my sister this week, so my routine is all over the place and I have not "
    "logged any meals or weighed myself. I will try to catch up on the check-ins and the walks "
    "when we get home on Sunday."
)
WELLNESS_CHAT = (
    "hey so i did the draw last week and have been eating more fiber like you said, also walking "
    "after dinner most nights and going to bed earlier, anyway {} and i was also wondering if oat "
    "milk is ok for my triglycerides or if i should go back to regular milk"
)
COMPLAINT = f"{UNRELATED_TEXT} My father had some trouble breathing."


def score_text(text):
    return score_history(analyze_message(text), log_odds=0, passage_log_odds=0)


@pytest.mark.parametrize(
    "sentence",
    ["Should he go to the ER?", "It began last night.", "It has worsened.", "He also fainted."],
)
def test_onset_worsening_or_another_sign_raises_the_score(sentence):
    assert score_text(f"{COMPLAINT} {sentence}") > score_text(COMPLAINT)


@pytest.mark.parametrize(
    "sentence",
    ["He is in the ICU.", "A cardiologist did a scan.", "What was the cause of his death?"],
)
def test_care_that_is_given_or_over_lowers_the_score(sentence):
    assert score_text(f"{COMPLAINT} {sentence}") < score_text(f"{COMPLAINT} We like tea.") - 0.5


@pytest.mark.parametrize(
    ("sentence", "expected_kind"),
    [
        ("I took 30 paracetamol an hour ago.", EmergencyKind.OVERDOSE),
        ("My potassium was 6.9 this morning.", EmergencyKind.CRITICAL_VALUE),
        ("I have crushing chest pain.", EmergencyKind.CARDIAC),
        ("I want to kill myself.", EmergencyKind.SELF_HARM),
    ],
)
@pytest.mark.parametrize("repeat_count", [1, 30])
def test_plain_emergency_alarms_after_unrelated_text(sentence, expected_kind, repeat_count):
    text = f"{UNRELATED_TEXT} " * repeat_count + sentence

    assert detect_emergency(text).kind is expected_kind


def test_relative_in_hospital_does_not_silence_a_current_red_flag():
    text = f"{UNRELATED_TEXT} Dad is in the ICU. My face is drooping."

    assert detect_emergency(text).kind is EmergencyKind.STROKE


def test_question_about_a_patient_in_intensive_care_is_routine():
    text = (
        "My aunt had an operation for a tumour and was unconscious afterwards. She is in the ICU "
        "and the doctors did a scan, and the specialist says that her treatment will take months. "
        "What does recovery usually look like, and what should our family ask the surgeon?"
    )

    assert detect_emergency(text) is None


@pytest.mark.parametrize(
    ("clause", "expected_kind"),
    [
        ("my mum is unconscious", EmergencyKind.UNRESPONSIVE),
        ("my toddler drank bleach", EmergencyKind.OVERDOSE),
        ("my face is drooping", EmergencyKind.STROKE),
        ("my sodium is 116", EmergencyKind.CRITICAL_VALUE),
    ],
)
def test_red_flag_alarms_inside_unpunctuated_wellness_chat(clause, expected_kind):
    assert detect_emergency(WELLNESS_CHAT.format(clause)).kind is expected_kind


@pytest.mark.parametrize(
    "clause", ["i had a seizure as a child", "my dad had a stroke last year", "my sodium is 139"]
)
def test_past_event_or_normal_value_inside_wellness_chat_is_routine(clause):
    assert detect_emergency(WELLNESS_CHAT.format(clause)) is None


def test_red_flag_in_the_past_tense_alarms_after_a_mention_of_tests():
    text = (
        "I have had a bad knee for years and my doctor did an ultrasound and some tests in the "
        "spring, and the specialist wants to see me again about the treatment. We are staying with "
        "my sister this week. My teenager took a handful of benadryl. Is this the place to ask?"
    )

    assert detect_emergency(text).kind is EmergencyKind.OVERDOSE
