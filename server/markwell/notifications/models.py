"""Inbox rows. A row holds a kind and a target, never text or a health value."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from markwell.database import CreatedAt, Model, PrimaryKey, UserId


class NotificationKind(StrEnum):
    RESULTS_READY = "results_ready"
    CRITICAL_RESULT = "critical_result"
    ANSWER_READY = "answer_ready"
    NEXT_STEPS_READY = "next_steps_ready"
    MEAL_PLAN_READY = "meal_plan_ready"
    CLINICIAN_FOLLOW_UP = "clinician_follow_up"
    ORDER_UPDATED = "order_updated"
    WEARABLE_DISCONNECTED = "wearable_disconnected"
    EXPORT_READY = "export_ready"


class Notification(Model):
    __tablename__ = "notifications"
    __table_args__ = (Index(None, "user_id", "created_at"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId]
    kind: Mapped[NotificationKind]
    target_id: Mapped[UUID | None]
    created_at: Mapped[CreatedAt]
    read_at: Mapped[datetime | None]
