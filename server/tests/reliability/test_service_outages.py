"""Each outside service stops listening, and later returns on the same port."""

import signal
from uuid import uuid4

import httpx
import pytest

from tests.reliability.members import create_http_client
from tests.reliability.processes import simulate_outage, wait_until

pytestmark = pytest.mark.reliability


def build_booking(member):
    days = member.fetch_json("/orders/availability?siteId=pearl")["days"]
    slot_id = [slot["id"] for day in days for slot in day["slots"]][-1]
    appointment = {"mode": "site", "siteId": "pearl", "phone": "5035550142", "slotId": slot_id}
    return appointment | {"panelIds": ["baseline"]}


def obtain_ticket(deployment, member, provider):
    body = {"provider": provider, "returnUrl": "markwell://connections", "clinicianConsent": True}
    url = member.http.post("/wearables/authorizations", json=body).json()["authorizationUrl"]
    code = deployment.wearables[provider].app.oauth_servers[provider].issue_code()
    query = {"state": httpx.URL(url).params["state"], "code": code}
    return_url = member.http.get("/wearables/callback", params=query).headers["Location"]
    return httpx.URL(return_url).params["ticket"]


def get_link(member, provider):
    return next(link for link in member.list_items("/wearables") if link["provider"] == provider)


def make_sync_due(deployment, member):
    statement = "UPDATE wearable_links SET next_attempt_at = now() WHERE user_id = %s"
    deployment.execute_sql(statement, member.user_id)


def list_metric_days(deployment, member):
    statement = "SELECT day FROM daily_metrics WHERE user_id = %s ORDER BY day"
    return deployment.execute_sql(statement, member.user_id)


def test_delivered_code_still_works_after_requests_that_smtp_failed(deployment):
    client = create_http_client(deployment.web_urls[0])
    body = {"email": f"{uuid4().hex}@example.com"}
    client.post("/auth/code/request", json=body).raise_for_status()

    with simulate_outage(deployment.smtp):
        statuses = {client.post("/auth/code/request", json=body).status_code for _ in range(6)}

    code = deployment.smtp.stand_in.codes_by_recipient[body["email"]]
    assert statuses == {503}
    assert client.post("/auth/code/verify", json=body | {"code": code}).status_code == 200
    assert client.post("/auth/code/request", json=body).status_code == 204


def test_booking_that_the_lab_missed_does_not_use_up_the_baseline(deployment, member):
    booking = build_booking(member)
    with simulate_outage(deployment.lab):
        assert member.http.post("/orders", json=booking).status_code == 503

    member.http.post("/orders", json=booking).raise_for_status()

    assert [order["status"] for order in member.list_items("/orders")] == ["scheduled"]


def test_deleted_accounts_draw_is_cancelled_when_the_lab_returns(deployment, member):
    order_id = member.http.post("/orders", json=build_booking(member)).json()["id"]
    lab_resources = deployment.lab.app.extensions["processor"].state.resources
    select_user = "SELECT id FROM users WHERE id = %s"

    with simulate_outage(deployment.lab):
        member.http.post("/account/deletion", json={"confirmation": "DELETE"}).raise_for_status()
        wait_until(lambda: not deployment.execute_sql(select_user, member.user_id))

    assert wait_until(lambda: lab_resources[f"ServiceRequest/{order_id}"]["status"] == "revoked")


def test_built_in_generator_answers_until_the_model_returns(deployment, member):
    member.connect_socket(deployment.web_urls[0])

    with simulate_outage(deployment.model):
        first_answer = member.send_message("What is ferritin?")["answer"]
    second_answer = member.send_message("What is ferritin?")["answer"]

    assert (first_answer["generator"], second_answer["generator"]) == ("built_in", "language_model")


def test_medication_question_is_held_without_the_model(deployment, member):
    member.connect_socket(deployment.web_urls[0])

    with simulate_outage(deployment.model):
        answer = member.send_message("Should I stop my metformin?")["answer"]

    assert answer["reviewStatus"] == "held"
    assert member.list_events("message:delta") == []


@pytest.mark.parametrize("provider", ["oura", "whoop", "polar"])
def test_wearable_keeps_its_data_and_recovers_without_relinking(deployment, member, provider):
    ticket = obtain_ticket(deployment, member, provider)
    member.http.post("/wearables", json={"ticket": ticket}).raise_for_status()
    days = wait_until(lambda: list_metric_days(deployment, member))

    with simulate_outage(deployment.wearables[provider]):
        make_sync_due(deployment, member)
        wait_until(lambda: get_link(member, provider)["status"] == "error")
    make_sync_due(deployment, member)

    wait_until(lambda: get_link(member, provider)["status"] == "linked")
    assert list_metric_days(deployment, member)[: len(days)] == days


def test_export_requested_without_the_broker_runs_when_it_returns(deployment, member):
    with simulate_outage(deployment.redis):
        assert member.http.post("/export").status_code == 202

    assert wait_until(member.list_notification_kinds) == ["export_ready"]


def test_advisor_answers_without_the_broker(deployment, member):
    member.connect_socket(deployment.web_urls[0])

    with simulate_outage(deployment.redis):
        answer = member.send_message("What is ferritin?")["answer"]

    assert answer["status"] == "complete"


def test_request_finishes_while_the_broker_is_unresponsive(deployment, member):
    deployment.redis.send_signal(signal.SIGSTOP)
    try:
        response = member.http.post("/export")
    finally:
        deployment.redis.send_signal(signal.SIGCONT)

    assert response.status_code == 202
    assert wait_until(member.list_notification_kinds) == ["export_ready"]
