from datetime import date

import pytest

from markwell.results.history import get_latest_results, get_results_by_id
from markwell.results.observations import Comparator, LabRange
from tests.results.reports import (
    FEBRUARY,
    JANUARY,
    MARCH,
    build_observation,
    get_draw_results,
    get_history,
    store_observations,
    store_values,
)
from tests.support.clients import record_queries

APRIL = date(2026, 4, 5)
OUT_OF_ORDER_LDL = {MARCH: 100, JANUARY: 140, FEBRUARY: 120}


def test_two_results_give_no_personal_range(member):
    store_values(member, "ferritin", {JANUARY: 40, FEBRUARY: 50})

    assert get_history(member, "ferritin")["personalRange"] is None


def test_third_result_gives_a_personal_range(member):
    store_values(member, "ferritin", {JANUARY: 40, FEBRUARY: 50, MARCH: 60})

    assert get_history(member, "ferritin")["personalRange"]["rangeText"] == "30–70"


def test_value_below_the_detection_limit_is_shown_with_its_comparator(member):
    observation = build_observation(
        "hs_crp", 0.3, comparator=Comparator.LESS_THAN, lab_range=LabRange(high=3.0)
    )

    store_observations(member, observation)

    (result,) = get_history(member, "hs_crp")["results"]
    assert (result["valueText"], result["flag"]) == ("< 0.3", "normal")


def test_value_below_the_detection_limit_is_left_out_of_the_personal_range(member):
    store_values(member, "hs_crp", {JANUARY: 1.0, FEBRUARY: 1.2, MARCH: 1.4})

    store_observations(member, build_observation("hs_crp", 0.3, APRIL, comparator=Comparator("<")))

    assert get_history(member, "hs_crp")["personalRange"]["basedOnCount"] == 3


def test_history_follows_collection_order_rather_than_entry_order(member):
    store_values(member, "ldl_cholesterol", OUT_OF_ORDER_LDL)

    latest = get_history(member, "ldl_cholesterol")["results"][-1]

    change = latest["change"]
    assert (latest["valueText"], change["direction"], change["amountText"]) == ("100", "down", "20")


def test_draw_follows_collection_order_rather_than_entry_order(member):
    store_values(member, "ldl_cholesterol", OUT_OF_ORDER_LDL)

    change = get_draw_results(member)["ldl_cholesterol"]["change"]

    assert (change["direction"], change["amountText"]) == ("down", "20")


def test_latest_result_follows_collection_order_rather_than_entry_order(app, member):
    store_values(member, "ldl_cholesterol", OUT_OF_ORDER_LDL)

    with app.app_context():
        latest = get_latest_results(member.user_id, "us")["ldl_cholesterol"]

    assert (latest.record.value, latest.item.change.amount_text) == (100, "20")


def test_change_skips_a_result_with_an_unknown_unit(member):
    store_values(member, "hemoglobin", {JANUARY: 13.0, MARCH: 13.5})

    store_observations(member, build_observation("hemoglobin", 12.5, FEBRUARY, raw_unit="g/mL"))

    change = get_history(member, "hemoglobin")["results"][-1]["change"]
    assert (change["previousCollectedOn"], change["amountText"]) == (str(JANUARY), "0.5")


def test_unknown_unit_is_shown_as_reported_with_a_warning(member):
    store_observations(member, build_observation("hemoglobin", 12.5, raw_unit="g/mL"))

    (result,) = get_history(member, "hemoglobin")["results"]

    assert (result["valueText"], result["unit"]) == ("12.5", "g/mL")
    assert (result["hasUnknownUnit"], result["flag"]) == (True, None)


def test_converted_result_names_the_value_on_the_report(member):
    store_observations(member, build_observation("glucose", 5.2, raw_unit="mmol/L"))

    assert get_history(member, "glucose")["reportedText"] == "5.2 mmol/L"


@pytest.mark.parametrize("marker_code", ["ferritin", "not_a_marker", "%00"])
def test_marker_without_results_is_not_found(member, marker_code):
    assert member.get(f"/results/markers/{marker_code}").status_code == 404


def test_another_member_sees_no_history(member, create_user):
    store_values(member, "ferritin", {MARCH: 40})

    assert create_user().get("/results/markers").json == {"items": []}


def test_result_id_of_another_member_does_not_resolve(app, member, create_user):
    store_values(member, "ferritin", {MARCH: 40})
    result_id = get_history(member, "ferritin")["results"][0]["id"]
    other_user_id = create_user().user_id

    with app.app_context():
        assert get_results_by_id(other_user_id, [result_id], "us") == {}


def test_lower_of_two_simultaneous_values_is_the_latest(member):
    store_observations(member, build_observation("egfr", 58), build_observation("egfr", 67))

    assert get_history(member, "egfr")["results"][-1]["value"] == 58


def test_latest_results_read_only_the_recent_draws(app, member):
    store_values(member, "ferritin", {date(2026, month, 1): month for month in range(1, 9)})

    with app.app_context():
        latest = get_latest_results(member.user_id, "us")["ferritin"]

    assert [record.value for record in latest.history] == [4, 5, 6, 7, 8]


def test_latest_result_is_compared_across_any_number_of_unconverted_draws(app, member):
    store_values(member, "ferritin", {date(2025, 1, 1): 40, date(2026, 9, 1): 50})
    for month in range(1, 9):
        unconverted = build_observation("ferritin", month, date(2026, month, 1), raw_unit="drops")
        store_observations(member, unconverted)

    with app.app_context():
        latest = get_latest_results(member.user_id, "us")["ferritin"]

    assert latest.item.change.previous_collected_on == date(2025, 1, 1)


@pytest.mark.parametrize(
    "path",
    [
        "/results",
        f"/results/draws/{MARCH}",
        "/results/markers",
        "/results/markers/ferritin",
        "/results/urgent",
        f"/results/comparison?first={JANUARY}&second={MARCH}",
    ],
)
def test_read_runs_one_query_after_the_session_check(app, member, path):
    store_values(member, "ferritin", {JANUARY: 40, FEBRUARY: 50, MARCH: 60})
    store_values(member, "potassium", {JANUARY: 6.5, MARCH: 6.6})

    with record_queries(app) as statements:
        response = member.get(path)

    assert (response.status_code, len(statements)) == (200, 2)
