"""Lists, corrects and deletes the reports that a member added. The caller commits."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.orm import aliased

from markwell.database import db, run_after_commit
from markwell.errors import NotFoundError
from markwell.results.columns import restore_observation
from markwell.results.critical_values import (
    list_urgent_measurements,
    raise_critical_alerts,
    transfer_alerts,
)
from markwell.results.members import lock_member
from markwell.results.models import LabReport, ReportSource, Result
from markwell.results.observations import Observation, ResultStatus
from markwell.results.recomputation import propagate_changes
from markwell.results.reports import StoredReport, get_report
from markwell.results.result_batches import prepare_batch, write_batch
from markwell.results.schemas import ImportedReportItem
from markwell.services import get_services


def list_imported_reports(user_id: UUID) -> list[ImportedReportItem]:
    """Return the member's imports and manual entries, the most recently added first."""
    rows = db.session.execute(
        select(
            LabReport.id,
            LabReport.source,
            LabReport.lab_name,
            LabReport.file_name,
            LabReport.created_at,
            func.count(Result.id).label("result_count"),
            func.min(Result.collected_on).label("first_collected_on"),
            func.max(Result.collected_on).label("last_collected_on"),
        )
        .outerjoin(Result)
        .where(LabReport.user_id == user_id, LabReport.source != ReportSource.LAB)
        .group_by(LabReport.id)
        .order_by(LabReport.created_at.desc())
    )
    return [ImportedReportItem.model_validate(row) for row in rows]


def get_imported_report(user_id: UUID, report_id: UUID) -> LabReport:
    report = get_report(user_id, report_id)
    if report.source is ReportSource.LAB:
        raise NotFoundError("imported report")
    return report


def get_imported_observations(user_id: UUID, report_id: UUID) -> list[Observation]:
    report = get_imported_report(user_id, report_id)
    results = db.session.scalars(
        select(Result)
        .where(Result.report_id == report.id, Result.status != ResultStatus.CANCELLED)
        .order_by(Result.collected_on, Result.name)
    )
    return [restore_observation(result) for result in results]


def replace_imported_report(
    user_id: UUID, report_id: UUID, observations: Sequence[Observation], lab_name: str | None
) -> StoredReport:
    """Replace the report's results with `observations`."""
    member = lock_member(user_id)
    report = get_imported_report(user_id, report_id)
    earlier_urgent_results = list_urgent_measurements(report)
    removed_dates, removed_codes = _delete_results(report)
    report.lab_name = lab_name
    batch = prepare_batch(member, report, observations)
    write_batch(batch)
    new_urgent_ids = transfer_alerts(earlier_urgent_results, list_urgent_measurements(report))
    propagate_changes(member, removed_dates | batch.draw_dates, removed_codes | batch.marker_codes)
    if new_urgent_ids:
        raise_critical_alerts(member, report, new_urgent_ids)
    return StoredReport(report.id, is_duplicate=False, result_count=len(batch.rows))


def delete_imported_report(user_id: UUID, report_id: UUID) -> None:
    member = lock_member(user_id)
    report = get_imported_report(user_id, report_id)
    removed_dates, removed_codes = _delete_results(report)
    db.session.delete(report)
    propagate_changes(member, removed_dates, removed_codes)
    if pdf_path := report.pdf_path:
        storage = get_services().storage
        run_after_commit(lambda: storage.delete_path(pdf_path))


def _delete_results(report: LabReport) -> tuple[set[date], set[str | None]]:
    """Delete the report's results. Return the dates and markers whose current results change."""
    removed = aliased(Result)
    # What a removed result replaced passes to its own successor, or becomes current again.
    restored = db.session.execute(
        update(Result)
        .where(Result.superseded_by_id == removed.id, removed.report_id == report.id)
        .values(superseded_by_id=removed.superseded_by_id)
        .returning(Result.collected_on, Result.marker_code),
        execution_options={"synchronize_session": "fetch"},
    ).all()
    deleted = db.session.execute(
        delete(Result)
        .where(Result.report_id == report.id)
        .returning(Result.collected_on, Result.marker_code)
    ).all()
    affected = [*restored, *deleted]
    return {row.collected_on for row in affected}, {row.marker_code for row in affected}
