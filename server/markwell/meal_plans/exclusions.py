"""The ingredients that a member's diet, allergies, conditions and pregnancy exclude."""

import re
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from functools import cache

from markwell.meal_plans.library import (
    Ingredient,
    Recipe,
    get_ingredients_by_id,
    get_recipes_by_name,
    read_data_file,
)
from markwell.profiles.choices import Diet, PregnancyStatus
from markwell.profiles.models import Profile

_EXCLUDED_TAGS_BY_DIET: dict[Diet | None, set[str]] = {
    Diet.PESCATARIAN: {"meat"},
    Diet.VEGETARIAN: {"meat", "fish", "shellfish"},
    Diet.VEGAN: {"meat", "fish", "shellfish", "milk", "eggs", "honey"},
}


@dataclass(frozen=True)
class Exclusions:
    ingredients: frozenset[Ingredient]
    # Free-text entries, as typed, with a word that the ingredient table does not know.
    unchecked_allergies: list[str]

    def allows_recipe(self, recipe: Recipe) -> bool:
        return self.ingredients.isdisjoint(recipe.grams_by_ingredient)

    def list_allowed_recipes(self) -> list[Recipe]:
        return list(filter(self.allows_recipe, get_recipes_by_name().values()))


@dataclass(frozen=True)
class _Vocabulary:
    ignored_stems: set[str]
    ingredients_by_stem: dict[str, set[Ingredient]]
    ingredients_by_condition_stem: dict[str, set[Ingredient]]


def collect_exclusions(profile: Profile) -> Exclusions:
    """Each known word of a free-text entry excludes on its own, which errs towards excluding."""
    vocabulary = _load_vocabulary()
    tags = {*(profile.allergies or ()), *_EXCLUDED_TAGS_BY_DIET.get(profile.diet, ())}
    if profile.pregnancy_status in (PregnancyStatus.PREGNANT, PregnancyStatus.TRYING):
        tags.add("pregnancy_risk")
    excluded = _find_ingredients(tags)
    for stem in _extract_stems(profile.conditions or ()):
        excluded.update(vocabulary.ingredients_by_condition_stem.get(stem, ()))

    unchecked_allergies = []
    for entry in profile.other_allergies or ():
        stems = _extract_stems([entry]) - vocabulary.ignored_stems
        matches = [vocabulary.ingredients_by_stem.get(stem, set()) for stem in stems]
        excluded.update(*matches)
        if not (matches and all(matches)):
            unchecked_allergies.append(entry)
    return Exclusions(frozenset(excluded), unchecked_allergies)


def _find_ingredients(labels: set[str]) -> set[Ingredient]:
    """Return the ingredients with a tag or a group in `labels`."""
    return {
        ingredient
        for ingredient in get_ingredients_by_id().values()
        if labels & (ingredient.tags | ingredient.groups)
    }


def _extract_stems(phrases: Iterable[str]) -> set[str]:
    """Return the lowercase words, without the endings that differ in the plural."""
    words = re.findall(r"[^\W_]+", " ".join(phrases).casefold())
    return {re.sub(r"(?<=..)(ies|[eiy]?s|[eiy])$", "", word) for word in words}


def _index_synonyms(words_by_label: dict[str, str]) -> defaultdict[str, set[Ingredient]]:
    index = defaultdict[str, set[Ingredient]](set)
    for label, words in words_by_label.items():
        for stem in _extract_stems([words]):
            index[stem] |= _find_ingredients({label})
    return index


@cache
def _load_vocabulary() -> _Vocabulary:
    terms = read_data_file("allergy_terms.yaml")
    ingredients_by_stem = _index_synonyms(terms["synonyms"])
    for ingredient in get_ingredients_by_id().values():
        for stem in _extract_stems([ingredient.id, *ingredient.tags, *ingredient.groups]):
            ingredients_by_stem[stem].add(ingredient)
    return _Vocabulary(
        ignored_stems=_extract_stems([terms["ignored"]]),
        ingredients_by_stem=dict(ingredients_by_stem),
        ingredients_by_condition_stem=dict(_index_synonyms(terms["conditions"])),
    )
