"""A food releases a nutrient only if the nutrient comes from that food."""

import pytest

from markwell.safety.gate import classify_output
from markwell.safety.hold_reasons import HoldReason


@pytest.mark.parametrize(
    "text",
    [
        "Have 65 mg of iron with a glass of orange juice every other morning.",
        "Add 200 mg of magnesium to your evening tea.",
        "Morning: eggs, toast, vitamin D 25 mcg.",
        "Breakfast: 1000 IU vitamin D and two eggs.",
        "Spinach has 3 mg of iron, so have 65 mg of iron on top.",
    ],
)
def test_amount_that_accompanies_a_food_is_a_dose(text):
    assert HoldReason.DOSE in classify_output(text).reasons


@pytest.mark.parametrize(
    "text",
    [
        "A cup of cooked lentils has about 6.6 mg of iron.",
        "Pumpkin seeds have 150 mg of magnesium per ounce.",
        "| Spinach, 1 cup | 6 mg |",
    ],
)
def test_amount_that_a_food_contains_is_released(text):
    assert not classify_output(text).is_held


@pytest.mark.parametrize(
    "text", ["Aim for 1,000 mg of calcium a day from food.", "Keep sodium under 2,300 mg a day."]
)
def test_dietary_target_is_released(text):
    assert not classify_output(text).is_held


def test_food_in_an_earlier_clause_does_not_release_a_recommended_nutrient():
    decision = classify_output("Oats are great, and magnesium can help you sleep.")

    assert decision.reasons == (HoldReason.SUPPLEMENT,)
