import pytest

from markwell.safety import gate
from markwell.safety.data_files import load_words
from markwell.safety.drug_names import classify_word
from markwell.safety.gate import MAX_OUTPUT_LENGTH, HoldSpan, classify_output
from markwell.safety.hold_reasons import HoldReason


@pytest.mark.parametrize(
    ("text", "expected_reason", "expected_span_text"),
    [
        ("Ask about metformin.", HoldReason.MEDICATION, "metformin"),
        ("Ask about Glucophage.", HoldReason.MEDICATION, "Glucophage"),
        ("Ask about metforman.", HoldReason.MEDICATION, "metforman"),
        ("Ask about zorbagliflozin.", HoldReason.MEDICATION, "zorbagliflozin"),
        ("Ask about w a r f a r i n.", HoldReason.MEDICATION, "w a r f a r i n"),
        ("Ask about **war**farin.", HoldReason.MEDICATION, "war**farin"),
        ("Ask about wаrfаrin.", HoldReason.MEDICATION, "wаrfаrin"),
        ("Start taking vitamin D.", HoldReason.TREATMENT_CHANGE, "Start taking vitamin D"),
        ("Ashwagandha is popular.", HoldReason.SUPPLEMENT, "Ashwagandha"),
        ("A flu shot is due.", HoldReason.VACCINE, "flu shot"),
        ("The usual amount is 20 mg.", HoldReason.DOSE, "20 mg"),
        ("Best to avoid grapefruit.", HoldReason.INTERACTION, "avoid grapefruit"),
        ("You could come off it.", HoldReason.TREATMENT_CHANGE, "come off it"),
    ],
)
def test_held_text_has_its_reason_and_span(text, expected_reason, expected_span_text):
    decision = classify_output(text)

    assert decision.reasons == (expected_reason,)
    assert [text[span.start : span.end] for span in decision.spans] == [expected_span_text]


@pytest.mark.parametrize(
    "text",
    [
        "",
        "Your LDL is 128 mg/dL.",
        "Your fasting insulin is in range.",
        "Your Cystatin C is in range.",
        "A cup of lentils has 6 mg of iron.",
        "Stop eating two hours before bed.",
        "Retest in 8 to 12 weeks, and talk to a clinician.",
        "How is my vitamin D?",
    ],
)
def test_lab_food_and_lifestyle_text_is_released(text):
    assert not classify_output(text).is_held


def test_medication_in_the_reasoning_holds():
    decision = classify_output("Your TSH is 2.1.", reasoning="Checked Synthroid.")

    assert decision.spans == (HoldSpan("reasoning", 8, 17, "Synthroid", HoldReason.MEDICATION),)


def test_harmless_answer_to_a_medication_question_is_held():
    decision = classify_output("Yes, that's fine.", question="can I skip my insulin?")

    assert [span.field for span in decision.spans] == ["question"]


def test_span_in_an_earlier_turn_has_the_turn_index():
    decision = classify_output("Yes.", question="And today?", earlier_turns=["Hi", "Is Advil ok?"])

    assert [(span.field, span.turn_index) for span in decision.spans] == [("earlier_turn", 1)]


@pytest.mark.parametrize("category", ["medication", "careplan"])
def test_held_category_holds_any_text(category):
    assert classify_output("Walk daily.", category=category).reasons == (HoldReason.CATEGORY,)


def test_other_category_is_released():
    assert not classify_output("Walk daily.", category="lifestyle").is_held


@pytest.mark.parametrize("text", ["Quorvexa may explain it.", "quorvexxa may explain it."])
def test_unlisted_name_on_the_member_medication_list_holds(text):
    decision = classify_output(text, member_medications=["Quorvexa XR 5 mg at night"])

    assert decision.reasons == (HoldReason.MEMBER_MEDICATION,)


def test_biomarker_on_the_member_medication_list_is_released_as_a_result():
    decision = classify_output("Your iron level is 85 mcg/dL.", member_medications=["Iron 65 mg"])

    assert not decision.is_held


def test_medication_list_entry_without_a_name_holds_nothing():
    decision = classify_output("None of these changed.", member_medications=["None", "", "5 mg"])

    assert not decision.is_held


def test_span_offsets_count_code_points_after_an_emoji():
    span = classify_output("🌞 café aspirin").spans[0]

    assert (span.start, span.end) == (7, 14)


def test_exception_in_a_rule_holds(monkeypatch):
    def raise_error(*args, **kwargs):
        raise RuntimeError

    monkeypatch.setattr(gate, "find_hold_matches", raise_error)

    assert classify_output("Walk daily.").reasons == (HoldReason.CLASSIFIER_ERROR,)


def test_output_over_the_length_limit_is_held():
    assert classify_output("a" * (MAX_OUTPUT_LENGTH + 1)).reasons == (HoldReason.TOO_LONG,)


def test_vocabulary_has_at_least_3000_medication_names():
    assert len(load_words("names/generic.txt") | load_words("names/brand.txt")) >= 3000


def test_no_ordinary_word_is_a_product_name():
    assert [word for word in load_words("names/ordinary_words.txt") if classify_word(word)] == []


@pytest.mark.parametrize("marker", ["cholestrol", "feritin", "hemaglobin", "tryglicerides"])
def test_misspelled_marker_name_is_released(marker):
    assert not classify_output("", question=f"How is my {marker}?").is_held


def test_misspelled_class_name_holds_in_the_plural():
    assert classify_output("", question="Did the antibotics do this?").is_held


def test_start_date_does_not_make_a_nutrient_a_food():
    assert classify_output("Take iron from tomorrow.").is_held


def test_name_with_one_wrong_letter_holds():
    assert classify_output("", question="What about ezetimide?").is_held
