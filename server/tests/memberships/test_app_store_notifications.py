from datetime import UTC, datetime, timedelta
from itertools import permutations
from uuid import uuid4

import pytest
import time_machine

from dev.stand_ins.app_store import (
    SETTINGS,
    build_transaction,
    get_certificate_chain,
    sign_notification,
    to_epoch_milliseconds,
)
from dev.stand_ins.app_store_signing import CertificateChain
from markwell.memberships.tasks import expire_memberships
from tests.support.billing import (
    HEART_PRODUCT_ID,
    book_draw,
    build_refund,
    build_renewal,
    get_credit_count,
    get_membership,
    list_order_statuses,
    post_payload,
    purchase_product,
    submit_transaction,
)

TEST_NOTIFICATION = {
    "notificationType": "TEST",
    "data": {"bundleId": SETTINGS.bundle_id, "environment": "Sandbox"},
}


def get_time_from_now(**offset):
    return datetime.now(UTC) + timedelta(**offset)


@pytest.fixture
def ended_period(buyer):
    return purchase_product(buyer, purchased_at=get_time_from_now(days=-368))


def test_notification_records_a_purchase_that_the_app_never_submitted(buyer, notify):
    notify("SUBSCRIBED", build_transaction(buyer.user_id))

    assert get_membership(buyer)["status"] == "active"


def test_renewal_grants_the_next_baseline(buyer, notify):
    transaction = purchase_product(buyer, purchased_at=get_time_from_now(days=-360))
    book_draw(buyer)

    notify("DID_RENEW", build_renewal(transaction))

    assert book_draw(buyer).status_code == 201


def test_unused_baseline_does_not_carry_over(buyer, notify):
    transaction = purchase_product(buyer, purchased_at=get_time_from_now(days=-360))
    notify("DID_RENEW", build_renewal(transaction))

    assert [book_draw(buyer).status_code for _ in range(2)] == [201, 409]


def test_repeated_renewal_grants_no_further_baseline(buyer, notify, ended_period):
    renewal = build_renewal(ended_period)
    notify("DID_RENEW", renewal)
    book_draw(buyer)

    notify("DID_RENEW", renewal)

    assert get_membership(buyer)["baselineUsedForPeriod"] is True


def test_disabled_renewal_keeps_access_until_the_period_ends(buyer, notify):
    notify("DID_CHANGE_RENEWAL_STATUS", purchase_product(buyer), will_renew=False)

    assert get_membership(buyer)["status"] == "cancelled"
    assert book_draw(buyer).status_code == 201


def test_restore_does_not_undo_a_disabled_renewal(buyer, notify):
    transaction = purchase_product(buyer)
    notify("DID_CHANGE_RENEWAL_STATUS", transaction, will_renew=False)
    later = to_epoch_milliseconds(get_time_from_now(minutes=1))

    response = submit_transaction(buyer, transaction | {"signedDate": later})

    assert response.json["status"] == "cancelled"


def test_grace_period_keeps_access(buyer, notify, ended_period):
    notify("DID_FAIL_TO_RENEW", ended_period, grace_ends_at=get_time_from_now(days=10))

    assert get_membership(buyer)["status"] == "grace"
    assert book_draw(buyer).status_code == 201


def test_end_of_the_grace_period_removes_access(buyer, notify, ended_period):
    notify("DID_FAIL_TO_RENEW", ended_period, grace_ends_at=get_time_from_now(days=10))

    notify("GRACE_PERIOD_EXPIRED", ended_period)

    assert get_membership(buyer)["status"] == "expired"


def test_grace_period_ends_without_a_notification(app, buyer, notify, ended_period):
    notify("DID_FAIL_TO_RENEW", ended_period, grace_ends_at=get_time_from_now(days=2))

    with time_machine.travel(get_time_from_now(days=3)), app.app_context():
        expire_memberships()

    assert get_membership(buyer)["status"] == "expired"
    assert list_order_statuses(buyer) == []


@pytest.mark.parametrize("delivery_order", list(permutations(range(3))))
def test_delivery_order_does_not_change_the_outcome(client, buyer, ended_period, delivery_order):
    renewal = build_renewal(ended_period)
    payloads = [
        sign_notification(
            "DID_FAIL_TO_RENEW",
            ended_period,
            grace_ends_at=get_time_from_now(days=10),
            signed_at=get_time_from_now(hours=-3),
        ),
        sign_notification("DID_RENEW", renewal, signed_at=get_time_from_now(hours=-2)),
        sign_notification("DID_CHANGE_RENEWAL_STATUS", renewal, will_renew=False),
    ]

    for index in delivery_order:
        post_payload(client, payloads[index])

    assert get_membership(buyer)["status"] == "cancelled"
    assert list_order_statuses(buyer) == ["pending"]


def test_refund_ends_the_membership(buyer, notify):
    notify("REFUND", build_refund(purchase_product(buyer)))

    assert get_membership(buyer)["status"] == "expired"
    assert list_order_statuses(buyer) == []


def test_transaction_from_before_a_refund_restores_nothing(buyer, notify):
    transaction = purchase_product(buyer)
    notify("REFUND", build_refund(transaction))

    assert submit_transaction(buyer, transaction).json["status"] == "expired"


def test_reversed_refund_restores_the_membership(buyer, notify):
    transaction = purchase_product(buyer)
    notify("REFUND", build_refund(transaction))

    notify("REFUND_REVERSED", transaction)

    assert get_membership(buyer)["status"] == "active"


def test_refund_removes_an_add_on_credit(member, notify):
    notify("REFUND", build_refund(purchase_product(member, HEART_PRODUCT_ID)))

    assert get_credit_count(member) == 0


def test_refund_cancels_the_scheduled_order_and_returns_its_other_credits(member, notify):
    add_on = purchase_product(member, HEART_PRODUCT_ID)
    book_draw(member, ["baseline", "heart"])

    notify("REFUND", build_refund(add_on))

    assert list_order_statuses(member) == ["pending", "cancelled"]


def test_notification_for_an_unknown_account_is_acknowledged(client):
    payload = sign_notification("SUBSCRIBED", build_transaction(uuid4()))

    assert post_payload(client, payload).status_code == 204


def test_notification_without_a_transaction_is_acknowledged(client):
    payload = get_certificate_chain().sign_payload(TEST_NOTIFICATION)

    assert post_payload(client, payload).status_code == 204


def test_notification_from_another_certificate_chain_is_refused(client):
    payload = CertificateChain().sign_payload(TEST_NOTIFICATION)

    assert post_payload(client, payload).json["code"] == "invalid_notification"
