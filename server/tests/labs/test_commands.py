import json

import pytest
from click.testing import CliRunner

from markwell.labs.commands import print_parsed_file


def run_parse(content):
    return CliRunner().invoke(print_parsed_file, ["-"], input=content)


def parse_row(row):
    return json.loads(run_parse(f"Date,Test,Result,Unit,Range\n2025-04-23,{row}").stdout)


def test_value_and_range_are_converted_together():
    (result,) = parse_row("Glucose,5.0,mmol/L,3.9-6.1")["results"]

    assert result == {
        **result,
        "markerCode": "glucose",
        "value": pytest.approx(90, abs=0.1),
        "unit": "mg/dL",
        "refLow": pytest.approx(70.3, abs=0.1),
        "refHigh": pytest.approx(109.9, abs=0.1),
        "rawValue": "5.0",
        "rawUnit": "mmol/L",
        "flag": "normal",
        "isCritical": False,
        "collectedAt": "2025-04-23",
    }


def test_a_value_below_the_detection_limit_is_not_zero():
    (result,) = parse_row("hsCRP,<0.3,mg/L,<3.0")["results"]

    assert (result["comparator"], result["value"], result["flag"]) == ("<", 0.3, "normal")


@pytest.mark.parametrize("row", ["Zonulin,31,ng/mL,", 'Ferritin,"1,250",ng/mL,'])
def test_an_unknown_or_ambiguous_row_is_listed_apart(row):
    output = parse_row(row)

    assert (len(output["results"]), len(output["unmatchedResults"])) == (0, 1)


def test_an_unreadable_file_exits_1_with_the_cause():
    outcome = run_parse("")

    assert (outcome.exit_code, outcome.stderr) == (1, "Error: The file is empty.\n")
