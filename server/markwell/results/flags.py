"""Compares a value, which may be censored by a detection limit, with a reference range."""

import math
from enum import StrEnum

from markwell.results.observations import Comparator, LabRange


class Flag(StrEnum):
    LOW = "low"
    NORMAL = "normal"
    HIGH = "high"


OUT_OF_RANGE_FLAGS = (Flag.LOW, Flag.HIGH)


def compute_flag(value: float, comparator: Comparator | None, bounds: LabRange) -> Flag | None:
    """Return the flag that every possible value shares, or None if they differ.

    Concentrations are not negative, so "< 0.3" stands for the interval from 0 to 0.3.
    """
    if bounds.low is None and bounds.high is None:
        return None
    lowest, highest = get_value_interval(value, comparator)
    flag = _flag_exact_value(lowest, bounds)
    return flag if flag is _flag_exact_value(highest, bounds) else None


def get_value_interval(value: float, comparator: Comparator | None) -> tuple[float, float]:
    """Return the smallest and largest value that `comparator` and `value` allow."""
    match comparator:
        case None:
            return value, value
        case Comparator.LESS_THAN:
            highest = math.nextafter(value, -math.inf)
            return min(0.0, highest), highest
        case Comparator.LESS_OR_EQUAL:
            return min(0.0, value), value
        case Comparator.GREATER_THAN:
            return math.nextafter(value, math.inf), math.inf
        case Comparator.GREATER_OR_EQUAL:
            return value, math.inf


def _flag_exact_value(value: float, bounds: LabRange) -> Flag:
    if bounds.low is not None and (
        value < bounds.low or (value == bounds.low and not bounds.is_low_inclusive)
    ):
        return Flag.LOW
    if bounds.high is not None and (
        value > bounds.high or (value == bounds.high and not bounds.is_high_inclusive)
    ):
        return Flag.HIGH
    return Flag.NORMAL
