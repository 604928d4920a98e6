"""Whether a user id from a token or a purchase still names an account."""

from uuid import UUID

from sqlalchemy import select

from markwell.auth.models import User
from markwell.database import db


def is_user_deleted(user_id: UUID) -> bool:
    """An id without a row counts as deleted, because erasure removes the row."""
    return db.session.scalar(select(User.id).filter_by(id=user_id, deleted_at=None)) is None
