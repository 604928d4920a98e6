"""The clinician's work items, and the audit trail of their use."""

from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from markwell.database import CreatedAt, Model, PrimaryKey, UserId


class ReviewItemType(StrEnum):
    MESSAGE = "message"
    NEXT_STEP = "nextstep"
    MEAL_PLAN = "mealplan"
    URGENT_MESSAGE = "urgent_message"
    URGENT_CHECK_IN = "urgent_checkin"
    CRITICAL_RESULT = "critical_result"


URGENT_ITEM_TYPES = (
    ReviewItemType.URGENT_MESSAGE,
    ReviewItemType.URGENT_CHECK_IN,
    ReviewItemType.CRITICAL_RESULT,
)


class ReviewSection(StrEnum):
    URGENT = "urgent"
    HELD = "held"
    FOLLOW_UP = "follow_up"


class ReviewDecision(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    EDITED = "edited"
    REJECTED = "rejected"
    CLOSED = "closed"
    # The draft became outdated before a clinician decided.
    WITHDRAWN = "withdrawn"


class Review(Model):
    """A held draft or an urgent alert. A draft is stored here only, until it is approved."""

    __tablename__ = "reviews"
    __table_args__ = (
        UniqueConstraint("item_type", "item_id"),
        Index(None, "decision", "follow_up_closed_at", "created_at"),
    )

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

    # A rejection opens a follow-up, which ends with or without a reply.
    follow_up_reply: Mapped[str | None]
    follow_up_closed_at: Mapped[datetime | None]

    @property
    def member_note(self) -> str | None:
        return self.note if self.is_note_for_member else None


class AuditAction(StrEnum):
    LIST = "list"
    READ = "read"
    APPROVE = "approve"
    EDIT = "edit"
    REJECT = "reject"
    CLOSE_ALERT = "close_alert"
    REPLY = "reply"
    CLOSE_FOLLOW_UP = "close_follow_up"


class ReviewAuditEvent(Model):
    """One access by a clinician. It has no foreign keys, so it outlives an account's erasure."""

    __tablename__ = "review_audit_events"

    id: Mapped[PrimaryKey]
    clinician_id: Mapped[UUID]
    action: Mapped[AuditAction]
    # Both are null for a listing of the queue.
    member_id: Mapped[UUID | None] = mapped_column(index=True)
    review_id: Mapped[UUID | None]
    created_at: Mapped[CreatedAt]
