"""The clinician's work items."""

from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from markwell.database import CreatedAt, Model, PrimaryKey, UserId


class ReviewItemType(StrEnum):
    MESSAGE = "message"
    NEXT_STEP = "nextstep"
    MEAL_PLAN = "mealplan"
    URGENT_MESSAGE = "urgent_message"
    URGENT_CHECK_IN = "urgent_checkin"
    CRITICAL_RESULT = "critical_result"


class ReviewDecision(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    EDITED = "edited"
    REJECTED = "rejected"
    CLOSED = "closed"


class Review(Model):
    """A held draft or an urgent alert. A draft is stored here only, until it is approved."""

    __tablename__ = "reviews"
    __table_args__ = (UniqueConstraint("item_type", "item_id"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    item_type: Mapped[ReviewItemType]
    item_id: Mapped[UUID]
    draft: Mapped[dict[str, Any]]
    hold_reasons: Mapped[list[str]] = mapped_column(default=list)
    hold_spans: Mapped[list[dict[str, Any]]] = mapped_column(default=list)
    created_at: Mapped[CreatedAt]

    decision: Mapped[ReviewDecision] = mapped_column(default=ReviewDecision.PENDING)
    clinician_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    note: Mapped[str | None]
    is_note_for_member: Mapped[bool] = mapped_column(default=False)
    decided_at: Mapped[datetime | None]

    @property
    def member_note(self) -> str | None:
        return self.note if self.is_note_for_member else None
