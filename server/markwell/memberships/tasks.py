"""Expiry of memberships whose store notification never arrived."""

from datetime import timedelta

from sqlalchemy import select

from markwell.clock import get_utc_now
from markwell.database import db
from markwell.jobs import register_periodic_job
from markwell.memberships.ledger import refresh_entitlements
from markwell.memberships.models import Membership, MembershipStatus
from markwell.memberships.periods import lock_purchases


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
