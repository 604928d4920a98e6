import re

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from markwell.meal_plans.exclusions import collect_exclusions
from markwell.meal_plans.library import MealType, get_recipes_by_name
from markwell.meal_plans.planner import MIN_RECIPE_COUNT, TooFewRecipesError
from markwell.profiles.choices import Allergen, Diet, PregnancyStatus
from tests.meal_plans.plans import build_planner, build_profile, plan_meals

# The oracle reads the text that a member sees. It uses none of the ingredient table's tags.
PATTERNS = {
    "peanuts": r"peanut|satay",
    "tree_nuts": r"almond|walnut|cashew|pecan|pistachio|hazelnut|coconut",
    "milk": r"(?<!soy )(?<!oat )(?<!rice )(?<!coconut )milk|yogurt|cheese|feta|cheddar|mozzarella",
    "eggs": r"\beggs?\b(?!-free)|omelet|frittata",
    "fish": r"salmon|trout|\bcod\b|tuna|sardine|\bfish|swordfish",
    "shellfish": r"shrimp|mussel|prawn|crab",
    "soy": r"\bsoy|tofu|tempeh|edamame|miso",
    "wheat": r"\bwheat|bread|pasta|pita|\bwrap|bulgur|couscous|soba|soy sauce",
    "sesame": r"sesame|tahini|hummus",
    "meat": r"chicken|turkey|beef|sirloin|pork|liver",
    "honey": r"honey",
    "pregnancy": r"liver|swordfish|smoked salmon|deli |feta|goat cheese",
    "Tomatoes": r"tomato",
    "garlic": r"garlic|hummus|curry powder",
    "MUSHROOM": r"mushroom",
    "citrus": r"lemon|\blime|orange|hummus",
    "avocados": r"avocado",
}
FREE_TEXT_ALLERGIES = ["Tomatoes", "garlic", "MUSHROOM", "citrus", "avocados"]
FORBIDDEN_BY_DIET = {
    Diet.OMNIVORE: [],
    Diet.PESCATARIAN: ["meat"],
    Diet.VEGETARIAN: ["meat", "fish", "shellfish"],
    Diet.VEGAN: ["meat", "fish", "shellfish", "milk", "eggs", "honey"],
}


def find_forbidden_words(recipe, keys):
    names = [ingredient.name for ingredient in recipe.grams_by_ingredient]
    text = " | ".join([recipe.name, *names, *recipe.steps]).lower()
    return [word for key in keys for word in re.findall(PATTERNS[key], text)]


def list_excluded_ids(**answers):
    return {item.id for item in collect_exclusions(build_profile(**answers)).ingredients}


@settings(max_examples=300)
@given(
    diet=st.sampled_from(Diet),
    allergies=st.lists(st.sampled_from(Allergen), unique=True),
    other_allergies=st.lists(st.sampled_from(FREE_TEXT_ALLERGIES), unique=True, max_size=2),
    pregnancy_status=st.sampled_from(PregnancyStatus),
    seed=st.integers(),
)
def test_no_planned_or_swapped_meal_has_an_excluded_ingredient(seed, **answers):
    keys = [*FORBIDDEN_BY_DIET[answers["diet"]], *answers["allergies"], *answers["other_allergies"]]
    if answers["pregnancy_status"] in (PregnancyStatus.PREGNANT, PregnancyStatus.TRYING):
        keys.append("pregnancy")
    planner = build_planner(build_profile(**answers), seed)

    try:
        meals = [meal for day in planner.plan_week() for meal in day]
    except TooFewRecipesError as error:
        assert error.body.details["recipeCount"] < MIN_RECIPE_COUNT  # noqa: PT017
        return
    meals += [planner.plan_replacement(meal, meals) for meal in meals[:3]]

    assert [word for meal in meals for word in find_forbidden_words(meal.recipe, keys)] == []


@pytest.mark.parametrize("allergen", Allergen)
def test_allergen_tags_agree_with_the_text_of_every_recipe(allergen):
    exclusions = collect_exclusions(build_profile(allergies=[allergen]))
    recipes = get_recipes_by_name().values()

    excluded = {recipe.name for recipe in recipes if not exclusions.allows_recipe(recipe)}

    assert excluded == {item.name for item in recipes if find_forbidden_words(item, [allergen])}


def test_vegan_with_all_nine_allergies_gets_21_different_meals():
    meals = plan_meals(build_profile(diet=Diet.VEGAN, allergies=list(Allergen)))

    assert len({meal.recipe_name for meal in meals}) == 21


def test_too_few_recipes_is_an_error_that_names_the_meal_type():
    profile = build_profile(diet=Diet.VEGAN, other_allergies=["legumes", "seeds", "gluten"])

    with pytest.raises(TooFewRecipesError) as error:
        plan_meals(profile)

    assert error.value.body.details["mealType"] is MealType.BREAKFAST


@pytest.mark.parametrize(
    ("entry", "expected_ids"),
    [
        ("Strawberry", {"strawberries"}),
        ("kiwis", {"kiwi"}),
        ("chilies", {"chili_flakes", "curry_powder"}),
        ("nightshades", {"tomatoes", "eggplant", "potato", "paprika"}),
        ("Lactose intolerant", {"milk", "yogurt", "feta"}),
        ("chickpeas", {"chickpeas", "chickpea_flour", "hummus"}),
        ("nuts", {"almonds", "peanut_butter"}),
        ("corn/celery", {"corn", "polenta", "corn_tortillas", "celery"}),
        ("alpha-gal", {"beef", "steak", "pork"}),
        ("prawns", {"shrimp", "mussels"}),
    ],
)
def test_free_text_allergy_excludes_its_ingredients(entry, expected_ids):
    assert expected_ids <= list_excluded_ids(other_allergies=[entry])


@pytest.mark.parametrize("entry", ["Lupin", "kiwi and annatto", "tomatoe sose", "花生", "?"])
def test_allergy_with_an_unknown_word_is_named_as_unchecked(entry):
    exclusions = collect_exclusions(build_profile(other_allergies=["Mustard", entry]))

    assert exclusions.unchecked_allergies == [entry]


def test_celiac_disease_excludes_gluten():
    assert {"barley", "oats", "bread"} <= list_excluded_ids(conditions=["Coeliac disease"])
