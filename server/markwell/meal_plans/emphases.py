"""Chooses the nutrients that a plan favors, and rates and explains a recipe against them."""

import re
from collections.abc import Collection, Mapping
from datetime import date
from functools import cache

from pydantic import BaseModel, ConfigDict

from markwell.data_files import read_yaml_file
from markwell.meal_plans.content import Emphasis
from markwell.meal_plans.library import DATA_DIRECTORY, Nutrient, Recipe
from markwell.next_steps.library import Trait
from markwell.next_steps.traits import collect_traits
from markwell.profiles.choices import Goal, PregnancyStatus
from markwell.profiles.models import Profile
from markwell.results.flags import Flag
from markwell.results.schemas import ResultItem

REFERENCE_CALORIES = 500
MAX_REASON_COUNT = 2
MAX_RATING = 1.25
MARKER_WEIGHT = 2
# A second food is named as a source only above this share of the nutrient.
MIN_SOURCE_SHARE = 0.15

_GOAL_CAUSES = {
    Goal.MORE_ENERGY: "your energy goal",
    Goal.BETTER_SLEEP: "your sleep goal",
    Goal.LOSE_WEIGHT: "your weight goal",
    Goal.BUILD_MUSCLE: "your muscle goal",
    Goal.HEART_HEALTH: "your heart health goal",
    Goal.BLOOD_SUGAR: "your blood sugar goal",
    Goal.FERTILITY: "your fertility goal",
    Goal.LONGEVITY: "your longevity goal",
}
_PREGNANCY_CAUSES = {
    PregnancyStatus.PREGNANT: "your pregnancy",
    PregnancyStatus.POSTPARTUM: "your recovery after birth",
    PregnancyStatus.TRYING: "the months before pregnancy",
}
_IRON_OVERLOAD_PATTERN = re.compile(r"ha?emochromatosis|iron overload|thalass", re.IGNORECASE)


class EmphasisRule(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True)

    nutrient: Nutrient
    label: str
    threshold: float
    is_limit: bool = False
    reason: str
    low_markers: tuple[str, ...] = ()
    high_markers: tuple[str, ...] = ()
    goals: tuple[Goal, ...] = ()
    pregnancy_statuses: tuple[PregnancyStatus, ...] = ()


@cache
def get_rules_by_nutrient() -> dict[Nutrient, EmphasisRule]:
    rules = map(EmphasisRule.model_validate, read_yaml_file(DATA_DIRECTORY / "emphases.yaml"))
    return {rule.nutrient: rule for rule in rules}


def choose_emphases(
    profile: Profile, results: Mapping[str, ResultItem], blocked_dates: Collection[date] = ()
) -> list[Emphasis]:
    """Return at most one emphasis per nutrient, those caused by a marker first.

    A critical value, or a result from `blocked_dates`, can remove an emphasis but not cause one.
    """
    unsafe_nutrients = _list_unsafe_nutrients(profile, results)
    usable_results = {
        code: result
        for code, result in results.items()
        if result.collected_on not in blocked_dates and not result.is_critical
    }
    emphases = [
        emphasis
        for rule in get_rules_by_nutrient().values()
        if rule.nutrient not in unsafe_nutrients
        and (emphasis := _match_rule(rule, profile, usable_results))
    ]
    return sorted(emphases, key=lambda emphasis: emphasis.marker_code is None)


def rate_recipe(recipe: Recipe, emphases: list[Emphasis]) -> float:
    """Return the weighted mean rating, from 0 to `MAX_RATING`."""
    weights = [MARKER_WEIGHT if emphasis.marker_code else 1 for emphasis in emphases]
    ratings = [min(_rate_nutrient(recipe, emphasis.nutrient), MAX_RATING) for emphasis in emphases]
    weighted_sum = sum(weight * rating for weight, rating in zip(weights, ratings, strict=True))
    return weighted_sum / (sum(weights) or 1)


def explain_recipe(recipe: Recipe, emphases: list[Emphasis]) -> list[str]:
    """Name only the emphases whose threshold the recipe meets."""
    rules = get_rules_by_nutrient()
    reasons = [
        rules[emphasis.nutrient].reason.format(foods=_format_sources(recipe, emphasis.nutrient))
        + f", for {emphasis.cause}."
        for emphasis in emphases
        if _rate_nutrient(recipe, emphasis.nutrient) >= 1
    ]
    fallback = f"Adds variety to your week, with {_format_sources(recipe, Nutrient.CALORIES)}."
    return reasons[:MAX_REASON_COUNT] or [fallback]


def _list_unsafe_nutrients(profile: Profile, results: Mapping[str, ResultItem]) -> set[Nutrient]:
    nutrients = set()
    if Trait.KIDNEY_DISEASE in collect_traits(profile, results):
        nutrients |= {Nutrient.PROTEIN, Nutrient.MAGNESIUM}
    has_high_iron = any(
        code in results and results[code].flag is Flag.HIGH
        for code in ("ferritin", "transferrin_saturation")
    )
    if has_high_iron or any(map(_IRON_OVERLOAD_PATTERN.search, profile.conditions or ())):
        nutrients.add(Nutrient.IRON)
    return nutrients


def _match_rule(
    rule: EmphasisRule, profile: Profile, results: Mapping[str, ResultItem]
) -> Emphasis | None:
    def build_emphasis(cause: str, marker_code: str | None = None) -> Emphasis:
        return Emphasis(
            nutrient=rule.nutrient, label=rule.label, cause=cause, marker_code=marker_code
        )

    for flag, codes in ((Flag.LOW, rule.low_markers), (Flag.HIGH, rule.high_markers)):
        for code in codes:
            if code in results and results[code].flag is flag:
                name = _lowercase_first_word(results[code].name)
                return build_emphasis(f"your {flag} {name}", code)
    for status in rule.pregnancy_statuses:
        if status is profile.pregnancy_status:
            return build_emphasis(_PREGNANCY_CAUSES[status])
    for goal in rule.goals:
        if goal in (profile.goals or ()):
            return build_emphasis(_GOAL_CAUSES[goal])
    return None


def _rate_nutrient(recipe: Recipe, nutrient: Nutrient) -> float:
    """Return 1 at the rule's threshold, and more for a better fit."""
    rule = get_rules_by_nutrient()[nutrient]
    density = recipe.nutrients[nutrient] * REFERENCE_CALORIES / recipe.nutrients[Nutrient.CALORIES]
    ratio = density / rule.threshold
    return max(2 - ratio, 0) if rule.is_limit else ratio


def _format_sources(recipe: Recipe, nutrient: Nutrient) -> str:
    amounts = recipe.list_amounts(nutrient)
    first, second, *_ = sorted(amounts, key=amounts.__getitem__, reverse=True)
    has_second_source = amounts[second] > MIN_SOURCE_SHARE * recipe.nutrients[nutrient]
    sources = [first, second] if has_second_source else [first]
    return " and ".join(source.id.replace("_", " ") for source in sources)


def _lowercase_first_word(name: str) -> str:
    """Lowercase "Ferritin", and keep an abbreviation such as "LDL" or "HbA1c"."""
    return name[0].lower() + name[1:] if name.split()[0].istitle() else name
