"""A request id and one log line for each request."""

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


def _start_request() -> None:
    proxy_id = request.headers.get(REQUEST_ID_HEADER, "")
    g.request_id = proxy_id if REQUEST_ID_PATTERN.fullmatch(proxy_id) else secrets.token_hex(8)
    g.started_at = time.perf_counter()


def _log_response(response: Response) -> Response:
    response.headers[REQUEST_ID_HEADER] = g.request_id
    fields = {
        "method": request.method,
        # The route's template, because a path or query can name a marker or a draw date.
        "route": str(request.url_rule),
        "status": response.status_code,
        "durationMs": round((time.perf_counter() - g.started_at) * 1000, 1),
    }
    logger.info("request", extra={"fields": fields})
    return response
