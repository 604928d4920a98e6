"""Reads of the merged daily metrics."""

from collections.abc import Collection
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import and_, bindparam, or_, select

from markwell.database import db, read_rows
from markwell.results.models import Draw
from markwell.wearables.merging import FIELD_BY_METRIC, Metric, Series, compute_average, merge_rows
from markwell.wearables.models import DailyMetric, LinkStatus, WearableLink
from markwell.wearables.schemas import (
    DrawAverages,
    DrawAveragesList,
    LatestValue,
    LinkDetail,
    MetricAverage,
    MetricTrend,
    Point,
    Trends,
    WearablesSummary,
)

AVERAGE_DAY_COUNT = 30
LATEST_VALUE_DAY_COUNT = 7

_ROW_COLUMNS = (
    DailyMetric.day,
    DailyMetric.source,
    WearableLink.linked_at,
    *(getattr(DailyMetric, field_name) for field_name in FIELD_BY_METRIC.values()),
)
_BELONGS_TO_LINK = and_(
    DailyMetric.user_id == WearableLink.user_id, DailyMetric.source == WearableLink.provider
)
_IS_IN_PERIOD = DailyMetric.day.between(bindparam("start_day"), bindparam("end_day"))
# Built once, because constructing these statements costs more than running them.
_MEMBER_ROWS = select(*_ROW_COLUMNS).where(
    _BELONGS_TO_LINK, DailyMetric.user_id == bindparam("user_id")
)
_ROWS_IN_PERIOD = _MEMBER_ROWS.where(_IS_IN_PERIOD)
_LINKS_WITH_DAYS = (
    select(
        WearableLink.provider,
        WearableLink.status,
        WearableLink.sync_error,
        WearableLink.is_sync_pending,
        WearableLink.last_sync_at,
        *_ROW_COLUMNS,
    )
    .select_from(WearableLink)
    .outerjoin(DailyMetric, _BELONGS_TO_LINK & _IS_IN_PERIOD)
    .where(WearableLink.user_id == bindparam("user_id"), WearableLink.status != LinkStatus.UNLINKED)
    .order_by(WearableLink.linked_at)
)


def get_start_day(end_day: date, day_count: int) -> date:
    return end_day - timedelta(days=day_count - 1)


def load_series(user_id: UUID, start_day: date, end_day: date) -> Series:
    parameters = {"user_id": user_id, "start_day": start_day, "end_day": end_day}
    return merge_rows(db.session.execute(_ROWS_IN_PERIOD, parameters))


def list_averages(
    user_id: UUID, end_day: date, day_count: int = AVERAGE_DAY_COUNT
) -> list[MetricAverage]:
    """Average each metric that has data in the `day_count` days up to and including `end_day`."""
    start_day = get_start_day(end_day, day_count)
    series = load_series(user_id, start_day, end_day)
    return _average_series(series, start_day, end_day)


def list_draw_averages(user_id: UUID, draw_dates: Collection[date]) -> DrawAveragesList:
    """Average the 30 days before each draw, newest first. Draws without data are omitted."""
    ranges = {
        draw_date: (draw_date - timedelta(days=AVERAGE_DAY_COUNT), draw_date - timedelta(days=1))
        for draw_date in sorted(draw_dates, reverse=True)
    }
    day_filter = or_(*(DailyMetric.day.between(*day_range) for day_range in ranges.values()))
    series = merge_rows(db.session.execute(_MEMBER_ROWS.where(day_filter), {"user_id": user_id}))
    return DrawAveragesList(
        items=[
            DrawAverages(draw_date=draw_date, averages=averages)
            for draw_date, day_range in ranges.items()
            if (averages := _average_series(series, *day_range))
        ]
    )


def get_trends(user_id: UUID, today: date, day_count: int) -> Trends:
    """Return each metric's last `day_count` days, and its average in the period before them."""
    start_day = get_start_day(today, day_count)
    previous_start_day = get_start_day(today, 2 * day_count)
    series = load_series(user_id, previous_start_day, today)
    trends = []
    for metric, values in series.items():
        average = compute_average(values, start_day, today)
        previous = compute_average(values, previous_start_day, start_day - timedelta(days=1))
        trends.append(
            MetricTrend(
                metric=metric,
                points=[Point.model_validate(value) for value in values if value.day >= start_day],
                average=average.value if average else None,
                previous_average=previous.value if previous else None,
            )
        )
    return Trends(
        start_date=start_day,
        end_date=today,
        draw_dates=_list_draw_dates(user_id, start_day, today),
        metrics=trends,
    )


def get_wearables_summary(user_id: UUID, today: date) -> WearablesSummary:
    """Return the links, and each metric's newest value of the last week, in one query."""
    start_day = get_start_day(today, LATEST_VALUE_DAY_COUNT)
    rows = read_rows(_LINKS_WITH_DAYS, user_id=user_id, start_day=start_day, end_day=today)
    rows_by_provider = {row.provider: row for row in rows}
    series = merge_rows(row for row in rows if row.day)
    return WearablesSummary(
        links=[LinkDetail.model_validate(row._asdict()) for row in rows_by_provider.values()],
        latest_values=[
            LatestValue(metric=metric, **vars(values[-1]))
            for metric, values in series.items()
            if values
        ],
    )


def _list_draw_dates(user_id: UUID, start_day: date, end_day: date) -> list[date]:
    query = select(Draw.collected_on).where(
        Draw.user_id == user_id, Draw.collected_on.between(start_day, end_day)
    )
    return sorted(db.session.scalars(query))


def _average_series(series: Series, start_day: date, end_day: date) -> list[MetricAverage]:
    return [
        MetricAverage(metric=metric, **vars(average))
        for metric in Metric
        if (average := compute_average(series[metric], start_day, end_day))
    ]
