import hashlib
import ssl
from datetime import UTC, datetime, timedelta

import jwt
import pytest

from dev.stand_ins.app_store import (
    SETTINGS,
    build_transaction,
    get_certificate_chain,
    sign_transaction,
)
from dev.stand_ins.app_store_signing import CertificateChain
from markwell.integrations.app_store import (
    APPLE_ROOT_CERTIFICATE_PATH,
    AppStoreSettings,
    AppStoreVerifier,
    build_app_store,
)
from markwell.memberships.periods import list_purchases
from tests.support.billing import (
    HEART_PRODUCT_ID,
    book_draw,
    get_credit_count,
    get_membership,
    list_order_statuses,
    purchase_product,
    submit_proof,
    submit_transaction,
)


def assert_refused(member, response, code="invalid_purchase"):
    assert response.json["code"] == code
    assert get_membership(member)["status"] == "none"


def test_purchase_activates_the_membership(buyer):
    response = submit_transaction(buyer, build_transaction(buyer.user_id))

    assert (response.json["status"], response.json["store"]) == ("active", "apple")


def test_period_end_is_the_expiry_date_in_the_member_time_zone(buyer):
    expiry = datetime(2040, 3, 1, 2, tzinfo=UTC)
    transaction = build_transaction(buyer.user_id) | {"expiresDate": int(expiry.timestamp() * 1000)}

    assert submit_transaction(buyer, transaction).json["periodEnd"] == "2040-02-29"


def test_purchase_creates_the_pending_baseline_order(buyer):
    purchase_product(buyer)

    (order,) = buyer.get("/orders").json["items"]
    assert (order["status"], order["panels"][0]["id"]) == ("pending", "baseline")


def test_replayed_membership_transaction_grants_no_second_baseline(buyer):
    transaction = purchase_product(buyer)
    book_draw(buyer)

    submit_transaction(buyer, transaction)

    assert list_order_statuses(buyer) == ["scheduled"]


def test_second_transaction_id_for_one_period_adds_no_purchase(app, buyer):
    transaction = purchase_product(buyer)

    submit_transaction(buyer, transaction | {"transactionId": "2"})

    with app.app_context():
        assert len(list_purchases(buyer.user_id)) == 1


def test_each_add_on_purchase_is_one_credit(member):
    purchase_product(member, HEART_PRODUCT_ID)
    purchase_product(member, HEART_PRODUCT_ID)

    assert get_credit_count(member) == 2


def test_replayed_add_on_transaction_grants_no_second_credit(member):
    submit_transaction(member, purchase_product(member, HEART_PRODUCT_ID))

    assert get_credit_count(member) == 1


def test_restored_expired_transaction_grants_no_baseline(buyer):
    purchase_product(buyer, purchased_at=datetime.now(UTC) - timedelta(days=400))

    assert get_membership(buyer)["status"] == "expired"
    assert list_order_statuses(buyer) == []


def test_product_comes_from_the_signed_transaction(buyer):
    add_on_proof = sign_transaction(build_transaction(buyer.user_id, HEART_PRODUCT_ID))

    assert submit_proof(buyer, add_on_proof).json["status"] == "none"


def test_purchase_of_another_account_is_refused(buyer, member):
    response = submit_transaction(buyer, build_transaction(member.user_id))

    assert_refused(buyer, response, "purchase_not_owned")


def test_purchase_without_an_account_token_is_refused(buyer):
    transaction = build_transaction(buyer.user_id)
    del transaction["appAccountToken"]

    assert_refused(buyer, submit_transaction(buyer, transaction), "purchase_not_owned")


def test_transaction_from_another_certificate_chain_is_refused(buyer):
    proof = CertificateChain().sign_payload(build_transaction(buyer.user_id))

    assert_refused(buyer, submit_proof(buyer, proof))


def test_transaction_with_an_edited_payload_is_refused(buyer):
    header, _, signature = sign_transaction(build_transaction(buyer.user_id)).split(".")
    other_payload = sign_transaction(build_transaction(buyer.user_id)).split(".")[1]

    assert_refused(buyer, submit_proof(buyer, f"{header}.{other_payload}.{signature}"))


@pytest.mark.parametrize("environment", ["Xcode", "LocalTesting", "Sandbox"])
def test_unsigned_transaction_is_refused(buyer, environment):
    transaction = build_transaction(buyer.user_id) | {"environment": environment}

    assert_refused(buyer, submit_proof(buyer, jwt.encode(transaction, None, algorithm="none")))


@pytest.mark.parametrize(
    "changes",
    [{"bundleId": "com.example.other"}, {"productId": "unknown"}, {"environment": "Xcode"}],
)
def test_signed_transaction_with_an_unexpected_field_is_refused(buyer, changes):
    assert_refused(buyer, submit_transaction(buyer, build_transaction(buyer.user_id) | changes))


def test_malformed_proof_is_refused(buyer):
    assert_refused(buyer, submit_proof(buyer, "not a JWS"))


def test_sandbox_purchase_is_refused_by_default(buyer, services):
    settings = AppStoreSettings(app_apple_id=1, check_revocation=False)
    services.app_store = AppStoreVerifier(settings, get_certificate_chain().root_certificate_der)

    assert_refused(buyer, submit_transaction(buyer, build_transaction(buyer.user_id)))


def test_production_verifier_refuses_the_stand_in(buyer, services):
    services.app_store = build_app_store(SETTINGS)

    assert_refused(buyer, submit_transaction(buyer, build_transaction(buyer.user_id)))


def test_pinned_root_has_the_fingerprint_of_apple_root_ca_g3():
    certificate = ssl.PEM_cert_to_DER_cert(APPLE_ROOT_CERTIFICATE_PATH.read_text())

    fingerprint = hashlib.sha256(certificate).hexdigest()

    assert fingerprint == "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179"
