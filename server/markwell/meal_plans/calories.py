"""A member's daily calorie target: Mifflin-St Jeor, times activity, adjusted for a goal."""

import re
from dataclasses import dataclass
from datetime import date
from enum import StrEnum

from markwell.clock import calculate_age
from markwell.profiles.bmi import calculate_bmi
from markwell.profiles.choices import ActivityLevel, Goal, PregnancyStatus, SexAtBirth
from markwell.profiles.models import Profile

MIN_FEMALE_CALORIES = 1400
MIN_MALE_CALORIES = 1600
MAX_MAINTENANCE_CALORIES = 3600
DEFAULT_CALORIES = 2000
MIN_BMI_FOR_DEFICIT = 21
ROUNDING_STEP = 50

_ACTIVITY_FACTORS = {
    ActivityLevel.SEDENTARY: 1.2,
    ActivityLevel.LIGHT: 1.375,
    ActivityLevel.MODERATE: 1.55,
    ActivityLevel.VERY_ACTIVE: 1.725,
}
_EATING_DISORDER_PATTERN = re.compile(r"anorexi|bulimi|eating disorder|binge|arfid", re.IGNORECASE)


class Adjustment(StrEnum):
    NONE = "none"
    DEFICIT = "deficit"
    SURPLUS = "surplus"
    PREGNANCY = "pregnancy"


# The profile has no trimester, so the pregnancy value is the second trimester's, rounded.
_CALORIES_BY_ADJUSTMENT = {
    Adjustment.NONE: 0,
    Adjustment.DEFICIT: -400,
    Adjustment.SURPLUS: 250,
    Adjustment.PREGNANCY: 350,
}


@dataclass(frozen=True)
class CalorieTarget:
    calories: int
    maintenance_calories: int
    adjustment: Adjustment
    # The profile lacks a height or a weight, so `DEFAULT_CALORIES` applies.
    is_default: bool


def calculate_calorie_target(profile: Profile, today: date) -> CalorieTarget:
    floor = MIN_MALE_CALORIES if profile.sex_at_birth is SexAtBirth.MALE else MIN_FEMALE_CALORIES
    estimate = _estimate_expenditure(profile, today)
    rounded = round((estimate or DEFAULT_CALORIES) / ROUNDING_STEP) * ROUNDING_STEP
    maintenance = min(max(rounded, floor), MAX_MAINTENANCE_CALORIES)
    adjustment = _choose_adjustment(profile)
    calories = max(maintenance + _CALORIES_BY_ADJUSTMENT[adjustment], floor)
    return CalorieTarget(
        calories=calories,
        maintenance_calories=maintenance,
        adjustment=Adjustment.NONE if calories == maintenance else adjustment,
        is_default=estimate is None,
    )


def _estimate_expenditure(profile: Profile, today: date) -> float | None:
    if profile.weight_kg is None or profile.height_cm is None or profile.dob is None:
        return None
    sex_offset = 5 if profile.sex_at_birth is SexAtBirth.MALE else -161
    age = calculate_age(profile.dob, today)
    resting_calories = 10 * profile.weight_kg + 6.25 * profile.height_cm - 5 * age + sex_offset
    return resting_calories * _ACTIVITY_FACTORS[profile.activity_level or ActivityLevel.LIGHT]


def _choose_adjustment(profile: Profile) -> Adjustment:
    goals = profile.goals or ()
    if profile.pregnancy_status is PregnancyStatus.PREGNANT:
        return Adjustment.PREGNANCY
    if Goal.LOSE_WEIGHT in goals:
        return Adjustment.DEFICIT if _allows_deficit(profile) else Adjustment.NONE
    return Adjustment.SURPLUS if Goal.BUILD_MUSCLE in goals else Adjustment.NONE


def _allows_deficit(profile: Profile) -> bool:
    bmi = calculate_bmi(profile.height_cm, profile.weight_kg)
    return (
        bmi is not None
        and bmi >= MIN_BMI_FOR_DEFICIT
        and profile.pregnancy_status in (None, PregnancyStatus.NONE)
        and not any(map(_EATING_DISORDER_PATTERN.search, profile.conditions or ()))
    )
