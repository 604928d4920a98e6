"""Encrypted storage of a link's tokens, and their single-use refresh."""

from collections.abc import Callable
from datetime import timedelta
from typing import TypeVar
from uuid import UUID

from pydantic import TypeAdapter

from markwell.clock import get_utc_now
from markwell.database import db
from markwell.encryption import decrypt_text, encrypt_text
from markwell.integrations.wearables.protocol import (
    AuthorizationError,
    Provider,
    Tokens,
    WearableClient,
)
from markwell.services import get_services
from markwell.wearables.models import WearableLink

EXPIRY_MARGIN = timedelta(minutes=2)

Result = TypeVar("Result")

_tokens_adapter = TypeAdapter(Tokens)


def get_client(provider: Provider) -> WearableClient:
    return get_services().wearables[provider]


def encrypt_tokens(tokens: Tokens) -> str:
    return encrypt_text(_tokens_adapter.dump_json(tokens).decode())


def decrypt_tokens(link: WearableLink) -> Tokens:
    return _tokens_adapter.validate_json(decrypt_text(link.encrypted_tokens))


def lock_link(link_id: UUID) -> WearableLink | None:
    """Lock the row until the transaction ends, and reload the session's instance from it."""
    return db.session.get(WearableLink, link_id, with_for_update=True, populate_existing=True)


def call_with_tokens(link: WearableLink, request: Callable[[Tokens], Result]) -> Result:
    """Call `request` with current tokens, refreshing them first on expiry or once after a 401."""
    tokens = decrypt_tokens(link)
    if tokens.expires_at - EXPIRY_MARGIN <= get_utc_now():
        return request(_replace_tokens(link, tokens))
    try:
        return request(tokens)
    except AuthorizationError:
        return request(_replace_tokens(link, tokens))


def _replace_tokens(link: WearableLink, stale_tokens: Tokens) -> Tokens:
    """Refresh `stale_tokens`, unless another worker already has.

    A refresh token is single use. So the row is locked during the refresh, and the new tokens
    are committed at once, where a later failure cannot roll them back.
    """
    if lock_link(link.id) is None:
        raise AuthorizationError(f"Link {link.id} no longer exists")
    tokens = decrypt_tokens(link)
    if tokens == stale_tokens:
        tokens = get_client(link.provider).refresh_tokens(tokens)
        link.encrypted_tokens = encrypt_tokens(tokens)
    db.session.commit()
    return tokens
