"""Loads recent averages of wearable, check-in and log data."""

from collections.abc import Iterator, Sequence
from datetime import date, timedelta
from uuid import UUID

from markwell.advisor.context import SIGNAL_WINDOW_DAYS, Signal, SignalKind
from markwell.profiles.choices import UnitSystem
from markwell.vitality.service import get_vitality_summary
from markwell.wearables.merging import Metric, compute_average
from markwell.wearables.metrics import get_start_day, load_series
from markwell.wearables.models import DailyMetric
from markwell.wearables.schemas import MetricAverage

MIN_DAY_COUNT = 3

_METRICS_BY_KIND = {
    SignalKind.SLEEP: Metric.SLEEP,
    SignalKind.RECOVERY: Metric.RECOVERY,
    SignalKind.STEPS: Metric.STEPS,
    SignalKind.RESTING_HEART_RATE: Metric.RESTING_HEART_RATE,
}


def load_signals(
    user_id: UUID, kinds: Sequence[SignalKind], today: date, unit_system: UnitSystem
) -> tuple[Signal, ...]:
    """Return each of `kinds` that has recent data. A source that no kind needs is not queried."""
    return (*_load_wearable_signals(user_id, kinds, today), *_load_vitality_signal(user_id, kinds))


def _load_vitality_signal(user_id: UUID, kinds: Sequence[SignalKind]) -> Iterator[Signal]:
    summary = get_vitality_summary(user_id) if SignalKind.VITALITY_AGE in kinds else None
    if summary and summary.vitality_age is not None:
        yield Signal(
            kind=SignalKind.VITALITY_AGE,
            source="vitality",
            recent=summary.vitality_age,
            baseline=summary.chronological_age,
            allows_language_model=summary.allows_language_model,
        )


def _load_wearable_signals(
    user_id: UUID, kinds: Sequence[SignalKind], today: date
) -> Iterator[Signal]:
    metrics = {kind: _METRICS_BY_KIND[kind] for kind in kinds if kind in _METRICS_BY_KIND}
    if not metrics:
        return
    recent_start = get_start_day(today, SIGNAL_WINDOW_DAYS)
    baseline_start = get_start_day(today, 2 * SIGNAL_WINDOW_DAYS)
    series = load_series(user_id, DailyMetric.day.between(baseline_start, today))
    for kind, metric in metrics.items():
        recent = compute_average(series[metric], recent_start, today)
        baseline = compute_average(series[metric], baseline_start, recent_start - timedelta(days=1))
        if recent is None or recent.day_count < MIN_DAY_COUNT:
            continue
        averages = (
            MetricAverage(metric=metric, **vars(item)) for item in (recent, baseline) if item
        )
        yield Signal(
            kind=kind,
            source="wearable",
            recent=recent.value,
            baseline=baseline.value if baseline and baseline.day_count >= MIN_DAY_COUNT else None,
            allows_language_model=all(average.allows_language_model for average in averages),
        )
