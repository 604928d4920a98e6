"""The results section of Home, from one query."""

from sqlalchemy import and_, bindparam, exists, func, select
from sqlalchemy.orm import aliased

from markwell.auth.principal import Principal
from markwell.database import read_rows
from markwell.results.critical_values import IS_UNACKNOWLEDGED, present_urgent_results
from markwell.results.models import (
    CANCELLED_STATUS,
    IS_CURRENT_RESULT,
    IS_FLAGGED_RESULT,
    Draw,
    Result,
    ResultSource,
)
from markwell.results.presentation import get_catalogue_index, present_result
from markwell.results.records import RECORD_COLUMNS, ResultRecord
from markwell.results.schemas import HomeResults

MAX_FLAGGED_RESULTS = 4

_later = aliased(Result)
_IS_LATEST_OF_MARKER = Result.marker_code.is_not(None) & ~exists().where(
    _later.user_id == Result.user_id,
    _later.marker_code == Result.marker_code,
    _later.collected_on >= Result.collected_on,
    (_later.collected_on > Result.collected_on) | (_later.collected_at > Result.collected_at),
    _later.superseded_by_id.is_(None),
    _later.status != CANCELLED_STATUS,
)
_latest_draw = (
    select(func.max(Draw.collected_on).label("collected_on"))
    .where(Draw.user_id == bindparam("user_id"))
    .subquery()
)
# The outer join yields the latest draw date also when no result is flagged.
_FLAGGED_RESULTS = select(
    _latest_draw.c.collected_on, _IS_LATEST_OF_MARKER, IS_UNACKNOWLEDGED, *RECORD_COLUMNS
).outerjoin_from(
    _latest_draw,
    Result,
    and_(
        Result.user_id == bindparam("user_id"),
        IS_FLAGGED_RESULT,
        IS_CURRENT_RESULT,
        _IS_LATEST_OF_MARKER | IS_UNACKNOWLEDGED,
    ),
)


def get_home_results(member: Principal) -> HomeResults:
    """Return the markers whose latest result is flagged, and the unacknowledged critical values."""
    unit_system = member.lab_unit_system
    rows = read_rows(_FLAGGED_RESULTS, user_id=member.user_id)
    flagged, urgent = [], []
    for _, is_latest, is_unacknowledged, *columns in rows:
        if is_latest:
            flagged.append(ResultRecord._make(columns))
        if is_unacknowledged:
            urgent.append(ResultRecord._make(columns))
    flagged.sort(key=_rank_result)
    return HomeResults(
        latest_collected_on=rows[0][0],
        flagged_count=len(flagged),
        flagged=[present_result(record, unit_system) for record in flagged[:MAX_FLAGGED_RESULTS]],
        urgent=present_urgent_results(sorted(urgent, key=_rank_result), unit_system),
    )


def _rank_result(record: ResultRecord) -> tuple[bool, int, bool, int]:
    """Urgent first, then the newest draw, then measured before calculated."""
    is_calculated = record.source is ResultSource.CALCULATED
    return (
        not record.is_urgent,
        -record.collected_on.toordinal(),
        is_calculated,
        get_catalogue_index(record),
    )
