"""Tells ordinary English and Spanish words from words that may be an unlisted product name."""

from functools import cache, lru_cache
from itertools import groupby

from markwell.safety.data_files import load_words
from markwell.safety.gate_topics import get_topic
from markwell.safety.tokens import normalize_token
from markwell.safety.word_frequencies import contains_word, list_frequent_words, load_english_words

# Beyond this rank the list contains many brand names and misspelled drug names.
SPANISH_WORD_COUNT = 30_000
MIN_ROOT_LENGTH = 4

_PREFIXES = (
    "un",
    "non",
    "pre",
    "post",
    "re",
    "over",
    "under",
    "mid",
    "micro",
    "macro",
    "peri",
    "sub",
    "auto",
)
_SUFFIXES = ("s", "es", "d", "ed", "ing", "ly", "er", "ier", "ness", "y", "ish", "able")


def is_common_word(word: str) -> bool:
    """Return whether the normalized `word` is in a word list exactly as it is spelled."""
    return contains_word(_load_common_words(), word) or get_topic(word) is not None


@lru_cache(maxsize=50_000)
def is_known_word(word: str) -> bool:
    """Return whether `word` is common, is derived from a common word, or has an ordinary ending."""
    roots = [*map(word.removeprefix, _PREFIXES), *map(word.removesuffix, _SUFFIXES)]
    return (
        is_common_word(word)
        or any(len(root) >= MIN_ROOT_LENGTH and is_common_word(root) for root in roots)
        or any(root.endswith(_load_ordinary_endings()) for root in roots)
    )


@cache
def _load_common_words() -> tuple[str, ...]:
    """Return the words in sorted order."""
    words = [
        *load_words("names/clinical_words.txt"),
        *load_english_words(),
        *list_frequent_words("es", SPANISH_WORD_COUNT, wordlist="small"),
    ]
    normalized_words = sorted(
        word if word.isascii() and word.isalpha() else normalize_token(word) for word in words
    )
    return tuple(word for word, _ in groupby(normalized_words))


@cache
def _load_ordinary_endings() -> tuple[str, ...]:
    return tuple(load_words("names/ordinary_endings.txt"))
