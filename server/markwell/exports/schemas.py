"""Bodies of the export routes."""

from datetime import datetime
from uuid import UUID

from pydantic import Field

from markwell.exports.models import ExportStatus
from markwell.schemas import ApiModel


class ExportItem(ApiModel):
    id: UUID
    status: ExportStatus
    created_at: datetime
    size_bytes: int | None
    expires_at: datetime | None


class ExportOverview(ApiModel):
    latest: ExportItem | None = Field(description="Null until the first request.")
