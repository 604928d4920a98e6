"""The calls that erasure makes, and their outages."""

import logging
from unittest.mock import Mock
from uuid import UUID

import pytest
from sqlalchemy import select

from markwell.accounts import tasks
from markwell.accounts.models import PendingCancellation
from markwell.accounts.tasks import retry_erasures
from markwell.database import db
from markwell.integrations.errors import ServiceUnavailableError
from tests.support.billing import book_draw, submit_proof
from tests.support.clock import run_periodic_job
from tests.support.member_data import (
    count_member_rows,
    delete_account,
    sign_in_with_apple,
)
from tests.support.wearables import link_wearable


@pytest.fixture
def member(create_user):
    return create_user("onboarded")


@pytest.fixture
def play(stand_ins):
    return stand_ins.play_store.extensions["state"]


@pytest.fixture
def play_token(member, play):
    token = play.create_subscription(member.user_id)
    submit_proof(member, token, "google")
    return token


@pytest.fixture
def start_outage(monkeypatch):
    """Return a function that makes a client's method fail until `monkeypatch.undo()`."""

    def replace_method(client, name):
        monkeypatch.setattr(client, name, Mock(side_effect=ServiceUnavailableError("Timeout")))

    return replace_method


def is_renewal_cancelled(play, token):
    return play.subscriptions[token]["subscriptionState"] == "SUBSCRIPTION_STATE_CANCELED"


def list_pending_kinds(app):
    with app.app_context():
        return db.session.scalars(select(PendingCancellation.kind)).all()


def test_apple_token_is_revoked(member, stand_ins, run_jobs):
    sign_in_with_apple(member)

    delete_account(member)
    run_jobs()

    assert stand_ins.identity.config["REVOKED_TOKENS"] == ["dev-refresh-token"]


def test_google_renewal_is_cancelled(member, play, play_token, run_jobs):
    delete_account(member)
    run_jobs()

    assert is_renewal_cancelled(play, play_token)


def test_wearable_tokens_are_revoked(member, stand_ins, run_jobs):
    link_wearable(member)

    delete_account(member)
    run_jobs()

    assert len(stand_ins.wearables.oauth_servers["oura"].revoked_grant_ids) == 1


def test_outages_do_not_delay_erasure(member, play_token, services, start_outage, run_jobs):
    sign_in_with_apple(member)
    start_outage(services.apple_tokens, "revoke_token")
    start_outage(services.play_store, "cancel_renewal")

    delete_account(member)
    run_jobs()

    assert not any(count_member_rows(member).values())


def test_renewal_is_cancelled_after_a_long_outage(
    app, member, play, play_token, services, start_outage, run_jobs, monkeypatch
):
    start_outage(services.play_store, "cancel_renewal")
    delete_account(member)
    run_jobs()
    run_periodic_job(app, retry_erasures, days=30)
    monkeypatch.undo()

    run_periodic_job(app, retry_erasures, days=31)

    assert is_renewal_cancelled(play, play_token)
    assert list_pending_kinds(app) == []


def test_overdue_cancellation_is_logged_as_an_error(
    app, member, play_token, services, start_outage, run_jobs, monkeypatch
):
    start_outage(services.play_store, "cancel_renewal")
    delete_account(member)
    run_jobs()
    monkeypatch.setattr(tasks, "logger", logger := Mock())

    run_periodic_job(app, retry_erasures, hours=7)

    assert logger.log.call_args.args[0] == logging.ERROR


def test_subscription_that_google_does_not_know_is_not_retried(
    app, member, play, play_token, run_jobs
):
    del play.subscriptions[play_token]

    delete_account(member)
    run_jobs()

    assert list_pending_kinds(app) == []


def test_draw_is_cancelled_at_the_lab_after_erasure(
    app, member, play_token, services, monkeypatch, run_jobs
):
    order_id = book_draw(member).json["id"]
    delete_account(member)
    # The order's own job is first in the queue. Dropping it stands for its failure.
    services.job_queue.pending_jobs.popleft()
    monkeypatch.setattr(services.lab, "cancel_draw", Mock(wraps=services.lab.cancel_draw))

    run_jobs()

    services.lab.cancel_draw.assert_called_once_with(UUID(order_id))


@pytest.mark.parametrize("failure", [{"return_value": False}, {"side_effect": RuntimeError}])
@pytest.mark.parametrize(("delay_hours", "expected_user_count"), [(5, 1), (7, 0)])
def test_erasure_waits_six_hours_for_a_wearable_provider(
    app, member, monkeypatch, failure, delay_hours, expected_user_count
):
    monkeypatch.setattr(tasks, "revoke_wearable_links", Mock(**failure))
    delete_account(member)

    run_periodic_job(app, retry_erasures, hours=delay_hours)

    assert count_member_rows(member)["users"] == expected_user_count


def test_repeated_job_records_a_cancellation_once(
    app, member, play_token, services, start_outage, monkeypatch
):
    monkeypatch.setattr(tasks, "revoke_wearable_links", Mock(return_value=False))
    start_outage(services.play_store, "cancel_renewal")
    delete_account(member)

    run_periodic_job(app, retry_erasures, hours=1)

    assert list_pending_kinds(app) == ["play_renewal"]
