"""The ingredients that a member's diet, allergies, conditions and pregnancy exclude."""

from collections import defaultdict
from dataclasses import dataclass
from functools import cache

from markwell.meal_plans.library import (
    Ingredient,
    Recipe,
    get_ingredients_by_id,
    get_recipes_by_name,
)
from markwell.profiles.choices import PregnancyStatus
from markwell.profiles.food_restrictions import (
    collect_excluded_tags,
    extract_food_stems,
    extract_stems,
    find_synonym_tags,
)
from markwell.profiles.models import Profile


@dataclass(frozen=True)
class Exclusions:
    ingredients: frozenset[Ingredient]
    # Free-text entries, as typed, with a word that the ingredient table does not know.
    unchecked_allergies: list[str]

    def allows_recipe(self, recipe: Recipe) -> bool:
        return self.ingredients.isdisjoint(recipe.grams_by_ingredient)

    def list_allowed_recipes(self) -> list[Recipe]:
        return list(filter(self.allows_recipe, get_recipes_by_name().values()))


def collect_exclusions(profile: Profile) -> Exclusions:
    tags = collect_excluded_tags(profile)
    if profile.pregnancy_status in (PregnancyStatus.PREGNANT, PregnancyStatus.TRYING):
        tags.add("pregnancy_risk")
    excluded = _find_tagged_ingredients(tags)

    unchecked_allergies = []
    for entry in profile.other_allergies or ():
        matches = [_find_named_ingredients(stem) for stem in extract_food_stems(entry)]
        excluded.update(*matches)
        if not (matches and all(matches)):
            unchecked_allergies.append(entry)
    return Exclusions(frozenset(excluded), unchecked_allergies)


def _find_tagged_ingredients(tags: set[str]) -> set[Ingredient]:
    """Return the ingredients with a tag or a group in `tags`."""
    return {
        ingredient
        for ingredient in get_ingredients_by_id().values()
        if tags & (ingredient.tags | ingredient.groups)
    }


def _find_named_ingredients(stem: str) -> set[Ingredient]:
    synonym_matches = _find_tagged_ingredients(find_synonym_tags({stem}))
    return _index_ingredients_by_stem().get(stem, set()) | synonym_matches


@cache
def _index_ingredients_by_stem() -> dict[str, set[Ingredient]]:
    index = defaultdict[str, set[Ingredient]](set)
    for ingredient in get_ingredients_by_id().values():
        for stem in extract_stems([ingredient.id, *ingredient.tags, *ingredient.groups]):
            index[stem].add(ingredient)
    return dict(index)
