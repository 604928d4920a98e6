"""The header line of a PDF table, which locates the column of each cell beneath it."""

import re
from dataclasses import dataclass, replace

from markwell.labs.parsing.columns import ColumnRole, classify_heading
from markwell.labs.parsing.dates import DATE_PATTERN
from markwell.labs.parsing.labelled_dates import is_later_date_label
from markwell.labs.parsing.months import MONTH_PATTERN
from markwell.labs.parsing.pdf_lines import Box, Line, join_text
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

    @property
    def is_date_column(self) -> bool:
        """Whether the cells of this column are the collection dates of their rows."""
        return self.role in _DATE_ROLES and not is_later_date_label(self.heading.text)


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
    if ColumnRole.VALUE in roles or _is_reference_table(columns):
        return columns
    # Without a value heading the positions say nothing, but the previous table has ended.
    return [] if roles & _NAME_ROLES and roles & {*_DETAIL_ROLES, ColumnRole.IGNORED} else None


def merge_headers(previous: list[Column], current: list[Column]) -> list[Column]:
    """Keep the dates of a cumulative report, whose header is often below its line of dates."""
    has_values = any(column.role is ColumnRole.VALUE for column in current)
    return previous if is_cumulative(previous) and not has_values else current


def is_cumulative(columns: list[Column]) -> bool:
    return sum(bool(column.date) for column in columns) > 1


def join_wrapped_headers(lines: list[Line]) -> list[Line]:
    """Join the two lines of a header whose second line would pass for a header of its own."""
    joined_lines: list[Line] = []
    for line in lines:
        if joined_lines and _continues_header(joined_lines[-1], line):
            joined_lines[-1] = [_extend_heading(cell, line) for cell in joined_lines[-1]]
        else:
            joined_lines.append(line)
    return joined_lines


def _continues_header(upper_line: Line, lower_line: Line) -> bool:
    is_under_headings = len(lower_line) < len(upper_line) and all(
        any(heading.overlaps(cell) and heading.is_adjacent(cell) for heading in upper_line[1:])
        for cell in lower_line
    )
    return is_under_headings and bool(read_header(lower_line) and read_header(upper_line))


def _extend_heading(heading: Box, lower_line: Line) -> Box:
    return replace(heading, text=join_text([heading, *filter(heading.overlaps, lower_line)]))


def _is_reference_table(columns: list[Column]) -> bool:
    """Tell whether `columns` head a list of reference values, which has no result column."""
    roles = {column.role for column in columns}
    has_only_ranges = roles <= {*_NAME_ROLES, *_DETAIL_ROLES} and ColumnRole.RANGE in roles
    return len(columns) > 1 and has_only_ranges


def _is_date_line(columns: list[Column]) -> bool:
    """Tell whether a line such as "Date  23/04/24  23/04/25" starts a cumulative report."""
    dates = [column.date for column in columns[1:] if column.date]
    has_only_dates = all(column.date or column.role in _DETAIL_ROLES for column in columns[1:])
    return columns[0].is_date_column and len(dates) > 1 and has_only_dates


def find_column(columns: list[Column], cell: Box) -> Column:
    """Return the column whose heading overlaps `cell` most, or else is nearest to it."""
    return max(
        columns,
        key=lambda column: (
            min(column.heading.right, cell.right) - max(column.heading.left, cell.left)
        ),
    )


def is_name_heading(cell: Box) -> bool:
    return classify_heading(cell.text) in _NAME_ROLES


def _read_column(cell: Box) -> Column:
    date = DATE_PATTERN.search(cell.text) or _MONTH_AND_YEAR.fullmatch(cell.text)
    role = classify_heading(DATE_PATTERN.sub("", cell.text))
    if date and role in (None, ColumnRole.VALUE):
        return Column(cell, ColumnRole.VALUE, date[0])
    return Column(cell, role)
