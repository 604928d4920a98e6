"""The interface that both push services implement."""

from dataclasses import dataclass
from enum import StrEnum
from http import HTTPStatus
from typing import Protocol


class PushPlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class PushOutcome(StrEnum):
    SENT = "sent"
    # The app was uninstalled or the token expired.
    TOKEN_INVALID = "token_invalid"
    # The service refused the request, and would refuse a repeat.
    REJECTED = "rejected"
    UNAVAILABLE = "unavailable"


@dataclass(frozen=True)
class PushMessage:
    # A repeat with the same id replaces the first on the device.
    id: str
    title: str
    body: str
    data: dict[str, str]


class PushSender(Protocol):
    def send_message(self, token: str, message: PushMessage) -> PushOutcome:
        """Report a failure in the outcome, and never by an exception."""


def classify_error_status(status_code: int) -> PushOutcome:
    is_transient = (
        status_code == HTTPStatus.TOO_MANY_REQUESTS
        or status_code >= HTTPStatus.INTERNAL_SERVER_ERROR
    )
    return PushOutcome.UNAVAILABLE if is_transient else PushOutcome.REJECTED
