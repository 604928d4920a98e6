from datetime import UTC, datetime

from tests.results.reports import (
    JANUARY,
    MARCH,
    build_observation,
    store_observations,
    store_values,
)


def get_home_results(member):
    return member.get("/home").json["results"]


def list_flagged_codes(member):
    return [result["markerCode"] for result in get_home_results(member)["flagged"]]


def test_member_without_results_has_no_latest_draw(member):
    assert get_home_results(member)["latestCollectedOn"] is None


def test_latest_draw_is_named_when_nothing_is_flagged(member):
    store_values(member, "sodium", {MARCH: 140})

    results = get_home_results(member)

    assert (results["latestCollectedOn"], results["flagged"]) == (str(MARCH), [])


def test_marker_back_in_range_is_no_longer_listed(member):
    store_values(member, "vitamin_d", {MARCH: 41, JANUARY: 19})

    assert list_flagged_codes(member) == []


def test_marker_retested_on_the_same_day_is_judged_by_the_later_sample(member):
    morning, evening = (datetime(2026, 3, 5, hour, tzinfo=UTC) for hour in (8, 18))

    store_observations(
        member,
        build_observation("potassium", 4.2, collected_at=evening),
        build_observation("potassium", 5.8, collected_at=morning),
    )

    assert list_flagged_codes(member) == []


def test_flagged_marker_stays_listed_until_it_is_retested(member):
    store_values(member, "vitamin_d", {JANUARY: 19})
    store_values(member, "ldl_cholesterol", {MARCH: 130})

    assert list_flagged_codes(member) == ["ldl_cholesterol", "vitamin_d"]


def test_only_the_first_four_flagged_markers_are_listed(member):
    codes = ["alt", "ast", "ggt", "ldl_cholesterol", "apolipoprotein_b"]

    store_observations(member, *(build_observation(code, 150) for code in codes))

    results = get_home_results(member)
    assert (len(results["flagged"]), results["flaggedCount"]) == (4, 5)


def test_unacknowledged_critical_value_stays_urgent_after_a_normal_retest(member):
    store_values(member, "potassium", {JANUARY: 6.5, MARCH: 4.2})

    assert [item["valueText"] for item in get_home_results(member)["urgent"]["items"]] == ["6.5"]
