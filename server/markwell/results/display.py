"""Formats values and ranges in the member's unit system, at each marker's precision."""

import math
from dataclasses import dataclass, replace
from datetime import date
from functools import cache
from typing import Self

from markwell.biomarkers.catalogue import get_biomarker
from markwell.biomarkers.definitions import Biomarker, UnitSystem
from markwell.biomarkers.units import convert_to_display, format_unit, get_display_unit
from markwell.profiles.choices import LabUnitSystem

_MAX_EXTRA_DECIMALS = 4
_REPORTED_DECIMALS = 6


@dataclass(frozen=True, slots=True)
class DisplayScale:
    """The unit and precision in which one result is shown."""

    unit_label: str
    # None shows numbers as reported, without conversion or padding.
    biomarker: Biomarker | None = None
    unit_system: UnitSystem = "us"
    precision: int = _REPORTED_DECIMALS

    def convert(self, value: float) -> float:
        if self.biomarker is None or self.unit_system == "us":
            return value
        return convert_to_display(self.biomarker, value, self.unit_system)

    def convert_optional(self, value: float | None) -> float | None:
        return None if value is None else self.convert(value)

    def round_value(self, value: float) -> float:
        return _round_half_up(value, self._count_decimals(value, 0.0))

    def fit_precision(self, value: float, low: float | None, high: float | None) -> Self:
        """Add decimals if `value` would round onto a bound that it is outside: 99.4 above 99."""
        if low is not None and value < low:
            return replace(self, precision=self._count_decimals(value, low))
        if high is not None and value > high:
            return replace(self, precision=self._count_decimals(value, high))
        return self

    def format_value(self, value: float) -> str:
        """Format a converted `value`. One that would round to zero gets extra decimals."""
        decimals = self._count_decimals(value, 0.0)
        number = f"{_round_half_up(value, decimals):,.{decimals}f}"
        return number if self.biomarker else strip_trailing_zeros(number)

    def format_range(
        self,
        low: float | None,
        high: float | None,
        *,
        is_low_inclusive: bool = True,
        is_high_inclusive: bool = True,
    ) -> str | None:
        """Format converted bounds as "3.5–5.1", "< 100" or "≥ 60"."""
        if low is not None and high is not None:
            return f"{self.format_value(low)}–{self.format_value(high)}"
        if high is not None:
            return f"{'≤' if is_high_inclusive else '<'} {self.format_value(high)}"
        if low is not None:
            return f"{'≥' if is_low_inclusive else '>'} {self.format_value(low)}"
        return None

    def _count_decimals(self, value: float, limit: float) -> int:
        """Return the fewest decimals, from `precision`, at which `value` differs from `limit`."""
        if value == limit or abs(value - limit) > 1:
            return self.precision
        for decimals in range(self.precision, self.precision + _MAX_EXTRA_DECIMALS):
            if _round_half_up(value, decimals) != _round_half_up(limit, decimals):
                return decimals
        return self.precision + _MAX_EXTRA_DECIMALS


@cache
def get_marker_scale(marker_code: str, unit_system: LabUnitSystem) -> DisplayScale:
    """Return the scale for values stored in the catalogue unit of `marker_code`."""
    biomarker = get_biomarker(marker_code)
    system: UnitSystem = "si" if unit_system == LabUnitSystem.SI else "us"
    display_unit = get_display_unit(biomarker, system)
    return DisplayScale(format_unit(display_unit.unit), biomarker, system, display_unit.precision)


def build_reported_scale(unit: str | None) -> DisplayScale:
    """Return the scale for a value that could not be converted from `unit`."""
    return DisplayScale(format_unit(unit))


def format_date(value: date) -> str:
    return f"{value.day} {value:%B %Y}"


def strip_trailing_zeros(number: str) -> str:
    return number.rstrip("0").rstrip(".") if "." in number else number


def _round_half_up(value: float, decimals: int) -> float:
    """Round as a lab does. `round` alone gives 188 for 188.5, and 2.67 for 2.675."""
    # A millionth of the last digit breaks a tie, at a fraction of the cost of `Decimal`.
    return round(value + math.copysign(10 ** -(decimals + 6), value), decimals)
