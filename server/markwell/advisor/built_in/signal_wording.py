"""Sentences about wearable, check-in and log averages."""

from typing import NamedTuple

from markwell.advisor.context import SIGNAL_WINDOW_DAYS, Signal, SignalKind
from markwell.advisor.periods import Period


class SignalStyle(NamedTuple):
    label: str
    subject: str
    suffix: str
    # A smaller difference from the baseline is described as steady.
    min_change: float


SIGNAL_STYLES = {
    SignalKind.SLEEP: SignalStyle("Sleep", "sleep", " a night", 20),
    SignalKind.RECOVERY: SignalStyle("Recovery", "recovery score", "", 5),
    SignalKind.STEPS: SignalStyle("Steps", "step count", " a day", 1000),
    SignalKind.RESTING_HEART_RATE: SignalStyle("Resting HR", "resting heart rate", " bpm", 3),
    SignalKind.ENERGY: SignalStyle("Energy", "check-in energy", " out of 5", 0.4),
    SignalKind.MOOD: SignalStyle("Mood", "check-in mood", " out of 5", 0.4),
    SignalKind.SLEEP_QUALITY: SignalStyle("Sleep quality", "sleep rating", " out of 5", 0.4),
    SignalKind.WEIGHT: SignalStyle("Weight", "logged weight", "", 1),
    SignalKind.WORKOUT: SignalStyle("Workouts", "logged training", " sessions a week", 1),
    SignalKind.VITALITY_AGE: SignalStyle("Vitality age", "vitality age", "", 0),
}


def format_signal_value(signal: Signal, value: float) -> str:
    match signal.kind:
        case SignalKind.SLEEP:
            hours, minutes = divmod(round(value), 60)
            return f"{hours}h {minutes}m"
        case SignalKind.STEPS:
            return f"{round(value, -2):,.0f}"
        case SignalKind.RECOVERY | SignalKind.RESTING_HEART_RATE:
            return f"{value:.0f}"
        case _:
            return f"{value:.1f} {signal.unit}".strip()


def describe_signal(signal: Signal) -> str:
    style = SIGNAL_STYLES[signal.kind]
    recent = format_signal_value(signal, signal.recent) + style.suffix
    if signal.kind is SignalKind.VITALITY_AGE:
        return f"Your vitality age is **{recent}**, against a real age of {signal.baseline:.1f}."
    if signal.period:
        return _describe_period_signal(signal, signal.period)
    if signal.baseline is None:
        return f"Your {style.subject} averaged {recent} over the last {SIGNAL_WINDOW_DAYS} days."
    if abs(signal.recent - signal.baseline) < style.min_change:
        return f"Your {style.subject} has held steady at {recent}."
    verb = "risen" if signal.recent > signal.baseline else "dropped"
    baseline = format_signal_value(signal, signal.baseline)
    return f"Your {style.subject} has {verb} from {baseline} to {recent} in the past month."


def _describe_period_signal(signal: Signal, period: Period) -> str:
    verb = "was" if period.day_count == 1 else "averaged"
    value = format_signal_value(signal, signal.recent)
    statement = f"Your {SIGNAL_STYLES[signal.kind].subject} {verb} **{value}** {period.label}"
    if signal.baseline is None:
        return f"{statement}."
    baseline = format_signal_value(signal, signal.baseline)
    return f"{statement}, against a {SIGNAL_WINDOW_DAYS}-day average of {baseline}."
