"""The parser of PDFs that have a text layer."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, field, replace
from itertools import product

from markwell.biomarkers.matching import match_by_name
from markwell.biomarkers.units import normalize_unit
from markwell.labs.parsing.dates import DATE_PATTERN, detect_date_order, parse_date
from markwell.labs.parsing.flags import is_critical_flag
from markwell.labs.parsing.labelled_dates import DateKind, find_labelled_dates, select_dates
from markwell.labs.parsing.pdf_cards import read_cards, remove_badges
from markwell.labs.parsing.pdf_headers import Column, merge_headers, read_header, split_side_by_side
from markwell.labs.parsing.pdf_rows import read_results
from markwell.labs.parsing.pdf_splitting import split_differential_row, split_labelled_cells
from markwell.labs.parsing.pdf_text import Line, extract_pages, join_text
from markwell.labs.parsing.pdf_wrapping import complete_result, join_wrapped_units
from markwell.labs.parsing.report import ParsedReport, ReportedPatient
from markwell.labs.parsing.specimens import classify_specimen, is_blood_only_test
from markwell.labs.parsing.text_rows import TextRow, convert_text_rows
from markwell.results.observations import Specimen

MAX_HEADING_WORD_COUNT = 8

_SPECIMEN_LABEL = re.compile(r"(?:specimen|sample)(?: type)? ?: ?(.{0,30})", re.IGNORECASE)
_BLOOD_PANEL = re.compile(
    r"h(?:a?e)mat|h(?:a?e)mogram|cbc|fbc|lipid|thyroid|liver|hepatic|kidney|renal|metabolic|"
    r"electrolyte|iron|vitamin|hormon|endocrin|diabet|sedimentation|esr|serolog|immuno|coagul|(?:bio)?chemistry$",
    re.IGNORECASE,
)


@dataclass(slots=True)
class _Context:
    """What the lines read so far say about the next result."""

    dates: dict[DateKind, str]
    columns: list[Column] = field(default_factory=list)
    specimen: Specimen | None = None


def parse_pdf(content: bytes) -> ParsedReport:
    return read_report(extract_pages(content))


def read_report(extracted_pages: list[list[Line]]) -> ParsedReport:
    pages = [join_wrapped_units(remove_badges(lines)) for lines in extracted_pages]
    first_dates: dict[DateKind, str] = {}
    for lines in pages:
        for index in range(len(lines)):
            first_dates = _find_dates(lines, index) | first_dates

    context = _Context(dict(first_dates))
    results = [result for lines in pages for result in _read_page(lines, context)]
    texts = [join_text(line) for lines in pages for line in lines]
    birth_dates = parse_date(first_dates.get(DateKind.BIRTH, ""), detect_date_order(texts))
    return ParsedReport(
        rows=convert_text_rows(_remove_repeats(results), texts),
        patients=[ReportedPatient(date_of_birth=birth_dates[0])] if len(birth_dates) == 1 else [],
    )


def _read_page(lines: list[Line], context: _Context) -> Iterator[TextRow]:
    for index, line in enumerate(lines):
        if (columns := read_header(line)) is not None:
            context.columns = merge_headers(context.columns, columns)
            continue
        results = _read_results_at(lines, index, context.columns)
        if not results:
            context.dates.update(_find_dates(lines, index))
            context.specimen = _update_specimen(context.specimen, line)

        collection_date, issue_date = select_dates(context.dates)
        for result in results:
            if is_blood_only_test(result.name, result.unit):
                context.specimen = Specimen.BLOOD
            yield replace(
                result,
                collection_date=result.collection_date or collection_date,
                issue_date=issue_date,
                specimen=result.specimen or context.specimen,
            )


def _read_results_at(lines: list[Line], index: int, columns: list[Column]) -> list[TextRow]:
    line = lines[index]
    results = _read_line(line, columns)
    if not results:
        cards = list(read_cards(lines, index))
        return cards if cards and _get_text_line(lines, index - 1, columns) else []

    above, below = (_get_text_line(lines, index + step, columns) for step in (-1, 1))
    specimen = _find_own_specimen(line, below)
    completed_results = (complete_result(result, line, above, below) for result in results)
    return [replace(result, specimen=specimen) for result in completed_results if result.name]


def _read_line(line: Line, columns: list[Column]) -> list[TextRow]:
    if parts := split_differential_row(line):
        return [result for part in parts for result in read_results(part, [])]
    return [
        result
        for table_columns, cells in split_side_by_side(columns, line)
        for part in split_labelled_cells(cells)
        for result in read_results(part, table_columns)
    ]


def _get_text_line(lines: list[Line], index: int, columns: list[Column]) -> Line | None:
    """Return the line at `index` unless it is a header, a result or off the page."""
    if not 0 <= index < len(lines):
        return None
    line = lines[index]
    return None if read_header(line) is not None or _read_line(line, columns) else line


def _find_dates(lines: list[Line], index: int) -> dict[DateKind, str]:
    """Find the dates of one line, whose labels are beside them or directly above them."""
    dates = find_labelled_dates([cell.text for cell in lines[index]])
    if dates or index == 0:
        return dates
    for cell, label in product(lines[index], lines[index - 1]):
        is_above = label.left < cell.right and cell.left < label.right
        if is_above and DATE_PATTERN.match(cell.text) and not re.search(r"[0-9]", label.text):
            dates = find_labelled_dates([label.text, cell.text]) | dates
    return dates


def _update_specimen(specimen: Specimen | None, line: Line) -> Specimen | None:
    """Return the specimen that applies after `line`, which may be a heading or a label."""
    text = join_text(line)
    if label := _SPECIMEN_LABEL.search(text):
        return _classify_single_specimen(label[1], specimen)
    is_heading = len(text.split()) <= MAX_HEADING_WORD_COUNT and not text.endswith(".")
    if not is_heading or len(line) > 2 or text[0].islower():
        return specimen
    if len(line) == 2 and not re.search(r"sample|specimen", text, re.IGNORECASE):
        return specimen
    return _classify_single_specimen(text, None if _BLOOD_PANEL.search(text) else specimen)


def _classify_single_specimen(text: str, default: Specimen | None) -> Specimen | None:
    """Classify `text`. One that names two specimens, such as "Serum, urine", settles nothing."""
    if classify_specimen(text) is None:
        return default
    specimens = {classify_specimen(word) for word in text.split()} - {None}
    return specimens.pop() if len(specimens) == 1 else None


def _find_own_specimen(line: Line, below: Line | None) -> Specimen | None:
    """Return the specimen in the small print under a result."""
    if below is None or below[0].height >= line[0].height:
        return None
    label = _SPECIMEN_LABEL.match(below[0].text)
    return classify_specimen(label[1]) if label else None


def _remove_repeats(results: list[TextRow]) -> list[TextRow]:
    """Merge the rows that a summary page repeats, often under another name or without a range."""
    unique_results: dict[tuple[object, ...], TextRow] = {}
    for result in results:
        key = (
            match_by_name(result.name, result.unit) or (result.name.lower(), result.unit),
            result.value,
            parse_date(result.collection_date),
            result.specimen or Specimen.BLOOD,
        )
        unique_results[key] = _merge_repeat(unique_results.get(key, result), result)
    return list(unique_results.values())


def _merge_repeat(earlier: TextRow, later: TextRow) -> TextRow:
    return replace(
        earlier,
        unit=earlier.unit if normalize_unit(earlier.unit) else later.unit or earlier.unit,
        reference_range=earlier.reference_range or later.reference_range,
        flag=earlier.flag if is_critical_flag(earlier.flag) else later.flag,
    )
