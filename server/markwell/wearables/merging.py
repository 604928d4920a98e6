"""The rule that combines several sources' rows into one value per day and metric."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, datetime
from enum import StrEnum
from statistics import fmean
from typing import Protocol

from markwell.integrations.wearables.protocol import Provider


class Metric(StrEnum):
    SLEEP = "sleep"
    RECOVERY = "recovery"
    RECHARGE = "recharge"
    STEPS = "steps"
    RESTING_HEART_RATE = "restingHeartRate"


FIELD_BY_METRIC = {
    Metric.SLEEP: "sleep_min",
    Metric.RECOVERY: "recovery_score",
    Metric.RECHARGE: "recharge_level",
    Metric.STEPS: "steps",
    Metric.RESTING_HEART_RATE: "resting_hr",
}


class SourceRow(Protocol):
    """One source's day. It also has the attributes named in `FIELD_BY_METRIC`."""

    @property
    def day(self) -> date: ...

    @property
    def source(self) -> Provider: ...

    @property
    def linked_at(self) -> datetime: ...


@dataclass(frozen=True)
class DailyValue:
    day: date
    value: int
    source: Provider


@dataclass(frozen=True)
class Average:
    value: float
    day_count: int
    sources: tuple[Provider, ...]


Series = dict[Metric, list[DailyValue]]


def merge_rows(rows: Iterable[SourceRow]) -> Series:
    """Return each metric's values, oldest first. The last linked source wins; null never does."""
    values: dict[Metric, dict[date, DailyValue]] = {metric: {} for metric in Metric}
    for row in sorted(rows, key=lambda row: (row.day, row.linked_at)):
        for metric, field_name in FIELD_BY_METRIC.items():
            value = getattr(row, field_name)
            if value is not None:
                values[metric][row.day] = DailyValue(row.day, value, row.source)
    return {metric: list(values_by_day.values()) for metric, values_by_day in values.items()}


def compute_average(values: list[DailyValue], start_day: date, end_day: date) -> Average | None:
    """Average the values from `start_day` to `end_day` inclusive; None if there are none."""
    selected = [value for value in values if start_day <= value.day <= end_day]
    if not selected:
        return None
    return Average(
        value=fmean(value.value for value in selected),
        day_count=len(selected),
        sources=tuple(sorted({value.source for value in selected})),
    )
