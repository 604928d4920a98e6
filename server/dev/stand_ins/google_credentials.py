"""Google's OAuth token endpoint, for the stand-ins of APIs that take a service account."""

from functools import cache

import jwt
from flask import Flask, request
from flask.typing import ResponseReturnValue
from joserfc.jwk import RSAKey
from pydantic import SecretStr

from markwell.integrations.google_credentials import ServiceAccountKey

ACCESS_TOKEN = "stand-in-access-token"


@cache
def _generate_private_key_pem() -> str:
    return RSAKey.generate_key(2048).as_pem(private=True).decode()


def create_service_account_key(base_url: str) -> ServiceAccountKey:
    return ServiceAccountKey(
        client_email="server@markwell.example.com",
        private_key=SecretStr(_generate_private_key_pem()),
        private_key_id="stand-in",
        token_uri=f"{base_url}/token",
    )


def add_token_route(app: Flask, scope: str) -> None:
    """Add POST /token. Each process has its own key, so only the claims are checked."""

    @app.post("/token")
    def issue_token() -> ResponseReturnValue:
        claims = jwt.decode(request.form["assertion"], options={"verify_signature": False})
        if request.form["grant_type"] != "urn:ietf:params:oauth:grant-type:jwt-bearer":
            return {"error": "unsupported_grant_type"}, 400
        if claims["scope"] != scope or claims["aud"] != request.base_url:
            return {"error": "invalid_grant"}, 400
        return {"access_token": ACCESS_TOKEN, "expires_in": 3599, "token_type": "Bearer"}


def has_access_token() -> bool:
    return request.headers.get("Authorization") == f"Bearer {ACCESS_TOKEN}"
