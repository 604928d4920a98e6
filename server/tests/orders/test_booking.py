from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from markwell.database import db
from markwell.orders.models import LabOrder, OrderStatus, Redemption
from tests.support.billing import (
    HEART_PRODUCT_ID,
    HOME_ADDRESS,
    book_draw,
    build_appointment,
    build_home_appointment,
    get_credit_count,
    get_membership,
    list_order_statuses,
    list_slot_ids,
    purchase_product,
)
from tests.support.clients import UserClient

BASELINE = {"panelIds": ["baseline"]}


def book_home_draw(member, **address_overrides):
    body = build_home_appointment(member, **address_overrides) | BASELINE
    return member.post("/orders", json=body)


def book_concurrently(app, members, slot_ids):
    bodies = [build_appointment(members[0], slotId=slot_id) | BASELINE for slot_id in slot_ids]
    clients = [UserClient(app, user.user_id, user.email, user.token) for user in members]
    with ThreadPoolExecutor(len(clients)) as pool:
        return list(
            pool.map(lambda client, body: client.post("/orders", json=body), clients, bodies)
        )


def test_home_booking_is_scheduled_with_the_entered_address(member):
    order = book_home_draw(member).json

    assert (order["status"], order["mode"], order["address"]) == ("scheduled", "home", HOME_ADDRESS)


def test_site_booking_stores_the_site(order):
    assert (order["site"]["name"], order["address"]) == ("Pearl District Lab", None)


def test_booking_the_baseline_schedules_the_pending_order(member):
    (pending_order,) = member.get("/orders").json["items"]

    assert book_draw(member).json["id"] == pending_order["id"]


def test_lab_receives_the_order_reference_and_the_home_address(member, lab):
    order = book_home_draw(member, unit="Apt 4").json

    service_request = lab.state.resources[f"ServiceRequest/{order['id']}"]
    assert service_request["identifier"][0]["value"] == order["reference"]
    assert service_request["contained"][0]["address"][0]["line"] == ["48 Alder Street", "Apt 4"]


def test_second_baseline_is_refused_with_the_renewal_date(member, order):
    response = book_draw(member)

    renewal_date = get_membership(member)["periodEnd"]
    assert response.status_code == 409
    assert response.json == {
        "code": "baseline_used",
        "message": f"Baseline already used; renews on {renewal_date}",
        "details": {"renewsOn": renewal_date},
    }


def test_20_concurrent_baseline_bookings_give_one_order_and_19_refusals(app, member, lab):
    responses = book_concurrently(app, [member] * 20, list_slot_ids(member)[-20:])

    refusals = [response.json["details"] for response in responses if response.status_code == 409]
    assert refusals == [{"renewsOn": get_membership(member)["periodEnd"]}] * 19
    assert list_order_statuses(member) == ["scheduled"]
    assert sum(name.startswith("ServiceRequest/") for name in lab.state.resources) == 1


def test_concurrent_bookings_of_one_slot_give_it_to_one_member(app, create_user):
    members = [create_user() for _ in range(4)]

    responses = book_concurrently(app, members, list_slot_ids(members[0])[-1:] * 4)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


def test_database_refuses_a_second_order_for_one_period(app, member, order):
    with app.app_context():
        purchase_id = db.session.scalar(select(Redemption.purchase_id))
        second_order = LabOrder(user_id=member.user_id, status=OrderStatus.SCHEDULED, panel_ids=[])
        db.session.add(second_order)
        db.session.flush()
        db.session.add(
            Redemption(purchase_id=purchase_id, order_id=second_order.id, user_id=member.user_id)
        )

        with pytest.raises(IntegrityError, match="pk_redemptions"):
            db.session.flush()


def test_booking_consumes_one_add_on_credit(member):
    purchase_product(member, HEART_PRODUCT_ID)
    purchase_product(member, HEART_PRODUCT_ID)

    book_draw(member, ["heart", "baseline", "heart"])

    assert get_credit_count(member) == 1


def test_add_on_booking_leaves_the_baseline_pending(member):
    purchase_product(member, HEART_PRODUCT_ID)

    book_draw(member, ["heart"])

    assert list_order_statuses(member) == ["scheduled", "pending"]


def test_unpurchased_add_on_is_refused(member):
    response = book_draw(member, ["baseline", "heart"])

    assert response.json["code"] == "add_on_not_purchased"


def test_taken_slot_consumes_nothing(member, create_user):
    slot_id = list_slot_ids(member)[-1]
    book_draw(create_user(), slotId=slot_id)

    response = book_draw(member, slotId=slot_id)

    assert response.json["code"] == "slot_taken"
    assert list_order_statuses(member) == ["pending"]


def test_lab_outage_consumes_nothing(member, lab):
    purchase_product(member, HEART_PRODUCT_ID)
    slot_id = list_slot_ids(member)[-1]
    lab.state.is_unavailable = True

    response = book_draw(member, ["baseline", "heart"], slotId=slot_id)

    assert (response.status_code, response.json["code"]) == (503, "lab_unavailable")
    assert (list_order_statuses(member), get_credit_count(member)) == (["pending"], 1)


def test_slot_of_another_site_is_refused(member):
    response = book_draw(member, slotId=list_slot_ids(member, siteId="chelsea")[-1])

    assert response.json["code"] == "slot_taken"


def test_slot_inside_the_minimum_notice_is_refused(member):
    slot_id = list_slot_ids(member)[0]
    slot_start = datetime.strptime(f"{slot_id}Z", "pearl.%Y%m%d%H%M%z").astimezone(UTC)

    with time_machine.travel(slot_start - timedelta(hours=2)):
        assert book_draw(member, slotId=slot_id).json["code"] == "slot_taken"


def test_home_visit_outside_the_service_area_is_refused(member):
    assert book_home_draw(member, state="Alaska").json["code"] == "home_visit_unavailable"


def test_unstorable_address_reserves_no_slot(member, lab):
    response = book_home_draw(member, street="48 Alder\x00Street")

    assert (response.status_code, lab.state.resources) == (422, {})


@pytest.mark.parametrize(
    "changes",
    [
        {"panelIds": []},
        {"panelIds": ["unknown"]},
        {"mode": "home"},
        {"address": HOME_ADDRESS},
        {"siteId": None},
        {"phone": "555"},
        {"slotId": "a,b"},
    ],
)
def test_invalid_booking_is_refused(member, changes):
    response = member.post("/orders", json=build_appointment(member) | BASELINE | changes)

    assert response.json["code"] == "validation_failed"


@pytest.mark.parametrize("scenario", ["lapsed", "onboarded"])
def test_member_without_access_cannot_book(create_user, scenario):
    response = book_draw(create_user(scenario), slotId="any")

    assert (response.status_code, response.json["code"]) == (403, "membership_lapsed")
