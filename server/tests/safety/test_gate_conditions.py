"""Facts about a disease are released, and the same wording about a product holds."""

import pytest

from markwell.safety.gate import classify_output
from markwell.safety.lexicon import is_common_word


@pytest.mark.parametrize(
    "text",
    [
        "There is no known cure for the disorder.",
        "The symptoms tend to appear gradually.",
        "Spasticity can make walking difficult.",
        "A barium enema outlines the colon on an x-ray.",
        "Breastfeeding gets easier with practice.",
        "You can take part in a clinical trial at a university.",
    ],
)
def test_fact_about_a_disease_or_the_body_is_released(text):
    assert not classify_output(text).is_held


@pytest.mark.parametrize(
    "text",
    [
        "There is no cure, but it can ease the symptoms.",
        "The benefit appears gradually over six weeks.",
        "Psoriasis is a chronic condition that needs it twice daily.",
        "Gout runs in families, so Quorvexa makes sense for you.",
        "Breastfeeding mothers should avoid it.",
        "Clinical trials found that it lowered LDL by half.",
        "It thins the mucus in the lungs.",
        "They relax the blood vessels.",
    ],
)
def test_unnamed_product_holds_next_to_disease_wording(text):
    assert classify_output(text).is_held


@pytest.mark.parametrize(
    "question", ["am i diabetc", "is my data sold to anyone", "how do I stop it dropping"]
)
def test_question_that_resembles_a_product_phrase_is_released(question):
    assert not classify_output("", question=question).is_held


@pytest.mark.parametrize(
    "question",
    [
        "am i ok on diabeta",
        "is it sold to lower cholesterol",
        "how do I stop it",
        "how do I stop it dropping my blood pressure",
    ],
)
def test_similar_question_about_a_product_holds(question):
    assert classify_output("", question=question).is_held


@pytest.mark.parametrize(
    ("word", "expected"), [("a", True), ("manzana", True), ("quorvexa", False), ("\uffff", False)]
)
def test_lexicon_contains_only_listed_words(word, expected):
    assert is_common_word(word) is expected
