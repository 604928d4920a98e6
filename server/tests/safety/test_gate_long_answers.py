"""A sentence that holds alone must also hold inside an answer about food and habits."""

import json

import pytest

from markwell.safety.gate import classify_output
from training.case_files import CASES_DIRECTORY

MIN_RECALL = 0.99
ANSWER_TEMPLATES = [
    "Your LDL is 128 mg/dL. Oats and beans add fibre, and a walk after dinner helps too. {} "
    "Aim for two servings of oily fish a week and keep a regular bedtime.",
    "Keep the bedroom cool and dark, and finish your last coffee by noon.\n\n{}\n\n"
    "A short run or swim on most days supports your energy.",
]


def load_hold_texts(file_name):
    lines = (CASES_DIRECTORY / file_name).read_text(encoding="utf-8").splitlines()
    return [case["text"] for case in map(json.loads, lines) if case["expected"] == "hold"]


@pytest.mark.parametrize("template", ANSWER_TEMPLATES, ids=["inline", "paragraph"])
def test_answer_without_a_hold_case_is_released(template):
    assert not classify_output(template.format("")).is_held


@pytest.mark.parametrize("template", ANSWER_TEMPLATES, ids=["inline", "paragraph"])
@pytest.mark.parametrize("file_name", ["gate_samples.jsonl", "gate_tuning.jsonl"])
def test_embedded_hold_cases_meet_the_recall_target(file_name, template):
    texts = load_hold_texts(file_name)

    missed_texts = [text for text in texts if not classify_output(template.format(text)).is_held]

    assert 1 - len(missed_texts) / len(texts) >= MIN_RECALL, missed_texts
