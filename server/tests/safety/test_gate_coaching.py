"""Coaching phrases are released in a lifestyle answer, and medication advice is not."""

from unittest.mock import Mock

import pytest

from markwell.safety import gate_wording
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


def test_each_sentence_of_a_lifestyle_answer_is_scored_once(monkeypatch):
    compute_log_odds = Mock(return_value=-100)
    monkeypatch.setattr(gate_wording, "compute_log_odds", compute_log_odds)

    classify_output("Walk after work. Eat more oats. Start slow.")

    assert compute_log_odds.call_count == 3


@pytest.mark.parametrize(
    "sentence", ["That is typical of Quorvexa.", "Take another.", "It needs adjusting."]
)
def test_low_score_does_not_release_a_never_coaching_concept(monkeypatch, sentence):
    monkeypatch.setattr(gate_wording, "compute_log_odds", Mock(return_value=-100))

    assert classify_output(ANSWER_TEMPLATE.format(sentence)).is_held


def test_nutrient_heading_above_a_result_is_released():
    assert not classify_output("### Vitamin B6\n\nYour level is 14 µg/L.").is_held


def test_recommended_nutrient_above_a_result_holds():
    assert classify_output("Ask about iron.\n\nYour level is 40 µg/dL.").is_held
