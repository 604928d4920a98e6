"""What a plan stores. Ingredients, steps and nutrients are read from the library."""

from pydantic import Field

from markwell.meal_plans.library import MealType, Nutrient, Recipe, get_recipes_by_name
from markwell.profiles.choices import PregnancyStatus
from markwell.schemas import ApiModel


class Emphasis(ApiModel):
    """A nutrient that the plan favors or limits."""

    nutrient: Nutrient
    label: str
    # Follows "for", as in "your low ferritin".
    cause: str
    marker_code: str | None = None


class PlannedMeal(ApiModel):
    meal_type: MealType
    recipe_name: str
    # A multiple of the recipe's one serving.
    portion: float
    reasons: list[str]

    @property
    def recipe(self) -> Recipe:
        return get_recipes_by_name()[self.recipe_name]

    def get_amount(self, nutrient: Nutrient) -> float:
        return self.recipe.nutrients[nutrient] * self.portion


class PlanContent(ApiModel):
    calorie_target: int
    pregnancy_status: PregnancyStatus
    emphases: list[Emphasis]
    days: list[list[PlannedMeal]]
    # A clinician edited the summary or added a note, which a new plan would not carry over.
    has_clinician_advice: bool = False
    swapped_out_recipe_names: list[str] = Field(default_factory=list)

    def list_meals(self) -> list[PlannedMeal]:
        return [meal for day in self.days for meal in day]
