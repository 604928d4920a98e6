import base64
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import func, select

from markwell.clock import get_utc_now
from markwell.database import db
from markwell.labs.signatures import build_signature_headers
from markwell.orders.models import LabOrder, OrderStatus
from markwell.profiles.models import Profile
from markwell.results.models import LabReport, Result
from markwell.results.reports import read_original_pdf
from markwell.reviews.models import Review
from tests.support.clients import record_queries
from tests.support.lab_files import build_bundle, build_hl7_message, build_observation, build_pdf

PATH = "/webhooks/lab/results"
SUBJECT = {"reference": "Patient/p"}


def build_patient(app, member):
    with app.app_context():
        profile = db.session.get(Profile, member.user_id)
        return {
            "resourceType": "Patient",
            "id": "p",
            "identifier": [{"value": profile.patient_identifier}],
            "birthDate": profile.dob.isoformat(),
        }


def count_results(app):
    with app.app_context():
        return db.session.scalar(select(func.count()).select_from(Result))


@pytest.fixture
def patient(app, member):
    return build_patient(app, member)


@pytest.fixture
def sign_body(settings):
    return lambda body: build_signature_headers(
        settings.lab_webhook_secret.get_secret_value(), body
    )


@pytest.fixture
def deliver_report(client, sign_body):
    return lambda body: client.post(PATH, data=body, headers=sign_body(body))


@pytest.fixture
def order_reference(app, member):
    with app.app_context():
        order = LabOrder(user_id=member.user_id, status=OrderStatus.DRAWN, panel_ids=["baseline"])
        db.session.add(order)
        db.session.commit()
        return order.reference


def test_a_fhir_report_is_stored_for_the_identified_member(app, member, patient, deliver_report):
    response = deliver_report(build_bundle(patient, build_observation(subject=SUBJECT)))

    assert response.json["resultCount"] == 1
    with app.app_context():
        result = db.session.scalars(select(Result)).one()
        assert (result.user_id, result.marker_code) == (member.user_id, "potassium")


def test_an_hl7_report_is_stored(patient, deliver_report):
    identifier, dob = patient["identifier"][0]["value"], patient["birthDate"].replace("-", "")
    message = build_hl7_message(
        "OBX|1|NM|2823-3^Potassium^LN||4.2|mmol/L", patient=f"PID|1||{identifier}||||{dob}"
    )

    assert deliver_report(message).json["resultCount"] == 1


def test_a_critical_value_whose_name_contradicts_its_code_is_stored_as_urgent(
    app, patient, deliver_report
):
    identifier, dob = patient["identifier"][0]["value"], patient["birthDate"].replace("-", "")
    message = build_hl7_message(
        "OBX|1|NM|6598-7^Troponin I^LN||150|ng/L", patient=f"PID|1||{identifier}||||{dob}"
    )

    deliver_report(message)

    with app.app_context():
        result = db.session.scalars(select(Result)).one()
        assert (result.marker_code, result.name, result.reported_value) == (None, "Troponin I", 150)
        assert result.is_urgent
        assert "Troponin I 150 ng/L" in db.session.scalars(select(Review)).one().draft["text"]


def test_an_order_reference_identifies_the_member(app, patient, order_reference, deliver_report):
    observation = build_observation(basedOn=[{"identifier": {"value": order_reference}}])

    deliver_report(build_bundle({**patient, "identifier": []}, observation))

    with app.app_context():
        order = db.session.scalars(select(LabOrder).filter_by(reference=order_reference)).one()
        assert order.status is OrderStatus.RESULTED
        assert db.session.scalar(select(LabReport.order_id)) == order.id


def test_an_order_and_an_identifier_of_different_members_are_refused(
    app, create_user, order_reference, deliver_report
):
    observation = build_observation(basedOn=[{"identifier": {"value": order_reference}}])

    response = deliver_report(build_bundle(build_patient(app, create_user()), observation))

    assert (response.status_code, response.json["code"]) == (422, "conflicting_patient")


def test_the_labs_own_order_numbers_are_ignored(patient, deliver_report):
    references = [{"reference": f"ServiceRequest/{number}"} for number in range(600)]

    response = deliver_report(build_bundle(patient, build_observation(basedOn=references)))

    assert response.json["resultCount"] == 1


def test_a_redelivery_adds_nothing(app, patient, deliver_report):
    body = build_bundle(patient, build_observation())
    first_response = deliver_report(body)

    second_response = deliver_report(body)

    assert second_response.json == {**first_response.json, "isDuplicate": True, "resultCount": 0}
    assert count_results(app) == 1


def test_an_embedded_pdf_is_kept(app, member, patient, deliver_report):
    pdf = build_pdf(["Report"])
    form = {"data": base64.b64encode(pdf).decode()}
    report = {"resourceType": "DiagnosticReport", "presentedForm": [form]}

    response = deliver_report(build_bundle(patient, report, build_observation()))

    with app.app_context():
        assert read_original_pdf(member.user_id, response.json["reportId"]) == pdf


@pytest.mark.parametrize(
    ("changes", "expected_code"),
    [
        ({"identifier": [{"value": "MW0000"}]}, "unknown_patient"),
        ({"birthDate": "1950-01-01"}, "date_of_birth_mismatch"),
        ({"birthDate": None}, "date_of_birth_mismatch"),
    ],
)
def test_an_unconfirmed_patient_stores_nothing(
    app, patient, deliver_report, changes, expected_code
):
    response = deliver_report(build_bundle({**patient, **changes}, build_observation()))

    assert (response.status_code, response.json["code"]) == (422, expected_code)
    assert count_results(app) == 0


def test_a_report_of_two_patients_is_refused(patient, deliver_report):
    other_observation = build_observation(subject={"reference": "Patient/other"})

    response = deliver_report(
        build_bundle(patient, build_observation(subject=SUBJECT), other_observation)
    )

    assert response.json["code"] == "patient_required"


@pytest.mark.parametrize("collection_date", [None, "2099-01-01"])
def test_a_result_needs_a_past_collection_date(patient, deliver_report, collection_date):
    observation = build_observation(effectiveDateTime=collection_date)

    response = deliver_report(build_bundle(patient, observation))

    assert response.status_code == 422
    assert response.json["code"].endswith("_collection_date")


@pytest.mark.parametrize(
    ("body", "expected_status"), [(b'{"resourceType": ', 422), (b"{}", 422), (b"test,value", 415)]
)
def test_a_malformed_report_is_refused(deliver_report, body, expected_status):
    assert deliver_report(body).status_code == expected_status


def test_an_unsigned_report_is_refused(client, patient):
    response = client.post(PATH, data=build_bundle(patient, build_observation()))

    assert (response.status_code, response.json["code"]) == (401, "invalid_signature")


def test_a_body_changed_after_signing_is_refused(client, patient, sign_body):
    headers = sign_body(build_bundle(patient, build_observation(value=4.2)))

    response = client.post(
        PATH, data=build_bundle(patient, build_observation(value=7.2)), headers=headers
    )

    assert response.status_code == 401


def test_an_expired_signature_is_refused(client, patient, sign_body):
    body = build_bundle(patient, build_observation())
    with time_machine.travel(get_utc_now() - timedelta(minutes=6)):
        headers = sign_body(body)

    assert client.post(PATH, data=body, headers=headers).status_code == 401


def test_the_query_count_does_not_grow_with_the_results(app, create_user, deliver_report):
    def count_queries(result_count):
        observations = [build_observation(f"local-{index}") for index in range(result_count)]
        body = build_bundle(build_patient(app, create_user()), *observations)
        with record_queries(app) as statements:
            assert deliver_report(body).json["resultCount"] == result_count
        return len(statements)

    assert count_queries(100) == count_queries(2)
