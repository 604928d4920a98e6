"""Bodies of the check-in routes."""

import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from markwell.logs.schemas import ClientTime
from markwell.schemas import ApiModel, RequestModel

Rating = Annotated[int, Field(ge=1, le=5, strict=True)]
Symptom = Annotated[str, StringConstraints(min_length=1, max_length=500)]


class CheckInWrite(RequestModel):
    date: datetime.date = Field(description="The member's local date when the form was filled.")
    energy: Rating
    mood: Rating
    sleep_quality: Rating
    symptoms: list[Symptom] = Field(default=[], max_length=20)
    edited_at: ClientTime = Field(description="A write no later than the stored one is ignored.")


class CheckInItem(ApiModel):
    id: UUID
    date: datetime.date
    energy: int
    mood: int
    sleep_quality: int
    symptoms: list[str]
    edited_at: datetime.datetime
    urgent_message: str | None = Field(description="Fixed text, if the symptoms are an emergency.")


class CheckInPageQuery(RequestModel):
    cursor: datetime.date | None = None
    limit: int = Field(default=30, ge=1, le=100)


class CheckInPage(ApiModel):
    items: list[CheckInItem]
    next_cursor: datetime.date | None


class CheckInAverages(ApiModel):
    day_count: int
    energy: float
    mood: float
    sleep_quality: float


class KeychainCodeItem(ApiModel):
    id: UUID
    url: str
    created_at: datetime.datetime


class KeychainCodeState(ApiModel):
    code: KeychainCodeItem | None
