"""HTTP plumbing shared by the wearable clients: error mapping, parsing, token requests, paging."""

import re
from dataclasses import dataclass
from datetime import timedelta
from http import HTTPStatus
from typing import Any, Generic, TypeVar

import httpx
from pydantic import AliasChoices, BaseModel, Field, ValidationError

from markwell.clock import get_utc_now
from markwell.integrations.wearables.protocol import (
    AccessDeniedError,
    AuthorizationError,
    RateLimitError,
    Tokens,
    WearableError,
)

MAX_PAGE_COUNT = 100
DEFAULT_RETRY_AFTER_SECONDS = 15 * 60
MAX_RETRY_AFTER_SECONDS = 24 * 60 * 60
# Oura, WHOOP and Polar, in that order.
RATE_LIMIT_HEADERS = ("Retry-After", "X-RateLimit-Reset", "RateLimit-Reset")

Model = TypeVar("Model", bound=BaseModel)


class Page(BaseModel, Generic[Model]):
    records: list[Model] = Field(validation_alias=AliasChoices("data", "records"))
    next_token: str | None = None


class TokenResponse(BaseModel):
    access_token: str
    expires_in: int
    refresh_token: str | None = None
    x_user_id: int | None = None


def send_request(
    http: httpx.Client,
    method: str,
    url: str,
    *,
    accepted_statuses: tuple[int, ...] = (),
    **options: Any,
) -> httpx.Response:
    """Send a request, and raise the matching `WearableError` unless it succeeded."""
    try:
        response = http.request(method, url, **options)
    except httpx.HTTPError as error:
        raise WearableError(f"{method} {url} failed with {type(error).__name__}") from error
    if response.is_success or response.status_code in accepted_statuses:
        return response
    message = f"{method} {url} returned {response.status_code}"
    match response.status_code:
        case HTTPStatus.UNAUTHORIZED:
            raise AuthorizationError(message)
        case HTTPStatus.FORBIDDEN:
            raise AccessDeniedError(message)
        case HTTPStatus.TOO_MANY_REQUESTS:
            raise RateLimitError(parse_retry_after(response.headers))
    raise WearableError(message)


def parse_retry_after(headers: httpx.Headers) -> int:
    """Return the seconds to wait after a 429.

    Polar sends "short-term, long-term". The first is used: if the long-term limit is the
    exhausted one, the retry gets another 429 and waits again.
    """
    for header_name in RATE_LIMIT_HEADERS:
        if seconds := re.match(r"\d{1,9}", headers.get(header_name, "")):
            return min(int(seconds[0]), MAX_RETRY_AFTER_SECONDS)
    return DEFAULT_RETRY_AFTER_SECONDS


def parse_response(response: httpx.Response, model: type[Model]) -> Model:
    try:
        return model.model_validate_json(response.content)
    except ValidationError as error:
        # A ValidationError quotes its input, which would put tokens or health values in the log.
        location = error.errors()[0]["loc"]
        raise WearableError(f"{response.url.path} sent an invalid body at {location}") from None


def build_bearer_headers(tokens: Tokens) -> dict[str, str]:
    return {"Authorization": f"Bearer {tokens.access_token}", "Accept": "application/json"}


def request_tokens(http: httpx.Client, token_url: str, **options: Any) -> Tokens:
    """POST to a token endpoint. Only `invalid_grant` means that the member has to link again."""
    response = send_request(
        http,
        "POST",
        token_url,
        accepted_statuses=(HTTPStatus.BAD_REQUEST, HTTPStatus.UNAUTHORIZED),
        headers={"Accept": "application/json"},
        **options,
    )
    if response.is_error:
        if "invalid_grant" in response.text:
            raise AuthorizationError(f"{token_url} returned invalid_grant")
        raise WearableError(
            f"{token_url} returned {response.status_code}; check the client id and secret"
        )
    body = parse_response(response, TokenResponse)
    return Tokens(
        access_token=body.access_token,
        expires_at=get_utc_now() + timedelta(seconds=body.expires_in),
        refresh_token=body.refresh_token,
        provider_user_id=None if body.x_user_id is None else str(body.x_user_id),
    )


@dataclass(frozen=True)
class PagedQuery:
    """A date range that is read from several of a provider's paged collections."""

    http: httpx.Client
    api_url: str
    tokens: Tokens
    parameters: dict[str, str]
    page_token_parameter: str

    def fetch_records(self, path: str, page_model: type[Page[Model]]) -> list[Model]:
        url = f"{self.api_url}/{path}"
        headers = build_bearer_headers(self.tokens)
        parameters = self.parameters
        records: list[Model] = []
        for _ in range(MAX_PAGE_COUNT):
            response = send_request(self.http, "GET", url, params=parameters, headers=headers)
            page = parse_response(response, page_model)
            records += page.records
            if not page.next_token:
                return records
            parameters = {**self.parameters, self.page_token_parameter: page.next_token}
        raise WearableError(f"{url} has more than MAX_PAGE_COUNT={MAX_PAGE_COUNT} pages")
