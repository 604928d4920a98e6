"""Apple's token endpoints. Deleting an account must revoke its Sign in with Apple token."""

import time
from typing import Protocol

import httpx
import jwt
from pydantic import BaseModel, ValidationError

from markwell.integrations.apple_keys import load_apple_key
from markwell.integrations.errors import ServiceUnavailableError
from markwell.integrations.identity_tokens import (
    APPLE_ISSUER,
    IdentitySettings,
    InvalidIdentityTokenError,
)

CLIENT_SECRET_LIFETIME_SECONDS = 300


class AppleTokenClient(Protocol):
    def exchange_code(self, authorization_code: str) -> str:
        """Return the refresh token."""

    def revoke_token(self, refresh_token: str) -> None: ...


class _TokenResponse(BaseModel):
    refresh_token: str


class HttpAppleTokenClient:
    def __init__(self, settings: IdentitySettings, http: httpx.Client) -> None:
        self._settings = settings
        self._http = http

    def exchange_code(self, authorization_code: str) -> str:
        reply = self._post_form("token", grant_type="authorization_code", code=authorization_code)
        try:
            return _TokenResponse.model_validate_json(reply.content).refresh_token
        except ValidationError:
            # The cause is dropped because it quotes the response, which can contain tokens.
            raise ServiceUnavailableError("Apple's response has no refresh_token.") from None

    def revoke_token(self, refresh_token: str) -> None:
        self._post_form("revoke", token=refresh_token, token_type_hint="refresh_token")

    def _post_form(self, endpoint: str, **fields: str) -> httpx.Response:
        form = {
            "client_id": self._settings.apple_client_id,
            "client_secret": self._sign_client_secret(),
            **fields,
        }
        try:
            response = self._http.post(f"{APPLE_ISSUER}/auth/{endpoint}", data=form)
            if response.status_code == 400 and "invalid_grant" in response.text:
                raise InvalidIdentityTokenError("Apple refused the authorization code.")
            return response.raise_for_status()
        except httpx.HTTPError as error:
            raise ServiceUnavailableError(f"Apple's {endpoint} endpoint failed.") from error

    def _sign_client_secret(self) -> str:
        now = int(time.time())
        claims = {
            "iss": self._settings.apple_team_id,
            "sub": self._settings.apple_client_id,
            "aud": APPLE_ISSUER,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME_SECONDS,
        }
        private_key = load_apple_key(self._settings.apple_private_key)
        return jwt.encode(claims, private_key, "ES256", {"kid": self._settings.apple_key_id})
