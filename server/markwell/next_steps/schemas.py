"""Bodies of the next step routes."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from markwell.next_steps.models import StepCategory
from markwell.next_steps.planning import MAX_STEP_COUNT
from markwell.pagination import PageQuery
from markwell.reviews.drafts import Citation
from markwell.reviews.member_notes import ClinicianNote
from markwell.schemas import ApiModel, RequestModel

VisibleState = Literal["released", "done", "dismissed"]


class NextStepItem(ApiModel):
    id: UUID
    state: VisibleState
    category: StepCategory
    title: str
    text: str
    citation: Citation
    is_reviewed: bool = Field(description="A clinician approved or edited the step.")
    clinician_note: str | None
    state_changed_at: datetime
    read_at: datetime | None
    superseded_at: datetime | None = Field(description="A superseded step cannot be reopened.")


class NextStepList(ApiModel):
    items: list[NextStepItem] = Field(description="The open steps, the highest priority first.")
    held_count: int
    status: Literal["ready", "preparing", "blocked", "no_results"]
    follow_ups: list[ClinicianNote] = Field(description="One for each recently rejected step.")


class StepHistoryQuery(PageQuery):
    state: Literal["done", "dismissed"]


class StepHistoryPage(ApiModel):
    items: list[NextStepItem]
    next_cursor: str | None


class StepStateChange(RequestModel):
    state: VisibleState


class ReadSteps(RequestModel):
    ids: list[UUID] = Field(max_length=MAX_STEP_COUNT)


class HomeNextSteps(ApiModel):
    unread: list[NextStepItem]
    open_count: int
