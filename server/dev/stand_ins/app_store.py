"""A local App Store: issues signed transactions and notifications that only dev trusts."""

from datetime import datetime
from functools import cache
from typing import Any
from uuid import UUID, uuid4

from dateutil.relativedelta import relativedelta
from flask import Flask, request

from dev.stand_ins.app_store_signing import CertificateChain
from markwell.clock import get_utc_now
from markwell.integrations.app_store import AppStore, AppStoreSettings, AppStoreVerifier
from markwell.memberships.catalogue import MEMBERSHIP_PRODUCT_ID

SETTINGS = AppStoreSettings(app_apple_id=1, accept_sandbox=True, check_revocation=False)
ENVIRONMENT = "Sandbox"

Payload = dict[str, Any]


@cache
def get_certificate_chain() -> CertificateChain:
    return CertificateChain()


def build_dev_app_store() -> AppStore:
    """Return the real verifier, with this process's generated root in place of Apple's."""
    return AppStoreVerifier(SETTINGS, get_certificate_chain().root_certificate_der)


def to_epoch_milliseconds(moment: datetime) -> int:
    return int(moment.timestamp() * 1000)


def build_transaction(
    account_id: UUID | str,
    product_id: str = MEMBERSHIP_PRODUCT_ID,
    purchased_at: datetime | None = None,
) -> Payload:
    purchased_at = purchased_at or get_utc_now()
    transaction_id = str(uuid4().int)[:16]
    transaction = {
        "transactionId": transaction_id,
        "originalTransactionId": transaction_id,
        "bundleId": SETTINGS.bundle_id,
        "environment": ENVIRONMENT,
        "productId": product_id,
        "type": "Consumable",
        "appAccountToken": str(account_id),
        "purchaseDate": to_epoch_milliseconds(purchased_at),
        "signedDate": to_epoch_milliseconds(purchased_at),
    }
    if product_id == MEMBERSHIP_PRODUCT_ID:
        transaction["type"] = "Auto-Renewable Subscription"
        transaction["expiresDate"] = to_epoch_milliseconds(purchased_at + relativedelta(years=1))
    return transaction


def sign_transaction(transaction: Payload) -> str:
    return get_certificate_chain().sign_payload(transaction)


def sign_notification(
    notification_type: str,
    transaction: Payload,
    *,
    will_renew: bool = True,
    grace_ends_at: datetime | None = None,
    signed_at: datetime | None = None,
) -> str:
    chain = get_certificate_chain()
    signed_date = {"signedDate": to_epoch_milliseconds(signed_at or get_utc_now())}
    data: Payload = {
        "bundleId": SETTINGS.bundle_id,
        "environment": ENVIRONMENT,
        "signedTransactionInfo": chain.sign_payload(transaction | signed_date),
    }
    if "expiresDate" in transaction:
        renewal = {"environment": ENVIRONMENT, "autoRenewStatus": int(will_renew), **signed_date}
        if grace_ends_at:
            renewal["gracePeriodExpiresDate"] = to_epoch_milliseconds(grace_ends_at)
            data["status"] = 4
        data["signedRenewalInfo"] = chain.sign_payload(renewal)
    notification = {"notificationType": notification_type, "notificationUUID": str(uuid4())}
    return chain.sign_payload({**notification, "version": "2.0", "data": data, **signed_date})


def create_app_store_stand_in() -> Flask:
    """Return the store that the app's billing stand-in buys from."""
    app = Flask(__name__)

    @app.post("/transactions")
    def create_transaction() -> Payload:
        body = request.get_json()
        transaction = build_transaction(body["accountId"], body["productId"])
        return {"signedTransaction": sign_transaction(transaction)}

    return app
