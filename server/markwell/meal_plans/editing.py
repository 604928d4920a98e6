"""A member's changes to a released plan."""

from random import Random
from uuid import UUID

from markwell.database import db
from markwell.errors import ApiError, NotFoundError
from markwell.meal_plans.content import PlanContent
from markwell.meal_plans.emphases import choose_emphases
from markwell.meal_plans.exclusions import collect_exclusions
from markwell.meal_plans.generation import load_results, lock_plans
from markwell.meal_plans.library import MealType, get_ingredients_by_id
from markwell.meal_plans.models import IS_RELEASED_PLAN, MealPlan
from markwell.meal_plans.overview import find_latest_plan, find_outdated_reason
from markwell.meal_plans.planner import Planner
from markwell.profiles.models import Profile
from markwell.results.critical_values import list_blocked_draw_dates


def swap_meal(user_id: UUID, plan_id: UUID, day_index: int, meal_type: MealType) -> None:
    """Replace one meal with another of the same calories."""
    plan = _lock_released_plan(user_id, plan_id)
    content = PlanContent.model_validate(plan.content)
    planner = _build_planner(db.session.get_one(Profile, user_id), content)
    meal_index = list(MealType).index(meal_type)
    meal = content.days[day_index][meal_index]
    replacement = planner.plan_replacement(meal, content.list_meals())

    content.days[day_index][meal_index] = replacement
    content.swapped_out_recipe_names = sorted({*content.swapped_out_recipe_names, meal.recipe_name})
    plan.content = content.model_dump(mode="json")
    # The member needs more of these than when they were checked.
    added_ids = {ingredient.id for ingredient in replacement.recipe.grams_by_ingredient}
    plan.checked_ingredient_ids = sorted(set(plan.checked_ingredient_ids) - added_ids)
    db.session.commit()


def set_item_checked(user_id: UUID, plan_id: UUID, ingredient_id: str, is_checked: bool) -> None:
    if ingredient_id not in get_ingredients_by_id():
        raise NotFoundError("ingredient")
    plan = _lock_released_plan(user_id, plan_id)
    other_ids = [item for item in plan.checked_ingredient_ids if item != ingredient_id]
    plan.checked_ingredient_ids = [*other_ids, ingredient_id] if is_checked else other_ids
    db.session.commit()


def _lock_released_plan(user_id: UUID, plan_id: UUID) -> MealPlan:
    lock_plans(user_id)
    plan = find_latest_plan(user_id, IS_RELEASED_PLAN, MealPlan.id == plan_id)
    if plan is None:
        raise NotFoundError("meal plan")
    return plan


def _build_planner(profile: Profile, content: PlanContent) -> Planner:
    exclusions = collect_exclusions(profile)
    if reason := find_outdated_reason(content, profile, exclusions):
        raise ApiError(409, "meal_plan_outdated", f"The plan is outdated, with reason={reason}.")
    blocked_dates = list_blocked_draw_dates(profile.user_id)
    current_emphases = choose_emphases(profile, load_results(profile), blocked_dates)
    return Planner(
        recipes=exclusions.list_allowed_recipes(),
        # Only the plan's own emphases have passed the review gate.
        emphases=[emphasis for emphasis in content.emphases if emphasis in current_emphases],
        calorie_target=content.calorie_target,
        recent_recipe_names=content.swapped_out_recipe_names,
        random=Random(),
    )
