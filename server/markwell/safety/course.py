"""Attaches each chronic or habitual cue to the findings that it describes."""

from bisect import bisect_left
from collections.abc import Sequence
from operator import attrgetter

from markwell.safety.emergency_rules import load_leading_concepts, measure_distance
from markwell.safety.patterns import Match, remove_masked_matches
from markwell.safety.tokens import TokenizedText

# A cue describes no finding that is further away than this, in tokens.
MAX_CUE_DISTANCE = 30
# Each sentence end between a cue and a finding counts as this many tokens.
SENTENCE_END_DISTANCE = 15

_LONGSTANDING_CONCEPTS = frozenset({"chronic", "habitual"})
_CUE_CONCEPTS = _LONGSTANDING_CONCEPTS | {"acute_time", "recent"}
_ACUTE_CHANGE_CONCEPTS = frozenset({"acute", "recurrence"})

_get_start = attrgetter("start")


def list_longstanding_ranges(text: TokenizedText, findings: Sequence[Match]) -> list[Match]:
    """Return a "longstanding" match over each sign whose nearest course cue is chronic or habitual.

    The duration of a background condition ("diabetic for 10 years") is not a course cue, and an
    acute change anywhere in the message cancels every cue.
    """
    unmasked = remove_masked_matches(findings, "background")
    if any(finding.concept in _ACUTE_CHANGE_CONCEPTS for finding in unmasked):
        return []
    cues = sorted((cue for cue in unmasked if cue.concept in _CUE_CONCEPTS), key=_get_start)
    return [
        Match("longstanding", finding.start, finding.end)
        for finding in findings
        if finding.concept in load_leading_concepts() and _is_longstanding(text, finding, cues)
    ]


def _is_longstanding(text: TokenizedText, finding: Match, cues: Sequence[Match]) -> bool:
    """`cues` are ordered by start, so only those on either side of `finding` are compared."""
    index = bisect_left(cues, finding.start, key=_get_start)
    adjacent = cues[max(index - 1, 0) : index + 1]
    nearest = min(adjacent, key=lambda cue: _measure_cue_distance(text, cue, finding), default=None)
    return (
        nearest is not None
        and nearest.concept in _LONGSTANDING_CONCEPTS
        and _measure_cue_distance(text, nearest, finding) <= MAX_CUE_DISTANCE
    )


def _measure_cue_distance(text: TokenizedText, cue: Match, finding: Match) -> int:
    end_count = abs(text.get_sentence_index(cue.start) - text.get_sentence_index(finding.start))
    return measure_distance(cue, finding) + end_count * SENTENCE_END_DISTANCE
