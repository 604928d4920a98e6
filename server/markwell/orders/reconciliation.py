"""Makes an order and the lab agree after a request whose outcome at the lab is unknown."""

import logging
from uuid import UUID

from markwell.clock import get_utc_now
from markwell.database import db
from markwell.integrations.lab import AlreadyDrawnError
from markwell.notifications.models import NotificationKind
from markwell.notifications.service import create_notification
from markwell.orders.appointments import set_appointment_details
from markwell.orders.availability import get_location
from markwell.orders.models import LabOrder, OrderStatus
from markwell.services import get_services

logger = logging.getLogger(__name__)


def reconcile_order(order_id: UUID) -> None:
    """The caller holds `lock_purchases`, and commits."""
    order = db.session.get(LabOrder, order_id)
    if order is None or order.status in (OrderStatus.PENDING, OrderStatus.CANCELLED):
        release_lab_slot(order_id)
    elif order.status is OrderStatus.SCHEDULED:
        _copy_lab_appointment(order)


def release_lab_slot(order_id: UUID) -> None:
    try:
        get_services().lab.cancel_draw(order_id)
    except AlreadyDrawnError:
        logger.warning("Order %s was drawn before its cancellation reached the lab.", order_id)


def _copy_lab_appointment(order: LabOrder) -> None:
    """A rescheduling cannot be undone, because the lab has released the earlier slot."""
    appointment = get_services().lab.find_appointment(order.id)
    if appointment is None:
        return
    address = appointment.patient.address
    location = get_location(appointment.location_id, address.state if address else None)
    set_appointment_details(order, location, appointment.patient)
    order.slot = appointment.starts_at
    if db.session.is_modified(order):
        order.scheduled_at = get_utc_now()
        create_notification(order.user_id, NotificationKind.ORDER_UPDATED, order.id)
