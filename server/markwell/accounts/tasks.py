"""Erases a deleted account's rows and files, and ends its access at outside services."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, update

from markwell.accounts.cancellations import record_cancellations, request_cancellation
from markwell.accounts.models import Erasure, PendingCancellation
from markwell.auth.models import User
from markwell.clock import get_utc_now
from markwell.database import db
from markwell.integrations.errors import ServiceUnavailableError
from markwell.jobs import enqueue_job, register_job, register_periodic_job
from markwell.results.members import lock_member
from markwell.services import get_services
from markwell.storage import build_member_path
from markwell.wearables.revocation import revoke_wearable_links

RETRY_INTERVAL = timedelta(minutes=15)
# Revoking a wearable's tokens needs its link row, so erasure waits this long for the provider.
WEARABLE_REVOCATION_TIMEOUT = timedelta(hours=6)
# A worker can write a file after the erasure and crash before it deletes that file.
SWEEP_PERIOD = timedelta(hours=12)
CANCELLATION_ALERT_AGE = timedelta(hours=6)

logger = logging.getLogger(__name__)


@register_job
def erase_account(user_id: UUID) -> None:
    erasure = db.session.get(Erasure, user_id)
    if erasure is None:
        return
    rows_erased_at = erasure.rows_erased_at
    if rows_erased_at is None:
        _enqueue_cancellations(user_id)
        if not _end_wearable_access(erasure):
            return
        _erase_rows(user_id)
    get_services().storage.delete_path(build_member_path(user_id))
    if rows_erased_at and rows_erased_at + SWEEP_PERIOD < get_utc_now():
        db.session.execute(delete(Erasure).filter_by(user_id=user_id))
        db.session.commit()


@register_job
def send_cancellation(cancellation_id: UUID) -> None:
    """The row stays until the service accepts the call, however long that takes."""
    cancellation = db.session.get(
        PendingCancellation, cancellation_id, with_for_update={"skip_locked": True}
    )
    if cancellation is None:
        return
    try:
        request_cancellation(cancellation)
    except ServiceUnavailableError as error:
        is_overdue = cancellation.created_at + CANCELLATION_ALERT_AGE < get_utc_now()
        level = logging.ERROR if is_overdue else logging.WARNING
        message = "Cancellation %s (%s) is still pending: %s"
        logger.log(level, message, cancellation.id, cancellation.kind, error)
        return
    db.session.delete(cancellation)
    db.session.commit()


@register_periodic_job(RETRY_INTERVAL)
def retry_erasures() -> None:
    for user_id in db.session.scalars(select(Erasure.user_id)):
        enqueue_job(erase_account, user_id)
    for cancellation_id in db.session.scalars(select(PendingCancellation.id)):
        enqueue_job(send_cancellation, cancellation_id)
    db.session.commit()


def _enqueue_cancellations(user_id: UUID) -> None:
    for cancellation in record_cancellations(user_id):
        enqueue_job(send_cancellation, cancellation.id)
    db.session.commit()


def _end_wearable_access(erasure: Erasure) -> bool:
    """Return whether erasure can proceed. Past the timeout, no failure can block it."""
    is_timed_out = erasure.requested_at + WEARABLE_REVOCATION_TIMEOUT < get_utc_now()
    user_id = erasure.user_id
    try:
        is_revoked = revoke_wearable_links(user_id)
    except Exception:
        logger.exception("Revoking the wearable tokens of user %s failed.", user_id)
        db.session.rollback()
        is_revoked = False
    if is_timed_out and not is_revoked:
        logger.error("Discarding unrevoked wearable tokens of user %s.", user_id)
    return is_revoked or is_timed_out


def _erase_rows(user_id: UUID) -> None:
    """Delete the user's row, which cascades to every table with member data."""
    claimed_id = db.session.scalar(
        update(Erasure)
        .filter_by(user_id=user_id, rows_erased_at=None)
        .values(rows_erased_at=get_utc_now())
        .returning(Erasure.user_id)
    )
    if claimed_id:
        # Waits for a lab delivery, which stores its PDF before it inserts its rows.
        lock_member(user_id)
        db.session.execute(delete(User).filter_by(id=user_id))
    db.session.commit()
