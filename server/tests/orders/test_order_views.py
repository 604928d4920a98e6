from datetime import UTC, datetime

import pytest

from markwell.orders.views import build_schedule
from tests.support.billing import HEART_PRODUCT_ID, book_draw, list_slot_ids, purchase_product
from tests.support.clients import record_queries

# 07:30 in Los Angeles on the morning when daylight saving time begins.
SLOT_AFTER_CLOCK_CHANGE = datetime(2027, 3, 14, 14, 30, tzinfo=UTC)


@pytest.fixture
def schedule():
    return build_schedule(SLOT_AFTER_CLOCK_CHANGE, "America/Los_Angeles", fasting_hours=10)


def test_slot_is_shown_in_the_site_time_zone(schedule):
    assert (schedule.local_slot.isoformat(), schedule.time_zone_name) == (
        "2027-03-14T07:30:00",
        "PDT",
    )


def test_fast_keeps_its_length_across_a_clock_change(schedule):
    assert schedule.local_fasting_start.isoformat() == "2027-03-13T20:30:00"


def test_reminder_is_at_7_pm_local_time_on_the_previous_day(schedule):
    assert schedule.reminder_at == datetime(2027, 3, 14, 3, tzinfo=UTC)


def test_order_without_a_fasting_panel_has_no_fasting_start(member):
    purchase_product(member, "markwell.addon.thyroid")

    assert book_draw(member, ["thyroid"]).json["schedule"]["localFastingStart"] is None


def test_availability_uses_the_site_time_zone_and_not_the_member_time_zone(member):
    days = member.get("/orders/availability?siteId=chelsea").json["days"]

    assert min(slot["localTime"] for day in days for slot in day["slots"]) == "07:00:00"


def test_availability_includes_every_page_of_the_lab_search(member):
    assert len(list_slot_ids(member)) > 100


@pytest.mark.parametrize("query", ["", "siteId=pearl&state=OR", "state=Ontario"])
def test_invalid_availability_query_is_refused(member, query):
    assert member.get(f"/orders/availability?{query}").status_code == 422


def test_site_list_leaves_out_mobile_units(member):
    site_ids = [site["id"] for site in member.get("/orders/sites").json["items"]]

    assert site_ids == ["zilker", "chelsea", "hawthorne", "pearl", "mission", "ballard"]


def test_lapsed_member_can_list_orders(create_user):
    assert create_user("lapsed").get("/orders").status_code == 200


def test_order_list_takes_two_queries(app, member, order):
    purchase_product(member, HEART_PRODUCT_ID)
    book_draw(member, ["heart"])

    with record_queries(app) as statements:
        member.get("/orders")

    assert len(statements) == 2


def test_home_shows_a_scheduled_order_before_the_pending_one(member):
    purchase_product(member, HEART_PRODUCT_ID)
    order = book_draw(member, ["heart"]).json

    assert member.get("/home").json["upcomingOrder"] == order
