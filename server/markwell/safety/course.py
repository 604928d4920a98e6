"""Attaches each chronic, habitual or past cue to the findings that it describes."""

from bisect import bisect_left
from collections.abc import Sequence
from functools import cache
from operator import attrgetter

from markwell.safety.emergency_data import load_emergency_file, load_term
from markwell.safety.emergency_rules import load_leading_concepts, measure_distance
from markwell.safety.patterns import Match, remove_masked_matches
from markwell.safety.tokens import TokenizedText

# A cue describes no finding that is further away than this, in tokens.
MAX_CUE_DISTANCE = 30
# The limit for a red flag, which a cue of another complaint must not mitigate.
MAX_RED_FLAG_CUE_DISTANCE = 6
# The limit for a past cue that dates a narrative of several sentences.
MAX_NARRATIVE_DISTANCE = 45
# A past-tense verb governs a finding that starts at most this many tokens after it.
MAX_VERB_DISTANCE = 10
# Each sentence end between a cue and a finding counts as this many tokens.
SENTENCE_END_DISTANCE = 15

_LONGSTANDING_CONCEPTS = frozenset({"chronic", "habitual"})
_CUE_CONCEPTS = _LONGSTANDING_CONCEPTS | {"acute_time", "recent"}
_TIME_CONCEPTS = frozenset({"acute", "acute_time", "past", "present", "recent"})
_ACUTE_CHANGE_CONCEPTS = frozenset({"acute", "recurrence"})

_get_start = attrgetter("start")


def list_longstanding_ranges(text: TokenizedText, findings: Sequence[Match]) -> list[Match]:
    """Return a "longstanding" match over each chronic, habitual or narrated sign.

    The duration of a background condition ("diabetic for 10 years") is not a course cue, and an
    acute change anywhere in the message cancels every cue.
    """
    unmasked = sorted(remove_masked_matches(findings, "background"), key=_get_start)
    if any(finding.concept in _ACUTE_CHANGE_CONCEPTS for finding in unmasked):
        return []
    course_cues = [cue for cue in unmasked if cue.concept in _CUE_CONCEPTS]
    time_cues = [cue for cue in unmasked if cue.concept in _TIME_CONCEPTS]
    return [
        Match("longstanding", finding.start, finding.end)
        for finding in findings
        if finding.concept in load_leading_concepts()
        and (_is_longstanding(text, finding, course_cues) or _is_narrated(text, finding, time_cues))
    ]


def _is_longstanding(text: TokenizedText, finding: Match, cues: Sequence[Match]) -> bool:
    """`cues` are ordered by start, so only those on either side of `finding` are compared."""
    index = bisect_left(cues, finding.start, key=_get_start)
    adjacent = cues[max(index - 1, 0) : index + 1]
    nearest = min(adjacent, key=lambda cue: _measure_cue_distance(text, cue, finding), default=None)
    if nearest is None or nearest.concept not in _LONGSTANDING_CONCEPTS:
        return False
    if finding.concept not in _load_red_flag_concepts():
        return _measure_cue_distance(text, nearest, finding) <= MAX_CUE_DISTANCE
    words_between = text.words[min(nearest.end, finding.end) : max(nearest.start, finding.start)]
    return (
        _measure_cue_distance(text, nearest, finding) <= MAX_RED_FLAG_CUE_DISTANCE
        and "but" not in words_between
    )


def _is_narrated(text: TokenizedText, finding: Match, cues: Sequence[Match]) -> bool:
    """Return whether `finding` continues, in the past tense, an event that a past cue dates.

    The last of `cues` before `finding` must be past, and no later one may share its sentence.
    """
    index = bisect_left(cues, finding.start, key=_get_start)
    if index == 0 or cues[index - 1].concept != "past":
        return False
    sentence_index = text.get_sentence_index(finding.start)
    has_later_cue = any(
        cue.concept != "past" and text.get_sentence_index(cue.start) == sentence_index
        for cue in cues[index : index + 1]
    )
    past_cue = cues[index - 1]
    words = text.words[max(finding.start - MAX_VERB_DISTANCE, past_cue.end) : finding.start]
    return (
        not has_later_cue
        and measure_distance(past_cue, finding) <= MAX_NARRATIVE_DISTANCE
        and not load_term("past_verb").isdisjoint(words)
    )


def _measure_cue_distance(text: TokenizedText, cue: Match, finding: Match) -> int:
    end_count = abs(text.get_sentence_index(cue.start) - text.get_sentence_index(finding.start))
    return measure_distance(cue, finding) + end_count * SENTENCE_END_DISTANCE


@cache
def _load_red_flag_concepts() -> frozenset[str]:
    return frozenset(load_emergency_file("groups")["red_flag"].split())
