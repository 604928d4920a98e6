"""Applies a clinician's decision to a message. The caller commits and creates the notification."""

from uuid import UUID, uuid4

from sqlalchemy import update

from markwell.advisor.models import Conversation, Generator, Message, MessageRole, ReviewStatus
from markwell.advisor.publishing import announce_message, copy_draft
from markwell.clock import get_utc_now
from markwell.database import db
from markwell.reviews.drafts import Draft
from markwell.reviews.models import Review, ReviewDecision

REJECTED_TEXT = "A clinician has read your question and will follow up with you."


def get_conversation_id(review: Review) -> UUID:
    """Return the conversation of a `message` or `urgent_message` review, for a notification."""
    return _get_message(review).conversation_id


def release_draft(review: Review, draft: Draft) -> None:
    """Show `draft` to the member. `review.decision` must already be approved or edited."""
    message = _get_message(review)
    copy_draft(message, draft)
    is_edited = review.decision is ReviewDecision.EDITED
    message.review_status = ReviewStatus.EDITED if is_edited else ReviewStatus.APPROVED
    message.clinician_note = review.member_note
    _publish_update(message)


def reject_draft(review: Review) -> None:
    message = _get_message(review)
    message.text = REJECTED_TEXT
    message.review_status = ReviewStatus.REJECTED
    message.clinician_note = review.member_note
    _publish_update(message)


def deliver_follow_up(review: Review, text: str) -> None:
    """Append the clinician's own reply to the conversation of `review`."""
    message = Message(
        user_id=review.user_id,
        conversation_id=get_conversation_id(review),
        client_id=uuid4(),
        role=MessageRole.ASSISTANT,
        text=text,
        generator=Generator.CLINICIAN,
    )
    db.session.add(message)
    _publish_update(message)


def _get_message(review: Review) -> Message:
    return db.session.get_one(Message, review.item_id)


def _publish_update(message: Message) -> None:
    conversation = update(Conversation).filter_by(id=message.conversation_id)
    db.session.execute(conversation.values(updated_at=get_utc_now()))
    announce_message(message)
