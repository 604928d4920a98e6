"""Tells the lab about cancellations that were made without waiting for it."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from markwell.database import db
from markwell.integrations.lab import AlreadyDrawnError
from markwell.jobs import enqueue_job, register_job, register_periodic_job
from markwell.orders.models import LabOrder
from markwell.services import get_services

logger = logging.getLogger(__name__)


@register_job
def send_lab_cancellation(order_id: UUID) -> None:
    order = db.session.get(LabOrder, order_id)
    if order is None or not order.needs_lab_cancellation:
        return
    try:
        get_services().lab.cancel_draw(order.id)
    except AlreadyDrawnError:
        logger.warning("Order %s was drawn before its cancellation reached the lab.", order.id)
    order.needs_lab_cancellation = False
    db.session.commit()


@register_periodic_job(timedelta(minutes=5))
def retry_lab_cancellations() -> None:
    for order_id in db.session.scalars(select(LabOrder.id).where(LabOrder.needs_lab_cancellation)):
        enqueue_job(send_lab_cancellation, order_id)
    db.session.commit()
