"""OAuth access tokens for a Google service account (the JWT bearer grant, RFC 7523)."""

import threading
import time
from pathlib import Path

import httpx
import jwt
from pydantic import BaseModel, ConfigDict, SecretStr, ValidationError

from markwell.integrations.errors import ServiceUnavailableError

ASSERTION_LIFETIME_SECONDS = 3600
EXPIRY_MARGIN_SECONDS = 60


class ServiceAccountKey(BaseModel):
    """The fields that are used from a service account's JSON key file."""

    model_config = ConfigDict(hide_input_in_errors=True)

    client_email: str
    private_key: SecretStr
    private_key_id: str
    token_uri: str = "https://oauth2.googleapis.com/token"


class _TokenResponse(BaseModel):
    access_token: str
    expires_in: int


def load_service_account_key(path: Path) -> ServiceAccountKey:
    return ServiceAccountKey.model_validate_json(path.read_bytes())


class GoogleTokenSource:
    """Caches the access token of one scope until shortly before it expires."""

    def __init__(self, key: ServiceAccountKey, scope: str, http: httpx.Client) -> None:
        self._key = key
        self._scope = scope
        self._http = http
        self._lock = threading.Lock()
        self._access_token = ""
        self._refresh_at = 0.0

    def get_access_token(self) -> str:
        with self._lock:
            if time.time() >= self._refresh_at:
                token = self._request_token()
                self._access_token = token.access_token
                self._refresh_at = time.time() + token.expires_in - EXPIRY_MARGIN_SECONDS
            return self._access_token

    def _request_token(self) -> _TokenResponse:
        form = {
            "grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer",
            "assertion": self._sign_assertion(),
        }
        try:
            response = self._http.post(self._key.token_uri, data=form).raise_for_status()
            return _TokenResponse.model_validate_json(response.content)
        except (httpx.HTTPError, ValidationError) as error:
            message = f"{self._key.token_uri} issued no token for {self._key.client_email}"
            raise ServiceUnavailableError(message) from error

    def _sign_assertion(self) -> str:
        issued_at = int(time.time())
        claims = {
            "iss": self._key.client_email,
            "scope": self._scope,
            "aud": self._key.token_uri,
            "iat": issued_at,
            "exp": issued_at + ASSERTION_LIFETIME_SECONDS,
        }
        return jwt.encode(
            claims,
            jwt.Key.load(self._key.private_key.get_secret_value(), "RS256"),
            headers={"kid": self._key.private_key_id},
        )
