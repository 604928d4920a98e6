"""A credit is a purchase that can still pay for a panel."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from markwell.clock import get_utc_now
from markwell.database import db
from markwell.memberships.catalogue import BASELINE_PANEL_ID
from markwell.memberships.models import MembershipStatus, Purchase
from markwell.memberships.periods import find_latest_period, get_period_status, list_purchases
from markwell.orders.lookup import find_pending_order
from markwell.orders.models import LabOrder, OrderStatus, Redemption


def filter_credits(purchases: Sequence[Purchase]) -> list[Purchase]:
    """Return the unused add-ons and, if it is unused, the current period's baseline."""
    candidates = [
        purchase
        for purchase in purchases
        if purchase.panel_id != BASELINE_PANEL_ID and purchase.refunded_at is None
    ]
    period = find_latest_period(purchases)
    if period and get_period_status(period, get_utc_now()) is not MembershipStatus.EXPIRED:
        candidates.append(period)
    is_candidate = Redemption.purchase_id.in_([purchase.id for purchase in candidates])
    redeemed_ids = set(db.session.scalars(select(Redemption.purchase_id).where(is_candidate)))
    return [
        purchase
        for purchase in candidates
        if purchase.id not in redeemed_ids and not purchase.is_used_by_deleted_account
    ]


def sync_pending_order(user_id: UUID) -> None:
    """Keep a pending order exactly while the member has a baseline credit."""
    credits = filter_credits(list_purchases(user_id))
    has_baseline = any(credit.panel_id == BASELINE_PANEL_ID for credit in credits)
    pending_order = find_pending_order(user_id)
    if has_baseline and pending_order is None:
        order = LabOrder(user_id=user_id, status=OrderStatus.PENDING, panel_ids=[BASELINE_PANEL_ID])
        db.session.add(order)
    elif pending_order and not has_baseline:
        db.session.delete(pending_order)
