"""Listing, creating and removing a member's wearable links."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from markwell.clock import get_utc_now
from markwell.database import acquire_lock, db
from markwell.errors import ApiError, NotFoundError
from markwell.integrations.errors import ServiceUnavailableError
from markwell.integrations.wearables.protocol import (
    AccessDeniedError,
    AuthorizationError,
    Provider,
    Tokens,
    WearableError,
)
from markwell.wearables.authorization import get_redirect_uri, redeem_ticket
from markwell.wearables.models import DailyMetric, LinkStatus, SyncError, WearableLink
from markwell.wearables.schemas import LinkDetail, LinkList
from markwell.wearables.signals import daily_metrics_erased
from markwell.wearables.tasks import schedule_link_job
from markwell.wearables.tokens import encrypt_tokens, get_client

# Polar allows 100 requests per member per day, and a sync takes three.
MIN_MANUAL_SYNC_INTERVAL = timedelta(minutes=5)


def list_links(user_id: UUID) -> LinkList:
    """List every provider, with status `unlinked` where the member has no link."""
    links = db.session.scalars(
        select(WearableLink).where(
            WearableLink.user_id == user_id, WearableLink.status != LinkStatus.UNLINKED
        )
    )
    details = {link.provider: LinkDetail.model_validate(link) for link in links}
    return LinkList(
        items=[details.get(provider) or LinkDetail(provider=provider) for provider in Provider]
    )


def complete_link(user_id: UUID, ticket: str) -> WearableLink:
    """Exchange the ticket's code for tokens, and start the backfill."""
    provider, code = redeem_ticket(user_id, ticket)
    try:
        tokens = get_client(provider).exchange_code(code, get_redirect_uri())
    except AuthorizationError as error:
        raise ApiError(409, "authorization_expired", str(error)) from error
    except AccessDeniedError as error:
        raise ApiError(409, "provider_access_denied", str(error)) from error
    except WearableError as error:
        raise ServiceUnavailableError(str(error)) from error
    link = save_link(user_id, provider, tokens)
    schedule_link_job(link)
    db.session.commit()
    return link


def save_link(user_id: UUID, provider: Provider, tokens: Tokens) -> WearableLink:
    """Create or renew the link, in the caller's transaction. It becomes the last linked source."""
    acquire_lock(f"wearables:{user_id}")
    link = _lock_member_link(user_id, provider) or WearableLink(user_id=user_id, provider=provider)
    link.status = LinkStatus.LINKED
    link.encrypted_tokens = encrypt_tokens(tokens)
    link.linked_at = link.clinician_consent_at = get_utc_now()
    link.is_sync_pending = True
    link.sync_error = link.unlinked_at = link.last_sync_at = None
    db.session.add(link)
    db.session.flush()
    return link


def request_sync(user_id: UUID, provider: Provider) -> WearableLink:
    link = _lock_member_link(user_id, provider)
    if link is None or link.status is LinkStatus.UNLINKED:
        raise NotFoundError("wearable link")
    if not link.is_sync_pending:
        if _is_sync_too_soon(link):
            raise ApiError(429, "sync_too_soon", f"The last {provider} sync was too recent.")
        link.is_sync_pending = True
        schedule_link_job(link)
    db.session.commit()
    return link


def remove_link(user_id: UUID, provider: Provider) -> None:
    """Erase the source's data now, and revoke its tokens in the background. Idempotent."""
    link = _lock_member_link(user_id, provider)
    if link is None or link.status is LinkStatus.UNLINKED:
        return
    link.status = LinkStatus.UNLINKED
    link.unlinked_at = get_utc_now()
    db.session.execute(delete(DailyMetric).filter_by(user_id=user_id, source=provider))
    daily_metrics_erased.send(link)
    schedule_link_job(link)
    db.session.commit()


def _lock_member_link(user_id: UUID, provider: Provider) -> WearableLink | None:
    query = select(WearableLink).filter_by(user_id=user_id, provider=provider)
    return db.session.scalar(query.with_for_update())


def _is_sync_too_soon(link: WearableLink) -> bool:
    if link.sync_error is SyncError.RATE_LIMITED:
        return True
    earliest_attempt_at = get_utc_now() - MIN_MANUAL_SYNC_INTERVAL
    return link.last_attempt_at is not None and link.last_attempt_at > earliest_attempt_at
