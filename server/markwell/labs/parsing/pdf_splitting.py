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
    rf"(?P<name>[^0-9%]+) (?P<percentage>{NUMBER_PATTERN} ?%) (?:soit ?:? )?(?P<remainder>.+)"
)
_LIST_SEPARATOR = re.compile(r"[,;] (?=[^,;:]+: ?[<>]?[0-9])")
_NAME_AND_VALUE = re.compile(r"(?P<name>[^\W\d][^:]*?)(?: ?: ?| )(?P<value>[<>]?[0-9].*)")
_RANGE_PUNCTUATION = "()[]%- "


def split_at_marker_names(line: Line) -> list[Line]:
    """Split "HDL: 40 mg/dL, LDL: 90 mg/dL" before each further marker that has a value."""
    cells = [replace(cell, text=text) for cell in line for text in _LIST_SEPARATOR.split(cell.text)]
    parts: list[Line] = []
    for index, cell in enumerate(cells):
        is_result = bool(parts) and _starts_result(cells[index : index + 3])
        if not parts or (is_result and (":" in cell.text or _has_value(parts[-1]))):
            parts.append([])
        parts[-1].append(cell)
    return parts if len(parts) > 1 else [line]


def _has_value(cells: Line) -> bool:
    match = _NAME_AND_VALUE.match(join_text(cells))
    return bool(match and (find_unit(match["value"]) or match_by_name(match["name"])))


def _starts_result(cells: Line) -> bool:
    match = _NAME_AND_VALUE.match(join_text(cells))
    if match is None or len(match["name"]) > len(cells[0].text):
        return False
    return match_by_name(match["name"], find_unit(match["value"])) is not None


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
