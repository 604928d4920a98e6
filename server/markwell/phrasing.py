"""English lists and dates in the text that members read."""

from collections.abc import Iterable
from datetime import date


def join_words(words: Iterable[str], conjunction: str = "and") -> str:
    """Return "a, b and c". `words` must not be empty."""
    *leading_words, last_word = words
    return f"{', '.join(leading_words)} {conjunction} {last_word}" if leading_words else last_word


def format_short_date(value: date) -> str:
    return f"{value.day} {value:%b %Y}"
