"""Verification of the OpenID Connect identity tokens that Apple and Google sign."""

import time
from collections.abc import Sequence
from typing import Any, Protocol

import httpx
from joserfc import jwt
from joserfc.errors import InvalidKeyIdError, JoseError
from joserfc.jwk import KeySet
from pydantic import Field
from pydantic_settings import BaseSettings, SettingsConfigDict

from markwell.integrations.apple_keys import ApplePrivateKey
from markwell.integrations.errors import ServiceUnavailableError

APPLE_ISSUER = "https://appleid.apple.com"
GOOGLE_ISSUERS = ("https://accounts.google.com", "accounts.google.com")
GOOGLE_KEYS_URL = "https://www.googleapis.com/oauth2/v3/certs"

KEY_CACHE_SECONDS = 3600
MIN_KEY_REFRESH_SECONDS = 60
CLOCK_SKEW_SECONDS = 60


class IdentitySettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="SIGN_IN_", hide_input_in_errors=True)

    apple_client_id: str = "com.labresultshealth.markwell"
    apple_team_id: str
    apple_key_id: str
    apple_private_key: ApplePrivateKey
    # joserfc accepts every audience when the list of allowed values is empty.
    google_client_ids: list[str] = Field(min_length=1)


class InvalidIdentityTokenError(Exception):
    """The token's signature, issuer, audience or expiry is wrong."""


class TokenVerifier(Protocol):
    def verify_token(self, token: str) -> dict[str, Any]:
        """Return the claims, or raise `InvalidIdentityTokenError`."""


class JwksTokenVerifier:
    def __init__(
        self, http: httpx.Client, keys_url: str, issuers: Sequence[str], audiences: Sequence[str]
    ) -> None:
        self._http = http
        self._keys_url = keys_url
        self._claims_registry_options: dict[str, Any] = {
            "iss": {"essential": True, "values": list(issuers)},
            "aud": {"essential": True, "values": list(audiences)},
            "sub": {"essential": True},
            "exp": {"essential": True},
        }
        self._key_set: KeySet | None = None
        self._fetched_at = 0.0

    def verify_token(self, token: str) -> dict[str, Any]:
        try:
            claims = self._decode_token(token)
            registry = jwt.JWTClaimsRegistry(
                leeway=CLOCK_SKEW_SECONDS, **self._claims_registry_options
            )
            registry.validate(claims)
        except (JoseError, ValueError, TypeError) as error:
            raise InvalidIdentityTokenError(type(error).__name__) from error
        return claims

    def _decode_token(self, token: str) -> dict[str, Any]:
        try:
            return jwt.decode(token, self._get_key_set(KEY_CACHE_SECONDS), ["RS256"]).claims
        except InvalidKeyIdError:
            # The provider may have rotated its keys since they were cached.
            return jwt.decode(token, self._get_key_set(MIN_KEY_REFRESH_SECONDS), ["RS256"]).claims

    def _get_key_set(self, max_age_seconds: float) -> KeySet:
        if self._key_set is None or time.time() - self._fetched_at > max_age_seconds:
            try:
                keys = self._http.get(self._keys_url).raise_for_status().json()
            except (httpx.HTTPError, ValueError) as error:
                raise ServiceUnavailableError(f"Could not fetch {self._keys_url}.") from error
            self._key_set, self._fetched_at = KeySet.import_key_set(keys), time.time()
        return self._key_set


def build_apple_verifier(settings: IdentitySettings, http: httpx.Client) -> JwksTokenVerifier:
    keys_url = f"{APPLE_ISSUER}/auth/keys"
    return JwksTokenVerifier(http, keys_url, [APPLE_ISSUER], [settings.apple_client_id])


def build_google_verifier(audiences: Sequence[str], http: httpx.Client) -> JwksTokenVerifier:
    return JwksTokenVerifier(http, GOOGLE_KEYS_URL, GOOGLE_ISSUERS, audiences)
