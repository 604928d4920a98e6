"""Deterministic sample days, so that every process and every restart serves the same values."""

import math
from dataclasses import dataclass
from datetime import date, timedelta
from random import Random

from markwell.clock import get_utc_now


@dataclass(frozen=True)
class SampleDay:
    day: date
    sleep_seconds: int
    recovery_score: int
    steps: int
    resting_hr: int


def get_today() -> date:
    return get_utc_now().date()


def generate_day(provider_name: str, day: date) -> SampleDay:
    random = Random(f"{provider_name}:{day}")
    # A slow cycle plus daily noise makes sleep, recovery and heart rate move together.
    condition = 0.8 * math.sin(day.toordinal() / 9) + random.gauss(0, 0.6)
    is_weekend = day.isoweekday() >= 6
    return SampleDay(
        day=day,
        sleep_seconds=60 * round(432 + 20 * condition + 22 * is_weekend + random.gauss(0, 14)),
        recovery_score=min(round(78 + 7 * condition), 100),
        steps=max(round(random.gauss(8600 + 2000 * is_weekend, 1700)), 1500),
        resting_hr=round(57 - 2 * condition),
    )


def generate_days(provider_name: str, start_day: date, end_day: date) -> list[SampleDay]:
    """Return the days from `start_day` to `end_day` inclusive, none of them after today."""
    day_count = (min(end_day, get_today()) - start_day).days + 1
    return [
        generate_day(provider_name, start_day + timedelta(days=offset))
        for offset in range(day_count)
    ]
