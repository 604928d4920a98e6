"""Derives the membership state from purchases, so that their order of arrival is irrelevant."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from markwell.database import acquire_lock, db
from markwell.memberships.models import MembershipStatus, Purchase


def lock_purchases(user_id: UUID) -> None:
    """Serialize changes to the member's purchases and orders until the transaction ends."""
    acquire_lock(f"purchases:{user_id}")


def list_purchases(user_id: UUID) -> Sequence[Purchase]:
    statement = select(Purchase).filter_by(user_id=user_id).order_by(Purchase.created_at)
    return db.session.scalars(statement).all()


def find_latest_period(purchases: Sequence[Purchase]) -> Purchase | None:
    """Return the membership purchase whose access ends last."""
    periods = [purchase for purchase in purchases if purchase.expires_at]
    return max(periods, key=get_period_end, default=None)


def get_period_end(period: Purchase) -> datetime:
    """Return when access ends: at the refund, the end of the grace period, or the expiry."""
    paid_until = period.grace_ends_at or period.expires_at
    if paid_until is None:
        raise ValueError(f"Purchase {period.id} is not a membership period")
    return min(paid_until, period.refunded_at) if period.refunded_at else paid_until


def get_period_status(period: Purchase, now: datetime) -> MembershipStatus:
    if period.refunded_at or get_period_end(period) <= now:
        return MembershipStatus.EXPIRED
    if period.grace_ends_at:
        return MembershipStatus.GRACE
    return MembershipStatus.CANCELLED if period.will_renew is False else MembershipStatus.ACTIVE
