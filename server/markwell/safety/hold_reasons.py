"""Why the review gate holds an output."""

from enum import StrEnum


class HoldReason(StrEnum):
    MEDICATION = "medication"
    MEMBER_MEDICATION = "member_medication"
    SUPPLEMENT = "supplement"
    VACCINE = "vaccine"
    DOSE = "dose"
    INTERACTION = "interaction"
    TREATMENT_CHANGE = "treatment_change"
    CATEGORY = "category"
    # Set by the advisor when the member asks for a clinician; the gate never returns it.
    MEMBER_REQUEST = "member_request"
    TOO_LONG = "too_long"
    CLASSIFIER_ERROR = "classifier_error"
