"""A request id and one log line for each HTTP request and socket event."""

import logging
import re
import secrets
import time

from flask import Flask, Response, g, request

REQUEST_ID_HEADER = "X-Request-Id"
REQUEST_ID_PATTERN = re.compile(r"[\w-]{8,64}", re.ASCII)

logger = logging.getLogger(__name__)


def init_request_logging(app: Flask) -> None:
    app.before_request(_start_request)
    app.after_request(_log_response)
    app.teardown_request(_log_socket_event)


def get_request_id() -> str:
    """Return the id of the current HTTP request, socket event or job."""
    if "request_id" not in g:
        g.request_id = secrets.token_hex(8)
    request_id: str = g.request_id
    return request_id


def _start_request() -> None:
    proxy_id = request.headers.get(REQUEST_ID_HEADER, "")
    if REQUEST_ID_PATTERN.fullmatch(proxy_id):
        g.request_id = proxy_id
    g.started_at = time.perf_counter()


def _log_response(response: Response) -> Response:
    response.headers[REQUEST_ID_HEADER] = get_request_id()
    fields = {
        "method": request.method,
        # The route's template, because a path or query can name a marker or a draw date.
        "route": str(request.url_rule),
        "status": response.status_code,
        "durationMs": round((time.perf_counter() - g.started_at) * 1000, 1),
    }
    logger.info("request", extra={"fields": fields})
    return response


def _log_socket_event(_error: BaseException | None) -> None:
    """Flask-SocketIO runs only the teardown hooks, and names the event in `request.event`."""
    if event := getattr(request, "event", None):
        logger.info("socket event", extra={"fields": {"event": event["message"]}})
