"""Converts between a plan and the draft that the review gate and a clinician read."""

from datetime import date, timedelta

from markwell.meal_plans.calories import Adjustment, CalorieTarget
from markwell.meal_plans.content import PlanContent, PlannedMeal
from markwell.meal_plans.library import Nutrient
from markwell.meal_plans.models import MealPlan, PlanState
from markwell.reviews.drafts import Draft

_ADJUSTMENT_TEXTS = {
    Adjustment.NONE: "Portioned to keep your weight steady.",
    Adjustment.DEFICIT: "Portions are {change} kcal a day below your needs, for slow weight loss.",
    Adjustment.SURPLUS: "Portions are {change} kcal a day above your needs, to help build muscle.",
    Adjustment.PREGNANCY: (
        "For your pregnancy, portions add up to about {calories:,} kcal a day, "
        "{change} above your usual {maintenance:,}."
    ),
}
_DEFAULT_TARGET_TEXT = "Add your height and weight to your profile for a closer fit."
_KIDNEY_TEXT = (
    "These meals are not a kidney diet, so go through them with your doctor or dietitian first."
)


def write_summary(target: CalorieTarget, has_kidney_disease: bool) -> str:
    portion_text = _ADJUSTMENT_TEXTS[target.adjustment].format(
        calories=target.calories,
        change=abs(target.calories - target.maintenance_calories),
        maintenance=target.maintenance_calories,
    )
    sentences = [portion_text]
    if target.is_default:
        sentences.append(_DEFAULT_TARGET_TEXT)
    if has_kidney_disease:
        sentences.append(_KIDNEY_TEXT)
    return " ".join(sentences)


def build_draft(summary: str, content: PlanContent, week_start: date) -> Draft:
    sections = [
        {
            "title": f"{week_start + timedelta(days=day_index):%A}",
            "lines": list(map(_describe_meal, meals)),
        }
        for day_index, meals in enumerate(content.days)
    ]
    return Draft(
        text=summary,
        reasoning="\n".join(f"{item.label}, for {item.cause}." for item in content.emphases),
        payload={"sections": sections, "content": content.model_dump(mode="json")},
    )


def publish_plan(plan: MealPlan, draft: Draft) -> None:
    """Make `draft` visible. Call only after the review gate or a clinician has released it."""
    plan.summary = draft.text
    plan.content = draft.payload["content"]
    plan.state = PlanState.RELEASED


def _describe_meal(meal: PlannedMeal) -> str:
    calories = meal.get_amount(Nutrient.CALORIES)
    heading = f"{meal.meal_type.capitalize()}: {meal.recipe_name}, {calories:.0f} kcal."
    return " ".join([heading, *meal.reasons])
