"""The open items of the queue. A deleted member's items are in no section."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, case, func, select, tuple_

from markwell.auth.models import User
from markwell.clock import calculate_age, get_local_today, get_utc_now
from markwell.database import db
from markwell.errors import ApiError, NotFoundError
from markwell.pagination import fetch_page
from markwell.profiles.models import Profile
from markwell.reviews.audit import record_audit_event
from markwell.reviews.member_notes import IS_FOLLOW_UP_OPEN
from markwell.reviews.models import (
    URGENT_ITEM_TYPES,
    AuditAction,
    Review,
    ReviewDecision,
    ReviewSection,
)
from markwell.reviews.schemas import QueueCounts, QueueItem, QueuePage, QueueQuery

OVERDUE_AGE = timedelta(hours=24)

_IS_PENDING = Review.decision == ReviewDecision.PENDING
_SECTION_CONDITIONS = {
    ReviewSection.URGENT: _IS_PENDING & Review.item_type.in_(URGENT_ITEM_TYPES),
    ReviewSection.HELD: _IS_PENDING & Review.item_type.not_in(URGENT_ITEM_TYPES),
    ReviewSection.FOLLOW_UP: IS_FOLLOW_UP_OPEN,
}
_SECTION = case(*((condition, name.value) for name, condition in _SECTION_CONDITIONS.items()))
_IS_OPEN = _IS_PENDING | IS_FOLLOW_UP_OPEN


class AlreadyDecidedError(ApiError):
    def __init__(self) -> None:
        super().__init__(409, "already_decided", "The review item is no longer open.")


def list_queue(clinician_id: UUID, query: QueueQuery) -> QueuePage:
    statement = _select_reviews(
        Review.id,
        Review.item_type,
        Review.hold_reasons,
        Review.created_at,
        Profile.sex_at_birth,
        Profile.dob,
        Profile.time_zone,
    ).join(Profile, Profile.user_id == Review.user_id)
    rows, next_cursor = fetch_page(
        statement.where(_SECTION_CONDITIONS[query.section]),
        query,
        Review.created_at,
        Review.id,
        oldest_first=True,
    )
    items = [build_queue_item(row, row, query.section) for row in rows]
    page = QueuePage(items=items, next_cursor=next_cursor, counts=_count_sections())
    record_audit_event(clinician_id, AuditAction.LIST)
    db.session.commit()
    return page


def build_queue_item(
    review: Review | Row[Any], profile: Profile | Row[Any], section: ReviewSection
) -> QueueItem:
    waiting_time = get_utc_now() - review.created_at
    today = get_local_today(profile.time_zone)
    return QueueItem(
        id=review.id,
        section=section,
        item_type=review.item_type,
        sex_at_birth=profile.sex_at_birth,
        age=calculate_age(profile.dob, today) if profile.dob else None,
        hold_reasons=review.hold_reasons,
        created_at=review.created_at,
        waiting_minutes=waiting_time // timedelta(minutes=1),
        is_overdue=waiting_time >= OVERDUE_AGE,
    )


def lock_open_review(review_id: UUID) -> tuple[Review, ReviewSection]:
    """Lock the row until the commit, so that a concurrent decision sees this one's outcome."""
    statement = _select_reviews(Review, _SECTION).where(Review.id == review_id)
    row = db.session.execute(statement.with_for_update(of=Review)).first()
    if row is None:
        raise NotFoundError("review item")
    review, section = row
    if section is None:
        raise AlreadyDecidedError
    return review, ReviewSection(section)


def get_queue_position(review: Review, section: ReviewSection) -> tuple[int, int]:
    """Return the item's position in `section`, starting at 1, and the size of the section."""
    is_not_later = tuple_(Review.created_at, Review.id) <= (review.created_at, review.id)
    statement = _select_reviews(func.count().filter(is_not_later), func.count())
    position, count = db.session.execute(statement.where(_SECTION_CONDITIONS[section])).one()
    return position, count


def find_next_review_id(section: ReviewSection) -> UUID | None:
    is_urgent = _SECTION_CONDITIONS[ReviewSection.URGENT]
    review_id: UUID | None = db.session.scalar(
        _select_reviews(Review.id)
        .where(is_urgent | _SECTION_CONDITIONS[section])
        .order_by(is_urgent.desc(), Review.created_at, Review.id)
        .limit(1)
    )
    return review_id


def _count_sections() -> QueueCounts:
    counts: list[ColumnElement[int]] = [
        func.count().filter(condition).label(section.value)
        for section, condition in _SECTION_CONDITIONS.items()
    ]
    row = db.session.execute(_select_reviews(*counts).where(_IS_OPEN)).one()
    return QueueCounts.model_validate(row)


def _select_reviews(*columns: Any) -> Select[*tuple[Any, ...]]:
    return (
        select(*columns)
        .join_from(Review, User, User.id == Review.user_id)
        .where(User.deleted_at.is_(None))
    )
