"""How other features add items to the queue, inside their own transaction."""

from dataclasses import asdict
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert

from markwell.auth.models import Role, User
from markwell.clock import get_utc_now
from markwell.database import db
from markwell.notifications.models import NotificationKind
from markwell.notifications.service import create_notification
from markwell.reviews.drafts import Draft
from markwell.reviews.models import Review, ReviewDecision, ReviewItemType
from markwell.safety.gate import GateDecision


def hold_draft(
    user_id: UUID, item_type: ReviewItemType, item_id: UUID, draft: Draft, gate: GateDecision
) -> Review:
    review = Review(
        user_id=user_id,
        item_type=item_type,
        item_id=item_id,
        draft=draft.model_dump(mode="json"),
        hold_reasons=list(gate.reasons),
        hold_spans=[asdict(span) for span in gate.spans],
    )
    db.session.add(review)
    db.session.flush()
    return review


def withdraw_drafts(item_type: ReviewItemType, item_ids: list[UUID]) -> None:
    """Remove the undecided drafts of `item_ids` from the queue."""
    db.session.execute(
        update(Review)
        .filter_by(item_type=item_type, decision=ReviewDecision.PENDING)
        .where(Review.item_id.in_(item_ids))
        .values(decision=ReviewDecision.WITHDRAWN, decided_at=get_utc_now())
    )


def open_urgent_alert(
    user_id: UUID, item_type: ReviewItemType, item_id: UUID, summary: str
) -> None:
    """Alert the clinicians with `summary`. A second alert for the same item reopens the first."""
    values = {
        "draft": Draft(text=summary).model_dump(mode="json"),
        "decision": ReviewDecision.PENDING,
        "decided_at": None,
        "created_at": get_utc_now(),
    }
    review_id = db.session.scalar(
        insert(Review)
        .values(user_id=user_id, item_type=item_type, item_id=item_id, **values)
        .on_conflict_do_update(index_elements=[Review.item_type, Review.item_id], set_=values)
        .returning(Review.id)
    )
    clinicians = select(User.id).filter_by(role=Role.CLINICIAN, deleted_at=None)
    for clinician_id in db.session.scalars(clinicians).all():
        create_notification(clinician_id, NotificationKind.URGENT_ALERT, review_id)
