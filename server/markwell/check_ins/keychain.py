"""Issuing and revoking a member's keychain code."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from markwell.check_ins.models import KeychainCode
from markwell.check_ins.schemas import KeychainCodeItem, KeychainCodeState
from markwell.database import db


def get_code_state(user_id: UUID) -> KeychainCodeState:
    code = db.session.scalar(select(KeychainCode).filter_by(user_id=user_id))
    return KeychainCodeState(code=KeychainCodeItem.model_validate(code) if code else None)


def issue_code(user_id: UUID) -> KeychainCodeState:
    """Create the member's code. An existing one is kept, because it may have been printed."""
    db.session.execute(insert(KeychainCode).values(user_id=user_id).on_conflict_do_nothing())
    db.session.commit()
    return get_code_state(user_id)


def revoke_code(user_id: UUID) -> None:
    db.session.execute(delete(KeychainCode).filter_by(user_id=user_id))
    db.session.commit()
