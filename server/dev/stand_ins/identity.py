"""Apple's and Google's key and token endpoints, and a route that issues identity tokens."""

import time
from functools import cache
from hashlib import sha256
from typing import Any

from flask import Flask, request
from flask.typing import ResponseReturnValue
from joserfc import jwt
from joserfc.jwk import ECKey, KeySet, RSAKey
from pydantic import SecretStr

from markwell.integrations.identity_tokens import APPLE_ISSUER, GOOGLE_ISSUERS, IdentitySettings

GOOGLE_CLIENT_ID = "markwell-dev.apps.googleusercontent.com"
APPLE_CLIENT_ID = "com.labresultshealth.markwell"
APPLE_AUTHORIZATION_CODE = "dev-authorization-code"


@cache
def get_signing_key() -> RSAKey:
    return RSAKey.generate_key(2048, auto_kid=True)


@cache
def get_apple_client_key() -> ECKey:
    return ECKey.generate_key("P-256")


def get_apple_private_key() -> SecretStr:
    """Return the PEM text of the client key, as a .p8 file holds it."""
    return SecretStr(get_apple_client_key().as_pem(private=True).decode())


def build_identity_settings() -> IdentitySettings:
    return IdentitySettings(
        apple_client_id=APPLE_CLIENT_ID,
        apple_team_id="DEVTEAM000",
        apple_key_id="DEVKEY0000",
        apple_private_key=get_apple_private_key(),
        google_client_ids=[GOOGLE_CLIENT_ID],
    )


def sign_identity_token(provider: str, email: str, nonce: str | None = None, **claims: Any) -> str:
    """Return a token as `provider` would issue it. `claims` override the defaults."""
    defaults: dict[str, Any] = {"sub": email, "email": email, "exp": int(time.time()) + 600}
    if provider == "apple":
        nonce_digest = sha256((nonce or "").encode()).hexdigest()
        defaults.update(
            iss=APPLE_ISSUER, aud=APPLE_CLIENT_ID, nonce=nonce_digest, email_verified="true"
        )
    else:
        defaults.update(iss=GOOGLE_ISSUERS[0], aud=GOOGLE_CLIENT_ID, email_verified=True)
    key = get_signing_key()
    return jwt.encode({"alg": "RS256", "kid": key.kid}, defaults | claims, key)


def create_identity_stand_in() -> Flask:
    app = Flask(__name__)
    app.config["REVOKED_TOKENS"] = []

    @app.get("/auth/keys")
    @app.get("/oauth2/v3/certs")
    def list_keys() -> ResponseReturnValue:
        return dict(KeySet([get_signing_key()]).as_dict(private=False))

    @app.post("/auth/token")
    def exchange_code() -> ResponseReturnValue:
        jwt.decode(request.form["client_secret"], get_apple_client_key(), ["ES256"])
        if request.form["code"] != APPLE_AUTHORIZATION_CODE:
            return {"error": "invalid_grant"}, 400
        return {"refresh_token": "dev-refresh-token", "token_type": "Bearer", "expires_in": 3600}

    @app.post("/auth/revoke")
    def revoke_token() -> ResponseReturnValue:
        jwt.decode(request.form["client_secret"], get_apple_client_key(), ["ES256"])
        app.config["REVOKED_TOKENS"].append(request.form["token"])
        return ""

    @app.post("/credentials")
    def issue_credentials() -> ResponseReturnValue:
        """Play the provider's sign-in sheet for the app's identity stand-in."""
        body = request.get_json()
        token = sign_identity_token(
            body["provider"], body["email"], body.get("nonce"), hd="example.com"
        )
        return {"identityToken": token, "authorizationCode": APPLE_AUTHORIZATION_CODE}

    return app
