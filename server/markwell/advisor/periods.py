"""The recent day or week that a question asks about."""

import calendar
import re
from dataclasses import dataclass
from datetime import date, timedelta


@dataclass(frozen=True, slots=True)
class Period:
    label: str
    last_day: date
    day_count: int = 1

    @property
    def first_day(self) -> date:
        return self.last_day - timedelta(days=self.day_count - 1)


def find_period(text: str, today: date) -> Period | None:
    """A night belongs to its wake date, so last night's sleep is the value of `today`."""
    past_days = [today - timedelta(days=offset) for offset in range(1, 8)]
    days_by_name = {calendar.day_name[day.weekday()]: day for day in past_days}
    periods_by_pattern = {
        r"the night before(?: last| that)?\W*$": Period("the night before last", past_days[0]),
        "last night": Period("last night", today),
        "today|this morning": Period("today", today),
        "yesterday": Period("yesterday", past_days[0]),
        "(?:this|last|past) week": Period("over the last 7 days", today, day_count=7),
        **{name: Period(f"on {name}", day) for name, day in days_by_name.items()},
    }
    for pattern, period in periods_by_pattern.items():
        if re.search(rf"\b(?:{pattern})(?!\w)", text, re.IGNORECASE):
            return period
    return None
