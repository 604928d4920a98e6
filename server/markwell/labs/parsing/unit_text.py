"""Finding the unit in text that also holds a name, a range or a flag."""

import re

from markwell.biomarkers.units import format_unit, normalize_unit
from markwell.labs.parsing.flags import split_flags
from markwell.labs.parsing.limits import MAX_NAME_LENGTH
from markwell.labs.parsing.ranges import RANGE_PATTERN

MAX_UNIT_WORD_COUNT = 4

_UNIT = re.compile(
    r"%|(?:[x×*] ?)?(?:10[\^*eE]?[0-9⁰-⁹¹²³]{1,2} ?)?[^\s0-9/:+\-–]{0,10}(?: ?/ ?[\w.^²³{}*]+){1,3}"
    r"(?: ?m[2²])?|(?i:f[lL]|pg|ratio|index|sec(?:onds)?|s|mmhg|bpm|[imk]{0,2}u|c[um]mm?|"
    r"femtolit(?:re|er)s?|picograms?|(?:m?gm?s?|vol) ?%|percent)"
)
# Text with a slash, such as the risk band "Desirable/Low".
_NOT_A_UNIT = re.compile(r"^n/a$|\b(?:low|high|normal|moderate)\b", re.IGNORECASE)
# In "10 ^ 3 /uL" and "10 3 /uL", the last word alone would pass for the unit.
_SPACED_POWER = re.compile(r"(?<![0-9.,])10(?: ?\^ ?| )(3|6|9|12)(?= ?/)")
_TRAILING_UNIT = re.compile(r"(.+?)\s*(?:\(([^()]+)\)|\[([^\[\]]+)\]|[ ,_](\S+))")
_UNIT_SUFFIX = re.compile(
    r"(.+?)_(?:([a-z]{1,4}|10[e_][0-9]{1,2})_?(?:per_)?([dmu]?l|mol)|(pct|percent))", re.IGNORECASE
)


def is_unit(text: str) -> bool:
    """Tell whether `text` has the form of a unit, whether or not a conversion is known."""
    if not text or text.isdigit() or _NOT_A_UNIT.search(text):
        return False
    return _UNIT.fullmatch(text) is not None or normalize_unit(text) is not None


def find_unit(text: str) -> str:
    """Return the first run of words in `text` that is a unit, preferring a known one."""
    text = _SPACED_POWER.sub(r"10^\1", RANGE_PATTERN.sub(" ", text))
    words = re.sub(r"[\[\]]|\((?=\D)|\)(?!\S)|\($", " ", text).split()
    for start in range(len(words)):
        for end in range(min(len(words), start + MAX_UNIT_WORD_COUNT), start, -1):
            candidate = " ".join(words[start:end]).strip("(,;")
            flags, _ = split_flags(f"{words[start]} {words[end - 1]}")
            if not flags and candidate.strip("0123456789. ") and normalize_unit(candidate):
                return candidate
        if is_unit(words[start]):
            return words[start]
    return ""


def split_trailing_unit(text: str) -> tuple[str, str]:
    """Split "Glucose (mg/dL)" or "glucose_mg_dl" into the name and the unit."""
    if len(text) > MAX_NAME_LENGTH:
        return text, ""
    if match := _UNIT_SUFFIX.fullmatch(text):
        unit = "%" if match[4] else f"{match[2].replace('_', '^')}/{match[3]}"
        if normalize_unit(unit):
            return match[1], unit
    if match := _TRAILING_UNIT.fullmatch(text):
        unit = match[2] or match[3] or match[4]
        if is_unit(unit) and normalize_unit(unit) and format_unit(unit):
            return match[1].rstrip(", -"), unit
    return text, "%" if text.endswith("%") else ""
