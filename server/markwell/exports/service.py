"""Requesting and downloading an export."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select

from markwell.clock import get_utc_now
from markwell.database import acquire_lock, db
from markwell.errors import ApiError, NotFoundError
from markwell.exports.models import Export, ExportStatus
from markwell.exports.schemas import ExportItem, ExportOverview
from markwell.exports.tasks import build_export
from markwell.jobs import enqueue_job

MAX_DAILY_EXPORT_COUNT = 3


def get_export_overview(user_id: UUID) -> ExportOverview:
    export = _find_latest_export(user_id)
    if export is None:
        return ExportOverview(latest=None)
    item = ExportItem.model_validate(export)
    item.status = _get_effective_status(export)
    return ExportOverview(latest=item)


def request_export(user_id: UUID) -> ExportOverview:
    """Start an export, unless one is pending."""
    acquire_lock(f"exports:{user_id}")
    export = _find_latest_export(user_id)
    if export is None or export.status is not ExportStatus.PENDING:
        _check_rate_limit(user_id)
        export = Export(user_id=user_id)
        db.session.add(export)
        db.session.flush()
        enqueue_job(build_export, export.id)
    db.session.commit()
    return ExportOverview(latest=ExportItem.model_validate(export))


def get_ready_export(user_id: UUID, export_id: UUID) -> Export:
    export = db.session.get(Export, export_id)
    if export is None or export.user_id != user_id:
        raise NotFoundError("export")
    status = _get_effective_status(export)
    if status is ExportStatus.EXPIRED:
        raise ApiError(410, "export_expired", "The export is past expiresAt.")
    if status is not ExportStatus.READY:
        raise ApiError(409, "export_not_ready", f"The export's status is {status}.")
    return export


def _find_latest_export(user_id: UUID) -> Export | None:
    statement = select(Export).filter_by(user_id=user_id).order_by(Export.created_at.desc())
    return db.session.scalar(statement.limit(1))


def _get_effective_status(export: Export) -> ExportStatus:
    """Apply the expiry without waiting for the job that deletes the file."""
    is_expired = export.expires_at is not None and export.expires_at <= get_utc_now()
    return ExportStatus.EXPIRED if is_expired else export.status


def _check_rate_limit(user_id: UUID) -> None:
    statement = select(func.count()).where(
        Export.user_id == user_id,
        Export.created_at > get_utc_now() - timedelta(days=1),
        Export.status != ExportStatus.FAILED,
    )
    if db.session.execute(statement).scalar_one() >= MAX_DAILY_EXPORT_COUNT:
        message = f"The limit is {MAX_DAILY_EXPORT_COUNT} exports in 24 hours."
        raise ApiError(429, "export_limit_reached", message, {"limit": MAX_DAILY_EXPORT_COUNT})
