"""Requested export archives."""

from datetime import datetime
from enum import StrEnum

from sqlalchemy import BigInteger, Index
from sqlalchemy.orm import Mapped, mapped_column

from markwell.database import CreatedAt, Model, PrimaryKey, UserId
from markwell.storage import build_member_path


class ExportStatus(StrEnum):
    PENDING = "pending"
    READY = "ready"
    FAILED = "failed"
    EXPIRED = "expired"


class Export(Model):
    __tablename__ = "exports"
    __table_args__ = (Index(None, "user_id", "created_at"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId]
    status: Mapped[ExportStatus] = mapped_column(default=ExportStatus.PENDING, index=True)
    created_at: Mapped[CreatedAt]
    attempt_count: Mapped[int] = mapped_column(default=0)
    # While a worker builds the archive, this is the end of its lease.
    next_attempt_at: Mapped[CreatedAt]
    size_bytes: Mapped[int | None] = mapped_column(BigInteger)
    expires_at: Mapped[datetime | None]

    @property
    def directory(self) -> str:
        return build_member_path(self.user_id, "exports", str(self.id))

    @property
    def path(self) -> str:
        """Differs per attempt, so a worker that outlives its lease overwrites nothing."""
        return f"{self.directory}/{self.attempt_count}.zip"
