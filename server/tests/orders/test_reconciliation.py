"""Bookings that the lab accepts although the request fails."""

from datetime import datetime
from unittest.mock import Mock
from uuid import uuid4

import pytest
from sqlalchemy import select
from sqlalchemy.exc import OperationalError

from markwell.database import db
from markwell.integrations.lab import LabUnavailableError
from markwell.orders import booking
from markwell.orders.models import BookingAttempt
from markwell.orders.tasks import reconcile_bookings
from tests.support.billing import (
    HEART_PRODUCT_ID,
    HOME_ADDRESS,
    book_draw,
    build_appointment,
    build_home_appointment,
    list_order_statuses,
    list_slot_ids,
    purchase_product,
)
from tests.support.clock import run_periodic_job
from tests.support.member_data import delete_account

LOST_RESPONSE = LabUnavailableError("The FHIR request failed with ReadTimeout")
LOST_DATABASE = OperationalError("COMMIT", None, ConnectionError())


@pytest.fixture
def fail_next_booking(services, monkeypatch):
    """Return a function that makes the next booking raise `error` once the lab has accepted it."""
    schedule_draw = services.lab.schedule_draw

    def replace_method(error=LOST_RESPONSE):
        def schedule_and_raise(*arguments):
            monkeypatch.setattr(services.lab, "schedule_draw", schedule_draw)
            schedule_draw(*arguments)
            raise error

        monkeypatch.setattr(services.lab, "schedule_draw", schedule_and_raise)

    return replace_method


def run_reconciliation(app, minutes=3):
    run_periodic_job(app, reconcile_bookings, minutes=minutes)


def list_busy_slot_ids(lab):
    resources = lab.state.resources.values()
    return [resource["id"] for resource in resources if resource["status"] == "busy"]


def list_attempts(app):
    with app.app_context():
        return db.session.scalars(select(BookingAttempt)).all()


def list_notification_kinds(member):
    return [item["kind"] for item in member.get("/notifications").json["items"]]


@pytest.mark.parametrize("error", [LOST_RESPONSE, LOST_DATABASE])
@pytest.mark.parametrize("panel_id", ["baseline", "heart"])
def test_slot_of_a_failed_booking_is_released(app, member, lab, fail_next_booking, panel_id, error):
    purchase_product(member, HEART_PRODUCT_ID)
    fail_next_booking(error)
    assert book_draw(member, [panel_id]).status_code == 503

    run_reconciliation(app)

    assert list_busy_slot_ids(lab) == []


def test_recent_attempt_waits_for_the_lab_to_finish_it(app, member, fail_next_booking):
    fail_next_booking()
    book_draw(member)

    run_reconciliation(app, minutes=1)

    assert len(list_attempts(app)) == 1


@pytest.mark.parametrize("panel_id", ["baseline", "heart"])
def test_repeated_booking_keeps_only_its_own_slot(app, member, lab, fail_next_booking, panel_id):
    purchase_product(member, HEART_PRODUCT_ID)
    *_, failed_slot_id, booked_slot_id = list_slot_ids(member)
    fail_next_booking()
    book_draw(member, [panel_id], slotId=failed_slot_id)
    book_draw(member, [panel_id], slotId=booked_slot_id)

    run_reconciliation(app)

    assert list_busy_slot_ids(lab) == [booked_slot_id]


def test_released_slot_can_be_booked_again(app, member, fail_next_booking):
    slot_id = list_slot_ids(member)[-1]
    fail_next_booking()
    book_draw(member, slotId=slot_id)
    run_reconciliation(app)

    assert book_draw(member, slotId=slot_id).status_code == 201


def test_slot_is_released_after_a_lab_outage(app, member, lab, fail_next_booking):
    fail_next_booking()
    book_draw(member)
    lab.state.is_unavailable = True
    with pytest.raises(LabUnavailableError):
        run_reconciliation(app)
    lab.state.is_unavailable = False

    run_reconciliation(app)

    assert (list_busy_slot_ids(lab), list_attempts(app)) == ([], [])


def test_slot_is_released_after_the_account_is_erased(
    app, member, lab, fail_next_booking, run_jobs
):
    fail_next_booking()
    book_draw(member)
    delete_account(member)
    run_jobs()

    run_reconciliation(app)

    assert list_busy_slot_ids(lab) == []


def test_failed_rescheduling_takes_the_appointment_that_the_lab_holds(
    app, member, order, lab, fail_next_booking
):
    fail_next_booking()
    member.put(f"/orders/{order['id']}/appointment", json=build_home_appointment(member))

    run_reconciliation(app)

    moved_order = member.get(f"/orders/{order['id']}").json
    lab_time = lab.state.resources[f"ServiceRequest/{order['id']}"]["occurrenceDateTime"]
    assert (moved_order["site"], moved_order["address"]) == (None, HOME_ADDRESS)
    assert datetime.fromisoformat(moved_order["slot"]) == datetime.fromisoformat(lab_time)


def test_member_is_told_of_a_reconciled_appointment(app, member, order, fail_next_booking):
    fail_next_booking()
    member.put(f"/orders/{order['id']}/appointment", json=build_appointment(member))

    run_reconciliation(app)

    assert list_notification_kinds(member) == ["order_updated"]


def test_refused_rescheduling_changes_nothing(app, member, order):
    appointment = build_appointment(member, slotId="taken")
    member.put(f"/orders/{order['id']}/appointment", json=appointment)

    run_reconciliation(app)

    assert member.get(f"/orders/{order['id']}").json == order
    assert list_notification_kinds(member) == []


def test_confirmed_booking_leaves_no_attempt(app, order):
    assert list_attempts(app) == []


def test_booking_is_refused_if_the_pending_order_changes_after_its_attempt(member, monkeypatch):
    monkeypatch.setattr(booking, "_choose_order_id", Mock(return_value=uuid4()))

    assert book_draw(member).json["code"] == "order_changed"
    assert list_order_statuses(member) == ["pending"]
