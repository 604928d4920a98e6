"""Expiry of memberships whose store notification never arrived, and of unclaimed periods."""

from datetime import timedelta

from sqlalchemy import delete, select

from markwell.clock import get_utc_now
from markwell.database import db
from markwell.jobs import register_periodic_job
from markwell.memberships.ledger import refresh_entitlements
from markwell.memberships.models import Membership, MembershipStatus, Purchase
from markwell.memberships.periods import lock_purchases

# Longer than the App Store's longest grace period, 28 days.
UNCLAIMED_PERIOD_RETENTION = timedelta(days=30)


@register_periodic_job(timedelta(hours=1))
def expire_memberships() -> None:
    # period_end is a local date, which can be one day ahead of the UTC date.
    latest_local_date = get_utc_now().date() + timedelta(days=1)
    statement = select(Membership.user_id).where(
        Membership.status != MembershipStatus.EXPIRED, Membership.period_end <= latest_local_date
    )
    for user_id in db.session.scalars(statement).all():
        lock_purchases(user_id)
        refresh_entitlements(user_id)
        db.session.commit()


@register_periodic_job(timedelta(hours=1))
def delete_unclaimed_periods() -> None:
    has_ended = Purchase.expires_at < get_utc_now() - UNCLAIMED_PERIOD_RETENTION
    db.session.execute(delete(Purchase).where(Purchase.user_id.is_(None), has_ended))
    db.session.commit()
