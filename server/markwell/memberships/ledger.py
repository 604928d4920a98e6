"""Stores verified purchases idempotently and updates what depends on them."""

from datetime import timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select

from markwell.clock import get_utc_now
from markwell.database import acquire_lock, db
from markwell.integrations.store_purchases import InvalidPurchaseError, VerifiedPurchase
from markwell.memberships.catalogue import BASELINE_PANEL_ID, find_panel_by_product_id
from markwell.memberships.models import Membership, Purchase
from markwell.memberships.periods import (
    find_latest_period,
    get_period_end,
    get_period_status,
    list_purchases,
    lock_purchases,
)
from markwell.memberships.unclaimed import is_from_deleted_subscriber
from markwell.orders.cancellation import cancel_refunded_orders
from markwell.orders.credits import sync_pending_order
from markwell.profiles.models import Profile

SAME_PERIOD_TOLERANCE = timedelta(days=1)


def lock_ownership(verified: VerifiedPurchase) -> None:
    """Keep `find_owner_id` from changing until the transaction ends. Call before other locks."""
    acquire_lock(f"ownership:{verified.store}:{verified.store_reference}")


def find_owner_id(verified: VerifiedPurchase) -> UUID | None:
    """Return the account that the app attached, else the owner of the same subscription.

    A restored subscription's transactions still name the deleted account that bought it.
    """
    if verified.account_id and not is_from_deleted_subscriber(verified):
        return verified.account_id
    references = [verified.store_reference, verified.previous_store_reference]
    return db.session.scalar(
        select(Purchase.user_id)
        .where(Purchase.store == verified.store, Purchase.store_reference.in_(references))
        .where(Purchase.user_id.is_not(None))
        .order_by(Purchase.created_at.desc())
        .limit(1)
    )


def record_purchase(user_id: UUID, verified: VerifiedPurchase) -> None:
    """Insert or update the purchase in the caller's transaction."""
    lock_purchases(user_id)
    purchase = (
        _find_purchase(verified)
        or _transfer_continued_period(user_id, verified)
        or _add_purchase(user_id, verified)
    )
    purchase.user_id = purchase.user_id or user_id
    if purchase.user_id != user_id:
        raise InvalidPurchaseError("The transaction is recorded for another account")
    # A differing reference is a token that a resubscription has replaced.
    if purchase.store_reference == verified.store_reference:
        _apply_store_state(purchase, verified)
    refresh_entitlements(user_id)


def record_unclaimed_period(verified: VerifiedPurchase) -> None:
    """Store the state that a later restore must respect, such as a refund."""
    _apply_store_state(_find_purchase(verified) or _add_purchase(None, verified), verified)


def refresh_entitlements(user_id: UUID) -> None:
    """Recompute the membership and its orders. The caller holds `lock_purchases`."""
    if period := find_latest_period(list_purchases(user_id)):
        time_zone = ZoneInfo(db.session.get_one(Profile, user_id).time_zone)
        membership = Membership(
            user_id=user_id,
            status=get_period_status(period, get_utc_now()),
            period_end=get_period_end(period).astimezone(time_zone).date(),
        )
        db.session.merge(membership)
    cancel_refunded_orders(user_id)
    sync_pending_order(user_id)


def _find_purchase(verified: VerifiedPurchase) -> Purchase | None:
    is_same_payment = Purchase.transaction_id == verified.transaction_id
    if verified.expires_at:
        # The App Store can issue several transaction ids for one period of a subscription.
        is_same_subscription = Purchase.store_reference == verified.store_reference
        is_same_payment |= is_same_subscription & (Purchase.expires_at == verified.expires_at)
    return db.session.scalar(
        select(Purchase).where(Purchase.store == verified.store, is_same_payment)
    )


def _transfer_continued_period(user_id: UUID, verified: VerifiedPurchase) -> Purchase | None:
    """Move a paid period to the token that continues it, and return the period.

    Resubscribing on Google Play before the expiry gives the same period a new token and order id.
    A second row would grant a second baseline, so another account's period is returned unchanged.
    """
    if verified.expires_at is None or verified.previous_store_reference is None:
        return None
    references = [verified.store_reference, verified.previous_store_reference]
    purchase = db.session.scalar(
        select(Purchase)
        .filter_by(store=verified.store, refunded_at=None)
        .where(Purchase.store_reference.in_(references))
        .where(Purchase.expires_at >= verified.expires_at - SAME_PERIOD_TOLERANCE)
    )
    if purchase and purchase.user_id == user_id:
        purchase.store_reference = verified.store_reference
    return purchase


def _add_purchase(user_id: UUID | None, verified: VerifiedPurchase) -> Purchase:
    panel = find_panel_by_product_id(verified.product_id)
    if panel is None or (panel.id == BASELINE_PANEL_ID) != (verified.expires_at is not None):
        raise InvalidPurchaseError(f"Product {verified.product_id} is not in the catalogue")
    purchase = Purchase(
        user_id=user_id,
        store=verified.store,
        transaction_id=verified.transaction_id,
        store_reference=verified.store_reference,
        panel_id=panel.id,
        reported_at=verified.reported_at,
    )
    db.session.add(purchase)
    return purchase


def _apply_store_state(purchase: Purchase, verified: VerifiedPurchase) -> None:
    """Copy each part of the store's state unless a newer one is already stored."""
    if verified.reported_at >= purchase.reported_at:
        purchase.reported_at = verified.reported_at
        purchase.expires_at = verified.expires_at
        if verified.is_refunded is not None:
            refunded_at = purchase.refunded_at or verified.reported_at
            purchase.refunded_at = refunded_at if verified.is_refunded else None

    renewal = verified.renewal
    if renewal is None:
        return
    if purchase.renewal_reported_at is None or renewal.reported_at >= purchase.renewal_reported_at:
        purchase.renewal_reported_at = renewal.reported_at
        purchase.will_renew = renewal.will_renew
        purchase.grace_ends_at = renewal.grace_ends_at
