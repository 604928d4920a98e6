"""A member's meal plans."""

from datetime import date
from enum import StrEnum
from typing import Any

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from markwell.database import CreatedAt, Model, PrimaryKey, UserId


class PlanState(StrEnum):
    HELD = "held"
    RELEASED = "released"
    REJECTED = "rejected"
    # A newer plan or a profile change outdated the draft before a clinician decided.
    WITHDRAWN = "withdrawn"


class MealPlan(Model):
    """Only a released plan has a summary and content. A draft is stored on its `Review`."""

    __tablename__ = "meal_plans"
    __table_args__ = (Index(None, "user_id", "created_at"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId]
    state: Mapped[PlanState]
    # The member's local date at generation.
    week_start: Mapped[date]
    summary: Mapped[str | None]
    # A serialized `content.PlanContent`: the calorie target and 7 days of 3 meals.
    content: Mapped[dict[str, Any] | None]
    checked_ingredient_ids: Mapped[list[str]] = mapped_column(default=list)
    is_reviewed: Mapped[bool] = mapped_column(default=False)
    clinician_note: Mapped[str | None]
    created_at: Mapped[CreatedAt]


IS_RELEASED_PLAN = MealPlan.state == PlanState.RELEASED
