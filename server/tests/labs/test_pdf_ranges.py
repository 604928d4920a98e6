"""Reference ranges of several lines, and tables that hold nothing but ranges."""

import pytest

from markwell.results.observations import LabRange
from tests.support.lab_files import build_pdf, parse_observations, parse_values

HEADER = ("Test", "Result", "Units", "Reference range")


def parse_multiline_range(first_line, second_line):
    lines = [HEADER, ("HDL", "35", "mg/dL", first_line), ("", "", "", second_line)]
    return parse_observations(build_pdf(lines))[0].lab_range


def test_first_of_several_bands_is_not_the_range():
    assert parse_multiline_range("< 40 Low", ">= 60 High") is None


def test_first_band_is_the_range_if_it_is_labelled_as_healthy():
    assert parse_multiline_range("40 - 60 (Normal)", "20 - 39 (Low)") == LabRange(40, 60)


@pytest.mark.parametrize(
    ("range_lines", "expected"),
    [(["70 - 99"], LabRange(70, 99)), (["40 - 60", "70 - 99"], None)],
)
def test_lines_under_a_range_label_are_read_together(range_lines, expected):
    content = build_pdf(["Glucose: 91 mg/dL", "Reference range:", *range_lines])

    assert parse_observations(content)[0].lab_range == expected


def test_table_of_reference_values_gives_no_results():
    results = [HEADER, ("Sodium", "140", "mmol/L", "135-145")]
    reference_values = [
        ("", "Reference range", "SI reference interval"),
        ("LDL", "<160 mg/dL", "<4.2 mmol/L"),
    ]

    assert parse_values(build_pdf(results, reference_values)) == [("sodium", 140)]


def test_result_in_a_column_without_a_heading_is_read():
    lines = [("Test", "", "Units", "Reference range"), ("Sodium", "140", "mmol/L", "135-145")]

    assert parse_values(build_pdf(lines)) == [("sodium", 140)]
