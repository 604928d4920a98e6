"""Finds the parts of one text that require a clinician's review."""

import re
from collections.abc import Iterator, Sequence
from functools import cache
from typing import NamedTuple

from markwell.safety.data_files import load_yaml
from markwell.safety.drug_names import classify_word
from markwell.safety.hold_reasons import HoldReason
from markwell.safety.member_medications import find_member_medications
from markwell.safety.patterns import Match, PatternMatcher, remove_masked_matches
from markwell.safety.tokens import TokenizedText

# A name that is spaced out ("w a r f a r i n") or split by punctuation or digits ("m3t-formin").
_SPLIT_WORD_PATTERN = re.compile(
    r"\b(?:[a-z][ .\-_*]{1,2}){3,30}[a-z]\b|\b[a-z]{1,20}(?:[-_.013457@$]{1,2}[a-z]{1,20}){1,8}",
    re.IGNORECASE,
)
_DIGIT_LETTERS = str.maketrans("013457@$", "oieastas", " .-_*")
_HOLD_CONCEPTS = frozenset(HoldReason)
_CONTEXT_CONCEPTS = frozenset({"physiology", "food", "alcohol", "lifestyle"})
# Concept: the hold reason, and the concepts that make the mention harmless.
_AMBIGUOUS_CONCEPTS = {
    "hormone": (HoldReason.MEDICATION, ("physiology", "food")),
    "nutrient": (HoldReason.SUPPLEMENT, ("physiology", "food")),
    "change": (HoldReason.TREATMENT_CHANGE, ("lifestyle", "food", "alcohol")),
}


class HoldMatch(NamedTuple):
    """Code point offsets into the classified text."""

    start: int
    end: int
    reason: HoldReason


def find_hold_matches(
    source: str, member_medications: Sequence[str], *, is_answer: bool
) -> list[HoldMatch]:
    """Return matches ordered by start and without overlap. `is_answer` marks the main text."""
    text = TokenizedText(source)
    matches = [*_build_matcher().find_matches(text), *_find_product_names(text)]
    context_matches = [match for match in matches if match.concept in _CONTEXT_CONCEPTS]
    matches = remove_masked_matches(matches, "harmless") + context_matches
    matches += [
        *_find_doses(text, matches, "amount", unless="food"),
        *_find_doses(text, matches, "unit_count", unless="alcohol"),
        *find_member_medications(text, member_medications, matches),
        *(_find_unexplained_mentions(matches) if is_answer else ()),
    ]
    hold_matches = [
        HoldMatch(*text.get_source_span(match.start, match.end), HoldReason(match.concept))
        for match in matches
        if match.concept in _HOLD_CONCEPTS
    ]
    return _merge_overlaps([*hold_matches, *_find_split_names(source)])


@cache
def _build_matcher() -> PatternMatcher:
    document = load_yaml("gate_patterns.yaml")
    return PatternMatcher(document["concepts"], load_yaml("gate_terms.yaml"))


def _find_product_names(text: TokenizedText) -> Iterator[Match]:
    for index, word in enumerate(text.words):
        if reason := classify_word(word):
            yield Match(reason, index, index + 1)


def _find_split_names(source: str) -> Iterator[HoldMatch]:
    for match in _SPLIT_WORD_PATTERN.finditer(source):
        word = match[0].lower().translate(_DIGIT_LETTERS)
        # A spaced-out name absorbs a preceding "a" or "I".
        if reason := classify_word(word) or (match[0][1] == " " and classify_word(word[1:])):
            yield HoldMatch(*match.span(), reason)


def _find_doses(
    text: TokenizedText, matches: Sequence[Match], concept: str, *, unless: str
) -> Iterator[Match]:
    """A match of `concept` is a dose unless its sentence also matches the concept `unless`."""
    exempt_sentences = {text.get_sentence_index(m.start) for m in matches if m.concept == unless}
    for match in matches:
        is_exempt = text.get_sentence_index(match.start) in exempt_sentences
        if match.concept == concept and not is_exempt:
            yield Match(HoldReason.DOSE, match.start, match.end)


def _find_unexplained_mentions(matches: Sequence[Match]) -> Iterator[Match]:
    """An ambiguous mention holds unless something in the text gives it a harmless meaning."""
    concepts = {match.concept for match in matches}
    for match in matches:
        if match.concept in _AMBIGUOUS_CONCEPTS:
            reason, explaining_concepts = _AMBIGUOUS_CONCEPTS[match.concept]
            if concepts.isdisjoint(explaining_concepts):
                yield Match(reason, match.start, match.end)


def _merge_overlaps(matches: Sequence[HoldMatch]) -> list[HoldMatch]:
    """Merge overlapping matches; the reason of the earliest and longest one is kept."""
    merged: list[HoldMatch] = []
    for match in sorted(matches, key=lambda match: (match.start, -match.end, match.reason)):
        if merged and match.start < merged[-1].end:
            merged[-1] = merged[-1]._replace(end=max(merged[-1].end, match.end))
        else:
            merged.append(match)
    return merged
