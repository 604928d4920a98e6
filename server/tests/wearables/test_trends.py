from datetime import timedelta

import pytest

from markwell.wearables.metrics import get_wearables_summary, list_averages
from tests.results.reports import store_values
from tests.support.clients import record_queries
from tests.support.wearables import get_points, link_wearable, store_days


@pytest.fixture(autouse=True)
def linked_oura(member):
    link_wearable(member)


@pytest.fixture
def days_ago(today):
    return lambda *offsets: [today - timedelta(days=offset) for offset in offsets]


def get_draw_averages(member, dates):
    return member.get("/wearables/draw-averages", query_string={"dates": dates})


def test_two_devices_steps_are_not_summed(member, today):
    link_wearable(member, "whoop")
    store_days(member, [today], "whoop", steps=7500)
    store_days(member, [today], "oura", steps=8000, sleep_min=420)

    assert get_points(member, "steps") == [{"date": str(today), "value": 7500, "source": "whoop"}]
    assert get_points(member, "sleep") == [{"date": str(today), "value": 420, "source": "oura"}]


def test_trend_compares_with_the_preceding_period(member, days_ago):
    store_days(member, days_ago(0, 29), sleep_min=400)
    store_days(member, days_ago(30, 59), sleep_min=460)
    store_days(member, days_ago(60), sleep_min=100)

    sleep = member.get("/wearables/trends").json["metrics"][0]

    assert (len(sleep["points"]), sleep["average"], sleep["previousAverage"]) == (2, 400, 460)


def test_trend_lists_the_draws_within_its_range(member, days_ago):
    recent_day, old_day = days_ago(29, 30)
    store_values(member, "ferritin", {recent_day: 40, old_day: 50})

    assert member.get("/wearables/trends").json["drawDates"] == [str(recent_day)]


def test_trend_has_no_other_members_data(member, create_user, days_ago):
    other_member = create_user()
    link_wearable(other_member)
    store_days(other_member, days_ago(1), steps=5000)

    assert get_points(member, "steps") == []


@pytest.mark.parametrize("days", [0, 91, "month"])
def test_invalid_day_count_is_refused(member, days):
    assert member.get("/wearables/trends", query_string={"days": days}).status_code == 422


def test_draw_average_covers_the_30_days_before_the_draw(member, today, days_ago):
    store_days(member, days_ago(1, 30), steps=6000)
    store_days(member, days_ago(0, 31), steps=100)

    [draw] = get_draw_averages(member, f"{today},2020-01-01").json["items"]

    assert draw == {
        "drawDate": str(today),
        "averages": [{"metric": "steps", "value": 6000, "dayCount": 2, "sources": ["oura"]}],
    }


@pytest.mark.parametrize("dates", ["", "12/01/2026", "0001-01-01", ",".join(["2026-01-01"] * 25)])
def test_invalid_draw_dates_are_refused(member, dates):
    assert get_draw_averages(member, dates).status_code == 422


@pytest.mark.parametrize(
    ("path", "expected_count"),
    [("/wearables/trends?days=90", 3), ("/wearables/draw-averages?dates=2026-06-01,2026-12-01", 2)],
)
def test_query_count_is_fixed(app, member, run_jobs, path, expected_count):
    run_jobs()

    with record_queries(app) as statements:
        member.get(path)

    assert len(statements) == expected_count


def test_only_averages_without_oura_data_may_reach_a_language_model(app, member, today, days_ago):
    link_wearable(member, "whoop")
    store_days(member, days_ago(0, 1), "whoop", sleep_min=400, steps=5000)
    store_days(member, days_ago(2), "oura", sleep_min=420)

    with app.app_context():
        averages = list_averages(member.user_id, today)

    assert {average.metric: average.allows_language_model for average in averages} == {
        "sleep": False,
        "steps": True,
    }


def test_summary_has_each_metrics_newest_value_of_the_week(app, member, today, days_ago):
    store_days(member, days_ago(0), steps=300)
    store_days(member, days_ago(6), steps=9000, sleep_min=420)
    store_days(member, days_ago(7), resting_hr=55)

    with app.app_context():
        latest_values = get_wearables_summary(member.user_id, today).latest_values

    assert {latest.metric: latest.value for latest in latest_values} == {"sleep": 420, "steps": 300}


def test_summary_lists_a_link_without_data_in_one_query(app, member, today):
    with app.app_context(), record_queries(app) as statements:
        summary = get_wearables_summary(member.user_id, today)

    assert [link.provider for link in summary.links] == ["oura"]
    assert len(statements) == 1
