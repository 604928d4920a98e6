"""What a member may read of a review: the clinician's words for them, and never the draft."""

from datetime import datetime, timedelta
from uuid import UUID

from pydantic import Field
from sqlalchemy import case, select

from markwell.clock import get_utc_now
from markwell.database import db
from markwell.errors import NotFoundError
from markwell.reviews.models import Review, ReviewDecision, ReviewItemType
from markwell.schemas import ApiModel

CLOSED_FOLLOW_UP_DISPLAY_PERIOD = timedelta(days=14)


class ClinicianNote(ApiModel):
    id: UUID
    item_type: ReviewItemType
    is_follow_up_open: bool
    note: str | None = Field(description="Null unless the clinician marked it for the member.")
    reply: str | None
    decided_at: datetime | None


_IS_REJECTED = Review.decision == ReviewDecision.REJECTED
IS_FOLLOW_UP_OPEN = _IS_REJECTED & Review.follow_up_closed_at.is_(None)

_SELECT_NOTES = select(
    Review.id,
    Review.item_type,
    IS_FOLLOW_UP_OPEN.label("is_follow_up_open"),
    case((Review.is_note_for_member, Review.note)).label("note"),
    Review.follow_up_reply.label("reply"),
    Review.decided_at,
).where(_IS_REJECTED | Review.is_note_for_member)


def get_clinician_note(user_id: UUID, review_id: UUID) -> ClinicianNote:
    statement = _SELECT_NOTES.where(Review.user_id == user_id, Review.id == review_id)
    row = db.session.execute(statement).first()
    if row is None:
        raise NotFoundError("clinician note")
    return ClinicianNote.model_validate(row)


def list_rejection_notes(user_id: UUID, item_type: ReviewItemType) -> list[ClinicianNote]:
    """Return the open follow-ups and the recently answered ones, newest first."""
    is_recently_answered = Review.follow_up_reply.is_not(None) & (
        Review.follow_up_closed_at > get_utc_now() - CLOSED_FOLLOW_UP_DISPLAY_PERIOD
    )
    statement = _SELECT_NOTES.where(
        Review.user_id == user_id,
        Review.item_type == item_type,
        IS_FOLLOW_UP_OPEN | is_recently_answered,
    )
    rows = db.session.execute(statement.order_by(Review.decided_at.desc()))
    return [ClinicianNote.model_validate(row) for row in rows]
