"""Finds the parts of one text that require a clinician's review."""

from collections.abc import Iterator, Sequence

from markwell.safety.disguised_names import find_disguised_names, replace_markup
from markwell.safety.drug_names import classify_word
from markwell.safety.gate_ambiguous_terms import find_ambiguous_terms
from markwell.safety.gate_cues import find_unknown_words
from markwell.safety.gate_data import build_matcher
from markwell.safety.gate_doses import find_doses
from markwell.safety.gate_sentences import split_sentences
from markwell.safety.gate_topics import is_lifestyle_answer
from markwell.safety.gate_wording import find_treatment_wording
from markwell.safety.hold_reasons import HoldMatch, HoldReason
from markwell.safety.member_medications import find_member_medications
from markwell.safety.patterns import Match, remove_masked_matches
from markwell.safety.tokens import TokenizedText

_HOLD_CONCEPTS = frozenset(HoldReason)
# These release other matches, so an exemption must not remove them.
_CONTEXT_CONCEPTS = frozenset(
    {
        "dietary_amount",
        "dietary_reference",
        "everyday_sense",
        "follow_up",
        "marker_list",
        "measured_substance",
        "natural_source",
        "own_hormone",
    }
)


def find_hold_matches(
    source: str, member_medications: Sequence[str], *, is_generated: bool
) -> list[HoldMatch]:
    """Return matches ordered by start and without overlap.

    The rules that hold on doubt apply only if `is_generated`, because a member's question is
    often too short to name its topic.
    """
    text = TokenizedText(replace_markup(source))
    matches = find_concept_matches(text, is_generated=is_generated)
    sentences = split_sentences(text, matches)
    matches += [
        *find_doses(text, sentences),
        *find_member_medications(text, member_medications, sentences),
    ]
    if is_generated:
        matches += [
            *find_ambiguous_terms(text, sentences),
            *find_treatment_wording(text, sentences),
        ]
    hold_matches = [*_convert_to_holds(text, matches), *find_disguised_names(text)]
    # Wording is weak evidence, so it is reported only when nothing else holds the text.
    specific_matches = [
        match for match in hold_matches if match.reason is not HoldReason.MEDICATION_WORDING
    ]
    return _merge_overlaps(specific_matches or hold_matches)


def find_concept_matches(text: TokenizedText, *, is_generated: bool) -> list[Match]:
    """Return the matches of the patterns and word lists that no exemption covers."""
    matches = [*build_matcher().find_matches(text), *_find_product_names(text)]
    if is_generated:
        matches += find_unknown_words(text)
    exemption_concepts = {"exemption"}
    if is_generated and is_lifestyle_answer(text):
        exemption_concepts.add("lifestyle_exemption")
    return _remove_exempt_matches(matches, exemption_concepts)


def _find_product_names(text: TokenizedText) -> Iterator[Match]:
    for index, word in enumerate(text.words):
        if reason := classify_word(word):
            yield Match(reason, index, index + 1)


def _remove_exempt_matches(matches: Sequence[Match], exemption_concepts: set[str]) -> list[Match]:
    """Mask only the first and last word of an exemption, so "take aspirin into account" holds."""
    masks = [
        Match("mask", index, index + 1)
        for match in matches
        if match.concept in exemption_concepts
        for index in (match.start, match.end - 1)
    ]
    context_matches = [match for match in matches if match.concept in _CONTEXT_CONCEPTS]
    other_matches = [match for match in matches if match.concept not in _CONTEXT_CONCEPTS]
    return context_matches + remove_masked_matches([*other_matches, *masks], "mask")


def _convert_to_holds(text: TokenizedText, matches: Sequence[Match]) -> list[HoldMatch]:
    return [
        HoldMatch(*text.get_source_span(match.start, match.end), HoldReason(match.concept))
        for match in matches
        if match.concept in _HOLD_CONCEPTS
    ]


def _merge_overlaps(matches: Sequence[HoldMatch]) -> list[HoldMatch]:
    """Merge overlapping matches; the reason of the earliest and longest one is kept."""
    merged: list[HoldMatch] = []
    for match in sorted(matches, key=_get_sort_key):
        if merged and match.start < merged[-1].end:
            merged[-1] = merged[-1]._replace(end=max(merged[-1].end, match.end))
        else:
            merged.append(match)
    return merged


def _get_sort_key(match: HoldMatch) -> tuple[int, int, bool, HoldReason]:
    return match.start, -match.end, match.reason is not HoldReason.MEMBER_MEDICATION, match.reason
