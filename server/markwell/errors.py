"""The one error shape of the API: `code`, `message` and `details`."""

import logging
from http import HTTPStatus
from typing import Any

from apiflask import APIFlask, HTTPError
from sqlalchemy.exc import DataError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from markwell.integrations.errors import ServiceUnavailableError
from markwell.schemas import ApiModel

logger = logging.getLogger(__name__)

ErrorResponse = tuple[dict[str, Any], int]


class ErrorBody(ApiModel):
    code: str
    message: str
    details: dict[str, Any]


class ApiError(Exception):
    """A refusal. The app chooses the member's text by `code`; `message` is for programmers."""

    def __init__(
        self, status: int, code: str, message: str, details: dict[str, Any] | None = None
    ) -> None:
        super().__init__(message)
        self.status = status
        self.body = ErrorBody(code=code, message=message, details=details or {})


class NotFoundError(ApiError):
    """Also raised for another member's record, so that its existence stays hidden."""

    def __init__(self, resource: str) -> None:
        super().__init__(404, "not_found", f"No {resource} matches the given id.")


class InvalidFieldsError(ApiError):
    def __init__(self, messages_by_field: dict[str, list[str]]) -> None:
        message = f"Invalid fields: {', '.join(messages_by_field)}."
        super().__init__(422, "validation_failed", message, {"fields": messages_by_field})


def register_error_handlers(app: APIFlask) -> None:
    error_schema = ErrorBody.model_json_schema()
    app.config.update(HTTP_ERROR_SCHEMA=error_schema, VALIDATION_ERROR_SCHEMA=error_schema)
    app.error_processor(_render_http_error)
    app.register_error_handler(ApiError, _render_api_error)
    app.register_error_handler(DataError, _render_data_error)
    for outage in (ServiceUnavailableError, OperationalError, PoolTimeoutError):
        app.register_error_handler(outage, _render_outage)


def _render_api_error(error: ApiError) -> ErrorResponse:
    return error.body.model_dump(mode="json"), error.status


def _render_http_error(error: HTTPError) -> ErrorResponse:
    if error.detail:
        # APIFlask groups validation messages by request location, such as "json" or "query".
        (messages_by_field,) = error.detail.values()
        return _render_api_error(InvalidFieldsError(messages_by_field))
    status = HTTPStatus(error.status_code)
    return _render_api_error(ApiError(status, status.name.lower(), status.description))


def _render_data_error(_error: DataError) -> ErrorResponse:
    message = "A value contains a NUL character or is outside the storable range."
    return _render_api_error(ApiError(422, "unstorable_value", message))


def _render_outage(error: Exception) -> ErrorResponse:
    logger.warning("A dependency is unavailable: %s", type(error).__name__)
    message = "A service that this request needs is unavailable. Retry later."
    return _render_api_error(ApiError(503, "service_unavailable", message))
