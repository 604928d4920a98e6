"""Server notifications from both stores.

Each one is reduced to the purchase's state at a known time, so the notification type is not
used and a repeated or late delivery changes nothing.
"""

import logging
from dataclasses import replace

from sqlalchemy import select

from markwell.auth.lookup import is_user_deleted
from markwell.clock import get_utc_now
from markwell.database import db
from markwell.errors import ApiError
from markwell.integrations.play_resources import DeveloperNotification, VoidedPurchaseNotification
from markwell.integrations.store_purchases import (
    InvalidPurchaseError,
    PendingPurchaseError,
    Store,
    VerifiedPurchase,
)
from markwell.memberships.catalogue import MEMBERSHIP_PRODUCT_ID
from markwell.memberships.ledger import (
    find_owner_id,
    lock_ownership,
    record_unclaimed_period,
    refresh_entitlements,
)
from markwell.memberships.models import Purchase
from markwell.memberships.periods import lock_purchases
from markwell.memberships.service import commit_purchase, verify_play_purchase
from markwell.memberships.unclaimed import is_from_deleted_subscriber
from markwell.services import get_services

logger = logging.getLogger(__name__)


def handle_app_store_notification(signed_payload: str) -> None:
    try:
        if verified := get_services().app_store.verify_notification(signed_payload):
            _commit_for_owner(verified)
    except InvalidPurchaseError as error:
        raise ApiError(422, "invalid_notification", f"{error}.") from error


def handle_play_notification(notification: DeveloperNotification) -> None:
    if notification.package_name != get_services().play_store.package_name:
        return
    try:
        if subscription := notification.subscription_notification:
            token = subscription.purchase_token
            _commit_for_owner(verify_play_purchase(MEMBERSHIP_PRODUCT_ID, token))
        elif product := notification.one_time_product_notification:
            _commit_for_owner(verify_play_purchase(product.sku, product.purchase_token))
        elif voided := notification.voided_purchase_notification:
            _refund_play_order(voided)
    except (InvalidPurchaseError, PendingPurchaseError) as error:
        # Pub/Sub redelivers after any error status, and a redelivery would fail in the same way.
        logger.info("Ignored a Google Play notification: %r", error)


def _commit_for_owner(verified: VerifiedPurchase) -> None:
    lock_ownership(verified)
    owner_id = find_owner_id(verified)
    if owner_id and not is_user_deleted(owner_id):
        commit_purchase(owner_id, verified)
    elif is_from_deleted_subscriber(verified):
        record_unclaimed_period(verified)
        db.session.commit()
    else:
        logger.info("No account owns %s transaction %s.", verified.store, verified.transaction_id)


def _refund_play_order(voided: VoidedPurchaseNotification) -> None:
    purchase = db.session.scalar(
        select(Purchase).filter_by(store=Store.GOOGLE, transaction_id=voided.order_id)
    )
    if purchase and purchase.user_id:
        lock_purchases(purchase.user_id)
        purchase.refunded_at = purchase.refunded_at or get_utc_now()
        refresh_entitlements(purchase.user_id)
        db.session.commit()
        return
    # The refund arrived before the purchase. A voided add-on needs no row, because Google reports
    # it as canceled; a voided subscription order can still be reported as active.
    verified = verify_play_purchase(MEMBERSHIP_PRODUCT_ID, voided.purchase_token)
    if verified.transaction_id == voided.order_id:
        _commit_for_owner(replace(verified, is_refunded=True, needs_acknowledgement=False))
