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
        metric_amount = us_amount = _format_count(_round_count(count, buys_whole), noun)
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


def _round_count(count: float, buys_whole: bool) -> float:
    if buys_whole:
        return math.ceil(count)
    # Nobody cooks 2¼ eggs, so a count above one is whole.
    return round(count) if count > 1 else count


def _format_metric_amount(grams: float, ingredient: Ingredient) -> str:
    unit = "ml" if ingredient.measure == "liquid_cup" else "g"
    return f"{max(round(grams / 5) * 5, 5):,} {unit}"


def _format_us_amount(count: float, measure: str) -> str:
    if measure == "oz":
        if count >= OUNCES_PER_POUND:
            return f"{_format_quarters(count / OUNCES_PER_POUND)} lb"
        return f"{_format_quarters(count)} oz"
    tablespoon_count = _convert_to_tablespoons(count, measure)
    if tablespoon_count < 1:
        return f"{_format_quarters(tablespoon_count * TEASPOONS_PER_TABLESPOON)} tsp"
    if tablespoon_count < TABLESPOONS_PER_CUP / 2:
        return f"{_format_quarters(round(tablespoon_count * 2) / 2)} tbsp"
    return _format_count(tablespoon_count / TABLESPOONS_PER_CUP, "cup")


def _convert_to_tablespoons(count: float, measure: str) -> float:
    if measure == "tsp":
        return count / TEASPOONS_PER_TABLESPOON
    return count if measure == "tbsp" else count * TABLESPOONS_PER_CUP


def _format_count(count: float, noun: str) -> str:
    plural_suffix = "s" if noun and round(count * 4) > 4 else ""
    return f"{_format_quarters(count)} {noun}{plural_suffix}".strip()


def _format_quarters(value: float) -> str:
    whole, quarter_count = divmod(max(round(value * 4), 1), 4)
    return f"{whole or ''}{_FRACTIONS[quarter_count]}"
