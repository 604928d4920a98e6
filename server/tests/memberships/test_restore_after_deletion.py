"""An App Store subscription outlives its account, because only the subscriber can cancel it."""

from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import func, select

from dev.stand_ins.app_store import build_transaction
from dev.stand_ins.lab import connect_lab_webhooks
from markwell.clock import get_utc_now
from markwell.database import db
from markwell.memberships import tasks
from markwell.memberships.models import Purchase
from tests.support.billing import (
    HEART_PRODUCT_ID,
    book_draw,
    build_refund,
    build_renewal,
    get_membership,
    list_order_statuses,
    purchase_product,
    submit_proof,
    submit_transaction,
)
from tests.support.clock import run_periodic_job
from tests.support.member_data import delete_account


@pytest.fixture
def new_member(create_user):
    return create_user("onboarded")


@pytest.fixture
def subscription(buyer):
    return purchase_product(buyer, purchased_at=get_utc_now() - timedelta(days=100))


@pytest.fixture
def erase_account(run_jobs):
    def delete_and_erase(member):
        delete_account(member)
        run_jobs()

    return delete_and_erase


@pytest.fixture
def use_baseline(app, stand_ins):
    connect_lab_webhooks(stand_ins.lab, app)

    def book_and_draw(member):
        stand_ins.lab.extensions["processor"].advance_order(book_draw(member).json["id"], "draw")

    return book_and_draw


def test_subscription_is_restored_before_the_erasure(buyer, subscription, new_member):
    delete_account(buyer)

    assert submit_transaction(new_member, subscription).json["status"] == "active"


def test_subscription_is_restored_after_the_erasure(buyer, subscription, new_member, erase_account):
    erase_account(buyer)

    assert submit_transaction(new_member, subscription).json["status"] == "active"


def test_restored_subscription_survives_the_erasure(buyer, subscription, new_member, run_jobs):
    delete_account(buyer)
    submit_transaction(new_member, subscription)

    run_jobs()

    assert get_membership(new_member)["store"] == "apple"


def test_baseline_that_the_deletion_cancelled_is_restored(
    buyer, subscription, new_member, erase_account
):
    book_draw(buyer)
    erase_account(buyer)

    submit_transaction(new_member, subscription)

    assert list_order_statuses(new_member) == ["pending"]


def test_used_baseline_stays_used(buyer, subscription, new_member, use_baseline, erase_account):
    use_baseline(buyer)
    erase_account(buyer)

    submit_transaction(new_member, subscription)

    assert book_draw(new_member).json["code"] == "baseline_used"


def test_used_baseline_stays_used_after_a_second_deletion(
    buyer, subscription, new_member, create_user, use_baseline, erase_account
):
    use_baseline(buyer)
    erase_account(buyer)
    submit_transaction(new_member, subscription)
    erase_account(new_member)

    response = submit_transaction(create_user("onboarded"), subscription)

    assert response.json["baselineUsedForPeriod"] is True


def test_renewal_reaches_the_restoring_account(
    buyer, subscription, new_member, use_baseline, erase_account, notify
):
    use_baseline(buyer)
    erase_account(buyer)
    submit_transaction(new_member, subscription)

    notify("DID_RENEW", build_renewal(subscription))

    assert list_order_statuses(new_member) == ["pending"]


def test_renewal_between_deletion_and_restore_has_its_baseline(
    buyer, subscription, new_member, use_baseline, erase_account, notify
):
    use_baseline(buyer)
    erase_account(buyer)
    notify("DID_RENEW", renewal := build_renewal(subscription))

    submit_transaction(new_member, renewal)

    assert list_order_statuses(new_member) == ["pending"]


def test_subscription_refunded_after_the_deletion_gives_no_access(
    buyer, subscription, new_member, erase_account, notify
):
    erase_account(buyer)
    notify("REFUND", build_refund(subscription))

    assert submit_transaction(new_member, subscription).json["status"] == "expired"


def test_restored_subscription_is_refused_for_a_third_account(
    buyer, subscription, new_member, create_user, erase_account
):
    erase_account(buyer)
    submit_transaction(new_member, subscription)

    response = submit_transaction(create_user("onboarded"), build_renewal(subscription))

    assert response.json["code"] == "purchase_not_owned"


def test_concurrent_restores_give_the_subscription_to_one_account(
    buyer, subscription, create_user, erase_account
):
    erase_account(buyer)
    members = [create_user("onboarded") for _ in range(4)]

    with ThreadPoolExecutor(len(members)) as pool:
        responses = list(pool.map(submit_transaction, members, [subscription] * len(members)))

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


def test_add_on_of_a_deleted_account_is_refused(buyer, new_member, erase_account):
    add_on = build_transaction(buyer.user_id, HEART_PRODUCT_ID)
    erase_account(buyer)

    assert submit_transaction(new_member, add_on).json["code"] == "purchase_not_owned"


def test_google_subscription_of_a_deleted_account_is_refused(
    buyer, new_member, stand_ins, erase_account
):
    token = stand_ins.play_store.extensions["state"].create_subscription(buyer.user_id)
    submit_proof(buyer, token, "google")
    erase_account(buyer)

    assert submit_proof(new_member, token, "google").json["code"] == "purchase_not_owned"


@pytest.mark.parametrize(("delay_days", "expected_count"), [(290, 1), (300, 0)])
def test_unclaimed_period_is_deleted_30_days_after_its_expiry(
    app, buyer, subscription, erase_account, delay_days, expected_count
):
    erase_account(buyer)

    run_periodic_job(app, tasks.delete_unclaimed_periods, days=delay_days)

    with app.app_context():
        assert db.session.scalar(select(func.count(Purchase.id))) == expected_count
