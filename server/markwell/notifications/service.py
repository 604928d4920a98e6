"""Creating and counting a member's notifications."""

from uuid import UUID

from sqlalchemy import func, select

from markwell.database import db
from markwell.notifications.models import Notification, NotificationKind
from markwell.notifications.schemas import NotificationItem
from markwell.realtime import emit_to_user


def create_notification(
    user_id: UUID, kind: NotificationKind, target_id: UUID | None = None
) -> None:
    """Add an inbox row to the caller's transaction. Open sockets hear of it after the commit."""
    notification = Notification(user_id=user_id, kind=kind, target_id=target_id)
    db.session.add(notification)
    db.session.flush()
    emit_to_user(user_id, "notification:created", NotificationItem.model_validate(notification))


def count_unread_notifications(user_id: UUID) -> int:
    is_unread = (Notification.user_id == user_id) & Notification.read_at.is_(None)
    return db.session.execute(select(func.count()).where(is_unread)).scalar_one()
