"""Matches a delivered report to a member, by order reference or patient identifier."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from markwell.auth.models import User
from markwell.database import db
from markwell.errors import ApiError
from markwell.labs.parsing.report import ParsedReport
from markwell.profiles.models import Profile


@dataclass(frozen=True, slots=True)
class Recipient:
    user_id: UUID


def find_recipient(report: ParsedReport) -> Recipient:
    """Return the one member that `report` identifies, or raise 422. Names are never compared."""
    if len(report.patients) != 1:
        raise ApiError(422, "patient_required", "The report must describe exactly one patient.")
    patient = report.patients[0]
    members = db.session.execute(
        select(Profile.user_id, Profile.dob)
        .join(User, User.id == Profile.user_id)
        .where(
            User.deleted_at.is_(None),
            Profile.patient_identifier.in_([item.upper() for item in patient.identifiers]),
        )
    ).all()
    if not members:
        raise ApiError(
            422, "unknown_patient", "No member has the order reference or the patient identifier."
        )
    if len(members) > 1:
        raise ApiError(
            422, "conflicting_patient", "The report's identifiers belong to different members."
        )
    user_id, date_of_birth = members[0]
    if patient.date_of_birth is None or patient.date_of_birth != date_of_birth:
        raise ApiError(
            422,
            "date_of_birth_mismatch",
            "The patient's date of birth is missing or differs from the member's.",
        )
    return Recipient(user_id)
