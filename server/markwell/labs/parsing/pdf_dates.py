"""The labelled dates that apply to each line of a PDF."""

import re
from dataclasses import replace
from datetime import date
from itertools import product

from markwell.labs.parsing.dates import DATE_PATTERN, DateOrder
from markwell.labs.parsing.labelled_dates import (
    DateKind,
    find_earliest_date,
    find_labelled_dates,
    select_dates,
)
from markwell.labs.parsing.pdf_lines import Line, join_text
from markwell.labs.parsing.text_rows import TextRow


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
        text = found_dates[date_indexes[::step][0]][kind]
        for index in range(len(lines))[::step]:
            text = found_dates[index].get(kind, text)
            assigned_dates[index][kind] = text
    return assigned_dates


def find_earliest_other_date(
    lines: list[Line], dates_by_line: list[dict[DateKind, str]], order: DateOrder | None
) -> date:
    """Return the earliest date in `lines` that is neither a date of birth nor a bare "Date:"."""
    texts = {match[0] for line in lines for match in DATE_PATTERN.finditer(join_text(line))}
    excluded_texts = {
        dates.get(kind)
        for dates in dates_by_line
        for kind in (DateKind.BIRTH, DateKind.UNSPECIFIED)
    }
    return find_earliest_date(texts - excluded_texts, order)


def apply_dates(
    result: TextRow, dates: dict[DateKind, str], earliest_other_date: date, order: DateOrder | None
) -> TextRow:
    """Give `result` the labelled `dates` of its line, unless its table dates it."""
    collection_date, issue_date = select_dates(dates, earliest_other_date, order)
    # A trend table can head its latest column with the date of the report.
    is_issue_date = result.collection_date == dates.get(DateKind.ISSUE)
    own_date = "" if is_issue_date and DateKind.COLLECTION in dates else result.collection_date
    return replace(result, collection_date=own_date or collection_date, issue_date=issue_date)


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
        match = DATE_PATTERN.search(cell.text) if is_label else None
        # A colon before the date ends a label of its own.
        if match and ":" not in cell.text[: match.start()]:
            dates = find_labelled_dates([label.text, match[0]]) | dates
    return dates
