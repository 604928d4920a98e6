"""Critical values: the alerts that they raise, and the member's acknowledgement."""

from collections.abc import Iterable
from datetime import date, datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, func, select, update

from markwell.clock import get_utc_now
from markwell.database import db
from markwell.errors import NotFoundError
from markwell.notifications.models import NotificationKind
from markwell.notifications.service import create_notification
from markwell.profiles.choices import LabUnitSystem
from markwell.results.display import format_date
from markwell.results.members import Member
from markwell.results.models import IS_FLAGGED_RESULT, LabReport, ReportSource, Result
from markwell.results.presentation import present_result
from markwell.results.records import ResultRecord, list_current_records, list_records_by_id
from markwell.results.schemas import UrgentResults
from markwell.reviews.models import Review, ReviewDecision, ReviewItemType
from markwell.reviews.service import open_urgent_alert

MAX_URGENT_IMPORT_AGE = timedelta(days=30)
URGENT_RESULT_MESSAGE = (
    "A result at this level can be dangerous, even if you feel well. Call your doctor's urgent "
    "line or go to the nearest emergency department now. If you feel unwell, call 911 (999 in the "
    "UK, 112 in Europe)."
)

IS_UNACKNOWLEDGED = Result.is_urgent & Result.acknowledged_at.is_(None)
_BLOCKED_DRAW_DATES = (
    select(Result.collected_on)
    .join(Review, Review.item_id == Result.id)
    .where(
        Review.user_id == bindparam("user_id"),
        Review.item_type == ReviewItemType.CRITICAL_RESULT,
        Review.decision == ReviewDecision.PENDING,
    )
)


class UrgentMeasurement(NamedTuple):
    result_id: UUID
    acknowledged_at: datetime | None
    # The marker, date, comparator and value, which an edit of other rows leaves unchanged.
    key: tuple[object, ...]


def requires_urgent_message(source: ReportSource, collected_on: date, today: date) -> bool:
    """Return whether a critical value is urgent. An old import gets a dated notice instead."""
    return source is ReportSource.LAB or today - collected_on <= MAX_URGENT_IMPORT_AGE


def raise_critical_alerts(member: Member, report: LabReport, result_ids: list[UUID]) -> None:
    """Notify the member once, and open a clinician's alert for each result."""
    create_notification(member.user_id, NotificationKind.CRITICAL_RESULT, report.id)
    for record in list_records_by_id(member.user_id, result_ids):
        item = present_result(record, member.unit_system)
        measurement = f"{item.name} {item.value_text} {item.unit}".strip()
        origin = (
            "reported by the lab" if report.source is ReportSource.LAB else "added by the member"
        )
        summary = f"{measurement}, collected {format_date(item.collected_on)}, {origin}."
        open_urgent_alert(member.user_id, ReviewItemType.CRITICAL_RESULT, record.id, summary)


def list_urgent_measurements(report: LabReport) -> list[UrgentMeasurement]:
    statement = select(Result).filter_by(report_id=report.id, is_urgent=True)
    return [
        UrgentMeasurement(
            result.id,
            result.acknowledged_at,
            (result.marker_code, result.collected_on, result.comparator, result.value),
        )
        for result in db.session.scalars(statement)
    ]


def transfer_alerts(
    replaced: list[UrgentMeasurement], current: list[UrgentMeasurement]
) -> list[UUID]:
    """Move the alert and acknowledgement of each unchanged measurement. Return the other ids."""
    replaced_by_key = {measurement.key: measurement for measurement in replaced}
    new_ids = []
    for measurement in current:
        new_id = measurement.result_id
        if original := replaced_by_key.pop(measurement.key, None):
            alert = update(Review).filter_by(
                item_type=ReviewItemType.CRITICAL_RESULT, item_id=original.result_id
            )
            db.session.execute(alert.values(item_id=new_id))
            result = update(Result).filter_by(id=new_id)
            db.session.execute(result.values(acknowledged_at=original.acknowledged_at))
        else:
            new_ids.append(new_id)
    return new_ids


def list_urgent_results(user_id: UUID, unit_system: LabUnitSystem) -> UrgentResults:
    records = list_current_records(user_id, IS_FLAGGED_RESULT, IS_UNACKNOWLEDGED)
    return present_urgent_results(records, unit_system)


def present_urgent_results(
    records: Iterable[ResultRecord], unit_system: LabUnitSystem
) -> UrgentResults:
    items = [present_result(record, unit_system) for record in records]
    return UrgentResults(message=URGENT_RESULT_MESSAGE, items=items)


def acknowledge_result(user_id: UUID, result_id: UUID) -> None:
    """Record that the member read the urgent message. A repeat keeps the first time."""
    updated_id = db.session.scalar(
        update(Result)
        .where(Result.id == result_id, Result.user_id == user_id, Result.is_urgent)
        .values(acknowledged_at=func.coalesce(Result.acknowledged_at, get_utc_now()))
        .returning(Result.id)
    )
    if updated_id is None:
        raise NotFoundError("urgent result")
    db.session.commit()


def list_blocked_draw_dates(user_id: UUID) -> set[date]:
    """Return the draws that may have no generated text, until a clinician decides their alert."""
    return set(db.session.scalars(_BLOCKED_DRAW_DATES, {"user_id": user_id}))
