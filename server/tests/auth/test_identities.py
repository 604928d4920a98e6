import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from sqlalchemy import select

from dev.stand_ins.identity import APPLE_AUTHORIZATION_CODE, sign_identity_token
from markwell.auth.models import Identity
from markwell.database import db
from markwell.encryption import decrypt_text

EMAIL = "ada@gmail.com"
NONCE = "a-random-nonce"


def sign_in(client, provider, token, **fields):
    if provider == "apple":
        fields = {"nonce": NONCE, "authorizationCode": APPLE_AUTHORIZATION_CODE} | fields
    return client.post("/auth/oauth", json={"provider": provider, "identityToken": token, **fields})


@pytest.mark.parametrize("provider", ["apple", "google"])
def test_valid_token_signs_in(client, provider):
    response = sign_in(client, provider, sign_identity_token(provider, EMAIL, NONCE))

    assert response.json["role"] == "member"


def test_verified_email_joins_the_existing_account(client, member):
    response = sign_in(client, "apple", sign_identity_token("apple", member.email, NONCE))

    assert response.json["userId"] == str(member.user_id)


def test_subject_keeps_its_account_when_the_email_changes(client):
    first = sign_in(client, "google", sign_identity_token("google", EMAIL, sub="7"))
    second = sign_in(client, "google", sign_identity_token("google", "new@gmail.com", sub="7"))

    assert second.json["userId"] == first.json["userId"]


@pytest.mark.parametrize("email_verified", [False, "false"])
def test_unverified_email_joins_no_account(client, member, email_verified):
    token = sign_identity_token("apple", member.email, NONCE, email_verified=email_verified)

    assert sign_in(client, "apple", token).json["code"] == "email_unverified"


def test_google_token_for_an_address_outside_google_joins_no_account(client, member):
    token = sign_identity_token("google", member.email)

    assert sign_in(client, "google", token).json["code"] == "email_unverified"


@pytest.mark.parametrize(
    "claims", [{"aud": "another.app"}, {"iss": "https://issuer.example"}, {"exp": 1}]
)
def test_token_with_a_wrong_claim_is_refused(client, claims):
    token = sign_identity_token("google", EMAIL, **claims)

    assert sign_in(client, "google", token).json["code"] == "identity_token_invalid"


def test_token_signed_with_another_key_is_refused(client):
    token = sign_identity_token("google", EMAIL)
    claims = jwt.decode(token, options={"verify_signature": False})
    other_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
    forged_token = jwt.encode(
        claims, jwt.Key.load(other_key, "RS256"), "RS256", jwt.get_unverified_header(token)
    )

    assert sign_in(client, "google", forged_token).json["code"] == "identity_token_invalid"


def test_text_that_is_not_a_token_is_refused(client):
    assert sign_in(client, "google", "not.a.token").json["code"] == "identity_token_invalid"


@pytest.mark.parametrize("fields", [{"nonce": "another-nonce"}, {"authorizationCode": "used"}])
def test_apple_sign_in_needs_its_own_nonce_and_code(client, fields):
    response = sign_in(client, "apple", sign_identity_token("apple", EMAIL, NONCE), **fields)

    assert response.json["code"] == "identity_token_invalid"


def test_apple_refresh_token_is_stored_encrypted(app, client):
    sign_in(client, "apple", sign_identity_token("apple", EMAIL, NONCE))

    with app.app_context():
        ciphertext = db.session.scalar(select(Identity.encrypted_refresh_token))
        assert decrypt_text(ciphertext) == "dev-refresh-token" != ciphertext


def test_apple_response_without_a_refresh_token_is_an_outage(client, stand_ins):
    stand_ins.identity.view_functions["exchange_code"] = lambda: "<html>"

    assert sign_in(client, "apple", sign_identity_token("apple", EMAIL, NONCE)).status_code == 503
