from datetime import date

import pytest

from markwell.memberships.access import has_membership_access
from markwell.memberships.models import MembershipStatus

TODAY = date(2026, 6, 15)
YESTERDAY = date(2026, 6, 14)


@pytest.mark.parametrize(
    ("status", "period_end", "expected_access"),
    [
        (None, None, False),
        (MembershipStatus.ACTIVE, TODAY, True),
        (MembershipStatus.ACTIVE, YESTERDAY, False),
        (MembershipStatus.GRACE, YESTERDAY, True),
        (MembershipStatus.CANCELLED, TODAY, True),
        (MembershipStatus.CANCELLED, YESTERDAY, False),
        (MembershipStatus.EXPIRED, TODAY, False),
    ],
)
def test_access_follows_status_and_period_end(status, period_end, expected_access):
    assert has_membership_access(status, period_end, TODAY) is expected_access
