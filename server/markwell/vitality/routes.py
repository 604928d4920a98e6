"""Vitality age."""

from apiflask import APIBlueprint

from markwell.auth.access import get_principal, member_auth
from markwell.vitality.schemas import VitalityDetail
from markwell.vitality.service import get_vitality_detail

blueprint = APIBlueprint("vitality", __name__, url_prefix="/vitality")


@blueprint.get("")
@blueprint.auth_required(member_auth)
@blueprint.output(VitalityDetail)
def get_vitality() -> VitalityDetail:
    """Get the estimate with each input's years, what is missing, and a year of weekly history."""
    return get_vitality_detail(get_principal())
