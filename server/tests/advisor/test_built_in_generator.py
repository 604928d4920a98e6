from dataclasses import replace
from datetime import date

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from markwell.advisor.answers import Answer
from markwell.advisor.built_in.personalization import suggest_foods
from markwell.advisor.context import Measurement, Signal, SignalKind, Turn
from markwell.advisor.knowledge import load_topics
from markwell.advisor.vocabulary import load_vocabulary
from markwell.profiles.choices import Depth
from tests.advisor.contexts import (
    HIGH_LDL,
    LOW_FERRITIN,
    answer_question,
    build_context,
    build_result,
)

KEYWORDS = sorted(load_vocabulary().subjects.words | load_vocabulary().intents.words)


def test_symptom_answer_opens_with_the_result_that_explains_it():
    text = answer_question("Why am I so tired?").text

    assert text.startswith("Your **ferritin fell from 41 to 12 ng/mL** since June")


def test_symptom_answer_names_the_results_that_make_a_cause_unlikely():
    assert "TSH is in range, so that is less likely" in answer_question("Why am I tired?").text


def test_symptom_answer_says_when_to_seek_care():
    assert answer_question("Why am I tired?").text.endswith("if you feel faint or breathless.")


def test_result_flagged_in_the_other_direction_is_not_offered_as_a_cause():
    text = answer_question("Why am I tired?", [build_result("ferritin", 900, "high")]).text

    assert "can cause tiredness" not in text


def test_symptom_answer_uses_and_cites_daily_data():
    sleep = Signal(SignalKind.SLEEP, "wearable", recent=438, baseline=440)

    answer = answer_question("Why am I tired?", signals=(sleep,))

    assert "sleep has held steady at 7h 18m" in answer.text
    assert answer.cited_signals == [sleep]


def test_reasoning_separates_results_read_from_results_missing():
    read_step, *_, missing_step = [
        step
        for step in answer_question("Why am I tired?").reasoning_steps
        if "result for" in step or "Read" in step
    ]

    assert "ferritin and TSH" in read_step
    assert "hemoglobin" in missing_step


@pytest.mark.parametrize(
    ("name", "expected_phrase"),
    [("ferritin", "a real change"), ("TSH", "within normal variation")],
)
def test_change_is_judged_against_normal_variation(name, expected_phrase):
    assert expected_phrase in answer_question(f"Is the change in my {name} real?").text


def test_overview_counts_the_flagged_results():
    assert "2 of your 3 latest results are out of range" in answer_question("How are my labs?").text


def test_untested_marker_gets_no_value():
    answer = answer_question("How is my vitamin D?")

    assert "I don't have a result for vitamin D" in answer.text
    assert answer.cited_results == []


def test_result_older_than_a_year_is_called_old():
    old_result = replace(HIGH_LDL, latest=Measurement(142, "142", date(2024, 3, 1)))

    assert "over a year ago" in answer_question("How is my LDL?", [old_result]).text


def test_critical_result_leads_the_answer():
    potassium = build_result("potassium", 6.4, "high", is_critical=True)

    assert "critical level" in answer_question("How is my potassium?", [potassium]).paragraphs[0]


def test_unknown_subject_is_declined_with_an_offer_to_ask_a_clinician():
    answer = answer_question("Can I scuba dive next week?")

    assert answer.text.startswith("I don't have reliable information")
    assert answer.offers_clinician


def test_question_about_someone_else_uses_none_of_the_members_results():
    answer = answer_question("My husband's LDL is 190, is that bad?")

    assert answer.text.startswith("I only have your records")
    assert answer.cited_results == []


def test_value_that_differs_from_the_records_is_pointed_out():
    text = answer_question("My ferritin is 80 now, is that good?").text

    assert text.startswith("What you describe differs from your records")


def test_value_far_outside_the_range_sends_the_member_to_a_doctor():
    alt = build_result("alt", 400, "high", ref_high="40")

    assert "see a doctor soon" in answer_question("How do I lower my ALT?", [alt]).text


def test_small_steps_in_one_direction_are_reported_as_a_drift():
    earlier = tuple(Measurement(value, str(value), date(2026, 1, 5)) for value in (120, 128, 135))

    text = answer_question("How is my LDL?", [replace(HIGH_LDL, earlier=earlier)]).text

    assert "has risen at each of your last 3 draws" in text


def test_follow_up_with_nothing_new_says_so_instead_of_repeating():
    turn = Turn("Are naps good?", answer_question("Are naps good?").text)

    assert answer_question("Tell me more", turns=[turn]).text.startswith("That's all I reliably")


def test_every_suggested_question_gets_a_new_answer():
    first = answer_question("Why am I tired?")
    turns = [Turn("Why am I tired?", first.text)]

    answers = [answer_question(text, turns=turns) for text in first.suggested_questions]

    assert [answer.cited_results for answer in answers] == [[LOW_FERRITIN]] * 2
    assert len({first.text, *(answer.text for answer in answers)}) == 3


def test_follow_up_on_a_symptom_gives_food_for_its_likely_cause():
    assert "lentils" in answer_question("What should I eat?", turns=[Turn("Why am I tired?")]).text


@pytest.mark.parametrize(
    ("fields", "excluded_food"),
    [
        ({"food_restrictions": ("pescatarian",)}, "beef"),
        ({"food_restrictions": ("shellfish",)}, "mussels"),
        ({"food_restrictions": ("Lentil",)}, "lentils"),
        ({"memory_facts": ("I don't eat fish",)}, "sardines"),
    ],
)
def test_food_advice_respects_diet_allergies_and_memory(fields, excluded_food):
    question = "What should I eat to raise my ferritin?"

    assert excluded_food in answer_question(question).text
    assert excluded_food not in answer_question(question, **fields).text


@pytest.mark.parametrize(
    ("condition", "food"), [("Coeliac disease", "barley"), ("Lactose intolerance", "plain yogurt")]
)
def test_food_advice_respects_a_diagnosed_condition(condition, food):
    topic = replace(load_topics()["tiredness"], foods=(food, "lentils"))
    context = build_context(profile_facts=(f"Condition: {condition}",))

    assert suggest_foods(Answer(), topic, context) == "Good choices for you are lentils."


def test_relevant_memory_fact_is_used():
    answer = answer_question("Why is my ferritin low?", memory_facts=("I donate blood often",))

    assert "You've told me that you donate blood" in answer.text


def test_newer_negated_fact_overrides_an_older_one():
    facts = ("I no longer donate blood", "I donate blood often")

    assert (
        "You've told me" not in answer_question("Why is my ferritin low?", memory_facts=facts).text
    )


def test_answer_length_grows_with_focus_depth():
    light, standard, deep = (
        len(answer_question("Why am I tired?", depth=depth).text) for depth in Depth
    )

    assert light < standard < deep


def test_medication_draft_warns_of_an_interaction_with_a_listed_medication():
    answer = answer_question("Should I start an iron supplement?", medications=("Levothyroxine",))

    assert "four hours apart from your levothyroxine" in answer.text
    assert answer.needs_clinician


def test_medication_draft_recommends_no_dose_without_a_low_result():
    answer = answer_question("Should I take iron?", [build_result("ferritin", 90)])

    assert "65 mg" not in answer.text


@given(st.lists(st.sampled_from(KEYWORDS), max_size=6))
@settings(max_examples=500)
def test_any_mix_of_keywords_gets_an_answer(words):
    assert answer_question(" ".join(words), turns=[Turn("Why am I tired?")]).text
