"""Creating, listing and reading a user's notifications."""

from uuid import UUID

from sqlalchemy import bindparam, func, select, update

from markwell.clock import get_utc_now
from markwell.database import db, read_rows
from markwell.errors import NotFoundError
from markwell.notifications.models import Notification, NotificationKind
from markwell.notifications.schemas import NotificationItem, NotificationPage
from markwell.notifications.tasks import schedule_deliveries
from markwell.pagination import PageQuery, fetch_page
from markwell.realtime import emit_to_user

_COUNT_UNREAD = select(func.count().label("unread_count")).where(
    Notification.user_id == bindparam("user_id"), Notification.read_at.is_(None)
)


def create_notification(
    user_id: UUID, kind: NotificationKind, target_id: UUID | None = None
) -> None:
    """Add an inbox row to the caller's transaction. Socket and push messages follow the commit."""
    notification = Notification(user_id=user_id, kind=kind, target_id=target_id)
    db.session.add(notification)
    db.session.flush()
    emit_to_user(user_id, "notification:created", NotificationItem.model_validate(notification))
    schedule_deliveries(notification)


def count_unread_notifications(user_id: UUID) -> int:
    (row,) = read_rows(_COUNT_UNREAD, user_id=user_id)
    return int(row.unread_count)


def list_notifications(user_id: UUID, page: PageQuery) -> NotificationPage:
    columns = (getattr(Notification, field) for field in NotificationItem.model_fields)
    statement = select(*columns).filter_by(user_id=user_id)
    rows, next_cursor = fetch_page(statement, page, Notification.created_at, Notification.id)
    return NotificationPage(items=rows, next_cursor=next_cursor)


def mark_notification_read(user_id: UUID, notification_id: UUID) -> NotificationItem:
    notification = db.session.get(Notification, notification_id)
    if notification is None or notification.user_id != user_id:
        raise NotFoundError("notification")
    notification.read_at = notification.read_at or get_utc_now()
    db.session.commit()
    return NotificationItem.model_validate(notification)


def mark_all_notifications_read(user_id: UUID) -> None:
    unread = update(Notification).filter_by(user_id=user_id, read_at=None)
    db.session.execute(unread.values(read_at=get_utc_now()))
    db.session.commit()
