"""Lays out the doctor summary on at most two pages."""

from itertools import accumulate
from textwrap import shorten

from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import Flowable, Spacer

from markwell.biomarkers.catalogue import get_biomarker
from markwell.exports.doctor_summary import DoctorSummary, FlaggedResult
from markwell.exports.sparkline import build_sparkline
from markwell.phrasing import format_short_date
from markwell.profiles.choices import LabUnitSystem
from markwell.results import pdf_layout as layout
from markwell.results.display import format_date
from markwell.results.draw_pdf import (
    CATALOGUE_RANGE_NOTE,
    ORIGIN_LABELS,
    ORIGIN_NOTE,
    get_flag_label,
    get_flag_style,
)
from markwell.results.pdf_layout import build_table, build_text, render_document
from markwell.results.schemas import ResultItem
from markwell.results.trends import LARGE_CHANGES

MAX_PAGE_COUNT = 2
# Limits on (result rows, characters per list), tried in order. The last fits any content.
LIMIT_STEPS = (
    (30, 2400),
    (26, 2400),
    (23, 2400),
    (20, 2400),
    (17, 1200),
    (14, 1200),
    (10, 1200),
    (10, 600),
    (8, 300),
    (4, 200),
)
MAX_CELL_LENGTH = 60
MAX_OMISSION_NOTE_LENGTH = 500

# With `keepWithNext`, a table longer than the rest of the first page would leave that page empty.
FIRST_HEADING = ParagraphStyle("first_heading", layout.HEADING, keepWithNext=False)

EARLIER_HEADINGS = ("Previous", "2 before", "3 before")
RESULT_COLUMN_SHARES = {
    "Test": 0.24,
    "Latest": 0.17,
    "Range": 0.12,
    "Trend": 0.14,
    **dict.fromkeys(EARLIER_HEADINGS, 0.11),
}
ANSWER_COLUMN_SHARES = {"Topic": 0.3, "As reported by the patient": 0.7}
UNIT_SYSTEM_LABELS = {LabUnitSystem.US: "US units", LabUnitSystem.SI: "SI units"}
TREND_NOTE = (
    "Shaded band: the latest range. † The change from the previous result exceeds the "
    "reference change value."
)


class PageNumberProbe(Flowable):
    """An invisible flowable that records the page it is drawn on."""

    page_number = 0

    def draw(self) -> None:
        self.page_number = self.canv.getPageNumber()


def render_doctor_summary(summary: DoctorSummary) -> bytes:
    for row_limit, length_limit in LIMIT_STEPS:
        probe = PageNumberProbe()
        content = [*_build_content(summary, row_limit, length_limit), probe]
        pdf = render_document("Summary for your doctor", content)
        if probe.page_number <= MAX_PAGE_COUNT:
            break
    return pdf


def _build_content(summary: DoctorSummary, row_limit: int, length_limit: int) -> list[Flowable]:
    prepared = f"Prepared {format_date(summary.prepared_on)}"
    answer_rows = [
        [build_text(label, layout.STRONG), _build_entry_list(entries, length_limit)]
        for label, entries in summary.entries_by_label.items()
    ]
    return [
        build_text(summary.identity, layout.STRONG),
        build_text(f"{prepared} · {UNIT_SYSTEM_LABELS[summary.unit_system]}", layout.MUTED),
        build_text("Allergies, conditions and medications", FIRST_HEADING),
        build_table(ANSWER_COLUMN_SHARES, answer_rows),
        build_text("Results out of range", layout.HEADING),
        build_text(_describe_counts(summary)),
        *_build_results(summary.flagged_results, row_limit),
        Spacer(0, 10),
        build_text(ORIGIN_NOTE, layout.MUTED),
    ]


def _build_entry_list(entries: list[str] | None, length_limit: int) -> Flowable:
    if not entries:
        return build_text("Not answered" if entries is None else "None reported", layout.MUTED)
    shown_count = sum(length <= length_limit for length in accumulate(map(len, entries)))
    text = "; ".join(entries[:shown_count])
    if omitted_count := len(entries) - shown_count:
        text += f"; and {omitted_count} more, not shown. Ask the patient for the full list."
    return build_text(text)


def _describe_counts(summary: DoctorSummary) -> str:
    if summary.latest_collected_on is None:
        return "No results are on record yet."
    flagged_count = len(summary.flagged_results)
    counts = [f"{flagged_count} out of range", f"{summary.in_range_count} in range"]
    if unflagged_count := summary.test_count - flagged_count - summary.in_range_count:
        counts.append(f"{unflagged_count} not compared with a range")
    last_draw = format_date(summary.latest_collected_on)
    return f"Latest result of each test: {', '.join(counts)}. Last draw: {last_draw}."


def _build_results(results: list[FlaggedResult], limit: int) -> list[Flowable]:
    if not results:
        return []
    shown_results = results[:limit]
    table = build_table(RESULT_COLUMN_SHARES, list(map(_build_result_row, shown_results)))
    content = [Spacer(0, 4), table, Spacer(0, 8)]
    if omitted_results := results[limit:]:
        content += [_build_omission_note(omitted_results), Spacer(0, 8)]
    if any(result.earlier for result in shown_results):
        content.append(build_text(TREND_NOTE, layout.MUTED))
    if any(result.latest.is_catalogue_range for result in shown_results):
        content.append(build_text(CATALOGUE_RANGE_NOTE, layout.MUTED))
    return content


def _build_omission_note(results: list[FlaggedResult]) -> Flowable:
    names = "; ".join(
        f"{result.latest.name} ({get_flag_label(result.latest).lower()})" for result in results
    )
    names = shorten(names, MAX_OMISSION_NOTE_LENGTH, placeholder=" …")
    return build_text(f"{len(results)} more out of range, in the app and its export: {names}")


def _build_result_row(result: FlaggedResult) -> list[Flowable | list[Flowable]]:
    item = result.latest
    name = get_biomarker(item.marker_code).name if item.marker_code else item.name
    origins = [ORIGIN_LABELS.get(item.source), ORIGIN_LABELS.get(item.status)]
    details = ", ".join(filter(None, [format_short_date(item.collected_on), *origins]))
    change_mark = " †" if item.change and item.change.significance in LARGE_CHANGES else ""
    range_mark = " *" if item.is_catalogue_range else ""
    return [
        [build_text(_truncate_text(name), layout.STRONG), build_text(details, layout.MUTED)],
        [
            build_text(_truncate_text(f"{item.value_text} {item.unit}"), get_flag_style(item)),
            build_text(get_flag_label(item) + change_mark, get_flag_style(item)),
        ],
        build_text(item.range_text + range_mark if item.range_text else "", layout.MUTED),
        build_sparkline([*result.earlier, item]) if result.earlier else build_text(""),
        *_build_earlier_cells(result.earlier),
    ]


def _build_earlier_cells(items: list[ResultItem]) -> list[list[Flowable]]:
    cells: list[list[Flowable]] = [
        [build_text(item.value_text), build_text(f"{item.collected_on:%b %Y}", layout.MUTED)]
        for item in reversed(items[-len(EARLIER_HEADINGS) :])
    ]
    return cells + [[build_text("")] for _ in EARLIER_HEADINGS[len(cells) :]]


def _truncate_text(text: str) -> str:
    return text if len(text) <= MAX_CELL_LENGTH else f"{text[: MAX_CELL_LENGTH - 1]}…"
