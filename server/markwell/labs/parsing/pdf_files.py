"""The parser of PDFs that have a text layer."""

from collections.abc import Iterator
from dataclasses import dataclass, replace
from itertools import takewhile

from markwell.labs.parsing.dates import DateOrder, detect_date_order, parse_date
from markwell.labs.parsing.labelled_dates import DateKind
from markwell.labs.parsing.pdf_bands import join_band_lines
from markwell.labs.parsing.pdf_cards import (
    MAX_GAUGE_LINE_COUNT,
    read_cards,
    read_tiles,
    remove_badges,
)
from markwell.labs.parsing.pdf_date_columns import extract_row_date
from markwell.labs.parsing.pdf_dates import apply_dates, assign_dates, find_earliest_other_date
from markwell.labs.parsing.pdf_evidence import VALUE_LABEL, is_complete_name
from markwell.labs.parsing.pdf_headers import (
    Column,
    join_wrapped_headers,
    merge_headers,
    read_header,
)
from markwell.labs.parsing.pdf_history import remove_previous_results
from markwell.labs.parsing.pdf_lines import Line, join_text
from markwell.labs.parsing.pdf_ranges import MAX_RANGE_LINE_COUNT, complete_range
from markwell.labs.parsing.pdf_repeats import remove_repeats, remove_thresholds
from markwell.labs.parsing.pdf_rows import read_results
from markwell.labs.parsing.pdf_side_by_side import stack_tables
from markwell.labs.parsing.pdf_specimens import find_own_specimen, update_specimen
from markwell.labs.parsing.pdf_splitting import split_at_marker_names, split_differential_row
from markwell.labs.parsing.pdf_text import extract_pages
from markwell.labs.parsing.pdf_titles import MAX_TITLE_DISTANCE, name_by_title, qualify_by_title
from markwell.labs.parsing.pdf_wrapping import (
    complete_name,
    join_unit_fields,
    join_wrapped_units,
)
from markwell.labs.parsing.report import ParsedReport, ReportedPatient
from markwell.labs.parsing.specimens import infer_specimen
from markwell.labs.parsing.text_rows import TextRow, convert_text_rows
from markwell.results.observations import Specimen


@dataclass(frozen=True, slots=True)
class _ParsedLine:
    """A line and the results that it gives without its neighbours."""

    cells: Line
    results: list[TextRow]
    is_header: bool = False

    @property
    def is_text(self) -> bool:
        return not self.results and not self.is_header


def parse_pdf(content: bytes) -> ParsedReport:
    pages, scanned_page_numbers = extract_pages(content)
    return replace(read_report(pages), scanned_page_numbers=scanned_page_numbers)


def read_report(pages: list[list[Line]]) -> ParsedReport:
    lines = [line for page in stack_tables(pages) for line in _normalize_page(page)]
    parsed_lines = list(_parse_lines(lines))
    results_by_line = [_complete_results(parsed_lines, index) for index in range(len(lines))]
    result_indexes = {index for index, results in enumerate(results_by_line) if results}
    dates_by_line = assign_dates(lines, result_indexes)
    texts = [join_text(line) for page in pages for line in page]
    order = detect_date_order(texts)
    earliest_other_date = find_earliest_other_date(lines, dates_by_line, order)
    results = [
        apply_dates(result, dates_by_line[index], earliest_other_date, order)
        for index, result in _apply_specimens(parsed_lines, results_by_line)
    ]
    return ParsedReport(
        rows=convert_text_rows(remove_repeats(remove_thresholds(results)), texts),
        patients=_list_patients(dates_by_line, order),
    )


def _normalize_page(lines: list[Line]) -> list[Line]:
    lines = remove_previous_results(join_wrapped_headers(remove_badges(lines)))
    return join_band_lines(join_unit_fields(join_wrapped_units(lines)))


def _parse_lines(lines: list[Line]) -> Iterator[_ParsedLine]:
    columns: list[Column] = []
    row_date = ""
    for line in lines:
        if (header := read_header(line)) is not None:
            # A table that continues on the next page repeats its header.
            if _list_headings(header) != _list_headings(columns):
                row_date = ""
            columns = merge_headers(columns, header)
            yield _ParsedLine(line, [], is_header=True)
            continue
        # A date column can be filled only in the first row of each draw.
        cells, own_date = extract_row_date(line, columns)
        row_date = own_date or row_date
        results = [
            replace(result, collection_date=result.collection_date or row_date)
            for result in _read_line(cells, columns)
        ]
        yield _ParsedLine(cells, results)


def _list_headings(columns: list[Column]) -> list[str]:
    return [column.heading.text for column in columns]


def _read_line(line: Line, columns: list[Column]) -> list[TextRow]:
    if parts := split_differential_row(line):
        return [result for part in parts for result in read_results(part, [])]
    return [
        result for part in split_at_marker_names(line) for result in read_results(part, columns)
    ]


def _complete_results(lines: list[_ParsedLine], index: int) -> list[TextRow]:
    """Return the results at `index`, with the parts that the neighbouring lines hold."""
    line = lines[index]
    above, below = (_get_text_line(lines, index + step) for step in (-1, 1))
    if line.is_text and above:
        gauge_lines = [item.cells for item in lines[index + 1 : index + 1 + MAX_GAUGE_LINE_COUNT]]
        return read_cards(above, line.cells, gauge_lines) or read_tiles(above, line.cells)

    titles = _list_title_candidates(lines, index)
    named_results = (
        name_by_title(result, line.cells, titles)
        if VALUE_LABEL.fullmatch(result.name)
        else complete_name(qualify_by_title(result, titles), line.cells, above, below)
        for result in line.results
    )
    specimen = find_own_specimen(line.cells, below)
    next_lines = lines[index + 1 : index + 1 + MAX_RANGE_LINE_COUNT]
    following_lines = [item.cells for item in takewhile(lambda item: item.is_text, next_lines)]
    return [
        replace(complete_range(result, line.cells, above, following_lines), specimen=specimen)
        for result in named_results
        if is_complete_name(result.name)
    ]


def _get_text_line(lines: list[_ParsedLine], index: int) -> Line | None:
    return lines[index].cells if 0 <= index < len(lines) and lines[index].is_text else None


def _list_title_candidates(lines: list[_ParsedLine], index: int) -> list[Line]:
    """Return the text lines above `index`, nearest first, up to the previous titled result."""
    candidates = []
    for line in reversed(lines[max(index - MAX_TITLE_DISTANCE, 0) : index]):
        if any(VALUE_LABEL.fullmatch(result.name) for result in line.results):
            break
        if line.is_text and any(map(str.isalpha, join_text(line.cells))):
            candidates.append(line.cells)
    return candidates


def _apply_specimens(
    lines: list[_ParsedLine], results_by_line: list[list[TextRow]]
) -> Iterator[tuple[int, TextRow]]:
    """Yield each result with the specimen of its section, and the index of its line."""
    specimen: Specimen | None = None
    for index, (line, results) in enumerate(zip(lines, results_by_line, strict=True)):
        if not results and not line.is_header:
            specimen = update_specimen(specimen, line.cells)
        for result in results:
            specimen = infer_specimen(result.name, result.unit) or specimen
            yield index, replace(result, specimen=result.specimen or specimen)


def _list_patients(
    dates_by_line: list[dict[DateKind, str]], order: DateOrder | None
) -> list[ReportedPatient]:
    """Return a patient for each distinct date of birth."""
    texts = {dates.get(DateKind.BIRTH, "") for dates in dates_by_line}
    readings = sorted({parse_date(text, order) for text in texts})
    return [ReportedPatient(date_of_birth=dates[0]) for dates in readings if len(dates) == 1]
