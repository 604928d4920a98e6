"""A member's imports: the draft to review, then saving, correcting and deleting."""

from dataclasses import replace
from datetime import date
from threading import BoundedSemaphore
from uuid import UUID

from markwell.auth.principal import Principal
from markwell.database import db, release_connection
from markwell.errors import ApiError
from markwell.labs.drafts import build_draft_row, build_observation
from markwell.labs.parsing.limits import MAX_NAME_LENGTH, clean_text
from markwell.labs.parsing.report import ParsedReport, ParsedRow
from markwell.labs.schemas import (
    ImportCorrection,
    ImportDraft,
    ImportedReportList,
    ImportRequest,
)
from markwell.labs.uploads import compute_content_hash, parse_upload
from markwell.results import imported_reports
from markwell.results.interpretation import MemberTraits
from markwell.results.models import ReportSource
from markwell.results.observations import Observation, ResultStatus
from markwell.results.reports import IncomingReport, StoredReport, find_report_id, store_report

MAX_CONCURRENT_PARSE_COUNT = 2
PARSE_QUEUE_TIMEOUT_SECONDS = 10

_parse_semaphore = BoundedSemaphore(MAX_CONCURRENT_PARSE_COUNT)


def build_file_draft(principal: Principal, content: bytes, file_name: str | None) -> ImportDraft:
    """Parse an uploaded file. Neither the file nor its results are stored."""
    report = _parse_within_concurrency_limit(content)
    if len(report.patients) > 1:
        raise ApiError(422, "several_patients", "The file has results of more than one patient.")
    content_hash = compute_content_hash(content)
    traits = _get_traits(principal)
    return ImportDraft(
        content_hash=content_hash,
        file_name=clean_text(file_name, MAX_NAME_LENGTH) or None,
        lab_name=report.lab_name,
        report_id=find_report_id(principal.user_id, content_hash),
        has_other_date_of_birth=any(
            patient.date_of_birth not in (None, principal.dob) for patient in report.patients
        ),
        scanned_page_numbers=report.scanned_page_numbers,
        rows=[
            build_draft_row(_remove_impossible_dates(row, principal), traits)
            for row in report.rows
            if row.observation.status is not ResultStatus.CANCELLED
        ],
    )


def build_report_draft(principal: Principal, report_id: UUID) -> ImportDraft:
    report = imported_reports.get_imported_report(principal.user_id, report_id)
    observations = imported_reports.get_imported_observations(principal.user_id, report_id)
    traits = _get_traits(principal)
    return ImportDraft(
        content_hash=report.content_hash,
        file_name=report.file_name,
        lab_name=report.lab_name,
        report_id=report.id,
        has_other_date_of_birth=False,
        scanned_page_numbers=(),
        rows=[build_draft_row(ParsedRow(observation), traits) for observation in observations],
    )


def list_imports(user_id: UUID) -> ImportedReportList:
    return ImportedReportList(items=imported_reports.list_imported_reports(user_id))


def save_import(principal: Principal, body: ImportRequest) -> StoredReport:
    stored_report = store_report(
        principal.user_id,
        IncomingReport(
            source=ReportSource.IMPORT if body.content_hash else ReportSource.MANUAL,
            lab_name=body.lab_name,
            # A manual entry is identified by its content, so that a retry adds nothing.
            content_hash=body.content_hash or compute_content_hash(body.model_dump_json().encode()),
            observations=_build_observations(principal, body),
            file_name=body.file_name,
        ),
    )
    db.session.commit()
    return stored_report


def correct_import(principal: Principal, report_id: UUID, body: ImportCorrection) -> StoredReport:
    stored_report = imported_reports.replace_imported_report(
        principal.user_id, report_id, _build_observations(principal, body), body.lab_name
    )
    db.session.commit()
    return stored_report


def delete_import(user_id: UUID, report_id: UUID) -> None:
    imported_reports.delete_imported_report(user_id, report_id)
    db.session.commit()


def _parse_within_concurrency_limit(content: bytes) -> ParsedReport:
    release_connection()
    if not _parse_semaphore.acquire(timeout=PARSE_QUEUE_TIMEOUT_SECONDS):
        raise ApiError(503, "service_unavailable", "Too many files are being parsed. Retry later.")
    try:
        return parse_upload(content)
    finally:
        _parse_semaphore.release()


def _get_traits(principal: Principal) -> MemberTraits:
    return MemberTraits(principal.sex_at_birth, principal.dob)


def _is_possible_date(collected_on: date, principal: Principal) -> bool:
    return (principal.dob or date.min) <= collected_on <= principal.today


def _remove_impossible_dates(row: ParsedRow, principal: Principal) -> ParsedRow:
    """Turn a date in the future or before the member's birth into a question."""
    observation = row.observation
    if observation.collected_on and not _is_possible_date(observation.collected_on, principal):
        observation = replace(observation, collected_on=None, collected_at=None)
    options = tuple(option for option in row.date_options if _is_possible_date(option, principal))
    return replace(row, observation=observation, date_options=options)


def _build_observations(principal: Principal, body: ImportCorrection) -> list[Observation]:
    for result in body.results:
        if not _is_possible_date(result.collected_on, principal):
            raise ApiError(
                422,
                "invalid_collection_date",
                "collectedOn must be between the member's date of birth and today.",
                {"name": result.name},
            )
    return [build_observation(result) for result in body.results]
