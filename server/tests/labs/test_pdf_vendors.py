"""Conventions of particular labs and portals."""

import pytest

from markwell.results.observations import LabRange
from tests.support.lab_files import build_pdf, draw_pdf, parse_observations, parse_values

HEADER = ("Test", "Result", "Units", "Reference range")


@pytest.mark.parametrize(
    ("row", "percentage_range"),
    [
        (("Neutrophils", "55.0% 3.3", "x10^9/L", "2.0 - 7.5"), None),
        (("Neutrophils", "55.0 %", "soit 3.3 G/L", "(2.0-7.5)"), None),
        (("Neutrophils", "55.0 %", "3.3 G/L", "(2.0-7.5)"), None),
        (("Neutrophils", "55.0 %", "(40-75)", "3.3 x10^9/L", "(2.0-7.5)"), LabRange(40, 75)),
    ],
)
def test_percentage_and_count_in_one_row_each_get_their_own_range(row, percentage_range):
    observations = parse_observations(build_pdf([HEADER, row]))

    assert [(item.value, item.lab_range) for item in observations] == [
        (55, percentage_range),
        (3.3, LabRange(2, 7.5)),
    ]


@pytest.mark.parametrize(
    "line",
    [
        ("HDL : 41 mg/dL", "LDL : 92 mg/dL"),
        "HDL: 41 mg/dL, LDL: 92 mg/dL",
        ("HDL", "41 mg/dL", "LDL", "92 mg/dL"),
    ],
)
def test_each_labelled_value_of_a_line_is_read(line):
    content = build_pdf([line])

    assert parse_values(content) == [("hdl_cholesterol", 41), ("ldl_cholesterol", 92)]


@pytest.mark.parametrize(
    ("name", "row", "expected"),
    [
        ("Ferritin", ("In Range", "48 ng/mL"), ("ferritin", 48)),
        ("Lead", ("In Range", "< 1.0 mcg/dL"), ("lead", 1)),
        ("LDL-Cholesterol", ("Above Range", "131 mg/dL (calc)"), ("ldl_cholesterol", 131)),
        ("Magnesium", ("In Range", "2.1 mg/dL"), ("magnesium", 2.1)),
    ],
)
def test_status_card_takes_its_name_from_the_line_above(name, row, expected):
    assert parse_values(build_pdf([name, row])) == [expected]


def test_red_cell_magnesium_on_a_status_card_is_not_serum_magnesium():
    assert parse_values(build_pdf(["Magnesium", ("In Range", "5.4 mg/dL")])) == [(None, 5.4)]


def test_superscript_letter_is_not_part_of_the_name():
    content = draw_pdf(
        (40, 700, 10, "HDL-C"),
        (70.5, 704, 6, "A, 01"),
        (200, 700, 10, "61"),
        (300, 700, 10, "mg/dL"),
    )

    assert parse_values(content) == [("hdl_cholesterol", 61)]


@pytest.mark.parametrize(
    "row", [("Ferritin", "X 310 ug/L", "(Range: 13 - 150)"), ("Ferritin", "310+", "ug/L", "13-150")]
)
def test_letter_x_and_plus_sign_are_flags(row):
    assert parse_values(build_pdf([row])) == [("ferritin", 310)]


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        ("GFR calculated abbreviated MDRD > 90 mL/min/1.73m^2", ("egfr", 90)),
        ("Serum cholesterol/HDL ratio 3.4", ("cholesterol_hdl_ratio", 3.4)),
    ],
)
def test_uk_result_without_a_range_is_read(line, expected):
    assert parse_values(build_pdf([line])) == [expected]


def test_wrapped_name_that_ends_in_another_marker_is_joined():
    content = build_pdf([HEADER, "SEX HORMONE BINDING", ("GLOBULIN", "41", "nmol/L", "10-50")])

    assert parse_values(content) == [("shbg", 41)]


def test_summary_row_merges_with_its_detail_row():
    summary = [HEADER, ("HEMATOCRIT(PCV)", "38.1", "%")]
    detail = [HEADER, ("Packed cell volume", "38.1", "%", "40-50")]

    (observation,) = parse_observations(build_pdf(summary, detail))

    assert observation.lab_range == LabRange(40, 50)


def test_critical_mark_survives_a_repeated_row():
    pages = [[HEADER, ("ALT", value, "U/L", "0-40")] for value in ("990 HH", "990")]

    (observation,) = parse_observations(build_pdf(*pages))

    assert observation.is_lab_critical


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("9:1-23:1", LabRange(9, 23)),
        ("9 à 23", LabRange(9, 23)),
        ("bis 23", LabRange(high=23)),
        ("ab 9", LabRange(low=9)),
    ],
)
def test_ratio_and_non_english_ranges_keep_their_bounds(text, expected):
    (observation,) = parse_observations(build_pdf([HEADER, ("BUN/Creatinine", "15", "", text)]))

    assert observation.lab_range == expected


@pytest.mark.parametrize(
    "line",
    [
        ("Below 5.7% : Normal", "Below 6.5% : Good Control"),
        ("5.7% - 6.4% : Prediabetic", "6.5% - 7% : Fair Control"),
        "eGFR >60 mL/min/1.73m2",
    ],
)
def test_interpretation_band_is_not_a_result(line):
    assert parse_values(build_pdf([HEADER, ("HbA1c", "5.2", "%"), line])) == [("hba1c", 5.2)]


def test_blood_only_test_ends_a_urine_section():
    lines = [
        HEADER,
        "Urinalysis",
        ("Glucose", "50", "mg/dL"),
        ("TSH", "1.4", "mIU/L"),
        ("Uric Acid", "5.2", "mg/dL"),
    ]

    assert parse_values(build_pdf(lines)) == [(None, 50), ("tsh", 1.4), ("uric_acid", 5.2)]


def test_tissue_transglutaminase_does_not_start_a_tissue_section():
    lines = [HEADER, "Tissue Transglutaminase", ("Calcium", "9.2", "mg/dL")]

    assert parse_values(build_pdf(lines)) == [("calcium", 9.2)]


def test_risk_bands_beside_a_value_are_neither_value_nor_range():
    row = ("LDL-C", "112", "<100", "100-129", "130-159 mg/dL")

    (observation,) = parse_observations(build_pdf([row]))

    assert (observation.value, observation.raw_unit, observation.lab_range) == (112, "mg/dL", None)


def test_cumulative_row_of_capped_results_is_not_risk_bands():
    header = ("Test", "23/04/23", "23/04/24", "23/04/25", "Range")

    content = build_pdf([header, ("eGFR", ">90", ">90", ">90", ">59")])

    assert parse_values(content) == [("egfr", 90)] * 3


def test_badge_is_not_the_name_of_a_status_card():
    content = build_pdf(["Cortisol", ("", "", "", "", "NEW"), ("In Range", "12.4 mcg/dL")])

    assert parse_values(content) == [("cortisol", 12.4)]


def test_unit_wrapped_after_a_decimal_point_is_joined():
    content = build_pdf([HEADER, ("EGFR", "88", "mL/min/1.", ">59"), ("", "", "73m2")])

    assert parse_observations(content)[0].raw_unit == "mL/min/1.73m2"
