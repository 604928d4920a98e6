"""Finds an order by the member's id for it or by the lab's reference to it."""

from uuid import UUID

from sqlalchemy import select

from markwell.database import db
from markwell.errors import NotFoundError
from markwell.orders.models import LabOrder, OrderStatus


def get_member_order(user_id: UUID, order_id: UUID) -> LabOrder:
    order = db.session.scalar(select(LabOrder).filter_by(id=order_id, user_id=user_id))
    if order is None:
        raise NotFoundError("order")
    return order


def find_pending_order(user_id: UUID) -> LabOrder | None:
    statement = select(LabOrder).filter_by(user_id=user_id, status=OrderStatus.PENDING)
    return db.session.scalar(statement)


def find_order_by_reference(reference: str) -> LabOrder | None:
    """Accept "MW-...", the order's UUID, or "ServiceRequest/<UUID>"."""
    try:
        order_id = UUID(reference.removeprefix("ServiceRequest/"))
    except ValueError:
        return db.session.scalar(select(LabOrder).filter_by(reference=reference.strip().upper()))
    return db.session.get(LabOrder, order_id)
