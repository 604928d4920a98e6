"""Client for the WHOOP API v2."""

from datetime import date, datetime, timedelta

import httpx
from pydantic import AwareDatetime, BaseModel, Field

from markwell.integrations.wearables.protocol import DailyReading, Tokens
from markwell.integrations.wearables.readings import SleepPeriod, build_readings, sum_sleep_minutes
from markwell.integrations.wearables.settings import WhoopSettings
from markwell.integrations.wearables.transport import (
    Page,
    PagedQuery,
    build_bearer_headers,
    request_tokens,
    send_request,
)

SCOPE = "offline read:sleep read:recovery read:cycles"
MAX_PAGE_SIZE = "25"
# The query is in UTC, and a local day's sleep starts on the evening before it.
RANGE_MARGIN = timedelta(days=2)
TYPICAL_CYCLE_DURATION = timedelta(hours=24)


class Interval(BaseModel):
    start: AwareDatetime
    timezone_offset: str = Field(pattern=r"^(Z|[+-][01]\d:[0-5]\d)$")

    def convert_to_local_day(self, instant: datetime) -> date:
        return instant.astimezone(datetime.strptime(self.timezone_offset, "%z").tzinfo).date()


class StageSummary(BaseModel):
    total_light_sleep_time_milli: int
    total_slow_wave_sleep_time_milli: int
    total_rem_sleep_time_milli: int

    @property
    def asleep_seconds(self) -> float:
        return (
            self.total_light_sleep_time_milli
            + self.total_slow_wave_sleep_time_milli
            + self.total_rem_sleep_time_milli
        ) / 1000


class SleepScore(BaseModel):
    stage_summary: StageSummary


class Sleep(Interval):
    id: str
    end: AwareDatetime
    nap: bool
    score: SleepScore | None = None

    @property
    def wake_day(self) -> date:
        return self.convert_to_local_day(self.end)


class Cycle(Interval):
    end: AwareDatetime | None = None
    step_count: int | None = None

    @property
    def day(self) -> date:
        """A cycle runs between sleep onsets, so its midpoint falls on the waking day."""
        duration = self.end - self.start if self.end else TYPICAL_CYCLE_DURATION
        return self.convert_to_local_day(self.start + duration / 2)


class RecoveryScore(BaseModel):
    recovery_score: float
    resting_heart_rate: float
    user_calibrating: bool = False


class Recovery(BaseModel):
    sleep_id: str
    score: RecoveryScore | None = None


class WhoopClient:
    def __init__(self, settings: WhoopSettings, http: httpx.Client) -> None:
        self._settings = settings
        self._http = http

    def build_authorization_url(self, state: str, redirect_uri: str) -> str:
        return self._settings.build_authorization_url(SCOPE, state, redirect_uri)

    def exchange_code(self, code: str, redirect_uri: str) -> Tokens:
        return self._request_tokens(
            grant_type="authorization_code", code=code, redirect_uri=redirect_uri
        )

    def refresh_tokens(self, tokens: Tokens) -> Tokens:
        return self._request_tokens(
            grant_type="refresh_token", refresh_token=tokens.refresh_token, scope="offline"
        )

    def fetch_readings(self, tokens: Tokens, start_day: date, end_day: date) -> list[DailyReading]:
        parameters = {
            "start": format_utc_midnight(start_day - RANGE_MARGIN),
            "end": format_utc_midnight(end_day + RANGE_MARGIN),
            "limit": MAX_PAGE_SIZE,
        }
        query = PagedQuery(self._http, self._settings.api_url, tokens, parameters, "nextToken")
        sleeps = query.fetch_records("activity/sleep", Page[Sleep])
        recoveries = query.fetch_records("recovery", Page[Recovery])
        cycles = query.fetch_records("cycle", Page[Cycle])
        scores = index_scores_by_day(recoveries, sleeps)
        return build_readings(
            start_day,
            end_day,
            sleep_min=sum_sleep_minutes(list_sleep_periods(sleeps)),
            resting_hr={day: score.resting_heart_rate for day, score in scores.items()},
            recovery_score={
                day: score.recovery_score
                for day, score in scores.items()
                if not score.user_calibrating
            },
            steps={cycle.day: cycle.step_count for cycle in cycles},
        )

    def revoke_access(self, tokens: Tokens) -> None:
        url = f"{self._settings.api_url}/user/access"
        send_request(self._http, "DELETE", url, headers=build_bearer_headers(tokens))

    def _request_tokens(self, **grant: str | None) -> Tokens:
        form = {**grant, **self._settings.build_credentials_form()}
        return request_tokens(self._http, self._settings.token_url, data=form)


def format_utc_midnight(day: date) -> str:
    return f"{day.isoformat()}T00:00:00.000Z"


def list_sleep_periods(sleeps: list[Sleep]) -> list[SleepPeriod]:
    return [
        SleepPeriod(sleep.id, sleep.wake_day, sleep.score.stage_summary.asleep_seconds, sleep.nap)
        for sleep in sleeps
        if sleep.score
    ]


def index_scores_by_day(
    recoveries: list[Recovery], sleeps: list[Sleep]
) -> dict[date, RecoveryScore]:
    """A recovery has no date of its own, so it takes the wake day of its sleep."""
    wake_days = {sleep.id: sleep.wake_day for sleep in sleeps}
    return {
        wake_days[recovery.sleep_id]: recovery.score
        for recovery in recoveries
        if recovery.score and recovery.sleep_id in wake_days
    }
