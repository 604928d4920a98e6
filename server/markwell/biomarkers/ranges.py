"""Selects a marker's reference range and applies its critical limits."""

import operator

from markwell.biomarkers.definitions import Biomarker, CriticalLimit, ReferenceRange

ADULT_AGE = 18
# A value further than this factor from the lab's range may be in the stated unit after all.
_MAX_RANGE_DISTANCE_RATIO = 2

_OPERATORS = {"<": operator.lt, "<=": operator.le, ">": operator.gt, ">=": operator.ge}


def find_reference_range(
    biomarker: Biomarker, *, sex: str | None, age: int | None, is_pregnant: bool = False
) -> ReferenceRange | None:
    """Return the range for `sex` and `age` (years at collection), or None if none applies.

    A range limited to one sex or age band never applies when that attribute is unknown.
    """
    if is_pregnant and biomarker.varies_in_pregnancy:
        return None
    if age is not None and age < ADULT_AGE:
        return None
    for reference_range in biomarker.ranges:
        if reference_range.sex in (None, sex) and _covers_age(reference_range, age):
            return reference_range
    return None


def is_critical(biomarker: Biomarker, value: float, comparator: str | None = None) -> bool:
    """Return whether `value`, in the canonical unit, is past a critical limit.

    With a `comparator` (<, <=, >, >=), every value that the result allows must be past it.
    """
    return any(_is_past_limit(limit, value, comparator) for limit in biomarker.critical_limits)


def is_possible_value(biomarker: Biomarker, value: float) -> bool:
    """Return whether blood can have `value`, in the canonical unit: not 135 g/dL of hemoglobin."""
    return biomarker.possible_values.low <= value <= biomarker.possible_values.high


def is_range_mismatch(
    biomarker: Biomarker, value: float, low: float | None, high: float | None
) -> bool:
    """Return whether the lab's whole range is past a critical limit, with `value` near that range.

    The report then has the wrong unit or test code: a hematocrit of 0.42 "%" (0.37 to 0.47) is a
    fraction. All three numbers are in the canonical unit.
    """
    if high is not None and is_critical(biomarker, high, "<="):
        return value <= high * _MAX_RANGE_DISTANCE_RATIO
    if low is not None and is_critical(biomarker, low, ">="):
        return value >= low / _MAX_RANGE_DISTANCE_RATIO
    return False


def _covers_age(reference_range: ReferenceRange, age: int | None) -> bool:
    min_age, max_age = reference_range.min_age, reference_range.max_age
    if age is None:
        return min_age is None and max_age is None
    return (min_age is None or age >= min_age) and (max_age is None or age <= max_age)


def _is_past_limit(critical_limit: CriticalLimit, value: float, comparator: str | None) -> bool:
    if comparator and comparator[0] != critical_limit.operator[0]:
        return False
    if comparator in ("<", ">") and value == critical_limit.limit:
        return True
    return bool(_OPERATORS[critical_limit.operator](value, critical_limit.limit))
