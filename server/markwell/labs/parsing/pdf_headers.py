"""The header line of a PDF table, which locates the column of each cell beneath it."""

import re
from dataclasses import dataclass

from markwell.labs.parsing.columns import ColumnRole, classify_heading
from markwell.labs.parsing.dates import DATE_PATTERN
from markwell.labs.parsing.pdf_text import Box, Line

_NAME_ROLES = {ColumnRole.NAME, ColumnRole.FALLBACK_NAME}
_DETAIL_ROLES = {ColumnRole.UNIT, ColumnRole.RANGE}


@dataclass(frozen=True, slots=True)
class Column:
    heading: Box
    role: ColumnRole | None
    # Set for a value column that is headed by its collection date.
    date: str = ""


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
    return [] if roles & _NAME_ROLES and roles & _DETAIL_ROLES else None


def merge_headers(previous: list[Column], current: list[Column]) -> list[Column]:
    """Keep the dates of a cumulative report, whose header is often below its line of dates."""
    has_values = any(column.role is ColumnRole.VALUE for column in current)
    is_cumulative = sum(bool(column.date) for column in previous) > 1
    return previous if is_cumulative and not has_values else current


def _is_date_line(columns: list[Column]) -> bool:
    """Tell whether a line such as "Date  23/04/24  23/04/25" starts a cumulative report."""
    dates = [column.date for column in columns[1:] if column.date]
    is_labelled = columns[0].role in (ColumnRole.COLLECTION_DATE, ColumnRole.FALLBACK_DATE)
    has_only_dates = all(column.date or column.role in _DETAIL_ROLES for column in columns[1:])
    is_later_date = re.search(r"rec[ei]|report|print", columns[0].heading.text, re.IGNORECASE)
    return is_labelled and len(dates) > 1 and has_only_dates and not is_later_date


def find_column(columns: list[Column], cell: Box) -> Column:
    """Return the column whose heading overlaps `cell` most, or else is nearest to it."""
    return max(
        columns,
        key=lambda column: (
            min(column.heading.right, cell.right) - max(column.heading.left, cell.left)
        ),
    )


def split_side_by_side(columns: list[Column], line: Line) -> list[tuple[list[Column], Line]]:
    """Split `line` where the header starts a second table, and pair each part with its columns."""
    starts = [
        index
        for index, column in enumerate(columns)
        if column.role in _NAME_ROLES
        and any(earlier.role is ColumnRole.VALUE for earlier in columns[:index])
        and any(later.role is ColumnRole.VALUE for later in columns[index:])
    ]
    if not starts:
        return [(columns, line)]
    heading = columns[starts[0]].heading
    boundary = heading.left - heading.height
    return [
        (columns[: starts[0]], [cell for cell in line if cell.left < boundary]),
        (columns[starts[0] :], [cell for cell in line if cell.left >= boundary]),
    ]


def _read_column(cell: Box) -> Column:
    date = DATE_PATTERN.search(cell.text)
    role = classify_heading(DATE_PATTERN.sub("", cell.text))
    if date and role in (None, ColumnRole.VALUE):
        return Column(cell, ColumnRole.VALUE, date[0])
    return Column(cell, role)
