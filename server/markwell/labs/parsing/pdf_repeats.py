"""Tests that a PDF prints more than once."""

from dataclasses import replace

from markwell.biomarkers.matching import match_by_name
from markwell.biomarkers.units import normalize_unit
from markwell.labs.parsing.dates import parse_date
from markwell.labs.parsing.flags import is_critical_flag
from markwell.labs.parsing.numbers import parse_comparator
from markwell.labs.parsing.text_rows import TextRow
from markwell.results.observations import Specimen


def remove_repeats(results: list[TextRow]) -> list[TextRow]:
    """Merge the rows that a summary page repeats, often under another name or without a range."""
    unique_results: dict[tuple[object, ...], TextRow] = {}
    for result in results:
        key = (*_identify_test(result), result.value)
        unique_results[key] = _merge_repeat(unique_results.get(key, result), result)
    return list(unique_results.values())


def remove_thresholds(results: list[TextRow]) -> list[TextRow]:
    """Drop a row such as "hs-CRP <1.0 mg/L" from the notes on a test that has an exact result."""
    measured_tests = {_identify_test(row) for row in results if not parse_comparator(row.value)}
    return [
        row
        for row in results
        if not parse_comparator(row.value) or _identify_test(row) not in measured_tests
    ]


def _identify_test(result: TextRow) -> tuple[object, ...]:
    return (
        match_by_name(result.name, result.unit) or (result.name.lower(), result.unit),
        parse_date(result.collection_date),
        result.specimen or Specimen.BLOOD,
    )


def _merge_repeat(earlier: TextRow, later: TextRow) -> TextRow:
    return replace(
        earlier,
        unit=earlier.unit if normalize_unit(earlier.unit) else later.unit or earlier.unit,
        reference_range=earlier.reference_range or later.reference_range,
        flag=earlier.flag if is_critical_flag(earlier.flag) else later.flag,
    )
