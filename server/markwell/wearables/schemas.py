"""Request and response bodies of the wearable routes."""

from datetime import date, datetime
from typing import Annotated, Literal

from pydantic import BaseModel, Field, StringConstraints, field_validator

from markwell.integrations.wearables.protocol import Provider
from markwell.schemas import ApiModel, RequestModel, ShortText
from markwell.wearables.merging import Metric
from markwell.wearables.models import LinkStatus, SyncError

MAX_TREND_DAYS = 90
MAX_DRAW_COUNT = 24
# Oura's API agreement bars its data, and values derived from it, as input to an AI model.
SOURCES_BARRED_FROM_LANGUAGE_MODELS = frozenset({Provider.OURA})


class LinkDetail(ApiModel):
    provider: Provider
    status: LinkStatus = LinkStatus.UNLINKED
    sync_error: SyncError | None = None
    is_sync_pending: bool = False
    linked_at: datetime | None = None
    last_sync_at: datetime | None = None


class LinkList(ApiModel):
    items: list[LinkDetail]


class AuthorizationRequest(RequestModel):
    provider: Provider
    return_url: ShortText
    clinician_consent: Literal[True]


class AuthorizationStart(ApiModel):
    authorization_url: str


class CallbackQuery(BaseModel):
    """Providers add parameters of their own, so unknown keys are ignored."""

    state: Annotated[str, StringConstraints(max_length=120)] = ""
    code: Annotated[str, StringConstraints(max_length=2000)] = ""


class LinkRequest(RequestModel):
    ticket: ShortText


class Point(ApiModel):
    day: date = Field(alias="date")
    value: int
    source: Provider


class LatestValue(Point):
    metric: Metric


class WearablesSummary(ApiModel):
    links: list[LinkDetail]
    latest_values: list[LatestValue]


class DerivedValue(ApiModel):
    """A value computed from the wearable data of `sources`."""

    sources: list[Provider]

    @property
    def allows_language_model(self) -> bool:
        return SOURCES_BARRED_FROM_LANGUAGE_MODELS.isdisjoint(self.sources)


class MetricAverage(DerivedValue):
    """Sleep is in minutes, recovery 0-100, recharge 1-6, and heart rate in bpm."""

    metric: Metric
    value: float
    day_count: int


class TrendQuery(RequestModel):
    days: int = Field(default=30, ge=1, le=MAX_TREND_DAYS)


class MetricTrend(ApiModel):
    metric: Metric
    points: list[Point]
    average: float | None
    previous_average: float | None


class Trends(ApiModel):
    start_date: date
    end_date: date
    draw_dates: list[date]
    metrics: list[MetricTrend]


class DrawAveragesQuery(RequestModel):
    dates: str = Field(
        description=f"Up to {MAX_DRAW_COUNT} ISO dates, separated by commas.",
        max_length=MAX_DRAW_COUNT * len("2026-01-01,"),
    )

    @field_validator("dates")
    @classmethod
    def validate_dates(cls, dates: str) -> str:
        if min(parse_dates(dates)).year < 1900:
            raise ValueError("dates must be in 1900 or later")
        return dates


class DrawAverages(ApiModel):
    draw_date: date
    averages: list[MetricAverage]


class DrawAveragesList(ApiModel):
    items: list[DrawAverages]


def parse_dates(text: str) -> set[date]:
    return {date.fromisoformat(part) for part in text.split(",")}
