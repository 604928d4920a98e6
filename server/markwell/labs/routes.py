"""The partner lab's results webhook, and members' imports."""

from uuid import UUID

from apiflask import APIBlueprint
from flask import request

from markwell.auth.access import get_principal, member_auth
from markwell.labs import service
from markwell.labs.commands import print_parsed_file
from markwell.labs.deliveries import ingest_delivery
from markwell.labs.parsing.limits import MAX_FILE_BYTES
from markwell.labs.schemas import (
    ImportCorrection,
    ImportDraft,
    ImportedReportList,
    ImportRequest,
    ImportUpload,
    StoredReportSummary,
)
from markwell.labs.webhook import read_signed_body

MULTIPART_OVERHEAD_BYTES = 64 * 1024
MAX_IMPORT_BODY_BYTES = 4 * 1024 * 1024

blueprint = APIBlueprint("labs", __name__, cli_group="labs")
blueprint.cli.add_command(print_parsed_file)


@blueprint.before_request
def raise_body_limit() -> None:
    is_upload = request.endpoint == "labs.create_draft"
    request.max_content_length = (
        MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES if is_upload else MAX_IMPORT_BODY_BYTES
    )


@blueprint.post("/webhooks/lab/results")
@blueprint.output(StoredReportSummary)
def receive_results() -> StoredReportSummary:
    """Store a signed FHIR R4 or HL7 v2 report from the partner lab."""
    return StoredReportSummary.model_validate(ingest_delivery(read_signed_body()))


@blueprint.post("/imports/drafts")
@blueprint.auth_required(member_auth)
@blueprint.input(ImportUpload, location="files", arg_name="body")
@blueprint.output(ImportDraft)
def create_draft(body: ImportUpload) -> ImportDraft:
    """Read a lab file into rows for the member to review. Nothing is stored."""
    return service.build_file_draft(get_principal(), body.file.read(), body.file.filename)


@blueprint.post("/imports")
@blueprint.auth_required(member_auth)
@blueprint.input(ImportRequest, arg_name="body")
@blueprint.output(StoredReportSummary)
def save_import(body: ImportRequest) -> StoredReportSummary:
    """Store reviewed or manually entered results."""
    return StoredReportSummary.model_validate(service.save_import(get_principal(), body))


@blueprint.get("/imports")
@blueprint.auth_required(member_auth)
@blueprint.output(ImportedReportList)
def list_imports() -> ImportedReportList:
    """List the reports that the member added, the most recently added first."""
    return service.list_imports(get_principal().user_id)


@blueprint.get("/imports/<uuid:report_id>")
@blueprint.auth_required(member_auth)
@blueprint.output(ImportDraft)
def get_import(report_id: UUID) -> ImportDraft:
    """Get an imported report as rows to correct."""
    return service.build_report_draft(get_principal(), report_id)


@blueprint.put("/imports/<uuid:report_id>")
@blueprint.auth_required(member_auth)
@blueprint.input(ImportCorrection, arg_name="body")
@blueprint.output(StoredReportSummary)
def correct_import(report_id: UUID, body: ImportCorrection) -> StoredReportSummary:
    """Replace the results of an imported report."""
    stored_report = service.correct_import(get_principal(), report_id, body)
    return StoredReportSummary.model_validate(stored_report)


@blueprint.delete("/imports/<uuid:report_id>")
@blueprint.auth_required(member_auth)
@blueprint.output({}, status_code=204)
def delete_import(report_id: UUID) -> str:
    """Delete an imported report and its results."""
    service.delete_import(get_principal().user_id, report_id)
    return ""
