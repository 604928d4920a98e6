"""Purchases that the app submits for verification with their store."""

from uuid import UUID

from markwell.database import db, release_connection
from markwell.errors import ApiError
from markwell.integrations.store_purchases import (
    InvalidPurchaseError,
    PendingPurchaseError,
    Store,
    VerifiedPurchase,
)
from markwell.memberships.catalogue import MEMBERSHIP_PRODUCT_ID, find_panel_by_product_id
from markwell.memberships.ledger import find_owner_id, lock_ownership, record_purchase
from markwell.memberships.schemas import PurchaseRequest
from markwell.memberships.unclaimed import is_from_deleted_subscriber
from markwell.services import get_services


def submit_purchase(user_id: UUID, request: PurchaseRequest) -> None:
    release_connection()
    try:
        verified = _verify_request(request)
        lock_ownership(verified)
        owner_id = find_owner_id(verified)
        is_unclaimed = owner_id is None and is_from_deleted_subscriber(verified)
        if owner_id != user_id and not is_unclaimed:
            raise ApiError(409, "purchase_not_owned", "The purchase is not bound to this account.")
        commit_purchase(user_id, verified)
    except InvalidPurchaseError as error:
        raise ApiError(422, "invalid_purchase", f"{error}.") from error
    except PendingPurchaseError as error:
        raise ApiError(409, "purchase_pending", "The store has not collected payment.") from error


def commit_purchase(user_id: UUID, verified: VerifiedPurchase) -> None:
    """Store the purchase before acknowledging it, so that a failure in between can be retried."""
    record_purchase(user_id, verified)
    db.session.commit()
    if verified.needs_acknowledgement:
        get_services().play_store.acknowledge_purchase(verified)


def verify_play_purchase(product_id: str, token: str) -> VerifiedPurchase:
    if not token.isascii():
        raise InvalidPurchaseError("The purchase token is not ASCII")
    if product_id == MEMBERSHIP_PRODUCT_ID:
        return get_services().play_store.verify_subscription(token)
    if find_panel_by_product_id(product_id) is None:
        raise InvalidPurchaseError("productId is not in the catalogue")
    return get_services().play_store.verify_product(product_id, token)


def _verify_request(request: PurchaseRequest) -> VerifiedPurchase:
    if request.store is Store.APPLE:
        return get_services().app_store.verify_transaction(request.proof)
    return verify_play_purchase(request.product_id, request.proof)
