"""Sentences about results. Every number in them is copied from the context."""

from collections.abc import Iterable, Sequence
from datetime import date
from itertools import pairwise

from markwell.advisor.context import MarkerResult, Measurement
from markwell.phrasing import format_marker_name, join_words
from markwell.results.flags import Flag

# Beyond this, a month name alone could mean either of two years.
MAX_DAYS_WITHOUT_YEAR = 330
MAX_HISTORY_LENGTH = 5
MIN_DRIFT_LENGTH = 4


def capitalize_first(text: str) -> str:
    return text[:1].upper() + text[1:]


def join_marker_names(results: Iterable[MarkerResult]) -> str:
    return join_words(format_marker_name(result.marker_code) for result in results)


def choose_verb(results: Sequence[MarkerResult]) -> str:
    is_plural = len(results) > 1 or results[0].biomarker.short_name.endswith("s")
    return "are" if is_plural else "is"


def format_month(day: date, today: date) -> str:
    return f"{day:%B}" if (today - day).days <= MAX_DAYS_WITHOUT_YEAR else f"{day:%B %Y}"


def format_quantity(number: str, unit: str) -> str:
    return f"{number}{unit}" if unit in ("%", "") else f"{number} {unit}"


def format_value(result: MarkerResult) -> str:
    return format_quantity(result.latest.display_value, result.unit)


def describe_position(result: MarkerResult) -> str:
    """Return a phrase such as "below the lab range of 24 to 307"."""
    low, high = result.ref_low, result.ref_high
    if result.flag is None:
        return "with no lab range that applies to you"
    if low is not None and high is not None:
        relation = {Flag.LOW: "below", Flag.NORMAL: "within", Flag.HIGH: "above"}[result.flag]
        return f"{relation} the lab range of {low} to {high}"
    if high is not None:
        return f"{'over' if result.is_flagged else 'under'} the lab's limit of {high}"
    return f"{'below' if result.is_flagged else 'above'} the lab's minimum of {low}"


def describe_status(result: MarkerResult) -> str:
    name = format_marker_name(result.marker_code)
    value = format_value(result)
    return f"Your **{name} {choose_verb([result])} {value}**, {describe_position(result)}."


def describe_list_item(result: MarkerResult) -> str:
    return f"**{result.biomarker.short_name} {format_value(result)}**, {describe_position(result)}"


def describe_movement(result: MarkerResult) -> str:
    """Return a phrase such as "fell from 41 to 12 ng/mL". Needs an earlier result."""
    previous, latest = result.earlier[-1], result.latest
    if previous.display_value == latest.display_value:
        return f"stayed at {format_value(result)}"
    verb = "rose" if latest.value > previous.value else "fell"
    return f"{verb} from {previous.display_value} to {format_value(result)}"


def describe_finding(result: MarkerResult, today: date) -> str:
    """Return a clause such as "**ferritin fell from 41 to 12 ng/mL** since June and is low"."""
    name, verb = format_marker_name(result.marker_code), choose_verb([result])
    in_range = "back in range" if result.is_improved else "in range"
    status = result.flag if result.is_flagged else in_range
    if result.flag is None:
        return f"**{name} {verb} {format_value(result)}**"
    if not result.has_large_change:
        return f"**{name} {verb} {status} at {format_value(result)}**"
    month = format_month(result.earlier[-1].collected_on, today)
    return f"**{name} {describe_movement(result)}** since {month} and {verb} {status}"


def describe_change(result: MarkerResult, today: date) -> str:
    """Say how the result moved, and whether that exceeds the reference change value."""
    if not result.earlier and result.was_tested_before:
        return "I can't compare it exactly with your earlier results, which are in the Results tab."
    if not result.earlier:
        return "I have no earlier result that I can compare it with."
    previous = result.earlier[-1]
    month = format_month(previous.collected_on, today)
    if previous.display_value == result.latest.display_value:
        return f"That is unchanged since {month}."
    direction = "up" if result.latest.value > previous.value else "down"
    movement = f"That is {direction} from {previous.display_value} in {month}"
    if result.has_large_change:
        return f"{movement}. It's a real change, bigger than normal variation explains."
    variation = ", which is within normal variation" if result.change else ""
    drift, conjunction = find_drift(result), "but" if variation else "and"
    drift_clause = (
        f", {conjunction} it has {drift} at each of your last {len(result.earlier)} draws"
    )
    return f"{movement}{variation}{drift_clause if drift else ''}."


def find_drift(result: MarkerResult) -> str:
    """Return "risen" or "fallen" if a flagged result moved away from the range at every draw."""
    values = [measurement.value for measurement in (*result.earlier, result.latest)]
    if not result.is_flagged or len(values) < MIN_DRIFT_LENGTH:
        return ""
    if result.flag is Flag.HIGH:
        return "risen" if all(older < newer for older, newer in pairwise(values)) else ""
    return "fallen" if all(older > newer for older, newer in pairwise(values)) else ""


def describe_flag_group(results: Sequence[MarkerResult]) -> str:
    """Return a clause such as "**LDL (128 mg/dL)** and **ApoB (104 mg/dL)** are high"."""
    items = (f"**{format_marker_name(r.marker_code)} ({format_value(r)})**" for r in results)
    return f"{join_words(items)} are {results[0].flag}"


def describe_history(result: MarkerResult) -> str:
    if len(result.earlier) < 2:
        return ""
    history = (*result.earlier, result.latest)[-MAX_HISTORY_LENGTH:]
    values = join_words(measurement.display_value for measurement in history)
    name = format_marker_name(result.marker_code)
    return f"Since {history[0].collected_on:%B %Y}, your {name} results have been {values}."


def describe_dated_value(measurement: Measurement, unit: str) -> str:
    return f"{measurement.collected_on:%B %Y}: {format_quantity(measurement.display_value, unit)}"


def describe_long_term_movement(result: MarkerResult) -> str:
    """Return a sentence on the oldest loaded result and the latest. Needs an earlier result."""
    oldest = result.earlier[0]
    return (
        f"**{result.biomarker.short_name}** went from {oldest.display_value} in "
        f"{oldest.collected_on:%B %Y} to {format_value(result)}, {describe_position(result)}."
    )


def describe_in_range(results: Sequence[MarkerResult]) -> str:
    """Return a clause such as "TSH and hemoglobin are in range"."""
    return f"{join_marker_names(results)} {choose_verb(results)} in range"
