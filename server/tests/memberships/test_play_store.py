import json
from base64 import b64encode
from datetime import UTC, datetime, timedelta

import pytest

from dev.stand_ins.identity import sign_identity_token
from dev.stand_ins.play_store import SETTINGS
from tests.support.billing import (
    HEART_PRODUCT_ID,
    book_draw,
    get_credit_count,
    get_membership,
    submit_proof,
)


def format_time_from_now(days):
    return (datetime.now(UTC) + timedelta(days=days)).isoformat()


def post_notification(client, notification, **claims):
    claims = {"email": SETTINGS.push_service_account_email, "aud": SETTINGS.push_audience} | claims
    data = json.dumps({"packageName": SETTINGS.package_name} | notification)
    return client.post(
        "/webhooks/play-store",
        json={"message": {"data": b64encode(data.encode()).decode(), "messageId": "1"}},
        headers={"Authorization": f"Bearer {sign_identity_token('google', **claims)}"},
    )


def notify_subscription(client, token):
    return post_notification(client, {"subscriptionNotification": {"purchaseToken": token}})


def notify_refund(client, play, token):
    order_id = play.subscriptions[token]["lineItems"][0]["latestSuccessfulOrderId"]
    voided = {"purchaseToken": token, "orderId": order_id}
    return post_notification(client, {"voidedPurchaseNotification": voided})


@pytest.fixture
def play(stand_ins):
    return stand_ins.play_store.extensions["state"]


@pytest.fixture
def token(play, buyer):
    """The token of a subscription that the server has not seen."""
    return play.create_subscription(buyer.user_id)


@pytest.fixture
def recorded_token(buyer, token):
    submit_proof(buyer, token, "google")
    return token


def test_subscription_activates_the_membership(buyer, token):
    response = submit_proof(buyer, token, "google")

    assert (response.json["status"], response.json["store"]) == ("active", "google")


def test_recorded_subscription_is_acknowledged(play, recorded_token):
    state = play.subscriptions[recorded_token]["acknowledgementState"]

    assert state == "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"


def test_add_on_submitted_twice_is_one_acknowledged_credit(play, member):
    token = play.create_product_purchase(member.user_id, HEART_PRODUCT_ID)

    for _ in range(2):
        submit_proof(member, token, "google", HEART_PRODUCT_ID)

    assert get_credit_count(member) == 1
    assert play.products[token]["acknowledgementState"] == 1


def test_add_on_token_does_not_buy_another_add_on(play, member):
    token = play.create_product_purchase(member.user_id, "markwell.addon.stress")

    response = submit_proof(member, token, "google", HEART_PRODUCT_ID)

    assert response.json["code"] == "invalid_purchase"


def test_pending_payment_grants_nothing(play, buyer, token):
    play.subscriptions[token]["subscriptionState"] = "SUBSCRIPTION_STATE_PENDING"

    assert submit_proof(buyer, token, "google").json["code"] == "purchase_pending"


def test_token_of_another_account_is_refused(create_user, token):
    response = submit_proof(create_user("onboarded"), token, "google")

    assert response.json["code"] == "purchase_not_owned"


@pytest.mark.parametrize("proof", ["unknown", "..", "a/b?c#d", "naïve"])
def test_unknown_token_is_refused(buyer, proof):
    assert submit_proof(buyer, proof, "google").json["code"] == "invalid_purchase"


def test_license_tester_purchase_is_refused_by_default(play, buyer, token):
    play.subscriptions[token]["testPurchase"] = {}

    assert submit_proof(buyer, token, "google").json["code"] == "invalid_purchase"


def test_outage_returns_503_so_that_the_app_retries(play, buyer, token):
    play.is_unavailable = True

    assert submit_proof(buyer, token, "google").status_code == 503


def test_outage_returns_503_so_that_pub_sub_redelivers(client, play, token):
    play.is_unavailable = True

    assert notify_subscription(client, token).status_code == 503


def test_renewal_grants_the_next_baseline(client, play, buyer, recorded_token):
    book_draw(buyer)
    play.subscriptions[recorded_token]["lineItems"][0].update(
        latestSuccessfulOrderId="GPA.1..0", expiryTime=format_time_from_now(730)
    )

    notify_subscription(client, recorded_token)

    assert book_draw(buyer).status_code == 201


@pytest.mark.parametrize(
    ("state", "will_renew", "expected_status"),
    [
        ("IN_GRACE_PERIOD", True, "grace"),
        ("CANCELED", False, "cancelled"),
        ("ON_HOLD", True, "expired"),
        ("PAUSED", True, "expired"),
        ("EXPIRED", False, "expired"),
    ],
)
def test_notification_applies_the_current_subscription_state(
    client, play, buyer, recorded_token, state, will_renew, expected_status
):
    subscription = play.subscriptions[recorded_token]
    subscription["subscriptionState"] = f"SUBSCRIPTION_STATE_{state}"
    subscription["lineItems"][0]["autoRenewingPlan"] = {"autoRenewEnabled": will_renew}

    notify_subscription(client, recorded_token)

    assert get_membership(buyer)["status"] == expected_status


def test_resubscribing_within_the_period_grants_no_second_baseline(play, buyer, recorded_token):
    book_draw(buyer)
    new_token = play.create_subscription(buyer.user_id)
    play.subscriptions[new_token]["linkedPurchaseToken"] = recorded_token

    for _ in range(2):
        response = submit_proof(buyer, new_token, "google")

    assert response.json["baselineUsedForPeriod"] is True


def test_resubscribing_within_the_period_grants_another_account_nothing(
    create_user, play, recorded_token
):
    other_member = create_user("onboarded")
    new_token = play.create_subscription(other_member.user_id)
    play.subscriptions[new_token]["linkedPurchaseToken"] = recorded_token

    submit_proof(other_member, new_token, "google")

    assert get_membership(other_member)["status"] == "none"


def test_expiry_of_a_replaced_token_keeps_the_membership(client, play, buyer, recorded_token):
    new_token = play.create_subscription(buyer.user_id)
    play.subscriptions[new_token]["linkedPurchaseToken"] = recorded_token
    notify_subscription(client, new_token)
    play.subscriptions[recorded_token]["subscriptionState"] = "SUBSCRIPTION_STATE_EXPIRED"

    notify_subscription(client, recorded_token)

    assert get_membership(buyer)["status"] == "active"


def test_resubscription_outside_the_app_reaches_the_previous_owner(client, play, buyer, token):
    play.subscriptions[token]["subscriptionState"] = "SUBSCRIPTION_STATE_EXPIRED"
    notify_subscription(client, token)
    new_token = play.create_subscription(buyer.user_id)
    play.subscriptions[new_token].update(
        externalAccountIdentifiers={}, outOfAppPurchaseContext={"expiredPurchaseToken": token}
    )

    notify_subscription(client, new_token)

    assert get_membership(buyer)["status"] == "active"


def test_refunded_order_cannot_be_restored(client, play, buyer, recorded_token):
    notify_refund(client, play, recorded_token)

    assert submit_proof(buyer, recorded_token, "google").json["status"] == "expired"


def test_refund_that_arrives_before_the_purchase_still_applies(client, play, buyer, token):
    notify_refund(client, play, token)

    assert submit_proof(buyer, token, "google").json["status"] == "expired"


def test_notification_records_an_add_on_whose_payment_completed(client, play, member):
    token = play.create_product_purchase(member.user_id, HEART_PRODUCT_ID)
    purchase = {"purchaseToken": token, "sku": HEART_PRODUCT_ID}

    post_notification(client, {"oneTimeProductNotification": purchase})

    assert get_credit_count(member) == 1


def test_test_notification_is_acknowledged(client):
    assert post_notification(client, {"testNotification": {}}).status_code == 204


@pytest.mark.parametrize(
    "claims",
    [{"email": "other@example.com"}, {"aud": "other"}, {"email_verified": False}, {"exp": 1}],
)
def test_push_with_an_unexpected_claim_is_refused(client, claims):
    assert post_notification(client, {"testNotification": {}}, **claims).status_code == 401


def test_push_without_a_bearer_token_is_refused(client):
    assert client.post("/webhooks/play-store", json={"message": {"data": ""}}).status_code == 401


def test_malformed_notification_is_refused(client):
    assert post_notification(client, {"subscriptionNotification": {}}).status_code == 422
