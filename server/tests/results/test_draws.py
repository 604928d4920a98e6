from dataclasses import replace

import pytest

from markwell.results.models import ReportSource
from markwell.results.observations import LabRange, Observation, Specimen
from markwell.results.schemas import DrawDetail
from tests.results.reports import (
    FEBRUARY,
    JANUARY,
    MARCH,
    build_observation,
    get_draw_results,
    store_observations,
    store_values,
)

HIGH_LDL = build_observation("ldl_cholesterol", 128, lab_range=LabRange(high=100))
URINE_POTASSIUM = Observation(
    name="Potassium", value=400, raw_unit="mmol/L", specimen=Specimen.URINE, collected_on=MARCH
)


def list_draws(member, **query):
    return member.get("/results", query_string=query).json


def compare_draws(member, first, second):
    return member.get("/results/comparison", query_string={"first": first, "second": second})


def test_result_above_its_range_is_counted_in_the_badge(member):
    store_observations(member, HIGH_LDL, build_observation("sodium", 140))

    (draw,) = list_draws(member)["items"]

    assert (draw["outOfRangeCount"], draw["inRangeCount"], draw["resultCount"]) == (1, 1, 2)


def test_marker_back_in_range_counts_as_improved(member):
    store_values(member, "vitamin_d", {JANUARY: 19, MARCH: 41})

    assert [draw["improvedCount"] for draw in list_draws(member)["items"]] == [1, 0]


def test_reports_with_one_collection_date_form_one_draw(member):
    store_observations(member, HIGH_LDL, title="Baseline panel")
    store_observations(member, build_observation("homocysteine", 9), title="Heart")

    (draw,) = list_draws(member)["items"]

    assert (draw["title"], draw["resultCount"]) == ("Baseline panel + Heart", 2)


def test_cursor_continues_with_older_draws(member):
    store_values(member, "ferritin", {JANUARY: 40, FEBRUARY: 50, MARCH: 60})

    last_page = list_draws(member, limit=2, cursor=list_draws(member, limit=2)["nextCursor"])

    assert [draw["collectedOn"] for draw in last_page["items"]] == [str(JANUARY)]
    assert last_page["nextCursor"] is None


def test_malformed_cursor_is_refused(member):
    assert member.get("/results?cursor=soon").status_code == 422


def test_unknown_analytes_are_listed_last_under_other(member):
    store_observations(member, URINE_POTASSIUM, build_observation("sodium", 140), HIGH_LDL)

    draw = DrawDetail.model_validate(member.get(f"/results/draws/{MARCH}").json)

    assert [section.code for section in draw.sections] == ["heart", "electrolytes", "other"]


def test_urine_result_is_named_as_urine(member):
    store_observations(member, URINE_POTASSIUM)

    assert list(get_draw_results(member)) == ["Potassium (urine)"]


def test_draw_of_imports_only_is_labelled_imported(member):
    store_observations(member, HIGH_LDL, source=ReportSource.IMPORT)

    assert list_draws(member)["items"][0]["isImported"]


@pytest.mark.parametrize("collected_on", [JANUARY, "yesterday"])
def test_date_without_a_draw_is_not_found(member, collected_on):
    store_observations(member, HIGH_LDL)

    assert member.get(f"/results/draws/{collected_on}").status_code == 404


def test_another_member_cannot_read_the_draw(member, create_user):
    store_observations(member, HIGH_LDL)

    assert create_user().get(f"/results/draws/{MARCH}").status_code == 404


def test_lapsed_member_can_read_a_draw(create_user):
    member = create_user("lapsed")

    store_observations(member, HIGH_LDL)

    assert get_draw_results(member)["ldl_cholesterol"]["flag"] == "high"


def test_comparison_measures_change_between_the_chosen_draws(member):
    store_values(member, "ferritin", {JANUARY: 40, FEBRUARY: 90, MARCH: 60})

    (row,) = compare_draws(member, MARCH, JANUARY).json["sections"][0]["rows"]

    assert (row["earlier"]["valueText"], row["later"]["change"]["amountText"]) == ("40", "20")


def test_comparison_keeps_a_marker_that_only_one_draw_has(member):
    store_observations(member, replace(HIGH_LDL, collected_on=JANUARY), URINE_POTASSIUM)

    sections = compare_draws(member, JANUARY, MARCH).json["sections"]

    rows = [row for section in sections for row in section["rows"]]
    assert [(bool(row["earlier"]), bool(row["later"])) for row in rows] == [
        (True, False),
        (False, True),
    ]


def test_draw_cannot_be_compared_with_itself(member):
    assert compare_draws(member, MARCH, MARCH).status_code == 422


def test_biomarker_list_offers_the_display_unit_first(create_user):
    items = create_user("active", lab_unit_system="si").get("/results/biomarkers").json["items"]

    glucose = next(item for item in items if item["code"] == "glucose")

    assert glucose["units"][0]["label"] == "mmol/L"


def test_report_with_several_collection_dates_forms_a_draw_for_each(member):
    dates = [MARCH, FEBRUARY, JANUARY]

    store_observations(member, *(replace(HIGH_LDL, collected_on=date) for date in dates))

    assert [draw["collectedOn"] for draw in list_draws(member)["items"]] == list(map(str, dates))
