"""Builds export archives, and deletes them when they expire."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Update, select, update

from markwell.auth.models import User
from markwell.clock import get_utc_now
from markwell.database import db
from markwell.exports.archive import write_archive
from markwell.exports.models import Export, ExportStatus
from markwell.jobs import enqueue_job, register_job, register_periodic_job
from markwell.notifications.models import NotificationKind
from markwell.notifications.service import create_notification
from markwell.services import get_services

EXPORT_LIFETIME = timedelta(days=7)
LEASE_DURATION = timedelta(minutes=15)
RETRY_INTERVAL = timedelta(minutes=1)
MAX_ATTEMPT_COUNT = 3

logger = logging.getLogger(__name__)


@register_job
def build_export(export_id: UUID) -> None:
    export = _claim_export(export_id)
    if export is None:
        return
    try:
        size_bytes = _store_archive(export)
    except Exception:
        logger.exception("Attempt %d of export %s failed.", export.attempt_count, export.id)
        _schedule_retry(export)
        is_published = False
    else:
        is_published = _publish_export(export, size_bytes)
    if not is_published:
        get_services().storage.delete_path(export.path)


@register_periodic_job(RETRY_INTERVAL)
def retry_exports() -> None:
    statement = select(Export.id).where(
        Export.status == ExportStatus.PENDING, Export.next_attempt_at <= get_utc_now()
    )
    for export_id in db.session.scalars(statement):
        enqueue_job(build_export, export_id)
    db.session.commit()


@register_periodic_job(timedelta(hours=1))
def expire_exports() -> None:
    statement = select(Export).where(
        Export.status == ExportStatus.READY, Export.expires_at <= get_utc_now()
    )
    for export in db.session.scalars(statement).all():
        get_services().storage.delete_path(export.directory)
        db.session.execute(_build_update(export).values(status=ExportStatus.EXPIRED))
        db.session.commit()


def _claim_export(export_id: UUID) -> Export | None:
    """Lease the export if it is due, or mark it failed if no attempt is left."""
    now = get_utc_now()
    export = db.session.scalar(
        select(Export)
        .join(User)
        .where(Export.id == export_id, User.deleted_at.is_(None))
        .where(Export.status == ExportStatus.PENDING, Export.next_attempt_at <= now)
        .with_for_update(of=Export)
    )
    if export is None:
        return None
    if export.attempt_count >= MAX_ATTEMPT_COUNT:
        export.status = ExportStatus.FAILED
        db.session.commit()
        get_services().storage.delete_path(export.directory)
        return None
    export.attempt_count += 1
    export.next_attempt_at = now + LEASE_DURATION
    db.session.commit()
    # Detached, the entity keeps this attempt's values whatever happens to the row.
    db.session.expunge(export)
    return export


def _store_archive(export: Export) -> int:
    """Write the archive from one database snapshot, and return its size in bytes."""
    db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    try:
        with get_services().storage.open_file(export.path, "wb") as file:
            write_archive(export.user_id, file)
            return file.tell()
    finally:
        db.session.rollback()


def _publish_export(export: Export, size_bytes: int) -> bool:
    """Return False if the account was erased, or the lease was lost, during the attempt."""
    published_id = db.session.scalar(
        _build_update(export)
        .filter_by(status=ExportStatus.PENDING)
        .values(
            status=ExportStatus.READY,
            size_bytes=size_bytes,
            expires_at=get_utc_now() + EXPORT_LIFETIME,
        )
        .returning(Export.id)
    )
    if published_id:
        create_notification(export.user_id, NotificationKind.EXPORT_READY, export.id)
    db.session.commit()
    return published_id is not None


def _schedule_retry(export: Export) -> None:
    db.session.execute(_build_update(export).values(next_attempt_at=get_utc_now() + RETRY_INTERVAL))
    db.session.commit()


def _build_update(export: Export) -> Update:
    """Match the row only while no later attempt has claimed it."""
    return update(Export).filter_by(id=export.id, attempt_count=export.attempt_count)
