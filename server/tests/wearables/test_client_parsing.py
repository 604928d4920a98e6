"""How each client turns records that the stand-in never serves into daily readings."""

from datetime import UTC, date, datetime

import httpx
import pytest

from dev.stand_ins.wearables.app import build_stand_in_settings
from markwell.integrations.wearables.clients import build_wearables
from markwell.integrations.wearables.protocol import DailyReading, Provider, Tokens, WearableError

TOKENS = Tokens("access", datetime(2030, 1, 1, tzinfo=UTC))
MAY_2 = date(2026, 5, 2)
MAY_3 = date(2026, 5, 3)


def build_client(provider, handle_request):
    settings = build_stand_in_settings("http://localhost")
    return build_wearables(settings, httpx.MockTransport(handle_request))[provider]


def fetch_may(provider, handle_request):
    client = build_client(provider, handle_request)
    return client.fetch_readings(TOKENS, date(2026, 5, 1), date(2026, 5, 10))


def fetch_from_records(provider, **records_by_collection):
    key = "data" if provider is Provider.OURA else "records"

    def handle_request(request):
        collection = request.url.path.rpartition("/")[2]
        return httpx.Response(200, json={key: records_by_collection.get(collection, [])})

    return fetch_may(provider, handle_request)


def build_oura_sleep(sleep_id, minutes, sleep_type="long_sleep", **overrides):
    return {
        "id": sleep_id,
        "day": "2026-05-02",
        "type": sleep_type,
        "total_sleep_duration": minutes * 60,
        **overrides,
    }


def build_whoop_sleep(sleep_id, local_start, local_end, offset="-07:00", **overrides):
    start, end = (datetime.fromisoformat(local + offset) for local in (local_start, local_end))
    stage_summary = {
        "total_light_sleep_time_milli": int((end - start).total_seconds()) * 1000,
        "total_slow_wave_sleep_time_milli": 0,
        "total_rem_sleep_time_milli": 0,
    }
    return {
        "id": sleep_id,
        "start": start.astimezone(UTC).isoformat(),
        "end": end.astimezone(UTC).isoformat(),
        "timezone_offset": offset,
        "nap": False,
        "score": {"stage_summary": stage_summary},
        **overrides,
    }


@pytest.mark.parametrize("offset", ["-07:00", "Z", "+12:00"])
def test_sleep_is_dated_by_its_local_wake_date(offset):
    sleeps = [
        build_whoop_sleep("a", "2026-05-01T23:00", "2026-05-02T07:00", offset),
        build_whoop_sleep("b", "2026-05-03T00:45", "2026-05-03T07:45", offset),
    ]

    assert fetch_from_records(Provider.WHOOP, sleep=sleeps) == [
        DailyReading(MAY_2, sleep_min=480),
        DailyReading(MAY_3, sleep_min=420),
    ]


def test_sleep_repeated_in_one_response_counts_once():
    sleep = build_oura_sleep("a", 480)

    assert fetch_from_records(Provider.OURA, sleep=[sleep, sleep])[0].sleep_min == 480


def test_nap_adds_to_the_nights_sleep():
    sleeps = [build_oura_sleep("a", 400), build_oura_sleep("b", 30, "sleep")]

    assert fetch_from_records(Provider.OURA, sleep=sleeps)[0].sleep_min == 430


def test_day_with_only_a_nap_has_no_sleep():
    assert fetch_from_records(Provider.OURA, sleep=[build_oura_sleep("a", 30, "sleep")]) == []


@pytest.mark.parametrize("sleep_type", ["rest", "deleted", None])
def test_oura_period_that_is_not_sleep_is_ignored(sleep_type):
    sleeps = [build_oura_sleep("a", 400), build_oura_sleep("b", 200, sleep_type)]

    assert fetch_from_records(Provider.OURA, sleep=sleeps)[0].sleep_min == 400


def test_oura_heart_rate_comes_from_the_longest_sleep():
    sleeps = [
        build_oura_sleep("a", 300, lowest_heart_rate=52),
        build_oura_sleep("b", 190, lowest_heart_rate=60),
    ]

    assert fetch_from_records(Provider.OURA, sleep=sleeps)[0].resting_hr == 52


def test_days_outside_the_range_are_dropped():
    activities = [{"day": "2026-04-30", "steps": 5000}, {"day": "2026-05-11", "steps": 5000}]

    assert fetch_from_records(Provider.OURA, daily_activity=activities) == []


def test_impossible_value_is_dropped():
    sleeps = [build_oura_sleep("a", 400, lowest_heart_rate=0)]

    assert fetch_from_records(Provider.OURA, sleep=sleeps) == [DailyReading(MAY_2, sleep_min=400)]


def test_unscored_whoop_sleep_gives_no_reading():
    sleep = build_whoop_sleep("a", "2026-05-01T23:00", "2026-05-02T07:00", score=None)

    assert fetch_from_records(Provider.WHOOP, sleep=[sleep]) == []


@pytest.mark.parametrize(("is_calibrating", "expected_score"), [(False, 44), (True, None)])
def test_whoop_recovery_counts_only_after_calibration(is_calibrating, expected_score):
    sleep = build_whoop_sleep("a", "2026-05-01T23:00", "2026-05-02T07:00")
    score = {"recovery_score": 44.0, "resting_heart_rate": 61.6, "user_calibrating": is_calibrating}

    readings = fetch_from_records(
        Provider.WHOOP, sleep=[sleep], recovery=[{"sleep_id": "a", "score": score}]
    )

    assert readings == [DailyReading(MAY_2, 480, recovery_score=expected_score, resting_hr=62)]


def test_open_whoop_cycle_belongs_to_the_waking_day():
    cycle = {"start": "2026-05-02T05:30:00Z", "timezone_offset": "-07:00", "step_count": 900}

    assert fetch_from_records(Provider.WHOOP, cycle=[cycle]) == [DailyReading(MAY_2, steps=900)]


def test_polar_recharge_is_not_a_recovery_score():
    def handle_request(request):
        if not request.url.path.endswith("nightly-recharge"):
            return httpx.Response(204)
        recharge = {"date": "2026-05-02", "nightly_recharge_status": 5}
        return httpx.Response(200, json={"recharges": [recharge]})

    assert fetch_may(Provider.POLAR, handle_request) == [DailyReading(MAY_2, recharge_level=5)]


@pytest.mark.parametrize("status", [204, 404])
def test_polar_no_data_status_gives_no_readings(status):
    assert fetch_may(Provider.POLAR, lambda request: httpx.Response(status)) == []


def test_polar_user_who_is_already_registered_can_link_again():
    def handle_request(request):
        if request.url.path == "/v3/users":
            return httpx.Response(409)
        return httpx.Response(200, json={"access_token": "a", "expires_in": 60, "x_user_id": 7})

    tokens = build_client(Provider.POLAR, handle_request).exchange_code("code", "http://localhost")

    assert tokens.provider_user_id == "7"


@pytest.mark.parametrize("provider", Provider)
def test_body_that_is_not_json_is_a_wearable_error(provider):
    with pytest.raises(WearableError, match="invalid body"):
        fetch_may(provider, lambda request: httpx.Response(200, text="<html>"))


@pytest.mark.parametrize("provider", Provider)
def test_timeout_is_a_wearable_error(provider):
    def raise_timeout(request):
        raise httpx.ReadTimeout("timed out")

    with pytest.raises(WearableError, match="ReadTimeout"):
        fetch_may(provider, raise_timeout)


def test_endless_paging_is_stopped():
    page = {"data": [], "next_token": "same"}

    with pytest.raises(WearableError, match="MAX_PAGE_COUNT"):
        fetch_may(Provider.OURA, lambda request: httpx.Response(200, json=page))
