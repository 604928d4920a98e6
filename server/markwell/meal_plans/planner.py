"""Picks recipes for a week, or for one meal, and scales their portions."""

import math
from collections import Counter
from collections.abc import Collection
from dataclasses import dataclass
from random import Random

from markwell.errors import ApiError
from markwell.meal_plans.content import Emphasis, PlannedMeal
from markwell.meal_plans.emphases import explain_recipe, rate_recipe
from markwell.meal_plans.library import MealType, Nutrient, Recipe

DAY_COUNT = 7
# With this many recipes for a meal type, none is served more than twice a week.
MIN_RECIPE_COUNT = 4
PORTION_STEP = 0.05
CALORIE_SHARES = {MealType.BREAKFAST: 0.27, MealType.LUNCH: 0.35, MealType.DINNER: 0.38}

# These are on the scale of `rate_recipe`.
MAX_RANDOM_BONUS = 0.3
RECENT_RECIPE_PENALTY = 0.4
REPEATED_PROTEIN_PENALTY = 0.15
# Iron and fiber both favor legumes, and a day of nothing else is hard to digest.
EXCESS_FIBER_PENALTY_PER_GRAM = 0.08
MAX_FIBER_GRAMS_PER_CALORIE = 0.024


class TooFewRecipesError(ApiError):
    def __init__(self, meal_type: MealType, recipe_count: int) -> None:
        message = f"The exclusions leave recipe_count={recipe_count} for meal_type={meal_type}."
        details = {"mealType": meal_type, "recipeCount": recipe_count}
        super().__init__(422, "too_few_recipes", message, details)


@dataclass(frozen=True)
class Planner:
    # Already filtered by the member's exclusions. The planner has no other source of recipes.
    recipes: list[Recipe]
    emphases: list[Emphasis]
    calorie_target: int
    recent_recipe_names: Collection[str]
    random: Random

    def plan_week(self) -> list[list[PlannedMeal]]:
        meals: list[PlannedMeal] = []
        for meal_type in MealType:
            candidates = self._list_candidates(meal_type)
            if len(candidates) < MIN_RECIPE_COUNT:
                raise TooFewRecipesError(meal_type, len(candidates))
        for _ in range(DAY_COUNT):
            for meal_type in MealType:
                meals.append(self._pick_meal(self._list_candidates(meal_type), meals))
        meal_count = len(MealType)
        return [meals[start : start + meal_count] for start in range(0, len(meals), meal_count)]

    def plan_replacement(self, meal: PlannedMeal, week_meals: list[PlannedMeal]) -> PlannedMeal:
        candidates = self._list_candidates(meal.meal_type)
        alternatives = [recipe for recipe in candidates if recipe.name != meal.recipe_name]
        if not alternatives:
            raise TooFewRecipesError(meal.meal_type, len(candidates))
        return self._pick_meal(alternatives, week_meals)

    def _list_candidates(self, meal_type: MealType) -> list[Recipe]:
        return [recipe for recipe in self.recipes if recipe.meal_type is meal_type]

    def _pick_meal(self, candidates: list[Recipe], week_meals: list[PlannedMeal]) -> PlannedMeal:
        """Pick the best-scoring recipe among those that `week_meals` uses least."""
        use_counts = Counter(meal.recipe for meal in week_meals)
        protein_counts = Counter(meal.recipe.main_protein for meal in week_meals)

        def rank_recipe(recipe: Recipe) -> tuple[int, float]:
            score = (
                rate_recipe(recipe, self.emphases)
                + self.random.uniform(0, MAX_RANDOM_BONUS)
                - REPEATED_PROTEIN_PENALTY * protein_counts[recipe.main_protein]
                - EXCESS_FIBER_PENALTY_PER_GRAM * _calculate_excess_fiber(recipe)
                - RECENT_RECIPE_PENALTY * (recipe.name in self.recent_recipe_names)
            )
            return -use_counts[recipe], score

        recipe = max(candidates, key=rank_recipe)
        return PlannedMeal(
            meal_type=recipe.meal_type,
            recipe_name=recipe.name,
            portion=self._scale_portion(recipe),
            reasons=explain_recipe(recipe, self.emphases),
        )

    def _scale_portion(self, recipe: Recipe) -> float:
        """Round up, so that a day never falls below the calorie floor."""
        calories = self.calorie_target * CALORIE_SHARES[recipe.meal_type]
        step_count = math.ceil(calories / recipe.nutrients[Nutrient.CALORIES] / PORTION_STEP)
        return round(step_count * PORTION_STEP, 2)


def _calculate_excess_fiber(recipe: Recipe) -> float:
    max_grams = MAX_FIBER_GRAMS_PER_CALORIE * recipe.nutrients[Nutrient.CALORIES]
    return max(recipe.nutrients[Nutrient.FIBER] - max_grams, 0)
