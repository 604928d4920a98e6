"""Tokenization, spelling correction and keyword matching."""

import re
import sys
from collections import defaultdict
from collections.abc import Collection, Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass
from itertools import chain, product
from typing import Generic, TypeVar

from rapidfuzz import process
from rapidfuzz.distance import OSA

from markwell.safety.word_frequencies import contains_word, load_english_words

MIN_CORRECTABLE_LENGTH = 4
MIN_TWO_EDIT_LENGTH = 9
# Beyond this rank the frequency list contains common misspellings.
ORDINARY_WORD_COUNT = 30_000
# The parts of a combination must be this close to its first part, in tokens.
MAX_COMBINATION_DISTANCE = 10
# Bounds the work for a sentence that repeats one phrase.
MAX_OCCURRENCE_COUNT = 4

ValueT = TypeVar("ValueT")
Phrase = tuple[str, ...]
# The alternatives of each part of a combination.
Parts = Sequence[Sequence[Phrase]]


def tokenize(text: str) -> Phrase:
    """Return lowercase words without apostrophes and without a plural or possessive "s"."""
    text = re.sub(r"\bwhats\b", "what is", re.sub("['’]", "", text.casefold()))
    words = re.findall(r"[^\W_]+", text)
    return tuple(re.sub(r"(?<=\w\w[^s])s$", "", word) for word in words)


class SpellingCorrector:
    def __init__(self, target_words: Iterable[str], valid_words: Collection[str]) -> None:
        self._valid_words = valid_words
        self._ordinary_words = sorted(load_english_words()[:ORDINARY_WORD_COUNT])
        # Typos rarely change the first letter, and requiring it avoids most false corrections.
        self._targets_by_initial: dict[str, list[str]] = defaultdict(list)
        for word in sorted(target_words):
            self._targets_by_initial[word[0]].append(word)

    def correct_word(self, word: str) -> str:
        """Return the nearest target word, or `word` if it is valid or no target is near."""
        if len(word) < MIN_CORRECTABLE_LENGTH or word in self._valid_words:
            return word
        match = process.extractOne(
            word,
            self._targets_by_initial.get(word[0], []),
            scorer=OSA.distance,
            score_cutoff=2 if len(word) >= MIN_TWO_EDIT_LENGTH else 1,
        )
        if match is None:
            return word
        is_past_tense = word.removeprefix(match[0]) in ("d", "ed")
        is_ordinary = contains_word(self._ordinary_words, word)
        return match[0] if is_past_tense or not is_ordinary else word


@dataclass(frozen=True, slots=True)
class KeywordMatch(Generic[ValueT]):
    value: ValueT
    token_indexes: frozenset[int]


class KeywordIndex(Generic[ValueT]):
    """Finds keywords in tokens. "a + b|c" matches when "b" or "c" occurs near "a"."""

    def __init__(self, entries: Iterable[tuple[str, ValueT]]) -> None:
        self._values_by_phrase: dict[Phrase, tuple[ValueT, ...]] = defaultdict(tuple)
        # Each combination's remaining parts, under every alternative of its first part.
        self._combinations: dict[Phrase, tuple[tuple[Parts, ValueT], ...]] = defaultdict(tuple)
        self._max_phrase_length = 1
        self.words: set[str] = set()
        for keyword, value in entries:
            self._add_keyword(keyword, value)

    def find_matches(self, tokens: Phrase) -> list[KeywordMatch[ValueT]]:
        """Return matches in text order, without phrases that a longer phrase contains."""
        ranges_by_phrase = self._locate_phrases(tokens)
        phrase_matches = [
            KeywordMatch(value, frozenset(token_range))
            for phrase, token_ranges in ranges_by_phrase.items()
            for value in self._values_by_phrase.get(phrase, ())
            for token_range in token_ranges
        ]
        matches = [
            match
            for match in phrase_matches
            if not any(match.token_indexes < other.token_indexes for other in phrase_matches)
        ]
        matches += self._find_combinations(ranges_by_phrase)
        return sorted(matches, key=lambda match: min(match.token_indexes))

    def find_values(self, text: str) -> list[ValueT]:
        return [match.value for match in self.find_matches(tokenize(text))]

    def _add_keyword(self, keyword: str, value: ValueT) -> None:
        parts = [tuple(map(_tokenize_keyword, part.split("|"))) for part in keyword.split(" + ")]
        for phrase in chain.from_iterable(parts):
            self.words.update(phrase)
            self._max_phrase_length = max(self._max_phrase_length, len(phrase))
        first_part, *other_parts = parts
        combination = (other_parts, value)
        for phrase in first_part:
            if other_parts:
                self._combinations[phrase] += (combination,)
            else:
                self._values_by_phrase[phrase] += (value,)

    def _locate_phrases(self, tokens: Phrase) -> dict[Phrase, list[range]]:
        ranges_by_phrase: dict[Phrase, list[range]] = defaultdict(list)
        for start in range(len(tokens)):
            for end in range(start + 1, min(start + self._max_phrase_length, len(tokens)) + 1):
                token_ranges = ranges_by_phrase[tokens[start:end]]
                if len(token_ranges) < MAX_OCCURRENCE_COUNT:
                    token_ranges.append(range(start, end))
        return ranges_by_phrase

    def _find_combinations(
        self, ranges_by_phrase: Mapping[Phrase, Sequence[range]]
    ) -> Iterator[KeywordMatch[ValueT]]:
        for phrase, token_ranges in ranges_by_phrase.items():
            for (parts, value), anchor in product(self._combinations.get(phrase, ()), token_ranges):
                if indexes := _match_parts(anchor, parts, ranges_by_phrase):
                    yield KeywordMatch(value, indexes)


def _tokenize_keyword(keyword: str) -> Phrase:
    """Intern the words, because many keywords share them."""
    return tuple(map(sys.intern, tokenize(keyword)))


def _match_parts(
    anchor: range, parts: Parts, ranges_by_phrase: Mapping[Phrase, Sequence[range]]
) -> frozenset[int]:
    """Return the matched token indexes, or an empty set if a part is not near `anchor`."""
    matched_indexes = frozenset(anchor)
    for alternatives in parts:
        nearby_ranges = [
            token_range
            for phrase in alternatives
            for token_range in ranges_by_phrase.get(phrase, ())
            if abs(token_range.start - anchor.start) <= MAX_COMBINATION_DISTANCE
        ]
        if not nearby_ranges:
            return frozenset()
        longest_range = max(nearby_ranges, key=len)
        matched_indexes = matched_indexes.union(longest_range)
    return matched_indexes
