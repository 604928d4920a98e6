"""Results whose parts are spread over several lines, cells or tables."""

from datetime import date

import pytest

from markwell.results.observations import Comparator, LabRange
from tests.support.lab_files import build_pdf, draw_pdf, parse_observations, parse_values

HEADER = ("Test", "Result", "Units", "Reference range")
SODIUM = ("Sodium", "140", "mmol/L", "135-145")
SIDE_BY_SIDE_POSITIONS = (40, 130, 180, 230, 320, 410, 460, 510)


def list_collection_dates(content):
    return [observation.collected_on for observation in parse_observations(content)]


def test_labelled_result_takes_its_name_from_the_title_above_its_fields():
    lines = [("FERRITINA", "Material: Soro"), "Método: ECLIA", ("Resultado:", "48", "ng/mL")]

    assert parse_values(build_pdf(lines)) == [("ferritin", 48)]


def test_title_names_only_the_first_labelled_result_below_it():
    lines = ["Glucose", "Result: 91 mg/dL", "Time: 120 minutes", "Result: 150 mg/dL"]

    assert parse_values(build_pdf(lines)) == [("glucose", 91)]


def test_rows_named_by_a_qualifier_take_the_test_from_their_title():
    lines = [HEADER, "Bilirubin", ("Total", "0.8", "mg/dL"), ("Direct", "0.2", "mg/dL")]

    assert parse_values(build_pdf(lines)) == [("total_bilirubin", 0.8), ("direct_bilirubin", 0.2)]


def test_status_card_takes_its_name_from_the_previous_page():
    first_page = ["Ferritin", ("", "", "", "Page 1 of 2")]

    assert parse_values(build_pdf(first_page, [("In Range", "48 ng/mL")])) == [("ferritin", 48)]


def test_tiles_pair_each_value_with_the_name_above_it():
    content = build_pdf([("Glucose", "Ferritin"), ("91 mg/dL", "48 ng/mL")])

    assert parse_values(content) == [("glucose", 91), ("ferritin", 48)]


def test_side_by_side_tables_take_units_from_the_bands_under_each_value():
    lines = [
        ("Test Name", "Optimal", "Borderline", "High") * 2,
        ("LDL-C", "88", "", "", "Sodium", "", "141"),
        ("", "<100", "100-160", ">160 mg/dL", "", "<135", "135-146", ">146 mmol/L"),
    ]

    observations = parse_observations(build_pdf(lines, positions=SIDE_BY_SIDE_POSITIONS))

    assert [(item.value, item.raw_unit) for item in observations] == [
        (88, "mg/dL"),
        (141, "mmol/L"),
    ]


def test_side_by_side_tables_continue_on_a_page_without_a_header():
    first_page = [HEADER * 2, SODIUM]
    second_page = [("ALT", "21", "U/L", "0-40", "AST", "24", "U/L", "0-40")]

    content = build_pdf(first_page, second_page, positions=SIDE_BY_SIDE_POSITIONS)

    assert parse_values(content) == [("sodium", 140), ("alt", 21), ("ast", 24)]


def test_method_in_small_print_is_not_part_of_the_name():
    content = draw_pdf(
        (40, 700, 9, "Platelets"), (140, 700, 5, "Optical scatter"), (220, 700, 9, "210 K/uL")
    )

    assert parse_values(content) == [("platelets", 210)]


def test_method_line_is_not_joined_to_the_name():
    content = build_pdf([HEADER, SODIUM, "(Method: Indirect)"])

    assert parse_observations(content)[0].name == "Sodium"


def test_value_after_a_larger_flag_is_not_a_footnote_mark():
    content = draw_pdf(
        (40, 700, 8, "ALT"), (190, 699, 10, "H"), (200, 700, 8, "61"), (300, 700, 8, "U/L")
    )

    assert parse_values(content) == [("alt", 61)]


def test_comparator_in_its_own_cell_stays_with_the_value():
    content = build_pdf(
        [("Test", "", "Result", "Units"), ("CRP", "<", "0.3", "mg/L")],
        positions=(40, 200, 220, 300),
    )

    assert parse_observations(content)[0].comparator is Comparator.LESS_THAN


@pytest.mark.parametrize(
    "lines",
    [
        [("Test", "Result (mg/dL)"), ("Glucose", "91")],
        ["Glucose (mg/dL): 91"],
    ],
)
def test_unit_is_read_from_the_heading_or_the_name(lines):
    assert parse_observations(build_pdf(lines))[0].raw_unit == "mg/dL"


def test_plural_heading_is_not_a_unit():
    content = build_pdf([("Test", "Value(s)"), ("INR", "1.1")])

    assert parse_observations(content)[0].raw_unit is None


def test_unknown_test_with_a_concentration_is_kept():
    assert parse_values(build_pdf([("Adiponectin", "7.5 ug/mL")])) == [(None, 7.5)]


@pytest.mark.parametrize(
    ("lines", "expected"),
    [
        ([("Sodium", "140 mmol/L", "135", "-", "145")], LabRange(135, 145)),
        ([HEADER, SODIUM[:3], ("", "", "", "135 - 145")], LabRange(135, 145)),
        ([("Sodium", "140 mmol/L", "Depleted", ": < 130")], None),
        ([("Sodium", "140 mmol/L", "< 130", ": Low")], None),
        ([("Sodium", "140 mmol/L", "136-146", "134-144")], None),
    ],
    ids=["split", "wrapped", "label before", "label after", "a column for each sex"],
)
def test_range_is_read_across_its_cells(lines, expected):
    assert parse_observations(build_pdf(lines))[0].lab_range == expected


def test_two_ranges_after_a_percentage_and_a_count_are_assigned_in_order():
    row = ("Monocytes", "6 %", "360 /mm3", "4 a 10 %", "180 a 900 /mm3")

    observations = parse_observations(build_pdf([row]))

    assert [item.lab_range for item in observations] == [LabRange(4, 10), LabRange(180, 900)]


def test_date_in_a_footer_applies_to_its_own_page():
    pages = [[HEADER, SODIUM, f"Collected on: {day}"] for day in ("2024-01-05", "2025-04-23")]

    assert list_collection_dates(build_pdf(*pages)) == [date(2024, 1, 5), date(2025, 4, 23)]


def test_date_column_applies_until_its_next_date():
    lines = [
        ("Date", "Test", "Result", "Units"),
        ("2024-01-05", "Sodium", "140", "mmol/L"),
        ("2025-04-23", "Liver panel"),
        ("", "ALT", "21", "U/L"),
    ]

    assert list_collection_dates(build_pdf(lines)) == [date(2024, 1, 5), date(2025, 4, 23)]


@pytest.mark.parametrize(
    "table",
    [
        [("Test", "2025-04-25", "Units"), SODIUM[:3]],
        [("Test", "Result", "Units", "Date reported"), (*SODIUM[:3], "2025-04-25")],
    ],
)
def test_report_date_in_a_table_does_not_replace_the_collection_date(table):
    content = build_pdf([("Collected: 2025-04-23", "Reported: 2025-04-25"), *table])

    assert list_collection_dates(content) == [date(2025, 4, 23)]


def test_date_beside_a_name_is_its_collection_date():
    content = build_pdf([("5 Jan 2024", *SODIUM), ("Sodium", "23 Apr 2025", "140 mmol/L")])

    assert list_collection_dates(content) == [date(2024, 1, 5), date(2025, 4, 23)]


def test_columns_headed_by_months_give_results_without_a_date():
    lines = [
        "Date: 2025-04-23",
        ("Test", "Jan 2024", "Apr 2025", "Units"),
        ("ALT", "21", "24", "U/L"),
    ]

    assert list_collection_dates(build_pdf(lines)) == [None, None]


def test_range_after_the_value_in_a_second_unit_is_dropped():
    content = build_pdf([("HbA1c", "5.2 %", "33 mmol/mol", "20-42")])

    assert parse_observations(content)[0].lab_range is None


def test_marker_with_a_garbled_unit_is_kept_without_a_unit():
    content = build_pdf([("WBC count:", "7,200.5 /;ÄÂ xq 4,500-11,000]")])

    (observation,) = parse_observations(content)

    assert (observation.value, observation.raw_unit) == (7200.5, None)


def test_remark_above_a_wrapped_name_is_not_part_of_it():
    content = build_pdf([HEADER, SODIUM, "(Serum)", ("Lactate", "150", "U/L"), "dehydrogenase"])

    assert parse_observations(content)[1].name == "Lactate dehydrogenase"


def test_number_after_a_long_run_of_numbers_is_not_a_value():
    content = build_pdf([SODIUM, "Lot 1a 2b 3c 4d 5e 6f 7g 140 mmol/L 135-145"])

    assert parse_values(content) == [("sodium", 140)]


def test_first_hour_row_takes_the_test_from_its_title():
    content = build_pdf(["ESR", "=====", HEADER, ("After 1 hour", "9", "mm/h")])

    assert parse_values(content) == [("esr", 9)]


def test_sensitivity_of_an_assay_is_not_a_result():
    content = build_pdf([SODIUM, ("Sensibilidad:", "0.03 g/L")])

    assert parse_values(content) == [("sodium", 140)]
