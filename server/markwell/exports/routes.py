"""The export archive and the doctor summary. Both work in every membership status."""

from uuid import UUID

from apiflask import APIBlueprint, FileSchema
from flask import Response, send_file

from markwell.auth.access import account_auth, get_principal, member_auth
from markwell.exports import service
from markwell.exports.doctor_summary import load_doctor_summary
from markwell.exports.doctor_summary_pdf import render_doctor_summary
from markwell.exports.schemas import ExportOverview
from markwell.services import get_services

blueprint = APIBlueprint("exports", __name__, url_prefix="/export")


@blueprint.get("")
@blueprint.auth_required(account_auth)
@blueprint.output(ExportOverview)
def get_export_overview() -> ExportOverview:
    """Get the member's latest export."""
    return service.get_export_overview(get_principal().user_id)


@blueprint.post("")
@blueprint.auth_required(account_auth)
@blueprint.output(ExportOverview, status_code=202)
@blueprint.doc(responses=[429])
def request_export() -> ExportOverview:
    """Start an export. While one is pending, it is returned instead."""
    return service.request_export(get_principal().user_id)


@blueprint.get("/<uuid:export_id>/file")
@blueprint.auth_required(account_auth)
@blueprint.output(FileSchema(), content_type="application/zip")
@blueprint.doc(responses=[409, 410])
def download_export(export_id: UUID) -> Response:
    """Download a ready export."""
    export = service.get_ready_export(get_principal().user_id, export_id)
    response = send_file(
        get_services().storage.open_file(export.path),
        mimetype="application/zip",
        as_attachment=True,
        download_name=f"markwell-export-{export.created_at.date()}.zip",
    )
    response.headers["Content-Length"] = str(export.size_bytes)
    return response


@blueprint.get("/doctor-summary")
@blueprint.auth_required(member_auth)
@blueprint.output(FileSchema(), content_type="application/pdf")
def get_doctor_summary() -> Response:
    """Render a PDF of one or two pages for the member's own doctor."""
    pdf = render_doctor_summary(load_doctor_summary(get_principal().user_id))
    return Response(pdf, mimetype="application/pdf")
