"""The clients as `build_services` configures them. No request leaves the process."""

from contextlib import suppress

import httpx
import pytest
from pydantic import ValidationError

from dev.stand_ins.identity import sign_identity_token
from markwell.clock import get_utc_now
from markwell.integrations.errors import ServiceUnavailableError
from markwell.integrations.push.protocol import PushMessage
from markwell.integrations.wearables.protocol import Tokens, WearableError
from markwell.services import build_services

pytestmark = pytest.mark.usefixtures("production_environment")

MESSAGE = PushMessage("1", "Title", "Body", {})
TOKENS = Tokens("token", get_utc_now())
TODAY = get_utc_now().date()
GOOGLE_TOKEN_URL = "https://oauth2.googleapis.com/token"

CALLS_BY_URL = {
    "https://appleid.apple.com/auth/keys": (
        lambda services: services.apple_identity.verify_token(sign_identity_token("apple", "a"))
    ),
    "https://appleid.apple.com/auth/token": (
        lambda services: services.apple_tokens.exchange_code("code")
    ),
    "https://www.googleapis.com/oauth2/v3/certs": (
        lambda services: services.google_identity.verify_token(sign_identity_token("google", "a"))
    ),
    "https://androidpublisher.googleapis.com/androidpublisher/v3/applications"
    "/com.labresultshealth.markwell/purchases/subscriptionsv2/tokens/token": (
        lambda services: services.play_store.verify_subscription("token")
    ),
    "https://api.push.apple.com/3/device/token": (
        lambda services: services.push["ios"].send_message("token", MESSAGE)
    ),
    "https://fcm.googleapis.com/v1/projects/markwell/messages:send": (
        lambda services: services.push["android"].send_message("token", MESSAGE)
    ),
    "https://lab.test/fhir/Location": lambda services: services.lab.list_sites(),
    "https://api.ouraring.com/v2/usercollection/sleep": (
        lambda services: services.wearables["oura"].fetch_readings(TOKENS, TODAY, TODAY)
    ),
    "https://api.prod.whoop.com/developer/v2/activity/sleep": (
        lambda services: services.wearables["whoop"].fetch_readings(TOKENS, TODAY, TODAY)
    ),
    "https://www.polaraccesslink.com/v3/users/sleep": (
        lambda services: services.wearables["polar"].fetch_readings(TOKENS, TODAY, TODAY)
    ),
}


@pytest.fixture(autouse=True)
def requests(monkeypatch):
    """Replace the network with a recorder, where only Google's token endpoint is available."""
    recorded_requests = []

    def record_request(_transport, request):
        recorded_requests.append(request)
        if request.url == GOOGLE_TOKEN_URL:
            return httpx.Response(200, json={"access_token": "token", "expires_in": 3599})
        return httpx.Response(503)

    monkeypatch.setattr(httpx.HTTPTransport, "handle_request", record_request)
    return recorded_requests


@pytest.mark.parametrize("expected_url", CALLS_BY_URL)
def test_client_calls_the_documented_address_with_a_timeout(settings, requests, expected_url):
    with suppress(ServiceUnavailableError, WearableError):
        CALLS_BY_URL[expected_url](build_services(settings))

    request = requests[-1]
    assert request.url.copy_with(query=None) == expected_url
    assert max(request.extensions["timeout"].values()) <= 10


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SIGN_IN_GOOGLE_CLIENT_IDS", "[]"),
        ("SIGN_IN_APPLE_PRIVATE_KEY", "/keys/AuthKey.p8"),
        ("APNS_PRIVATE_KEY", ""),
    ],
)
def test_unusable_setting_prevents_the_start(monkeypatch, settings, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ValidationError):
        build_services(settings)


def test_error_for_a_missing_setting_quotes_no_secret(monkeypatch, settings):
    monkeypatch.delenv("WHOOP_CLIENT_ID")

    with pytest.raises(ValidationError) as failure:
        build_services(settings)

    assert "s3cret" not in str(failure.value)
