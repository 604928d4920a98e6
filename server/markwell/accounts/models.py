"""The unfinished work of an account deletion. These rows outlive the user's, so no foreign keys."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from markwell.database import CreatedAt, Model, PrimaryKey


class Erasure(Model):
    """Exists from the deletion request until the last sweep of the member's directory."""

    __tablename__ = "erasures"

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    requested_at: Mapped[CreatedAt]
    rows_erased_at: Mapped[datetime | None]


class CancellationKind(StrEnum):
    APPLE_TOKEN = "apple_token"
    PLAY_RENEWAL = "play_renewal"
    LAB_DRAW = "lab_draw"


class PendingCancellation(Model):
    """A call that an outside service has yet to accept. It has no user id and no health data."""

    __tablename__ = "pending_cancellations"

    id: Mapped[PrimaryKey]
    kind: Mapped[CancellationKind]
    # An Apple refresh token, a Google Play purchase token or an order id.
    encrypted_reference: Mapped[str]
    created_at: Mapped[CreatedAt]
