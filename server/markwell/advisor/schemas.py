"""Bodies of the advisor's routes and socket events."""

from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field, field_validator

from markwell.advisor.models import Generator, MessageRole, MessageStatus, ReviewStatus
from markwell.biomarkers.catalogue import find_biomarker
from markwell.reviews.drafts import Citation
from markwell.schemas import ApiModel, RequestModel

# Text up to this length is checked for an emergency, although a question must be shorter.
MAX_SCREENED_LENGTH = 10_000


class MessageSend(RequestModel):
    """The payload of `message:send`. The app generates both ids, so a resend is idempotent."""

    client_id: UUID
    conversation_id: UUID = Field(default_factory=uuid4)
    text: str = Field(min_length=1, max_length=MAX_SCREENED_LENGTH, pattern=r"^[^\x00]*$")
    marker_code: str | None = None
    asks_clinician: bool = False

    @field_validator("marker_code")
    @classmethod
    def check_marker_code(cls, marker_code: str | None) -> str | None:
        if marker_code is not None and find_biomarker(marker_code) is None:
            raise ValueError("Not a marker code of the catalogue.")
        return marker_code


class MessageDelta(ApiModel):
    """The payload of `message:delta`. The texts of an answer's deltas concatenate to its text."""

    client_id: UUID
    conversation_id: UUID
    text: str


class MessageItem(ApiModel):
    """A message, and the payload of `message:done` and `message:held`."""

    id: UUID
    conversation_id: UUID
    client_id: UUID
    role: MessageRole
    text: str
    status: MessageStatus
    created_at: datetime
    marker_code: str | None
    asks_clinician: bool
    reasoning: str = Field(description="One step per line.")
    citations: list[Citation]
    review_status: ReviewStatus
    generator: Generator | None = Field(description="Null for a question or a fixed text.")
    offers_clinician: bool
    suggested_questions: list[str]
    clinician_note: str | None


class MessageReceipt(ApiModel):
    """The acknowledgement of an accepted `message:send`."""

    question: MessageItem
    answer: MessageItem


class MessagePage(ApiModel):
    items: list[MessageItem] = Field(description="Newest first.")
    next_cursor: str | None


class ConversationItem(ApiModel):
    id: UUID
    title: str
    started_at: datetime
    updated_at: datetime
    has_held_answer: bool


class ConversationPage(ApiModel):
    items: list[ConversationItem]
    next_cursor: str | None


class StarterQuery(RequestModel):
    marker_code: str | None = Field(default=None, max_length=80)


class StarterList(ApiModel):
    marker_name: str | None = Field(description="The name of the requested marker.")
    questions: list[str]


class MemoryFactItem(ApiModel):
    id: UUID
    fact: str
    created_at: datetime


class MemoryFactList(ApiModel):
    items: list[MemoryFactItem]
