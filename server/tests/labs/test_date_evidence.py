"""A date is used without a question only if the file shows that it belongs to the row."""

from datetime import date

from markwell.labs.parsing.files import parse_file
from tests.support.lab_files import build_pdf, parse_observations, parse_values

HEADER = ("Date", "Test", "Result", "Units")
PRINT_DATE = "Date: 2025-04-29"
SODIUM = ("2024-07-31", "Sodium", "140", "mmol/L")


def list_collection_dates(content):
    return [observation.collected_on for observation in parse_observations(content)]


def test_date_column_survives_a_header_of_two_lines():
    header = [("Date", "Test", "Result", "Result", "Reference"), ("", "", "", "Unit", "Value")]

    assert list_collection_dates(build_pdf([PRINT_DATE, *header, SODIUM])) == [date(2024, 7, 31)]


def test_row_date_continues_under_the_header_of_the_next_page():
    content = build_pdf([PRINT_DATE, HEADER, SODIUM], [HEADER, ("-", "ALT", "21", "U/L")])

    assert list_collection_dates(content) == [date(2024, 7, 31)] * 2


def test_date_that_adjoins_the_name_is_split_from_it():
    content = build_pdf([HEADER, ("2024-07-31 Sodium", "", "140", "mmol/L")])

    (observation,) = parse_observations(content)

    assert (observation.name, observation.collected_on) == ("Sodium", date(2024, 7, 31))


def test_name_wraps_beside_the_time_in_a_date_column():
    lines = [HEADER, ("2024-07-31", "Lactate", "150", "U/L"), ("12:50:00", "dehydrogenase")]

    assert parse_values(build_pdf(lines)) == [("ldh", 150)]


def test_bare_date_is_only_offered_when_the_file_has_an_earlier_date():
    (row,) = parse_file(build_pdf([PRINT_DATE, "Batch of 2024-07-31", SODIUM[1:]])).rows

    assert (row.observation.collected_on, row.date_options) == (None, (date(2025, 4, 29),))


def test_date_of_birth_does_not_contradict_a_bare_date():
    content = build_pdf([PRINT_DATE, "DOB: 1985-03-12", SODIUM[1:]])

    assert list_collection_dates(content) == [date(2025, 4, 29)]


def test_date_of_the_test_outranks_a_bare_date():
    content = build_pdf(["Date of test: 2024-07-31", PRINT_DATE, SODIUM[1:]])

    assert list_collection_dates(content) == [date(2024, 7, 31)]


def test_csv_title_date_does_not_fill_a_gap_in_an_earlier_date_column():
    text = f"{PRINT_DATE}\nDate,Test,Result\n2024-07-31,Sodium,140\n,ALT,21"

    assert list_collection_dates(text) == [date(2024, 7, 31), None]


def test_csv_export_date_is_not_the_collection_date():
    assert list_collection_dates("Test,Result,Export date\nSodium,140,2025-04-29") == [None]
