"""Response bodies of vitality age, and the stored form of an input."""

from datetime import date
from uuid import UUID

from pydantic import Field

from markwell.integrations.wearables.protocol import Provider
from markwell.schemas import ApiModel
from markwell.vitality.formula import InputName
from markwell.vitality.models import VitalityStatus
from markwell.wearables.schemas import DerivedValue


class InputValue(ApiModel):
    """Sleep is in hours. A lab value is stored in the catalogue's unit."""

    name: InputName
    value: float
    years: float | None = None
    is_excluded: bool = False
    sources: list[Provider] = Field(default_factory=list)
    day_count: int | None = None
    result_id: UUID | None = None
    marker_code: str | None = None
    comparator: str | None = None
    collected_on: date | None = None


class InputDetail(InputValue):
    """`display_value` and `unit` give a lab value in the member's unit system."""

    display_value: str | None = None
    unit: str | None = None


class VitalitySummary(DerivedValue):
    status: VitalityStatus
    vitality_age: float | None
    chronological_age: float | None
    present_inputs: list[InputName]
    missing_inputs: list[InputName]
    needed_input_count: int


class HistoryPoint(ApiModel):
    day: date = Field(alias="date")
    vitality_age: float
    chronological_age: float


class VitalityDetail(VitalitySummary):
    inputs: list[InputDetail]
    excluded_inputs: list[InputName]
    history: list[HistoryPoint]
