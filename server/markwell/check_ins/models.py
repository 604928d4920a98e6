"""Check-ins and keychain codes."""

import datetime

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from markwell.database import CreatedAt, Model, PrimaryKey, UserId
from markwell.safety.emergency_kinds import EmergencyKind, get_emergency_message


class CheckIn(Model):
    __tablename__ = "check_ins"
    __table_args__ = (UniqueConstraint("user_id", "date"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId]
    date: Mapped[datetime.date]
    energy: Mapped[int]
    mood: Mapped[int]
    sleep_quality: Mapped[int]
    symptoms: Mapped[list[str]]
    edited_at: Mapped[datetime.datetime]
    emergency_kind: Mapped[EmergencyKind | None]
    # The symptom text of the last alert, so that a replay or a rating edit alerts nobody again.
    alerted_text: Mapped[str | None]

    @property
    def urgent_message(self) -> str | None:
        return get_emergency_message(self.emergency_kind) if self.emergency_kind else None


class KeychainCode(Model):
    """A member's one valid code. It selects a screen and grants no access."""

    __tablename__ = "keychain_codes"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId] = mapped_column(unique=True)
    created_at: Mapped[CreatedAt]

    @property
    def url(self) -> str:
        return f"markwell://checkin/{self.id}"
