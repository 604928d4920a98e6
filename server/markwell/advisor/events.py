"""The `message:send` socket event."""

import logging
from typing import Any

from flask_socketio import emit
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from markwell.advisor import service
from markwell.advisor.schemas import MAX_SCREENED_LENGTH, MessageDelta, MessageSend
from markwell.auth.access import require_member_role
from markwell.auth.events import authenticate_socket
from markwell.errors import ApiError, InvalidFieldsError
from markwell.realtime import socketio
from markwell.safety.emergency import detect_emergency

logger = logging.getLogger(__name__)


def receive_message(payload: object = None, *_extra_arguments: object) -> dict[str, Any]:
    """Answer a message. The acknowledgement is `{question, answer}` or `{error}`."""
    try:
        principal = authenticate_socket()
        require_member_role(principal)
        receipt = service.send_message(principal, _parse_payload(payload), _send_delta)
    except ApiError as error:
        return {"error": error.body.model_dump(mode="json")}
    except SQLAlchemyError as error:
        logger.warning("message:send raised %s.", type(error).__name__)
        return {"error": _build_outage_error(payload).body.model_dump(mode="json")}
    return receipt.model_dump(mode="json")


def _build_outage_error(payload: object) -> ApiError:
    """An emergency still gets its fixed text, although nothing can be stored."""
    text = payload.get("text") if isinstance(payload, dict) else None
    emergency = detect_emergency(str(text)[:MAX_SCREENED_LENGTH])
    details = {"urgentText": emergency.message} if emergency else {}
    return ApiError(503, "service_unavailable", "The database is unavailable.", details)


def _parse_payload(payload: object) -> MessageSend:
    try:
        return MessageSend.model_validate(payload)
    except ValidationError as error:
        messages_by_field = {
            ".".join(map(str, item["loc"])) or "payload": [item["msg"]] for item in error.errors()
        }
        raise InvalidFieldsError(messages_by_field) from error


def _send_delta(delta: MessageDelta) -> None:
    # The sender's socket is in this process, so its deltas bypass the message queue.
    emit("message:delta", delta.model_dump(mode="json"), ignore_queue=True)


socketio.on_event("message:send", receive_message)
