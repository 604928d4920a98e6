"""The vitality age formula. docs/vitality-age.md describes where the constants come from."""

import math
from collections.abc import Callable, Mapping
from dataclasses import dataclass
from datetime import date
from enum import StrEnum

MIN_INPUT_COUNT = 4
MAX_OFFSET_YEARS = 15
DAYS_PER_YEAR = 365.2425


class InputName(StrEnum):
    BMI = "bmi"
    SLEEP = "sleep"
    RESTING_HEART_RATE = "restingHeartRate"
    HBA1C = "hba1c"
    APOB = "apob"
    HS_CRP = "hsCrp"


def clamp_value(value: float, minimum: float, maximum: float) -> float:
    return max(minimum, min(value, maximum))


@dataclass(frozen=True)
class Term:
    """One input's part of the formula. `centres` are population means at ages 30, 50 and 70."""

    transform: Callable[[float], float]
    centres: tuple[float, float, float]
    standard_deviation: float
    years_per_deviation: float

    def interpolate_centre(self, age: float) -> float:
        at_30, at_50, at_70 = self.centres
        nearest_end = at_30 if age < 50 else at_70
        return at_50 + (nearest_end - at_50) * min(abs(age - 50) / 20, 1)

    def compute_years(self, value: float, age: float) -> float:
        deviation = (self.transform(value) - self.interpolate_centre(age)) / self.standard_deviation
        return self.years_per_deviation * deviation


TERMS = {
    InputName.BMI: Term(
        transform=lambda bmi: clamp_value(bmi - 25, 0, 20) + 4 * clamp_value(20 - bmi, 0, 4),
        centres=(5.25, 5.78, 5.43),
        standard_deviation=7.2,
        years_per_deviation=1.5,
    ),
    InputName.SLEEP: Term(
        transform=lambda hours: clamp_value(7 - hours, 0, 3) + clamp_value(hours - 9, 0, 2),
        centres=(0.39, 0.39, 0.39),
        standard_deviation=1.45,
        years_per_deviation=1.0,
    ),
    InputName.RESTING_HEART_RATE: Term(
        transform=lambda bpm: clamp_value(bpm, 50, 110),
        centres=(73.68, 72.55, 69.91),
        standard_deviation=11.6,
        years_per_deviation=1.0,
    ),
    InputName.HBA1C: Term(
        transform=lambda percent: clamp_value(percent, 5, 10),
        centres=(5.36, 5.77, 5.98),
        standard_deviation=0.96,
        years_per_deviation=1.8,
    ),
    InputName.APOB: Term(
        transform=lambda mg_per_dl: clamp_value(mg_per_dl, 60, 180),
        centres=(87.31, 100.79, 93.82),
        standard_deviation=25.5,
        years_per_deviation=1.0,
    ),
    InputName.HS_CRP: Term(
        transform=lambda mg_per_l: math.log(clamp_value(mg_per_l, 0.3, 10)),
        centres=(0.44, 0.69, 0.69),
        standard_deviation=1.23,
        years_per_deviation=1.8,
    ),
}


@dataclass(frozen=True)
class Estimate:
    vitality_age: float
    years_by_input: dict[InputName, float]


def calculate_fractional_age(date_of_birth: date, on_date: date) -> float:
    return (on_date - date_of_birth).days / DAYS_PER_YEAR


def estimate_vitality_age(age: float, values: Mapping[InputName, float]) -> Estimate | None:
    """Return the estimate, or None when `values` has fewer than `MIN_INPUT_COUNT` inputs."""
    if len(values) < MIN_INPUT_COUNT:
        return None
    years_by_input = {name: TERMS[name].compute_years(value, age) for name, value in values.items()}
    offset = clamp_value(sum(years_by_input.values()), -MAX_OFFSET_YEARS, MAX_OFFSET_YEARS)
    return Estimate(age + offset, years_by_input)
