"""Whether a membership allows chat, orders and meal plans."""

from datetime import date

from markwell.memberships.models import MembershipStatus


def get_effective_status(
    status: MembershipStatus | None, period_end: date | None, today: date
) -> MembershipStatus:
    """Expire a period that has ended, even if the store's notification never arrived."""
    if status is None or period_end is None:
        return MembershipStatus.NONE
    if status is not MembershipStatus.GRACE and period_end < today:
        return MembershipStatus.EXPIRED
    return status


def has_membership_access(
    status: MembershipStatus | None, period_end: date | None, today: date
) -> bool:
    effective_status = get_effective_status(status, period_end, today)
    return effective_status not in (MembershipStatus.NONE, MembershipStatus.EXPIRED)
