"""Makes a seeded inbox look as if the reports had arrived over time."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select, update

from markwell.database import db
from markwell.notifications.models import Notification, NotificationKind
from markwell.results.models import Result

LAB_TURNAROUND = timedelta(days=2)


def backdate_result_notifications(user_id: UUID) -> None:
    """Date each report's notification from its draw, and mark it read."""
    collected_at = (
        select(func.max(Result.collected_at))
        .where(Result.report_id == Notification.target_id)
        .scalar_subquery()
    )
    db.session.execute(
        update(Notification)
        .filter_by(user_id=user_id, kind=NotificationKind.RESULTS_READY)
        .values(created_at=collected_at + LAB_TURNAROUND, read_at=collected_at + LAB_TURNAROUND)
    )
    db.session.commit()
