"""Reads the files of `data/emergency/`."""

from functools import cache
from typing import Any

from markwell.safety.data_files import DATA_DIRECTORY, load_yaml

_DIRECTORY_NAME = "emergency"


def load_emergency_file(name: str) -> dict[str, Any]:
    return load_yaml(f"{_DIRECTORY_NAME}/{name}.yaml")


@cache
def load_term(name: str) -> frozenset[str]:
    return frozenset(load_emergency_file("terms")[name].split())


@cache
def load_concept_patterns() -> dict[str, list[str]]:
    """Return the patterns of every file in `concepts/`, keyed by concept."""
    paths = sorted((DATA_DIRECTORY / _DIRECTORY_NAME / "concepts").glob("*.yaml"))
    return {
        concept: patterns
        for path in paths
        for concept, patterns in load_emergency_file(f"concepts/{path.stem}").items()
    }
