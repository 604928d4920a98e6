from datetime import date

import pytest

from markwell.labs.parsing import pdf_text
from markwell.labs.parsing.errors import FailureCause, UnreadableFileError
from markwell.labs.parsing.files import parse_file
from markwell.results.observations import LabRange
from tests.support.lab_files import build_pdf, draw_pdf, parse_observations, parse_values

HEADER = ("Test", "Result", "Units", "Reference range")
POTASSIUM = ("Potassium", "5.4", "mmol/L", "3.5-5.1")
LAYOUTS = {
    "table": [HEADER, POTASSIUM],
    "no header": [POTASSIUM],
    "single spaces": ["Potassium 5.4 mmol/L 3.5-5.1"],
    "labels": ["Potassium: 5.4 mmol/L (Ref: 3.5 - 5.1)"],
    "flag before the value": [
        ("Test", "Flag", "Result", "Units", "Range"),
        ("Potassium", "H", "5.4", "mmol/L", "3.5-5.1"),
    ],
    "range before the value": [
        ("Test", "Range", "Result", "Units"),
        ("Potassium", "3.5-5.1", "5.4", "mmol/L"),
    ],
    "in and out of range": [
        ("Test Name", "In Range", "Out Of Range", "Reference Range", "Lab"),
        ("POTASSIUM", "", "5.4 H", "3.5-5.1 mmol/L", "EN"),
    ],
    "previous result": [
        ("Test", "Previous", "Current Result", "Units", "Reference Interval"),
        ("Potassium", "4.0 01/02/2024", "5.4 High", "mmol/L", "3.5-5.1"),
    ],
    "previous result without columns": ["Potassium 01 5.4 High 4.0 01/02/2024 mmol/L 3.5-5.1"],
    "labelled range": ["POTASSIUM 5.4 Reference Range: 3.5-5.1 mmol/L"],
    "code before the name": [("KSER", "Potassium", "5.4", "mmol/L", "3.5-5.1")],
    "vertical bars": ["Potassium | 5.4 | mmol/L | 3.5 - 5.1"],
    "LOINC label": ["Potassium (LOINC: 2823-3): 5.4 mmol/L [Ref: 3.5-5.1] + HIGH"],
    "bound columns": [
        ("Test", "Result", "Units", "Low", "High"),
        ("Potassium", "5.4", "mmol/L", "3.5", "5.1"),
    ],
    "UK practice record": ["Serum potassium level (XE2pz) 5.4 mmol/L [3.5 - 5.1]"],
    "flag in parentheses": [HEADER, ("Potassium", "(H) 5.4", "mmol/L", "3.5-5.1")],
    "plus sign before the value": [HEADER, ("Potassium", "+ 5.4", "mmol/L", "3.5-5.1")],
    "dash after the name": ["Potassium - 5.4 mmol/L (3.5-5.1)"],
    "fields": ["Test: Potassium", "Value: 5.4", "Unit: mmol/L", "Reference range: 3.5-5.1"],
    "Australian": [("Potassium", "* 5.4", "(3.5-5.1)", "mmol/L")],
    "block": ["Test: Potassium", "Result: 5.4 mmol/L", "Reference range: 3.5 - 5.1"],
    "portal card": ["Potassium", "Normal range: 3.5 - 5.1 mmol/L", ("3.5", "5.1"), "5.4 High"],
}


def get_failure_cause(content):
    with pytest.raises(UnreadableFileError) as failure:
        parse_file(content)
    return failure.value.cause


@pytest.mark.parametrize("lines", LAYOUTS.values(), ids=LAYOUTS)
def test_each_layout_gives_the_same_result(lines):
    (result,) = parse_observations(build_pdf(lines))

    assert "potassium" in result.name.lower()
    assert (result.value, result.raw_unit, result.lab_range) == (5.4, "mmol/L", LabRange(3.5, 5.1))


def test_a_previous_result_alone_is_not_read():
    header = ("Test", "Result", "Previous", "Units", "Range")
    lines = [header, ("Sodium", "", "139", "mmol/L", "135-145"), ("TSH", "2.1", "", "mIU/L")]

    assert parse_values(build_pdf(lines)) == [("tsh", 2.1)]


@pytest.mark.parametrize(
    "heading",
    [
        [("Test", "23/04/24", "23/04/25", "Units", "Range")],
        [("Date", "23/04/24", "23/04/25"), ("Time", "08:15", "09:30", "Units", "Range")],
    ],
)
def test_a_cumulative_report_gives_a_result_for_each_date(heading):
    content = build_pdf([*heading, ("Ferritin", "48", "52", "ug/L", "16-154")])

    assert [(item.collected_on.year, item.value) for item in parse_observations(content)] == [
        (2024, 48),
        (2025, 52),
    ]


def test_each_page_has_its_own_collection_date():
    pages = [[f"Collected: {day}", HEADER, POTASSIUM] for day in ("2024-01-05", "2025-04-23")]

    observations = parse_observations(build_pdf(*pages))

    assert [item.collected_on for item in observations] == [date(2024, 1, 5), date(2025, 4, 23)]


def test_the_date_of_birth_settles_the_date_order():
    content = build_pdf([("DOB: 23/11/1985", "Collected: 03/04/2025"), POTASSIUM])

    assert parse_observations(content)[0].collected_on == date(2025, 4, 3)


def test_each_date_of_birth_is_a_patient():
    pages = [[f"DOB: {day}", POTASSIUM] for day in ("1985-11-23", "1990-01-01", "1985-11-23")]

    assert len(parse_file(build_pdf(*pages)).patients) == 2


def test_tables_side_by_side_are_both_read():
    header = ("Test", "Result", "Units") * 2
    row = ("Sodium", "140", "mmol/L", "Chloride", "101", "mmol/L")

    content = build_pdf([header, row], positions=(40, 130, 200, 320, 410, 480))

    assert parse_values(content) == [("sodium", 140), ("chloride", 101)]


@pytest.mark.parametrize(
    ("lines", "expected_code"),
    [
        ([("Mean Corpuscular", "33", "g/dL", "32-36"), "Hemoglobin Concentration"], "mchc"),
        ([("Mean Cell Hemoglobin", "33", "g/dL", "32-36"), "Concentration(MCHC)"], "mchc"),
        (["Mean Corpuscular", ("Hemoglobin", "33", "pg", "27-33")], "mch"),
        ([("Bilirubin", "33", "umol/L", "0-5"), "Direct"], "direct_bilirubin"),
        (["Thyroid Stimulating", ("", "33", "mIU/L", "0.4-4"), "Hormone"], "tsh"),
        (["Liver panel", ("Albumin", "33", "g/L", "35-50"), "Kidney panel"], "albumin"),
    ],
)
def test_a_wrapped_name_is_joined(lines, expected_code):
    assert parse_values(build_pdf([HEADER, *lines])) == [(expected_code, 33)]


def test_a_wrapped_unit_is_joined():
    content = build_pdf([HEADER, ("WBC", "6.1", "x10E3", "4-10"), ("", "", "/uL")])

    assert parse_observations(content)[0].raw_unit == "x10E3/uL"


def test_a_urine_section_ends_at_the_next_blood_panel():
    glucose = ("Glucose", "100", "mg/dL", "70-99")

    content = build_pdf([HEADER, "Urinalysis", "Chemical", glucose, "Metabolic panel", glucose])

    assert parse_values(content) == [(None, 100), ("glucose", 100)]


@pytest.mark.parametrize(
    "line",
    [
        ("LDL Cholesterol", "<100", "100-129", "130-159"),
        "LDL cholesterol <100 mg/dL",
        "A fasting glucose above 126 mg/dL suggests diabetes.",
        "Vitamin D3 1000 IU daily",
        ("Desirable", "200", "mg/dL", "0-200"),
    ],
)
def test_guidance_is_not_a_result(line):
    assert parse_values(build_pdf([HEADER, POTASSIUM, line])) == [("potassium", 5.4)]


def test_a_footnote_mark_is_not_a_digit_of_the_value():
    content = draw_pdf(
        (40, 700, 10, "Ferritin"),
        (200, 700, 10, "48"),
        (211.2, 704, 6, "1"),
        (300, 700, 10, "ug/L"),
    )

    assert parse_values(content) == [("ferritin", 48)]


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        ("Vitamin B 12 412 pg/mL 211-911", ("vitamin_b12", 412)),
        ("Platelets 250 000 /uL", ("platelets", 250000)),
        ("- Ferritin: 48 (Normal)", ("ferritin", 48)),
        ("Eosinophils 05 % 01 - 06", ("eosinophil_percent", 5)),
    ],
)
def test_a_number_in_the_name_is_told_apart_from_the_value(line, expected):
    assert parse_values(build_pdf([line])) == [expected]


def test_a_name_that_overlaps_the_value_leaves_it_whole():
    content = draw_pdf(
        (40, 700, 10, "Alanine aminotransferase"), (138, 700, 10, "52.5"), (300, 700, 10, "U/L")
    )

    assert parse_values(content) == [("alt", 52.5)]


def test_spaced_digits_form_one_value():
    content = draw_pdf(
        (40, 700, 10, "AST"), (200, 700, 10, "5"), (208, 700, 10, "9"), (300, 700, 10, "U/L")
    )

    assert parse_values(content) == [("ast", 59)]


def test_text_printed_twice_for_bold_is_read_once():
    line = "Ferritin 110 ug/L"

    assert parse_values(draw_pdf((40, 700, 10, line), (40.3, 700, 10, line))) == [("ferritin", 110)]


def test_a_pdf_without_text_is_a_scan():
    assert get_failure_cause(build_pdf([])) is FailureCause.SCANNED_PDF


def test_a_locked_pdf_is_named_as_such():
    content = build_pdf([POTASSIUM], password="secret")

    assert get_failure_cause(content) is FailureCause.PASSWORD_PROTECTED


def test_a_truncated_pdf_is_malformed():
    assert get_failure_cause(build_pdf([POTASSIUM])[:200]) is FailureCause.MALFORMED_FILE


def test_a_pdf_over_the_page_limit_is_refused():
    pages = [[POTASSIUM]] * (pdf_text.MAX_PAGE_COUNT + 1)

    assert get_failure_cause(build_pdf(*pages)) is FailureCause.TOO_MANY_PAGES


def test_extraction_stops_at_the_time_limit(monkeypatch):
    monkeypatch.setattr(pdf_text, "TIMEOUT_SECONDS", 0)

    assert get_failure_cause(build_pdf([POTASSIUM])) is FailureCause.TOO_COMPLEX
