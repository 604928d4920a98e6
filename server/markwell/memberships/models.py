"""Verified store purchases, and the membership state that is derived from them."""

from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint, false
from sqlalchemy.orm import Mapped, mapped_column

from markwell.database import CreatedAt, Model, PrimaryKey, UserId
from markwell.integrations.store_purchases import Store


class MembershipStatus(StrEnum):
    NONE = "none"
    ACTIVE = "active"
    GRACE = "grace"
    EXPIRED = "expired"
    CANCELLED = "cancelled"


class Membership(Model):
    """A member who never purchased has no row."""

    __tablename__ = "memberships"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    status: Mapped[MembershipStatus]
    period_end: Mapped[date]


class Purchase(Model):
    """One payment, worth one panel: an add-on, or a membership period with its baseline."""

    __tablename__ = "purchases"
    __table_args__ = (UniqueConstraint("store", "transaction_id"),)

    id: Mapped[PrimaryKey]
    # Null for an App Store period between its account's deletion and a restore.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    store: Mapped[Store]
    transaction_id: Mapped[str]
    store_reference: Mapped[str] = mapped_column(index=True)
    panel_id: Mapped[str]
    created_at: Mapped[CreatedAt]
    reported_at: Mapped[datetime]
    refunded_at: Mapped[datetime | None]
    # Stands for the `Redemption` that was erased with that account.
    is_used_by_deleted_account: Mapped[bool] = mapped_column(server_default=false())

    # These columns are null for an add-on.
    expires_at: Mapped[datetime | None]
    will_renew: Mapped[bool | None]
    grace_ends_at: Mapped[datetime | None]
    renewal_reported_at: Mapped[datetime | None]
