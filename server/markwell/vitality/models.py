"""The stored vitality age."""

from datetime import date, datetime
from enum import StrEnum
from typing import Any

from sqlalchemy.orm import Mapped, mapped_column

from markwell.database import Model, UserId


class VitalityStatus(StrEnum):
    SCORED = "scored"
    NOT_ENOUGH_DATA = "not_enough_data"
    PAUSED = "paused"


class VitalityScore(Model):
    """The last calculation on one of the member's local days."""

    __tablename__ = "vitality_scores"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    day: Mapped[date] = mapped_column(primary_key=True)
    computed_at: Mapped[datetime]
    status: Mapped[VitalityStatus]
    chronological_age: Mapped[float]
    vitality_age: Mapped[float | None]
    # `InputValue` objects, in the order of `InputName`.
    inputs: Mapped[list[dict[str, Any]]]
    # The next three summarize `inputs`, so that Home and erasure need not read it.
    input_names: Mapped[list[str]]
    sources: Mapped[list[str]]
    result_ids: Mapped[list[str]]
