"""App Store periods that no account holds. Apple keeps renewing after an account is deleted."""

from uuid import UUID

from sqlalchemy import exists, update

from markwell.auth.lookup import is_user_deleted
from markwell.database import db
from markwell.integrations.store_purchases import Store, VerifiedPurchase
from markwell.memberships.models import Purchase
from markwell.orders.models import Redemption


def is_from_deleted_subscriber(verified: VerifiedPurchase) -> bool:
    """Whether `verified` is an App Store subscription that names a deleted account."""
    return (
        verified.store is Store.APPLE
        and verified.expires_at is not None
        and verified.account_id is not None
        and is_user_deleted(verified.account_id)
    )


def detach_apple_periods(user_id: UUID) -> None:
    """Keep the periods past the account's erasure. The caller holds `lock_purchases`."""
    is_redeemed = exists().where(Redemption.purchase_id == Purchase.id)
    db.session.execute(
        update(Purchase)
        .filter_by(user_id=user_id, store=Store.APPLE)
        .where(Purchase.expires_at.is_not(None))
        .values(
            user_id=None,
            is_used_by_deleted_account=Purchase.is_used_by_deleted_account | is_redeemed,
        )
    )
