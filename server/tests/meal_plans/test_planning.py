from statistics import mean

import pytest

from markwell.meal_plans.calories import calculate_calorie_target
from markwell.meal_plans.content import Emphasis
from markwell.meal_plans.emphases import choose_emphases, explain_recipe, get_rules_by_nutrient
from markwell.meal_plans.library import Nutrient, get_ingredients_by_id, get_recipes_by_name
from markwell.meal_plans.quantities import present_ingredient
from markwell.profiles.choices import ActivityLevel, PregnancyStatus, SexAtBirth
from markwell.safety.gate import classify_output
from tests.meal_plans.plans import TODAY, build_planner, build_profile, plan_meals

LOSE_WEIGHT = {"goals": ["lose_weight"]}


def test_library_has_at_least_130_recipes():
    assert len(get_recipes_by_name()) >= 130


def test_every_serving_has_the_calories_of_a_meal():
    calories = [recipe.nutrients[Nutrient.CALORIES] for recipe in get_recipes_by_name().values()]

    assert 330 <= min(calories) <= max(calories) <= 750


def test_every_ingredient_is_used():
    recipes = get_recipes_by_name().values()

    used = {ingredient for recipe in recipes for ingredient in recipe.grams_by_ingredient}

    assert used == set(get_ingredients_by_id().values())


def test_calories_of_every_recipe_agree_with_its_macronutrients():
    for recipe in get_recipes_by_name().values():
        amounts = recipe.nutrients
        expected = 4 * (amounts["protein"] + amounts["carbohydrate"]) + 9 * amounts["fat"]
        assert amounts["calories"] == pytest.approx(expected, rel=0.12), recipe.name


def test_gate_releases_every_recipe_name_and_reason():
    texts = set(get_recipes_by_name())
    for nutrient in get_rules_by_nutrient():
        emphases = [Emphasis(nutrient=nutrient, label="", cause="your energy goal")]
        for recipe in get_recipes_by_name().values():
            texts.update(explain_recipe(recipe, emphases))

    assert [text for text in sorted(texts) if classify_output(text).is_held] == []


@pytest.mark.parametrize(
    ("answers", "expected_calories"),
    [
        # (10 x 70 + 6.25 x 168 - 5 x 40 - 161) x 1.55 = 2153
        ({}, 2150),
        ({"sex_at_birth": SexAtBirth.MALE}, 2400),
        ({"weight_kg": None}, 2000),
        ({"goals": ["build_muscle"]}, 2400),
        (LOSE_WEIGHT, 1750),
        (LOSE_WEIGHT | {"activity_level": ActivityLevel.SEDENTARY}, 1400),
        (LOSE_WEIGHT | {"weight_kg": 50}, 1850),
        (LOSE_WEIGHT | {"conditions": ["Past anorexia"]}, 2150),
        (LOSE_WEIGHT | {"pregnancy_status": PregnancyStatus.POSTPARTUM}, 2150),
        (LOSE_WEIGHT | {"pregnancy_status": PregnancyStatus.PREGNANT}, 2500),
    ],
)
def test_calorie_target_follows_the_profile(answers, expected_calories):
    assert calculate_calorie_target(build_profile(**answers), TODAY).calories == expected_calories


@pytest.mark.parametrize("calorie_target", [1400, 2150, 3950])
def test_each_day_is_at_most_100_kcal_above_the_target(calorie_target):
    for meals in build_planner(build_profile(), calorie_target=calorie_target).plan_week():
        calories = sum(meal.get_amount(Nutrient.CALORIES) for meal in meals)
        assert calorie_target <= calories <= calorie_target + 100


@pytest.mark.parametrize(
    ("goal", "nutrient"),
    [("build_muscle", "protein"), ("more_energy", "iron"), ("blood_sugar", "fiber")],
)
def test_goal_raises_its_nutrient(goal, nutrient):
    def calculate_mean_amount(profile):
        return mean(meal.get_amount(nutrient) for meal in plan_meals(profile))

    baseline = calculate_mean_amount(build_profile())

    assert calculate_mean_amount(build_profile(goals=[goal])) > 1.1 * baseline


@pytest.mark.parametrize(
    ("goal", "condition"), [("build_muscle", "Kidney disease"), ("more_energy", "Hemochromatosis")]
)
def test_condition_removes_an_unsafe_emphasis(goal, condition):
    assert choose_emphases(build_profile(goals=[goal], conditions=[condition]), {}) == []


def test_recipe_below_the_threshold_does_not_claim_the_nutrient():
    recipe = get_recipes_by_name()["Peaches with cottage cheese and almonds"]
    emphases = choose_emphases(build_profile(goals=["more_energy"]), {})

    assert explain_recipe(recipe, emphases)[0].startswith("Adds variety")


@pytest.mark.parametrize(
    ("ingredient_id", "grams", "expected_amounts"),
    [
        ("eggs", 115, ("2", "2")),
        ("avocado", 70, ("½", "½")),
        ("garlic", 6, ("2 cloves", "2 cloves")),
        ("salmon", 142, ("140 g", "5 oz")),
        ("potato", 680, ("680 g", "1½ lb")),
        ("milk", 360, ("360 ml", "1½ cups")),
        ("olive_oil", 13.5, ("1 tbsp", "1 tbsp")),
        ("cumin", 0.1, ("¼ tsp", "¼ tsp")),
    ],
)
def test_amounts_are_kitchen_measures(ingredient_id, grams, expected_amounts):
    item = present_ingredient(get_ingredients_by_id()[ingredient_id], grams)

    assert (item.metric_amount, item.us_amount) == expected_amounts
