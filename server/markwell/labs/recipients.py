"""Matches a delivered report to a member, by order reference or patient identifier."""

import re
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import or_, select

from markwell.auth.models import User
from markwell.database import db
from markwell.errors import ApiError
from markwell.labs.parsing.report import ParsedReport
from markwell.orders.lookup import find_order_by_reference
from markwell.orders.models import LabOrder
from markwell.profiles.models import Profile

MAX_ORDER_REFERENCE_COUNT = 500
# Labs also list their own order numbers, often one for each test. Those need no query.
_OWN_REFERENCE = re.compile(r"MW-\w+|(?:ServiceRequest/)?[0-9a-f-]{36}", re.IGNORECASE)


@dataclass(frozen=True, slots=True)
class Recipient:
    user_id: UUID
    order: LabOrder | None


def find_recipient(report: ParsedReport) -> Recipient:
    """Return the one member that `report` identifies, or raise 422. Names are never compared."""
    if len(report.patients) != 1:
        raise ApiError(422, "patient_required", "The report must describe exactly one patient.")
    patient = report.patients[0]
    orders = _find_orders(report)
    members = db.session.execute(
        select(Profile.user_id, Profile.dob)
        .join(User, User.id == Profile.user_id)
        .where(
            User.deleted_at.is_(None),
            or_(
                Profile.user_id.in_([order.user_id for order in orders]),
                Profile.patient_identifier.in_([item.upper() for item in patient.identifiers]),
            ),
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
    order = next((order for order in orders if order.user_id == user_id), None)
    expected_dates = (date_of_birth, order.patient_dob if order else None)
    if patient.date_of_birth is None or patient.date_of_birth not in expected_dates:
        raise ApiError(
            422,
            "date_of_birth_mismatch",
            "The patient's date of birth is missing or differs from the member's.",
        )
    return Recipient(user_id, order)


def _find_orders(report: ParsedReport) -> list[LabOrder]:
    references = list(filter(_OWN_REFERENCE.fullmatch, report.order_references))
    if len(references) > MAX_ORDER_REFERENCE_COUNT:
        raise ApiError(
            422,
            "too_many_orders",
            f"The report has more than {MAX_ORDER_REFERENCE_COUNT} order references.",
        )
    return list(filter(None, map(find_order_by_reference, references)))
