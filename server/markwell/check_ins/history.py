"""Reads of a member's check-ins. Each function is one query."""

from datetime import date
from uuid import UUID

from sqlalchemy import bindparam, func, select

from markwell.check_ins.models import CheckIn
from markwell.check_ins.schemas import CheckInAverages, CheckInItem, CheckInPage, CheckInPageQuery
from markwell.database import db

# Built once: the advisor and Home run these on every request.
_CHECK_IN_OF_DAY = select(CheckIn).filter_by(user_id=bindparam("user_id"), date=bindparam("day"))
_AVERAGES = select(
    func.count().label("day_count"),
    func.avg(CheckIn.energy).label("energy"),
    func.avg(CheckIn.mood).label("mood"),
    func.avg(CheckIn.sleep_quality).label("sleep_quality"),
).where(
    CheckIn.user_id == bindparam("user_id"),
    CheckIn.date.between(bindparam("start"), bindparam("end")),
)


def list_recent_check_ins(user_id: UUID, limit: int, before: date = date.max) -> list[CheckInItem]:
    """Return up to `limit` check-ins dated before `before`, newest first."""
    check_ins = db.session.scalars(
        select(CheckIn)
        .where(CheckIn.user_id == user_id, CheckIn.date < before)
        .order_by(CheckIn.date.desc())
        .limit(limit)
    )
    return list(map(CheckInItem.model_validate, check_ins))


def list_check_ins(user_id: UUID, query: CheckInPageQuery) -> CheckInPage:
    items = list_recent_check_ins(user_id, query.limit + 1, query.cursor or date.max)
    next_cursor = items[query.limit - 1].date if len(items) > query.limit else None
    return CheckInPage(items=items[: query.limit], next_cursor=next_cursor)


def find_check_in(user_id: UUID, day: date) -> CheckInItem | None:
    check_in = db.session.scalar(_CHECK_IN_OF_DAY, {"user_id": user_id, "day": day})
    return CheckInItem.model_validate(check_in) if check_in else None


def compute_check_in_averages(user_id: UUID, start: date, end: date) -> CheckInAverages | None:
    """Return the mean ratings from `start` to `end` inclusive, or None without check-ins."""
    row = db.session.execute(_AVERAGES, {"user_id": user_id, "start": start, "end": end}).one()
    return CheckInAverages.model_validate(row) if row.day_count else None
