"""Reads of a member's log. Each function is one query."""

from datetime import datetime, timedelta
from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Executable, bindparam, case, func, select

from markwell.clock import get_utc_now
from markwell.database import db
from markwell.logs.models import LogEntry, LogType
from markwell.logs.payloads import DoseUnit
from markwell.logs.schemas import (
    LogCategory,
    LogEntryItem,
    LogPage,
    LogPageQuery,
    LogPoint,
    LogSummary,
)
from markwell.pagination import fetch_page
from markwell.schemas import ApiModel

SUMMARY_PERIOD = timedelta(days=31)
MAX_POINT_COUNT = 2000
SUBSTANCE_PERIOD = timedelta(days=90)
MAX_SUBSTANCE_COUNT = 100
SUBSTANCE_TYPES = (LogType.MEDICATION, LogType.SUPPLEMENT, LogType.PEPTIDE)


class LoggedSubstance(ApiModel):
    """A medication, supplement or peptide, with its most recent dose."""

    type: LogType
    name: str
    amount: float
    unit: DoseUnit
    last_taken_at: datetime
    entry_count: int


class LogTotals(ApiModel):
    workout_count: int
    workout_minutes: int
    meal_count: int
    weight_count: int
    mean_weight_kg: float | None
    mean_sleep_minutes: float | None


def list_entries(user_id: UUID, query: LogPageQuery) -> LogPage:
    statement = select(
        LogEntry.id,
        LogEntry.type,
        LogEntry.at,
        LogEntry.payload,
        LogEntry.edited_at,
        case((LogEntry.photo_path.is_not(None), LogEntry.photo_id)).label("photo_id"),
    ).where(_match_category(user_id, query.category))
    rows, next_cursor = fetch_page(statement, query, LogEntry.at, LogEntry.id)
    return LogPage(items=list(map(LogEntryItem.model_validate, rows)), next_cursor=next_cursor)


def get_summary(user_id: UUID, category: LogCategory | None) -> LogSummary:
    rows = db.session.execute(
        select(LogEntry.id, LogEntry.at, LogEntry.quantity)
        .where(_match_category(user_id, category), LogEntry.at >= get_utc_now() - SUMMARY_PERIOD)
        .order_by(LogEntry.at.desc())
        .limit(MAX_POINT_COUNT)
    )
    return LogSummary(points=list(map(LogPoint.model_validate, rows)))


def list_logged_substances(user_id: UUID) -> list[LoggedSubstance]:
    """Return each name logged within `SUBSTANCE_PERIOD` once, the most recently taken first."""
    parameters = {"user_id": user_id, "start": get_utc_now() - SUBSTANCE_PERIOD}
    rows = db.session.execute(_build_substances_statement(), parameters)
    return list(map(LoggedSubstance.model_validate, rows))


def compute_log_totals(user_id: UUID, start: datetime, end: datetime) -> LogTotals:
    """Return the totals of the entries with `start <= at < end`."""
    parameters = {"user_id": user_id, "start": start, "end": end}
    return LogTotals.model_validate(db.session.execute(_build_totals_statement(), parameters).one())


# The advisor runs these two statements before its first delta, so each is built once.
@cache
def _build_substances_statement() -> Executable:
    name = LogEntry.payload["name"].as_string()
    name_key = func.lower(name)
    recency = func.row_number().over(partition_by=name_key, order_by=LogEntry.at.desc())
    doses = (
        select(
            LogEntry.type,
            name.label("name"),
            LogEntry.payload["amount"].as_float().label("amount"),
            LogEntry.payload["unit"].as_string().label("unit"),
            LogEntry.at.label("last_taken_at"),
            func.count().over(partition_by=name_key).label("entry_count"),
            recency.label("recency"),
        )
        .filter_by(user_id=bindparam("user_id"))
        .where(LogEntry.type.in_(SUBSTANCE_TYPES), LogEntry.at >= bindparam("start"))
        .subquery()
    )
    return (
        select(doses)
        .where(doses.c.recency == 1)
        .order_by(doses.c.last_taken_at.desc())
        .limit(MAX_SUBSTANCE_COUNT)
    )


@cache
def _build_totals_statement() -> Executable:
    is_workout = LogEntry.type == LogType.WORKOUT
    is_weight = LogEntry.type == LogType.WEIGHT
    mean_quantity = func.avg(LogEntry.quantity)
    return select(
        func.count().filter(is_workout).label("workout_count"),
        func.coalesce(func.sum(LogEntry.quantity).filter(is_workout), 0).label("workout_minutes"),
        func.count().filter(LogEntry.type == LogType.MEAL).label("meal_count"),
        func.count().filter(is_weight).label("weight_count"),
        mean_quantity.filter(is_weight).label("mean_weight_kg"),
        mean_quantity.filter(LogEntry.type == LogType.SLEEP).label("mean_sleep_minutes"),
    ).where(
        LogEntry.user_id == bindparam("user_id"),
        LogEntry.at >= bindparam("start"),
        LogEntry.at < bindparam("end"),
    )


def _match_category(user_id: UUID, category: LogCategory | None) -> ColumnElement[bool]:
    is_own = LogEntry.user_id == user_id
    if category is None:
        return is_own
    if category == "supplement":
        return is_own & LogEntry.type.in_((LogType.SUPPLEMENT, LogType.MEDICATION))
    return is_own & (LogEntry.type == LogType(category))
