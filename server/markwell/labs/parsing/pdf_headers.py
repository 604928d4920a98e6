"""The header line of a PDF table, which locates the column of each cell beneath it."""

import re
from dataclasses import dataclass

from markwell.labs.parsing.columns import ColumnRole, classify_heading
from markwell.labs.parsing.dates import DATE_PATTERN
from markwell.labs.parsing.labelled_dates import DateKind, classify_date_label
from markwell.labs.parsing.months import MONTH_PATTERN
from markwell.labs.parsing.pdf_lines import Box, Line
from markwell.labs.parsing.unit_text import split_trailing_unit

_NAME_ROLES = {ColumnRole.NAME, ColumnRole.FALLBACK_NAME}
_DETAIL_ROLES = {ColumnRole.UNIT, ColumnRole.RANGE}
_DATE_ROLES = {ColumnRole.COLLECTION_DATE, ColumnRole.FALLBACK_DATE}
# Heads a value column like a date, and leaves the day for the member to enter.
_MONTH_AND_YEAR = re.compile(rf"{MONTH_PATTERN}\.? [0-9]{{4}}", re.IGNORECASE)


@dataclass(frozen=True, slots=True)
class Column:
    heading: Box
    role: ColumnRole | None
    # Set for a value column that is headed by its collection date.
    date: str = ""

    @property
    def unit(self) -> str:
        """The unit in a heading such as "Result (mg/dL)". That of "Result(s)" is a plural."""
        _, unit = split_trailing_unit(self.heading.text)
        return "" if unit.isalpha() else unit


def read_header(line: Line) -> list[Column] | None:
    """Return the columns that `line` heads, or None if it is not a header."""
    columns = [_read_column(cell) for cell in line]
    if _is_date_line(columns):
        return [Column(line[0], ColumnRole.NAME), *columns[1:]]
    roles = {column.role for column in columns}
    has_label = any(cell.text.endswith(":") or cell.text.startswith(":") for cell in line)
    has_number = any(
        column.role is None and column.heading.text[0].isdigit() for column in columns[1:]
    )
    if has_label or has_number or not roles & (_NAME_ROLES | _DETAIL_ROLES):
        return None
    if ColumnRole.VALUE in roles:
        return columns
    # Without a value heading the positions say nothing, but the previous table has ended.
    return [] if roles & _NAME_ROLES and roles & {*_DETAIL_ROLES, ColumnRole.IGNORED} else None


def merge_headers(previous: list[Column], current: list[Column]) -> list[Column]:
    """Keep the dates of a cumulative report, whose header is often below its line of dates."""
    has_values = any(column.role is ColumnRole.VALUE for column in current)
    is_cumulative = sum(bool(column.date) for column in previous) > 1
    return previous if is_cumulative and not has_values else current


def _is_date_line(columns: list[Column]) -> bool:
    """Tell whether a line such as "Date  23/04/24  23/04/25" starts a cumulative report."""
    dates = [column.date for column in columns[1:] if column.date]
    has_only_dates = all(column.date or column.role in _DETAIL_ROLES for column in columns[1:])
    return _is_date_column(columns[0]) and len(dates) > 1 and has_only_dates


def find_column(columns: list[Column], cell: Box) -> Column:
    """Return the column whose heading overlaps `cell` most, or else is nearest to it."""
    return max(
        columns,
        key=lambda column: (
            min(column.heading.right, cell.right) - max(column.heading.left, cell.left)
        ),
    )


def find_row_date(columns: list[Column], line: Line) -> str:
    """Return the cell of `line` that is in a column of collection dates, or ""."""
    for cell in line if columns else []:
        if DATE_PATTERN.match(cell.text) and _is_date_column(find_column(columns, cell)):
            return cell.text
    return ""


def is_name_heading(cell: Box) -> bool:
    return classify_heading(cell.text) in _NAME_ROLES


def _is_date_column(column: Column) -> bool:
    is_later_date = classify_date_label(column.heading.text) in (DateKind.ISSUE, DateKind.RECEIPT)
    return column.role in _DATE_ROLES and not is_later_date


def _read_column(cell: Box) -> Column:
    date = DATE_PATTERN.search(cell.text) or _MONTH_AND_YEAR.fullmatch(cell.text)
    role = classify_heading(DATE_PATTERN.sub("", cell.text))
    if date and role in (None, ColumnRole.VALUE):
        return Column(cell, ColumnRole.VALUE, date[0])
    return Column(cell, role)
