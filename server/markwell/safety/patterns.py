"""Matches the word patterns of the data files against tokenized text.

A pattern is a sequence of elements separated by spaces:

    stop|come_off    one of the alternatives; "_" separates the words of a phrase
    bleed*           any word with this prefix
    @term            the alternatives of a named term
    #                a number
    element?         an optional element
    ~3               up to 3 other words in the same sentence
    !element         the element must not follow
    left <3> right   both parts in either order, with up to 3 other words between them

A line may break after "|".

Every repetition is bounded, and a pattern is tried only at tokens that can start it, so matching
time is linear in the length of the text.
"""

import re
from bisect import bisect_left
from collections import defaultdict
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass
from functools import lru_cache

from markwell.safety.tokens import SENTENCE_END, TokenizedText

_LINK_PATTERN = re.compile(r" (<\d+>) ")

# A concept, the expression for a pattern's first element, and the one for its remainder.
_Expressions = tuple[str, str, str]


@dataclass(frozen=True)
class Match:
    """The token range [start, end) that a pattern of `concept` matched."""

    concept: str
    start: int
    end: int


class PatternMatcher:
    def __init__(
        self,
        concepts: Mapping[str, Sequence[str]],
        terms: Mapping[str, str],
        gap_stop_words: Sequence[str] = (),
        link_stop_words: Sequence[str] = (),
    ) -> None:
        """`terms` values are whitespace-separated alternatives.

        No gap spans one of `gap_stop_words`. "<n>" spans one of `link_stop_words` only as part
        of a list: "tongue <5> swollen" matches "tongue and lips are swollen".
        """
        self._terms = terms
        self._gap_word = _translate_gap_word(gap_stop_words)
        self._link_word = _translate_link_word(gap_stop_words, link_stop_words)
        self._expressions_by_first_word: dict[str, list[_Expressions]] = defaultdict(list)
        for concept, patterns in concepts.items():
            for pattern in patterns:
                for ordered_pattern in _list_orders(pattern.replace("| ", "|")):
                    self._index_pattern(concept, ordered_pattern)
        self._get_candidates = lru_cache(maxsize=50_000)(self._compile_candidates)
        self._compile_expression = lru_cache(maxsize=None)(re.compile)

    def find_matches(self, text: TokenizedText) -> list[Match]:
        """Return all matches, overlapping ones included, ordered by start."""
        matches = []
        for index, word in enumerate(text.words):
            for concept, head, remainder in self._get_candidates(word):
                head_match = head.match(text.normalized, text.offsets[index])
                if head_match and (match := remainder.match(text.normalized, head_match.end())):
                    end = min(bisect_left(text.offsets, match.end()), len(text.words))
                    matches.append(Match(concept, index, end))
        return matches

    def _index_pattern(self, concept: str, pattern: str) -> None:
        """Index the pattern once per first word. All of them share one compiled remainder."""
        first_element, *other_elements = pattern.split()
        if first_element[0] in "~!" or first_element.endswith("?"):
            raise ValueError(f"Pattern {pattern!r} must start with a required element")
        remainder = "".join(map(self._translate_element, other_elements))
        # Most alternatives are one word, and share one entry to save memory.
        entries_by_phrase: dict[str, _Expressions] = {}
        for alternative in self._expand_alternatives(first_element):
            first_word, *other_words = alternative.split("_")
            phrase = "".join(_translate_phrase(word) for word in other_words)
            entry = entries_by_phrase.setdefault(phrase, (concept, rf"\S+ {phrase}", remainder))
            self._expressions_by_first_word[first_word].append(entry)

    def _compile_candidates(
        self, word: str
    ) -> tuple[tuple[str, re.Pattern[str], re.Pattern[str]], ...]:
        keys = [word, *(f"{word[:length]}*" for length in range(2, min(len(word), 15) + 1))]
        entries = {entry for key in keys for entry in self._expressions_by_first_word.get(key, ())}
        return tuple(
            (concept, self._compile_expression(head), self._compile_expression(remainder))
            for concept, head, remainder in sorted(entries)
        )

    def _translate_element(self, element: str) -> str:
        if element.startswith("~"):
            return f"{self._gap_word}{{0,{int(element[1:])}}}?"
        if element.startswith("<"):
            return f"{self._link_word}{{0,{int(element[1:-1])}}}?"
        alternatives = self._expand_alternatives(element.strip("!?"))
        group = "|".join(map(_translate_phrase, sorted(alternatives, key=len, reverse=True)))
        if element.startswith("!"):
            return f"(?!{group})"
        return f"(?:{group})?" if element.endswith("?") else f"(?:{group})"

    def _expand_alternatives(self, element: str) -> Iterator[str]:
        for alternative in element.split("|"):
            if alternative.startswith("@"):
                yield from self._expand_alternatives("|".join(self._terms[alternative[1:]].split()))
            else:
                yield alternative


def _list_orders(pattern: str) -> list[str]:
    parts = _LINK_PATTERN.split(pattern, maxsplit=1)
    return [pattern] if len(parts) == 1 else [pattern, " ".join(reversed(parts))]


def _translate_gap_word(stop_words: Sequence[str]) -> str:
    alternatives = "|".join(map(re.escape, (SENTENCE_END, *stop_words)))
    return rf"(?:(?!(?:{alternatives}) )\S+ )"


def _translate_link_word(gap_stop_words: Sequence[str], link_stop_words: Sequence[str]) -> str:
    other_word = _translate_gap_word([*gap_stop_words, *link_stop_words])
    list_item = f"(?:{'|'.join(map(re.escape, link_stop_words))}) "
    return rf"(?:{other_word}|{list_item}(?=and )|(?<=\band ){list_item})"


def _translate_phrase(phrase: str) -> str:
    return re.escape(phrase).replace(r"\*", "[a-z]*").replace("_", " ") + " "


def remove_masked_matches(matches: Sequence[Match], mask_concept: str) -> list[Match]:
    """Drop the matches of `mask_concept` and every match that overlaps one of them."""
    masked_indexes = {
        index
        for match in matches
        if match.concept == mask_concept
        for index in range(match.start, match.end)
    }
    return [match for match in matches if masked_indexes.isdisjoint(range(match.start, match.end))]
