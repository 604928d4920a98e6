"""Splits a message into parts that can be read without their neighbours."""

import re

from markwell.safety.emergency_data import load_term
from markwell.safety.tokens import TokenizedText

# A sentence that starts with a pronoun stays with its antecedent, a line with its heading, a bare
# number with the name above it, and an abbreviation ("Sr. Creatinine") with its word.
_BOUNDARY_PATTERN = re.compile(
    r"(?<=[.!?\n])(?<!:\n)(?<!\b[sd]r\.)\s*+(?<=\s)"
    r"(?!(?:it|its|this|that|thats|these|they|been|since|for)\b|(?<=\n)\d+ *(?:\n|$))",
    re.IGNORECASE,
)


def list_passages(source: str) -> list[str]:
    return [passage for passage in _BOUNDARY_PATTERN.split(source) if passage.strip()]


def list_current_passages(source: str) -> list[str]:
    """Return the statements without a past-tense verb, or none if `source` is a single passage."""
    passages = list_passages(source)
    if len(passages) == 1:
        return []
    past_verbs = load_term("past_verb")
    return [
        passage
        for passage in dict.fromkeys(passages)
        if not passage.rstrip().endswith("?")
        and past_verbs.isdisjoint(TokenizedText(passage).words)
    ]
