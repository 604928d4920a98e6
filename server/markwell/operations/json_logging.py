"""JSON log lines that hold no health data."""

import json
import logging
import traceback
from datetime import UTC, datetime
from typing import Any

from flask import g, has_app_context


class JsonFormatter(logging.Formatter):
    """Writes an exception's type and stack but not its message, which can quote member data."""

    def format(self, record: logging.LogRecord) -> str:
        entry: dict[str, Any] = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(),
            "level": record.levelname,
            "logger": record.name,
            "message": record.getMessage(),
            **getattr(record, "fields", {}),
        }
        if has_app_context() and "request_id" in g:
            entry["requestId"] = g.request_id
        if record.exc_info:
            _exception_type, exception, stack = record.exc_info
            entry["exception"] = type(exception).__name__
            entry["stack"] = [
                f"{frame.filename}:{frame.lineno} {frame.name}"
                for frame in traceback.extract_tb(stack)
            ]
        return json.dumps(entry)


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    # Libraries stay at WARNING: at INFO, httpx logs URLs that contain store and device tokens.
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.getLogger("markwell").setLevel(logging.INFO)
