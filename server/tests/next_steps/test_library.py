import pytest

from markwell.biomarkers.catalogue import find_biomarker
from markwell.next_steps.foods import collect_excluded_terms, format_food_list
from markwell.next_steps.library import ANY_MARKER, get_tags_by_food, list_topics
from markwell.profiles.choices import Diet
from markwell.profiles.models import Profile
from markwell.safety.gate import HELD_CATEGORIES, classify_output

TEMPLATES = {f"{topic.key}.{step.key}": step for topic in list_topics() for step in topic.steps}
SELF_CARE_KEYS = [key for key, step in TEMPLATES.items() if step.category not in HELD_CATEGORIES]


def format_allowed_foods(foods, **answers):
    profile = Profile(**{"allergies": []} | answers)
    return format_food_list(foods, collect_excluded_terms(profile))


def test_every_trigger_is_a_catalogue_marker():
    codes = {code for topic in list_topics() for codes in topic.triggers.values() for code in codes}

    assert [code for code in codes - {ANY_MARKER} if find_biomarker(code) is None] == []


def test_template_keys_are_unique():
    assert len(TEMPLATES) == sum(len(topic.steps) for topic in list_topics())


def test_templates_use_exactly_the_tagged_foods():
    lists = [foods for step in TEMPLATES.values() for foods in step.foods.values()]

    assert {food for foods in lists for food in foods} == set(get_tags_by_food())


def test_no_template_names_a_food_outside_its_filtered_lists():
    text = " ".join(f"{step.title} {step.text}" for step in TEMPLATES.values()).lower()

    assert [food for food in get_tags_by_food() if food in text] == []


@pytest.mark.parametrize("key", SELF_CARE_KEYS)
def test_the_gate_releases_a_self_care_step(key):
    step = TEMPLATES[key]
    foods = {name: ", ".join(foods) for name, foods in step.foods.items()}
    text = f"{step.title}\n{step.text}".format(marker="Ferritin", retest_time="in March", **foods)

    assert classify_output(text, category=step.category).spans == ()


@pytest.mark.parametrize(
    ("answers", "food"),
    [
        ({"diet": Diet.PESCATARIAN}, "lean beef"),
        ({"diet": Diet.VEGETARIAN}, "sardines"),
        ({"diet": Diet.VEGAN}, "eggs"),
        ({"diet": Diet.VEGAN}, "yogurt"),
        ({"allergies": ["soy"]}, "tofu"),
        ({"allergies": ["tree_nuts"]}, "walnuts"),
        ({"allergies": None}, "salmon"),
        ({"other_allergies": [" Lentil "]}, "lentils"),
        ({"other_allergies": ["Legumes"]}, "chickpeas"),
        ({"other_allergies": ["oranges and kiwi"]}, "citrus"),
        ({"other_allergies": ["Celiac"]}, "barley"),
        ({"other_allergies": ["pecans"]}, "walnuts"),
        ({"other_allergies": ["alpha-gal"]}, "lean beef"),
        ({"conditions": ["Coeliac disease"]}, "barley"),
        ({"conditions": ["Lactose intolerance"]}, "yogurt"),
        ({"conditions": ["Alpha-gal syndrome"]}, "lean beef"),
    ],
)
def test_an_excluded_food_is_left_out(answers, food):
    assert format_allowed_foods([food, "brown rice"], **answers) == "brown rice"


def test_a_food_list_names_three_foods():
    foods = ["lentils", "sardines", "tofu", "spinach"]

    assert format_allowed_foods(foods) == "lentils, sardines or tofu"
