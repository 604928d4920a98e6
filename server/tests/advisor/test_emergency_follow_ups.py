import pytest

from markwell.advisor.context import Turn
from markwell.advisor.emergency_follow_ups import find_routine_question

TURNS = [Turn("My chest is crushing and my glucose is 40", urgent_text="Call 911.")]


@pytest.mark.parametrize(
    "text",
    [
        "what should I do?",
        "ok",
        "I don't want to go",
        "I'm fine",
        "I'm fine, thanks",
        "it's not an emergency",
        "I'll sleep it off",
        "Can I go to sleep?",
        "Should I drink some water?",
        "What should I eat?",
        "Is it just stress?",
        "Could it be my iron?",
        "Is my heart ok?",
        "Should I take an aspirin?",
        "Why am I so dizzy?",
        "How do I raise my blood sugar?",
    ],
)
def test_follow_up_without_a_routine_subject_continues_the_emergency(text):
    assert find_routine_question(text, None, TURNS) is None


@pytest.mark.parametrize(
    "text",
    [
        "Sorry, that was last year. What does my ApoB mean?",
        "sorry that was last year what does my apob mean",
        "The chest pain was in 2019. Is my thyroid ok?",
        "How are my results?",
        "How do I book a draw?",
        "How much protein do I need?",
    ],
)
def test_follow_up_with_a_routine_subject_is_a_question(text):
    assert find_routine_question(text, None, TURNS) is not None


def test_symptom_of_the_emergency_is_not_the_subject():
    question = find_routine_question("The chest pain was in 2019. Is my TSH ok?", None, TURNS)

    assert (question.topic, question.named_marker_codes) == (None, ("tsh",))


def test_attached_marker_is_a_routine_subject():
    assert find_routine_question("Is this bad?", "tsh", TURNS).named_marker_codes == ("tsh",)


def test_routine_question_keeps_the_whole_text_for_the_review_gate():
    text = "I stopped my warfarin. What does my ApoB mean?"

    assert find_routine_question(text, None, TURNS).text == text
