"""Saving, listing and deleting the facts that the member has stated about themselves."""

from hashlib import sha256
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from markwell.advisor.memory_extraction import extract_facts
from markwell.advisor.models import FactFingerprint, MemoryFact, Message
from markwell.advisor.phrases import tokenize
from markwell.advisor.schemas import MemoryFactItem, MemoryFactList
from markwell.database import db
from markwell.errors import NotFoundError

MAX_FACTS_PER_MEMBER = 200


def save_facts(question: Message) -> list[str]:
    """Add the new facts in `question` to the transaction, and return them."""
    new_facts = [
        fact for fact in extract_facts(question.text) if _claim_fact(question.user_id, fact)
    ]
    if new_facts:
        db.session.flush()
        db.session.add_all(
            MemoryFact(user_id=question.user_id, fact=fact, source_message_id=question.id)
            for fact in new_facts
        )
        _delete_oldest_facts(question.user_id)
    return new_facts


def list_facts(user_id: UUID) -> MemoryFactList:
    rows = db.session.execute(
        select(MemoryFact.id, MemoryFact.fact, MemoryFact.created_at)
        .filter_by(user_id=user_id)
        .order_by(MemoryFact.created_at.desc())
    )
    return MemoryFactList(items=[MemoryFactItem.model_validate(row) for row in rows])


def delete_fact(user_id: UUID, fact_id: UUID) -> None:
    statement = delete(MemoryFact).filter_by(id=fact_id, user_id=user_id)
    if db.session.scalar(statement.returning(MemoryFact.id)) is None:
        raise NotFoundError("memory fact")
    db.session.commit()


def _claim_fact(user_id: UUID, fact: str) -> bool:
    """Record the fingerprint of `fact`. Return False if the fact was saved before."""
    fingerprint = sha256(f"{user_id} {' '.join(tokenize(fact))}".encode()).hexdigest()
    statement = insert(FactFingerprint).values(user_id=user_id, fingerprint=fingerprint)
    claim = statement.on_conflict_do_nothing().returning(FactFingerprint.fingerprint)
    return db.session.scalar(claim) is not None


def _delete_oldest_facts(user_id: UUID) -> None:
    newest_first = (
        select(MemoryFact.id).filter_by(user_id=user_id).order_by(MemoryFact.created_at.desc())
    )
    excess_ids = newest_first.offset(MAX_FACTS_PER_MEMBER)
    db.session.execute(delete(MemoryFact).where(MemoryFact.id.in_(excess_ids)))
