"""Expands a stored plan into recipes, nutrition and a shopping list."""

from collections import defaultdict
from datetime import timedelta

from markwell.meal_plans.content import PlanContent, PlannedMeal
from markwell.meal_plans.library import Aisle, Ingredient, Nutrient
from markwell.meal_plans.models import MealPlan
from markwell.meal_plans.quantities import present_ingredient
from markwell.meal_plans.schemas import (
    MealItem,
    NutritionFacts,
    PlanDay,
    PlanDetail,
    ShoppingAisle,
)
from markwell.profiles.choices import Allergen


def present_plan(plan: MealPlan, content: PlanContent) -> PlanDetail:
    days = [
        PlanDay(
            date=plan.week_start + timedelta(days=day_index),
            nutrition=_sum_nutrition(meals),
            meals=list(map(_present_meal, meals)),
        )
        for day_index, meals in enumerate(content.days)
    ]
    return PlanDetail(
        id=plan.id,
        summary=plan.summary or "",
        calorie_target=content.calorie_target,
        emphases=content.emphases,
        is_reviewed=plan.is_reviewed,
        clinician_note=plan.clinician_note,
        days=days,
        shopping_list=_build_shopping_list(content.list_meals()),
        checked_ingredient_ids=plan.checked_ingredient_ids,
    )


def _present_meal(meal: PlannedMeal) -> MealItem:
    recipe = meal.recipe
    tags = {tag for ingredient in recipe.grams_by_ingredient for tag in ingredient.tags}
    return MealItem(
        meal_type=meal.meal_type,
        name=recipe.name,
        minutes=recipe.minutes,
        reasons=meal.reasons,
        nutrition=_sum_nutrition([meal]),
        allergens=[allergen for allergen in Allergen if allergen in tags],
        ingredients=[
            present_ingredient(ingredient, grams * meal.portion)
            for ingredient, grams in recipe.grams_by_ingredient.items()
        ],
        steps=recipe.steps,
    )


def _sum_nutrition(meals: list[PlannedMeal]) -> NutritionFacts:
    totals = {
        field: sum(round(meal.get_amount(Nutrient(field))) for meal in meals)
        for field in NutritionFacts.model_fields
    }
    return NutritionFacts(**totals)


def _build_shopping_list(meals: list[PlannedMeal]) -> list[ShoppingAisle]:
    total_grams = defaultdict[Ingredient, float](float)
    for meal in meals:
        for ingredient, grams in meal.recipe.grams_by_ingredient.items():
            total_grams[ingredient] += grams * meal.portion

    aisles = {aisle: ShoppingAisle(aisle=aisle, items=[]) for aisle in Aisle}
    for ingredient in sorted(total_grams, key=lambda ingredient: ingredient.name):
        item = present_ingredient(ingredient, total_grams[ingredient], buys_whole=True)
        aisles[ingredient.aisle].items.append(item)
    return [aisle for aisle in aisles.values() if aisle.items]
