"""Purchases made through the App Store stand-in and the real verification path."""

from datetime import timedelta
from uuid import UUID

from dev.stand_ins.app_store import build_transaction, sign_transaction
from markwell.clock import get_utc_now
from markwell.integrations.store_purchases import Store
from markwell.memberships.catalogue import MEMBERSHIP_PRODUCT_ID
from markwell.memberships.schemas import PurchaseRequest
from markwell.memberships.service import submit_purchase


def seed_membership(user_id: UUID, age_in_days: int = 67) -> None:
    """Purchase a membership `age_in_days` ago. An age above 366 gives a lapsed member."""
    purchased_at = get_utc_now() - timedelta(days=age_in_days)
    proof = sign_transaction(build_transaction(user_id, purchased_at=purchased_at))
    request = PurchaseRequest(store=Store.APPLE, product_id=MEMBERSHIP_PRODUCT_ID, proof=proof)
    submit_purchase(user_id, request)
