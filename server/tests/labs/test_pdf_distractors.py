"""Text that resembles a result or a specimen heading."""

import pytest

from tests.support.lab_files import build_pdf, parse_observations, parse_values

HEADER = ("Test", "Result", "Units", "Reference range")
SODIUM = ("Sodium", "140", "mmol/L", "135-145")
GLUCOSE = ("Glucose", "91", "mg/dL", "70-99")


@pytest.mark.parametrize(
    "lines",
    [
        ["Glucose levels >125 mg/dL in fasting or >199 mg/dL after a meal need review"],
        ["Creatinine 1.3 mg/dL in men"],
        ["Previous results:", ("", "05/01/2024", "23/04/2024"), ("HDL:", "41 mg/dL", "44 mg/dL")],
        [("Peak", "Retention", "Area"), ("HbA1c", "0.51", "11230")],
        ["CRP): 4.1 mg/L"],
        [("", "7.8", "mmol/L", "3.9-7.8"), "Potassium"],
    ],
    ids=["threshold", "sentence", "history", "chromatogram", "end of a name", "second unit"],
)
def test_text_below_a_table_is_not_a_result(lines):
    assert parse_values(build_pdf([HEADER, SODIUM, *lines])) == [("sodium", 140)]


def test_block_of_previous_results_ends_at_a_blank_line():
    history = ["Previous results: 23/04/2024", ("Sodium", "137", "mmol/L")]

    content = build_pdf([HEADER, SODIUM, *history, "", GLUCOSE])

    assert parse_values(content) == [("sodium", 140), ("glucose", 91)]


@pytest.mark.parametrize(
    "heading", [("URINALYSIS", "Collected: 2025-04-23"), ("URINALYSIS", "", "", "", "KS")]
)
def test_urine_heading_can_share_its_line(heading):
    assert parse_values(build_pdf([HEADER, heading, GLUCOSE])) == [(None, 91)]


def test_sentence_about_urine_does_not_start_a_urine_section():
    content = build_pdf([HEADER, "Urine is a better specimen for", GLUCOSE])

    assert parse_values(content) == [("glucose", 91)]


def test_method_that_contains_a_panel_name_does_not_end_a_urine_section():
    content = build_pdf([HEADER, "Urinalysis", "Polyelectrolyte strip", GLUCOSE])

    assert parse_values(content) == [(None, 91)]


@pytest.mark.parametrize(
    "line", ["Examen general de orina", ("Specific Gravity", "1.02", "", "1.01-1.03")]
)
def test_translated_heading_or_urinalysis_test_starts_a_urine_section(line):
    assert parse_values(build_pdf([HEADER, line, GLUCOSE]))[-1] == (None, 91)


def test_capped_value_without_a_range_is_a_result():
    assert parse_values(build_pdf(["hs-CRP: <0.2 mg/L"])) == [("hs_crp", 0.2)]


def test_threshold_of_a_test_with_an_exact_result_is_not_a_result():
    content = build_pdf(["hs-CRP: 2.4 mg/L", "Low risk", "hs-CRP: <1.0 mg/L"])

    assert parse_values(content) == [("hs_crp", 2.4)]


def test_time_in_parentheses_is_part_of_the_name():
    content = build_pdf([("Cortisol (08:00)", "14.2", "ug/dL", "6-18")])

    assert [value for _, value in parse_values(content)] == [14.2]


def test_risk_band_with_a_slash_is_not_a_unit():
    content = build_pdf([HEADER, ("LDL/HDL Ratio", "2.1", "", "0.5-3.0 Desirable/Low")])

    assert parse_observations(content)[0].raw_unit is None


def test_spaced_minus_sign_of_an_unknown_test_is_not_dropped_as_a_flag():
    content = build_pdf([HEADER, SODIUM, ("Base excess", "- 2.5", "mmol/L")])

    assert parse_values(content) == [("sodium", 140)]
