"""The profile, onboarding and focus areas."""

from apiflask import APIBlueprint

from markwell.auth.access import account_auth, get_principal
from markwell.profiles import focus_areas, service
from markwell.profiles.schemas import (
    FocusAreaList,
    OnboardingCompletion,
    ProfileAnswers,
    ProfileDetail,
)

blueprint = APIBlueprint("profiles", __name__, url_prefix="/profile")


@blueprint.get("")
@blueprint.auth_required(account_auth)
@blueprint.output(ProfileDetail)
def get_profile() -> ProfileDetail:
    """Get the member's answers and preferences."""
    return ProfileDetail.model_validate(service.get_profile(get_principal().user_id))


@blueprint.patch("")
@blueprint.auth_required(account_auth)
@blueprint.input(ProfileAnswers, arg_name="body")
@blueprint.output(ProfileDetail)
def update_profile(body: ProfileAnswers) -> ProfileDetail:
    """Change the given answers."""
    return ProfileDetail.model_validate(service.update_profile(get_principal().user_id, body))


@blueprint.post("/onboarding/complete")
@blueprint.auth_required(account_auth)
@blueprint.input(OnboardingCompletion, arg_name="_body")
@blueprint.output(ProfileDetail)
def complete_onboarding(_body: OnboardingCompletion) -> ProfileDetail:
    """Accept the disclaimer. First name, date of birth and sex at birth must be set."""
    return ProfileDetail.model_validate(service.complete_onboarding(get_principal().user_id))


@blueprint.get("/focus-areas")
@blueprint.auth_required(account_auth)
@blueprint.output(FocusAreaList)
def list_focus_areas() -> FocusAreaList:
    """List every focus area with the member's setting."""
    return focus_areas.list_focus_areas(get_principal().user_id)


@blueprint.put("/focus-areas")
@blueprint.auth_required(account_auth)
@blueprint.input(FocusAreaList, arg_name="body")
@blueprint.output(FocusAreaList)
def save_focus_areas(body: FocusAreaList) -> FocusAreaList:
    """Set the given focus areas."""
    return focus_areas.save_focus_areas(get_principal().user_id, body.items)
