"""The interface, value types and errors that the three wearable clients share."""

from dataclasses import dataclass, field
from datetime import date, datetime
from enum import StrEnum
from typing import Protocol


class Provider(StrEnum):
    OURA = "oura"
    WHOOP = "whoop"
    POLAR = "polar"


@dataclass(frozen=True)
class Tokens:
    access_token: str = field(repr=False)
    expires_at: datetime
    refresh_token: str | None = field(default=None, repr=False)
    provider_user_id: str | None = None


@dataclass(frozen=True)
class DailyReading:
    """One provider's values for one local day. A night belongs to its wake date.

    `recovery_score` is 0-100 (Oura, WHOOP). `recharge_level` is Polar's 1-6 rating, a separate
    field so that the two scales cannot be averaged together.
    """

    day: date
    sleep_min: int | None = None
    recovery_score: int | None = None
    recharge_level: int | None = None
    steps: int | None = None
    resting_hr: int | None = None


class WearableError(Exception):
    """The provider is unreachable, failed, or sent a response that does not match its schema."""


class AuthorizationError(WearableError):
    """The code or token is expired, used or revoked."""


class AccessDeniedError(WearableError):
    """The token is valid, but a scope, a consent or the provider's subscription is missing."""


class RateLimitError(WearableError):
    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(f"Rate limit reached; retry after {retry_after_seconds} s")
        self.retry_after_seconds = retry_after_seconds


class WearableClient(Protocol):
    """Every method that calls the provider raises `WearableError` or a subclass on failure."""

    def build_authorization_url(self, state: str, redirect_uri: str) -> str: ...

    def exchange_code(self, code: str, redirect_uri: str) -> Tokens: ...

    def refresh_tokens(self, tokens: Tokens) -> Tokens:
        """Return new tokens. The provider invalidates `tokens`, so store the result at once."""

    def fetch_readings(self, tokens: Tokens, start_day: date, end_day: date) -> list[DailyReading]:
        """Return the days that have data from `start_day` to `end_day` inclusive, oldest first."""

    def revoke_access(self, tokens: Tokens) -> None: ...
