import pytest

from markwell.advisor.built_in.allergies import GLUTEN_TEXT
from markwell.advisor.knowledge import read_data_file
from markwell.advisor.memory_extraction import extract_facts
from markwell.profiles.choices import Allergen
from tests.advisor.contexts import answer_question

WARNING_OPENING = "**You've told us that you're allergic to"


@pytest.mark.parametrize(
    ("text", "fields"),
    [
        ("Is peanut butter a good snack?", {"food_allergies": ("peanuts",)}),
        ("Are walnuts good for my LDL?", {"food_allergies": ("tree_nuts",)}),
        ("Can I have kiwis?", {"food_allergies": ("Kiwi",)}),
        ("Can I eat prawns?", {"memory_facts": ("I'm allergic to shrimp",)}),
    ],
)
def test_question_about_an_allergen_opens_with_a_warning(text, fields):
    assert answer_question(text, **fields).text.startswith(WARNING_OPENING)


@pytest.mark.parametrize("text", ["Should I freeze my eggs?", "Is oatmeal good for me?"])
def test_question_without_the_allergen_gets_no_warning(text):
    assert WARNING_OPENING not in answer_question(text, food_allergies=("eggs",)).text


def test_draft_about_a_related_drug_opens_with_a_warning():
    answer = answer_question("Is amoxicillin ok?", medication_allergies=("Penicillin",))

    assert answer.text.startswith(f"{WARNING_OPENING} penicillin")


def test_draft_about_an_unrelated_drug_gets_no_warning():
    text = "I'm allergic to penicillin, can I take doxycycline?"

    assert WARNING_OPENING not in answer_question(text, medication_allergies=("Penicillin",)).text


@pytest.mark.parametrize(
    ("text", "fields"),
    [
        ("Can I have chicken satay?", {"food_allergies": ("peanuts",)}),
        ("Can I have miso soup?", {"food_allergies": ("soy",)}),
        ("Is pesto healthy?", {"food_allergies": ("tree_nuts",)}),
        ("Can I eat pad thai?", {"memory_facts": ("I have a peanut allergy",)}),
    ],
)
def test_dish_that_often_contains_an_allergen_opens_with_a_warning(text, fields):
    assert "often contains that" in answer_question(text, **fields).paragraphs[0]


def test_dish_without_the_allergen_gets_no_warning():
    assert WARNING_OPENING not in answer_question("Is pesto ok?", food_allergies=("soy",)).text


def test_warning_replaces_a_declined_answer():
    assert len(answer_question("Is baklava ok?", food_allergies=("tree_nuts",)).paragraphs) == 1


def test_dish_with_wheat_opens_with_a_warning_in_celiac_disease():
    answer = answer_question("Can I eat couscous?", profile_facts=("Condition: Celiac disease",))

    assert answer.paragraphs[0] == GLUTEN_TEXT


def test_celiac_disease_in_the_family_gives_no_warning():
    answer = answer_question("Can I eat couscous?", memory_facts=("My mum has celiac disease",))

    assert GLUTEN_TEXT not in answer.paragraphs


def test_dishes_are_listed_for_every_allergen():
    assert set(read_data_file("dishes")) == set(Allergen)


def test_stated_need_to_avoid_gluten_is_remembered_and_warned_of():
    facts = tuple(extract_facts("I can't have gluten"))

    assert answer_question("Is soy sauce ok?", memory_facts=facts).paragraphs[0] == GLUTEN_TEXT


def test_draft_about_a_relatives_medicine_for_the_member_opens_with_a_warning():
    text = "My mum has amoxicillin, can I take it?"

    assert WARNING_OPENING in answer_question(text, medication_allergies=("Penicillin",)).text
