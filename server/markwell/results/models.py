"""Reports, their results, and the stored response for each draw date."""

from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Double, ForeignKey, Index, Text, UniqueConstraint, and_, literal_column, text
from sqlalchemy.orm import Mapped, mapped_column

from markwell.database import CreatedAt, Model, PrimaryKey, UserId
from markwell.results.flags import Flag
from markwell.results.observations import Comparator, ResultStatus, Specimen


class ReportSource(StrEnum):
    LAB = "lab"
    IMPORT = "import"
    MANUAL = "manual"


class ResultSource(StrEnum):
    LAB = "lab"
    IMPORT = "import"
    MANUAL = "manual"
    CALCULATED = "calculated"


class LabReport(Model):
    """One delivery, imported file or manual entry. It may span several draw dates."""

    __tablename__ = "lab_reports"
    __table_args__ = (UniqueConstraint("user_id", "content_hash"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId]
    source: Mapped[ReportSource]
    lab_name: Mapped[str | None]
    title: Mapped[str | None]
    content_hash: Mapped[str]
    order_id: Mapped[UUID | None]
    file_name: Mapped[str | None]
    pdf_path: Mapped[str | None]
    created_at: Mapped[CreatedAt]


class Result(Model):
    """An observation as reported, with its interpretation. Filter reads by `IS_CURRENT_RESULT`."""

    __tablename__ = "results"
    __table_args__ = (
        Index(None, "user_id", "marker_code", "collected_on"),
        Index(
            "ix_results_flagged",
            "user_id",
            postgresql_where=text("flag IN ('low', 'high') OR is_critical"),
        ),
        Index(None, "superseded_by_id", postgresql_where=text("superseded_by_id IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId]
    # Null for a calculated result.
    report_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("lab_reports.id", ondelete="CASCADE"), index=True
    )
    source: Mapped[ResultSource]
    superseded_by_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("results.id", ondelete="SET NULL", deferrable=True, initially="DEFERRED")
    )
    was_pregnant: Mapped[bool]
    # A critical value that the member must acknowledge, as opposed to an old imported one.
    is_urgent: Mapped[bool]
    acknowledged_at: Mapped[datetime | None]

    # The fields of `Observation`.
    name: Mapped[str]
    loinc_codes: Mapped[list[str]]
    selected_marker_code: Mapped[str | None]
    specimen: Mapped[Specimen | None]
    reported_value: Mapped[float | None] = mapped_column(Double)
    comparator: Mapped[Comparator | None]
    text_value: Mapped[str | None]
    raw_value: Mapped[str]
    raw_unit: Mapped[str | None]
    ucum_unit: Mapped[str | None]
    lab_range: Mapped[dict[str, Any] | None]
    is_lab_critical: Mapped[bool]
    status: Mapped[ResultStatus]
    identifier: Mapped[str | None]
    collected_on: Mapped[date]
    collected_at: Mapped[datetime | None]

    # The fields of `Interpretation`.
    marker_code: Mapped[str | None]
    # In the catalogue's unit. Null for text, an unknown analyte or an unknown unit.
    value: Mapped[float | None] = mapped_column(Double)
    # The unit of the bounds, and of `value` or else `reported_value`.
    unit: Mapped[str | None]
    ref_low: Mapped[float | None] = mapped_column(Double)
    ref_high: Mapped[float | None] = mapped_column(Double)
    is_low_inclusive: Mapped[bool]
    is_high_inclusive: Mapped[bool]
    is_catalogue_range: Mapped[bool]
    flag: Mapped[Flag | None]
    is_critical: Mapped[bool]


# These values are inline SQL, so that a prepared statement keeps its plan and its partial index.
CANCELLED_STATUS = literal_column("'cancelled'", Text)
IS_CURRENT_RESULT = and_(Result.superseded_by_id.is_(None), Result.status != CANCELLED_STATUS)
IS_FLAGGED_RESULT = Result.flag.in_([literal_column("'low'"), literal_column("'high'")]) | (
    Result.is_critical
)


class Draw(Model):
    """The responses for one collection date, in the member's units. Rebuilt from `Result`."""

    __tablename__ = "draws"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    collected_on: Mapped[date] = mapped_column(primary_key=True)
    summary: Mapped[dict[str, Any]]
    # Serialized once at write time, so a read costs the same for 5 results as for 100.
    detail_json: Mapped[str]
