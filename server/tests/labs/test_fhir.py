import json
from datetime import date

import pytest

from markwell.labs.parsing.errors import UnreadableFileError
from markwell.labs.parsing.files import parse_file
from markwell.labs.parsing.limits import MAX_RESULT_COUNT
from markwell.results.observations import Comparator, LabRange, ResultStatus, Specimen
from tests.support.lab_files import (
    build_bundle,
    build_observation,
    parse_observations,
    parse_values,
)

POTASSIUM = build_observation()
UNDATED_POTASSIUM = build_observation(id="k", effectiveDateTime=None)


def parse_observation(*resources):
    (observation,) = parse_observations(build_bundle(*resources))
    return observation


@pytest.mark.parametrize(
    "content",
    [
        json.dumps(POTASSIUM),
        json.dumps([POTASSIUM]),
        f'\ufeff{{"resourceType": "Patient"}}\r\n\r\n{json.dumps(POTASSIUM)}\r\n',
        build_bundle(json.loads(build_bundle(POTASSIUM))),
        json.dumps({"resourceType": "DiagnosticReport", "contained": [POTASSIUM]}),
    ],
    ids=["bare", "array", "ndjson", "nested bundle", "contained"],
)
def test_an_observation_is_found_in_each_container(content):
    assert parse_values(content) == [("potassium", 4.2)]


def test_a_panel_member_takes_the_date_of_its_report():
    panel = build_observation(
        id="panel",
        valueQuantity=None,
        effectiveDateTime=None,
        hasMember=[{"reference": "Observation/k"}],
    )
    report = {
        "resourceType": "DiagnosticReport",
        "effectiveDateTime": "2024-02-01",
        "result": [{"reference": "https://lab.example/fhir/Observation/panel"}],
    }

    assert parse_observation(report, panel, UNDATED_POTASSIUM).collected_on == date(2024, 2, 1)


def test_the_collection_day_does_not_shift_to_utc():
    observation = parse_observation(
        build_observation(effectiveDateTime="2025-04-23T23:30:00-08:00")
    )

    assert observation.collected_on == date(2025, 4, 23)


def test_the_issue_date_is_only_offered():
    (row,) = parse_file(build_bundle({**UNDATED_POTASSIUM, "issued": "2025-04-25T10:00:00Z"})).rows

    assert (row.observation.collected_on, row.date_options) == (None, (date(2025, 4, 25),))


def test_components_are_results():
    components = [build_observation("2951-2", 140), build_observation("2075-0", 101)]
    panel = build_observation(valueQuantity=None, component=components)

    assert parse_values(build_bundle(panel)) == [("sodium", 140), ("chloride", 101)]


def test_a_urine_specimen_is_recorded():
    specimen = {"resourceType": "Specimen", "id": "s", "type": {"coding": [{"code": "122575003"}]}}

    observation = parse_observation(
        specimen, build_observation(specimen={"reference": "Specimen/s"})
    )

    assert observation.specimen is Specimen.URINE


def test_a_urine_code_overrides_a_blood_markers_name():
    code = {"text": "Glucose", "coding": [{"system": "http://loinc.org", "code": "5792-7"}]}

    assert parse_values(build_bundle({**build_observation(unit="mg/dL"), "code": code})) == [
        (None, 4.2)
    ]


def test_a_vital_sign_is_not_a_result():
    weight = build_observation(
        "29463-7", 70, "kg", category=[{"coding": [{"code": "vital-signs"}]}]
    )

    assert parse_values(build_bundle(weight, POTASSIUM)) == [("potassium", 4.2)]


def test_a_number_in_a_string_keeps_its_comparator_and_unit():
    observation = parse_observation(build_observation(valueQuantity=None, valueString="<0.3 mg/L"))

    assert (observation.comparator, observation.value, observation.raw_unit) == (
        Comparator.LESS_THAN,
        0.3,
        "mg/L",
    )


@pytest.mark.parametrize("text", ["Negative", "1+", "1:40", "2-5", "120/80", "3 colonies seen"])
def test_a_qualitative_string_is_not_a_number(text):
    observation = parse_observation(build_observation(valueQuantity=None, valueString=text))

    assert (observation.value, observation.text_value) == (None, text)


@pytest.mark.parametrize(
    ("status", "expected"),
    [("amended", ResultStatus.CORRECTED), ("entered-in-error", ResultStatus.CANCELLED)],
)
def test_the_status_is_mapped(status, expected):
    assert parse_observation(build_observation(status=status)).status is expected


@pytest.mark.parametrize(
    ("ranges", "expected"),
    [
        ([{"low": {"value": 3.5}, "high": {"value": 5.1}}], LabRange(3.5, 5.1)),
        ([{"text": "3.5 - 5.1"}], LabRange(3.5, 5.1)),
        ([{"high": {"value": 6}, "type": {"coding": [{"code": "treatment"}]}}], None),
        ([{"low": {"value": 3}}, {"low": {"value": 4}}], None),
        ([{"low": {"value": 14, "unit": "mg/dL"}}], None),
    ],
)
def test_only_one_normal_range_in_the_values_unit_is_used(ranges, expected):
    assert parse_observation(build_observation(referenceRange=ranges)).lab_range == expected


def test_the_labs_critical_mark_is_kept():
    observation = parse_observation(
        build_observation(interpretation=[{"coding": [{"code": "HH"}]}])
    )

    assert observation.is_lab_critical


def test_an_invalid_element_is_named():
    with pytest.raises(UnreadableFileError, match=r"Observation\.valueQuantity\.value"):
        parse_file(build_bundle(build_observation(value="many")))


def test_components_count_towards_the_result_limit():
    with pytest.raises(UnreadableFileError, match="more than"):
        parse_file(build_bundle(build_observation(component=[{}] * MAX_RESULT_COUNT)))
