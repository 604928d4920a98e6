"""Authentication of the partner lab's requests."""

from flask import request

from markwell.errors import ApiError
from markwell.labs.parsing.limits import MAX_FILE_BYTES
from markwell.labs.signatures import (
    MAX_CLOCK_SKEW_SECONDS,
    SIGNATURE_HEADER,
    TIMESTAMP_HEADER,
    is_signature_valid,
)
from markwell.settings import get_settings


def read_signed_body() -> bytes:
    """Return the body of the current request, or raise 401 unless the lab signed it."""
    request.max_content_length = MAX_FILE_BYTES
    body = request.get_data()
    if not is_signature_valid(
        get_settings().lab_webhook_secret.get_secret_value(),
        body,
        timestamp=request.headers.get(TIMESTAMP_HEADER, ""),
        signature=request.headers.get(SIGNATURE_HEADER, ""),
    ):
        raise ApiError(
            401,
            "invalid_signature",
            f"{SIGNATURE_HEADER} must sign the body and a {TIMESTAMP_HEADER} within "
            f"{MAX_CLOCK_SKEW_SECONDS} seconds of the current time.",
        )
    return body
