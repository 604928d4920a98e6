"""The `flask labs parse` command, which needs no database."""

from datetime import date, datetime
from typing import BinaryIO

import click

from markwell.labs.parsing.errors import UnreadableFileError
from markwell.labs.parsing.files import parse_file
from markwell.labs.parsing.limits import MAX_FILE_BYTES
from markwell.labs.parsing.report import ParsedRow
from markwell.labs.questions import Question, list_questions
from markwell.results.flags import Flag
from markwell.results.interpretation import interpret_observation
from markwell.results.observations import Comparator, ResultStatus
from markwell.schemas import ApiModel


class PrintedResult(ApiModel):
    marker_code: str | None
    name: str
    value: float | None
    unit: str | None
    ref_low: float | None
    ref_high: float | None
    comparator: Comparator | None
    raw_value: str
    raw_unit: str | None
    flag: Flag | None
    is_critical: bool
    collected_at: datetime | date | None
    questions: list[Question]
    value_options: tuple[float, ...]
    date_options: tuple[date, ...]


class PrintedReport(ApiModel):
    results: list[PrintedResult]
    unmatched_results: list[PrintedResult]
    scanned_page_numbers: tuple[int, ...]


@click.command("parse", short_help="Print the results in a lab file as JSON.")
@click.argument("file", type=click.File("rb"))
def print_parsed_file(file: BinaryIO) -> None:
    """Print the results in FILE (PDF, CSV, FHIR or HL7 v2) as JSON."""
    try:
        parsed_report = parse_file(file.read(MAX_FILE_BYTES + 1))
    except UnreadableFileError as error:
        raise click.ClickException(str(error)) from error

    report = PrintedReport(
        results=[], unmatched_results=[], scanned_page_numbers=parsed_report.scanned_page_numbers
    )
    for row in parsed_report.rows:
        if row.observation.status is not ResultStatus.CANCELLED:
            result = _describe_row(row)
            is_matched = result.marker_code is not None and result.value is not None
            (report.results if is_matched else report.unmatched_results).append(result)
    click.echo(report.model_dump_json(indent=2))


def _describe_row(row: ParsedRow) -> PrintedResult:
    observation = row.observation
    interpretation = interpret_observation(observation)
    return PrintedResult(
        marker_code=interpretation.marker_code,
        name=observation.name,
        value=interpretation.value,
        unit=interpretation.unit,
        ref_low=interpretation.ref_low,
        ref_high=interpretation.ref_high,
        comparator=observation.comparator,
        raw_value=observation.raw_value,
        raw_unit=observation.raw_unit,
        flag=interpretation.flag,
        is_critical=interpretation.is_critical,
        collected_at=observation.collected_at or observation.collected_on,
        questions=list_questions(row, interpretation),
        value_options=row.value_options,
        date_options=row.date_options,
    )
