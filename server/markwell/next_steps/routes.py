"""The member's next steps."""

from uuid import UUID

from apiflask import APIBlueprint

from markwell.auth.access import get_principal, member_auth
from markwell.next_steps import service
from markwell.next_steps.models import StepState
from markwell.next_steps.schemas import (
    NextStepItem,
    NextStepList,
    ReadSteps,
    StepHistoryPage,
    StepHistoryQuery,
    StepStateChange,
)

blueprint = APIBlueprint("next_steps", __name__, url_prefix="/nextsteps")


@blueprint.get("")
@blueprint.auth_required(member_auth)
@blueprint.output(NextStepList)
def list_next_steps() -> NextStepList:
    """List the open steps. Held steps appear only as a count."""
    return service.list_next_steps(get_principal().user_id)


@blueprint.get("/history")
@blueprint.auth_required(member_auth)
@blueprint.input(StepHistoryQuery, location="query", arg_name="query")
@blueprint.output(StepHistoryPage)
def list_step_history(query: StepHistoryQuery) -> StepHistoryPage:
    """List the done or the dismissed steps, the most recently changed first."""
    return service.list_step_history(get_principal().user_id, query)


@blueprint.patch("/<uuid:step_id>")
@blueprint.auth_required(member_auth)
@blueprint.input(StepStateChange, arg_name="body")
@blueprint.output(NextStepItem)
def set_step_state(step_id: UUID, body: StepStateChange) -> NextStepItem:
    """Mark a step done or dismissed. The state `released` undoes either."""
    return service.set_step_state(get_principal().user_id, step_id, StepState(body.state))


@blueprint.post("/read")
@blueprint.auth_required(member_auth)
@blueprint.input(ReadSteps, arg_name="body")
@blueprint.output({}, status_code=204)
def mark_steps_read(body: ReadSteps) -> str:
    """Record that the member has seen the given steps."""
    service.mark_steps_read(get_principal().user_id, body.ids)
    return ""
