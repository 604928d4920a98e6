"""Cancellation by the member, by a refund and by account deletion."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, select

from markwell.clock import get_utc_now
from markwell.database import db
from markwell.jobs import enqueue_job
from markwell.memberships.models import Purchase
from markwell.memberships.periods import lock_purchases
from markwell.orders.credits import sync_pending_order
from markwell.orders.errors import OrderNotScheduledError, translate_lab_errors
from markwell.orders.lookup import get_member_order
from markwell.orders.models import LabOrder, OrderStatus, Redemption
from markwell.orders.tasks import send_lab_cancellation
from markwell.services import get_services


@translate_lab_errors()
def cancel_order(user_id: UUID, order_id: UUID) -> LabOrder:
    """Ask the lab first, so that credits return only for a specimen that was not collected."""
    lock_purchases(user_id)
    order = get_member_order(user_id, order_id)
    if order.status is OrderStatus.CANCELLED:
        return order
    if order.status is not OrderStatus.SCHEDULED:
        raise OrderNotScheduledError
    get_services().lab.cancel_draw(order.id)
    mark_order_cancelled(order)
    sync_pending_order(user_id)
    db.session.commit()
    return order


def cancel_open_orders(user_id: UUID) -> None:
    """Cancel pending and scheduled orders in the caller's transaction. A job informs the lab."""
    lock_purchases(user_id)
    is_open = LabOrder.status.in_([OrderStatus.PENDING, OrderStatus.SCHEDULED])
    _cancel_orders(user_id, is_open)


def cancel_refunded_orders(user_id: UUID) -> None:
    """Cancel scheduled orders that a refunded purchase paid for. Their other credits return."""
    refunded_order_ids = (
        select(Redemption.order_id)
        .join(Purchase)
        .where(Purchase.user_id == user_id, Purchase.refunded_at.is_not(None))
    )
    is_scheduled = LabOrder.status == OrderStatus.SCHEDULED
    _cancel_orders(user_id, is_scheduled & LabOrder.id.in_(refunded_order_ids))


def mark_order_cancelled(order: LabOrder) -> None:
    """Set the status and return the order's credits."""
    order.status = OrderStatus.CANCELLED
    order.cancelled_at = get_utc_now()
    db.session.execute(delete(Redemption).filter_by(order_id=order.id))


def _cancel_orders(user_id: UUID, condition: ColumnElement[bool]) -> None:
    statement = select(LabOrder).where(LabOrder.user_id == user_id, condition)
    for order in db.session.scalars(statement).all():
        if order.status is OrderStatus.SCHEDULED:
            order.needs_lab_cancellation = True
            enqueue_job(send_lab_cancellation, order.id)
        mark_order_cancelled(order)
