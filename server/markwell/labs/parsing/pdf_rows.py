"""Reading of one PDF line as a result, with the table's columns when it has a header."""

import re
from dataclasses import replace
from itertools import islice

from markwell.biomarkers.matching import match_by_name
from markwell.biomarkers.units import can_convert
from markwell.labs.parsing.columns import ColumnRole
from markwell.labs.parsing.dates import DATE_PATTERN
from markwell.labs.parsing.flags import split_flags
from markwell.labs.parsing.numbers import NUMBER_PATTERN
from markwell.labs.parsing.pdf_bands import remove_risk_bands
from markwell.labs.parsing.pdf_evidence import (
    TEXT_VALUE,
    has_evidence,
    is_plausible_name,
    is_sentence_continuation,
)
from markwell.labs.parsing.pdf_fields import (
    FOOTNOTE,
    NUMERIC_VALUE,
    VALUE_PREFIX_PATTERN,
    build_result,
)
from markwell.labs.parsing.pdf_headers import Column, find_column, is_cumulative
from markwell.labs.parsing.pdf_lines import Box, Line
from markwell.labs.parsing.ranges import RANGE_LABEL, RANGE_PATTERN
from markwell.labs.parsing.text_rows import LOINC_CODE, TextRow
from markwell.labs.parsing.unit_text import is_unit

# Each candidate scans the rest of its line, so a line of numbers would take quadratic time.
MAX_VALUE_CANDIDATE_COUNT = 6

_LOINC_LABEL = re.compile(rf" ?[(\[]?LOINC:? ?({LOINC_CODE.pattern})[)\]]?")
_CELL_BREAK = " \t"
_VALUE_START = re.compile(
    rf"(?<=\S)(?: \t?|[:=] ?)(?={VALUE_PREFIX_PATTERN}?(?:[<>≤≥0-9]|[-.][0-9]))"
)
_PREVIOUS_RESULT = re.compile(
    r"(?P<current>\s[<>]?[0-9.]+(?:\s+(?:High|Low))?)\s+[<>]?[0-9.]+\*?(?:\s+(?:High|Low))?"
    r"\s+[0-9]{2}/[0-9]{2}/[0-9]{4}"
)
_NUMBER_WORD = re.compile(r"[ :][<>]?[0-9]")
# Excludes a lab's number, such as "01".
_BARE_NUMBER = re.compile(rf"(?!0[0-9]){NUMBER_PATTERN}")
_SKIPPED_ROLES = {
    ColumnRole.IGNORED,
    ColumnRole.CODE,
    ColumnRole.SPECIMEN,
    ColumnRole.CATEGORY,
    ColumnRole.COLLECTION_DATE,
    ColumnRole.FALLBACK_DATE,
}


def read_results(line: Line, columns: list[Column]) -> list[TextRow]:
    """Return the results in `line`: several when the table has a value column for each date.

    A result has an empty name when its name is wrapped onto the adjacent lines.
    """
    line, loinc_codes = _remove_loinc_labels(line)
    line, date = _remove_leading_date(line) if not columns else (line, "")
    line = remove_risk_bands(line, is_cumulative(columns))
    results = _read_by_columns(line, columns) if columns and len(line) > 1 else []
    if (
        not results
        and not is_cumulative(columns)
        and not _starts_outside_value_column(line, columns)
    ):
        results = _read_by_order(line)
    return [
        replace(result, loinc_codes=loinc_codes, collection_date=result.collection_date or date)
        for result in results
        if is_plausible_name(result.name)
    ]


def _remove_loinc_labels(line: Line) -> tuple[Line, tuple[str, ...]]:
    """Take "(LOINC: 718-7)" out of `line`, where it would be read as a range."""
    codes = tuple(code for cell in line for code in _LOINC_LABEL.findall(cell.text))
    cells = [replace(cell, text=_LOINC_LABEL.sub("", cell.text)) for cell in line]
    return [cell for cell in cells if cell.text], codes[:1]


def _remove_leading_date(line: Line) -> tuple[Line, str]:
    """Take out the date that a medical record prints directly before or after a test's name."""
    for cell in line[:-1][:2]:
        if DATE_PATTERN.fullmatch(cell.text):
            return [other for other in line if other is not cell], cell.text
        if _NUMBER_WORD.search(cell.text):
            break
    return line, ""


def _read_by_columns(line: Line, columns: list[Column]) -> list[TextRow]:
    cells = [(find_column(columns, cell), cell.text) for cell in line]
    values = {
        index: (column, value)
        for index, (column, text) in enumerate(cells)
        if column.role is ColumnRole.VALUE and _is_value(value := text.lstrip(": "))
    }
    if not values:
        return []
    name_parts, details, bounds = [], [], []
    for index, (column, text) in enumerate(cells):
        if column.role in (ColumnRole.RANGE_LOW, ColumnRole.RANGE_HIGH):
            bounds.append(text)
        elif index in values or _is_skipped_cell(column, text, index):
            continue
        elif index < min(values) and _is_name_cell(column, text, index):
            name_parts.append(text)
        else:
            details.append(text)
    details.append(" to ".join(bounds) if len(bounds) == 2 else "")

    is_dated = all(column.date for column, _ in values.values())
    results = []
    for column, text in list(values.values())[: None if is_dated else 1]:
        if result := build_result(name_parts, text, [*details, column.unit]):
            results.append(replace(result, collection_date=column.date))
    return [
        result
        for result in results
        if has_evidence(result, is_in_value_column=True, is_separated=True)
        and not _is_one_of_several_numbers(result, details)
    ]


def _is_value(text: str) -> bool:
    return bool(NUMERIC_VALUE.match(text) or TEXT_VALUE.match(text))


def _is_skipped_cell(column: Column, text: str, index: int) -> bool:
    """A long name can reach into the next column, so a first cell with letters is kept."""
    is_long_name = index == 0 and re.search(r"[^\W\d_]", text) and not DATE_PATTERN.search(text)
    return column.role in _SKIPPED_ROLES and not is_long_name


def _is_name_cell(column: Column, text: str, index: int) -> bool:
    if column.role in (ColumnRole.UNIT, ColumnRole.RANGE, ColumnRole.FLAG):
        return index == 0 and not is_unit(text)
    return index == 0 or bool(split_flags(text)[1])


def _is_one_of_several_numbers(result: TextRow, details: list[str]) -> bool:
    """Tell whether a value without a unit stands beside another, as in a chromatogram's table."""
    if result.unit or not any(map(_BARE_NUMBER.fullmatch, details)):
        return False
    marker = match_by_name(result.name)
    return marker is None or not can_convert(marker, result.unit)


def _starts_outside_value_column(line: Line, columns: list[Column]) -> bool:
    """Tell whether the first number in `line` is in a column that is never the result."""
    if not columns or not line:
        return False
    # A line that starts within the range column continues a range, as in "8 pm: <50%".
    heading = find_column(columns, line[0]).heading
    if line[0].left >= heading.left - heading.height and _is_under_range_heading(line[0], columns):
        return True
    first_number = next((cell for cell in line[1:] if NUMERIC_VALUE.match(cell.text)), None)
    if first_number is None:
        return False
    is_ignored = find_column(columns, first_number).role is ColumnRole.IGNORED
    return is_ignored or _is_under_range_heading(first_number, columns)


def _is_under_range_heading(cell: Box, columns: list[Column]) -> bool:
    column = find_column(columns, cell)
    return column.role is ColumnRole.RANGE and cell.right > column.heading.left


def _read_by_order(line: Line) -> list[TextRow]:
    """Read "name, value, then unit and range in any order", at the first number that fits."""
    text = _CELL_BREAK.join(cell.text for cell in line)
    text = _PREVIOUS_RESULT.sub(r"\g<current>", FOOTNOTE.sub("", text))
    for boundary in islice(_VALUE_START.finditer(text), MAX_VALUE_CANDIDATE_COUNT):
        name, remainder = text[: boundary.start()], text[boundary.end() :]
        if re.search(r"(?:\t|: )[0-9<>]|[-–<>=]$", name):
            break
        # A number in parentheses, as in "Cortisol (08:00)", is part of the name.
        if re.search(r"\([^)\t]*$", name + boundary[0]):
            continue
        value, *details = remainder.split(_CELL_BREAK)
        is_separated = boundary[0] != " " or name.endswith(":")
        if not NUMERIC_VALUE.match(value) or (not is_separated and is_sentence_continuation(value)):
            continue
        result = build_result(name.split(_CELL_BREAK), value, details)
        if result is None:
            continue
        if _is_one_of_several_numbers(result, details):
            break
        # In "Vitamin B 12 412", the first number is part of the name and not a digit group.
        if " " in result.value and not is_separated and not match_by_name(result.name):
            continue
        is_tabular = (
            (is_separated and len(line) > 2)
            or _has_only_result_parts(result, remainder)
            or (name.endswith(":") and _has_unreadable_unit(result))
        )
        # A colon after the name marks the value as surely as a column does.
        is_labelled = boundary[0].startswith(":") and not result.unit and result.value[0].isdigit()
        if _is_capped_egfr(result, remainder) or (
            is_tabular
            and has_evidence(result, is_in_value_column=is_labelled, is_separated=is_separated)
        ):
            return [result]
    return []


def _has_unreadable_unit(result: TextRow) -> bool:
    """Tell whether a marker has an exact value and a range, with a garbled "/µL" between them."""
    is_garbled = not result.unit and result.reference_range.startswith("/")
    return is_garbled and result.value[0].isdigit() and match_by_name(result.name) is not None


def _is_capped_egfr(result: TextRow, remainder: str) -> bool:
    """Tell whether the line is only "Estimated GFR >90", which UK labs print without a range."""
    marker = match_by_name(result.name, result.unit)
    ends_after_unit = remainder.split() == f"{result.value} {result.unit}".split()
    # Interpretation notes use the bare abbreviation.
    is_full_name = " " in result.name
    return bool(marker and marker.code == "egfr") and ends_after_unit and is_full_name


def _has_only_result_parts(result: TextRow, remainder: str) -> bool:
    """Tell whether only flags and a range follow the value up to its unit, unlike in prose."""
    match = NUMERIC_VALUE.match(" ".join(remainder.split()))
    suffix = RANGE_LABEL.sub(" ", RANGE_PATTERN.sub(" ", match["suffix"])) if match else ""
    rest = split_flags(suffix)[1].lstrip("([ )]")
    return not rest or (bool(result.unit) and rest.startswith(result.unit.split()[0]))
