"""Sends the lab late cancellations, and reconciles bookings whose outcome is unknown."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from markwell.clock import get_utc_now
from markwell.database import db
from markwell.jobs import enqueue_job, register_job, register_periodic_job
from markwell.memberships.periods import lock_purchases
from markwell.orders.models import BookingAttempt, LabOrder
from markwell.orders.reconciliation import reconcile_order, release_lab_slot

# The lab can still apply a request after our timeout.
RECONCILIATION_DELAY = timedelta(minutes=2)


@register_job
def send_lab_cancellation(order_id: UUID) -> None:
    order = db.session.get(LabOrder, order_id)
    if order is None or not order.needs_lab_cancellation:
        return
    release_lab_slot(order.id)
    order.needs_lab_cancellation = False
    db.session.commit()


@register_periodic_job(timedelta(minutes=5))
def retry_lab_cancellations() -> None:
    for order_id in db.session.scalars(select(LabOrder.id).where(LabOrder.needs_lab_cancellation)):
        enqueue_job(send_lab_cancellation, order_id)
    db.session.commit()


@register_job
def reconcile_booking(attempt_id: UUID) -> None:
    attempt = db.session.get(BookingAttempt, attempt_id)
    if attempt is None:
        return
    lock_purchases(attempt.user_id)
    reconcile_order(attempt.order_id)
    db.session.execute(delete(BookingAttempt).filter_by(id=attempt_id))
    db.session.commit()


@register_periodic_job(timedelta(minutes=1))
def reconcile_bookings() -> None:
    is_due = BookingAttempt.created_at < get_utc_now() - RECONCILIATION_DELAY
    for attempt_id in db.session.scalars(select(BookingAttempt.id).where(is_due)):
        enqueue_job(reconcile_booking, attempt_id)
    db.session.commit()
