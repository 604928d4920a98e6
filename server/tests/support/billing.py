"""Purchases and bookings through the HTTP API."""

from datetime import UTC, datetime

from dev.stand_ins.app_store import build_transaction, sign_transaction, to_epoch_milliseconds
from markwell.memberships.catalogue import MEMBERSHIP_PRODUCT_ID

HEART_PRODUCT_ID = "markwell.addon.heart"
HOME_ADDRESS = {
    "street": "48 Alder Street",
    "unit": None,
    "city": "Portland",
    "state": "OR",
    "postalCode": "97205",
}


def submit_proof(member, proof, store="apple", product_id=MEMBERSHIP_PRODUCT_ID):
    body = {"store": store, "productId": product_id, "proof": proof}
    return member.post("/membership/purchases", json=body)


def submit_transaction(member, transaction):
    return submit_proof(member, sign_transaction(transaction), product_id=transaction["productId"])


def purchase_product(member, product_id=MEMBERSHIP_PRODUCT_ID, purchased_at=None):
    """Purchase from the App Store stand-in, and return the transaction's payload."""
    transaction = build_transaction(member.user_id, product_id, purchased_at)
    assert submit_transaction(member, transaction).status_code == 200
    return transaction


def post_payload(client, signed_payload):
    return client.post("/webhooks/app-store", json={"signedPayload": signed_payload})


def build_renewal(transaction):
    original_id = {"originalTransactionId": transaction["originalTransactionId"]}
    return build_transaction(transaction["appAccountToken"]) | original_id


def build_refund(transaction):
    return transaction | {"revocationDate": to_epoch_milliseconds(datetime.now(UTC))}


def get_membership(member):
    return member.get("/membership").json


def get_credit_count(member, add_on_id="heart"):
    add_ons = get_membership(member)["addOns"]
    return next(add_on["creditCount"] for add_on in add_ons if add_on["id"] == add_on_id)


def list_order_statuses(member):
    return [order["status"] for order in member.get("/orders").json["items"]]


def list_slot_ids(member, **query):
    response = member.get("/orders/availability", query_string=query or {"siteId": "pearl"})
    return [slot["id"] for day in response.json["days"] for slot in day["slots"]]


def build_appointment(member, **overrides):
    appointment = {"mode": "site", "siteId": "pearl", "phone": "5035550142"} | overrides
    return {"slotId": overrides.get("slotId") or list_slot_ids(member)[-1]} | appointment


def build_home_appointment(member, **address_overrides):
    return {
        "mode": "home",
        "address": HOME_ADDRESS | address_overrides,
        "phone": "5035550142",
        "slotId": list_slot_ids(member, state="OR")[-1],
    }


def book_draw(member, panel_ids=("baseline",), **overrides):
    body = build_appointment(member, **overrides) | {"panelIds": panel_ids}
    return member.post("/orders", json=body)
