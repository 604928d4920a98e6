from datetime import date

import pytest

from markwell.labs.parsing.csv_files import MAX_CELL_COUNT
from markwell.labs.parsing.errors import UnreadableFileError
from markwell.labs.parsing.files import parse_file
from markwell.results.observations import LabRange, Specimen
from tests.support.lab_files import parse_observations, parse_values

LAYOUTS = {
    "commas": "Date,Test,Result,Unit\n2025-04-23,Glucose,4.9,mmol/L",
    "semicolons": "sep=;\r\nDatum;Analyse;Wert;Einheit\r\n23.04.2025;Glucose;4,9;mmol/L\r\n",
    "tabs": "collectedAt\ttestName\tresultValue\tunits\n20250423\tGlucose\t4.9\tmmol/L",
    "title rows": "\ufeffLabs\nDrawn:,23 April 2025\n,,\nTest,Result,Unit\n\nGlucose,4.9,mmol/L",
    "unit in the value": "Date,Test,Result\n2025-04-23,Glucose,4.9 mmol/L",
    "unit in the range": "Date,Test,Result,Range\n2025-04-23,Glucose,4.9,3.9-6.1 mmol/L",
    "previous result": "Test,Previous result,Result,Unit,Date\nGlucose,7.7,4.9,mmol/L,2025-04-23",
    "converted copy": "Date,Test,Converted value,Raw value,Unit\n2025-04-23,Glucose,88,4.9,mmol/L",
    "column per date": "Marker,Unit,2024-01-05,2025-04-23\nGlucose,mmol/L,,4.9",
    "column per marker": "Date,Glucose (mmol/L),Notes\n2025-04-23,4.9,fasted",
    "snake case markers": "date,glucose_mmol_l\n2025-04-23,4.9",
    "unit row": "Date,Glucose\n,(mmol/L)\n2025-04-23,4.9",
    "unit column per marker": "Date,Glucose,Glucose unit\n2025-04-23,4.9,mmol/L",
    "summary rows": "Date,Glucose (mmol/L)\nUpper limit,5.5\n2025-04-23,4.9\nAverage,4.9",
    "panel column": "Date,Test,Component,Value,Unit\n2025-04-23,BMP,Glucose,4.9,mmol/L",
    "patient name column": "Name,Date,Test type,Value,Unit\nJo,2025-04-23,Glucose,4.9,mmol/L",
    "unlabelled name column": "Date,Kind,Value,Unit\n2025-04-23,Glucose,4.9,mmol/L",
    "title with a result word": "Jo,Results\nDate,Test,Value,Unit\n2025-04-23,Glucose,4.9,mmol/L",
    "translated headings": "Дата;Показатель;Результат;Ед. изм.\n23.04.2025;Glucose;4,9;mmol/L",
}


@pytest.mark.parametrize("content", LAYOUTS.values(), ids=LAYOUTS)
def test_each_layout_gives_the_same_result(content):
    (result,) = parse_observations(content)

    assert (result.name.lower(), result.value, result.raw_unit.lower(), result.collected_on) == (
        "glucose",
        4.9,
        "mmol/l",
        date(2025, 4, 23),
    )


def test_a_section_heading_sets_the_specimen_until_the_next_heading():
    content = "Test,Result\nUrinalysis,\nGlucose,15\nChemistry,\nGlucose,90"

    assert [row.specimen for row in parse_observations(content)] == [Specimen.URINE, None]


def test_a_panel_column_sets_the_specimen():
    (observation,) = parse_observations("Test,Component,Result\nUrinalysis,Glucose,15")

    assert (observation.name, observation.specimen) == ("Glucose", Specimen.URINE)


def test_separate_bound_columns_form_the_range():
    (observation,) = parse_observations("Test,Value,Ref Low,Ref High\nFerritin,12,16,154")

    assert observation.lab_range == LabRange(16, 154)


def test_a_loinc_column_identifies_the_marker():
    assert parse_values("LOINC,Description,Value,Units\n2823-3,K-P,4.2,mmol/L") == [
        ("potassium", 4.2)
    ]


def test_an_ambiguous_number_has_no_value():
    (row,) = parse_file(b'Test,Result\nFerritin,"1,250"').rows

    assert (row.observation.value, row.value_options) == (None, (1.25, 1250))


def test_another_row_settles_an_ambiguous_number():
    content = 'Test,Result\nFerritin,"1,250"\nTSH,2.1'

    assert parse_values(content) == [("ferritin", 1250), ("tsh", 2.1)]


def test_another_row_settles_the_date_order():
    content = "Date,Test,Result\n03/04/2025,TSH,2\n23/04/2025,TSH,3"

    assert parse_observations(content)[0].collected_on == date(2025, 4, 3)


def test_a_date_of_birth_is_not_the_collection_date():
    (observation,) = parse_observations("Date of birth,Test,Result\n1985-03-12,TSH,2")

    assert observation.collected_on is None


def test_an_unquoted_decimal_comma_is_refused():
    with pytest.raises(UnreadableFileError, match="more cells than the header"):
        parse_file(b"Test,Result,Unit\nGlucose,4,9,mmol/L")


def test_a_marker_column_that_needs_a_unit_is_kept():
    assert parse_values("Date,Neutrophils,Age\n2025-04-23,56,41") == [(None, 56)]


def test_a_file_over_the_cell_limit_is_refused():
    with pytest.raises(UnreadableFileError, match="cells"):
        parse_file(b"Test,Result\n" + b",\n" * MAX_CELL_COUNT)


def test_a_column_under_an_impossible_date_is_read_without_a_date():
    observations = parse_observations("Test,Unit,2024-01-05,36/5/2024\nSodium,mmol/L,141,138\n")

    assert [(item.value, item.collected_on) for item in observations] == [
        (141, date(2024, 1, 5)),
        (138, None),
    ]


@pytest.mark.parametrize("collection_date", ["", "2025-13-45"])
def test_the_report_date_does_not_replace_an_unreadable_collection_date(collection_date):
    header = "test,value,unit,collected_date,reported_date"

    (observation,) = parse_observations(f"{header}\nSodium,141,mmol/L,{collection_date},2025-04-24")

    assert observation.collected_on is None


def test_decimal_comma_of_the_values_outranks_the_points_of_the_ranges():
    text = "Test;Result;Range\nPotassium;4,3;3.5-5.1\nTSH;1,458;0.4-4.0"

    assert parse_observations(text)[1].value == 1.458


def test_value_stays_ambiguous_if_its_range_is_written_like_it():
    text = "Test;Result;Range\nPotassium;4,3;3.5-5.1\nWBC;7,200;4,000-11,000"

    assert parse_observations(text)[1].value is None
