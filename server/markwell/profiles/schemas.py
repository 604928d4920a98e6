"""Bodies of the profile routes."""

from datetime import date, datetime
from functools import cache
from typing import Annotated, Literal
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from markwell.profiles.choices import (
    ActivityLevel,
    AlcoholUse,
    Allergen,
    Area,
    CycleStatus,
    Depth,
    Diet,
    Goal,
    LabUnitSystem,
    PregnancyStatus,
    SexAtBirth,
    SmokingStatus,
    StressLevel,
    UnitSystem,
)
from markwell.schemas import RequestModel, ShortText

_get_time_zone_names = cache(available_timezones)


def _validate_time_zone(name: str) -> str:
    if name not in _get_time_zone_names():
        raise ValueError("Not an IANA time zone name.")
    return name


TimeZone = Annotated[str, AfterValidator(_validate_time_zone)]
TextList = Annotated[list[ShortText], Field(max_length=40)]
WeightKg = Annotated[float, Field(ge=20, le=400)]


class ProfileAnswers(RequestModel):
    """An omitted field keeps its value, null means skipped, and an empty list means none."""

    time_zone: TimeZone = "UTC"
    unit_system: UnitSystem = UnitSystem.METRIC
    lab_unit_system: LabUnitSystem = LabUnitSystem.US

    first_name: str | None = Field(default=None, min_length=1, max_length=60)
    dob: date | None = None
    sex_at_birth: SexAtBirth | None = None
    height_cm: float | None = Field(default=None, ge=90, le=250)
    weight_kg: WeightKg | None = None
    pregnancy_status: PregnancyStatus | None = None
    cycle_status: CycleStatus | None = None

    conditions: TextList | None = None
    family_history: TextList | None = None
    symptoms: TextList | None = None
    medications: TextList | None = None
    supplements: TextList | None = None
    medication_allergies: TextList | None = None

    diet: Diet | None = None
    allergies: list[Allergen] | None = Field(default=None, max_length=len(Allergen))
    other_allergies: TextList | None = None

    activity_level: ActivityLevel | None = None
    exercise_days_per_week: int | None = Field(default=None, ge=0, le=7)
    sleep_hours: float | None = Field(default=None, ge=2, le=16)
    stress_level: StressLevel | None = None
    smoking_status: SmokingStatus | None = None
    alcohol_use: AlcoholUse | None = None
    caffeine_cups_per_day: int | None = Field(default=None, ge=0, le=20)
    goals: list[Goal] | None = Field(default=None, max_length=len(Goal))

    onboarding_step: ShortText | None = Field(default=None, description="The step to resume at.")


class ProfileDetail(ProfileAnswers):
    patient_identifier: str
    disclaimer_accepted_at: datetime | None
    onboarding_complete: bool


class OnboardingCompletion(RequestModel):
    disclaimer_accepted: Literal[True]


class FocusAreaSetting(RequestModel):
    area: Area
    enabled: bool
    depth: Depth


class FocusAreaList(RequestModel):
    items: list[FocusAreaSetting] = Field(max_length=len(Area))
