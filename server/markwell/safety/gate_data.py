"""Loads the pattern files in `data/gate/`, which share one set of terms and concepts."""

from collections import defaultdict
from functools import cache

from markwell.safety.data_files import DATA_DIRECTORY, load_yaml
from markwell.safety.patterns import PatternMatcher


@cache
def build_matcher() -> PatternMatcher:
    concepts: dict[str, list[str]] = defaultdict(list)
    for file_name in _list_file_names():
        for concept, patterns in load_yaml(file_name).get("concepts", {}).items():
            concepts[concept] += patterns
    return PatternMatcher(concepts, _load_terms())


@cache
def load_term_words(term: str) -> frozenset[str]:
    return frozenset(_load_terms()[term].split())


@cache
def _load_terms() -> dict[str, str]:
    return {
        term: words
        for file_name in _list_file_names()
        for term, words in load_yaml(file_name).get("terms", {}).items()
    }


def _list_file_names() -> list[str]:
    return [f"gate/{path.name}" for path in sorted((DATA_DIRECTORY / "gate").glob("*.yaml"))]
