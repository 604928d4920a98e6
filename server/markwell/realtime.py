"""The Socket.IO server, and events addressed to a user."""

from uuid import UUID

from flask import Flask
from flask_socketio import SocketIO
from sqlalchemy import bindparam, select

from markwell.auth.models import UserSession
from markwell.clock import get_utc_now
from markwell.database import db, run_after_commit
from markwell.schemas import ApiModel
from markwell.settings import Settings

MAX_EVENT_BYTES = 64 * 1024

socketio = SocketIO()

_OPEN_SESSION_IDS = select(UserSession.id).where(
    UserSession.user_id == bindparam("user_id"), UserSession.expires_at > bindparam("now")
)


def init_realtime(app: Flask, settings: Settings) -> None:
    socketio.init_app(
        app,
        async_mode="threading",
        transports=["websocket"],
        message_queue=settings.socket_queue_url,
        max_http_buffer_size=MAX_EVENT_BYTES,
        # A connection authenticates with a token and never with a cookie, so any origin is safe.
        cors_allowed_origins="*",
    )


def emit_to_user(user_id: UUID, event: str, payload: ApiModel) -> None:
    """Send `event` to the user's open sockets once the current transaction commits.

    Rooms are named after sessions, so a socket whose session has ended receives nothing.
    """
    session_ids = db.session.scalars(_OPEN_SESSION_IDS, {"user_id": user_id, "now": get_utc_now()})
    rooms = [str(session_id) for session_id in session_ids]
    if rooms:
        run_after_commit(lambda: socketio.emit(event, payload.model_dump(mode="json"), to=rooms))
