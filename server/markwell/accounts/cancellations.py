"""Calls to outside services for a deleted account, which can succeed after its rows are gone."""

from contextlib import suppress
from uuid import UUID

from sqlalchemy import select

from markwell.accounts.models import CancellationKind, PendingCancellation
from markwell.auth.models import Identity
from markwell.database import db
from markwell.encryption import decrypt_text, encrypt_text
from markwell.integrations.identity_tokens import InvalidIdentityTokenError
from markwell.integrations.lab import AlreadyDrawnError
from markwell.integrations.store_purchases import InvalidPurchaseError, Store
from markwell.memberships.periods import list_purchases, lock_purchases
from markwell.orders.models import LabOrder
from markwell.services import get_services


def record_cancellations(user_id: UUID) -> list[PendingCancellation]:
    """Move the member's outstanding calls to rows of their own. A second call adds nothing."""
    lock_purchases(user_id)
    references_by_kind = {
        CancellationKind.APPLE_TOKEN: _take_apple_tokens(user_id),
        CancellationKind.PLAY_RENEWAL: _take_play_tokens(user_id),
        CancellationKind.LAB_DRAW: _take_order_ids(user_id),
    }
    cancellations = [
        PendingCancellation(kind=kind, encrypted_reference=reference)
        for kind, references in references_by_kind.items()
        for reference in references
    ]
    db.session.add_all(cancellations)
    db.session.flush()
    return cancellations


def request_cancellation(cancellation: PendingCancellation) -> None:
    """Raise `ServiceUnavailableError` if the call must be retried."""
    services = get_services()
    reference = decrypt_text(cancellation.encrypted_reference)
    # Each of these errors means that nothing is left to cancel.
    with suppress(InvalidIdentityTokenError, InvalidPurchaseError, AlreadyDrawnError):
        match cancellation.kind:
            case CancellationKind.APPLE_TOKEN:
                services.apple_tokens.revoke_token(reference)
            case CancellationKind.PLAY_RENEWAL:
                services.play_store.cancel_renewal(reference)
            case CancellationKind.LAB_DRAW:
                services.lab.cancel_draw(UUID(reference))


def _take_apple_tokens(user_id: UUID) -> list[str]:
    encrypted_tokens = []
    for identity in db.session.scalars(select(Identity).filter_by(user_id=user_id)):
        if identity.encrypted_refresh_token:
            encrypted_tokens.append(identity.encrypted_refresh_token)
            identity.encrypted_refresh_token = None
    return encrypted_tokens


def _take_play_tokens(user_id: UUID) -> list[str]:
    """Apple lets only the subscriber cancel a renewal."""
    tokens = set()
    for purchase in list_purchases(user_id):
        if purchase.store is Store.GOOGLE and purchase.will_renew:
            tokens.add(purchase.store_reference)
            purchase.will_renew = False
    return [encrypt_text(token) for token in tokens]


def _take_order_ids(user_id: UUID) -> list[str]:
    statement = select(LabOrder).filter_by(user_id=user_id, needs_lab_cancellation=True)
    orders = db.session.scalars(statement).all()
    for order in orders:
        order.needs_lab_cancellation = False
    return [encrypt_text(str(order.id)) for order in orders]
