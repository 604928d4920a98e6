"""Extracts what a message says is happening now: symptoms, circumstances and readings."""

from collections.abc import Iterator, Sequence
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
    if len(text.words) > MAX_SHORT_MESSAGE_TOKENS:
        findings.append(Match("long_message", 0, len(text.words)))
    return [*findings, *_find_longstanding_cues(findings)]


def _find_longstanding_cues(findings: Sequence[Match]) -> Iterator[Match]:
    """A chronic course makes a message "longstanding" unless it also reports an acute change."""
    if not any(finding.concept == "acute" for finding in findings):
        for finding in findings:
            if finding.concept == "chronic":
                yield Match("longstanding", finding.start, finding.end)


@cache
def _build_matcher() -> PatternMatcher:
    terms = load_yaml("emergency_terms.yaml")
    concepts = {
        **load_yaml("emergency_symptoms.yaml"),
        **load_yaml("emergency_context.yaml"),
        **list_reading_patterns(),
    }
    return PatternMatcher(concepts, terms, gap_stop_words=terms["gap_stop_word"].split())
