"""Chooses the foods that a step may name for a member."""

from collections.abc import Iterable

from markwell.next_steps.library import get_tags_by_food
from markwell.phrasing import join_words
from markwell.profiles.choices import Allergen
from markwell.profiles.food_restrictions import collect_excluded_tags, extract_stems
from markwell.profiles.models import Profile

MAX_FOODS_PER_LIST = 3


def collect_excluded_terms(profile: Profile) -> frozenset[str]:
    """Return the food words and tags to avoid. A skipped allergy question excludes all nine."""
    phrases = [*collect_excluded_tags(profile), *(profile.other_allergies or ())]
    if profile.allergies is None:
        phrases += Allergen
    return frozenset(extract_stems(phrases))


def format_food_list(foods: Iterable[str], excluded_terms: frozenset[str]) -> str | None:
    """Return the first allowed `foods` as "a, b or c", or None if every one is excluded."""
    allowed_foods = [
        food
        for food in foods
        if excluded_terms.isdisjoint(extract_stems([food, *get_tags_by_food()[food]]))
    ]
    return join_words(allowed_foods[:MAX_FOODS_PER_LIST], "or") if allowed_foods else None
