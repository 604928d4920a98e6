"""Generates a plan, and releases it or holds it for a clinician."""

from dataclasses import replace
from random import Random
from uuid import UUID

from sqlalchemy import select, update

from markwell.clock import get_local_today
from markwell.database import acquire_lock, db
from markwell.errors import ApiError
from markwell.meal_plans.calories import calculate_calorie_target
from markwell.meal_plans.content import PlanContent
from markwell.meal_plans.drafts import build_draft, publish_plan, write_summary
from markwell.meal_plans.emphases import choose_emphases
from markwell.meal_plans.exclusions import collect_exclusions
from markwell.meal_plans.models import MealPlan, PlanState
from markwell.meal_plans.overview import MAX_PLANS_PER_DAY, count_remaining_plans, find_latest_plan
from markwell.meal_plans.planner import Planner
from markwell.next_steps.library import Trait
from markwell.next_steps.traits import collect_traits
from markwell.profiles.choices import PregnancyStatus
from markwell.profiles.models import Profile
from markwell.results.critical_values import list_blocked_draw_dates
from markwell.results.history import get_latest_results
from markwell.results.schemas import ResultItem
from markwell.reviews.drafts import Draft
from markwell.reviews.models import ReviewItemType
from markwell.reviews.service import hold_draft, withdraw_drafts
from markwell.safety.gate import classify_output


def generate_plan(user_id: UUID) -> None:
    lock_plans(user_id)
    profile = db.session.get_one(Profile, user_id)
    _validate_request(profile)
    latest_plan = find_latest_plan(user_id)
    previous = None
    if latest_plan and latest_plan.content:
        previous = PlanContent.model_validate(latest_plan.content)

    today = get_local_today(profile.time_zone)
    summary, content = _compose_plan(profile, previous)
    withdraw_held_plans(user_id)
    plan = MealPlan(user_id=user_id, state=PlanState.HELD, week_start=today)
    db.session.add(plan)
    db.session.flush()
    draft = build_draft(summary, content, today)
    _release_or_hold(plan, draft, profile, _changes_calories_in_pregnancy(content, previous))
    db.session.commit()


def lock_plans(user_id: UUID) -> None:
    acquire_lock(f"meal-plans:{user_id}")


def load_results(profile: Profile) -> dict[str, ResultItem]:
    latest_results = get_latest_results(profile.user_id, profile.lab_unit_system)
    return {code: latest.item for code, latest in latest_results.items()}


def withdraw_held_plans(user_id: UUID) -> None:
    is_held_plan = (MealPlan.user_id == user_id) & (MealPlan.state == PlanState.HELD)
    if plan_ids := list(db.session.scalars(select(MealPlan.id).where(is_held_plan))):
        # This waits for a concurrent decision, after which `is_held_plan` no longer matches.
        withdraw_drafts(ReviewItemType.MEAL_PLAN, plan_ids)
        db.session.execute(update(MealPlan).where(is_held_plan).values(state=PlanState.WITHDRAWN))


def _validate_request(profile: Profile) -> None:
    if profile.allergies is None:
        raise ApiError(409, "allergies_unanswered", "The profile's allergies field is null.")
    if count_remaining_plans(profile) == 0:
        message = f"The limit of {MAX_PLANS_PER_DAY} plans per local day is reached."
        raise ApiError(429, "meal_plan_limit", message, {"limit": MAX_PLANS_PER_DAY})


def _compose_plan(profile: Profile, previous: PlanContent | None) -> tuple[str, PlanContent]:
    """Return the summary and the content."""
    results = load_results(profile)
    target = calculate_calorie_target(profile, get_local_today(profile.time_zone))
    previous_meals = previous.list_meals() if previous else []
    planner = Planner(
        recipes=collect_exclusions(profile).list_allowed_recipes(),
        emphases=choose_emphases(profile, results, list_blocked_draw_dates(profile.user_id)),
        calorie_target=target.calories,
        recent_recipe_names={meal.recipe_name for meal in previous_meals},
        random=Random(),
    )
    content = PlanContent(
        calorie_target=target.calories,
        pregnancy_status=profile.pregnancy_status or PregnancyStatus.NONE,
        emphases=planner.emphases,
        days=planner.plan_week(),
    )
    has_kidney_disease = Trait.KIDNEY_DISEASE in collect_traits(profile, results)
    return write_summary(target, has_kidney_disease), content


def _changes_calories_in_pregnancy(content: PlanContent, previous: PlanContent | None) -> bool:
    """A target is unchanged only if the preceding plan was released as drafted, in pregnancy."""
    if content.pregnancy_status is not PregnancyStatus.PREGNANT:
        return False
    return (
        previous is None
        or previous.has_clinician_advice
        or previous.pregnancy_status is not PregnancyStatus.PREGNANT
        or previous.calorie_target != content.calorie_target
    )


def _release_or_hold(plan: MealPlan, draft: Draft, profile: Profile, is_care_plan: bool) -> None:
    medications = profile.medications or ()
    gate = classify_output(
        draft.text,
        reasoning=draft.reasoning,
        category="careplan" if is_care_plan else "nutrition",
        member_medications=medications,
    )
    if not gate.is_held:
        # A span can only index the draft's own fields, so the meals contribute no spans.
        lines = [line for section in draft.payload["sections"] for line in section["lines"]]
        gate = replace(classify_output("\n".join(lines), member_medications=medications), spans=())
    if gate.is_held:
        hold_draft(plan.user_id, ReviewItemType.MEAL_PLAN, plan.id, draft, gate)
    else:
        publish_plan(plan, draft)
