"""Writes an answer to the member's message row and tells their open sockets."""

from markwell.advisor.models import Generator, Message, MessageStatus, ReviewStatus
from markwell.advisor.schemas import MessageItem
from markwell.database import db
from markwell.realtime import emit_to_user
from markwell.reviews.drafts import Draft


def copy_draft(message: Message, draft: Draft) -> None:
    """Make `draft` visible. Call only after the review gate or a clinician has released it."""
    message.text = draft.text
    message.reasoning = draft.reasoning
    message.citations = [citation.model_dump(mode="json") for citation in draft.citations]
    message.generator = Generator(draft.payload.get("generator", Generator.BUILT_IN))
    message.status = MessageStatus.COMPLETE


def announce_message(message: Message) -> None:
    """Send `message:held` or `message:done` once the current transaction commits."""
    db.session.flush()
    event = "message:held" if message.review_status is ReviewStatus.HELD else "message:done"
    emit_to_user(message.user_id, event, MessageItem.model_validate(message))
