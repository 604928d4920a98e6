"""A member's current membership period."""

from datetime import date
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from markwell.database import Model, UserId


class MembershipStatus(StrEnum):
    NONE = "none"
    ACTIVE = "active"
    GRACE = "grace"
    EXPIRED = "expired"
    CANCELLED = "cancelled"


class Membership(Model):
    """A member who never purchased has no row."""

    __tablename__ = "memberships"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    status: Mapped[MembershipStatus]
    period_end: Mapped[date]
