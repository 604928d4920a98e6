"""The payload schema of each log type."""

from typing import Annotated, Literal, Self

from pydantic import Field, StringConstraints, model_validator

from markwell.logs.models import LogType
from markwell.profiles.schemas import WeightKg
from markwell.schemas import RequestModel, ShortText

Note = Annotated[str, StringConstraints(min_length=1, max_length=1000)]
Minutes = Annotated[int, Field(ge=1, le=24 * 60)]
DoseUnit = Literal["mg", "mcg", "g", "iu", "ml", "units", "billion_cfu", "count"]
DoseForm = Literal[
    "tablet", "capsule", "softgel", "powder", "liquid", "gummy", "spray", "injection", "other"
]


class BasePayload(RequestModel):
    note: Note | None = None

    def get_quantity(self) -> float | None:
        """Return the value that the type's chart plots. The default counts the entry."""
        return 1


class WorkoutPayload(BasePayload):
    activity: ShortText
    duration_minutes: Minutes
    intensity: Literal["light", "moderate", "hard"] | None = None

    def get_quantity(self) -> float:
        return self.duration_minutes


class DosePayload(BasePayload):
    """A record of what was taken. Nothing converts or calculates a dose."""

    name: ShortText
    amount: float = Field(gt=0, le=1_000_000)
    unit: DoseUnit


class SupplementPayload(DosePayload):
    form: DoseForm | None = None


class PeptidePayload(DosePayload):
    route: Literal["subcutaneous", "intramuscular", "nasal", "oral", "topical"] | None = None
    site: ShortText | None = None
    protocol: ShortText | None = None


class MealPayload(BasePayload):
    meal_type: Literal["breakfast", "lunch", "dinner", "snack"]
    description: ShortText
    calories: int | None = Field(default=None, ge=0, le=10_000)


class WeightPayload(BasePayload):
    weight_kg: WeightKg

    def get_quantity(self) -> float:
        return self.weight_kg


class SleepPayload(BasePayload):
    duration_minutes: Minutes | None = None

    @model_validator(mode="after")
    def require_duration_or_note(self) -> Self:
        if self.duration_minutes is None and self.note is None:
            raise ValueError("Either durationMinutes or note is required.")
        return self

    def get_quantity(self) -> float | None:
        return self.duration_minutes


Payload = (
    WorkoutPayload | SupplementPayload | PeptidePayload | MealPayload | WeightPayload | SleepPayload
)

PAYLOAD_SCHEMAS: dict[LogType, type[Payload]] = {
    LogType.WORKOUT: WorkoutPayload,
    LogType.SUPPLEMENT: SupplementPayload,
    LogType.MEDICATION: SupplementPayload,
    LogType.MEAL: MealPayload,
    LogType.WEIGHT: WeightPayload,
    LogType.SLEEP: SleepPayload,
    LogType.PEPTIDE: PeptidePayload,
}
