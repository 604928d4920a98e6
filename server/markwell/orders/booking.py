"""Booking and rescheduling. Nothing is committed until the lab has reserved the slot."""

from uuid import UUID

from markwell.auth.principal import Principal
from markwell.clock import get_utc_now
from markwell.database import db
from markwell.errors import ApiError, InvalidFieldsError
from markwell.integrations.lab_resources import HomeAddress, LabPatient, Requisition
from markwell.memberships.catalogue import BASELINE_PANEL_ID, get_panels_by_id
from markwell.memberships.models import Purchase
from markwell.memberships.periods import list_purchases, lock_purchases
from markwell.orders.availability import get_earliest_start, get_location
from markwell.orders.credits import filter_credits
from markwell.orders.errors import OrderNotScheduledError, translate_lab_errors
from markwell.orders.lookup import find_pending_order, get_member_order
from markwell.orders.models import LabOrder, OrderStatus, Redemption
from markwell.orders.schemas import Address, AppointmentRequest, BookingRequest, Site
from markwell.profiles.models import Profile
from markwell.services import get_services


def book_draw(principal: Principal, request: BookingRequest) -> LabOrder:
    user_id = principal.user_id
    panel_ids = _sort_panel_ids(request.panel_ids)
    lock_purchases(user_id)
    credits = _select_credits(principal, panel_ids)

    pending_order = find_pending_order(user_id) if BASELINE_PANEL_ID in panel_ids else None
    order = pending_order or LabOrder(user_id=user_id)
    order.status = OrderStatus.SCHEDULED
    order.panel_ids = panel_ids
    db.session.add(order)
    db.session.flush()
    db.session.add_all(
        Redemption(purchase_id=credit.id, order_id=order.id, user_id=user_id) for credit in credits
    )
    _reserve_appointment(order, request)
    db.session.commit()
    return order


def reschedule_draw(user_id: UUID, order_id: UUID, request: AppointmentRequest) -> LabOrder:
    lock_purchases(user_id)
    order = get_member_order(user_id, order_id)
    if order.status is not OrderStatus.SCHEDULED:
        raise OrderNotScheduledError
    _reserve_appointment(order, request)
    db.session.commit()
    return order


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
    order.mode = request.mode
    order.site = None if address else Site.model_validate(location).model_dump()
    order.address = address.model_dump() if address else None
    order.phone = request.phone
    patient = _build_patient(order.user_id, request)
    order.patient_dob = patient.date_of_birth
    order.time_zone = location.time_zone.key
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
        address=_build_home_address(request.address) if request.address else None,
    )


def _build_home_address(address: Address) -> HomeAddress:
    lines = [line for line in (address.street, address.unit) if line]
    return HomeAddress(lines, address.city, address.state, address.postal_code)
