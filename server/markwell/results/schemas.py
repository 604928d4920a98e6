"""Bodies of the results routes. Numbers and text are in the member's unit system."""

from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from markwell.results.flags import Flag
from markwell.results.models import ReportSource, ResultSource
from markwell.results.observations import Comparator, ResultStatus
from markwell.results.trends import ChangeSignificance
from markwell.schemas import ApiModel, RequestModel


class ResultChange(ApiModel):
    direction: Literal["up", "down", "unchanged"]
    amount_text: str
    previous_value_text: str
    previous_collected_on: date
    significance: ChangeSignificance | None = Field(
        description="Null when the marker's biological variation is not known."
    )
    is_improved: bool = Field(description="Back in range, or significantly closer to it.")


class ResultItem(ApiModel):
    id: UUID
    marker_code: str | None = Field(description="Null for an analyte outside the catalogue.")
    name: str
    collected_on: date
    value: float | None = Field(description="Unrounded. Null for a text result.")
    comparator: Comparator | None
    value_text: str = Field(description="Rounded, with the comparator, or the text result.")
    unit: str
    ref_low: float | None
    ref_high: float | None
    precision: int | None = Field(description="Decimal places. Null if shown as reported.")
    range_text: str | None
    is_catalogue_range: bool = Field(description="The report had no range of its own.")
    flag: Flag | None
    is_critical: bool
    is_urgent: bool = Field(description="Critical, and not an import older than 30 days.")
    has_unknown_unit: bool
    source: ResultSource
    status: ResultStatus
    change: ResultChange | None = Field(description="From the marker's previous draw.")


class DrawDocument(ApiModel):
    kind: Literal["original", "rendered"]
    name: str | None
    path: str


class DrawSummary(ApiModel):
    collected_on: date
    title: str | None
    is_imported: bool
    result_count: int
    in_range_count: int
    out_of_range_count: int = Field(description="Includes the critical results.")
    critical_count: int
    improved_count: int
    documents: list[DrawDocument]


class DrawPageQuery(RequestModel):
    cursor: date | None = None
    limit: int = Field(default=30, ge=1, le=100)


class DrawPage(ApiModel):
    items: list[DrawSummary]
    next_cursor: date | None


class ResultSection(ApiModel):
    code: str = Field(description="A body system, or `other`.")
    name: str
    results: list[ResultItem]


class DrawDetail(DrawSummary):
    sections: list[ResultSection]


class PersonalRangeItem(ApiModel):
    low: float
    high: float
    range_text: str
    based_on_count: int


class MarkerHistory(ApiModel):
    marker_code: str
    name: str
    full_name: str
    unit: str
    about: str
    meaning: str | None = Field(description="For the latest flag. Null if unflagged or critical.")
    reported_text: str | None = Field(description="The latest value as reported, if converted.")
    personal_range: PersonalRangeItem | None
    results: list[ResultItem] = Field(description="Oldest first.")


class MarkerHistoryList(ApiModel):
    items: list[MarkerHistory]


class ComparisonQuery(RequestModel):
    first: date
    second: date


class ComparisonRow(ApiModel):
    earlier: ResultItem | None
    later: ResultItem | None = Field(description="Its change is measured from `earlier`.")


class ComparisonSection(ApiModel):
    code: str
    name: str
    rows: list[ComparisonRow]


class DrawComparison(ApiModel):
    earlier_on: date
    later_on: date
    sections: list[ComparisonSection]


class UrgentResults(ApiModel):
    message: str
    items: list[ResultItem]


class HomeResults(ApiModel):
    latest_collected_on: date | None = Field(description="Null for a member without results.")
    flagged_count: int
    flagged: list[ResultItem] = Field(description="The first few of `flaggedCount`.")
    urgent: UrgentResults


class EntryUnit(ApiModel):
    code: str
    label: str


class BiomarkerItem(ApiModel):
    code: str
    name: str
    full_name: str
    system_name: str
    search_terms: list[str]
    units: list[EntryUnit] = Field(description="The member's display unit first.")


class BiomarkerList(ApiModel):
    items: list[BiomarkerItem]


class ImportedReportItem(ApiModel):
    id: UUID
    source: ReportSource
    lab_name: str | None
    file_name: str | None
    created_at: datetime
    result_count: int
    first_collected_on: date | None
    last_collected_on: date | None
