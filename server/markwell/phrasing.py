"""English lists, dates and marker names in the text that members read."""

from collections.abc import Iterable
from datetime import date

from markwell.biomarkers.catalogue import get_biomarker


def join_words(words: Iterable[str], conjunction: str = "and") -> str:
    """Return "a, b and c". `words` must not be empty."""
    *leading_words, last_word = words
    return f"{', '.join(leading_words)} {conjunction} {last_word}" if leading_words else last_word


def format_short_date(value: date) -> str:
    return f"{value.day} {value:%b %Y}"


def format_marker_name(marker_code: str) -> str:
    """Return the name as it is written inside a sentence: "ferritin", "vitamin D", "ApoB"."""
    name = get_biomarker(marker_code).short_name
    first_word = name.split()[0]
    return name[0].lower() + name[1:] if first_word.isalpha() and first_word.istitle() else name
