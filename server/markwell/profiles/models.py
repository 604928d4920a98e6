"""A member's profile and focus areas."""

import secrets
from datetime import date, datetime

from sqlalchemy.orm import Mapped, mapped_column

from markwell.database import Model, UserId
from markwell.profiles.choices import (
    ActivityLevel,
    AlcoholUse,
    Area,
    CycleStatus,
    Depth,
    Diet,
    LabUnitSystem,
    PregnancyStatus,
    SexAtBirth,
    SmokingStatus,
    StressLevel,
    UnitSystem,
)


def generate_patient_identifier() -> str:
    return f"MW{secrets.token_hex(8).upper()}"


class Profile(Model):
    """A null answer was skipped. An empty list is the answer "None"."""

    __tablename__ = "profiles"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    # The identifier that the partner lab knows the member by.
    patient_identifier: Mapped[str] = mapped_column(
        unique=True, default=generate_patient_identifier
    )
    time_zone: Mapped[str] = mapped_column(default="UTC")
    unit_system: Mapped[UnitSystem] = mapped_column(default=UnitSystem.METRIC)
    lab_unit_system: Mapped[LabUnitSystem] = mapped_column(default=LabUnitSystem.US)

    first_name: Mapped[str | None]
    dob: Mapped[date | None]
    sex_at_birth: Mapped[SexAtBirth | None]
    height_cm: Mapped[float | None]
    weight_kg: Mapped[float | None]
    pregnancy_status: Mapped[PregnancyStatus | None]
    cycle_status: Mapped[CycleStatus | None]

    conditions: Mapped[list[str] | None]
    family_history: Mapped[list[str] | None]
    symptoms: Mapped[list[str] | None]
    medications: Mapped[list[str] | None]
    supplements: Mapped[list[str] | None]
    medication_allergies: Mapped[list[str] | None]

    diet: Mapped[Diet | None]
    allergies: Mapped[list[str] | None]
    other_allergies: Mapped[list[str] | None]

    activity_level: Mapped[ActivityLevel | None]
    exercise_days_per_week: Mapped[int | None]
    sleep_hours: Mapped[float | None]
    stress_level: Mapped[StressLevel | None]
    smoking_status: Mapped[SmokingStatus | None]
    alcohol_use: Mapped[AlcoholUse | None]
    caffeine_cups_per_day: Mapped[int | None]
    goals: Mapped[list[str] | None]

    onboarding_step: Mapped[str | None]
    disclaimer_accepted_at: Mapped[datetime | None]
    onboarding_complete: Mapped[bool] = mapped_column(default=False)


class FocusArea(Model):
    __tablename__ = "focus_areas"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    area: Mapped[Area] = mapped_column(primary_key=True)
    enabled: Mapped[bool]
    depth: Mapped[Depth]
