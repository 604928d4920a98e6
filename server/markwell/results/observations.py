"""The format-independent record of one lab measurement, which every parser emits."""

from dataclasses import dataclass
from datetime import date, datetime
from enum import StrEnum


class Comparator(StrEnum):
    LESS_THAN = "<"
    LESS_OR_EQUAL = "<="
    GREATER_THAN = ">"
    GREATER_OR_EQUAL = ">="


class ResultStatus(StrEnum):
    PRELIMINARY = "preliminary"
    FINAL = "final"
    # Includes FHIR's "amended".
    CORRECTED = "corrected"
    # Includes FHIR's "entered-in-error". It retracts an earlier result with the same identifier.
    CANCELLED = "cancelled"


class Specimen(StrEnum):
    BLOOD = "blood"
    URINE = "urine"
    OTHER = "other"


@dataclass(frozen=True, slots=True)
class LabRange:
    """The reference range on the report, in the observation's unit. None is an open bound."""

    low: float | None = None
    high: float | None = None
    is_low_inclusive: bool = True
    is_high_inclusive: bool = True


@dataclass(frozen=True, slots=True, kw_only=True)
class Observation:
    """One measurement as reported, before catalogue matching and unit conversion."""

    name: str
    loinc_codes: tuple[str, ...] = ()
    # A catalogue code that the member selected. It takes precedence over codes and name.
    marker_code: str | None = None
    # None when the report states no specimen. URINE and OTHER never match a blood marker.
    specimen: Specimen | None = None

    # A finite number, or None for a qualitative result, which sets text_value.
    value: float | None = None
    comparator: Comparator | None = None
    text_value: str | None = None
    # The value and unit as reported, such as "<0,3" and "mg/L".
    raw_value: str = ""
    raw_unit: str | None = None
    # FHIR's coded unit. Conversion tries it before raw_unit.
    ucum_unit: str | None = None

    lab_range: LabRange | None = None
    # The lab's own critical mark (HH, LL or AA).
    is_lab_critical: bool = False
    status: ResultStatus = ResultStatus.FINAL
    # The lab's stable key for this measurement, which a correction repeats.
    identifier: str | None = None

    # The calendar date at the place of collection. Storage requires it.
    collected_on: date | None = None
    # Time zone aware, and None when the report has no time of day.
    collected_at: datetime | None = None
