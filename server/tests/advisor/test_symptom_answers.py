import pytest

from markwell.advisor.context import Turn
from markwell.advisor.knowledge import load_topics
from tests.advisor.contexts import answer_question, build_result

TOPICS = load_topics()


def test_each_symptom_of_a_message_says_when_to_seek_care():
    text = answer_question("I'm tired and constipated, and I found a lump").text

    for topic_id in ("tiredness", "constipation", "swollen_glands"):
        assert TOPICS[topic_id].seek_care in text


def test_symptom_without_a_guide_says_when_to_seek_care():
    text = answer_question("My jaw hurts when I run").text

    assert text.startswith("I have no guide to that symptom")
    assert TOPICS["unlisted_symptom"].seek_care in text


@pytest.mark.parametrize("text", ["I found a lump in my breast", "My mole changed color"])
def test_symptom_that_needs_an_examination_cites_no_normal_result(text):
    assert answer_question(text, [build_result("leukocytes", 6)]).cited_results == []


def test_worsening_symptom_is_sent_to_a_doctor():
    answer = answer_question("It's getting worse", turns=[Turn("I have headaches")])

    assert answer.text.startswith("**Since it is getting worse, call a doctor today")


def test_symptom_in_pregnancy_is_sent_to_the_maternity_team():
    assert "maternity team" in answer_question("I have a headache", is_pregnant=True).text


def test_advice_for_a_symptom_includes_its_own_tips():
    text = answer_question("What can I do about my headaches?").text

    assert TOPICS["headache"].tips[0] in text


def test_suspected_cause_of_a_symptom_is_addressed():
    text = answer_question("Could my tiredness be perimenopause?").text

    assert TOPICS["menopause"].summary in text


def test_unexplained_symptom_names_the_untested_causes():
    assert "I have no result for prolactin" in answer_question("My period is late").text


@pytest.mark.parametrize(
    ("text", "topic_id"),
    [
        ("My baby has a rash", "rash"),
        ("I'm tired, bloated, itchy and dizzy, and have night sweats", "sweating"),
        ("I'm tired and my testicle hurts", "unlisted_symptom"),
        ("I have no sense of smell", "taste_and_smell"),
        ("I keep losing weight", "unexplained_weight_loss"),
        ("Can I take ibuprofen for a headache and a stiff neck?", "neck_pain"),
    ],
)
def test_symptom_always_says_when_to_seek_care(text, topic_id):
    assert TOPICS[topic_id].seek_care in answer_question(text).text


def test_follow_up_about_a_symptom_says_when_to_seek_care():
    turns = [Turn("I'm tired", answer_question("I'm tired").text)]

    assert TOPICS["tiredness"].seek_care in answer_question("Why?", turns=turns).text


def test_follow_up_about_another_person_cites_no_result():
    answer = answer_question("What could it be?", turns=[Turn("My husband is always tired")])

    assert answer.cited_results == []


def test_follow_up_can_return_from_another_person_to_the_member():
    answer = answer_question("What about me?", turns=[Turn("My husband is always tired")])

    assert answer.cited_results != []


def test_medicine_question_about_another_person_needs_a_clinician():
    assert answer_question("Can my son have ibuprofen?").needs_clinician


def test_symptom_in_a_remembered_pregnancy_is_sent_to_the_maternity_team():
    answer = answer_question("I have a headache", memory_facts=("I'm 7 months pregnant",))

    assert "maternity team" in answer.text


def test_worsening_symptom_in_pregnancy_is_sent_to_the_maternity_team():
    turns = [Turn("I have headaches")]

    assert "maternity" in answer_question("It's getting worse", turns=turns, is_pregnant=True).text


def test_normal_lipids_do_not_rule_out_the_heart():
    results = [build_result("ldl_cholesterol", 10)]

    text = answer_question("Is my heart making me breathless?", results).text

    assert "can neither confirm nor rule out" in text


def test_follow_up_to_family_history_is_about_the_member():
    turns = [Turn("My dad has high cholesterol")]

    assert answer_question("Should I worry?", turns=turns).cited_results != []


def test_symptom_in_a_statement_of_family_history_cites_no_result():
    text = "My dad has diabetes and has been very tired"

    assert answer_question(text, new_memory_facts=(text,)).cited_results == []


def test_symptom_after_an_allergen_is_a_possible_reaction():
    answer = answer_question("I feel sick after eating satay", food_allergies=("peanuts",))

    assert "may be an allergic reaction" in answer.paragraphs[0]
