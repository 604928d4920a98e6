"""Reads orders and adds what the app displays: panel names, local times and preparation."""

from datetime import UTC, datetime, time, timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import bindparam, select

from markwell.auth.principal import Principal
from markwell.database import read_rows
from markwell.memberships.catalogue import get_panels_by_id
from markwell.orders.models import LabOrder, OrderStatus
from markwell.orders.schemas import Order, OrderPage, OrderPanel, Schedule
from markwell.pagination import PageQuery, fetch_page

REMINDER_TIME = time(19, 0)

_STORED_FIELDS = Order.model_fields.keys() & LabOrder.__table__.columns.keys()
_OPEN_ORDERS = (
    select(LabOrder.__table__)
    .where(LabOrder.user_id == bindparam("user_id"))
    .where(LabOrder.status != OrderStatus.RESULTED, LabOrder.status != OrderStatus.CANCELLED)
    .order_by(LabOrder.status != OrderStatus.SCHEDULED, LabOrder.slot.asc().nulls_last())
)


def list_orders(user_id: UUID, page: PageQuery) -> OrderPage:
    statement = select(*LabOrder.__table__.columns).where(LabOrder.user_id == user_id)
    rows, next_cursor = fetch_page(statement, page, LabOrder.created_at, LabOrder.id)
    return OrderPage(items=[describe_order(row) for row in rows], next_cursor=next_cursor)


def get_upcoming_order(principal: Principal) -> Order | None:
    """Return the next scheduled order, else one that awaits results, else the pending one."""
    for order in read_rows(_OPEN_ORDERS, user_id=principal.user_id):
        if order.status is not OrderStatus.PENDING or principal.has_access:
            return describe_order(order)
    return None


def describe_order(order: Any) -> Order:
    """`order` is a `LabOrder` or a row of its columns."""
    panels = [get_panels_by_id()[panel_id] for panel_id in order.panel_ids]
    fasting_hours = max(panel.fasting_hours for panel in panels)
    return Order(
        **{name: getattr(order, name) for name in _STORED_FIELDS},
        panels=[
            OrderPanel(id=panel.id, name=panel.name, marker_count=len(panel.marker_codes))
            for panel in panels
        ],
        schedule=order.slot and build_schedule(order.slot, order.time_zone, fasting_hours),
        fasting_hours=fasting_hours,
        preparation_notes=sorted({note for panel in panels for note in panel.preparation_notes}),
    )


def build_schedule(slot: datetime, time_zone_key: str, fasting_hours: int) -> Schedule:
    time_zone = ZoneInfo(time_zone_key)
    local_slot = slot.astimezone(time_zone)
    # Subtracted in UTC, so that the fast keeps its length across a daylight saving change.
    fasting_start = (slot.astimezone(UTC) - timedelta(hours=fasting_hours)).astimezone(time_zone)
    previous_day = local_slot.date() - timedelta(days=1)
    return Schedule(
        local_slot=local_slot.replace(tzinfo=None),
        time_zone_name=f"{local_slot:%Z}",
        local_fasting_start=fasting_start.replace(tzinfo=None) if fasting_hours else None,
        reminder_at=datetime.combine(previous_day, REMINDER_TIME, time_zone).astimezone(UTC),
    )
