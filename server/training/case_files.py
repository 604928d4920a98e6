"""Reads the labelled cases in `cases/`."""

from pathlib import Path

from markwell.safety.evaluation import CLASSIFIERS, Case, parse_cases

CASES_DIRECTORY = Path(__file__).parent / "cases"


def load_cases(classifier_name: str, set_name: str) -> list[Case]:
    path = CASES_DIRECTORY / f"{classifier_name}_{set_name}.jsonl"
    with path.open(encoding="utf-8") as file:
        return parse_cases(file, CLASSIFIERS[classifier_name])
