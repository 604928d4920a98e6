"""Turns a provider's records into one `DailyReading` per day."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import date

from markwell.integrations.wearables.protocol import DailyReading

# Inclusive bounds. Devices report 0 or -1 for "not measured", which would distort averages.
VALID_RANGES = {
    "sleep_min": (1, 24 * 60),
    "recovery_score": (0, 100),
    "recharge_level": (1, 6),
    "steps": (1, 200_000),
    "resting_hr": (20, 200),
}


@dataclass(frozen=True)
class SleepPeriod:
    record_id: str
    wake_day: date
    asleep_seconds: float
    is_nap: bool


def sum_sleep_minutes(periods: Iterable[SleepPeriod]) -> dict[date, float]:
    """Return the minutes asleep per wake day, counting each `record_id` once.

    A day with only naps is omitted: the device was not worn that night.
    """
    unique_periods = {period.record_id: period for period in periods}.values()
    main_sleep_days = {period.wake_day for period in unique_periods if not period.is_nap}
    minutes_by_day: dict[date, float] = defaultdict(float)
    for period in unique_periods:
        if period.wake_day in main_sleep_days:
            minutes_by_day[period.wake_day] += period.asleep_seconds / 60
    return minutes_by_day


def build_readings(
    start_day: date, end_day: date, **series_by_field: Mapping[date, float | None]
) -> list[DailyReading]:
    """Join series, keyed by `DailyReading` field, dropping values outside `VALID_RANGES`."""
    values_by_day: dict[date, dict[str, int]] = defaultdict(dict)
    for field_name, series in series_by_field.items():
        minimum, maximum = VALID_RANGES[field_name]
        for day, value in series.items():
            if value is not None and minimum <= value <= maximum and start_day <= day <= end_day:
                values_by_day[day][field_name] = round(value)
    return [DailyReading(day, **values_by_day[day]) for day in sorted(values_by_day)]
