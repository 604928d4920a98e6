"""The Home route."""

from apiflask import APIBlueprint

from markwell.auth.access import get_principal, member_auth
from markwell.database import read_without_transaction
from markwell.home.schemas import HomeSummary
from markwell.home.service import build_home_summary

blueprint = APIBlueprint("home", __name__)
blueprint.before_request(read_without_transaction)


@blueprint.get("/home")
@blueprint.auth_required(member_auth)
@blueprint.output(HomeSummary)
def get_home() -> HomeSummary:
    """Get everything that the Home screen shows."""
    return build_home_summary(get_principal())
