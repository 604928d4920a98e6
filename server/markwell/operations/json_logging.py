"""JSON log lines that hold no health data."""

import json
import logging
import logging.config
import sys
import threading
import traceback
import warnings
from datetime import UTC, datetime
from typing import Any

from flask import has_app_context

from markwell.operations.request_logging import get_request_id

logger = logging.getLogger(__name__)


class JsonFormatter(logging.Formatter):
    """Writes an exception's type and stack but not its message, which can quote member data."""

    def format(self, record: logging.LogRecord) -> str:
        entry: dict[str, Any] = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(),
            "level": record.levelname,
            "logger": record.name,
            "message": _format_message(record),
            **getattr(record, "fields", {}),
        }
        if has_app_context():
            entry["requestId"] = get_request_id()
        if record.exc_info:
            _exception_type, exception, stack = record.exc_info
            entry["exception"] = type(exception).__name__
            entry["stack"] = [
                f"{frame.filename}:{frame.lineno} {frame.name}"
                for frame in traceback.extract_tb(stack)
            ]
        return json.dumps(entry)


LOGGING_CONFIG = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"json": {"()": JsonFormatter}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
    # Libraries stay at WARNING: at INFO, httpx logs URLs that contain store and device tokens.
    "root": {"level": "WARNING", "handlers": ["stderr"]},
    "loggers": {
        "markwell": {"level": "INFO"},
        "gunicorn.error": {"level": "INFO", "propagate": True},
        # Access lines contain the path and the query. `request_logging` replaces them.
        "gunicorn.access": {"level": "WARNING"},
    },
}


def configure_logging() -> None:
    """Send log records, warnings and uncaught exceptions to stderr as JSON."""
    logging.config.dictConfig(LOGGING_CONFIG)
    logging.captureWarnings(True)
    warnings.formatwarning = _format_warning
    sys.excepthook = lambda _type, exception, _stack: _log_uncaught_exception(exception)
    threading.excepthook = lambda hook_arguments: _log_uncaught_exception(hook_arguments.exc_value)


def _format_message(record: logging.LogRecord) -> str:
    """Omit the values from a library's warning or error, because they can quote a request."""
    if record.name.startswith("markwell") or record.levelno < logging.WARNING:
        return record.getMessage()
    template = str(record.msg)
    # Without `args`, the values are already in the text, by convention after a colon.
    return template if record.args else template.partition(": ")[0]


def _format_warning(
    message: Warning | str,
    category: type[Warning],
    filename: str,
    lineno: int,
    line: str | None = None,
) -> str:
    """Omit `message`: pydantic's serializer warnings quote the value."""
    return f"{category.__name__} at {filename}:{lineno}"


def _log_uncaught_exception(exception: BaseException | None) -> None:
    logger.error("Uncaught exception.", exc_info=exception)
