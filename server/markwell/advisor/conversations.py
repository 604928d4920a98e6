"""Reading conversations and their messages."""

from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlalchemy.orm import aliased

from markwell.advisor.context import Turn
from markwell.advisor.models import (
    Conversation,
    Generator,
    Message,
    MessageRole,
    MessageStatus,
    ReviewStatus,
)
from markwell.advisor.schemas import ConversationItem, ConversationPage, MessageItem, MessagePage
from markwell.database import db
from markwell.errors import NotFoundError
from markwell.pagination import PageQuery, fetch_page

MAX_EARLIER_TURNS = 6
WEARABLE_CITATION_KINDS = ("wearable", "vitality")

_question = aliased(Message)
_SELECT_EARLIER_TURNS = (
    select(
        _question.text.label("question"),
        _question.marker_code,
        Message.text,
        Message.status,
        Message.generator,
        Message.review_status,
        Message.citations,
    )
    .join(
        _question,
        (_question.user_id == Message.user_id)
        & (_question.client_id == Message.client_id)
        & (_question.role == MessageRole.USER),
    )
    .where(
        Message.conversation_id == bindparam("conversation_id"),
        Message.created_at < bindparam("asked_at"),
        Message.role == MessageRole.ASSISTANT,
    )
    .order_by(Message.created_at.desc())
    .limit(MAX_EARLIER_TURNS)
)


def list_conversations(user_id: UUID, page: PageQuery) -> ConversationPage:
    has_held_answer = exists().where(
        Message.conversation_id == Conversation.id, Message.review_status == ReviewStatus.HELD
    )
    statement = select(Conversation.__table__, has_held_answer.label("has_held_answer")).where(
        Conversation.user_id == user_id
    )
    rows, next_cursor = fetch_page(statement, page, Conversation.updated_at, Conversation.id)
    items = [ConversationItem.model_validate(row) for row in rows]
    return ConversationPage(items=items, next_cursor=next_cursor)


def list_messages(user_id: UUID, conversation_id: UUID, page: PageQuery) -> MessagePage:
    statement = select(Message.__table__).filter_by(
        user_id=user_id, conversation_id=conversation_id
    )
    rows, next_cursor = fetch_page(statement, page, Message.created_at, Message.id)
    # A conversation is created with its first message, so an empty first page means no match.
    if not rows and not page.cursor:
        raise NotFoundError("conversation")
    items = [MessageItem.model_validate(row) for row in rows]
    return MessagePage(items=items, next_cursor=next_cursor)


def load_earlier_turns(question: Message) -> list[Turn]:
    """Return the exchanges before `question`, oldest first."""
    parameters = {"conversation_id": question.conversation_id, "asked_at": question.created_at}
    rows = db.session.connection().execute(_SELECT_EARLIER_TURNS, parameters).all()
    return [
        Turn(
            question=row.question,
            answer=row.text if row.generator else "",
            marker_code=row.marker_code,
            urgent_text=row.text if row.status is MessageStatus.URGENT else "",
            # A clinician and the built-in generator both see Oura's data, and can quote it.
            may_contain_restricted_data=row.review_status is ReviewStatus.EDITED
            or (
                row.generator is Generator.BUILT_IN
                and any(citation["kind"] in WEARABLE_CITATION_KINDS for citation in row.citations)
            ),
        )
        for row in reversed(rows)
    ]
