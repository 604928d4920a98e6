"""Reference ranges as labs print them."""

import re

from markwell.labs.parsing.numbers import (
    COMPARATOR_PATTERN,
    NUMBER_PATTERN,
    DecimalSeparator,
    parse_comparator,
    parse_number,
    remove_grouping_spaces,
)
from markwell.results.observations import Comparator, LabRange

_UPPER_BOUND_WORDS = r"up\s?to|below|under|max\.?|bis|inf\.? [aà]|até|hasta|fino a|abaixo de|до"
_LOWER_BOUND_WORDS = r"above|over|min\.?|ab|sup\.? [aà]|acima de"
RANGE_CONNECTOR = r"(?i:[-‐‑–—−~_]{1,2}|to|[aà]|até|bis|\.\.+)"
RANGE_PATTERN = re.compile(
    # "10-9/L" is a unit with a misprinted exponent.
    rf"(?<![\w.,^*/])(?!10[-~_](?:3|6|9|12)/)(?P<low>-?{NUMBER_PATTERN})\s?%?\s?{RANGE_CONNECTOR}\s?"
    rf"(?P<high_comparator><=?)?\s?(?P<high>[-+]?{NUMBER_PATTERN})"
    # A third bound means two ranges, whose digits "146 134" would pass for one grouped number.
    r"(?![0-9.,]*[-–][0-9])"
    rf"|(?:(?P<comparator>{COMPARATOR_PATTERN})"
    rf"|(?<![\w/])(?:(?P<upper_word>{_UPPER_BOUND_WORDS})|{_LOWER_BOUND_WORDS}))"
    rf"\s?(?P<bound>{NUMBER_PATTERN})",
    re.IGNORECASE,
)
RANGE_LABEL = re.compile(
    r"(?:(?:normal|standard|(?:val\w+ d[ei] )?r[eéi]f\w*\.?)(?: (?:range|value|interval))?) ?: ?",
    re.IGNORECASE,
)
# The ":1" of a ratio's bounds, as in "9:1-23:1".
_RATIO_DENOMINATOR = re.compile(r"(?<=[0-9]) ?: ?1(?![0-9.,])")
_HEALTHY_WORDS = r"(?:normal|desirable|optimal|optimum|sufficien\w+|non-? ?diabetic)(?: level)?"
_HEALTHY_LABEL = re.compile(rf"(?<![a-z] )\b{_HEALTHY_WORDS}\W*$", re.IGNORECASE)
# The semicolon ends the line, so the label cannot belong to the next interval.
_TRAILING_HEALTHY_LABEL = re.compile(rf"[ %:(-]*{_HEALTHY_WORDS}\)?;", re.IGNORECASE)
# Words before a range that do not restrict whom it applies to, and units.
_NEUTRAL_LABEL = re.compile(
    r"\b(?:r[eéi]f\w*|range|interval|val(?:ue|or|eur)\w*|bio\w*|adult(?:o?s)?|fasting|expected|nr|"
    r"from|between|d[aei]|von)\b|above|below|\S*/\S+",
    re.IGNORECASE,
)
# A sex, an age or a stage of the cycle.
_POPULATION_LABEL = re.compile(
    r"\b(?:(?:fe)?males?|(?:wo)?men|child\w*|pregnan\w+|trimester|luteal|follicular|\w*menopaus\w+|"
    r"years?|yrs?|a[nñ]os|d[ií]as)\b|\([MF]\)",
    re.IGNORECASE,
)
# After a range, a bare "High" is the result's flag, and ": High" labels the range.
_TRAILING_RISK_LABEL = re.compile(
    r"^\s*:\s*(?:low|high|borderline)|\b(?:risk|deficien|insufficien|pre-?diabet)", re.IGNORECASE
)


def parse_range(text: str, separator: DecimalSeparator | None) -> LabRange | None:
    """Return the range in `text`, or None when it is absent, ambiguous or conditional.

    Text that lists several intervals gives the first one labelled as healthy. A range for one
    sex, age or risk category is not returned, because it may not apply to the member.
    """
    text = _RATIO_DENOMINATOR.sub("", remove_grouping_spaces(text))
    matches = list(RANGE_PATTERN.finditer(text))
    if not matches or _POPULATION_LABEL.search(text):
        return None
    first_label = text[: matches[0].start()]
    if any(map(str.isalpha, _NEUTRAL_LABEL.sub("", first_label))):
        healthy = (match for match in matches if _HEALTHY_LABEL.search(text[: match.start()]))
        match = next(healthy, None)
        return _build_range(match, separator) if match else None
    remainder = text[matches[0].end() :]
    is_only_range = len(matches) == 1 and not _TRAILING_RISK_LABEL.search(remainder)
    is_applicable = is_only_range or _TRAILING_HEALTHY_LABEL.match(remainder)
    return _build_range(matches[0], separator) if is_applicable else None


def _build_range(match: re.Match[str], separator: DecimalSeparator | None) -> LabRange | None:
    if match["bound"] is None:
        low = _parse_bound(match["low"], separator)
        high = _parse_bound(match["high"], separator)
        if low is None or high is None or low > high:
            return None
        return LabRange(low, high, is_high_inclusive=match["high_comparator"] != "<")

    bound = _parse_bound(match["bound"], separator)
    if bound is None:
        return None
    comparator = parse_comparator(match["comparator"])
    if match["upper_word"] or comparator in (Comparator.LESS_THAN, Comparator.LESS_OR_EQUAL):
        return LabRange(high=bound, is_high_inclusive=comparator != Comparator.LESS_THAN)
    return LabRange(low=bound, is_low_inclusive=comparator != Comparator.GREATER_THAN)


def _parse_bound(text: str, separator: DecimalSeparator | None) -> float | None:
    readings = parse_number(text, separator)
    return readings[0] if len(readings) == 1 else None
