"""Splitting of a PDF line that holds several results into one line for each."""

import re
from dataclasses import replace

from markwell.biomarkers.matching import match_by_name
from markwell.biomarkers.unit_parsing import Dimension, parse_unit
from markwell.biomarkers.units import can_convert
from markwell.labs.parsing.flags import split_flags
from markwell.labs.parsing.numbers import NUMBER_PATTERN, split_measurement
from markwell.labs.parsing.pdf_lines import Line, join_text
from markwell.labs.parsing.ranges import RANGE_PATTERN
from markwell.labs.parsing.unit_text import find_unit

_DIFFERENTIAL_ROW = re.compile(
    rf"(?P<name>[^0-9%]+) (?P<percentage>{NUMBER_PATTERN} ?%) (?P<remainder>.+)"
)
_RANGE_PUNCTUATION = "()[]%- "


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

    Any other line gives an empty list.
    """
    row = _DIFFERENTIAL_ROW.fullmatch(join_text(line))
    if row is None:
        return []
    count = split_measurement(RANGE_PATTERN.sub("", row["remainder"]).lstrip(_RANGE_PUNCTUATION))
    unit = find_unit(count.suffix) if count else ""
    if count is None or not _is_count_unit(row["name"], unit):
        return []
    percentage_range, count_range = _assign_ranges(row["remainder"])
    return [
        [replace(line[0], text=text) for text in (row["name"], *cells) if text]
        for cells in (
            (row["percentage"], percentage_range),
            (f"{count.number} {unit}", split_flags(count.suffix)[0], count_range),
        )
    ]


def _is_count_unit(name: str, unit: str) -> bool:
    marker = match_by_name(name, unit)
    if marker is not None:
        return marker.unit != "%" and can_convert(marker, unit)
    parsed_unit = parse_unit(unit)
    return parsed_unit is not None and parsed_unit.dimension is Dimension.CELL_CONCENTRATION


def _assign_ranges(text: str) -> tuple[str, str]:
    """Return the ranges of the percentage and of the count. `text` follows the percentage."""
    ranges = list(RANGE_PATTERN.finditer(text))
    if len(ranges) == 2:
        return ranges[0][0], ranges[1][0]
    if len(ranges) != 1:
        return "", ""
    is_before_count = not text[: ranges[0].start()].strip(_RANGE_PUNCTUATION)
    is_percentage = is_before_count or text[ranges[0].end() :].lstrip().startswith("%")
    return (ranges[0][0], "") if is_percentage else ("", ranges[0][0])
