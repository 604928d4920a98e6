import pytest

from markwell.advisor.built_in.coverage import DECLINED_TEXT, GENERAL_QUESTION, PARTIAL_TEXT
from markwell.advisor.context import Turn
from tests.advisor.contexts import answer_question

PARTIAL_OPENING = PARTIAL_TEXT.split("{")[0]
DECLINED_OPENING = DECLINED_TEXT.split("{")[0]


@pytest.mark.parametrize(
    "text",
    [
        "Is my ferritin honestly anything to think about?",
        "Does tea stop me absorbing iron?",
        "My neighbour's builder wondered. So, how much protein do I need? I am curious.",
    ],
)
def test_answer_that_covers_the_question_has_no_admission(text):
    assert not answer_question(text).text.startswith((PARTIAL_OPENING, DECLINED_OPENING))


@pytest.mark.parametrize("text", ["Can gardening cause high LDL?", "Does coffee affect my TSH?"])
def test_partial_answer_opens_with_an_admission_and_offers_a_clinician(text):
    answer = answer_question(text)

    assert answer.text.startswith(PARTIAL_OPENING)
    assert answer.offers_clinician


@pytest.mark.parametrize("text", ["Write a poem about iron", "Does the moon affect sleep?"])
def test_weak_match_is_declined_without_citations(text):
    answer = answer_question(text)

    assert answer.text.startswith(DECLINED_OPENING)
    assert answer.cited_results == []


def test_declined_answer_names_what_the_advisor_can_speak_to():
    assert "your iron results" in answer_question("Write a poem about iron").text


def test_question_suggested_by_a_declined_answer_gets_the_general_guidance():
    answer = answer_question(GENERAL_QUESTION, turns=[Turn("Does the moon affect sleep?")])

    assert "seven to nine hours" in answer.text


def test_description_of_a_symptom_is_not_declined():
    assert "ferritin" in answer_question("I get tired hauling timber on the scaffold").text


def test_follow_up_beyond_the_previous_subject_is_declined():
    answer = answer_question("Does that affect my pension?", turns=[Turn("How is my ferritin?")])

    assert answer.text.startswith(DECLINED_OPENING)


def test_each_half_of_a_double_question_is_judged_alone():
    answer = answer_question("How is my TSH and does the moon affect sleep?")

    assert "TSH is 1.8" in answer.paragraphs[0]
    assert DECLINED_OPENING in answer.text


def test_worry_after_an_unrecognized_message_is_not_about_the_results():
    answer = answer_question("Should I be worried?", turns=[Turn("My navel whistles")])

    assert answer.is_declined


def test_question_about_an_eating_habit_is_not_about_the_results():
    assert answer_question("Is it ok to eat late?").cited_results == []


def test_unknown_link_between_two_markers_is_admitted():
    assert answer_question("Is my LDL linked to my ferritin?").text.startswith(PARTIAL_OPENING)


def test_question_that_refers_to_a_statement_must_cover_the_statement():
    answer = answer_question("I plan to go scuba diving. Is that wise with my ferritin?")

    assert answer.text.startswith(PARTIAL_OPENING)
