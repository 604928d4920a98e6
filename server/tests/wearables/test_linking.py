from datetime import timedelta

import pytest
from sqlalchemy import select

from markwell.clock import get_utc_now
from markwell.database import db
from markwell.wearables.models import WearableLink
from markwell.wearables.tokens import decrypt_tokens
from tests.support.clients import record_queries
from tests.support.wearables import (
    get_link,
    get_points,
    link_wearable,
    obtain_callback_url,
    obtain_ticket,
    open_callback,
    start_authorization,
)


def test_new_member_sees_three_unlinked_providers(member):
    links = member.get("/wearables").json["items"]

    assert [(link["provider"], link["status"]) for link in links] == [
        ("oura", "unlinked"),
        ("whoop", "unlinked"),
        ("polar", "unlinked"),
    ]


def test_listing_links_takes_two_queries(app, member):
    link_wearable(member)

    with record_queries(app) as statements:
        member.get("/wearables")

    assert len(statements) == 2


@pytest.mark.parametrize("provider", ["oura", "whoop", "polar"])
def test_linking_backfills_the_history(member, run_jobs, provider):
    link_wearable(member, provider)
    run_jobs()

    assert len(get_points(member, "steps", days=90)) == 90


def test_link_is_pending_until_the_backfill_has_run(member, run_jobs):
    assert link_wearable(member)["isSyncPending"]

    run_jobs()

    link = get_link(member)
    assert (link["status"], link["isSyncPending"]) == ("linked", False)
    assert link["lastSyncAt"]


def test_tokens_are_stored_encrypted(app, member):
    link_wearable(member)

    with app.app_context():
        link = db.session.scalar(select(WearableLink))
        assert decrypt_tokens(link).refresh_token not in link.encrypted_tokens


@pytest.mark.parametrize(
    "overrides",
    [
        {"clinicianConsent": False},
        {"returnUrl": "otherapp://connections"},
        {"returnUrl": "markwell://connections/elsewhere"},
    ],
)
def test_invalid_authorization_request_is_refused(member, overrides):
    response = start_authorization(member, **overrides)

    assert list(response.json["details"]["fields"]) == list(overrides)


def test_denied_consent_returns_to_the_app_with_an_error(app, member):
    callback_url = obtain_callback_url(member, decision="deny")

    assert open_callback(app, callback_url) == {"error": "authorization_denied"}


def test_callback_alone_links_nothing(member):
    obtain_ticket(member)

    assert get_link(member)["status"] == "unlinked"


def test_state_is_consumed_once(app, member):
    callback_url = obtain_callback_url(member)
    open_callback(app, callback_url)

    assert open_callback(app, callback_url) == {"error": "authorization_expired"}


def test_callback_without_a_state_matches_no_flow(app, member):
    obtain_ticket(member)

    assert open_callback(app, "/wearables/callback?code=a") == {"error": "authorization_expired"}


def test_state_expires(app, member, time_machine):
    callback_url = obtain_callback_url(member)

    time_machine.move_to(get_utc_now() + timedelta(minutes=16))

    assert open_callback(app, callback_url) == {"error": "authorization_expired"}


def test_ticket_is_consumed_once(member):
    ticket = obtain_ticket(member)
    member.post("/wearables", json={"ticket": ticket})

    response = member.post("/wearables", json={"ticket": ticket})

    assert (response.status_code, response.json["code"]) == (409, "authorization_expired")


def test_flow_finished_by_another_account_links_neither(member, create_user):
    other_member = create_user()

    response = other_member.post("/wearables", json={"ticket": obtain_ticket(member)})

    assert response.status_code == 409
    assert [get_link(user)["status"] for user in (member, other_member)] == ["unlinked"] * 2


def test_provider_outage_during_linking_is_a_503(member, stand_ins):
    ticket = obtain_ticket(member, "polar")
    stand_ins.wearables.oauth_servers["polar"].failure_status = 500

    assert member.post("/wearables", json={"ticket": ticket}).status_code == 503


def test_unknown_provider_is_a_404(member):
    assert member.delete("/wearables/sundial").status_code == 404
