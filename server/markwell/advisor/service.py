"""Accepts a member's message, and owns the transaction that answers it."""

import logging
from collections.abc import Callable, Sequence
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import SQLAlchemyError

from markwell.advisor.answering import complete_answer, raise_alarm
from markwell.advisor.markdown import split_into_deltas
from markwell.advisor.memory import save_facts
from markwell.advisor.models import Conversation, Message, MessageRole, MessageStatus
from markwell.advisor.publishing import announce_message
from markwell.advisor.schemas import MessageDelta, MessageItem, MessageReceipt, MessageSend
from markwell.auth.access import require_membership, require_onboarding
from markwell.auth.principal import Principal
from markwell.clock import get_utc_now
from markwell.database import acquire_lock, db, run_after_commit
from markwell.errors import ApiError, NotFoundError
from markwell.integrations.language_model import LanguageModel
from markwell.safety.emergency import Emergency, screen_message
from markwell.services import get_services

logger = logging.getLogger(__name__)

MAX_QUESTION_LENGTH = 2000
MAX_TITLE_LENGTH = 120
MAX_QUESTIONS_PER_HOUR = 120
MAX_URGENT_MESSAGES_PER_HOUR = 20
# Longer than the language model's maximum timeout, so only an abandoned answer gets this old.
PENDING_TIMEOUT = timedelta(minutes=2)

DeltaSender = Callable[[MessageDelta], object]

_SELECT_EXCHANGE = (
    select(Message)
    .filter_by(user_id=bindparam("user_id"), client_id=bindparam("client_id"))
    .order_by(Message.created_at)
)
_COUNT_ANSWERS = select(func.count()).where(
    Message.user_id == bindparam("user_id"),
    Message.role == MessageRole.ASSISTANT,
    Message.created_at > bindparam("since"),
)
_COUNT_URGENT_ANSWERS = _COUNT_ANSWERS.where(Message.status == MessageStatus.URGENT)


def send_message(
    principal: Principal, body: MessageSend, send_delta: DeltaSender
) -> MessageReceipt:
    """Store and answer `body`. A resend returns the stored answer, or retries a failed one."""
    screening = screen_message(body.text)
    emergency = screening.emergency
    if emergency is None:
        _check_question_allowed(principal, body)
    acquire_lock(f"advisor:{principal.user_id}")
    exchange = _find_exchange(principal.user_id, body.client_id)
    if exchange is None:
        _check_rate_limit(principal.user_id, emergency)
    question, answer = exchange or _create_exchange(principal.user_id, body)
    if exchange is None or answer.status is MessageStatus.FAILED:
        answer.status = MessageStatus.PENDING
        if emergency:
            raise_alarm(question, answer, emergency.message)
        else:
            model = get_services().language_model
            _complete_or_fail(question, answer, model, screening.warning, save_facts(question))
        _stream_after_commit(answer, send_delta)
    announce_message(answer)
    db.session.commit()
    return MessageReceipt(
        question=MessageItem.model_validate(question), answer=MessageItem.model_validate(answer)
    )


def finish_abandoned_answers() -> None:
    """Complete, with the built-in generator, each answer whose process died during a model call."""
    statement = (
        select(Message)
        .filter_by(status=MessageStatus.PENDING)
        .where(Message.created_at < get_utc_now() - PENDING_TIMEOUT)
        .with_for_update(skip_locked=True)
        .limit(1)
    )
    while answer := db.session.scalar(statement):
        parameters = {"user_id": answer.user_id, "client_id": answer.client_id}
        question, _ = db.session.scalars(_SELECT_EXCHANGE, parameters).all()
        _complete_or_fail(question, answer, None, screen_message(question.text).warning)
        announce_message(answer)
        db.session.commit()


def _check_question_allowed(principal: Principal, body: MessageSend) -> None:
    require_onboarding(principal)
    require_membership(principal)
    if len(body.text) > MAX_QUESTION_LENGTH:
        message = f"text exceeds {MAX_QUESTION_LENGTH} characters."
        raise ApiError(422, "message_too_long", message, {"maxLength": MAX_QUESTION_LENGTH})


def _check_rate_limit(user_id: UUID, emergency: Emergency | None) -> None:
    """Urgent messages have their own allowance, so that routine questions cannot use it up."""
    statement = _COUNT_URGENT_ANSWERS if emergency else _COUNT_ANSWERS
    parameters = {"user_id": user_id, "since": get_utc_now() - timedelta(hours=1)}
    limit = MAX_URGENT_MESSAGES_PER_HOUR if emergency else MAX_QUESTIONS_PER_HOUR
    if db.session.execute(statement, parameters).scalar_one() >= limit:
        details = {"urgentText": emergency.message} if emergency else {}
        raise ApiError(429, "rate_limited", f"The limit is {limit} messages per hour.", details)


def _find_exchange(user_id: UUID, client_id: UUID) -> tuple[Message, Message] | None:
    parameters = {"user_id": user_id, "client_id": client_id}
    messages = db.session.scalars(_SELECT_EXCHANGE, parameters).all()
    if len(messages) == 1:
        raise ApiError(409, "client_id_in_use", "clientId belongs to a clinician's message.")
    return (messages[0], messages[1]) if messages else None


def _create_exchange(user_id: UUID, body: MessageSend) -> tuple[Message, Message]:
    now = get_utc_now()
    title = " ".join(body.text.split())[:MAX_TITLE_LENGTH]
    upsert = (
        insert(Conversation)
        .values(id=body.conversation_id, user_id=user_id, title=title, updated_at=now)
        .on_conflict_do_update(
            index_elements=[Conversation.id],
            set_={"updated_at": now},
            where=Conversation.user_id == user_id,
        )
    )
    if db.session.scalar(upsert.returning(Conversation.id)) is None:
        raise NotFoundError("conversation")
    ids = {"user_id": user_id, "conversation_id": body.conversation_id, "client_id": body.client_id}
    question = Message(
        **ids,
        id=uuid4(),
        role=MessageRole.USER,
        text=body.text,
        marker_code=body.marker_code,
        asks_clinician=body.asks_clinician,
        created_at=now,
    )
    # The offset orders the answer after its question.
    answered_at = now + timedelta(milliseconds=1)
    answer = Message(**ids, id=uuid4(), role=MessageRole.ASSISTANT, created_at=answered_at)
    db.session.add_all((question, answer))
    return question, answer


def _complete_or_fail(
    question: Message,
    answer: Message,
    model: LanguageModel | None,
    warning: str,
    new_facts: Sequence[str] = (),
) -> None:
    try:
        # Without a flush in between, the answer is inserted once instead of inserted and updated.
        with db.session.no_autoflush:
            complete_answer(question, answer, model, warning, new_facts)
    except SQLAlchemyError:
        raise
    except Exception as error:
        # The exception message can contain health data, so only its type is logged.
        logger.error("Answer generation raised %s.", type(error).__name__)
        answer.status = MessageStatus.FAILED


def _stream_after_commit(answer: Message, send_delta: DeltaSender) -> None:
    """Stream `answer` if it has generated text, which only the review gate's release gives it."""

    def send_deltas() -> None:
        ids = {"client_id": answer.client_id, "conversation_id": answer.conversation_id}
        for text in split_into_deltas(answer.text):
            send_delta(MessageDelta(**ids, text=text))

    if answer.generator is not None:
        run_after_commit(send_deltas)
