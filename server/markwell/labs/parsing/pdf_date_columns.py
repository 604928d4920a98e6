"""The column of a PDF table that gives each row its collection date."""

import re
from dataclasses import replace

from markwell.labs.parsing.dates import DATE_PATTERN
from markwell.labs.parsing.pdf_headers import Column, find_column
from markwell.labs.parsing.pdf_lines import Line

_TIME_OR_DASH = re.compile(r"[0-9]{1,2}(?::[0-9]{2}){1,2}|[-–]")


def extract_row_date(line: Line, columns: list[Column]) -> tuple[Line, str]:
    """Return `line` without its date and time cells in a date column, and that date or ""."""
    if not any(column.is_date_column for column in columns):
        return line, ""
    other_cells, dates = [], []
    for cell in _split_leading_date(line):
        is_in_date_column = find_column(columns, cell).is_date_column
        if is_in_date_column and DATE_PATTERN.match(cell.text):
            dates.append(cell.text)
        elif not is_in_date_column or not _TIME_OR_DASH.fullmatch(cell.text):
            other_cells.append(cell)
    return other_cells or line, dates[0] if dates else ""


def _split_leading_date(line: Line) -> Line:
    """Split a first cell in which a long name adjoins the date."""
    cell = line[0]
    date = DATE_PATTERN.match(cell.text)
    if date is None or not re.match(r" [^\W\d]{3}", cell.text[date.end() :]):
        return line
    boundary = cell.left + (cell.right - cell.left) * date.end() / len(cell.text)
    name = replace(cell, text=cell.text[date.end() + 1 :], left=boundary)
    return [replace(cell, text=date[0], right=boundary), name, *line[1:]]
