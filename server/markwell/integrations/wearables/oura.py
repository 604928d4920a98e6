"""Client for the Oura API v2."""

from datetime import date, timedelta

import httpx
from pydantic import BaseModel

from markwell.integrations.wearables.protocol import DailyReading, Tokens
from markwell.integrations.wearables.readings import SleepPeriod, build_readings, sum_sleep_minutes
from markwell.integrations.wearables.settings import OuraSettings
from markwell.integrations.wearables.transport import (
    Page,
    PagedQuery,
    request_tokens,
    send_request,
)

SCOPE = "daily"
MAIN_SLEEP_TYPE = "long_sleep"
NAP_TYPES = ("sleep", "late_nap")
# Oura does not document whether its date bounds are inclusive.
RANGE_MARGIN = timedelta(days=1)


class Sleep(BaseModel):
    id: str
    day: date
    type: str | None = None
    total_sleep_duration: int | None = None
    lowest_heart_rate: int | None = None


class Readiness(BaseModel):
    day: date
    score: int | None = None


class Activity(BaseModel):
    day: date
    steps: int | None = None


class OuraClient:
    def __init__(self, settings: OuraSettings, http: httpx.Client) -> None:
        self._settings = settings
        self._http = http

    def build_authorization_url(self, state: str, redirect_uri: str) -> str:
        return self._settings.build_authorization_url(SCOPE, state, redirect_uri)

    def exchange_code(self, code: str, redirect_uri: str) -> Tokens:
        return self._request_tokens(
            grant_type="authorization_code", code=code, redirect_uri=redirect_uri
        )

    def refresh_tokens(self, tokens: Tokens) -> Tokens:
        return self._request_tokens(grant_type="refresh_token", refresh_token=tokens.refresh_token)

    def fetch_readings(self, tokens: Tokens, start_day: date, end_day: date) -> list[DailyReading]:
        parameters = {
            "start_date": (start_day - RANGE_MARGIN).isoformat(),
            "end_date": (end_day + RANGE_MARGIN).isoformat(),
        }
        query = PagedQuery(self._http, self._settings.api_url, tokens, parameters, "next_token")
        sleeps = query.fetch_records("sleep", Page[Sleep])
        readiness = query.fetch_records("daily_readiness", Page[Readiness])
        activities = query.fetch_records("daily_activity", Page[Activity])
        return build_readings(
            start_day,
            end_day,
            sleep_min=sum_sleep_minutes(list_sleep_periods(sleeps)),
            resting_hr=select_resting_heart_rates(sleeps),
            recovery_score={record.day: record.score for record in readiness},
            steps={record.day: record.steps for record in activities},
        )

    def revoke_access(self, tokens: Tokens) -> None:
        # RFC 7009: revoking the refresh token also ends the access tokens of its grant.
        form = {
            "token": tokens.refresh_token or tokens.access_token,
            **self._settings.build_credentials_form(),
        }
        send_request(self._http, "POST", self._settings.revoke_url, data=form)

    def _request_tokens(self, **grant: str | None) -> Tokens:
        form = {**grant, **self._settings.build_credentials_form()}
        return request_tokens(self._http, self._settings.token_url, data=form)


def list_sleep_periods(sleeps: list[Sleep]) -> list[SleepPeriod]:
    return [
        SleepPeriod(sleep.id, sleep.day, sleep.total_sleep_duration, sleep.type in NAP_TYPES)
        for sleep in sleeps
        if sleep.total_sleep_duration and sleep.type in (MAIN_SLEEP_TYPE, *NAP_TYPES)
    ]


def select_resting_heart_rates(sleeps: list[Sleep]) -> dict[date, int | None]:
    """Oura has no resting heart rate field: use the lowest rate of each day's longest sleep."""
    main_sleeps = [sleep for sleep in sleeps if sleep.type == MAIN_SLEEP_TYPE]
    main_sleeps.sort(key=lambda sleep: sleep.total_sleep_duration or 0)
    return {sleep.day: sleep.lowest_heart_rate for sleep in main_sleeps}
