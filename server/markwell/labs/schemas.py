"""Bodies of the webhook and the import routes."""

from datetime import date
from typing import Annotated, Self
from uuid import UUID

from apiflask.fields import UploadFile
from pydantic import AwareDatetime, Field, StringConstraints, field_validator, model_validator

from markwell.biomarkers.catalogue import find_biomarker
from markwell.labs.parsing.limits import (
    MAX_LOINC_CODE_COUNT,
    MAX_NAME_LENGTH,
    MAX_TEXT_LENGTH,
    MAX_UNIT_LENGTH,
)
from markwell.labs.parsing.numbers import MAX_MAGNITUDE
from markwell.labs.questions import Question
from markwell.labs.uploads import MAX_STORED_RESULT_COUNT
from markwell.results.flags import Flag
from markwell.results.observations import Comparator, ResultStatus, Specimen
from markwell.results.schemas import ImportedReportItem
from markwell.schemas import ApiModel, RequestModel

Name = Annotated[str, StringConstraints(min_length=1, max_length=MAX_NAME_LENGTH)]
ValueText = Annotated[str, StringConstraints(min_length=1, max_length=MAX_TEXT_LENGTH)]
UnitText = Annotated[str, StringConstraints(min_length=1, max_length=MAX_UNIT_LENGTH)]
LabNumber = Annotated[float, Field(gt=-MAX_MAGNITUDE, lt=MAX_MAGNITUDE)]


class StoredReportSummary(ApiModel):
    report_id: UUID
    is_duplicate: bool = Field(description="Every result was already stored.")
    result_count: int = Field(description="The number of results that were added.")


class ImportUpload(ApiModel):
    file: UploadFile


class ImportRange(RequestModel):
    low: LabNumber | None = None
    high: LabNumber | None = None
    is_low_inclusive: bool = True
    is_high_inclusive: bool = True


class ImportResult(RequestModel):
    """One result as reported. The app edits these fields and sends them back."""

    name: Name
    marker_code: Name | None = None
    loinc_codes: tuple[Name, ...] = Field(default=(), max_length=MAX_LOINC_CODE_COUNT)
    specimen: Specimen | None = None
    value: LabNumber | None = None
    comparator: Comparator | None = None
    text_value: ValueText | None = None
    raw_value: str = Field(default="", max_length=MAX_TEXT_LENGTH)
    raw_unit: UnitText | None = None
    ucum_unit: UnitText | None = None
    lab_range: ImportRange | None = None
    is_lab_critical: bool = False
    status: ResultStatus = ResultStatus.FINAL
    identifier: ValueText | None = None
    collected_on: date | None = None
    collected_at: AwareDatetime | None = None


class ConfirmedResult(ImportResult):
    collected_on: date

    @field_validator("marker_code")
    @classmethod
    def check_marker_code(cls, marker_code: str | None) -> str | None:
        if marker_code is not None and find_biomarker(marker_code) is None:
            raise ValueError("markerCode is not in the catalogue")
        return marker_code

    @model_validator(mode="after")
    def check_value(self) -> Self:
        if (self.value is None) == (self.text_value is None):
            raise ValueError("exactly one of value and textValue is required")
        return self


class ImportCorrection(RequestModel):
    lab_name: Name | None = None
    results: list[ConfirmedResult] = Field(min_length=1, max_length=MAX_STORED_RESULT_COUNT)


class ImportRequest(ImportCorrection):
    content_hash: str | None = Field(
        default=None, pattern="^[0-9a-f]{64}$", description="From the draft; null for manual entry."
    )
    file_name: Name | None = None


class MarkerSuggestion(ApiModel):
    code: str
    name: str


class DraftRow(ApiModel):
    result: ImportResult
    marker_name: str | None
    unit_label: str
    flag: Flag | None
    is_critical: bool
    questions: list[Question]
    value_options: tuple[float, ...]
    date_options: tuple[date, ...]
    marker_suggestions: list[MarkerSuggestion]


class ImportDraft(ApiModel):
    content_hash: str
    file_name: str | None
    lab_name: str | None
    report_id: UUID | None = Field(description="The stored report that has this content hash.")
    has_other_date_of_birth: bool
    scanned_page_numbers: tuple[int, ...] = Field(
        description="The pages of a PDF that are images, and so were not read."
    )
    rows: list[DraftRow]


class ImportedReportList(ApiModel):
    items: list[ImportedReportItem]
