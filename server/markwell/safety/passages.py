"""Finds the parts of a message that state something current without their neighbours."""

import re

from markwell.safety.emergency_data import load_term
from markwell.safety.tokens import TokenizedText

# A question stays with its answer, and a sentence that starts with a pronoun with its antecedent.
_BOUNDARY_PATTERN = re.compile(
    r"(?<=[.!\n])\s*+(?<=\s)(?!(?:it|its|this|that|thats|these|they|been|since|for)\b)",
    re.IGNORECASE,
)


def list_current_passages(source: str) -> list[str]:
    """Return the passages without a past-tense verb, or none if `source` is a single passage."""
    passages = [passage for passage in _BOUNDARY_PATTERN.split(source) if passage.strip()]
    if len(passages) == 1:
        return []
    past_verbs = load_term("past_verb")
    return [
        passage
        for passage in dict.fromkeys(passages)
        if past_verbs.isdisjoint(TokenizedText(passage).words)
    ]
