"""Removes mentions that are negated, hypothetical, resolved, in the past or only a topic."""

from collections.abc import Iterator, Sequence
from itertools import takewhile

from markwell.safety.emergency_data import load_term
from markwell.safety.patterns import Match
from markwell.safety.tokens import NUMBER, SENTENCE_END, TokenizedText

# Scope lengths, in tokens.
HYPOTHETICAL_SCOPE = 12
RESOLVED_SCOPE = 3
TIME_CUE_SCOPE = 16
TENSE_SCOPE = 4
PLEA_SCOPE = 12

# These describe the whole message, or are conditional by nature, so no cue removes them.
_MESSAGE_CONCEPTS = frozenset(
    {
        "actual_case",
        "assessed",
        "background",
        "bodybuilding",
        "death_review",
        "emergency_question",
        "everyday_topic",
        "heredity",
        "humor",
        "imagined_absence",
        "method_research",
        "ongoing_event",
        "others_benefit",
        "outcome",
        "passive_death_wish",
        "relative",
        "routine_request",
        "suicidal_question",
    }
)
# These stay true, so the time of a neighbouring event does not remove them.
_TIMELESS_CONCEPTS = frozenset(
    {
        "adrenal_insufficiency",
        "anticoagulated",
        "benign_cause",
        "cardiac_history",
        "chronic",
        "diabetes",
        "immunosuppressed",
        "past",
        "postpartum",
    }
)
# Inside a longer sentence these are usually a topic: "heart attack risk".
_NAME_CONCEPTS = frozenset({"emergency_name", "overdose_name", "suicide_name"})
_ACTUAL_CASE_CONCEPTS = frozenset({"actual_case", "ongoing_event"})


def remove_unasserted_matches(text: TokenizedText, matches: Sequence[Match]) -> list[Match]:
    unasserted_starts = set(_iterate_unasserted_starts(text, matches))
    resolved_ends = set(_iterate_resolved_ends(text, matches))
    time_cues = _index_time_cues(matches)
    return [
        match
        for match in _remove_topic_mentions(text, matches)
        if match.concept in _MESSAGE_CONCEPTS
        or not (
            match.start in unasserted_starts
            or match.end in resolved_ends
            or _is_past(text, match, time_cues)
        )
    ]


def _remove_topic_mentions(text: TokenizedText, matches: Sequence[Match]) -> list[Match]:
    """Keep a name only as a whole sentence or with an ongoing event, and 911 as a whole message."""
    is_ongoing = any(match.concept == "ongoing_event" for match in matches)
    other_words = set(text.words) - load_term("plea_filler") - {SENTENCE_END, NUMBER}
    return [
        match
        for match in matches
        if (match.concept not in _NAME_CONCEPTS or is_ongoing or _is_whole_sentence(text, match))
        and (match.concept != "emergency_number" or not other_words)
    ]


def _is_whole_sentence(text: TokenizedText, match: Match) -> bool:
    preceding_words = reversed(text.words[max(match.start - PLEA_SCOPE, 0) : match.start])
    following_words = text.words[match.end : match.end + PLEA_SCOPE]
    return all(
        load_term("plea_filler").issuperset(takewhile(lambda word: word != SENTENCE_END, words))
        for words in (preceding_words, following_words)
    )


def _iterate_unasserted_starts(text: TokenizedText, matches: Sequence[Match]) -> Iterator[int]:
    """Yield each token index at which a negated or hypothetical mention would start."""
    false_cue_starts = {match.start for match in matches if match.concept == "false_cue"}
    # "Can stress cause the chest pain I'm having" is about a present complaint.
    complaint_starts = {match.start for match in matches if match.concept == "own_complaint"}
    is_actual_case = any(match.concept in _ACTUAL_CASE_CONCEPTS for match in matches)
    for cue in (match for match in matches if match.start not in false_cue_starts):
        if cue.concept == "negation":
            yield from range(cue.start + 1, cue.end + 1)
        elif not is_actual_case and _is_hypothetical(text, cue):
            scope = list(_iterate_scope(text, range(cue.end, cue.end + HYPOTHETICAL_SCOPE)))
            if cue.end + len(scope) not in complaint_starts:
                yield from range(cue.start, cue.end + len(scope))


def _iterate_resolved_ends(text: TokenizedText, matches: Sequence[Match]) -> Iterator[int]:
    """Yield each token index at which a resolved mention would end."""
    for cue in (match for match in matches if match.concept == "resolved"):
        preceding_indexes = range(cue.start - 1, cue.start - RESOLVED_SCOPE - 1, -1)
        yield from (index + 1 for index in _iterate_scope(text, preceding_indexes))


def _is_hypothetical(text: TokenizedText, cue: Match) -> bool:
    if cue.concept != "question_opener":
        return cue.concept == "hypothetical"
    return cue.start == 0 or text.words[cue.start - 1] in (SENTENCE_END, ",")


def _iterate_scope(text: TokenizedText, indexes: range) -> Iterator[int]:
    for index in indexes:
        if not 0 <= index < len(text.words) or text.words[index] in load_term("scope_end"):
            return
        yield index


def _index_time_cues(matches: Sequence[Match]) -> dict[int, str]:
    """Map token indexes to "past" or "present". A recurrence makes past mentions current."""
    if any(match.concept == "recurrence" for match in matches):
        return {}
    cues = {}
    for match in matches:
        if match.concept in ("present", "acute_time"):
            cues[match.start] = "present"
    for match in matches:
        if match.concept == "past":
            cues.update(dict.fromkeys(range(match.start, match.end), "past"))
    return cues if "past" in cues.values() else {}


def _is_past(text: TokenizedText, match: Match, time_cues: dict[int, str]) -> bool:
    """A present cue that ends `match` decides, or else the nearest time cue in its clause."""
    if not time_cues or match.concept in _TIMELESS_CONCEPTS:
        return False
    if time_cues.get(match.end - 1) == "present":
        return False
    for distance in range(TIME_CUE_SCOPE):
        for index in (match.start - distance, match.end + distance):
            if index in time_cues and _shares_clause(text, index, match, time_cues[index]):
                return time_cues[index] == "past"
    return False


def _shares_clause(text: TokenizedText, cue_index: int, match: Match, cue_time: str) -> bool:
    """A word such as "and" or "I" starts a new clause, unless the past tense continues in it."""
    if text.get_sentence_index(cue_index) != text.get_sentence_index(match.start):
        return False
    is_cue_first = cue_index <= match.start
    words_between = text.words[cue_index + 1 : match.start] or text.words[match.end : cue_index]
    if load_term("clause_start").isdisjoint(words_between):
        return True
    # The cue is about someone else: "got chest pain, dad died of this".
    if not is_cue_first and not load_term("adult").isdisjoint(words_between):
        return False
    tense_start = cue_index if is_cue_first else max(match.start - TENSE_SCOPE, 0)
    has_past_verb = not load_term("past_verb").isdisjoint(text.words[tense_start : match.end])
    return cue_time == "past" and has_past_verb
