"""Tokenization, spelling correction and keyword matching."""

import re
from collections import defaultdict
from collections.abc import Collection, Iterable, Iterator, Sequence
from dataclasses import dataclass
from typing import Generic, TypeVar

from rapidfuzz import process
from rapidfuzz.distance import OSA

MIN_CORRECTABLE_LENGTH = 5
MIN_TWO_EDIT_LENGTH = 9

ValueT = TypeVar("ValueT")
Phrase = tuple[str, ...]


def tokenize(text: str) -> Phrase:
    """Return lowercase words without apostrophes and without a plural or possessive "s"."""
    text = re.sub(r"\bwhats\b", "what is", re.sub("['’]", "", text.casefold()))
    words = re.findall(r"[^\W_]+", text)
    return tuple(re.sub(r"(?<=\w\w[^s])s$", "", word) for word in words)


class SpellingCorrector:
    def __init__(self, target_words: Iterable[str], valid_words: Collection[str]) -> None:
        self._valid_words = valid_words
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
        return match[0] if match else word


@dataclass(frozen=True, slots=True)
class KeywordMatch(Generic[ValueT]):
    value: ValueT
    token_indexes: frozenset[int]


class KeywordIndex(Generic[ValueT]):
    """Finds keywords in tokens. "a + b|c" matches when "a" and either "b" or "c" occur."""

    def __init__(self, entries: Iterable[tuple[str, ValueT]]) -> None:
        self._values_by_phrase: dict[Phrase, list[ValueT]] = defaultdict(list)
        self._combinations: list[tuple[list[list[Phrase]], ValueT]] = []
        self.words: set[str] = set()
        for keyword, value in entries:
            self.words.update(tokenize(keyword))
            if " + " in keyword:
                parts = [list(map(tokenize, part.split("|"))) for part in keyword.split(" + ")]
                self._combinations.append((parts, value))
            else:
                self._values_by_phrase[tokenize(keyword)].append(value)
        self._max_phrase_length = max(map(len, self._values_by_phrase))

    def find_matches(self, tokens: Phrase) -> list[KeywordMatch[ValueT]]:
        """Return matches in text order, without phrases that a longer match contains."""
        indexes_by_phrase = dict(self._list_phrases(tokens))
        phrase_matches = [
            KeywordMatch(value, indexes)
            for phrase, indexes in indexes_by_phrase.items()
            for value in self._values_by_phrase.get(phrase, ())
        ]
        matches = [
            match
            for match in phrase_matches
            if not any(match.token_indexes < other.token_indexes for other in phrase_matches)
        ]
        for parts, value in self._combinations:
            if indexes := _match_combination(parts, indexes_by_phrase):
                matches.append(KeywordMatch(value, indexes))
        return sorted(matches, key=lambda match: min(match.token_indexes))

    def find_values(self, text: str) -> list[ValueT]:
        return [match.value for match in self.find_matches(tokenize(text))]

    def _list_phrases(self, tokens: Phrase) -> Iterator[tuple[Phrase, frozenset[int]]]:
        for start in range(len(tokens)):
            for end in range(start + 1, min(start + self._max_phrase_length, len(tokens)) + 1):
                yield tokens[start:end], frozenset(range(start, end))


def _match_combination(
    parts: Sequence[Sequence[Phrase]], indexes_by_phrase: dict[Phrase, frozenset[int]]
) -> frozenset[int]:
    """Return the matched token indexes, or an empty set if a part is missing."""
    matched_indexes: frozenset[int] = frozenset()
    for alternatives in parts:
        phrase = next((phrase for phrase in alternatives if phrase in indexes_by_phrase), None)
        if phrase is None:
            return frozenset()
        matched_indexes |= indexes_by_phrase[phrase]
    return matched_indexes
