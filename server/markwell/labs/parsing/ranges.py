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

_UPPER_BOUND_WORDS = r"up\s?to|below|under|max\.?|bis|inf\.? à"
_LOWER_BOUND_WORDS = r"above|over|min\.?|ab|sup\.? à"
RANGE_PATTERN = re.compile(
    rf"(?<![\w.,^*/])(?P<low>-?{NUMBER_PATTERN})\s?%?\s?(?:[-‐‑–—−~_]{{1,2}}|to|à|bis|\.\.+)\s?"
    rf"(?P<high_comparator><=?)?\s?(?P<high>[-+]?{NUMBER_PATTERN})"
    rf"|(?:(?P<comparator>{COMPARATOR_PATTERN}|less than|(?:greater|more) than)"
    rf"|(?<![\w/])(?:(?P<upper_word>{_UPPER_BOUND_WORDS})|{_LOWER_BOUND_WORDS}))"
    rf"\s?(?P<bound>{NUMBER_PATTERN})",
    re.IGNORECASE,
)
RANGE_LABEL = re.compile(r"(?:normal|standard|ref\w*\.?)(?: (?:range|value|interval))? ?: ?", re.I)
# The ":1" of a ratio's bounds, as in "9:1-23:1".
_RATIO_DENOMINATOR = re.compile(r"(?<=[0-9]) ?: ?1(?![0-9.,])")
_HEALTHY_LABEL = re.compile(
    r"(?<![a-z] )\b(?:normal|desirable|optimal|optimum|sufficien\w+|non-? ?diabetic)\W*$",
    re.IGNORECASE,
)
# Words before a range that do not restrict whom it applies to, and units.
_NEUTRAL_LABEL = re.compile(
    r"\b(?:ref\w*|range|interval|values?|bio\w*|adults?|fasting|expected|nr|from|between)\b"
    r"|above|below"
    r"|\S*/\S+",
    re.IGNORECASE,
)


def parse_range(text: str, separator: DecimalSeparator | None) -> LabRange | None:
    """Return the range in `text`, or None when it is absent, ambiguous or conditional.

    Text that lists several intervals gives the first one labelled as healthy. A range for one
    sex, age or risk category is not returned, because it may not apply to the member.
    """
    text = _RATIO_DENOMINATOR.sub("", remove_grouping_spaces(text))
    matches = list(RANGE_PATTERN.finditer(text))
    for match in matches:
        if _HEALTHY_LABEL.search(text[: match.start()]):
            return _build_range(match, separator)
    if len(matches) != 1:
        return None
    label = _NEUTRAL_LABEL.sub("", text[: matches[0].start()])
    return None if any(map(str.isalpha, label)) else _build_range(matches[0], separator)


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
