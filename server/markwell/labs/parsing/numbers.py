"""Numbers as labs print them: comparators, decimal commas and digit grouping."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from typing import Literal

from markwell.results.observations import Comparator

DecimalSeparator = Literal[".", ","]
DECIMAL_SEPARATORS: tuple[DecimalSeparator, ...] = (".", ",")

NUMBER_PATTERN = r"(?:[0-9]{1,12}(?:[.,'’][0-9]{1,20}){0,4}|[.,][0-9]{1,20})"
_LESS_WORDS = "less|menor|inferiore?|inférieure?|kleiner"
_GREATER_WORDS = "greater|more|maior|mayor|superiore?|supérieure?|größer"
COMPARATOR_PATTERN = (
    r"(?i:[<>]\s?(?:or\s?|/)?=|=[<>]|[<>≤≥⩽⩾]|"
    rf"(?:igual ou? )?(?:{_LESS_WORDS}|{_GREATER_WORDS}) "
    r"(?:than(?: or equal to)?|que|als|(?:ou? (?:igual|égal) )?[aà]))"
)
MAX_MAGNITUDE = 1e12

_NUMBER = re.compile(NUMBER_PATTERN)
_GROUPING_SPACE = re.compile(r"(?<![0-9.,])([1-9][0-9]{0,2}) (?=[0-9]{3}(?![0-9]))")
_MEASUREMENT = re.compile(
    rf"(?P<comparator>{COMPARATOR_PATTERN})?\s*=?\s*"
    rf"(?P<number>[-−+]?{NUMBER_PATTERN}(?:E[-+]?[0-9]{{1,2}}(?![0-9/]))?)"
    r"(?![0-9]|[.,][0-9])\s*(?P<suffix>.*)",
    re.IGNORECASE,
)
# Groups have three digits, except in Indian notation (2,50,000).
_NUMBER_FORMATS = {
    ".": re.compile(r"(?:[1-9][0-9]{0,2}(?:[,'’][0-9]{2,3})*[,'’][0-9]{3}|[0-9]*)(?:\.[0-9]+)?"),
    ",": re.compile(r"(?:[1-9][0-9]{0,2}(?:[.'’][0-9]{3})+|[0-9]*)(?:,[0-9]+)?"),
}


@dataclass(frozen=True, slots=True)
class Measurement:
    """The parts of text such as "<0,3 mg/L H"."""

    comparator: Comparator | None
    number: str
    suffix: str


def split_measurement(text: str) -> Measurement | None:
    match = _MEASUREMENT.fullmatch(remove_grouping_spaces(text))
    if match is None:
        return None
    return Measurement(parse_comparator(match["comparator"]), match["number"], match["suffix"])


def remove_grouping_spaces(text: str) -> str:
    return _GROUPING_SPACE.sub(r"\1", text)


def parse_comparator(text: str | None) -> Comparator | None:
    if not text:
        return None
    is_inclusive = re.search("[=≤≥⩽⩾]|equal|igual|égal", text, re.IGNORECASE) is not None
    if re.search(f"[<≤⩽]|{_LESS_WORDS}", text, re.IGNORECASE):
        return Comparator.LESS_OR_EQUAL if is_inclusive else Comparator.LESS_THAN
    if re.search(f"[>≥⩾]|{_GREATER_WORDS}", text, re.IGNORECASE):
        return Comparator.GREATER_OR_EQUAL if is_inclusive else Comparator.GREATER_THAN
    return None


def parse_number(text: str, separator: DecimalSeparator | None) -> tuple[float, ...]:
    """Return the distinct readings of `text`: two for "1,250" when `separator` is None."""
    readings = _read_with_each_separator(text)
    if separator is not None and separator in readings:
        return (readings[separator],)
    return tuple(sorted(set(readings.values())))


def detect_decimal_separator(texts: Iterable[str]) -> DecimalSeparator | None:
    """Return the separator that all unambiguous numbers in `texts` share, if there is one."""
    separators: set[DecimalSeparator] = set()
    for text in texts:
        for number in _NUMBER.findall(text):
            readings = _read_with_each_separator(number)
            if len(readings) == 1:
                separators.update(readings)
    return separators.pop() if len(separators) == 1 else None


def has_ambiguous_number(text: str) -> bool:
    return any(len(parse_number(number, None)) > 1 for number in _NUMBER.findall(text))


def get_message_separator(text: str) -> DecimalSeparator | None:
    """FHIR and HL7 v2 prescribe a decimal point, so only a comma in their text is in doubt."""
    return None if "," in text else "."


def _read_with_each_separator(text: str) -> dict[DecimalSeparator, float]:
    sign = "-" if text.startswith(("-", "−")) else ""
    mantissa, _, exponent = text.lstrip("-−+").lower().partition("e")
    readings: dict[DecimalSeparator, float] = {}
    for separator in DECIMAL_SEPARATORS:
        if mantissa and _NUMBER_FORMATS[separator].fullmatch(mantissa):
            digits = re.sub(rf"[^0-9{separator}]", "", mantissa).replace(",", ".")
            value = float(f"{sign}{digits}e{exponent or 0}")
            if abs(value) < MAX_MAGNITUDE:
                readings[separator] = value
    return readings
