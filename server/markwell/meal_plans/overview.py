"""Reads a member's current plan, and checks on every read that it still fits the profile."""

from datetime import datetime, time
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, func, select

from markwell.clock import get_local_today
from markwell.database import db
from markwell.meal_plans.content import PlanContent
from markwell.meal_plans.exclusions import Exclusions, collect_exclusions
from markwell.meal_plans.library import get_recipes_by_name
from markwell.meal_plans.models import IS_RELEASED_PLAN, MealPlan
from markwell.meal_plans.presentation import present_plan
from markwell.meal_plans.schemas import OutdatedReason, PlanOverview
from markwell.profiles.choices import PregnancyStatus
from markwell.profiles.models import Profile

MAX_PLANS_PER_DAY = 5


def get_overview(user_id: UUID) -> PlanOverview:
    profile = db.session.get_one(Profile, user_id)
    exclusions = collect_exclusions(profile)
    latest_plan = find_latest_plan(user_id)
    overview = PlanOverview(
        plan=None,
        outdated_reason=None,
        latest_state=latest_plan.state if latest_plan else None,
        needs_allergy_answer=profile.allergies is None,
        unchecked_allergies=exclusions.unchecked_allergies,
        remaining_plan_count=count_remaining_plans(profile),
    )
    if plan := find_latest_plan(user_id, IS_RELEASED_PLAN):
        content = PlanContent.model_validate(plan.content)
        overview.outdated_reason = find_outdated_reason(content, profile, exclusions)
        overview.plan = None if overview.outdated_reason else present_plan(plan, content)
    return overview


def find_latest_plan(user_id: UUID, *conditions: ColumnElement[bool]) -> MealPlan | None:
    statement = select(MealPlan).where(MealPlan.user_id == user_id, *conditions)
    return db.session.scalar(statement.order_by(MealPlan.created_at.desc()).limit(1))


def count_remaining_plans(profile: Profile) -> int:
    """Count by creation time, so that a change of time zone does not reset the limit."""
    midnight = datetime.combine(
        get_local_today(profile.time_zone), time.min, ZoneInfo(profile.time_zone)
    )
    plan_count = db.session.execute(
        select(func.count()).where(
            MealPlan.user_id == profile.user_id, MealPlan.created_at >= midnight
        )
    ).scalar_one()
    return max(MAX_PLANS_PER_DAY - plan_count, 0)


def find_outdated_reason(
    content: PlanContent, profile: Profile, exclusions: Exclusions
) -> OutdatedReason | None:
    meals = content.list_meals()
    if any(meal.recipe_name not in get_recipes_by_name() for meal in meals):
        return "library"
    if content.pregnancy_status is not (profile.pregnancy_status or PregnancyStatus.NONE):
        return "pregnancy"
    has_excluded_meal = not all(exclusions.allows_recipe(meal.recipe) for meal in meals)
    if profile.allergies is None or has_excluded_meal:
        return "exclusions"
    return None
