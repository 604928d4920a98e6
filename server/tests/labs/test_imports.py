import io

import pytest

from markwell.labs.parsing.limits import MAX_FILE_BYTES
from tests.support.clients import record_queries
from tests.support.lab_files import build_bundle, build_observation, build_pdf

HEADER = "Date,Test,Result,Unit,Range\n"
FERRITIN_CSV = f"{HEADER}2025-04-23,Ferritin,12,ng/mL,16-154\n"
MANUAL_RESULT = {
    "name": "Glucose",
    "markerCode": "glucose",
    "value": 5.0,
    "rawUnit": "mmol/L",
    "collectedOn": "2025-04-23",
}


def upload_file(member, content):
    content = content.encode() if isinstance(content, str) else content
    return member.post("/imports/drafts", data={"file": (io.BytesIO(content), "labs.csv")})


def import_file(member, content):
    draft = upload_file(member, content).json
    results = [row["result"] for row in draft["rows"]]
    body = {"contentHash": draft["contentHash"], "fileName": draft["fileName"], "results": results}
    return member.post("/imports", json=body).json


def get_first_row(member, row):
    return upload_file(member, HEADER + row).json["rows"][0]


def test_a_draft_shows_the_marker_and_flag(member):
    (row,) = upload_file(member, FERRITIN_CSV).json["rows"]

    assert (row["markerName"], row["flag"], row["questions"]) == ("Ferritin", "low", [])


def test_a_draft_stores_nothing(member):
    upload_file(member, FERRITIN_CSV)

    assert member.get("/imports").json["items"] == []


@pytest.mark.parametrize(
    ("row", "expected_question"),
    [
        ('2025-04-23,Ferritin,"1,250",ng/mL,', "ambiguous_value"),
        ("03/04/2025,Ferritin,12,ng/mL,", "ambiguous_date"),
        (",Ferritin,12,ng/mL,", "missing_date"),
        ("2099-04-23,Ferritin,12,ng/mL,", "missing_date"),
        ("2025-04-23,Zonulin,12,ng/mL,", "unknown_marker"),
        ("2025-04-23,Ferritin,12,drops,", "unknown_unit"),
    ],
)
def test_an_open_field_becomes_a_question(member, row, expected_question):
    assert get_first_row(member, row)["questions"] == [expected_question]


def test_a_misspelled_name_gets_a_suggestion_and_no_marker(member):
    row = get_first_row(member, "2025-04-23,Ferrittinn,12,ng/mL,")

    assert row["result"]["markerCode"] is None
    assert row["markerSuggestions"][0] == {"code": "ferritin", "name": "Ferritin"}


def test_a_name_that_contradicts_its_code_offers_both_markers(member):
    content = "Date,Test,LOINC,Result,Unit\n2025-04-23,Troponin I,6598-7,8,ng/L\n"

    (row,) = upload_file(member, content).json["rows"]

    assert (row["result"]["markerCode"], row["questions"]) == (None, ["unknown_marker"])
    assert [marker["code"] for marker in row["markerSuggestions"]] == ["troponin_i", "troponin_t"]


def test_another_date_of_birth_is_pointed_out(member):
    patient = {"resourceType": "Patient", "birthDate": "1950-01-01"}

    draft = upload_file(member, build_bundle(patient, build_observation())).json

    assert draft["hasOtherDateOfBirth"] is True


def test_a_file_of_several_patients_is_refused(member):
    response = upload_file(member, "Patient ID,Test,Result\nA,Ferritin,12\nB,Ferritin,80\n")

    assert (response.status_code, response.json["code"]) == (422, "several_patients")


def test_an_unreadable_file_names_the_cause(member):
    response = upload_file(member, build_pdf(["Report"], password="secret"))

    assert (response.status_code, response.json["code"]) == (422, "password_protected")


def test_a_file_over_the_limit_is_refused(member):
    assert upload_file(member, b"x" * (MAX_FILE_BYTES + 1)).status_code == 413


def test_an_upload_without_a_file_is_refused(member):
    assert member.post("/imports/drafts", data={}).status_code == 422


def test_a_saved_import_is_listed_with_its_source(member):
    import_file(member, FERRITIN_CSV)

    (item,) = member.get("/imports").json["items"]
    assert (item["source"], item["fileName"], item["resultCount"]) == ("import", "labs.csv", 1)


def test_a_saved_import_reads_back_as_it_was_reviewed(member):
    content = f'{HEADER}2025-04-23,hs-CRP,"<0,3",mg/L,<3\n'
    reviewed_rows = upload_file(member, content).json["rows"]

    report_id = import_file(member, content)["reportId"]

    assert member.get(f"/imports/{report_id}").json["rows"] == reviewed_rows


def test_the_same_file_twice_adds_nothing(member):
    report_id = import_file(member, FERRITIN_CSV)["reportId"]

    assert upload_file(member, FERRITIN_CSV).json["reportId"] == report_id
    assert import_file(member, FERRITIN_CSV)["resultCount"] == 0


def test_a_retried_manual_entry_adds_nothing(member):
    for _ in range(2):
        member.post("/imports", json={"results": [MANUAL_RESULT]})

    assert [item["source"] for item in member.get("/imports").json["items"]] == ["manual"]


@pytest.mark.parametrize(
    "changes",
    [
        {"value": None},
        {"value": 1e300},
        {"textValue": "high"},
        {"markerCode": "unknown"},
        {"collectedOn": None},
        {"collectedOn": "2099-01-01"},
        {"collectedOn": "1901-01-01"},
    ],
)
def test_an_invalid_result_is_refused(member, changes):
    response = member.post("/imports", json={"results": [{**MANUAL_RESULT, **changes}]})

    assert response.status_code == 422


def test_a_correction_replaces_the_results(member):
    path = f"/imports/{import_file(member, FERRITIN_CSV)['reportId']}"

    member.put(path, json={"results": [MANUAL_RESULT]})

    assert [row["result"]["markerCode"] for row in member.get(path).json["rows"]] == ["glucose"]


def test_a_deleted_file_can_be_imported_again(member):
    member.delete(f"/imports/{import_file(member, FERRITIN_CSV)['reportId']}")

    assert import_file(member, FERRITIN_CSV)["resultCount"] == 1


@pytest.mark.parametrize("method", ["GET", "PUT", "DELETE"])
def test_another_members_import_is_not_found(member, create_user, method):
    path = f"/imports/{import_file(member, FERRITIN_CSV)['reportId']}"

    response = create_user().open(path, method=method, json={"results": [MANUAL_RESULT]})

    assert response.status_code == 404


def test_the_list_takes_one_query_after_authentication(app, member):
    import_file(member, FERRITIN_CSV)
    member.post("/imports", json={"results": [MANUAL_RESULT]})

    with record_queries(app) as statements:
        member.get("/imports")

    assert len(statements) == 2
