"""Wearable links, authorizations in progress, and each source's daily values."""

from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from markwell.database import CreatedAt, Model, PrimaryKey, UserId
from markwell.integrations.wearables.protocol import Provider


class LinkStatus(StrEnum):
    LINKED = "linked"
    ERROR = "error"
    UNLINKED = "unlinked"


class SyncError(StrEnum):
    AUTHORIZATION_EXPIRED = "authorization_expired"
    ACCESS_DENIED = "access_denied"
    PROVIDER_UNAVAILABLE = "provider_unavailable"
    RATE_LIMITED = "rate_limited"


class WearableLink(Model):
    """An `unlinked` row exists only until the provider has revoked its tokens."""

    __tablename__ = "wearable_links"
    __table_args__ = (Index(None, "user_id", "provider", unique=True),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId]
    provider: Mapped[Provider]
    status: Mapped[LinkStatus]
    sync_error: Mapped[SyncError | None]
    encrypted_tokens: Mapped[str]
    clinician_consent_at: Mapped[datetime]
    linked_at: Mapped[datetime]
    unlinked_at: Mapped[datetime | None]
    is_sync_pending: Mapped[bool]
    last_sync_at: Mapped[datetime | None]
    last_attempt_at: Mapped[datetime | None]
    # Null when only a new authorization can help.
    next_attempt_at: Mapped[datetime | None] = mapped_column(index=True)


class WearableAuthorization(Model):
    """An OAuth flow in progress. The callback replaces `state` with a code and a ticket."""

    __tablename__ = "wearable_authorizations"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    provider: Mapped[Provider] = mapped_column(primary_key=True)
    return_url: Mapped[str]
    state: Mapped[str | None] = mapped_column(unique=True)
    ticket_digest: Mapped[str | None] = mapped_column(unique=True)
    encrypted_code: Mapped[str | None]
    created_at: Mapped[CreatedAt]


class DailyMetric(Model):
    __tablename__ = "daily_metrics"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    day: Mapped[date] = mapped_column(primary_key=True)
    source: Mapped[Provider] = mapped_column(primary_key=True)
    sleep_min: Mapped[int | None]
    recovery_score: Mapped[int | None]
    recharge_level: Mapped[int | None]
    steps: Mapped[int | None]
    resting_hr: Mapped[int | None]
