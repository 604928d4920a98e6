"""Extracts what a message says is happening now: symptoms, circumstances and readings."""

from collections.abc import Sequence
from functools import cache

from markwell.safety.assertions import remove_unasserted_matches
from markwell.safety.data_files import load_yaml
from markwell.safety.patterns import Match, PatternMatcher, remove_masked_matches
from markwell.safety.readings import classify_readings, list_reading_patterns
from markwell.safety.tokens import TokenizedText

# In a longer message a symptom is usually one item of a history, so some rules need more evidence.
MAX_SHORT_MESSAGE_TOKENS = 45


def extract_findings(text: TokenizedText) -> list[Match]:
    matches = remove_masked_matches(_build_matcher().find_matches(text), "idiom")
    findings = remove_unasserted_matches(text, [*matches, *classify_readings(text, matches)])
    is_long = len(text.words) > MAX_SHORT_MESSAGE_TOKENS
    is_longstanding = _is_longstanding(findings)
    message_concepts = {
        "long_message": is_long,
        "longstanding": is_longstanding,
        "long_history": is_long and is_longstanding,
    }
    return findings + [
        Match(concept, 0, len(text.words))
        for concept, applies in message_concepts.items()
        if applies
    ]


def _is_longstanding(findings: Sequence[Match]) -> bool:
    """Return whether the message describes a chronic or habitual course with no acute change.

    The duration of a background condition ("diabetic for 10 years") does not count.
    """
    concepts = {finding.concept for finding in remove_masked_matches(findings, "background")}
    if "acute" in concepts:
        return False
    is_recent = not concepts.isdisjoint(("acute_time", "recent"))
    return "chronic" in concepts or ("habitual" in concepts and not is_recent)


@cache
def _build_matcher() -> PatternMatcher:
    terms = load_yaml("emergency_terms.yaml")
    concepts = {
        **load_yaml("emergency_symptoms.yaml"),
        **load_yaml("emergency_context.yaml"),
        **list_reading_patterns(),
    }
    return PatternMatcher(concepts, terms, gap_stop_words=terms["gap_stop_word"].split())
