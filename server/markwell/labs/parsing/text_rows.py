"""Conversion of results whose fields are all text, using the conventions of the whole file."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, replace

from markwell.labs.parsing.dates import DateOrder, detect_date_order, parse_date, parse_timestamp
from markwell.labs.parsing.flags import LEADING_FLAG_PATTERN, is_critical_flag, split_flags
from markwell.labs.parsing.limits import (
    MAX_NAME_LENGTH,
    MAX_UNIT_LENGTH,
    check_result_count,
    clean_text,
)
from markwell.labs.parsing.numbers import (
    DecimalSeparator,
    Measurement,
    detect_decimal_separator,
    has_ambiguous_number,
    parse_number,
    split_measurement,
)
from markwell.labs.parsing.ranges import RANGE_PATTERN, parse_range
from markwell.labs.parsing.report import ParsedRow
from markwell.labs.parsing.specimens import resolve_specimen
from markwell.labs.parsing.unit_text import find_unit, is_unit
from markwell.results.observations import Observation, ResultStatus, Specimen

LOINC_CODE = re.compile(r"[0-9]{1,6}-[0-9]")


@dataclass(frozen=True, slots=True, kw_only=True)
class TextRow:
    name: str
    value: str
    unit: str = ""
    reference_range: str = ""
    flag: str = ""
    collection_date: str = ""
    # Offered to the member when `collection_date` is absent.
    issue_date: str = ""
    loinc_codes: tuple[str, ...] = ()
    specimen: Specimen | None = None
    status: ResultStatus = ResultStatus.FINAL
    identifier: str | None = None


def convert_text_rows(rows: Sequence[TextRow], context: Iterable[str] = ()) -> list[ParsedRow]:
    """Convert `rows`. Other dates of the file, given in `context`, help to settle date order."""
    check_result_count(len(rows))
    values = [_get_number(row.value) for row in rows]
    ranges = [_get_range_numbers(row.reference_range) for row in rows]
    file_separator = detect_decimal_separator([*values, *ranges])
    # A lab can print values with a decimal comma beside ranges that were typed with a point.
    value_separator = detect_decimal_separator(values)
    separators = (
        file_separator or (None if has_ambiguous_number(text) else value_separator)
        for text in ranges
    )
    order = detect_date_order({*context, *(row.collection_date for row in rows)})
    return [
        convert_text_row(row, separator, order)
        for row, separator in zip(rows, separators, strict=True)
    ]


def convert_text_row(
    row: TextRow, separator: DecimalSeparator | None, order: DateOrder | None = None
) -> ParsedRow:
    dates = parse_date(row.collection_date, order)
    observation = Observation(
        name=clean_text(row.name, MAX_NAME_LENGTH),
        loinc_codes=row.loinc_codes,
        specimen=resolve_specimen(clean_text(row.name), row.loinc_codes, row.specimen),
        raw_value=clean_text(row.value),
        raw_unit=clean_text(row.unit, MAX_UNIT_LENGTH) or None,
        lab_range=parse_range(clean_text(row.reference_range), separator),
        is_lab_critical=is_critical_flag(row.flag),
        status=row.status,
        identifier=row.identifier,
        collected_on=dates[0] if len(dates) == 1 else None,
        collected_at=parse_timestamp(row.collection_date),
    )
    observation, value_options = read_value(observation, separator)
    if observation.raw_unit is None and observation.lab_range:
        range_unit = find_unit(clean_text(row.reference_range))
        observation = replace(observation, raw_unit=range_unit[:MAX_UNIT_LENGTH] or None)
    date_options = () if len(dates) == 1 else dates or parse_date(row.issue_date, order)
    return ParsedRow(observation, value_options, date_options)


def read_value(
    observation: Observation, separator: DecimalSeparator | None
) -> tuple[Observation, tuple[float, ...]]:
    """Fill in the number or the text that `raw_value` holds, and return any competing readings."""
    measurement = split_numeric_value(observation.raw_value)
    readings = parse_number(measurement.number, separator) if measurement else ()
    if measurement is None or not readings:
        return replace(observation, text_value=observation.raw_value or None), ()

    flags, unit = split_flags(measurement.suffix)
    observation = replace(
        observation,
        value=readings[0] if len(readings) == 1 else None,
        comparator=measurement.comparator,
        raw_value=f"{measurement.comparator or ''}{measurement.number}",
        raw_unit=observation.raw_unit or unit[:MAX_UNIT_LENGTH] or None,
        is_lab_critical=observation.is_lab_critical or is_critical_flag(flags),
    )
    return observation, readings if len(readings) > 1 else ()


def split_numeric_value(text: str) -> Measurement | None:
    """Split a number with its optional flag and unit. Return None for "1+", "1:40" or "2-5"."""
    measurement = split_measurement(re.sub(f"^{LEADING_FLAG_PATTERN}", "", text))
    if measurement is None:
        return None
    _, unit = split_flags(measurement.suffix)
    is_fraction = re.match(r"/ ?[0-9]", unit) is not None and not unit.startswith("/100")
    return measurement if not unit or (is_unit(unit) and not is_fraction) else None


def _get_number(value: str) -> str:
    measurement = split_numeric_value(clean_text(value))
    return measurement.number if measurement else ""


def _get_range_numbers(text: str) -> str:
    return " ".join(match[0] for match in RANGE_PATTERN.finditer(clean_text(text)))
