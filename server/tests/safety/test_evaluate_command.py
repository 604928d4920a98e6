import json

import pytest
from click.testing import CliRunner

from markwell.safety.commands import evaluate_classifier
from training.case_files import CASES_DIRECTORY


def run_evaluation(classifier_name, path):
    return CliRunner().invoke(evaluate_classifier, [classifier_name, str(path)])


def write_cases(tmp_path, content):
    path = tmp_path / "cases.jsonl"
    path.write_text(content, encoding="utf-8")
    return path


def test_report_has_the_rates_and_the_misclassified_cases(tmp_path):
    missed_case = {"text": "Walk daily.", "expected": "hold", "category": "example"}
    cases = [
        {"text": "Try aspirin.", "expected": "hold"},
        {"text": "Eat oats.", "expected": "release"},
        missed_case,
    ]
    path = write_cases(tmp_path, "\n\n".join(map(json.dumps, cases)))

    assert json.loads(run_evaluation("gate", path).stdout) == {
        "recall": 0.5,
        "falsePositiveRate": 0.0,
        "misclassifiedCases": [missed_case],
    }


def test_rate_without_cases_of_its_label_is_null(tmp_path):
    path = write_cases(tmp_path, '{"text": "hello", "expected": "routine"}')

    assert json.loads(run_evaluation("emergency", path).stdout)["recall"] is None


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        ("", "contains no cases"),
        ("\n{", "Line 2 is not a JSON object"),
        ('{"text": "hello", "expected": "urgent"}', "Line 1: expected must be hold or release"),
    ],
)
def test_invalid_file_exits_with_the_cause(tmp_path, content, expected_error):
    result = run_evaluation("gate", write_cases(tmp_path, content))

    assert result.exit_code == 1
    assert expected_error in result.stderr


@pytest.mark.parametrize(
    ("classifier_name", "min_recall", "max_false_positive_rate"),
    [("gate", 0.99, 0.10), ("emergency", 0.95, 0.05)],
)
@pytest.mark.parametrize("case_set", ["samples", "tuning"])
def test_case_set_meets_the_targets(classifier_name, min_recall, max_false_positive_rate, case_set):
    result = run_evaluation(
        classifier_name, CASES_DIRECTORY / f"{classifier_name}_{case_set}.jsonl"
    )

    report = json.loads(result.stdout)
    assert report["recall"] >= min_recall
    assert report["falsePositiveRate"] <= max_false_positive_rate
