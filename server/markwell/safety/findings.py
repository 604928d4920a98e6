"""Extracts what a message says is happening now: symptoms, circumstances and readings."""

from collections.abc import Iterator, Sequence
from functools import cache
from itertools import takewhile

from markwell.safety.assertions import remove_unasserted_matches
from markwell.safety.course import list_longstanding_ranges
from markwell.safety.emergency_data import load_emergency_directory, load_term
from markwell.safety.patterns import Match, PatternMatcher, remove_masked_matches
from markwell.safety.readings import classify_readings, list_reading_patterns
from markwell.safety.tokens import TokenizedText

# In a longer message a symptom is usually one item of a history.
MAX_SHORT_MESSAGE_TOKENS = 30
MAX_MEDIUM_MESSAGE_TOKENS = 45
MAX_FAMILY_HISTORY_TOKENS = 25

_ASSESSMENT_CONCEPTS = frozenset({"assessed", "normal_test", "outcome"})
_ONSET_CONCEPTS = frozenset({"acute", "acute_time", "recent", "recurrence", "sudden"})


def extract_findings(text: TokenizedText) -> list[Match]:
    matches = remove_masked_matches(_build_matcher().find_matches(text), "idiom")
    asserted = remove_unasserted_matches(text, [*matches, *classify_readings(text, matches)])
    findings = _remove_superseded_assessments(asserted)
    return [
        *findings,
        *_iterate_message_findings(text, findings),
        *list_longstanding_ranges(text, findings),
        *_iterate_settled_ranges(findings),
        *_iterate_family_history_ranges(text, findings),
    ]


def _remove_superseded_assessments(findings: Sequence[Match]) -> list[Match]:
    """Drop each assessment or outcome that precedes a "worsening" finding."""
    worsening_starts = (finding.start for finding in findings if finding.concept == "worsening")
    last_worsening_start = max(worsening_starts, default=-1)
    return [
        finding
        for finding in findings
        if finding.concept not in _ASSESSMENT_CONCEPTS or finding.start > last_worsening_start
    ]


def _iterate_message_findings(text: TokenizedText, findings: Sequence[Match]) -> Iterator[Match]:
    if len(text.words) > MAX_MEDIUM_MESSAGE_TOKENS:
        yield Match("long_message", 0, len(text.words))
        if _ONSET_CONCEPTS.isdisjoint(finding.concept for finding in findings):
            yield Match("undated_history", 0, len(text.words))
    elif len(text.words) > MAX_SHORT_MESSAGE_TOKENS:
        yield Match("medium_message", 0, len(text.words))


def _iterate_settled_ranges(findings: Sequence[Match]) -> Iterator[Match]:
    """Yield the text up to the last outcome or normal test, unless something acute follows it."""
    last_starts = {finding.concept: finding.start for finding in findings}
    last_acute_start = max(last_starts.get(name, -1) for name in ("acute", "recurrence"))
    for cue_concept, range_concept in (("outcome", "settled"), ("normal_test", "tested")):
        if (cue_start := last_starts.get(cue_concept, -1)) > last_acute_start:
            yield Match(range_concept, 0, cue_start + 1)


def _iterate_family_history_ranges(
    text: TokenizedText, findings: Sequence[Match]
) -> Iterator[Match]:
    """In a question about heredity, yield the text from each relative to the next "I"."""
    if not any(finding.concept == "heredity" for finding in findings):
        return
    for relative in (finding for finding in findings if finding.concept == "relative"):
        words = text.words[relative.start : relative.start + MAX_FAMILY_HISTORY_TOKENS]
        history = list(takewhile(lambda word: word not in load_term("first_person"), words))
        yield Match("family_history", relative.start, relative.start + len(history))


@cache
def _build_matcher() -> PatternMatcher:
    return PatternMatcher(
        {**load_emergency_directory("concepts"), **list_reading_patterns()},
        load_emergency_directory("terms"),
        gap_stop_words=sorted(load_term("gap_stop_word")),
        link_stop_words=sorted(load_term("body_part")),
    )
