"""Splitting of a PDF line that holds several results into one line for each."""

import re
from dataclasses import replace

from markwell.biomarkers.matching import match_by_name
from markwell.biomarkers.units import can_convert
from markwell.labs.parsing.numbers import NUMBER_PATTERN, split_measurement
from markwell.labs.parsing.pdf_text import Line, join_text
from markwell.labs.parsing.ranges import RANGE_PATTERN
from markwell.labs.parsing.unit_text import find_unit

_DIFFERENTIAL_ROW = re.compile(
    rf"(?P<name>[^0-9%]+) (?P<percentage>{NUMBER_PATTERN} ?%) (?P<remainder>.+)"
)
_RANGE_PUNCTUATION = "()[]% "


def split_labelled_cells(line: Line) -> list[Line]:
    """Split "HDL: 40 mg/dL  LDL: 90 mg/dL" before each cell that holds a marker and its value."""
    parts: list[Line] = []
    for cell in line:
        name, _, value = cell.text.partition(":")
        if not parts or (
            split_measurement(value.strip()) and match_by_name(name, find_unit(value))
        ):
            parts.append([])
        parts[-1].append(cell)
    return parts


def split_differential_row(line: Line) -> list[Line]:
    """Split "Neutrophils 55 % 3.3 x10^9/L 2.0-7.5" into the percentage and the absolute count.

    A range after the count belongs to the count. Any other line gives an empty list.
    """
    row = _DIFFERENTIAL_ROW.fullmatch(join_text(line))
    if row is None:
        return []
    remainder = row["remainder"].lstrip(_RANGE_PUNCTUATION)
    range_match = RANGE_PATTERN.match(remainder)
    percentage_range = range_match[0] if range_match else ""
    count_text = remainder.removeprefix(percentage_range).lstrip(_RANGE_PUNCTUATION)

    count = split_measurement(count_text)
    unit = find_unit(count.suffix) if count else ""
    marker = match_by_name(row["name"], unit)
    if marker is None or marker.unit == "%" or not can_convert(marker, unit):
        return []
    return [
        [replace(line[0], text=text) for text in (row["name"], value_text)]
        for value_text in (f"{row['percentage']} {percentage_range}".strip(), count_text)
    ]
