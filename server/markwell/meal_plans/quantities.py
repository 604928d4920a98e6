"""Formats an ingredient's weight as a cook measures it, in metric and in US units."""

import math

from markwell.meal_plans.library import Ingredient
from markwell.meal_plans.schemas import IngredientItem

OUNCES_PER_POUND = 16
TEASPOONS_PER_TABLESPOON = 3
TABLESPOONS_PER_CUP = 16

_FRACTIONS = ("", "¼", "½", "¾")
_COUNTED_MEASURES = ("piece", "slice", "clove", "stalk")


def present_ingredient(
    ingredient: Ingredient, grams: float, *, buys_whole: bool = False
) -> IngredientItem:
    """With `buys_whole`, a counted ingredient is rounded up to whole pieces."""
    count = grams / ingredient.measure_grams
    if ingredient.measure in _COUNTED_MEASURES:
        noun = "" if ingredient.measure == "piece" else ingredient.measure
        # Nobody cooks 2¼ eggs, so a count above one is whole.
        rounded_count = math.ceil(count) if buys_whole else round(count) if count > 1 else count
        metric_amount = us_amount = _format_count(rounded_count, noun)
    else:
        us_amount = _format_us_amount(count, ingredient.measure)
        is_spooned = ingredient.measure in ("tsp", "tbsp") and us_amount.endswith("sp")
        metric_amount = us_amount if is_spooned else _format_metric_amount(grams, ingredient)
    return IngredientItem(
        id=ingredient.id,
        name=ingredient.name,
        color=ingredient.color,
        metric_amount=metric_amount,
        us_amount=us_amount,
    )


def _format_metric_amount(grams: float, ingredient: Ingredient) -> str:
    unit = "ml" if ingredient.measure == "liquid_cup" else "g"
    return f"{max(round(grams / 5) * 5, 5):,} {unit}"


def _format_us_amount(count: float, measure: str) -> str:
    if measure == "oz":
        if count >= OUNCES_PER_POUND:
            return f"{_format_quarters(count / OUNCES_PER_POUND)} lb"
        return f"{_format_quarters(count)} oz"
    tablespoon_count = {"tsp": count / TEASPOONS_PER_TABLESPOON, "tbsp": count}.get(
        measure, count * TABLESPOONS_PER_CUP
    )
    if tablespoon_count < 1:
        return f"{_format_quarters(tablespoon_count * TEASPOONS_PER_TABLESPOON)} tsp"
    if tablespoon_count < TABLESPOONS_PER_CUP / 2:
        return f"{_format_quarters(round(tablespoon_count * 2) / 2)} tbsp"
    return _format_count(tablespoon_count / TABLESPOONS_PER_CUP, "cup")


def _format_count(count: float, noun: str) -> str:
    plural_suffix = "s" if noun and round(count * 4) > 4 else ""
    return f"{_format_quarters(count)} {noun}{plural_suffix}".strip()


def _format_quarters(value: float) -> str:
    whole, quarter_count = divmod(max(round(value * 4), 1), 4)
    return f"{whole or ''}{_FRACTIONS[quarter_count]}"
