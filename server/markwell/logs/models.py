"""Log entries, and the ids of deleted ones."""

from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from markwell.database import Model, UserId


class LogType(StrEnum):
    WORKOUT = "workout"
    SUPPLEMENT = "supplement"
    MEDICATION = "medication"
    MEAL = "meal"
    WEIGHT = "weight"
    SLEEP = "sleep"
    PEPTIDE = "peptide"


class LogEntry(Model):
    """The client chooses `id`, so it is unique per member only."""

    __tablename__ = "log_entries"
    __table_args__ = (Index(None, "user_id", "type", "at", "id"),)

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    type: Mapped[LogType]
    at: Mapped[datetime]
    payload: Mapped[dict[str, Any]]
    # The payload's chartable value, stored so that summaries do not read JSON.
    quantity: Mapped[float | None]
    edited_at: Mapped[datetime]
    photo_id: Mapped[UUID | None]
    # Null until the photo that `photo_id` announces is uploaded.
    photo_path: Mapped[str | None]


class LogTombstone(Model):
    """Keeps a delayed or replayed write from recreating a deleted entry."""

    __tablename__ = "log_tombstones"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    entry_id: Mapped[UUID] = mapped_column(primary_key=True)
