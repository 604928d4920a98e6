"""Stores reports. Nothing here commits: the caller owns the transaction."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import select, update

from markwell.database import db
from markwell.errors import ApiError, NotFoundError
from markwell.notifications.models import NotificationKind
from markwell.notifications.service import create_notification
from markwell.results.critical_values import raise_critical_alerts
from markwell.results.draws import rebuild_draws
from markwell.results.members import Member, lock_member
from markwell.results.models import LabReport, ReportSource, Result
from markwell.results.observations import Observation
from markwell.results.recomputation import propagate_changes
from markwell.results.result_batches import ResultBatch, prepare_batch, write_batch
from markwell.services import get_services
from markwell.storage import build_member_path


@dataclass(frozen=True, slots=True, kw_only=True)
class IncomingReport:
    source: ReportSource
    lab_name: str | None
    content_hash: str
    observations: Sequence[Observation]
    # The panel's name, such as "Baseline panel".
    title: str | None = None
    order_id: UUID | None = None
    file_name: str | None = None
    pdf: bytes | None = None


@dataclass(frozen=True, slots=True)
class StoredReport:
    """For a duplicate, `report_id` is the earlier report and `result_count` is 0."""

    report_id: UUID
    is_duplicate: bool
    result_count: int


def store_report(user_id: UUID, incoming: IncomingReport) -> StoredReport:
    """Store the results that are new, apply corrections and raise any critical alert."""
    member = lock_member(user_id)
    if report_id := find_report_id(user_id, incoming.content_hash):
        return StoredReport(report_id, is_duplicate=True, result_count=0)

    report = LabReport(
        id=uuid4(),
        user_id=user_id,
        source=incoming.source,
        lab_name=incoming.lab_name,
        title=incoming.title,
        content_hash=incoming.content_hash,
        order_id=incoming.order_id,
        file_name=incoming.file_name,
    )
    is_from_lab = incoming.source is ReportSource.LAB
    batch = prepare_batch(member, report, incoming.observations)
    if not batch.rows:
        return _store_repeat(member, batch, incoming.pdf if is_from_lab else None)

    if incoming.pdf:
        _attach_pdf(report, incoming.pdf)
    db.session.add(report)
    db.session.flush()
    if is_from_lab and batch.repeated:
        # A corrected report repeats its unchanged results, and its PDF now covers them.
        repeated_ids = [result.id for result in batch.repeated if result.superseded_by_id is None]
        db.session.execute(
            update(Result).where(Result.id.in_(repeated_ids)).values(report_id=report.id)
        )
    write_batch(batch)
    propagate_changes(member, batch.draw_dates, batch.marker_codes, report)

    if batch.urgent_ids:
        raise_critical_alerts(member, report, batch.urgent_ids)
    elif is_from_lab:
        create_notification(user_id, NotificationKind.RESULTS_READY, report.id)
    return StoredReport(report.id, is_duplicate=False, result_count=len(batch.rows))


def find_report_id(user_id: UUID, content_hash: str) -> UUID | None:
    return db.session.scalar(
        select(LabReport.id).where(
            LabReport.user_id == user_id, LabReport.content_hash == content_hash
        )
    )


def get_report(user_id: UUID, report_id: UUID) -> LabReport:
    report = db.session.get(LabReport, report_id)
    if report is None or report.user_id != user_id:
        raise NotFoundError("report")
    return report


def read_original_pdf(user_id: UUID, report_id: UUID) -> bytes:
    pdf_path = get_report(user_id, report_id).pdf_path
    if pdf_path is None:
        raise NotFoundError("PDF")
    return get_services().storage.read_bytes(pdf_path)


def _store_repeat(member: Member, batch: ResultBatch, pdf: bytes | None) -> StoredReport:
    """Handle a report with no new result. A lab may send the PDF in a later delivery."""
    if not batch.repeated or batch.repeated[0].report_id is None:
        raise ApiError(422, "no_results", "The report contains no result to store.")
    original = get_report(member.user_id, batch.repeated[0].report_id)
    if pdf and original.pdf_path is None:
        _attach_pdf(original, pdf)
        rebuild_draws(member, since=min(batch.draw_dates))
    return StoredReport(original.id, is_duplicate=True, result_count=0)


def _attach_pdf(report: LabReport, pdf: bytes) -> None:
    report.pdf_path = build_member_path(report.user_id, "reports", f"{report.id}.pdf")
    get_services().storage.write_bytes(report.pdf_path, pdf)
