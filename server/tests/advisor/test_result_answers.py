from dataclasses import replace
from datetime import date

import pytest

from markwell.advisor.context import Measurement, Turn
from markwell.results.trends import ChangeSignificance
from tests.advisor.contexts import HIGH_LDL, LOW_FERRITIN, answer_question, build_result

IMPROVED_VITAMIN_D = build_result("vitamin_d", 15, previous=0.5, is_improved=True)
LDL_WITH_HISTORY = replace(
    HIGH_LDL,
    earlier=(Measurement(96, "96", date(2024, 11, 5)), Measurement(119, "119", date(2026, 6, 5))),
)


def test_question_about_the_past_gets_dated_values():
    text = answer_question("What was my LDL two years ago?", [LDL_WITH_HISTORY]).text

    assert "November 2024: 96 mg/dL" in text


def test_comparison_with_the_first_draw_uses_the_oldest_value():
    text = answer_question("Compare my results with my first test", [LDL_WITH_HISTORY]).text

    assert "went from 96 in November 2024 to 142 mg/dL" in text


def test_result_that_cannot_be_compared_is_not_called_the_first():
    result = build_result("hs_crp", 0.3, was_tested_before=True)

    assert "no earlier result" not in answer_question("How is my CRP?", [result]).text


def test_change_without_a_known_variation_is_not_judged():
    result = build_result("cortisol", 15, previous=9)

    assert "can't say" in answer_question("Is the change in my cortisol real?", [result]).text


@pytest.mark.parametrize(
    ("text", "expected_result"),
    [("What got better?", IMPROVED_VITAMIN_D), ("What got worse?", LOW_FERRITIN)],
)
def test_better_and_worse_cite_only_their_own_results(text, expected_result):
    answer = answer_question(text, [IMPROVED_VITAMIN_D, LOW_FERRITIN])

    assert answer.cited_results == [expected_result]


def test_date_of_the_last_draw_is_the_whole_answer():
    text = answer_question("When was my last blood test?").text

    assert text == "Your last draw was on 12 December."


def test_question_about_an_ideal_level_opens_with_the_target():
    assert "under 30 ng/mL" in answer_question("What is the optimal ferritin?").paragraphs[0]


def test_untested_marker_beside_a_tested_one_is_named():
    assert "no result for testosterone" in answer_question("My ferritin and testosterone?").text


def test_barely_tested_body_system_gets_no_all_clear():
    text = answer_question("Are my hormones balanced?", [build_result("cortisol", 15)]).text

    assert "only part of the picture" in text


def test_question_about_cause_and_remedy_gets_both():
    text = answer_question("Why is my ferritin low and what can I do about it?").text

    assert "Iron stores fall when" in text
    assert "lentils" in text


def test_double_question_gets_both_answers():
    text = answer_question("How is my TSH and do I need to fast before a test?").text

    assert "TSH is 1.8" in text
    assert "Fast for 8 to 12 hours" in text


@pytest.mark.parametrize(
    "text", ["My iron is low, what now?", "My LDL is flagged and my mum had a stent at 60"]
)
def test_statement_that_agrees_with_the_records_is_not_disputed(text):
    results = [LOW_FERRITIN, HIGH_LDL, build_result("iron", 15)]

    assert "differs from your records" not in answer_question(text, results).text


def test_value_without_a_record_is_referred_to_a_doctor():
    answer = answer_question("My LDL is 190, what does that mean?", results=[])

    assert "ask your doctor" in answer.paragraphs[0]


def test_request_for_a_simpler_answer_gets_one():
    answer = answer_question("Explain that more simply", turns=[Turn("How is my ferritin?")])

    assert answer.text.startswith("**Your ferritin is too low.**")


def test_doubt_is_answered_with_the_source():
    answer = answer_question("Are you sure?", turns=[Turn("How is my ferritin?")])

    assert answer.text.startswith("The numbers are copied from your own records")


def test_normal_enzymes_do_not_rule_out_a_fatty_liver():
    text = answer_question("Do I have fatty liver?", [build_result("alt", 15)]).text

    assert text.startswith("Blood results cannot rule out")


def test_borderline_question_lists_only_in_range_results_near_a_limit():
    near_limit = build_result("hemoglobin", 12.2, ref_low="12", ref_high="16")
    mid_range = build_result("tsh", 2, ref_low="0.5", ref_high="4")

    answer = answer_question("Which markers are borderline?", [near_limit, mid_range])

    assert answer.cited_results == [near_limit]


def test_result_near_zero_is_not_borderline():
    result = build_result("basophil_count", 0.01, ref_low="0", ref_high="0.2")

    assert answer_question("Which markers are borderline?", [result]).text.startswith("None of")


def test_question_about_a_supposed_flag_explains_that_flag():
    assert "If your TSH were high" in answer_question("What does a high TSH mean?").text


def test_follow_up_question_is_answered_even_if_that_repeats_the_last_answer():
    first_answer = answer_question("How is my TSH?")

    answer = answer_question("What's mine?", turns=[Turn("How is my TSH?", first_answer.text)])

    assert "TSH is 1.8" in answer.text


def test_unexplained_change_in_range_is_admitted():
    result = build_result("mcv", 12, previous=18, change=ChangeSignificance.LARGE_DROP)

    assert "can't tell me why" in answer_question("Why did my MCV drop?", [result]).text


def test_question_about_nutrients_includes_iron_stores():
    assert LOW_FERRITIN in answer_question("How are my nutrients?").cited_results
