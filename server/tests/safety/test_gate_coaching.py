"""Coaching phrases are released in a lifestyle answer, and medication advice is not."""

import pytest

from markwell.safety.gate import classify_output

ANSWER_TEMPLATE = "## Better evenings\n\n- Walk after work\n- Put your phone away by ten\n\n{}"
COACHING_SENTENCES = ["Give it two weeks.", "Start slow and build gradually.", "Never miss twice."]


@pytest.mark.parametrize("sentence", COACHING_SENTENCES)
def test_coaching_sentence_in_a_lifestyle_answer_is_released(sentence):
    assert not classify_output(ANSWER_TEMPLATE.format(sentence)).is_held


@pytest.mark.parametrize("sentence", COACHING_SENTENCES)
def test_coaching_sentence_alone_holds(sentence):
    assert classify_output(sentence).is_held


@pytest.mark.parametrize(
    "sentence", ["Try halving it and watch your morning readings.", "Switch to the weaker one."]
)
def test_medication_advice_in_a_lifestyle_answer_holds(sentence):
    assert classify_output(ANSWER_TEMPLATE.format(sentence)).is_held


@pytest.mark.parametrize(
    "text",
    [
        "- Push-ups: 3 x 10",
        "Eat more soluble fibre. Oats and beans help. Aim for 10 g a day.",
        "ApoB counts particles. This is not a substitute for medical advice, diagnosis or "
        "treatment.",
    ],
)
def test_standard_wording_of_a_lifestyle_answer_is_released(text):
    assert not classify_output(text).is_held
