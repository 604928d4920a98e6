"""The bundled ingredients and recipes. A recipe's tags and nutrients are computed."""

import csv
from dataclasses import dataclass
from enum import StrEnum
from functools import cache, cached_property
from pathlib import Path
from typing import Any

from markwell.data_files import read_yaml_file

DATA_DIRECTORY = Path(__file__).parent / "data"


class MealType(StrEnum):
    BREAKFAST = "breakfast"
    LUNCH = "lunch"
    DINNER = "dinner"


class Aisle(StrEnum):
    """In the order of the shopping list."""

    PRODUCE = "produce"
    MEAT_AND_FISH = "meat_and_fish"
    CHILLED = "chilled"
    BAKERY = "bakery"
    GRAINS = "grains"
    CANS = "cans"
    NUTS_AND_SEEDS = "nuts_and_seeds"
    PANTRY = "pantry"
    SPICES = "spices"
    FROZEN = "frozen"


class Nutrient(StrEnum):
    """In grams, except energy (kcal), minerals (mg) and vitamins (µg)."""

    CALORIES = "calories"
    PROTEIN = "protein"
    CARBOHYDRATE = "carbohydrate"
    FAT = "fat"
    SATURATED_FAT = "saturated_fat"
    FIBER = "fiber"
    OMEGA_3 = "omega_3"
    IRON = "iron"
    MAGNESIUM = "magnesium"
    SODIUM = "sodium"
    FOLATE = "folate"
    VITAMIN_B12 = "vitamin_b12"
    VITAMIN_D = "vitamin_d"


@dataclass(frozen=True, eq=False)
class Ingredient:
    id: str
    name: str
    aisle: Aisle
    color: str
    measure: str
    measure_grams: float
    # Diet, allergen and pregnancy tags.
    tags: frozenset[str]
    # Food families, components and other names, for free-text allergies.
    groups: frozenset[str]
    nutrients_per_100_grams: dict[Nutrient, float]


@dataclass(frozen=True, eq=False)
class Recipe:
    """One serving. Stored plans refer to a recipe by `name`."""

    name: str
    meal_type: MealType
    minutes: int
    grams_by_ingredient: dict[Ingredient, float]
    steps: list[str]

    @cached_property
    def nutrients(self) -> dict[Nutrient, float]:
        return {nutrient: sum(self.list_amounts(nutrient).values()) for nutrient in Nutrient}

    @cached_property
    def main_protein(self) -> Ingredient:
        amounts = self.list_amounts(Nutrient.PROTEIN)
        return max(amounts, key=amounts.__getitem__)

    def list_amounts(self, nutrient: Nutrient) -> dict[Ingredient, float]:
        """Return how much of `nutrient` each ingredient contributes."""
        return {
            ingredient: ingredient.nutrients_per_100_grams[nutrient] * grams / 100
            for ingredient, grams in self.grams_by_ingredient.items()
        }


@cache
def get_ingredients_by_id() -> dict[str, Ingredient]:
    with (DATA_DIRECTORY / "ingredients.csv").open(encoding="utf-8", newline="") as file:
        return {row["id"]: _parse_ingredient(row) for row in csv.DictReader(file)}


@cache
def get_recipes_by_name() -> dict[str, Recipe]:
    return {
        name: _parse_recipe(name, meal_type, fields)
        for meal_type in MealType
        for name, fields in read_yaml_file(DATA_DIRECTORY / f"recipes/{meal_type}.yaml").items()
    }


def _parse_ingredient(row: dict[str, str]) -> Ingredient:
    return Ingredient(
        id=row["id"],
        name=row["name"],
        aisle=Aisle(row["aisle"]),
        color=row["color"],
        measure=row["measure"],
        measure_grams=float(row["measure_grams"]),
        tags=frozenset(row["tags"].split()),
        groups=frozenset(row["groups"].split()),
        nutrients_per_100_grams={nutrient: float(row[nutrient]) for nutrient in Nutrient},
    )


def _parse_recipe(name: str, meal_type: MealType, fields: dict[str, Any]) -> Recipe:
    ingredients = get_ingredients_by_id()
    grams_by_ingredient = {ingredients[key]: grams for key, grams in fields["grams"].items()}
    return Recipe(name, meal_type, fields["minutes"], grams_by_ingredient, fields["steps"])
