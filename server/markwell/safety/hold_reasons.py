"""Why the review gate holds an output."""

from enum import StrEnum
from typing import NamedTuple


class HoldReason(StrEnum):
    MEDICATION = "medication"
    MEMBER_MEDICATION = "member_medication"
    SUPPLEMENT = "supplement"
    VACCINE = "vaccine"
    DOSE = "dose"
    INTERACTION = "interaction"
    TREATMENT_CHANGE = "treatment_change"
    MEDICATION_WORDING = "medication_wording"
    CATEGORY = "category"
    # Set by the advisor when the member asks for a clinician; the gate never returns it.
    MEMBER_REQUEST = "member_request"
    TOO_LONG = "too_long"
    CLASSIFIER_ERROR = "classifier_error"


class HoldMatch(NamedTuple):
    """Code point offsets into the classified text."""

    start: int
    end: int
    reason: HoldReason
