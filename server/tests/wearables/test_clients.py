"""The real clients against the stand-in: OAuth, paging, rate limits and revocation."""

from dataclasses import replace
from datetime import timedelta

import httpx
import pytest
from pydantic import SecretStr

from dev.stand_ins.wearables.app import (
    build_stand_in_settings,
    build_stand_in_wearables,
    create_wearables_stand_in,
)
from dev.stand_ins.wearables.sample_data import generate_day, get_today
from markwell.integrations.wearables.clients import build_wearables
from markwell.integrations.wearables.protocol import (
    AccessDeniedError,
    AuthorizationError,
    Provider,
    RateLimitError,
    WearableError,
)

REDIRECT_URI = "http://localhost/wearables/callback"
REFRESHING_PROVIDERS = [Provider.OURA, Provider.WHOOP]


@pytest.fixture
def stand_in():
    return create_wearables_stand_in()


@pytest.fixture(params=Provider)
def provider(request):
    return request.param


@pytest.fixture
def oauth_server(stand_in, provider):
    return stand_in.oauth_servers[provider]


@pytest.fixture
def wearable(stand_in, provider):
    return build_stand_in_wearables(stand_in, "http://localhost")[provider]


@pytest.fixture
def tokens(wearable, oauth_server):
    return wearable.exchange_code(oauth_server.issue_code(), REDIRECT_URI)


def fetch_today(wearable, tokens):
    return wearable.fetch_readings(tokens, get_today(), get_today())


def test_consent_page_redirects_with_the_state_and_a_code(stand_in, wearable):
    url = wearable.build_authorization_url("abcd1234", REDIRECT_URI)

    response = stand_in.test_client().post(url, data={"decision": "allow"})

    query = httpx.URL(response.location).params
    assert query["state"] == "abcd1234"
    assert wearable.exchange_code(query["code"], REDIRECT_URI).access_token


def test_used_code_is_refused(wearable, oauth_server):
    code = oauth_server.issue_code()
    wearable.exchange_code(code, REDIRECT_URI)

    with pytest.raises(AuthorizationError):
        wearable.exchange_code(code, REDIRECT_URI)


def test_wrong_client_secret_is_not_an_authorization_error(stand_in, provider, oauth_server):
    settings = build_stand_in_settings("http://localhost")
    getattr(settings, provider).client_secret = SecretStr("wrong")
    wearable = build_wearables(settings, httpx.WSGITransport(stand_in))[provider]

    with pytest.raises(WearableError, match="check the client id and secret"):
        wearable.exchange_code(oauth_server.issue_code(), REDIRECT_URI)


def test_reading_has_the_values_that_the_provider_served(wearable, tokens, provider):
    expected = generate_day(provider, get_today())

    [reading] = fetch_today(wearable, tokens)

    assert (reading.sleep_min, reading.steps, reading.resting_hr) == (
        expected.sleep_seconds / 60,
        expected.steps,
        expected.resting_hr,
    )


def test_long_range_is_read_across_pages(wearable, tokens):
    expected_days = [get_today() - timedelta(days=offset) for offset in reversed(range(180))]

    readings = wearable.fetch_readings(tokens, expected_days[0], expected_days[-1])

    assert [reading.day for reading in readings if reading.steps] == expected_days


@pytest.mark.parametrize("provider", REFRESHING_PROVIDERS)
def test_refreshed_tokens_give_access(wearable, tokens):
    assert len(fetch_today(wearable, wearable.refresh_tokens(tokens))) == 1


@pytest.mark.parametrize("provider", REFRESHING_PROVIDERS)
def test_refresh_token_works_only_once(wearable, tokens):
    wearable.refresh_tokens(tokens)

    with pytest.raises(AuthorizationError):
        wearable.refresh_tokens(tokens)


@pytest.mark.parametrize("provider", [Provider.POLAR])
def test_polar_cannot_refresh(wearable, tokens):
    with pytest.raises(AuthorizationError):
        wearable.refresh_tokens(tokens)


@pytest.mark.parametrize("provider", [Provider.POLAR])
def test_polar_token_outlasts_its_nominal_expiry(tokens):
    assert tokens.expires_at.date() > get_today() + timedelta(days=50 * 365)


def test_revoked_tokens_give_no_access(wearable, tokens):
    wearable.revoke_access(tokens)

    with pytest.raises(AuthorizationError):
        fetch_today(wearable, tokens)


def test_unknown_access_token_is_an_authorization_error(wearable, tokens):
    with pytest.raises(AuthorizationError):
        fetch_today(wearable, replace(tokens, access_token="unknown"))


def test_rate_limit_carries_the_delay_from_the_providers_header(wearable, tokens, oauth_server):
    oauth_server.failure_status = 429

    with pytest.raises(RateLimitError) as raised:
        fetch_today(wearable, tokens)

    assert raised.value.retry_after_seconds == 120


def test_forbidden_is_an_access_denied_error(wearable, tokens, oauth_server):
    oauth_server.failure_status = 403

    with pytest.raises(AccessDeniedError):
        fetch_today(wearable, tokens)
