from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import func, select

from markwell.clock import get_utc_now
from markwell.database import db
from markwell.wearables.models import DailyMetric, WearableLink
from markwell.wearables.revocation import revoke_wearable_links
from markwell.wearables.sync import sync_link
from markwell.wearables.tasks import enqueue_due_links
from markwell.wearables.tokens import decrypt_tokens
from tests.support.wearables import get_link, get_points, link_wearable, store_days


@pytest.fixture(autouse=True)
def linked_oura(member, run_jobs):
    link_wearable(member)
    run_jobs()


@pytest.fixture
def run_schedule_after(app, run_jobs, time_machine):
    def run_schedule(**duration):
        time_machine.move_to(get_utc_now() + timedelta(**duration))
        with app.app_context():
            enqueue_due_links()
        run_jobs()

    return run_schedule


def query_scalar(app, query):
    with app.app_context():
        return db.session.scalar(query)


def get_state(member):
    link = get_link(member)
    return link["status"], link["syncError"]


def get_grant_id(app):
    with app.app_context():
        return decrypt_tokens(db.session.scalar(select(WearableLink))).access_token.split(".")[1]


def test_backfill_covers_six_months(app):
    assert query_scalar(app, select(func.count(DailyMetric.day))) == 184


def test_link_is_not_synced_before_its_interval(member, run_schedule_after):
    last_sync_at = get_link(member)["lastSyncAt"]

    run_schedule_after(hours=2)

    assert get_link(member)["lastSyncAt"] == last_sync_at


def test_scheduled_syncs_refresh_tokens_and_add_new_days(member, today, run_schedule_after):
    run_schedule_after(days=1)
    run_schedule_after(days=1)

    assert get_points(member, "sleep")[-1]["date"] == str(today + timedelta(days=2))


def test_repeated_syncs_of_one_night_do_not_add_up(member, today):
    for sleep_min in (240, 480, 480):
        store_days(member, [today], sleep_min=sleep_min)

    assert get_points(member, "sleep")[-1]["value"] == 480


def test_value_that_the_provider_no_longer_serves_is_kept(member, today):
    store_days(member, [today], sleep_min=480)
    store_days(member, [today], steps=100)

    assert get_points(member, "sleep")[-1]["value"] == 480


def test_concurrent_syncs_use_the_refresh_token_once(app, member, oura_server, time_machine):
    link_id = query_scalar(app, select(WearableLink.id))
    time_machine.move_to(get_utc_now() + timedelta(hours=2))

    def run_sync(_index):
        with app.app_context():
            sync_link(link_id)

    with ThreadPoolExecutor(4) as pool:
        list(pool.map(run_sync, range(4)))

    assert sum(token.startswith("refresh") for token in oura_server.invalid_tokens) == 1
    assert get_state(member) == ("linked", None)


def test_tokens_refreshed_before_a_failure_are_kept(member, oura_server, run_schedule_after):
    oura_server.failure_status = 500
    run_schedule_after(hours=4)
    oura_server.failure_status = None

    run_schedule_after(hours=2)

    assert get_state(member) == ("linked", None)


@pytest.mark.parametrize(
    ("status", "expected_state"),
    [
        (401, ("error", "authorization_expired")),
        (403, ("error", "access_denied")),
        (500, ("error", "provider_unavailable")),
        (429, ("linked", "rate_limited")),
    ],
)
def test_failure_is_recorded(member, oura_server, run_schedule_after, status, expected_state):
    oura_server.failure_status = status

    run_schedule_after(hours=4)

    assert get_state(member) == expected_state


def test_rate_limited_sync_waits_for_the_providers_delay(member, oura_server, run_schedule_after):
    oura_server.failure_status = 429
    run_schedule_after(hours=4)
    oura_server.failure_status = None

    run_schedule_after(seconds=100)
    assert get_state(member) == ("linked", "rate_limited")
    run_schedule_after(seconds=30)
    assert get_state(member) == ("linked", None)


def test_reconnecting_clears_a_revoked_authorization(app, member, oura_server, run_schedule_after):
    oura_server.revoked_grant_ids.add(get_grant_id(app))
    run_schedule_after(hours=4)
    assert get_state(member) == ("error", "authorization_expired")

    link_wearable(member)

    assert get_state(member) == ("linked", None)


def test_manual_sync_right_after_a_sync_is_refused(member):
    assert member.post("/wearables/oura/sync").json["code"] == "sync_too_soon"


def test_manual_sync_updates_the_last_sync_time(member, run_jobs, time_machine):
    last_sync_at = get_link(member)["lastSyncAt"]
    time_machine.move_to(get_utc_now() + timedelta(minutes=6))

    member.post("/wearables/oura/sync")
    run_jobs()

    assert get_link(member)["lastSyncAt"] > last_sync_at


def test_unlinking_erases_only_that_sources_data(member, run_jobs):
    link_wearable(member, "whoop")
    run_jobs()

    member.delete("/wearables/whoop")

    assert {point["source"] for point in get_points(member, "sleep")} == {"oura"}


def test_unlinking_revokes_access_and_deletes_the_tokens(app, member, oura_server, run_jobs):
    grant_id = get_grant_id(app)

    member.delete("/wearables/oura")
    run_jobs()

    assert oura_server.revoked_grant_ids == {grant_id}
    assert query_scalar(app, select(WearableLink)) is None


def test_failed_revocation_is_retried(member, stand_ins, run_jobs, run_schedule_after):
    whoop_server = stand_ins.wearables.oauth_servers["whoop"]
    link_wearable(member, "whoop")
    whoop_server.failure_status = 500
    member.delete("/wearables/whoop")
    run_jobs()
    whoop_server.failure_status = None

    run_schedule_after(hours=1)

    assert len(whoop_server.revoked_grant_ids) == 1


def test_linking_again_cancels_a_pending_revocation(member, run_jobs):
    member.delete("/wearables/oura")
    link_wearable(member)

    run_jobs()

    assert get_state(member) == ("linked", None)


def test_unlinking_during_a_sync_stores_nothing(app, member, services, monkeypatch):
    oura = services.wearables["oura"]
    fetch_readings = oura.fetch_readings

    def fetch_then_unlink(*arguments):
        with ThreadPoolExecutor() as pool:
            pool.submit(member.delete, "/wearables/oura").result()
        return fetch_readings(*arguments)

    monkeypatch.setattr(oura, "fetch_readings", fetch_then_unlink)

    with app.app_context():
        sync_link(db.session.scalar(select(WearableLink.id)))

    assert query_scalar(app, select(DailyMetric)) is None


def test_account_erasure_revokes_every_link(app, member, stand_ins):
    link_wearable(member, "whoop")
    link_wearable(member, "polar")

    with app.app_context():
        assert revoke_wearable_links(member.user_id)

    assert all(server.revoked_grant_ids for server in stand_ins.wearables.oauth_servers.values())


def test_account_erasure_reports_an_unreachable_provider(app, member, stand_ins):
    link_wearable(member, "whoop")
    stand_ins.wearables.oauth_servers["whoop"].failure_status = 500

    with app.app_context():
        assert not revoke_wearable_links(member.user_id)
