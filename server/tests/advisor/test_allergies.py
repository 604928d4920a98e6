import pytest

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
