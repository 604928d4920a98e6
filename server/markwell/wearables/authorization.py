"""The OAuth round trip from the app, through the provider and the callback, back to the app.

The callback has no session, so it links nothing. It keeps the code and sends the browser back to
the app with a ticket. Only the account that started the flow can redeem that ticket, so sending
an authorization URL to another person cannot attach their wearable to the sender's account.
"""

import re
import secrets
from datetime import timedelta
from hashlib import sha256
from urllib.parse import urlencode
from uuid import UUID

from sqlalchemy import delete, select

from markwell.clock import get_utc_now
from markwell.database import acquire_lock, db
from markwell.encryption import decrypt_text, encrypt_text
from markwell.errors import ApiError, InvalidFieldsError
from markwell.integrations.wearables.protocol import Provider
from markwell.settings import get_settings
from markwell.wearables.models import WearableAuthorization
from markwell.wearables.tokens import get_client

AUTHORIZATION_LIFETIME = timedelta(minutes=15)
# WHOOP documents a state of 8 characters, which is 6 bytes in base64.
STATE_BYTE_COUNT = 6
DEFAULT_RETURN_URL = "markwell://connections"


def get_redirect_uri() -> str:
    return f"{get_settings().public_url}/wearables/callback"


def start_authorization(user_id: UUID, provider: Provider, return_url: str) -> str:
    """Return the provider's consent URL. It replaces the member's earlier one for `provider`."""
    if not re.fullmatch(get_settings().app_return_url_pattern, return_url):
        raise InvalidFieldsError({"returnUrl": ["Must match APP_RETURN_URL_PATTERN."]})
    state = secrets.token_urlsafe(STATE_BYTE_COUNT)
    acquire_lock(f"wearables:{user_id}")
    db.session.execute(delete(WearableAuthorization).filter_by(user_id=user_id, provider=provider))
    db.session.add(
        WearableAuthorization(
            user_id=user_id, provider=provider, return_url=return_url, state=state
        )
    )
    db.session.commit()
    return get_client(provider).build_authorization_url(state, get_redirect_uri())


def accept_callback(state: str, code: str) -> str:
    """Consume `state`, and return the app URL that carries a ticket or an error."""
    authorization = db.session.scalar(
        select(WearableAuthorization).filter_by(state=state).with_for_update()
    )
    if authorization is None:
        return f"{DEFAULT_RETURN_URL}?error=authorization_expired"
    authorization.state = None
    if _is_expired(authorization):
        outcome = {"error": "authorization_expired"}
    elif not code:
        outcome = {"error": "authorization_denied"}
    else:
        ticket = secrets.token_urlsafe()
        authorization.ticket_digest = _hash_ticket(ticket)
        authorization.encrypted_code = encrypt_text(code)
        outcome = {"ticket": ticket}
    db.session.commit()
    return f"{authorization.return_url}?{urlencode(outcome)}"


def redeem_ticket(user_id: UUID, ticket: str) -> tuple[Provider, str]:
    """Return the provider and authorization code. Any attempt consumes the ticket."""
    authorization = db.session.execute(
        delete(WearableAuthorization)
        .filter_by(ticket_digest=_hash_ticket(ticket))
        .returning(WearableAuthorization)
    ).scalar()
    db.session.commit()
    if (
        authorization is None
        or authorization.encrypted_code is None
        or authorization.user_id != user_id
        or _is_expired(authorization)
    ):
        raise ApiError(409, "authorization_expired", "ticket is unknown, used or expired.")
    return authorization.provider, decrypt_text(authorization.encrypted_code)


def _is_expired(authorization: WearableAuthorization) -> bool:
    return authorization.created_at + AUTHORIZATION_LIFETIME < get_utc_now()


def _hash_ticket(ticket: str) -> str:
    return sha256(ticket.encode()).hexdigest()
