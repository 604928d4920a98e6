"""The table layouts of CSV files: a row per result, a column per date, or a column per marker."""

import re
from collections.abc import Callable
from dataclasses import replace

from markwell.biomarkers.matching import match_by_name
from markwell.labs.parsing.columns import ColumnRole
from markwell.labs.parsing.csv_header import Header
from markwell.labs.parsing.dates import DATE_PATTERN, parse_date
from markwell.labs.parsing.ranges import RANGE_PATTERN
from markwell.labs.parsing.specimens import classify_specimen
from markwell.labs.parsing.text_rows import LOINC_CODE, TextRow
from markwell.labs.parsing.unit_text import is_unit, split_trailing_unit

_KEY_ROLES = {ColumnRole.COLLECTION_DATE, ColumnRole.FALLBACK_DATE, ColumnRole.PATIENT}
_KEY_HEADING = re.compile(r"(?:^|[ _])id$", re.IGNORECASE)
_UNIT_HEADING = re.compile(r"(?:^|[ _])units?$", re.IGNORECASE)
# The first cell of a spreadsheet row that holds statistics or limits in place of results.
_SUMMARY_LABEL = re.compile(
    r"(?:(?:total|sum|average|avg|mean|median|min|minimum|max|maximum|low|high|lower|upper|ref|"
    r"reference|normal|optimal|range|limit|target|goal|change)\b[ .:]*)+",
    re.IGNORECASE,
)
_NON_LABORATORY_CATEGORY = re.compile(r"vital.?signs?|survey|social.?history|imaging", re.I)


RowReader = Callable[[list[str]], list[TextRow]]


def select_row_reader(header: Header) -> RowReader | None:
    """Return the reader for the rows under `header`, or None if it is not a header."""
    roles = set(header.roles)
    name_roles = {ColumnRole.NAME, ColumnRole.FALLBACK_NAME, ColumnRole.CODE}
    if ColumnRole.VALUE in roles and (roles & name_roles or header.name_indexes):
        return lambda row: _read_result_row(header, row)

    # A column under an impossible date is read too, and the member is asked for its date.
    date_indexes = [
        index
        for index, cell in enumerate(header.cells)
        if parse_date(cell) or DATE_PATTERN.fullmatch(cell)
    ]
    # A number such as 45770 is a spreadsheet's date, but only beside a known heading.
    written_date_count = sum(not header.cells[index].isdigit() for index in date_indexes)
    has_name_column = roles & name_roles or written_date_count > (1 if header.cells[0] else 0)
    if date_indexes and date_indexes[0] > 0 and has_name_column:
        return lambda row: _read_date_columns(header, date_indexes, row)

    headings = _split_headings(header)
    # "Neutrophils" is a marker only with a unit, which the member is then asked for.
    marker_indexes = [
        index
        for index, (name, unit) in enumerate(headings)
        if match_by_name(name, unit) or match_by_name(name, "%")
    ]
    has_key_column = any(map(_KEY_HEADING.search, header.cells)) or roles & _KEY_ROLES
    if len(marker_indexes) >= (1 if has_key_column else 3):
        tests = {
            index: TextRow(name=name, value="", unit=unit)
            for index, (name, unit) in enumerate(headings)
            if index in marker_indexes or (unit and header.roles[index] is None)
        }
        return lambda row: _read_marker_columns(header, tests, row)
    return None


def _split_headings(header: Header) -> list[tuple[str, str]]:
    """Return the name and unit of each column. The unit can be in a second header row."""
    first_row = header.sample_rows[0] if header.sample_rows else []
    second_headings = {index: cell.strip("()[]") for index, cell in enumerate(first_row)}
    return [
        (name, unit or (second_headings[index] if is_unit(second_headings.get(index, "")) else ""))
        for index, (name, unit) in enumerate(map(split_trailing_unit, header.cells))
    ]


def _read_result_row(header: Header, row: list[str]) -> list[TextRow]:
    if _NON_LABORATORY_CATEGORY.fullmatch(header.get_cell(row, ColumnRole.CATEGORY)):
        return []
    value = header.get_cell(row, ColumnRole.VALUE)
    comparator = header.get_cell(row, ColumnRole.COMPARATOR) if value else ""
    value_heading = header.cells[header.roles.index(ColumnRole.VALUE)]
    result = _describe_test(header, row, "")
    return [
        replace(
            result,
            value=comparator + value,
            unit=result.unit or split_trailing_unit(value_heading)[1],
            flag=" ".join(
                cell
                for role, cell in zip(header.roles, row, strict=False)
                if role is ColumnRole.FLAG
            ),
            collection_date=header.get_date(row),
        )
    ]


def _read_date_columns(header: Header, date_indexes: list[int], row: list[str]) -> list[TextRow]:
    result = _describe_test(header, row, row[0])
    return [
        replace(result, value=row[index], collection_date=header.cells[index])
        for index in date_indexes
        if index < len(row)
    ]


def _read_marker_columns(
    header: Header, tests: dict[int, TextRow], row: list[str]
) -> list[TextRow]:
    if _SUMMARY_LABEL.fullmatch(row[0]):
        return []
    collection_date = header.get_date(row)
    return [
        replace(
            tests[index],
            value=cell,
            unit=tests[index].unit or _get_adjacent_unit(header, row, index),
            collection_date=collection_date,
        )
        for index, cell in enumerate(row)
        if index in tests and cell.strip("()[]") != tests[index].unit
    ]


def _get_adjacent_unit(header: Header, row: list[str], index: int) -> str:
    """Return the cell after the marker column at `index`, if it is under "Glucose unit"."""
    unit_index = index + 1
    is_unit_column = unit_index < min(len(row), len(header.cells)) and _UNIT_HEADING.search(
        header.cells[unit_index]
    )
    return row[unit_index] if is_unit_column else ""


def _describe_test(header: Header, row: list[str], default_name: str) -> TextRow:
    """Read the cells of `row` that do not depend on the layout."""
    code = header.get_cell(row, ColumnRole.CODE)
    name, *other_names = header.list_names(row) or [default_name or code]
    panel = " ".join([header.get_cell(row, ColumnRole.CATEGORY), *other_names])
    reference_range = _read_range(header, row)
    unit = header.get_unit(row)
    if not unit:
        name, unit = split_trailing_unit(name)
    return TextRow(
        name=name,
        value="",
        unit=unit,
        reference_range=reference_range,
        loinc_codes=(code,) if LOINC_CODE.fullmatch(code) else (),
        specimen=classify_specimen(header.get_cell(row, ColumnRole.SPECIMEN) or panel),
    )


def _read_range(header: Header, row: list[str]) -> str:
    low = header.get_cell(row, ColumnRole.RANGE_LOW)
    high = header.get_cell(row, ColumnRole.RANGE_HIGH)
    has_low, has_high = (any(character.isdigit() for character in text) for text in (low, high))
    if has_low and has_high:
        return f"{low} to {high}"
    if has_low:
        return low if RANGE_PATTERN.search(low) else f">={low}"
    if has_high:
        return high if RANGE_PATTERN.search(high) else f"<={high}"
    return header.get_cell(row, ColumnRole.RANGE)
