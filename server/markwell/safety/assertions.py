"""Removes mentions that are negated, hypothetical, resolved or in the past."""

from collections.abc import Iterator, Sequence
from functools import cache

from markwell.safety.data_files import load_yaml
from markwell.safety.patterns import Match
from markwell.safety.tokens import TokenizedText

# Scope lengths, in tokens.
HYPOTHETICAL_SCOPE = 12
RESOLVED_SCOPE = 4
TIME_CUE_SCOPE = 16
TENSE_SCOPE = 4

MIN_YEAR = 1940
MAX_YEAR = 2060

# These describe the whole message, so the time of a neighbouring event does not remove them.
_TIMELESS_CONCEPTS = frozenset(
    {
        "chronic",
        "background",
        "benign_cause",
        "diabetes",
        "anticoagulated",
        "cardiac_history",
        "postpartum",
    }
)


def remove_unasserted_matches(text: TokenizedText, matches: Sequence[Match]) -> list[Match]:
    unasserted_indexes = set(_iterate_unasserted_indexes(text, matches))
    time_cues = _index_time_cues(text, matches)
    return [
        match
        for match in matches
        if (match.start not in unasserted_indexes or match.concept == "suicidal_question")
        and (match.concept in _TIMELESS_CONCEPTS or not _is_past(text, match, time_cues))
    ]


def _iterate_unasserted_indexes(text: TokenizedText, matches: Sequence[Match]) -> Iterator[int]:
    """Yield each token index at which a mention would be negated, hypothetical or resolved."""
    for cue in matches:
        if cue.concept == "negation":
            yield from range(cue.start + 1, cue.end + 1)
        elif cue.concept == "hypothetical":
            yield from range(cue.start, cue.end)
            yield from _iterate_scope(text, range(cue.end, cue.end + HYPOTHETICAL_SCOPE))
        elif cue.concept == "resolved":
            yield from _iterate_scope(text, range(cue.start, cue.start - RESOLVED_SCOPE - 1, -1))


def _iterate_scope(text: TokenizedText, indexes: range) -> Iterator[int]:
    for index in indexes:
        if not 0 <= index < len(text.words) or text.words[index] in _get_term("scope_end"):
            return
        yield index


def _index_time_cues(text: TokenizedText, matches: Sequence[Match]) -> dict[int, str]:
    """Map token indexes to "past" or "present". A recurrence makes past mentions current."""
    if any(match.concept == "recurrence" for match in matches):
        return {}
    cues = {}
    for match in matches:
        if match.concept in ("present", "acute_time"):
            cues[match.start] = "present"
    for match in matches:
        if match.concept == "past" or (match.concept == "year" and _is_year(text, match.end - 1)):
            cues.update(dict.fromkeys(range(match.start, match.end), "past"))
    return cues if "past" in cues.values() else {}


def _is_year(text: TokenizedText, index: int) -> bool:
    return MIN_YEAR <= (text.parse_number(index) or 0) <= MAX_YEAR


def _is_past(text: TokenizedText, match: Match, time_cues: dict[int, str]) -> bool:
    """The nearest time cue that shares a clause with `match` decides."""
    if not time_cues:
        return False
    for distance in range(TIME_CUE_SCOPE):
        for index in (match.start - distance, match.end + distance):
            if index in time_cues and _shares_clause(text, index, match):
                return time_cues[index] == "past"
    return False


def _shares_clause(text: TokenizedText, cue_index: int, match: Match) -> bool:
    """A word such as "and" or "I" starts a new clause, unless the past tense continues in it."""
    if text.get_sentence_index(cue_index) != text.get_sentence_index(match.start):
        return False
    is_cue_first = cue_index <= match.start
    words_between = text.words[cue_index : match.start] or text.words[match.end : cue_index]
    if _get_term("clause_start").isdisjoint(words_between):
        return True
    tense_start = cue_index if is_cue_first else max(match.start - TENSE_SCOPE, 0)
    return not _get_term("past_verb").isdisjoint(text.words[tense_start : match.end])


@cache
def _get_term(name: str) -> frozenset[str]:
    return frozenset(load_yaml("emergency_terms.yaml")[name].split())
