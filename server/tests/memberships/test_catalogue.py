from datetime import timedelta

import pytest

from markwell.biomarkers.catalogue import find_biomarker
from markwell.memberships.catalogue import get_panels_by_id, list_add_ons
from markwell.orders.availability import MINIMUM_NOTICE
from markwell.profiles.choices import Area, Depth, SexAtBirth
from tests.support.billing import get_membership


def list_suggested_ids(depths_by_area, sex=SexAtBirth.FEMALE):
    return {panel.id for panel in list_add_ons() if panel.find_suggesting_area(depths_by_area, sex)}


def test_every_panel_marker_is_in_the_biomarker_catalogue():
    codes = {code for panel in get_panels_by_id().values() for code in panel.marker_codes}

    assert [code for code in codes if find_biomarker(code) is None] == []


def test_no_add_on_charges_for_a_baseline_marker():
    add_on_codes = {code for panel in list_add_ons() for code in panel.marker_codes}

    assert add_on_codes.isdisjoint(get_panels_by_id()["baseline"].marker_codes)


def test_minimum_notice_leaves_time_for_the_longest_fast():
    fasting_hours = max(panel.fasting_hours for panel in get_panels_by_id().values())

    assert timedelta(hours=fasting_hours) <= MINIMUM_NOTICE


@pytest.mark.parametrize("area", Area)
def test_every_focus_area_suggests_an_add_on_at_light_depth(area):
    assert list_suggested_ids({area: Depth.LIGHT})


@pytest.mark.parametrize(
    ("depth", "expected_ids"),
    [
        (Depth.LIGHT, {"longevity"}),
        (Depth.STANDARD, {"longevity", "heart"}),
        (Depth.DEEP, {"longevity", "heart", "metabolic", "nutrients"}),
    ],
)
def test_greater_depth_suggests_more_add_ons(depth, expected_ids):
    assert list_suggested_ids({Area.LONGEVITY: depth}) == expected_ids


def test_fertility_suggestion_follows_sex_at_birth():
    assert list_suggested_ids({Area.FERTILITY: Depth.LIGHT}, SexAtBirth.MALE) == {"testosterone"}


def test_overview_names_the_focus_area_that_suggests_an_add_on(buyer):
    setting = {"area": "sleep", "enabled": True, "depth": "light"}
    buyer.put("/profile/focus-areas", json={"items": [setting]})

    add_ons = get_membership(buyer)["addOns"]

    suggestions = {item["id"]: item["suggestedFor"] for item in add_ons if item["suggestedFor"]}
    assert suggestions == {"stress": "sleep"}
