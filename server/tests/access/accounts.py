"""Changes of an account's state that leave its records in place."""

from sqlalchemy import update

from markwell.database import db
from markwell.memberships.models import Membership, MembershipStatus
from tests.results.reports import get_past_date


def expire_membership(member):
    values = {"status": MembershipStatus.EXPIRED, "period_end": get_past_date(30)}
    with member.application.app_context():
        db.session.execute(update(Membership).filter_by(user_id=member.user_id).values(values))
        db.session.commit()


def delete_account(member):
    """The erase job stays in the queue, so the member's records still exist."""
    member.post("/account/deletion", json={"confirmation": "DELETE"})
