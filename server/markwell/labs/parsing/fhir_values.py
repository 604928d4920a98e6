"""Conversion of the code, value and range of a FHIR Observation or component."""

from dataclasses import replace
from decimal import Decimal

from markwell.labs.parsing.fhir_resources import Component, Quantity, ReferenceRange
from markwell.labs.parsing.flags import is_critical_flag
from markwell.labs.parsing.limits import (
    MAX_LOINC_CODE_COUNT,
    MAX_NAME_LENGTH,
    MAX_UNIT_LENGTH,
    clean_text,
)
from markwell.labs.parsing.numbers import get_message_separator, parse_comparator
from markwell.labs.parsing.ranges import parse_range
from markwell.labs.parsing.specimens import resolve_specimen
from markwell.labs.parsing.text_rows import LOINC_CODE, read_value
from markwell.results.observations import LabRange, Observation

_NORMAL_RANGE_TYPES = {"normal", "recommended"}
_EMPTY_QUANTITY = Quantity()


def read_component(
    component: Component, template: Observation
) -> tuple[Observation, tuple[float, ...]]:
    """Add the content of `component` to `template`, which holds the dates, specimen and status."""
    labels = component.code.get_labels()
    loinc_codes = _get_loinc_codes(component)[:MAX_LOINC_CODE_COUNT]
    quantity = component.value_quantity or _EMPTY_QUANTITY
    observation = replace(
        template,
        name=clean_text(labels[0], MAX_NAME_LENGTH) if labels else "",
        loinc_codes=loinc_codes,
        specimen=resolve_specimen(clean_text(" ".join(labels)), loinc_codes, template.specimen),
        raw_unit=clean_text(quantity.unit or quantity.code, MAX_UNIT_LENGTH) or None,
        ucum_unit=clean_text(quantity.code, MAX_UNIT_LENGTH) or None,
        lab_range=_read_range(component),
        is_lab_critical=any(
            is_critical_flag(code)
            for concept in component.interpretation
            for code in concept.get_codes()
        ),
    )
    number = quantity.value if quantity.value is not None else component.value_integer
    if number is not None:
        comparator = parse_comparator(quantity.comparator)
        raw_value = f"{comparator or ''}{_format_decimal(number)}"
        return (
            replace(observation, value=float(number), comparator=comparator, raw_value=raw_value),
            (),
        )
    text = clean_text(_get_text(component))
    return read_value(replace(observation, raw_value=text), get_message_separator(text))


def _get_loinc_codes(component: Component) -> tuple[str, ...]:
    return tuple(
        coding.code.strip()
        for coding in component.code.coding
        if coding.code
        and LOINC_CODE.fullmatch(coding.code.strip())
        and _is_loinc_system(coding.system)
    )


def _is_loinc_system(system: str | None) -> bool:
    return not system or "loinc" in system.lower() or system.endswith("2.16.840.1.113883.6.1")


def _get_text(component: Component) -> str | None:
    if component.value_codeable_concept:
        return next(iter(component.value_codeable_concept.get_labels()), None)
    if component.value_boolean is not None:
        return "Yes" if component.value_boolean else "No"
    if ratio := component.value_ratio:
        return f"{_format_quantity(ratio.numerator)}:{_format_quantity(ratio.denominator)}"
    if interval := component.value_range:
        low, high = _format_quantity(interval.low), _format_quantity(interval.high)
        return f"{low}-{high}" if low and high else f">={low}" if low else f"<={high}"
    return component.value_string


def _format_quantity(quantity: Quantity | None) -> str:
    return "" if quantity is None or quantity.value is None else _format_decimal(quantity.value)


def _format_decimal(number: Decimal) -> str:
    return clean_text(str(number))


def _read_range(component: Component) -> LabRange | None:
    """Return the normal range, unless several (by sex, age or cycle phase) compete."""
    candidates = component.reference_range
    normal_ranges = [candidate for candidate in candidates if _is_normal_range(candidate)]
    if len(normal_ranges) != 1:
        return None
    reference_range = normal_ranges[0]
    low, high = reference_range.low or _EMPTY_QUANTITY, reference_range.high or _EMPTY_QUANTITY
    text = clean_text(reference_range.text)
    text_range = parse_range(text, ".") if text else None
    if low.value is None and high.value is None:
        return text_range
    if any(_has_other_unit(bound, component.value_quantity) for bound in (low, high)):
        return None
    lab_range = LabRange(
        low=None if low.value is None else float(low.value),
        high=None if high.value is None else float(high.value),
        is_low_inclusive=low.comparator != ">",
        is_high_inclusive=high.comparator != "<",
    )
    # Bounds are inclusive in FHIR, so only the text can state "<200".
    if text_range and (text_range.low, text_range.high) == (lab_range.low, lab_range.high):
        return text_range
    is_inverted = low.value is not None and high.value is not None and low.value > high.value
    return None if is_inverted else lab_range


def _is_normal_range(reference_range: ReferenceRange) -> bool:
    codes = reference_range.type.get_codes() if reference_range.type else []
    return not codes or any(code.lower() in _NORMAL_RANGE_TYPES for code in codes)


def _has_other_unit(bound: Quantity, quantity: Quantity | None) -> bool:
    if quantity is None:
        return False
    bound_units = {unit.lower() for unit in (bound.unit, bound.code) if unit}
    value_units = {unit.lower() for unit in (quantity.unit, quantity.code) if unit}
    return bool(bound_units and value_units) and bound_units.isdisjoint(value_units)
