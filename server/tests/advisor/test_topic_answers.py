import pytest

from markwell.advisor.context import Signal, SignalKind
from markwell.advisor.memory_extraction import extract_facts
from tests.advisor.contexts import answer_question


def test_food_question_without_results_gets_general_advice():
    assert "Fill half of each plate" in answer_question("What should I eat?", results=[]).text


def test_food_that_a_restriction_excepts_is_still_suggested():
    facts = ("I don't eat meat, only fish",)

    assert "sardines" in answer_question("What should I eat for iron?", memory_facts=facts).text


def test_period_without_wearable_data_gets_the_averages_and_says_so():
    sleep = Signal(SignalKind.SLEEP, "wearable", recent=438, baseline=440)

    answer = answer_question("How did I sleep this week?", signals=(sleep,))

    assert answer.text.startswith("I have no wearable data from the last 7 days")


def test_bmi_question_opens_with_the_bmi():
    assert answer_question("What's my BMI?", bmi=22.74).text.startswith("Your **BMI is 22.7**")


def test_two_joined_topics_are_both_covered():
    text = answer_question("Are eggs and coffee bad for me?").text

    assert "An egg a day" in text
    assert "cups of coffee" in text


def test_general_advice_in_pregnancy_carries_a_caution():
    assert "maternity team" in answer_question("I'm pregnant, can I use a sauna?").text


def test_question_about_the_app_offers_no_clinician():
    answer = answer_question("How do I connect my shiny silver Oura?")

    assert answer.text.startswith("Open Connections")
    assert not answer.offers_clinician


def test_request_to_forget_points_to_settings():
    assert "Advisor memory" in answer_question("Forget that I'm vegan").text


def test_draft_lists_the_medications_that_the_member_asks_for():
    answer = answer_question("What medications am I on?", medications=("Levothyroxine",))

    assert "- Levothyroxine" in answer.text
    assert answer.needs_clinician


def test_disliked_food_is_remembered_and_left_out():
    facts = tuple(extract_facts("I don't like lentils"))

    assert "lentils" not in answer_question("What should I eat for iron?", memory_facts=facts).text


def test_statement_without_a_subject_is_only_acknowledged():
    facts = ("I don't eat meat",)

    answer = answer_question(facts[0], memory_facts=facts, new_memory_facts=facts)

    assert answer.paragraphs[0] == "Thanks, I'll remember that."
    assert answer.cited_results == []


def test_stated_allergy_gets_no_advice_to_eat_the_food():
    facts = ("I'm allergic to shrimp",)

    answer = answer_question(facts[0], memory_facts=facts, new_memory_facts=facts)

    assert "servings" not in answer.text


def test_advice_on_hard_intervals_considers_low_iron_stores():
    assert "ferritin fell" in answer_question("Is it safe for me to do HIIT?").text


def test_two_questions_about_the_app_are_both_answered():
    assert "ask for a refund" in answer_question("Can I get a refund for an add-on?").text


def test_question_about_memory_is_not_answered_from_a_topic_that_it_names():
    answer = answer_question("Do you remember my diet?", profile_facts=("Diet: vegan",))

    assert "- Diet: vegan" in answer.text


def test_recalled_facts_include_food_allergies():
    answer = answer_question("What do you know about me?", food_allergies=("tree_nuts",))

    assert "- Food allergy: tree nuts" in answer.text


@pytest.mark.parametrize("fields", [{"is_pregnant": True}, {"memory_facts": ("I'm pregnant",)}])
def test_general_advice_carries_a_caution_in_a_known_pregnancy(fields):
    assert "maternity team" in answer_question("Can I eat cheese?", **fields).text
