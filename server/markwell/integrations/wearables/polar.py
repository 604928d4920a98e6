"""Client for Polar AccessLink v3."""

from collections.abc import Iterator
from dataclasses import replace
from datetime import UTC, date, datetime, timedelta
from http import HTTPStatus
from uuid import uuid4

import httpx
from pydantic import BaseModel, RootModel

from markwell.integrations.wearables.protocol import AuthorizationError, DailyReading, Tokens
from markwell.integrations.wearables.readings import build_readings
from markwell.integrations.wearables.settings import PolarSettings
from markwell.integrations.wearables.transport import (
    Model,
    build_bearer_headers,
    parse_response,
    request_tokens,
    send_request,
)

SCOPE = "accesslink.read_all"
MAX_DAYS_PER_REQUEST = 28
NO_DATA_STATUSES = (HTTPStatus.NO_CONTENT, HTTPStatus.NOT_FOUND)


class Night(BaseModel):
    date: date
    light_sleep: int = 0
    deep_sleep: int = 0
    rem_sleep: int = 0
    unrecognized_sleep_stage: int = 0

    @property
    def asleep_seconds(self) -> int:
        return self.light_sleep + self.deep_sleep + self.rem_sleep + self.unrecognized_sleep_stage


class NightList(BaseModel):
    nights: list[Night] = []


class Recharge(BaseModel):
    date: date
    nightly_recharge_status: int | None = None
    heart_rate_avg: int | None = None


class RechargeList(BaseModel):
    recharges: list[Recharge] = []


class Activity(BaseModel):
    start_time: datetime
    steps: int | None = None


class ActivityList(RootModel[list[Activity]]):
    root: list[Activity] = []


class PolarClient:
    def __init__(self, settings: PolarSettings, http: httpx.Client) -> None:
        self._settings = settings
        self._http = http

    def build_authorization_url(self, state: str, redirect_uri: str) -> str:
        return self._settings.build_authorization_url(SCOPE, state, redirect_uri)

    def exchange_code(self, code: str, redirect_uri: str) -> Tokens:
        tokens = request_tokens(
            self._http,
            self._settings.token_url,
            data={"grant_type": "authorization_code", "code": code, "redirect_uri": redirect_uri},
            auth=(self._settings.client_id, self._settings.client_secret.get_secret_value()),
        )
        self._register_user(tokens)
        # Polar documents that a token works until it is revoked, whatever `expires_in` says.
        return replace(tokens, expires_at=datetime.max.replace(tzinfo=UTC))

    def refresh_tokens(self, tokens: Tokens) -> Tokens:
        raise AuthorizationError("Polar issues no refresh token")

    def fetch_readings(self, tokens: Tokens, start_day: date, end_day: date) -> list[DailyReading]:
        """Polar serves sleep and recharge for the last 28 days only, whatever the range."""
        nights = self._fetch_list(tokens, "sleep", NightList).nights
        recharges = self._fetch_list(tokens, "nightly-recharge", RechargeList).recharges
        activities = [
            activity
            for query in split_range(start_day, end_day)
            for activity in self._fetch_list(tokens, "activities", ActivityList, query).root
        ]
        return build_readings(
            start_day,
            end_day,
            sleep_min={night.date: night.asleep_seconds / 60 for night in nights},
            recharge_level={record.date: record.nightly_recharge_status for record in recharges},
            resting_hr={record.date: record.heart_rate_avg for record in recharges},
            steps={activity.start_time.date(): activity.steps for activity in activities},
        )

    def revoke_access(self, tokens: Tokens) -> None:
        url = f"{self._settings.api_url}/users/{tokens.provider_user_id}"
        send_request(self._http, "DELETE", url, headers=build_bearer_headers(tokens))

    def _register_user(self, tokens: Tokens) -> None:
        # With a random member-id, a 409 can only mean that this Polar user is already registered.
        send_request(
            self._http,
            "POST",
            f"{self._settings.api_url}/users",
            accepted_statuses=(HTTPStatus.CONFLICT,),
            json={"member-id": str(uuid4())},
            headers=build_bearer_headers(tokens),
        )

    def _fetch_list(
        self, tokens: Tokens, path: str, model: type[Model], query: dict[str, str] | None = None
    ) -> Model:
        response = send_request(
            self._http,
            "GET",
            f"{self._settings.api_url}/users/{path}",
            accepted_statuses=NO_DATA_STATUSES,
            params=query,
            headers=build_bearer_headers(tokens),
        )
        if response.status_code in NO_DATA_STATUSES:
            return model()
        return parse_response(response, model)


def split_range(start_day: date, end_day: date) -> Iterator[dict[str, str]]:
    """Yield `from` and `to` queries of at most `MAX_DAYS_PER_REQUEST` days, both inclusive."""
    for offset in range(0, (end_day - start_day).days + 1, MAX_DAYS_PER_REQUEST):
        first_day = start_day + timedelta(days=offset)
        last_day = min(first_day + timedelta(days=MAX_DAYS_PER_REQUEST - 1), end_day)
        yield {"from": first_day.isoformat(), "to": last_day.isoformat()}
