"""Generated output that waits for a clinician, and the data points that it cites."""

from datetime import date
from typing import Any, Literal
from uuid import UUID

from pydantic import Field

from markwell.schemas import ApiModel


class Citation(ApiModel):
    """A record of the member's, resolved by the server to its value, unit and date."""

    kind: Literal["result", "wearable", "check_in", "log", "vitality"]
    record_id: UUID | None = Field(default=None, description="Null for a mean over a period.")
    subject: str = Field(description="The marker code, metric name or log type.")
    label: str
    value: str
    unit: str
    measured_on: date
    period_days: int | None = None
    flag: Literal["low", "normal", "high"] | None = None


class Draft(ApiModel):
    """Everything that approval releases. The gate's spans index the string fields."""

    text: str
    reasoning: str = ""
    question: str = ""
    earlier_turns: list[str] = Field(default=[])
    citations: list[Citation] = Field(default=[])
    payload: dict[str, Any] = Field(default={}, description="Fields of the originating feature.")
