"""Brings a member's stored steps in line with their latest results, profile and focus areas."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import select

from markwell.clock import get_local_today, get_utc_now
from markwell.database import db
from markwell.logs.history import list_logged_substances
from markwell.next_steps.foods import collect_excluded_terms
from markwell.next_steps.models import NextStep, StepGenerationRequest, StepState
from markwell.next_steps.planning import PlannedStep, PlanningInputs, plan_steps
from markwell.next_steps.publishing import build_draft, convert_citations, publish_step
from markwell.next_steps.traits import collect_traits
from markwell.notifications.models import NotificationKind
from markwell.notifications.service import create_notification
from markwell.profiles.focus_areas import get_enabled_depths
from markwell.profiles.models import Profile
from markwell.profiles.service import get_profile
from markwell.results.critical_values import list_blocked_draw_dates
from markwell.results.history import get_latest_results
from markwell.reviews.models import ReviewItemType
from markwell.reviews.service import hold_draft, withdraw_drafts
from markwell.safety.gate import classify_output

CLOSED_STATES = (StepState.DONE, StepState.DISMISSED, StepState.REJECTED)


def generate_steps(user_id: UUID) -> None:
    """Fulfil the member's pending request, if there is one, and commit."""
    request = db.session.get(StepGenerationRequest, user_id, with_for_update=True)
    if request is None:
        return
    profile = get_profile(user_id)
    inputs = _load_inputs(profile)
    blocked_dates = list_blocked_draw_dates(user_id)
    planned_steps = [
        step for step in plan_steps(inputs) if step.result.collected_on not in blocked_dates
    ]
    stored_steps = db.session.scalars(select(NextStep).filter_by(user_id=user_id)).all()
    _supersede_outdated_steps(stored_steps, planned_steps)
    convert_citations(profile, stored_steps)

    draw_dates = {result.collected_on for result in inputs.results.values()}
    if draw_dates.isdisjoint(blocked_dates):
        _add_missing_steps(profile, stored_steps, planned_steps)
        db.session.delete(request)
    else:
        request.is_blocked = True
    db.session.commit()


def _load_inputs(profile: Profile) -> PlanningInputs:
    latest_results = get_latest_results(profile.user_id, profile.lab_unit_system)
    results = {code: latest.item for code, latest in latest_results.items()}
    return PlanningInputs(
        results=results,
        catalogue_values={code: latest.record.value for code, latest in latest_results.items()},
        traits=collect_traits(profile, results),
        excluded_food_terms=collect_excluded_terms(profile),
        focus_depths=get_enabled_depths(profile.user_id),
        today=get_local_today(profile.time_zone),
    )


def _supersede_outdated_steps(
    stored_steps: Sequence[NextStep], planned_steps: list[PlannedStep]
) -> None:
    priorities = {step.content_hash: step.priority for step in planned_steps}
    current_steps = [step for step in stored_steps if step.superseded_at is None]
    outdated_ids = [step.id for step in current_steps if step.content_hash not in priorities]
    # A decision locks the review and then the step. The same order here prevents a deadlock.
    withdraw_drafts(ReviewItemType.NEXT_STEP, outdated_ids)
    for step in current_steps:
        if step.content_hash in priorities:
            step.priority = priorities[step.content_hash]
        else:
            step.superseded_at = get_utc_now()


def _add_missing_steps(
    profile: Profile, stored_steps: Sequence[NextStep], planned_steps: list[PlannedStep]
) -> None:
    """Add the planned steps that are not current, and were not closed for the same draw."""
    existing_keys = {
        (step.template_key, step.collected_on)
        for step in stored_steps
        if step.superseded_at is None or step.state in CLOSED_STATES
    }
    logged_names = [substance.name for substance in list_logged_substances(profile.user_id)]
    medications = [*(profile.medications or ()), *logged_names]
    new_steps = [
        _add_step(profile.user_id, planned, medications)
        for planned in planned_steps
        if (planned.template_key, planned.result.collected_on) not in existing_keys
    ]
    if any(step.state is StepState.RELEASED for step in new_steps):
        create_notification(profile.user_id, NotificationKind.NEXT_STEPS_READY)


def _add_step(user_id: UUID, planned: PlannedStep, medications: list[str]) -> NextStep:
    step = NextStep(
        id=uuid4(),
        user_id=user_id,
        state=StepState.HELD,
        category=planned.category,
        template_key=planned.template_key,
        collected_on=planned.result.collected_on,
        content_hash=planned.content_hash,
        priority=planned.priority,
    )
    db.session.add(step)
    draft = build_draft(planned)
    decision = classify_output(
        draft.text, category=planned.category, member_medications=medications
    )
    if decision.is_held:
        hold_draft(user_id, ReviewItemType.NEXT_STEP, step.id, draft, decision)
    else:
        publish_step(step, draft)
    return step
