"""Reading results. A lapsed member keeps every route here."""

from datetime import date
from uuid import UUID

from apiflask import APIBlueprint, FileSchema
from flask import Response
from pydantic_core import to_json

from markwell.auth.access import get_principal, member_auth
from markwell.database import read_without_transaction
from markwell.errors import NotFoundError
from markwell.profiles.choices import LabUnitSystem
from markwell.results import comparison, critical_values, draws, history, reports
from markwell.results.biomarker_list import build_biomarker_list
from markwell.results.commands import rebuild_results
from markwell.results.draw_pdf import render_draw_pdf
from markwell.results.schemas import (
    BiomarkerList,
    ComparisonQuery,
    DrawComparison,
    DrawDetail,
    DrawPage,
    DrawPageQuery,
    MarkerHistory,
    MarkerHistoryList,
    UrgentResults,
)

blueprint = APIBlueprint("results", __name__, url_prefix="/results", cli_group="results")
blueprint.cli.add_command(rebuild_results)
blueprint.before_request(read_without_transaction)

PDF_TYPE = "application/pdf"


@blueprint.get("")
@blueprint.auth_required(member_auth)
@blueprint.input(DrawPageQuery, location="query", arg_name="page")
@blueprint.output(DrawPage)
def list_draws(page: DrawPageQuery) -> DrawPage:
    """List the member's draws, newest first."""
    return draws.list_draws(get_principal().user_id, page)


@blueprint.get("/draws/<collected_on>")
@blueprint.auth_required(member_auth)
@blueprint.output(DrawDetail)
def get_draw(collected_on: str) -> Response:
    """Get the results of one collection date (YYYY-MM-DD), by body system."""
    detail_json = draws.get_draw_json(get_principal().user_id, _parse_draw_date(collected_on))
    return Response(detail_json, mimetype="application/json")


@blueprint.get("/draws/<collected_on>/pdf")
@blueprint.auth_required(member_auth)
@blueprint.output(FileSchema(), content_type=PDF_TYPE)
def get_draw_pdf(collected_on: str) -> Response:
    """Render a draw's results as a PDF."""
    member = get_principal()
    draw = draws.get_draw(member.user_id, _parse_draw_date(collected_on))
    return Response(render_draw_pdf(draw, member.first_name, member.dob), mimetype=PDF_TYPE)


@blueprint.get("/reports/<uuid:report_id>/pdf")
@blueprint.auth_required(member_auth)
@blueprint.output(FileSchema(), content_type=PDF_TYPE)
def get_report_pdf(report_id: UUID) -> Response:
    """Get the PDF that came with a report."""
    pdf = reports.read_original_pdf(get_principal().user_id, report_id)
    return Response(pdf, mimetype=PDF_TYPE)


@blueprint.get("/comparison")
@blueprint.auth_required(member_auth)
@blueprint.input(ComparisonQuery, location="query", arg_name="dates")
@blueprint.output(DrawComparison)
def compare_draws(dates: ComparisonQuery) -> DrawComparison:
    """Compare two draws."""
    user_id = get_principal().user_id
    return comparison.compare_draws(user_id, dates.first, dates.second, _get_unit_system())


@blueprint.get("/markers")
@blueprint.auth_required(member_auth)
@blueprint.output(MarkerHistoryList)
def list_marker_histories() -> Response:
    """List the history of every marker with a result, for reading offline."""
    histories = history.iterate_marker_histories(get_principal().user_id, _get_unit_system())
    # One marker at a time, because the models take several times the memory of their JSON.
    items = b",".join(map(to_json, histories))
    return Response(b'{"items":[%s]}' % items, mimetype="application/json")


@blueprint.get("/markers/<marker_code>")
@blueprint.auth_required(member_auth)
@blueprint.output(MarkerHistory)
def get_marker_history(marker_code: str) -> Response:
    """Get one marker's results, personal range and explanation."""
    body = history.get_marker_history(get_principal().user_id, marker_code, _get_unit_system())
    # Skips APIFlask's intermediate dictionary on the most frequent read.
    return Response(body.model_dump_json(), mimetype="application/json")


@blueprint.get("/urgent")
@blueprint.auth_required(member_auth)
@blueprint.output(UrgentResults)
def list_urgent_results() -> UrgentResults:
    """List the critical values that the member has not acknowledged."""
    return critical_values.list_urgent_results(get_principal().user_id, _get_unit_system())


@blueprint.post("/urgent/<uuid:result_id>/acknowledge")
@blueprint.auth_required(member_auth)
@blueprint.output({}, status_code=204)
def acknowledge_result(result_id: UUID) -> str:
    """Record that the member has read the urgent message for a critical value."""
    critical_values.acknowledge_result(get_principal().user_id, result_id)
    return ""


@blueprint.get("/biomarkers")
@blueprint.auth_required(member_auth)
@blueprint.output(BiomarkerList)
def list_biomarkers() -> BiomarkerList:
    """List the catalogue's markers with their search terms and entry units."""
    return build_biomarker_list(_get_unit_system())


def _get_unit_system() -> LabUnitSystem:
    return get_principal().lab_unit_system


def _parse_draw_date(text: str) -> date:
    try:
        return date.fromisoformat(text)
    except ValueError as error:
        raise NotFoundError("draw") from error
