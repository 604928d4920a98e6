"""A verified purchase, in the one form that both stores' clients return."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from uuid import UUID


class Store(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class InvalidPurchaseError(Exception):
    """The store does not confirm the submitted transaction, token or notification."""


class PendingPurchaseError(Exception):
    """The purchase exists, but the store has not collected the payment."""


@dataclass(frozen=True)
class RenewalState:
    will_renew: bool
    grace_ends_at: datetime | None
    reported_at: datetime


@dataclass(frozen=True)
class VerifiedPurchase:
    """One payment: an add-on, or one billing period of a subscription."""

    store: Store
    transaction_id: str
    # Apple's originalTransactionId or Google's purchase token; constant across renewals.
    store_reference: str
    product_id: str
    account_id: UUID | None
    # When the store produced this state. It orders messages that arrive out of sequence.
    reported_at: datetime
    expires_at: datetime | None = None
    # None when the response does not report refunds.
    is_refunded: bool | None = None
    renewal: RenewalState | None = None
    # The store_reference of an earlier subscription that this one continues.
    previous_store_reference: str | None = None
    needs_acknowledgement: bool = False


def parse_account_id(value: str | None) -> UUID | None:
    """Return the user id that the app attached to a purchase, or None if it is not a UUID."""
    try:
        return UUID(value) if value else None
    except ValueError:
        return None
