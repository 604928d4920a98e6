"""Rewrites numbers that dictation spells out ("fifty eight", "six point eight") as digits."""

import re

_DIGIT_WORDS = ("zero", "one", "two", "three", "four", "five", "six", "seven", "eight", "nine")
_TEEN_WORDS = (
    "ten",
    "eleven",
    "twelve",
    "thirteen",
    "fourteen",
    "fifteen",
    "sixteen",
    "seventeen",
    "eighteen",
    "nineteen",
)
_TENS_WORDS = ("twenty", "thirty", "forty", "fifty", "sixty", "seventy", "eighty", "ninety")
_VALUES = {
    **{word: value for value, word in enumerate(_DIGIT_WORDS + _TEEN_WORDS)},
    **{word: value * 10 for value, word in enumerate(_TENS_WORDS, start=2)},
}

_DIGIT = f"(?:{'|'.join(_DIGIT_WORDS)})"
_TWO_DIGITS = rf"(?:(?:{'|'.join(_TENS_WORDS)})(?:[ -]{_DIGIT}\b)?|{'|'.join(_TEEN_WORDS)})"
# "one seventeen" is 117, as is "one hundred and seventeen".
_NUMBER_PATTERN = re.compile(
    rf"\b(?:(?P<hundreds>{_DIGIT})(?: hundred(?: and)?|(?= {_TWO_DIGITS}\b)) ?)?"
    rf"(?P<remainder>{_TWO_DIGITS}|{_DIGIT})?(?: point (?P<tenths>{_DIGIT}))?\b",
    re.IGNORECASE | re.ASCII,
)
_FIRST_WORD_PATTERN = re.compile(rf"\b(?:{'|'.join(_VALUES)})\b", re.IGNORECASE | re.ASCII)


def replace_spoken_numbers(text: str) -> str:
    """Return `text` with digits for number words, padded with spaces to keep every offset."""
    if not _FIRST_WORD_PATTERN.search(text):
        return text
    return _NUMBER_PATTERN.sub(_format_number, text)


def _format_number(match: re.Match[str]) -> str:
    # Alone, these two are rarely values: "one side", "zero pain".
    if not (match["hundreds"] or match["remainder"]) or match[0].lower() in ("one", "zero"):
        return match[0]
    value = _sum_words(match["hundreds"]) * 100 + _sum_words(match["remainder"])
    decimals = f".{_sum_words(match['tenths'])}" if match["tenths"] else ""
    return f"{value}{decimals}".ljust(len(match[0]))


def _sum_words(words: str | None) -> int:
    return sum(_VALUES[word] for word in re.findall("[a-z]+", (words or "").lower()))
