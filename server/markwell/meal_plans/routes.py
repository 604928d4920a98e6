"""The member's meal plan."""

from uuid import UUID

from apiflask import APIBlueprint

from markwell.auth.access import get_principal, member_auth, subscriber_auth
from markwell.meal_plans import editing, generation
from markwell.meal_plans.overview import get_overview
from markwell.meal_plans.schemas import MealSwap, PlanOverview, ShoppingItemChange

blueprint = APIBlueprint("meal_plans", __name__, url_prefix="/mealplans")


@blueprint.get("/current")
@blueprint.auth_required(member_auth)
@blueprint.output(PlanOverview)
def get_current_plan() -> PlanOverview:
    """Get the current plan with its recipes and shopping list. A held plan is only a state."""
    return get_overview(get_principal().user_id)


@blueprint.post("")
@blueprint.auth_required(subscriber_auth)
@blueprint.output(PlanOverview, status_code=201)
def create_plan() -> PlanOverview:
    """Generate seven days of meals, starting today."""
    user_id = get_principal().user_id
    generation.generate_plan(user_id)
    return get_overview(user_id)


@blueprint.post("/<uuid:plan_id>/swaps")
@blueprint.auth_required(subscriber_auth)
@blueprint.input(MealSwap, arg_name="body")
@blueprint.output(PlanOverview)
def swap_meal(plan_id: UUID, body: MealSwap) -> PlanOverview:
    """Replace one meal. A swap does not count towards the daily limit."""
    user_id = get_principal().user_id
    editing.swap_meal(user_id, plan_id, body.day_index, body.meal_type)
    return get_overview(user_id)


@blueprint.put("/<uuid:plan_id>/shopping-list/<ingredient_id>")
@blueprint.auth_required(member_auth)
@blueprint.input(ShoppingItemChange, arg_name="body")
@blueprint.output({}, status_code=204)
def set_item_checked(plan_id: UUID, ingredient_id: str, body: ShoppingItemChange) -> str:
    """Check or uncheck an item of the shopping list."""
    editing.set_item_checked(get_principal().user_id, plan_id, ingredient_id, body.is_checked)
    return ""
