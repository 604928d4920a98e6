"""The Socket.IO server, and events addressed to a user."""

import logging
from collections.abc import Iterable
from threading import BoundedSemaphore
from typing import Any
from uuid import UUID
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import Flask, request
from flask_socketio import SocketIO
from sqlalchemy import bindparam, select
from werkzeug.exceptions import ServiceUnavailable

from markwell.auth.models import UserSession
from markwell.clock import get_utc_now
from markwell.database import db, run_after_commit
from markwell.errors import ApiError
from markwell.schemas import ApiModel
from markwell.settings import Settings

MAX_EVENT_BYTES = 64 * 1024
SOCKET_PATH = "/socket.io"

logger = logging.getLogger(__name__)

socketio = SocketIO()

_OPEN_SESSION_IDS = select(UserSession.id).where(
    UserSession.user_id == bindparam("user_id"), UserSession.expires_at > bindparam("now")
)


class SocketLimiter:
    """WSGI middleware that refuses a socket beyond `max_count`, so that HTTP keeps its threads."""

    def __init__(self, wsgi_app: WSGIApplication, max_count: int) -> None:
        self._wsgi_app = wsgi_app
        self._semaphore = BoundedSemaphore(max_count)

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if not environ["PATH_INFO"].startswith(SOCKET_PATH):
            return self._wsgi_app(environ, start_response)
        if not self._semaphore.acquire(blocking=False):
            logger.warning("Refused a socket: MAX_SOCKETS_PER_PROCESS is reached.")
            return ServiceUnavailable()(environ, start_response)
        try:
            # Returns when the socket closes.
            return self._wsgi_app(environ, start_response)
        finally:
            self._semaphore.release()


def init_realtime(app: Flask, settings: Settings) -> None:
    socketio.init_app(
        app,
        async_mode="threading",
        transports=["websocket"],
        message_queue=settings.socket_queue_url,
        max_http_buffer_size=MAX_EVENT_BYTES,
        # A connection authenticates with a token and never with a cookie, so any origin is safe.
        cors_allowed_origins="*",
        # Without these, each library adds a plain-text handler of its own.
        logger=logging.getLogger("socketio"),
        engineio_logger=logging.getLogger("engineio"),
    )
    socketio.on_error_default(_handle_event_error)
    app.wsgi_app = SocketLimiter(  # type: ignore[method-assign]
        app.wsgi_app, settings.max_sockets_per_process
    )


def emit_to_user(user_id: UUID, event: str, payload: ApiModel) -> None:
    """Send `event` to the user's open sockets once the current transaction commits.

    Rooms are named after sessions, so a socket whose session has ended receives nothing.
    """
    session_ids = db.session.scalars(_OPEN_SESSION_IDS, {"user_id": user_id, "now": get_utc_now()})
    rooms = [str(session_id) for session_id in session_ids]
    if rooms:
        run_after_commit(lambda: socketio.emit(event, payload.model_dump(mode="json"), to=rooms))


def _handle_event_error(error: Exception) -> dict[str, Any] | bool:
    """Answer an event whose handler raised, or its client would wait for the timeout."""
    logger.error("A socket handler failed.", exc_info=error)
    if request.event["message"] == "connect":  # type: ignore[attr-defined]
        # Any other value would admit the connection.
        return False
    failure = ApiError(500, "internal_server_error", "The event handler failed.")
    return {"error": failure.body.model_dump(mode="json")}
