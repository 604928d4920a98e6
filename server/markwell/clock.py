"""The current time, and a member's local date and age."""

from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo


def get_utc_now() -> datetime:
    return datetime.now(UTC)


def get_local_today(time_zone: str) -> date:
    return datetime.now(ZoneInfo(time_zone)).date()


def calculate_age(date_of_birth: date, on_date: date) -> int:
    """Return the age in completed years."""
    is_before_birthday = (on_date.month, on_date.day) < (date_of_birth.month, date_of_birth.day)
    return on_date.year - date_of_birth.year - is_before_birthday
