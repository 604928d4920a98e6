"""Turns result records into response items, in the member's unit system."""

import math
from collections.abc import Iterable, Sequence
from functools import cache
from typing import Literal

from markwell.biomarkers.catalogue import get_biomarker, list_biomarkers
from markwell.profiles.choices import LabUnitSystem
from markwell.results.display import (
    DisplayScale,
    build_reported_scale,
    get_marker_scale,
    strip_trailing_zeros,
)
from markwell.results.flags import OUT_OF_RANGE_FLAGS, Flag
from markwell.results.observations import Comparator, Specimen
from markwell.results.records import ResultRecord
from markwell.results.schemas import PersonalRangeItem, ResultChange, ResultItem, ResultSection
from markwell.results.trends import ChangeSignificance, classify_change, compute_personal_range

OTHER_SECTION = ("other", "Other")

_COMPARATOR_PREFIXES = {
    None: "",
    Comparator.LESS_THAN: "< ",
    Comparator.LESS_OR_EQUAL: "≤ ",
    Comparator.GREATER_THAN: "> ",
    Comparator.GREATER_OR_EQUAL: "≥ ",
}
_MOVES_TOWARD_RANGE = {
    (Flag.LOW, ChangeSignificance.LARGE_RISE),
    (Flag.HIGH, ChangeSignificance.LARGE_DROP),
}


def present_result(
    record: ResultRecord, unit_system: LabUnitSystem, previous: ResultRecord | None = None
) -> ResultItem:
    """Build the item for `record`, with its change from `previous`."""
    scale = _get_scale(record, unit_system)
    value = scale.convert_optional(record.reported_value if record.value is None else record.value)
    low, high = scale.convert_optional(record.ref_low), scale.convert_optional(record.ref_high)
    fitted = scale if value is None else scale.fit_precision(value, low, high)
    return ResultItem(
        id=record.id,
        marker_code=record.marker_code,
        name=_get_display_name(record),
        collected_on=record.collected_on,
        value=value,
        comparator=record.comparator,
        value_text=_format_value_text(record, value, fitted),
        unit="" if value is None else scale.unit_label,
        ref_low=low,
        ref_high=high,
        precision=fitted.precision if scale.biomarker else None,
        range_text=fitted.format_range(
            low,
            high,
            is_low_inclusive=record.is_low_inclusive,
            is_high_inclusive=record.is_high_inclusive,
        ),
        is_catalogue_range=record.is_catalogue_range,
        flag=record.flag,
        is_critical=record.is_critical,
        is_urgent=record.is_urgent,
        has_unknown_unit=bool(record.marker_code) and record.value is None and value is not None,
        source=record.source,
        status=record.status,
        change=_present_change(previous, record, scale) if previous else None,
    )


def present_personal_range(
    history: Sequence[ResultRecord], scale: DisplayScale
) -> PersonalRangeItem | None:
    exact_values = [record.exact_value for record in history if record.exact_value is not None]
    personal_range = compute_personal_range(exact_values)
    if personal_range is None:
        return None
    # HbA1c's conversion has an offset, which can take a bound of zero below zero.
    low, high = max(0.0, scale.convert(personal_range.low)), scale.convert(personal_range.high)
    return PersonalRangeItem(
        low=low,
        high=high,
        range_text=f"{scale.format_value(low)}–{scale.format_value(high)}",
        based_on_count=personal_range.based_on_count,
    )


def format_reported_value(record: ResultRecord, scale: DisplayScale) -> str | None:
    """Return the value and unit on the report, if `scale` shows it in another unit."""
    reported_scale = build_reported_scale(record.ucum_unit or record.raw_unit)
    if record.value is None or record.reported_value is None:
        return None
    if math.isclose(scale.convert(record.value), record.reported_value):
        return None
    number = reported_scale.format_value(record.reported_value)
    return f"{_COMPARATOR_PREFIXES[record.comparator]}{number} {reported_scale.unit_label}".strip()


def group_by_section(items: Iterable[ResultItem]) -> list[ResultSection]:
    """Group `items` by body system in catalogue order, with unknown analytes last."""
    sections: dict[tuple[str, str], list[ResultItem]] = {}
    for item in sorted(items, key=get_catalogue_index):
        system = get_biomarker(item.marker_code).system if item.marker_code else None
        key = (system.code, system.name) if system else OTHER_SECTION
        sections.setdefault(key, []).append(item)
    return [
        ResultSection(code=code, name=name, results=results)
        for (code, name), results in sections.items()
    ]


def get_catalogue_index(result: ResultItem | ResultRecord) -> int:
    indexes = _index_catalogue()
    return indexes.get(result.marker_code, len(indexes))


def is_out_of_range(result: ResultItem | ResultRecord) -> bool:
    return result.is_critical or result.flag in OUT_OF_RANGE_FLAGS


@cache
def _index_catalogue() -> dict[str | None, int]:
    return {biomarker.code: index for index, biomarker in enumerate(list_biomarkers())}


def _get_scale(record: ResultRecord, unit_system: LabUnitSystem) -> DisplayScale:
    if record.marker_code is None or record.value is None:
        return build_reported_scale(record.unit)
    return get_marker_scale(record.marker_code, unit_system)


def _format_value_text(record: ResultRecord, value: float | None, scale: DisplayScale) -> str:
    if value is None:
        return record.text_value or ""
    number = scale.format_value(value)
    if record.comparator is None:
        return number
    # A detection limit is not a measurement, so padding it would imply a false precision.
    return _COMPARATOR_PREFIXES[record.comparator] + strip_trailing_zeros(number)


def _get_display_name(record: ResultRecord) -> str:
    if record.marker_code is not None:
        return get_biomarker(record.marker_code).short_name
    if record.specimen is Specimen.URINE and "urin" not in record.name.casefold():
        return f"{record.name} (urine)"
    return record.name


def _present_change(
    previous: ResultRecord, current: ResultRecord, scale: DisplayScale
) -> ResultChange | None:
    if previous.exact_value is None or current.exact_value is None or scale.biomarker is None:
        return None
    significance = classify_change(
        previous.exact_value, current.exact_value, scale.biomarker.within_person_cv_percent
    )
    previous_value = scale.convert(previous.exact_value)
    # The difference of the rounded values, so that it agrees with the two numbers on screen.
    difference = scale.round_value(scale.convert(current.exact_value)) - scale.round_value(
        previous_value
    )
    return ResultChange(
        direction=_get_direction(difference),
        amount_text=scale.format_value(abs(difference)),
        previous_value_text=scale.format_value(previous_value),
        previous_collected_on=previous.collected_on,
        significance=significance,
        is_improved=_is_improved(previous.flag, current.flag, significance),
    )


def _get_direction(difference: float) -> Literal["up", "down", "unchanged"]:
    if difference == 0:
        return "unchanged"
    return "up" if difference > 0 else "down"


def _is_improved(
    previous: Flag | None, current: Flag | None, significance: ChangeSignificance | None
) -> bool:
    if previous not in OUT_OF_RANGE_FLAGS:
        return False
    return current is Flag.NORMAL or (
        current is previous and (current, significance) in _MOVES_TOWARD_RANGE
    )
