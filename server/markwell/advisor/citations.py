"""Resolves the records that an answer cites to their value, unit and date."""

from datetime import date

from pydantic.alias_generators import to_camel

from markwell.advisor.answers import Answer
from markwell.advisor.built_in.signal_wording import SIGNAL_STYLES, format_signal_value
from markwell.advisor.context import SIGNAL_WINDOW_DAYS, MarkerResult, Signal
from markwell.reviews.drafts import Citation


def build_citations(answer: Answer, today: date) -> list[Citation]:
    return [
        *map(_cite_result, answer.cited_results),
        *(_cite_signal(signal, today) for signal in answer.cited_signals),
    ]


def _cite_result(result: MarkerResult) -> Citation:
    return Citation(
        kind="result",
        record_id=result.result_id,
        subject=result.marker_code,
        label=result.biomarker.short_name,
        value=result.latest.display_value,
        unit=result.unit,
        measured_on=result.latest.collected_on,
        flag=result.flag.value if result.flag else None,
    )


def _cite_signal(signal: Signal, today: date) -> Citation:
    day_count = signal.period.day_count if signal.period else SIGNAL_WINDOW_DAYS
    return Citation(
        kind=signal.source,
        subject=to_camel(signal.kind),
        label=SIGNAL_STYLES[signal.kind].label,
        value=format_signal_value(signal, signal.recent),
        unit="",
        measured_on=signal.period.last_day if signal.period else today,
        period_days=None if signal.source == "vitality" or day_count == 1 else day_count,
    )
