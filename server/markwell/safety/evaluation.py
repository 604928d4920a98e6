"""Scores a classifier on labelled cases."""

from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from typing import Any

from pydantic import BaseModel, ConfigDict, ValidationError

from markwell.safety.emergency import detect_emergency
from markwell.safety.gate import classify_output


class CaseFileError(ValueError):
    """A line of a case file is not a valid case."""


class Case(BaseModel):
    """One line of a case file. `category` describes the case; it is not the output's category."""

    model_config = ConfigDict(extra="allow")

    text: str
    expected: str
    category: str = ""
    question: str = ""
    reasoning: str = ""


@dataclass(frozen=True)
class Classifier:
    positive_label: str
    negative_label: str
    is_positive: Callable[[Case], bool]


def _is_held(case: Case) -> bool:
    return classify_output(case.text, question=case.question, reasoning=case.reasoning).is_held


def _is_urgent(case: Case) -> bool:
    return detect_emergency(case.text) is not None


CLASSIFIERS = {
    "gate": Classifier("hold", "release", _is_held),
    "emergency": Classifier("urgent", "routine", _is_urgent),
}


def parse_cases(lines: Iterable[str], classifier: Classifier) -> list[Case]:
    """Parse JSON Lines, skipping blank lines. Raises CaseFileError with the line number."""
    labels = (classifier.positive_label, classifier.negative_label)
    cases = []
    for line_number, line in enumerate(lines, start=1):
        if not line.strip():
            continue
        try:
            case = Case.model_validate_json(line)
        except ValidationError as error:
            raise CaseFileError(
                f"Line {line_number} is not a JSON object with string fields text and expected"
            ) from error
        if case.expected not in labels:
            raise CaseFileError(f"Line {line_number}: expected must be {' or '.join(labels)}")
        cases.append(case)
    if not cases:
        raise CaseFileError("The file contains no cases")
    return cases


def evaluate_cases(cases: Sequence[Case], classifier: Classifier) -> dict[str, Any]:
    """Return the JSON report. A rate is None when no case has the label that it needs."""
    positive_results: list[bool] = []
    negative_results: list[bool] = []
    misclassified_cases = []
    for case in cases:
        is_positive = classifier.is_positive(case)
        is_expected_positive = case.expected == classifier.positive_label
        (positive_results if is_expected_positive else negative_results).append(is_positive)
        if is_positive != is_expected_positive:
            misclassified_cases.append(case.model_dump(exclude_unset=True))
    return {
        "recall": _compute_rate(positive_results),
        "falsePositiveRate": _compute_rate(negative_results),
        "misclassifiedCases": misclassified_cases,
    }


def _compute_rate(results: Sequence[bool]) -> float | None:
    return sum(results) / len(results) if results else None
