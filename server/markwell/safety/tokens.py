"""Splits free text into normalized tokens that keep their source offsets."""

import re
import unicodedata
from bisect import bisect_right
from collections.abc import Callable
from functools import lru_cache
from itertools import accumulate

SENTENCE_END = "."
NUMBER = "#"

# Apostrophes, Markdown emphasis, combining accents and zero-width characters do not end a word.
_JOINERS = r"'’‘`´*~\u00ad\u0300-\u036f\u200b-\u200d\u2060\ufeff"
# Words that are typed with symbols in place of inner letters: "k*ll", "d1e".
_CENSORED_WORD_PATTERNS = {
    word: word[0] + "".join(f"[{letter}*#@!$013]" for letter in word[1:-1]) + word[-1]
    for word in ("kill", "killing", "die", "dead", "dying", "suicide", "suicidal", "hang", "harm")
}
_CENSORED_WORD_PATTERN = re.compile(
    "|".join(f"(?P<{word}>{pattern})" for word, pattern in _CENSORED_WORD_PATTERNS.items()),
    re.IGNORECASE,
)
_BLOOD_EMOJI = "\N{DROP OF BLOOD}"
_TOKEN_PATTERN = re.compile(
    "|".join(
        [
            r"(?i:sp|sa)?[oO]2\b",  # Oxygen: the digit is not a value.
            r"(?i:[a-z]{2,6}n t|i m|i ve|it s|s?he s)\b",  # A space typed for an apostrophe.
            rf"(?i:{'|'.join(_CENSORED_WORD_PATTERNS.values())})(?![{_JOINERS}]*\w)",
            _BLOOD_EMOJI,
            rf"[^\W\d_]+(?:[{_JOINERS}]+[^\W\d_]+)*",
            r"\d+(?:[.,]\d+)*",
            r"[.!?;\n]+|[,/%]",
        ]
    )
)
# Cyrillic and Greek letters that look like Latin ones, and the micro sign.
_HOMOGLYPHS = str.maketrans("аеорсухіοαμ", "aeopcyxioau")
_THOUSANDS_PATTERN = re.compile(r"[1-9]\d{0,2}(?:,\d{2,3})*,\d{3}")


@lru_cache(maxsize=50_000)
def normalize_token(token: str) -> str:
    """Return a lowercase unaccented word, NUMBER, SENTENCE_END or the punctuation mark."""
    if token[0].isdecimal():
        return NUMBER
    if token[0] in ".!?;\n":
        return SENTENCE_END
    if token in ",/%":
        return token
    if token == _BLOOD_EMOJI:
        return "blood"
    if (match := _CENSORED_WORD_PATTERN.fullmatch(token)) and match.lastgroup:
        return match.lastgroup
    decomposed = unicodedata.normalize("NFKD", token).lower().translate(_HOMOGLYPHS)
    return "".join(filter(str.isalpha, decomposed)) or ","


class TokenizedText:
    """`words[i]` is token i; `normalized` is each word and a final SENTENCE_END, plus a space."""

    def __init__(self, source: str, correct_word: Callable[[str], str] | None = None) -> None:
        self.source = source
        self._matches = list(_TOKEN_PATTERN.finditer(source))
        self.words = [normalize_token(match[0]) for match in self._matches]
        if correct_word:
            self.words = [correct_word(word) for word in self.words]
        self.normalized = " ".join([*self.words, SENTENCE_END, ""])
        self.offsets = [0, *accumulate(len(word) + 1 for word in self.words)]
        self._sentence_ends = [i for i, word in enumerate(self.words) if word == SENTENCE_END]

    def get_source_span(self, start: int, end: int) -> tuple[int, int]:
        """Convert the token range [start, end) to code point offsets in `source`."""
        return self._matches[start].start(), self._matches[end - 1].end()

    def get_sentence_index(self, token_index: int) -> int:
        return bisect_right(self._sentence_ends, token_index - 1)

    def parse_number(self, token_index: int) -> float | None:
        """Read "1,250" as 1250 and "6,8" as 6.8. Return None for a word or a date."""
        token = self._matches[token_index][0]
        if self.words[token_index] != NUMBER:
            return None
        separator = "" if _THOUSANDS_PATTERN.fullmatch(token) else "."
        number = token.replace(",", separator)
        return float(number) if number.count(".") <= 1 else None
