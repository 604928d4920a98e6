"""Loads recent averages of wearable, check-in and log data. Only needed sources are queried."""

from collections.abc import Collection, Iterator, Sequence
from datetime import date, timedelta
from uuid import UUID

from markwell.advisor.context import SIGNAL_WINDOW_DAYS, Signal, SignalKind
from markwell.advisor.periods import Period
from markwell.check_ins.history import compute_check_in_averages
from markwell.clock import get_utc_now
from markwell.logs.history import LogTotals, compute_log_totals
from markwell.profiles.choices import UnitSystem
from markwell.vitality.service import get_vitality_summary
from markwell.wearables.merging import Metric, compute_average
from markwell.wearables.metrics import load_series
from markwell.wearables.schemas import MetricAverage

MIN_DAY_COUNT = 3
POUNDS_PER_KG = 2.20462
WINDOW = timedelta(days=SIGNAL_WINDOW_DAYS)
WEEKS_PER_WINDOW = SIGNAL_WINDOW_DAYS / 7

_WEIGHT_UNITS = {UnitSystem.US: ("lb", POUNDS_PER_KG), UnitSystem.METRIC: ("kg", 1.0)}
_METRICS_BY_KIND = {
    SignalKind.SLEEP: Metric.SLEEP,
    SignalKind.RECOVERY: Metric.RECOVERY,
    SignalKind.STEPS: Metric.STEPS,
    SignalKind.RESTING_HEART_RATE: Metric.RESTING_HEART_RATE,
}
_CHECK_IN_KINDS = frozenset({SignalKind.ENERGY, SignalKind.MOOD, SignalKind.SLEEP_QUALITY})
_LOG_KINDS = frozenset({SignalKind.SLEEP, SignalKind.WEIGHT, SignalKind.WORKOUT})


def load_signals(
    user_id: UUID,
    kinds: Sequence[SignalKind],
    today: date,
    unit_system: UnitSystem,
    period: Period | None,
) -> tuple[Signal, ...]:
    """Return each of `kinds` that has recent data. A wearable's sleep outranks logged sleep."""
    signals = list(_load_wearable_signals(user_id, _METRICS_BY_KIND.keys() & kinds, today, period))
    remaining_kinds = set(kinds) - {signal.kind for signal in signals}
    signals += _load_check_in_signals(user_id, remaining_kinds & _CHECK_IN_KINDS, today)
    signals += _load_log_signals(user_id, remaining_kinds & _LOG_KINDS, unit_system)
    if SignalKind.VITALITY_AGE in kinds:
        signals += _load_vitality_signal(user_id)
    return tuple(sorted(signals, key=lambda signal: kinds.index(signal.kind)))


def _list_windows(today: date) -> list[tuple[date, date]]:
    """Return the first and last day of the recent window, then of the baseline window."""
    return [(end - WINDOW + timedelta(days=1), end) for end in (today, today - WINDOW)]


def _load_wearable_signals(
    user_id: UUID, kinds: Collection[SignalKind], today: date, period: Period | None
) -> Iterator[Signal]:
    if not kinds:
        return
    windows = _list_windows(today)
    series = load_series(user_id, windows[-1][0], today)
    for kind in kinds:
        metric = _METRICS_BY_KIND[kind]
        recent, baseline = (compute_average(series[metric], *window) for window in windows)
        period_average = period and compute_average(
            series[metric], period.first_day, period.last_day
        )
        if period_average:
            recent, baseline = period_average, recent
        if recent is None or (recent.day_count < MIN_DAY_COUNT and not period_average):
            continue
        averages = [MetricAverage(metric=metric, **vars(a)) for a in (recent, baseline) if a]
        yield Signal(
            kind=kind,
            source="wearable",
            recent=recent.value,
            baseline=baseline.value if baseline and baseline.day_count >= MIN_DAY_COUNT else None,
            allows_language_model=all(average.allows_language_model for average in averages),
            period=period if period_average else None,
        )


def _load_check_in_signals(
    user_id: UUID, kinds: Collection[SignalKind], today: date
) -> Iterator[Signal]:
    recent_window, baseline_window = _list_windows(today)
    recent = compute_check_in_averages(user_id, *recent_window) if kinds else None
    if recent is None or recent.day_count < MIN_DAY_COUNT:
        return
    baseline = compute_check_in_averages(user_id, *baseline_window)
    has_baseline = baseline is not None and baseline.day_count >= MIN_DAY_COUNT
    for kind in kinds:
        baseline_value = getattr(baseline, kind) if has_baseline else None
        yield Signal(kind, "check_in", getattr(recent, kind), baseline_value)


def _load_log_signals(
    user_id: UUID, kinds: Collection[SignalKind], unit_system: UnitSystem
) -> Iterator[Signal]:
    if not kinds:
        return
    now = get_utc_now()
    weight_unit, weight_factor = _WEIGHT_UNITS[unit_system]
    recent, baseline = (
        _get_log_values(compute_log_totals(user_id, end - WINDOW, end), weight_factor)
        for end in (now, now - WINDOW)
    )
    for kind in kinds:
        if value := recent[kind]:
            unit = weight_unit if kind is SignalKind.WEIGHT else ""
            yield Signal(kind, "log", value, baseline[kind], unit)


def _get_log_values(totals: LogTotals, weight_factor: float) -> dict[SignalKind, float | None]:
    return {
        SignalKind.SLEEP: totals.mean_sleep_minutes,
        SignalKind.WEIGHT: totals.mean_weight_kg and totals.mean_weight_kg * weight_factor,
        # No workout in a window may only mean that the member was not logging.
        SignalKind.WORKOUT: totals.workout_count / WEEKS_PER_WINDOW or None,
    }


def _load_vitality_signal(user_id: UUID) -> Iterator[Signal]:
    summary = get_vitality_summary(user_id)
    if summary.vitality_age is not None:
        yield Signal(
            kind=SignalKind.VITALITY_AGE,
            source="vitality",
            recent=summary.vitality_age,
            baseline=summary.chronological_age,
            allows_language_model=summary.allows_language_model,
        )
