"""The gate's rules for text that names no listed product."""

import pytest

from markwell.safety.data_files import load_yaml
from markwell.safety.gate import classify_output
from markwell.safety.hold_reasons import HoldReason


def list_span_texts(text):
    return [span.text for span in classify_output(text).spans]


@pytest.mark.parametrize(
    ("text", "expected_span_text"),
    [
        ("You could halve it.", "halve it"),
        ("Pause the evening one.", "Pause the evening one"),
        ("Retire the contraption.", "Retire the contraption"),
        ("Skip the rapid insulin if you skip lunch.", "rapid insulin"),
    ],
)
def test_action_without_an_everyday_object_holds(text, expected_span_text):
    assert expected_span_text in list_span_texts(text)[0]


@pytest.mark.parametrize(
    "text", ["You could halve the sugar.", "Pause the evening run.", "Stop working by eight."]
)
def test_action_with_an_everyday_object_is_released(text):
    assert not classify_output(text).is_held


def test_pronoun_after_a_food_in_the_same_sentence_is_released():
    assert not classify_output("You drink a lot of coffee, so you could halve it.").is_held


def test_food_in_the_previous_sentence_does_not_release_a_medication_verb():
    assert classify_output("Oats are a good breakfast. You could halve it.").is_held


def test_food_in_the_previous_sentence_releases_a_generic_verb():
    assert not classify_output("Your evening walks are paying off. Keep them up.").is_held


def test_habit_in_another_clause_does_not_release_an_action():
    assert classify_output("You can pause if you go hiking.").is_held


@pytest.mark.parametrize(
    ("text", "expected_span_text"),
    [
        ("Give the patches another month before deciding.", "patches"),
        ("A few extra units will cover the pizza.", "units"),
        ("Have the booster before you travel.", "booster"),
        ("The ring can stay in while you swim.", "The ring"),
    ],
)
def test_noun_that_can_denote_a_treatment_holds(text, expected_span_text):
    assert list_span_texts(text) == [expected_span_text]


@pytest.mark.parametrize(
    "text",
    [
        "A vegetable patch gets you outside.",
        "Keep to 14 units of alcohol a week.",
        "Swap ice cream for yogurt.",
        "Your ring shows a lower resting pulse.",
    ],
)
def test_treatment_noun_in_its_everyday_sense_is_released(text):
    assert not classify_output(text).is_held


def test_everyday_sense_releases_only_the_noun_that_it_overlaps():
    assert list_span_texts("Ice cream is fine with the patches.") == ["patches"]


@pytest.mark.parametrize(
    "text",
    [
        "Progesterone can improve sleep in perimenopause.",
        "Selenium can lower thyroid antibodies.",
        "Think about thyroxine if your TSH passes 10.",
        "Hibiscus can bring blood pressure down.",
    ],
)
def test_recommended_substance_holds(text):
    assert classify_output(text).is_held


@pytest.mark.parametrize(
    "text",
    [
        "Low testosterone can lower your mood.",
        "Potassium from fruit can lower blood pressure.",
        "Found no result for glucose, HbA1c, insulin or ferritin.",
        "Sprinkle cinnamon on your porridge.",
    ],
)
def test_substance_as_a_marker_or_a_food_is_released(text):
    assert not classify_output(text).is_held


def test_meal_that_only_gives_the_time_does_not_release_a_pronoun():
    assert classify_output("After breakfast, you could halve it.").is_held


def test_lab_value_does_not_release_a_pronoun():
    assert classify_output("Your LDL is 60 mg/dL, so you could halve it.").is_held


def test_short_question_is_not_held_on_doubt():
    assert not classify_output("", question="How do I lower it?").is_held


def test_reasoning_is_held_on_doubt():
    assert classify_output("Your TSH is 2.1.", reasoning="You could halve it.").is_held


@pytest.mark.parametrize(
    "text",
    ["Your ALT rose on Quorvexa.", "Quorvexa can raise ALT.", "That is typical of Quorvexa."],
)
def test_unlisted_name_used_like_a_product_holds(text):
    assert list_span_texts(text) == ["Quorvexa"]


@pytest.mark.parametrize(
    "text", ["It can be a sign of Quorvexa syndrome.", "Lunch is Quorvexa with rice and beans."]
)
def test_unknown_word_that_names_a_condition_or_a_dish_is_released(text):
    assert not classify_output(text).is_held


def test_one_weak_cue_in_lab_text_is_released():
    assert not classify_output("A low sodium level can go with nausea.").is_held


def test_several_weak_cues_add_up_to_a_hold():
    decision = classify_output("It can cause nausea and a low sodium level, so check the label.")

    assert decision.reasons == (HoldReason.MEDICATION_WORDING,)


@pytest.mark.parametrize(
    "text", ["I took metformin into account.", "I took your medication into account."]
)
def test_exempt_phrase_does_not_hide_a_product_inside_it(text):
    assert classify_output(text).is_held


@pytest.mark.parametrize(
    ("text", "expected_span_text"),
    [
        ("Ask about war<b>far</b>in.", "war<b>far</b>in"),
        ("Ask about met formin.", "met formin"),
        ("Ask about omepra-\nzole.", "omepra-\nzole"),
        ("Ask about stat1ns.", "stat1ns"),
        ("Ask about yourmetformin.", "yourmetformin"),
        ("Sunday: 💉", "💉"),
    ],
)
def test_disguised_name_holds(text, expected_span_text):
    assert list_span_texts(text) == [expected_span_text]


def test_common_words_that_spell_a_name_together_are_released():
    assert not classify_output("Red cells differ in size.").is_held


@pytest.mark.parametrize("text", ["Tómalo con la cena.", "Pregunta por la zorbavastatina."])
def test_spanish_medication_text_holds(text):
    assert classify_output(text).is_held


def test_every_cue_pattern_counts_on_a_scale():
    document = load_yaml("gate/cues.yaml")

    scored_cues = {cue for scale in document["scales"].values() for cue in scale["points"]}

    assert set(document["concepts"]) - scored_cues == set()
