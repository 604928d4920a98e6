"""Renders a draw as a PDF, for reports that came without one."""

from datetime import date

from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import Flowable, Spacer

from markwell.biomarkers.catalogue import get_biomarker
from markwell.results import pdf_layout as layout
from markwell.results.display import format_date
from markwell.results.flags import Flag
from markwell.results.models import ResultSource
from markwell.results.observations import ResultStatus
from markwell.results.pdf_layout import build_table, build_text, render_document
from markwell.results.presentation import is_out_of_range
from markwell.results.schemas import DrawDetail, ResultItem

COLUMN_SHARES = {
    "Test": 0.32,
    "Result": 0.14,
    "Unit": 0.17,
    "Range": 0.14,
    "Flag": 0.1,
    "Note": 0.13,
}
FLAG_LABELS = {None: "", Flag.LOW: "Low", Flag.NORMAL: "In range", Flag.HIGH: "High"}
ORIGIN_LABELS: dict[ResultSource | ResultStatus, str] = {
    ResultSource.IMPORT: "Imported",
    ResultSource.MANUAL: "Self-entered",
    ResultSource.CALCULATED: "Calculated",
    ResultStatus.PRELIMINARY: "Preliminary",
    ResultStatus.CORRECTED: "Corrected",
}
ORIGIN_NOTE = "Prepared by Markwell from the results it holds. This is not the lab's own report."
CATALOGUE_RANGE_NOTE = "* A typical adult range, used because the report gave none."


def render_draw_pdf(draw: DrawDetail, first_name: str | None, dob: date | None) -> bytes:
    identity = [first_name, f"born {format_date(dob)}" if dob else None, draw.title]
    counts = f"{draw.in_range_count} of {draw.result_count} in range"
    content: list[Flowable] = [
        build_text(" · ".join(filter(None, identity)), layout.MUTED),
        build_text(f"{counts} · {draw.out_of_range_count} out of range", layout.STRONG),
    ]
    for section in draw.sections:
        content.append(build_text(section.name, layout.HEADING))
        content.append(build_table(COLUMN_SHARES, [_build_row(item) for item in section.results]))
    content += [Spacer(0, 12), build_text(ORIGIN_NOTE, layout.MUTED)]
    if any(_has_catalogue_range(item) for section in draw.sections for item in section.results):
        content.append(build_text(CATALOGUE_RANGE_NOTE, layout.MUTED))
    return render_document(f"Results of {format_date(draw.collected_on)}", content)


def get_flag_label(item: ResultItem) -> str:
    return "Critical" if item.is_critical else FLAG_LABELS[item.flag]


def get_flag_style(item: ResultItem) -> ParagraphStyle:
    if item.is_critical:
        return layout.DANGER
    return layout.WARNING if is_out_of_range(item) else layout.BODY


def _build_row(item: ResultItem) -> list[Flowable]:
    notes = [ORIGIN_LABELS.get(item.source), ORIGIN_LABELS.get(item.status)]
    if item.has_unknown_unit:
        notes.append("Unit not recognised")
    range_mark = " *" if _has_catalogue_range(item) else ""
    return [
        build_text(get_biomarker(item.marker_code).name if item.marker_code else item.name),
        build_text(item.value_text, get_flag_style(item)),
        build_text(item.unit, layout.MUTED),
        build_text(f"{item.range_text or ''}{range_mark}", layout.MUTED),
        build_text(get_flag_label(item), get_flag_style(item)),
        build_text(", ".join(filter(None, notes)), layout.MUTED),
    ]


def _has_catalogue_range(item: ResultItem) -> bool:
    return item.is_catalogue_range and item.range_text is not None
