"""Ingestion of the reports that the partner lab delivers."""

from dataclasses import replace

from markwell.database import db
from markwell.errors import ApiError
from markwell.labs.parsing.files import FileFormat, detect_format
from markwell.labs.parsing.report import ParsedRow
from markwell.labs.recipients import find_recipient
from markwell.labs.uploads import compute_content_hash, parse_upload
from markwell.orders.status_updates import mark_order_resulted
from markwell.results.models import ReportSource
from markwell.results.observations import Observation, ResultStatus
from markwell.results.reports import IncomingReport, StoredReport, store_report


def ingest_delivery(content: bytes) -> StoredReport:
    """Store a FHIR or HL7 v2 report and commit. A refused report stores nothing."""
    if detect_format(content) not in (FileFormat.FHIR, FileFormat.HL7_V2):
        raise ApiError(415, "unsupported_format", "The body must be FHIR R4 JSON or HL7 v2.")
    report = parse_upload(content)
    observations = [_get_observation(row) for row in report.rows if not _is_void(row)]
    recipient = find_recipient(report)
    if recipient.order:
        mark_order_resulted(recipient.order)
    stored_report = store_report(
        recipient.user_id,
        IncomingReport(
            source=ReportSource.LAB,
            lab_name=report.lab_name,
            title=report.title,
            content_hash=compute_content_hash(content),
            observations=observations,
            order_id=recipient.order.id if recipient.order else None,
            pdf=report.pdf,
        ),
    )
    db.session.commit()
    return stored_report


def _is_void(row: ParsedRow) -> bool:
    """Tell whether `row` is a cancelled test that was never collected."""
    observation = row.observation
    return observation.status is ResultStatus.CANCELLED and observation.collected_on is None


def _get_observation(row: ParsedRow) -> Observation:
    """No member reviews a delivery, so an ambiguous number is stored as text."""
    if row.value_options:
        return replace(row.observation, text_value=row.observation.raw_value, comparator=None)
    return row.observation
