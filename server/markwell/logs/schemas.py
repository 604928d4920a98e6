"""Bodies of the log routes."""

from datetime import UTC, datetime, timedelta
from typing import Annotated, Literal
from uuid import UUID

from apiflask.fields import UploadFile
from pydantic import AfterValidator, AwareDatetime, Field, ValidationInfo, field_validator

from markwell.clock import get_utc_now
from markwell.logs.models import LogType
from markwell.logs.payloads import PAYLOAD_SCHEMAS, Payload
from markwell.pagination import PageQuery
from markwell.schemas import ApiModel, RequestModel

MIN_CLIENT_TIME = datetime(2000, 1, 1, tzinfo=UTC)
MAX_CLOCK_SKEW = timedelta(days=1)

LogCategory = Literal["workout", "supplement", "meal", "weight", "sleep", "peptide"]


def _validate_client_time(time: datetime) -> datetime:
    if not MIN_CLIENT_TIME <= time <= get_utc_now() + MAX_CLOCK_SKEW:
        raise ValueError("Must be between the year 2000 and one day from now.")
    return time.astimezone(UTC)


ClientTime = Annotated[AwareDatetime, AfterValidator(_validate_client_time)]


class TypedPayload(ApiModel):
    type: LogType
    payload: Payload

    @field_validator("payload", mode="before")
    @classmethod
    def validate_payload_for_type(cls, payload: object, info: ValidationInfo) -> Payload:
        if "type" not in info.data:
            raise ValueError("A payload needs a valid type.")
        return PAYLOAD_SCHEMAS[info.data["type"]].model_validate(payload)


class LogEntryWrite(TypedPayload, RequestModel):
    at: ClientTime
    edited_at: ClientTime = Field(description="A write no later than the stored one is ignored.")
    photo_id: UUID | None = Field(default=None, description="Meals only. The upload follows.")


class LogEntryItem(TypedPayload):
    id: UUID
    at: datetime
    edited_at: datetime
    photo_id: UUID | None


class CategoryQuery(RequestModel):
    category: LogCategory | None = Field(
        default=None, description="`supplement` includes medications. Omit it for all types."
    )


class LogPageQuery(CategoryQuery, PageQuery):
    pass


class LogPage(ApiModel):
    items: list[LogEntryItem]
    next_cursor: str | None


class LogPoint(ApiModel):
    id: UUID
    at: datetime
    quantity: float | None = Field(description="Minutes, kilograms, or 1 for a counted type.")


class LogSummary(ApiModel):
    """One point per entry, so that a client can merge its unsent changes by id."""

    points: list[LogPoint]


class PhotoUpload(ApiModel):
    file: UploadFile
