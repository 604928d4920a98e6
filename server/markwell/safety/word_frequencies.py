"""The most frequent words of a language."""

from bisect import bisect_left
from collections.abc import Sequence
from functools import cache

from wordfreq import get_frequency_list, top_n_list

# Beyond this rank the list contains many brand names and misspelled drug names.
ENGLISH_WORD_COUNT = 60_000


@cache
def load_english_words() -> list[str]:
    """Return one list for both classifiers, so that they share its strings."""
    return list_frequent_words("en", ENGLISH_WORD_COUNT)


def contains_word(sorted_words: Sequence[str], word: str) -> bool:
    """Binary search, because a set of a whole word list would cost each worker megabytes."""
    index = bisect_left(sorted_words, word)
    return word in sorted_words[index : index + 1]


def list_frequent_words(language: str, count: int, wordlist: str = "best") -> list[str]:
    """Return `count` words, most frequent first, without keeping wordfreq's whole list loaded."""
    # Copied, because each original string would keep its whole block of memory allocated.
    text = "\n".join(top_n_list(language, count, wordlist))
    top_n_list.cache_clear()
    get_frequency_list.cache_clear()
    return text.split("\n")
