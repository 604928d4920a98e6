"""The exported bundle, read back by the import."""

from dataclasses import replace
from datetime import UTC, datetime
from io import BytesIO

import pytest

from markwell.biomarkers.catalogue import list_biomarkers
from markwell.results.observations import Comparator, LabRange, Observation, ResultStatus, Specimen
from tests.results.reports import MARCH, build_observation, get_draw_results, store_observations
from tests.support.lab_files import parse_observations
from tests.support.member_data import export_archive

BUNDLE_NAME = "fhir/results-1.json"
CRP = Observation(
    name="CRP, high sensitivity",
    loinc_codes=("30522-7",),
    value=0.3,
    raw_value="0.3",
    raw_unit="mg/L",
    collected_on=MARCH,
)


def import_bundle(member, content):
    draft = member.post("/imports/drafts", data={"file": (BytesIO(content), "results.json")}).json
    body = {
        "contentHash": draft["contentHash"],
        "results": [row["result"] for row in draft["rows"]],
    }
    return member.post("/imports", json=body)


def list_displayed_results(member):
    fields = ("markerCode", "collectedOn", "value", "valueText", "unit", "rangeText", "flag")
    histories = member.get("/results/markers").json["items"]
    return [[item[field] for field in fields] for marker in histories for item in marker["results"]]


@pytest.mark.parametrize(
    "fields",
    [
        {},
        {"value": 12, "raw_value": "12"},
        {"comparator": Comparator.LESS_THAN, "raw_value": "<0.3"},
        {"ucum_unit": "mg/L", "raw_unit": "mg per L"},
        {"value": None, "text_value": "Hemolyzed", "raw_value": "Hemolyzed", "raw_unit": None},
        {"lab_range": LabRange(0, 3)},
        {"lab_range": LabRange(high=3)},
        {"lab_range": LabRange(high=1200, is_high_inclusive=False)},
        {"lab_range": LabRange(low=0.00001, is_low_inclusive=False)},
        {"lab_range": LabRange(1, 3, is_high_inclusive=False)},
        {"lab_range": LabRange(1, 3, is_low_inclusive=False, is_high_inclusive=False)},
        {"is_lab_critical": True},
        {"status": ResultStatus.PRELIMINARY, "identifier": "F100-1"},
        {"status": ResultStatus.CORRECTED},
        {"name": "Unlisted analyte", "loinc_codes": ()},
        *({"specimen": specimen} for specimen in Specimen),
        {"collected_at": datetime(2026, 3, 5, 16, 30, tzinfo=UTC)},
        # The morning of 5 March in Sydney, and its evening in Honolulu.
        {"collected_at": datetime(2026, 3, 4, 21, 0, tzinfo=UTC)},
        {"collected_at": datetime(2026, 3, 6, 9, 0, tzinfo=UTC)},
    ],
    ids=str,
)
def test_observation_is_parsed_back_unchanged(member, fields):
    observation = replace(CRP, **fields)
    store_observations(member, observation)

    assert parse_observations(export_archive(member).read(BUNDLE_NAME)) == [observation]


def test_imported_history_equals_the_exported_history(create_user):
    source_member, target_member = create_user("history"), create_user()

    import_bundle(target_member, export_archive(source_member).read(BUNDLE_NAME))

    expected = list_displayed_results(source_member)
    assert len(expected) > 100
    assert list_displayed_results(target_member) == expected


def test_every_marker_that_the_member_selected_keeps_its_code(member, create_user):
    codes = {marker.code for marker in list_biomarkers()}
    store_observations(member, *(build_observation(code, 5, name="Wert") for code in codes))
    target_member = create_user()

    import_bundle(target_member, export_archive(member).read(BUNDLE_NAME))

    assert set(get_draw_results(target_member)) == codes


def test_importing_an_own_export_adds_nothing(member):
    store_observations(member, CRP)

    response = import_bundle(member, export_archive(member).read(BUNDLE_NAME))

    assert response.json["resultCount"] == 0


def test_superseded_result_is_left_out(member):
    store_observations(member, replace(CRP, identifier="1"))
    store_observations(member, replace(CRP, identifier="1", value=4, status=ResultStatus.CORRECTED))

    observations = parse_observations(export_archive(member).read(BUNDLE_NAME))

    assert [observation.value for observation in observations] == [4]


def test_results_past_the_import_limit_go_to_another_bundle(member, monkeypatch):
    monkeypatch.setattr("markwell.exports.archive.MAX_STORED_RESULT_COUNT", 2)
    store_observations(member, *(build_observation(code, 20) for code in ("alt", "ast", "ggt")))

    archive = export_archive(member)

    bundles = [archive.read(name) for name in archive.namelist() if name.startswith("fhir/")]
    assert [len(parse_observations(bundle)) for bundle in bundles] == [2, 1]
