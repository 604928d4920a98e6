"""Lab orders, and the purchases that pay for them."""

import secrets
from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from markwell.database import CreatedAt, Model, PrimaryKey, UserId

# Without 0, 1, I, L, O and U, which are misread on a tube label.
REFERENCE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTVWXYZ"
REFERENCE_LENGTH = 10


def generate_order_reference() -> str:
    return "MW-" + "".join(secrets.choice(REFERENCE_ALPHABET) for _ in range(REFERENCE_LENGTH))


class OrderStatus(StrEnum):
    PENDING = "pending"
    SCHEDULED = "scheduled"
    DRAWN = "drawn"
    RESULTED = "resulted"
    CANCELLED = "cancelled"


class DrawMode(StrEnum):
    SITE = "site"
    HOME = "home"


class LabOrder(Model):
    __tablename__ = "lab_orders"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(
            "uq_lab_orders_pending",
            "user_id",
            unique=True,
            postgresql_where=text("status = 'pending'"),
        ),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId]
    reference: Mapped[str] = mapped_column(unique=True, default=generate_order_reference)
    status: Mapped[OrderStatus]
    panel_ids: Mapped[list[str]]

    # These columns are null while the order is pending.
    mode: Mapped[DrawMode | None]
    site: Mapped[dict[str, Any] | None]
    address: Mapped[dict[str, Any] | None]
    phone: Mapped[str | None]
    # What the lab was given, and will report. The profile's date can change after the booking.
    patient_dob: Mapped[date | None]
    slot: Mapped[datetime | None]
    time_zone: Mapped[str | None]

    created_at: Mapped[CreatedAt]
    scheduled_at: Mapped[datetime | None]
    drawn_at: Mapped[datetime | None]
    resulted_at: Mapped[datetime | None]
    cancelled_at: Mapped[datetime | None]
    needs_lab_cancellation: Mapped[bool] = mapped_column(default=False)


class Redemption(Model):
    """The primary key lets a purchase pay for one order only: one baseline per period."""

    __tablename__ = "redemptions"

    purchase_id: Mapped[UUID] = mapped_column(
        ForeignKey("purchases.id", ondelete="CASCADE"), primary_key=True
    )
    order_id: Mapped[UUID] = mapped_column(
        ForeignKey("lab_orders.id", ondelete="CASCADE"), index=True
    )
    user_id: Mapped[UserId] = mapped_column(index=True)


class BookingAttempt(Model):
    """A booking or rescheduling that the lab may have accepted without our recording it.

    The order may never have been stored and the user may be erased, so there are no foreign keys.
    """

    __tablename__ = "booking_attempts"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID]
    order_id: Mapped[UUID]
    created_at: Mapped[CreatedAt]
