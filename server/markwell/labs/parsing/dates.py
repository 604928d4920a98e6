"""Dates as labs and spreadsheets write them."""

import re
from collections.abc import Iterable
from datetime import date, datetime, timedelta
from enum import Enum, auto

from dateutil.parser import isoparse

from markwell.labs.parsing.months import MONTH_PATTERN, parse_month

MIN_YEAR = 1900
MAX_YEAR = 2100
# POSIX strptime's rule: 69 is 1969 and 68 is 2068.
_CENTURY_PIVOT = 69
_SPREADSHEET_EPOCH = date(1899, 12, 30)

_YEAR = r"[0-9]{4}|[0-9]{2}(?![0-9:])"
_ORDINAL = r"(?:st|nd|rd|th|er)?"
DATE_PATTERN = re.compile(
    r"(?<![0-9])(?<![0-9][./-])(?:"
    rf"(?P<iso_year>[0-9]{{4}})(?:[-/.]| ?[年년] ?)(?P<iso_month>[0-9]{{1,2}}|{MONTH_PATTERN})"
    r"(?:[-/.]| ?[月월] ?)(?P<iso_day>[0-9]{1,2})(?![0-9])"
    r"|(?P<first>[0-9]{1,2})(?P<delimiter>[-/.]) ?(?P<second>[0-9]{1,2})(?P=delimiter) ?"
    rf"(?P<numeric_year>{_YEAR})"
    rf"|(?P<leading_day>[0-9]{{1,2}}){_ORDINAL}(?: de |[-/. ]{{0,2}})"
    rf"(?P<middle_month>{MONTH_PATTERN})(?: del? |[-/., ]{{0,3}})(?P<day_first_year>{_YEAR})"
    rf"|(?P<leading_month>{MONTH_PATTERN})[-/. ]{{1,2}}(?P<middle_day>[0-9]{{1,2}}){_ORDINAL}"
    rf"[-/, ]{{1,2}}(?P<month_first_year>{_YEAR}))",
    re.IGNORECASE,
)
_COMPACT_DATE = re.compile(r"([0-9]{4})([0-9]{2})([0-9]{2})(?:T?[0-9]{4}.*)?")
# Day numbers from 1982 to 2064.
_SPREADSHEET_SERIAL = re.compile(r"([345][0-9]{4})(?:[.,][0-9]+)?")


class DateOrder(Enum):
    DAY_FIRST = auto()
    MONTH_FIRST = auto()


def parse_date(text: str, order: DateOrder | None = None) -> tuple[date, ...]:
    """Return the readings of the first date in `text`: two for "03/04/2025" without `order`."""
    if compact := _COMPACT_DATE.fullmatch(text):
        return _build_date(*compact.groups())
    if serial := _SPREADSHEET_SERIAL.fullmatch(text):
        return (_SPREADSHEET_EPOCH + timedelta(days=int(serial[1])),)
    match = DATE_PATTERN.search(text)
    if match is None:
        return ()
    if match["first"]:
        return _parse_numeric_date(match, order)
    return _build_date(
        match["iso_year"] or match["day_first_year"] or match["month_first_year"],
        match["iso_month"] or match["middle_month"] or match["leading_month"],
        match["iso_day"] or match["leading_day"] or match["middle_day"],
    )


def parse_timestamp(text: str) -> datetime | None:
    """Return the instant of an ISO 8601 `text`, or None unless it has a time and a UTC offset."""
    try:
        timestamp = isoparse(text)
    except (ValueError, OverflowError):
        return None
    is_usable = timestamp.tzinfo is not None and MIN_YEAR <= timestamp.year <= MAX_YEAR
    return timestamp if is_usable else None


def detect_date_order(texts: Iterable[str]) -> DateOrder | None:
    """Return the order that all format hints and unambiguous dates in `texts` share."""
    orders: set[DateOrder] = set()
    for text in texts:
        if re.search(r"\bdd[-/.]mm[-/.]yy", text, re.IGNORECASE):
            orders.add(DateOrder.DAY_FIRST)
        if re.search(r"\bmm[-/.]dd[-/.]yy", text, re.IGNORECASE):
            orders.add(DateOrder.MONTH_FIRST)
        for match in DATE_PATTERN.finditer(text):
            readings = _read_in_each_order(match) if match["first"] else {}
            if len(readings) == 1:
                orders.update(readings)
    return orders.pop() if len(orders) == 1 else None


def _parse_numeric_date(match: re.Match[str], order: DateOrder | None) -> tuple[date, ...]:
    readings = _read_in_each_order(match)
    # Locales that write dates with full stops put the day first.
    if order is None and match["delimiter"] == ".":
        order = DateOrder.DAY_FIRST
    if order is not None and order in readings:
        return (readings[order],)
    return tuple(sorted(set(readings.values())))


def _read_in_each_order(match: re.Match[str]) -> dict[DateOrder, date]:
    year, first, second = match["numeric_year"], match["first"], match["second"]
    readings = {
        DateOrder.DAY_FIRST: _build_date(year, second, first),
        DateOrder.MONTH_FIRST: _build_date(year, first, second),
    }
    return {order: dates[0] for order, dates in readings.items() if dates}


def _build_date(year_text: str, month_text: str, day_text: str) -> tuple[date, ...]:
    year = int(year_text)
    if len(year_text) == 2:
        year += 1900 if year >= _CENTURY_PIVOT else 2000
    if not MIN_YEAR <= year <= MAX_YEAR:
        return ()
    try:
        return (date(year, parse_month(month_text), int(day_text)),)
    except ValueError:
        return ()
