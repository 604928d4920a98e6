"""A member's steps, and the pending work of generating them."""

from datetime import date, datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from markwell.database import CreatedAt, Model, PrimaryKey, UserId


class StepCategory(StrEnum):
    LIFESTYLE = "lifestyle"
    NUTRITION = "nutrition"
    TEST = "test"
    MEDICATION = "medication"
    CARE_PLAN = "careplan"


class StepState(StrEnum):
    HELD = "held"
    RELEASED = "released"
    DONE = "done"
    DISMISSED = "dismissed"
    REJECTED = "rejected"


class NextStep(Model):
    """A held or rejected step has no title, text or citation: its draft is on its `Review`."""

    __tablename__ = "next_steps"
    __table_args__ = (Index(None, "user_id", "state"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId]
    state: Mapped[StepState]
    category: Mapped[StepCategory]
    title: Mapped[str | None]
    text: Mapped[str | None]
    citation: Mapped[dict[str, Any] | None]
    is_reviewed: Mapped[bool] = mapped_column(default=False)
    clinician_note: Mapped[str | None]

    # The template and the draw identify a step across generations.
    template_key: Mapped[str]
    collected_on: Mapped[date]
    # Changes with the generated wording or the cited value.
    content_hash: Mapped[str]
    priority: Mapped[int]

    created_at: Mapped[CreatedAt]
    state_changed_at: Mapped[CreatedAt]
    read_at: Mapped[datetime | None]
    superseded_at: Mapped[datetime | None]


IS_VISIBLE_STEP = NextStep.state.in_([StepState.RELEASED, StepState.DONE, StepState.DISMISSED])
IS_CURRENT_STEP = NextStep.superseded_at.is_(None)
IS_OPEN_STEP = (NextStep.state == StepState.RELEASED) & IS_CURRENT_STEP


class StepGenerationRequest(Model):
    """Exists from a change of the inputs until the member's steps reflect it."""

    __tablename__ = "step_generation_requests"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    requested_at: Mapped[CreatedAt]
    # A clinician has yet to decide a critical alert.
    is_blocked: Mapped[bool] = mapped_column(default=False)
