"""Bodies of the clinician's routes."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from markwell.check_ins.schemas import CheckInItem
from markwell.logs.history import LoggedSubstance, LogTotals
from markwell.pagination import PageQuery
from markwell.profiles.choices import SexAtBirth
from markwell.profiles.schemas import ProfileAnswers
from markwell.results.schemas import MarkerHistory
from markwell.reviews.drafts import Citation
from markwell.reviews.highlights import TextSegment
from markwell.reviews.models import ReviewItemType, ReviewSection
from markwell.schemas import ApiModel, LongText, RequestModel
from markwell.wearables.schemas import MetricAverage

DraftText = Annotated[str, StringConstraints(min_length=1, max_length=20_000)]


class QueueQuery(PageQuery):
    section: ReviewSection = ReviewSection.HELD


class QueueItem(ApiModel):
    id: UUID
    section: ReviewSection
    item_type: ReviewItemType
    sex_at_birth: SexAtBirth | None
    age: int | None
    hold_reasons: list[str]
    created_at: datetime
    waiting_minutes: int
    is_overdue: bool = Field(description="Waiting for 24 hours or more.")


class QueueCounts(ApiModel):
    urgent: int
    held: int
    follow_up: int


class QueuePage(ApiModel):
    items: list[QueueItem] = Field(description="Oldest first.")
    next_cursor: str | None
    counts: QueueCounts


class DraftSection(ApiModel):
    """Structured content that approval releases with the text, such as a day of a meal plan."""

    title: str
    lines: list[str]


class HighlightedDraft(ApiModel):
    earlier_turns: list[list[TextSegment]]
    question: list[TextSegment]
    text: list[TextSegment]
    reasoning: list[TextSegment]
    citations: list[Citation]
    sections: list[DraftSection]


class MemberRecord(ApiModel):
    email: str | None
    profile: ProfileAnswers
    labs: list[MarkerHistory] = Field(description="Cited markers first, then flagged ones.")
    wearables: list[MetricAverage] = Field(description="Means of the last 30 days.")
    logged_substances: list[LoggedSubstance] = Field(description="Of the last 90 days.")
    log_totals: LogTotals = Field(description="Of the last 30 days.")
    check_ins: list[CheckInItem] = Field(description="The most recent, newest first.")


class ReviewDetail(QueueItem):
    position: int = Field(description="In the item's section, starting at 1.")
    section_count: int
    draft: HighlightedDraft
    note: str | None = Field(description="For a follow-up, the note of the rejection.")
    is_note_for_member: bool
    member: MemberRecord


class DecisionRequest(RequestModel):
    decision: Literal["approved", "edited", "rejected", "closed"] = Field(
        description="An urgent alert takes `closed`, and a held draft one of the others."
    )
    text: DraftText | None = Field(default=None, description="Required for `edited` only.")
    note: LongText | None = Field(default=None, description="Required to reject or close.")
    is_note_for_member: bool = False


class FollowUpRequest(RequestModel):
    reply: LongText | None = Field(description="Null closes the follow-up without a reply.")


class DecisionReceipt(ApiModel):
    next_review_id: UUID | None = Field(
        description="The oldest urgent alert, else the oldest item of the same section."
    )
