"""Chooses the foods that a step may name for a member."""

import re
from collections.abc import Iterable

from markwell.next_steps.library import get_tags_by_food
from markwell.profiles.choices import Allergen, Diet
from markwell.profiles.models import Profile

MAX_FOODS_PER_LIST = 3

_EXCLUDED_TAGS_BY_DIET = {
    Diet.PESCATARIAN: ("meat",),
    Diet.VEGETARIAN: ("meat", "fish", "shellfish"),
    Diet.VEGAN: ("meat", "fish", "shellfish", "eggs", "milk"),
}
_CELIAC_PATTERN = re.compile(r"co?eliac|gluten", re.IGNORECASE)


def collect_excluded_terms(profile: Profile) -> frozenset[str]:
    """Return the food words and tags to avoid. A skipped allergy question excludes all nine."""
    allergens = list(Allergen) if profile.allergies is None else profile.allergies
    phrases = [*allergens, *(profile.other_allergies or ())]
    if profile.diet is not None:
        phrases += _EXCLUDED_TAGS_BY_DIET.get(profile.diet, ())
    if any(map(_CELIAC_PATTERN.search, profile.conditions or ())):
        phrases.append("gluten")
    return _extract_terms(phrases)


def format_food_list(foods: Iterable[str], excluded_terms: frozenset[str]) -> str | None:
    """Return the first allowed `foods` as "a, b or c", or None if every one is excluded."""
    allowed_foods = [
        food
        for food in foods
        if excluded_terms.isdisjoint(_extract_terms([food, *get_tags_by_food()[food]]))
    ]
    if not allowed_foods:
        return None
    *leading_foods, last_food = allowed_foods[:MAX_FOODS_PER_LIST]
    return f"{', '.join(leading_foods)} or {last_food}" if leading_foods else last_food


def _extract_terms(phrases: Iterable[str]) -> frozenset[str]:
    """Return the lower-case words, stemmed so that singular and plural are equal."""
    words = re.findall(r"[a-z]+", " ".join(phrases).lower())
    return frozenset(re.sub(r"(ies|es|s|e|y)$", "", word) for word in words)
