"""Status changes that the lab reports. A status only moves forward, so repeats change nothing."""

from typing import Any, Literal

from pydantic import ValidationError

from markwell.clock import get_utc_now
from markwell.database import db
from markwell.errors import ApiError, NotFoundError
from markwell.memberships.periods import lock_purchases
from markwell.notifications.models import NotificationKind
from markwell.notifications.service import create_notification
from markwell.orders.cancellation import mark_order_cancelled
from markwell.orders.credits import sync_pending_order
from markwell.orders.lookup import find_order_by_reference
from markwell.orders.models import LabOrder, OrderStatus
from markwell.schemas import ApiModel, ShortText


class ServiceRequestUpdate(ApiModel):
    resource_type: Literal["ServiceRequest"]
    id: ShortText
    status: ShortText
    specimen: list[dict[str, Any]] | None = None


def apply_lab_update(body: bytes) -> None:
    """Apply a FHIR ServiceRequest: `specimen` means drawn, and `revoked` means cancelled."""
    try:
        update = ServiceRequestUpdate.model_validate_json(body)
    except ValidationError as error:
        raise ApiError(422, "invalid_resource", "The body is not a ServiceRequest.") from error
    order = find_order_by_reference(update.id)
    if order is None:
        raise NotFoundError("order")
    lock_purchases(order.user_id)
    db.session.refresh(order)
    # The lab also revokes a drawn order, when the specimen is unusable.
    if update.status == "revoked" and order.status in (OrderStatus.SCHEDULED, OrderStatus.DRAWN):
        mark_order_cancelled(order)
        sync_pending_order(order.user_id)
        create_notification(order.user_id, NotificationKind.ORDER_UPDATED, order.id)
    elif update.specimen and order.status is OrderStatus.SCHEDULED:
        order.status = OrderStatus.DRAWN
        order.drawn_at = get_utc_now()
        create_notification(order.user_id, NotificationKind.ORDER_UPDATED, order.id)
    db.session.commit()


def mark_order_resulted(order: LabOrder) -> None:
    """Record that results arrived, in the caller's transaction."""
    lock_purchases(order.user_id)
    db.session.refresh(order)
    if order.status in (OrderStatus.SCHEDULED, OrderStatus.DRAWN):
        order.status = OrderStatus.RESULTED
        order.resulted_at = get_utc_now()
