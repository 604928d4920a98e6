"""The labelled dates that apply to each line of a PDF."""

import re
from itertools import product

from markwell.labs.parsing.dates import DATE_PATTERN
from markwell.labs.parsing.labelled_dates import DateKind, find_labelled_dates
from markwell.labs.parsing.pdf_lines import Line


def assign_dates(lines: list[Line], result_indexes: set[int]) -> list[dict[DateKind, str]]:
    """Return the dates in effect at each line. `result_indexes` are the lines with results."""
    found_dates = [
        {} if index in result_indexes else _find_dates(lines, index) for index in range(len(lines))
    ]
    assigned_dates: list[dict[DateKind, str]] = [{} for _ in lines]
    for kind in DateKind:
        date_indexes = [index for index, dates in enumerate(found_dates) if kind in dates]
        if not date_indexes:
            continue
        # A date in a footer applies to the results above it.
        step = -1 if _are_footer_dates(date_indexes, result_indexes) else 1
        date = found_dates[date_indexes[::step][0]][kind]
        for index in range(len(lines))[::step]:
            date = found_dates[index].get(kind, date)
            assigned_dates[index][kind] = date
    return assigned_dates


def _are_footer_dates(date_indexes: list[int], result_indexes: set[int]) -> bool:
    if not result_indexes:
        return False
    return min(result_indexes) < date_indexes[0] and max(result_indexes) < date_indexes[-1]


def _find_dates(lines: list[Line], index: int) -> dict[DateKind, str]:
    """Find the dates of one line, whose labels are beside them or directly above them."""
    dates = find_labelled_dates([cell.text for cell in lines[index]])
    if dates or index == 0:
        return dates
    for cell, label in product(lines[index], lines[index - 1]):
        is_label = label.overlaps(cell) and not re.search(r"[0-9]", label.text)
        date = DATE_PATTERN.search(cell.text) if is_label else None
        # A colon before the date ends a label of its own.
        if date and ":" not in cell.text[: date.start()]:
            dates = find_labelled_dates([label.text, date[0]]) | dates
    return dates
