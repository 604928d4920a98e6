"""The part of account deletion that takes effect at once."""

from uuid import UUID

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert

from markwell.accounts.models import Erasure
from markwell.accounts.tasks import erase_account
from markwell.auth.models import Identity, User
from markwell.auth.sessions import revoke_user_sessions
from markwell.clock import get_utc_now
from markwell.database import db
from markwell.jobs import enqueue_job
from markwell.memberships.unclaimed import detach_apple_periods
from markwell.orders.cancellation import cancel_open_orders


def delete_account(user_id: UUID) -> None:
    """Calls no outside service, so an outage cannot prevent a deletion."""
    cancel_open_orders(user_id)
    detach_apple_periods(user_id)
    db.session.execute(
        update(User).filter_by(id=user_id).values(email=None, deleted_at=get_utc_now())
    )
    db.session.execute(update(Identity).filter_by(user_id=user_id).values(subject=None))
    # Push devices are deleted with their sessions.
    revoke_user_sessions(user_id)
    db.session.execute(insert(Erasure).values(user_id=user_id).on_conflict_do_nothing())
    enqueue_job(erase_account, user_id)
    db.session.commit()
