"""The recent day or week that a question asks about."""

import re
from dataclasses import dataclass
from datetime import date, timedelta


@dataclass(frozen=True, slots=True)
class Period:
    label: str
    # From the period's last day to today.
    offset_days: int
    day_count: int

    def get_bounds(self, today: date) -> tuple[date, date]:
        """Return the first and the last day."""
        last_day = today - timedelta(days=self.offset_days)
        return last_day - timedelta(days=self.day_count - 1), last_day


# A night belongs to its wake date, so last night's sleep is today's value.
_PERIODS_BY_PATTERN = {
    r"last night": Period("last night", offset_days=0, day_count=1),
    r"today|this morning": Period("today", offset_days=0, day_count=1),
    r"yesterday": Period("yesterday", offset_days=1, day_count=1),
    r"(?:this|last|past) week": Period("over the last 7 days", offset_days=0, day_count=7),
}


def find_period(text: str) -> Period | None:
    for pattern, period in _PERIODS_BY_PATTERN.items():
        if re.search(rf"\b(?:{pattern})\b", text, re.IGNORECASE):
            return period
    return None
