"""Reads results as lightweight records, in the catalogue's units."""

from collections.abc import Collection, Iterable
from datetime import date
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Select, Text, bindparam, func, select, true

from markwell.database import db, read_rows
from markwell.results.flags import Flag
from markwell.results.models import IS_CURRENT_RESULT, Result, ResultSource
from markwell.results.observations import Comparator, ResultStatus, Specimen


class ResultRecord(NamedTuple):
    """The columns of `Result` that reads need."""

    id: UUID
    report_id: UUID | None
    source: ResultSource
    status: ResultStatus
    collected_on: date
    marker_code: str | None
    name: str
    specimen: Specimen | None
    value: float | None
    reported_value: float | None
    comparator: Comparator | None
    text_value: str | None
    unit: str | None
    raw_unit: str | None
    ucum_unit: str | None
    ref_low: float | None
    ref_high: float | None
    is_low_inclusive: bool
    is_high_inclusive: bool
    is_catalogue_range: bool
    flag: Flag | None
    is_critical: bool
    is_urgent: bool

    @property
    def exact_value(self) -> float | None:
        """The converted value, unless it is only a detection limit."""
        return self.value if self.comparator is None else None


RECORD_COLUMNS = [Result.__table__.c[field] for field in ResultRecord._fields]

# Of two values at one time the lower counts as the latest: old reports list a race-adjusted eGFR
# beside the plain one.
_ORDER_COLUMNS = (Result.collected_on, Result.collected_at, Result.name, -Result.value, Result.id)
_MEMBER_RECORDS = (
    select(*RECORD_COLUMNS)
    .where(Result.user_id == bindparam("user_id"))
    .order_by(*(column.nulls_first() for column in _ORDER_COLUMNS))
)
_CURRENT_RECORDS = _MEMBER_RECORDS.where(IS_CURRENT_RESULT)
# Built once, because constructing a statement costs about as much as running this one.
_MARKER_RECORDS = _CURRENT_RECORDS.where(Result.marker_code == bindparam("marker_code"))

# These two statements seek in the index once per marker, so older draws add no cost.
_markers = (
    func.unnest(bindparam("marker_codes", type_=ARRAY(Text))).table_valued("code").render_derived()
)
_CONVERTED_RECORDS = (
    select(*RECORD_COLUMNS)
    .where(Result.user_id == bindparam("user_id"), Result.marker_code == _markers.c.code)
    .where(IS_CURRENT_RESULT, Result.value.is_not(None))
    .correlate(_markers)
)
_last_record = (
    _CONVERTED_RECORDS.where(Result.collected_on < bindparam("before"))
    .order_by(
        Result.collected_on.desc(), *(column.desc().nulls_last() for column in _ORDER_COLUMNS[1:])
    )
    .limit(1)
    .lateral()
)
_LAST_RECORDS_BEFORE = select(_last_record).select_from(_markers.join(_last_record, true()))
_first_recent_date = (
    _CONVERTED_RECORDS.with_only_columns(Result.collected_on)
    .distinct()
    .order_by(Result.collected_on.desc())
    .offset(bindparam("draw_count") - 1)
    .limit(1)
    .scalar_subquery()
)
_RECENT_RECORDS = _CURRENT_RECORDS.join(_markers, Result.marker_code == _markers.c.code).where(
    Result.collected_on >= func.coalesce(_first_recent_date, date.min)
)


def list_current_records(user_id: UUID, *conditions: ColumnElement[bool]) -> list[ResultRecord]:
    """Return the member's current results that meet `conditions`, oldest first."""
    return _fetch_records(_CURRENT_RECORDS.where(*conditions), user_id=user_id)


def list_marker_records(user_id: UUID, marker_code: str) -> list[ResultRecord]:
    """Return the member's current results for one marker, oldest first."""
    rows = read_rows(_MARKER_RECORDS, user_id=user_id, marker_code=marker_code)
    return list(map(ResultRecord._make, rows))


def list_recent_records(
    user_id: UUID, marker_codes: Collection[str], draw_count: int
) -> list[ResultRecord]:
    """Return the results of each marker, oldest first, without reading its whole history.

    They reach back to the marker's `draw_count`-th newest draw with a converted result.
    """
    return _fetch_records(
        _RECENT_RECORDS, user_id=user_id, marker_codes=list(marker_codes), draw_count=draw_count
    )


def list_last_records_before(
    user_id: UUID, marker_codes: Collection[str], before: date
) -> list[ResultRecord]:
    """Return each marker's newest converted result from a draw earlier than `before`."""
    return _fetch_records(
        _LAST_RECORDS_BEFORE, user_id=user_id, marker_codes=list(marker_codes), before=before
    )


def list_records_by_id(user_id: UUID, result_ids: Collection[UUID]) -> list[ResultRecord]:
    """Return the member's results with `result_ids`, superseded ones included."""
    return _fetch_records(_MEMBER_RECORDS.where(Result.id.in_(result_ids)), user_id=user_id)


def group_by_marker(records: Iterable[ResultRecord]) -> dict[str, list[ResultRecord]]:
    """Group `records` in their given order, without analytes outside the catalogue."""
    groups: dict[str, list[ResultRecord]] = {}
    for record in records:
        if record.marker_code is not None:
            groups.setdefault(record.marker_code, []).append(record)
    return groups


def find_previous_record(record: ResultRecord, history: list[ResultRecord]) -> ResultRecord | None:
    """Return the newest converted result in `history` from a draw before that of `record`."""
    for candidate in reversed(history):
        if candidate.collected_on < record.collected_on and candidate.value is not None:
            return candidate
    return None


def _fetch_records(statement: Select[*tuple[Any, ...]], **parameters: object) -> list[ResultRecord]:
    return [ResultRecord._make(row) for row in db.session.execute(statement, parameters)]
