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

    assert answer.text.startswith("**Since it is getting worse, see a doctor")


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
