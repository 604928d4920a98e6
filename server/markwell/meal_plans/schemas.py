"""Bodies of the meal plan routes."""

from datetime import date
from typing import Literal
from uuid import UUID

from pydantic import Field

from markwell.meal_plans.content import Emphasis
from markwell.meal_plans.library import Aisle, MealType
from markwell.meal_plans.models import PlanState
from markwell.meal_plans.planner import DAY_COUNT
from markwell.schemas import ApiModel, RequestModel

OutdatedReason = Literal["exclusions", "pregnancy", "library"]


class IngredientItem(ApiModel):
    id: str
    name: str
    color: str = Field(description="A color name, for the dish's illustration.")
    metric_amount: str
    us_amount: str


class NutritionFacts(ApiModel):
    """Energy is in kcal, and the other values are in grams."""

    calories: int
    protein: int
    carbohydrate: int
    fat: int
    fiber: int


class MealItem(ApiModel):
    meal_type: MealType
    name: str
    minutes: int
    reasons: list[str]
    nutrition: NutritionFacts
    allergens: list[str]
    ingredients: list[IngredientItem] = Field(description="Scaled to the member's portion.")
    steps: list[str]


class PlanDay(ApiModel):
    date: date
    nutrition: NutritionFacts
    meals: list[MealItem]


class ShoppingAisle(ApiModel):
    aisle: Aisle
    items: list[IngredientItem]


class PlanDetail(ApiModel):
    id: UUID
    summary: str
    calorie_target: int
    emphases: list[Emphasis]
    is_reviewed: bool
    clinician_note: str | None
    days: list[PlanDay]
    shopping_list: list[ShoppingAisle]
    checked_ingredient_ids: list[str]


class PlanOverview(ApiModel):
    plan: PlanDetail | None = Field(description="The newest released plan, unless it is outdated.")
    outdated_reason: OutdatedReason | None
    latest_state: PlanState | None = Field(description="The state of the newest requested plan.")
    needs_allergy_answer: bool
    unchecked_allergies: list[str]
    remaining_plan_count: int


class MealSwap(RequestModel):
    day_index: int = Field(ge=0, lt=DAY_COUNT)
    meal_type: MealType


class ShoppingItemChange(RequestModel):
    is_checked: bool
