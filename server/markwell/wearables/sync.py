"""Copies a provider's data into `daily_metrics`, and records the outcome on the link."""

import logging
from dataclasses import asdict
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert

from markwell.clock import get_local_today, get_utc_now
from markwell.database import db
from markwell.integrations.wearables.protocol import (
    AccessDeniedError,
    AuthorizationError,
    DailyReading,
    RateLimitError,
    WearableError,
)
from markwell.profiles.service import get_profile
from markwell.wearables.merging import FIELD_BY_METRIC
from markwell.wearables.models import DailyMetric, LinkStatus, SyncError, WearableLink
from markwell.wearables.signals import daily_metrics_stored
from markwell.wearables.tokens import call_with_tokens, get_client, lock_link

BACKFILL_PERIOD = timedelta(days=183)
# A device uploads when its own app next opens, which can be days after the night.
RESYNC_PERIOD = timedelta(days=10)
SYNC_INTERVAL = timedelta(hours=3)
RETRY_INTERVAL = timedelta(minutes=30)

logger = logging.getLogger(__name__)


def sync_link(link_id: UUID) -> None:
    link = db.session.get(WearableLink, link_id)
    if link is None or link.status is LinkStatus.UNLINKED:
        return
    linked_at = link.linked_at
    outcome = _fetch_readings(link)
    # The member can unlink or link again while the provider is answering.
    link = lock_link(link_id)
    if link and link.status is not LinkStatus.UNLINKED and link.linked_at == linked_at:
        link.is_sync_pending = False
        link.last_attempt_at = get_utc_now()
        if isinstance(outcome, WearableError):
            _record_failure(link, outcome)
        else:
            store_readings(link, outcome)
            _record_outcome(link, LinkStatus.LINKED, None, SYNC_INTERVAL)
            link.last_sync_at = link.last_attempt_at
    db.session.commit()


def store_readings(link: WearableLink, readings: list[DailyReading]) -> None:
    """Replace the source's stored values, in the caller's transaction.

    A null keeps the stored value, because Polar stops serving a night after 28 days.
    """
    if not readings:
        return
    statement = insert(DailyMetric).values(
        [
            {"user_id": link.user_id, "source": link.provider, **asdict(reading)}
            for reading in readings
        ]
    )
    db.session.execute(
        statement.on_conflict_do_update(
            index_elements=["user_id", "day", "source"],
            set_={
                name: func.coalesce(statement.excluded[name], getattr(DailyMetric, name))
                for name in FIELD_BY_METRIC.values()
            },
        )
    )
    daily_metrics_stored.send(link)


def _fetch_readings(link: WearableLink) -> list[DailyReading] | WearableError:
    today = get_local_today(get_profile(link.user_id).time_zone)
    start_day = _get_start_day(link, today)
    client = get_client(link.provider)
    try:
        return call_with_tokens(
            link, lambda tokens: client.fetch_readings(tokens, start_day, today)
        )
    except WearableError as error:
        logger.warning("Sync of link %s failed: %s", link.id, error)
        return error


def _get_start_day(link: WearableLink, today: date) -> date:
    earliest_day = today - BACKFILL_PERIOD
    if link.last_sync_at is None:
        return earliest_day
    return max(earliest_day, link.last_sync_at.date() - RESYNC_PERIOD)


def _record_failure(link: WearableLink, error: WearableError) -> None:
    match error:
        case RateLimitError(retry_after_seconds=seconds):
            delay = timedelta(seconds=seconds)
            _record_outcome(link, LinkStatus.LINKED, SyncError.RATE_LIMITED, delay)
        case AuthorizationError():
            _record_outcome(link, LinkStatus.ERROR, SyncError.AUTHORIZATION_EXPIRED, None)
        case AccessDeniedError():
            _record_outcome(link, LinkStatus.ERROR, SyncError.ACCESS_DENIED, SYNC_INTERVAL)
        case _:
            _record_outcome(link, LinkStatus.ERROR, SyncError.PROVIDER_UNAVAILABLE, RETRY_INTERVAL)


def _record_outcome(
    link: WearableLink, status: LinkStatus, error: SyncError | None, next_delay: timedelta | None
) -> None:
    link.status = status
    link.sync_error = error
    link.next_attempt_at = None if next_delay is None else get_utc_now() + next_delay
