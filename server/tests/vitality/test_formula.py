import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from markwell.vitality.formula import TERMS, InputName, estimate_vitality_age

WORKED_EXAMPLE = {
    InputName.SLEEP: 6,
    InputName.RESTING_HEART_RATE: 62,
    InputName.HBA1C: 5.4,
    InputName.APOB: 110,
    InputName.HS_CRP: 0.8,
    InputName.BMI: 27,
}


def select_inputs(input_count):
    return dict(list(WORKED_EXAMPLE.items())[:input_count])


def test_worked_example_gives_47_05():
    assert estimate_vitality_age(50, WORKED_EXAMPLE).vitality_age == pytest.approx(47.05, abs=0.005)


def test_worked_example_gives_the_documented_years_per_input():
    years = list(estimate_vitality_age(50, WORKED_EXAMPLE).years_by_input.values())

    assert years == pytest.approx([0.421, -0.909, -0.694, 0.361, -1.336, -0.788], abs=0.0006)


def test_three_inputs_give_no_estimate():
    assert estimate_vitality_age(50, select_inputs(3)) is None


def test_missing_inputs_add_no_years():
    estimate = estimate_vitality_age(50, select_inputs(4))

    assert estimate.vitality_age == pytest.approx(50 + 0.421 - 0.909 - 0.694 + 0.361, abs=0.002)


def test_offset_is_clamped_to_15_years():
    assert estimate_vitality_age(50, dict.fromkeys(InputName, 500)).vitality_age == 65


@pytest.mark.parametrize(
    ("age", "expected_centre"),
    [(18, 87.31), (30, 87.31), (40, 94.05), (50, 100.79), (60, 97.305), (70, 93.82), (95, 93.82)],
)
def test_centre_is_interpolated_between_30_and_70_and_constant_outside(age, expected_centre):
    assert TERMS[InputName.APOB].interpolate_centre(age) == pytest.approx(expected_centre)


@pytest.mark.parametrize(
    ("name", "low", "low_risk", "high"), [(InputName.SLEEP, 5, 8, 11), (InputName.BMI, 17, 22, 32)]
)
def test_u_shaped_input_adds_years_on_both_sides(name, low, low_risk, high):
    years = [TERMS[name].compute_years(value, 40) for value in (low, low_risk, high)]

    assert years[0] > years[1] < years[2]


@settings(derandomize=True)
@given(
    age=st.floats(18, 110),
    values=st.dictionaries(st.sampled_from(InputName), st.floats(0, 1000), min_size=4),
)
def test_estimate_stays_within_15_years_of_age(age, values):
    assert age - 15 <= estimate_vitality_age(age, values).vitality_age <= age + 15
