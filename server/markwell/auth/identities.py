"""Sign-in with an Apple or Google identity token."""

from hashlib import sha256
from typing import Any

from sqlalchemy import select

from markwell.auth.models import Identity, IdentityProvider, User
from markwell.auth.schemas import OAuthSignIn, SessionGrant
from markwell.auth.users import get_or_create_user, sign_in_user
from markwell.database import acquire_lock, db
from markwell.encryption import encrypt_text
from markwell.errors import ApiError
from markwell.integrations.identity_tokens import InvalidIdentityTokenError
from markwell.services import get_services

Claims = dict[str, Any]


def sign_in_with_provider(request: OAuthSignIn) -> SessionGrant:
    refresh_token = None
    try:
        if request.provider is IdentityProvider.APPLE:
            claims, refresh_token = _verify_apple_request(request)
        else:
            claims = _verify_google_request(request)
    except InvalidIdentityTokenError as error:
        message = f"identityToken was refused: {error}"
        raise ApiError(422, "identity_token_invalid", message) from error

    identity = _get_or_create_identity(request.provider, claims)
    if refresh_token:
        identity.encrypted_refresh_token = encrypt_text(refresh_token)
    return sign_in_user(db.session.get_one(User, identity.user_id))


def _verify_apple_request(request: OAuthSignIn) -> tuple[Claims, str]:
    """Return the token's claims and a refresh token."""
    if not request.nonce or not request.authorization_code:
        raise InvalidIdentityTokenError("Apple needs nonce and authorizationCode.")
    services = get_services()
    claims = services.apple_identity.verify_token(request.identity_token)
    # The app's Apple library sends the SHA-256 of the nonce, and Apple echoes that.
    if claims.get("nonce") != sha256(request.nonce.encode()).hexdigest():
        raise InvalidIdentityTokenError("nonce does not match.")
    return claims, services.apple_tokens.exchange_code(request.authorization_code)


def _verify_google_request(request: OAuthSignIn) -> Claims:
    claims = get_services().google_identity.verify_token(request.identity_token)
    if request.nonce and claims.get("nonce") != request.nonce:
        raise InvalidIdentityTokenError("nonce does not match.")
    return claims


def _get_or_create_identity(provider: IdentityProvider, claims: Claims) -> Identity:
    subject = claims["sub"]
    acquire_lock(f"identity:{provider}:{subject}")
    identity = db.session.scalar(select(Identity).filter_by(provider=provider, subject=subject))
    if identity is None:
        user = get_or_create_user(_read_owned_email(provider, claims))
        identity = Identity(user_id=user.id, provider=provider, subject=subject)
        db.session.add(identity)
    return identity


def _read_owned_email(provider: IdentityProvider, claims: Claims) -> str:
    """Return the token's address, provided that the token proves who owns it today."""
    email = str(claims.get("email", "")).strip().lower()
    is_verified = claims.get("email_verified") in (True, "true")
    # Google is authoritative only for Gmail and Workspace (`hd`) addresses.
    is_authoritative = (
        provider is IdentityProvider.APPLE or email.endswith("@gmail.com") or "hd" in claims
    )
    if not (email and is_verified and is_authoritative):
        message = "identityToken does not prove ownership of its email. Use an email code."
        raise ApiError(422, "email_unverified", message)
    return email
