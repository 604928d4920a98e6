"""Scheduled sync, revocation and clean-up."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from markwell.auth.models import User
from markwell.clock import get_utc_now
from markwell.database import db
from markwell.jobs import enqueue_job, register_job, register_periodic_job
from markwell.wearables.authorization import AUTHORIZATION_LIFETIME
from markwell.wearables.models import LinkStatus, WearableAuthorization, WearableLink
from markwell.wearables.revocation import revoke_unlinked_link
from markwell.wearables.sync import RETRY_INTERVAL, sync_link


@register_job
def run_sync(link_id: UUID) -> None:
    sync_link(link_id)


@register_job
def run_revocation(link_id: UUID) -> None:
    revoke_unlinked_link(link_id)


def schedule_link_job(link: WearableLink) -> None:
    """Enqueue the link's job. If it is lost, the link is due again after `RETRY_INTERVAL`."""
    link.next_attempt_at = get_utc_now() + RETRY_INTERVAL
    enqueue_job(run_revocation if link.status is LinkStatus.UNLINKED else run_sync, link.id)


@register_periodic_job(timedelta(minutes=5))
def enqueue_due_links() -> None:
    due_links = db.session.scalars(
        select(WearableLink)
        .join(User)
        .where(WearableLink.next_attempt_at <= get_utc_now(), User.deleted_at.is_(None))
        .with_for_update(of=WearableLink, skip_locked=True)
    )
    for link in due_links:
        schedule_link_job(link)
    db.session.commit()


@register_periodic_job(timedelta(hours=1))
def delete_expired_authorizations() -> None:
    is_expired = WearableAuthorization.created_at < get_utc_now() - AUTHORIZATION_LIFETIME
    db.session.execute(delete(WearableAuthorization).where(is_expired))
    db.session.commit()
