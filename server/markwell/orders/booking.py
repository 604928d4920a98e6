"""Booking and rescheduling. No order changes until the lab has reserved the slot."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID, uuid4

from markwell.auth.principal import Principal
from markwell.clock import get_utc_now
from markwell.database import db
from markwell.errors import ApiError, InvalidFieldsError
from markwell.integrations.lab_resources import LabPatient, Requisition
from markwell.memberships.catalogue import BASELINE_PANEL_ID, get_panels_by_id
from markwell.memberships.models import Purchase
from markwell.memberships.periods import list_purchases, lock_purchases
from markwell.orders.appointments import build_home_address, set_appointment_details
from markwell.orders.availability import get_earliest_start, get_location
from markwell.orders.credits import filter_credits
from markwell.orders.errors import OrderNotScheduledError, translate_lab_errors
from markwell.orders.lookup import find_pending_order, get_member_order
from markwell.orders.models import BookingAttempt, LabOrder, OrderStatus, Redemption
from markwell.orders.schemas import AppointmentRequest, BookingRequest
from markwell.profiles.models import Profile
from markwell.services import get_services


def book_draw(principal: Principal, request: BookingRequest) -> LabOrder:
    user_id = principal.user_id
    panel_ids = _sort_panel_ids(request.panel_ids)
    order_id = _choose_order_id(user_id, panel_ids)
    with _attempt_booking(user_id, order_id):
        credits = _select_credits(principal, panel_ids)
        order = _find_order_to_schedule(user_id, panel_ids) or LabOrder(
            id=order_id, user_id=user_id
        )
        if order.id != order_id:
            raise ApiError(409, "order_changed", "The pending order was replaced. Retry.")
        order.status = OrderStatus.SCHEDULED
        order.panel_ids = panel_ids
        db.session.add(order)
        db.session.flush()
        db.session.add_all(
            Redemption(purchase_id=credit.id, order_id=order.id, user_id=user_id)
            for credit in credits
        )
        _reserve_appointment(order, request)
    return order


def reschedule_draw(user_id: UUID, order_id: UUID, request: AppointmentRequest) -> LabOrder:
    order = get_member_order(user_id, order_id)
    with _attempt_booking(user_id, order_id):
        if order.status is not OrderStatus.SCHEDULED:
            raise OrderNotScheduledError
        _reserve_appointment(order, request)
    return order


@contextmanager
def _attempt_booking(user_id: UUID, order_id: UUID) -> Iterator[None]:
    """Run the block under `lock_purchases` and commit it.

    Any failure, a crash included, leaves a `BookingAttempt` for `reconcile_bookings`.
    """
    attempt = BookingAttempt(user_id=user_id, order_id=order_id)
    db.session.add(attempt)
    db.session.commit()
    lock_purchases(user_id)
    # Rows that were read before the lock may have changed.
    db.session.expire_all()
    yield
    db.session.delete(attempt)
    db.session.commit()


def _find_order_to_schedule(user_id: UUID, panel_ids: list[str]) -> LabOrder | None:
    return find_pending_order(user_id) if BASELINE_PANEL_ID in panel_ids else None


def _choose_order_id(user_id: UUID, panel_ids: list[str]) -> UUID:
    order = _find_order_to_schedule(user_id, panel_ids)
    return order.id if order else uuid4()


def _sort_panel_ids(panel_ids: list[str]) -> list[str]:
    """Return the distinct ids in catalogue order."""
    panels_by_id = get_panels_by_id()
    if not panels_by_id.keys() >= set(panel_ids):
        raise InvalidFieldsError({"panelIds": ["Contains an id that is not in the catalogue."]})
    return [panel_id for panel_id in panels_by_id if panel_id in panel_ids]


def _select_credits(principal: Principal, panel_ids: list[str]) -> list[Purchase]:
    credits = filter_credits(list_purchases(principal.user_id))
    credits_by_panel_id = {credit.panel_id: credit for credit in credits}
    unpaid_ids = [panel_id for panel_id in panel_ids if panel_id not in credits_by_panel_id]
    if BASELINE_PANEL_ID in unpaid_ids:
        message = f"Baseline already used; renews on {principal.period_end}"
        raise ApiError(409, "baseline_used", message, {"renewsOn": principal.period_end})
    if unpaid_ids:
        message = f"No unused purchase covers {', '.join(unpaid_ids)}."
        raise ApiError(409, "add_on_not_purchased", message, {"panelIds": unpaid_ids})
    return [credits_by_panel_id[panel_id] for panel_id in panel_ids]


@translate_lab_errors()
def _reserve_appointment(order: LabOrder, request: AppointmentRequest) -> None:
    address = request.address
    location = get_location(request.site_id, address.state if address else None)
    patient = _build_patient(order.user_id, request)
    set_appointment_details(order, location, patient)
    order.scheduled_at = get_utc_now()
    # A value that the database refuses must fail before the lab reserves the slot.
    db.session.flush()
    requisition = Requisition(
        order_id=order.id,
        reference=order.reference,
        patient=patient,
        panel_ids=order.panel_ids,
        location_id=location.id,
        slot_id=request.slot_id,
    )
    order.slot = get_services().lab.schedule_draw(requisition, get_earliest_start()).starts_at


def _build_patient(user_id: UUID, request: AppointmentRequest) -> LabPatient:
    profile = db.session.get_one(Profile, user_id)
    if not (profile.first_name and profile.dob and profile.sex_at_birth):
        raise ApiError(403, "onboarding_required", "The lab needs firstName, dob and sexAtBirth.")
    return LabPatient(
        identifier=profile.patient_identifier,
        first_name=profile.first_name,
        date_of_birth=profile.dob,
        sex=profile.sex_at_birth,
        phone=request.phone,
        address=build_home_address(request.address) if request.address else None,
    )
