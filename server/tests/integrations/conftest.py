import json
import ssl
from datetime import timedelta
from ipaddress import ip_address

import pytest
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization

from dev.stand_ins.google_credentials import create_service_account_key
from dev.stand_ins.identity import get_apple_client_key
from markwell.clock import get_utc_now

PRIVATE_KEY = get_apple_client_key()
PRIVATE_KEY_PEM = PRIVATE_KEY.as_pem(private=True).decode()


@pytest.fixture
def production_environment(monkeypatch, tmp_path):
    """The outside services' required settings. Every other setting has its default."""
    key = create_service_account_key("http://unused.test")
    key_path = tmp_path / "service-account.json"
    key_fields = key.model_dump(exclude={"token_uri"})
    key_fields["private_key"] = key.private_key.get_secret_value()
    key_path.write_text(json.dumps(key_fields))
    variables = {
        "SMTP_HOST": "smtp.test",
        "SMTP_SENDER": "hello@markwell.example",
        "SIGN_IN_APPLE_TEAM_ID": "TEAM",
        "SIGN_IN_APPLE_KEY_ID": "KEY",
        "SIGN_IN_APPLE_PRIVATE_KEY": PRIVATE_KEY_PEM,
        "SIGN_IN_GOOGLE_CLIENT_IDS": '["markwell.apps.googleusercontent.com"]',
        "APP_STORE_APP_APPLE_ID": "1",
        "PLAY_STORE_PUSH_AUDIENCE": "https://api.test/webhooks/play",
        "PLAY_STORE_PUSH_SERVICE_ACCOUNT_EMAIL": "push@markwell.example",
        "PLAY_STORE_SERVICE_ACCOUNT_FILE": str(key_path),
        "APNS_TEAM_ID": "TEAM",
        "APNS_KEY_ID": "KEY",
        "APNS_PRIVATE_KEY": PRIVATE_KEY_PEM.replace("\n", "\\n"),
        "FCM_PROJECT_ID": "markwell",
        "FCM_SERVICE_ACCOUNT_FILE": str(key_path),
        "LAB_FHIR_URL": "https://lab.test/fhir",
        "LAB_ACCESS_TOKEN": "token",
    }
    for provider in ("OURA", "WHOOP", "POLAR"):
        variables |= {f"{provider}_CLIENT_ID": "id", f"{provider}_CLIENT_SECRET": "s3cret"}
    for name, value in variables.items():
        monkeypatch.setenv(name, value)


@pytest.fixture
def certificate_path(tmp_path):
    """A PEM file with a self-signed certificate for 127.0.0.1, and its key."""
    name = x509.Name.from_rfc4514_string("CN=Markwell test")
    now = get_utc_now()
    certificate = (
        x509.CertificateBuilder()
        .subject_name(name)
        .issuer_name(name)
        .serial_number(1)
        .public_key(PRIVATE_KEY.public_key)
        .not_valid_before(now - timedelta(hours=1))
        .not_valid_after(now + timedelta(hours=1))
        .add_extension(
            x509.SubjectAlternativeName([x509.IPAddress(ip_address("127.0.0.1"))]), critical=False
        )
        .sign(PRIVATE_KEY.private_key, hashes.SHA256())
    )
    path = tmp_path / "certificate.pem"
    path.write_text(certificate.public_bytes(serialization.Encoding.PEM).decode() + PRIVATE_KEY_PEM)
    return path


@pytest.fixture
def server_tls_context(certificate_path):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_path)
    return context
