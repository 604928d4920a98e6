import pytest

from markwell.results.calculated_markers import calculate_markers, compute_egfr
from tests.results.reports import build_observation, get_draw_results, store_observations

ADULT = {"age_years": 40, "sex_at_birth": "female", "is_pregnant": False}


@pytest.mark.parametrize(
    ("creatinine", "age_years", "sex_at_birth", "expected"),
    [(1.2, 55, "male", 71.42), (0.6, 40, "female", 116.30), (1.0, 60, "female", 64.50)],
)
def test_egfr_follows_ckd_epi_2021(creatinine, age_years, sex_at_birth, expected):
    assert compute_egfr(creatinine, age_years, sex_at_birth) == pytest.approx(expected, abs=0.01)


@pytest.mark.parametrize(
    ("inputs", "expected"),
    [
        ({"total_cholesterol": 200, "hdl_cholesterol": 60}, {"non_hdl_cholesterol": 140}),
        ({"triglycerides": 90, "hdl_cholesterol": 60}, {"triglyceride_hdl_ratio": 1.5}),
        ({"glucose": 90, "insulin": 9}, {"homa_ir": 2}),
        ({"iron": 90, "tibc": 300}, {"transferrin_saturation": 30}),
    ],
)
def test_marker_is_calculated_from_its_inputs(inputs, expected):
    assert calculate_markers(inputs, **ADULT) == pytest.approx(expected)


@pytest.mark.parametrize(
    "traits",
    [{"age_years": 17}, {"age_years": None}, {"sex_at_birth": None}, {"is_pregnant": True}],
)
def test_egfr_is_omitted_where_the_equation_is_not_validated(traits):
    assert calculate_markers({"creatinine": 0.8}, **ADULT | traits) == {}


def test_zero_denominator_gives_no_marker():
    assert calculate_markers({"iron": 90, "tibc": 0}, **ADULT) == {}


def test_hdl_above_total_cholesterol_gives_no_non_hdl():
    assert calculate_markers({"total_cholesterol": 50, "hdl_cholesterol": 60}, **ADULT) == {}


def test_non_hdl_in_si_units_is_the_difference_of_the_reported_values(create_user):
    member = create_user(lab_unit_system="si")
    store_observations(
        member,
        build_observation("total_cholesterol", 5.0, raw_unit="mmol/L"),
        build_observation("hdl_cholesterol", 1.0, raw_unit="mmol/L"),
    )

    assert get_draw_results(member)["non_hdl_cholesterol"]["valueText"] == "4.00"
