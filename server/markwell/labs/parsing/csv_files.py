"""The parser of CSV files, as people and spreadsheets save them."""

import csv
import io
import re
from collections.abc import Iterator
from dataclasses import replace
from itertools import chain, islice

from markwell.labs.parsing.columns import ColumnRole
from markwell.labs.parsing.csv_header import Header, build_header
from markwell.labs.parsing.csv_layouts import RowReader, select_row_reader
from markwell.labs.parsing.dates import detect_date_order
from markwell.labs.parsing.errors import FailureCause, UnreadableFileError
from markwell.labs.parsing.labelled_dates import (
    DateKind,
    find_earliest_date,
    find_labelled_dates,
    select_dates,
)
from markwell.labs.parsing.limits import MAX_RESULT_COUNT, check_result_count, clean_text
from markwell.labs.parsing.report import ParsedReport, ReportedPatient
from markwell.labs.parsing.specimens import classify_specimen, infer_specimen
from markwell.labs.parsing.text_rows import TextRow, convert_text_rows
from markwell.results.observations import Specimen

DELIMITERS = ",;\t|"
MAX_TITLE_ROW_COUNT = 40
SAMPLE_ROW_COUNT = 40
MAX_CELL_COUNT = 25 * MAX_RESULT_COUNT
MAX_COLUMN_COUNT = 500

_MISSING_VALUE = re.compile(r"[-–—.?]*|#?n/?a|null|none|nan|pending|not done", re.IGNORECASE)


def parse_csv(text: str) -> ParsedReport:
    for delimiter in DELIMITERS:
        rows = _iterate_rows(text, delimiter)
        first_rows = list(islice(rows, MAX_TITLE_ROW_COUNT + SAMPLE_ROW_COUNT))
        for index, row in enumerate(first_rows[:MAX_TITLE_ROW_COUNT]):
            body_rows = first_rows[index + 1 :]
            header = build_header(row, body_rows[:SAMPLE_ROW_COUNT])
            if len(row) > 1 and (read_row := select_row_reader(header)):
                return _read_table(header, read_row, first_rows[:index], chain(body_rows, rows))
    raise UnreadableFileError(
        FailureCause.UNSUPPORTED_FORMAT,
        "The file is not PDF, FHIR JSON, HL7 v2, or UTF-8 CSV with a header row that names a "
        "test column and a result or date column.",
    )


def _iterate_rows(text: str, delimiter: str) -> Iterator[list[str]]:
    reader = csv.reader(io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True)
    cell_count = 0
    try:
        for row in reader:
            cell_count += max(len(row), 1)
            if cell_count > MAX_CELL_COUNT or len(row) > MAX_COLUMN_COUNT:
                raise UnreadableFileError(
                    FailureCause.TOO_MANY_RESULTS,
                    f"The file has more than {MAX_CELL_COUNT} cells or {MAX_COLUMN_COUNT} columns.",
                )
            # A leading apostrophe is how a spreadsheet marks a cell as text.
            cells = [clean_text(cell).removeprefix("'") for cell in row]
            if any(cells):
                yield cells
    except csv.Error as error:
        raise UnreadableFileError(
            FailureCause.MALFORMED_FILE, f"Line {reader.line_num} is not valid CSV: {error}."
        ) from error


def _read_table(
    header: Header, read_row: RowReader, title_rows: list[list[str]], rows: Iterator[list[str]]
) -> ParsedReport:
    title_dates: dict[DateKind, str] = {}
    for row in title_rows:
        title_dates = find_labelled_dates(row) | title_dates

    results: list[TextRow] = []
    patients: dict[str, None] = {}
    section_specimen: Specimen | None = None
    for row in rows:
        if row == header.cells or row[0].startswith("#"):
            continue
        _check_row_width(header, row)
        # A row with one filled cell is a section heading, such as "Urinalysis".
        if sum(map(bool, row)) == 1:
            section_specimen = classify_specimen("".join(row))
        for result in read_row(row):
            if result.name and not _MISSING_VALUE.fullmatch(result.value):
                if section_specimen:
                    section_specimen = infer_specimen(result.name, result.unit) or section_specimen
                results.append(replace(result, specimen=result.specimen or section_specimen))
                patients[header.get_cell(row, ColumnRole.PATIENT)] = None
        check_result_count(len(results))

    return ParsedReport(
        rows=convert_text_rows(
            _apply_title_dates(results, title_dates), [*header.cells, *title_dates.values()]
        ),
        patients=[ReportedPatient((patient,)) for patient in patients if patient],
    )


def _apply_title_dates(results: list[TextRow], title_dates: dict[DateKind, str]) -> list[TextRow]:
    row_dates = {result.collection_date for result in results}
    order = detect_date_order([*row_dates, *title_dates.values()])
    earliest_date = find_earliest_date([*row_dates, title_dates.get(DateKind.RECEIPT, "")], order)
    title_date, issue_date = select_dates(title_dates, earliest_date, order)
    return [
        replace(result, collection_date=result.collection_date or title_date, issue_date=issue_date)
        for result in results
    ]


def _check_row_width(header: Header, row: list[str]) -> None:
    """Refuse a row whose cells are shifted, as by an unquoted "4,9" in a comma-separated file."""
    if any(row[len(header.cells) :]):
        raise UnreadableFileError(
            FailureCause.MALFORMED_FILE,
            f'The row that starts with "{", ".join(row[:3])}" has more cells than the header. '
            "Quote each cell that contains the delimiter.",
        )
