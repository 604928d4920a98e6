from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace

import pytest

from markwell.errors import ApiError
from markwell.results.models import ReportSource
from markwell.results.observations import LabRange, ResultStatus
from markwell.results.signals import results_changed
from tests.results.reports import (
    FEBRUARY,
    JANUARY,
    MARCH,
    build_observation,
    get_draw_results,
    get_history,
    get_past_date,
    get_value_texts,
    store_observations,
)

POTASSIUM = build_observation("potassium", 6.0, identifier="k1", lab_range=LabRange(3.5, 5.1))
CORRECTION = replace(POTASSIUM, value=5.0, status=ResultStatus.CORRECTED)


def test_same_content_hash_is_a_duplicate_of_the_first_report(member):
    first = store_observations(member, POTASSIUM, content_hash="same")

    second = store_observations(member, POTASSIUM, content_hash="same")

    assert (second.is_duplicate, second.report_id) == (True, first.report_id)


def test_redelivery_in_a_new_envelope_adds_nothing(member):
    store_observations(member, POTASSIUM)

    store_observations(member, replace(POTASSIUM, identifier="regenerated"))

    assert get_value_texts(member, "potassium") == ["6.0"]


def test_concurrent_deliveries_store_one_result(member):
    with ThreadPoolExecutor(4) as pool:
        list(pool.map(lambda _: store_observations(member, POTASSIUM), range(4)))

    assert get_value_texts(member, "potassium") == ["6.0"]


def test_correction_replaces_the_earlier_value(member):
    store_observations(member, POTASSIUM)

    store_observations(member, CORRECTION)

    (result,) = get_history(member, "potassium")["results"]
    assert (result["valueText"], result["flag"], result["status"]) == ("5.0", "normal", "corrected")


def test_original_delivered_after_its_correction_stays_hidden(member):
    store_observations(member, CORRECTION)

    store_observations(member, POTASSIUM)

    assert get_value_texts(member, "potassium") == ["5.0"]


def test_second_correction_can_restore_an_earlier_value(member):
    for value in (5.0, 4.5, 5.0):
        store_observations(member, replace(CORRECTION, value=value))

    assert get_value_texts(member, "potassium") == ["5.0"]


def test_correction_of_the_date_moves_the_result_to_another_draw(member):
    store_observations(member, POTASSIUM)

    store_observations(member, replace(CORRECTION, collected_on=FEBRUARY))

    assert [draw["collectedOn"] for draw in member.get("/results").json["items"]] == ["2026-02-05"]


def test_correction_with_a_reused_identifier_replaces_only_its_own_draw(member):
    store_observations(member, replace(POTASSIUM, value=4.1, collected_on=JANUARY))
    store_observations(member, POTASSIUM)

    store_observations(member, replace(CORRECTION, collected_on=JANUARY))

    assert get_value_texts(member, "potassium") == ["5.0", "6.0"]


def test_correction_from_another_lab_replaces_nothing(member):
    store_observations(member, POTASSIUM)

    store_observations(member, CORRECTION, lab_name="Birch Lab")

    assert sorted(get_value_texts(member, "potassium")) == ["5.0", "6.0"]


def test_imported_correction_cannot_replace_a_delivered_result(member):
    store_observations(member, POTASSIUM)

    store_observations(member, CORRECTION, source=ReportSource.IMPORT)

    assert "6.0" in get_value_texts(member, "potassium")


def test_final_result_replaces_the_preliminary_one(member):
    store_observations(member, replace(POTASSIUM, status=ResultStatus.PRELIMINARY))

    store_observations(member, POTASSIUM)

    assert [item["status"] for item in get_history(member, "potassium")["results"]] == ["final"]


def test_cancellation_retracts_the_result(member):
    store_observations(member, POTASSIUM)

    store_observations(member, replace(POTASSIUM, value=None, status=ResultStatus.CANCELLED))

    assert member.get("/results").json["items"] == []


def test_delivery_replaces_the_imported_copy_of_the_same_value(member):
    store_observations(member, POTASSIUM, source=ReportSource.IMPORT)

    store_observations(member, POTASSIUM)

    assert [item["source"] for item in get_history(member, "potassium")["results"]] == ["lab"]


def test_import_of_a_delivered_value_is_a_duplicate(member):
    store_observations(member, POTASSIUM)

    stored = store_observations(
        member, build_observation("potassium", 6), source=ReportSource.IMPORT
    )

    assert stored.is_duplicate


def test_correction_recomputes_the_calculated_marker(member):
    hdl = build_observation("hdl_cholesterol", 50, identifier="hdl")
    store_observations(member, build_observation("total_cholesterol", 200), hdl)

    store_observations(member, replace(hdl, value=70, status=ResultStatus.CORRECTED))

    assert get_value_texts(member, "non_hdl_cholesterol") == ["130"]


def test_marker_reported_by_the_lab_is_not_calculated(member):
    store_observations(member, build_observation("creatinine", 0.8), build_observation("egfr", 88))

    assert [item["source"] for item in get_history(member, "egfr")["results"]] == ["lab"]


def test_calculated_marker_is_labelled(member):
    store_observations(member, build_observation("creatinine", 0.8))

    assert get_draw_results(member)["egfr"]["source"] == "calculated"


@pytest.mark.parametrize(
    ("collected_on", "expected_code"),
    [(None, "missing_collection_date"), (get_past_date(-5), "future_collection_date")],
)
def test_report_with_an_unusable_date_is_refused(member, collected_on, expected_code):
    with pytest.raises(ApiError) as refusal:
        store_observations(member, replace(POTASSIUM, collected_on=collected_on))

    assert refusal.value.body.code == expected_code


def test_report_without_results_is_refused(member):
    with pytest.raises(ApiError, match="no result"):
        store_observations(member)


def test_signal_names_the_changed_markers_and_dates(member):
    calls = []

    def record_call(user_id, marker_codes, draw_dates, **_):
        calls.append((user_id, marker_codes, draw_dates))

    with results_changed.connected_to(record_call):
        store_observations(member, build_observation("creatinine", 0.8))

    assert calls == [(member.user_id, {"creatinine", "egfr"}, {MARCH})]
