"""Inbox rows, which hold a kind and a target but no text or health value, and their delivery."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from markwell.database import CreatedAt, Model, PrimaryKey, UserId
from markwell.integrations.push.protocol import PushPlatform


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
    URGENT_ALERT = "urgent_alert"


class Notification(Model):
    __tablename__ = "notifications"
    __table_args__ = (Index(None, "user_id", "created_at"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId]
    kind: Mapped[NotificationKind]
    target_id: Mapped[UUID | None]
    created_at: Mapped[CreatedAt]
    read_at: Mapped[datetime | None]


class PushTopic(StrEnum):
    RESULTS = "results"
    CLINICIAN = "clinician"
    NEXT_STEPS = "next_steps"
    ORDERS = "orders"
    ACCOUNT = "account"


class MutedPushTopic(Model):
    """Muting stops push messages only. The inbox still gets every row."""

    __tablename__ = "muted_push_topics"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    topic: Mapped[PushTopic] = mapped_column(primary_key=True)


class PushDevice(Model):
    """Deleted with its session, so that signing out stops the messages."""

    __tablename__ = "push_devices"

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("user_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserId] = mapped_column(index=True)
    platform: Mapped[PushPlatform]
    token: Mapped[str] = mapped_column(unique=True)


class PushDelivery(Model):
    """A message that has yet to reach one device's push service."""

    __tablename__ = "push_deliveries"

    id: Mapped[PrimaryKey]
    notification_id: Mapped[UUID] = mapped_column(
        ForeignKey("notifications.id", ondelete="CASCADE")
    )
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("push_devices.session_id", ondelete="CASCADE")
    )
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime]
