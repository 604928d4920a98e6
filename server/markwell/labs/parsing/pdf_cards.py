"""Results that portals print as cards (a name, a "Normal range:" line, a gauge) or as tiles."""

import math
import re
from itertools import product

from markwell.biomarkers.matching import match_by_name
from markwell.biomarkers.units import can_convert
from markwell.labs.parsing.flags import split_flags
from markwell.labs.parsing.numbers import NUMBER_PATTERN
from markwell.labs.parsing.pdf_lines import Box, Line, join_text
from markwell.labs.parsing.ranges import RANGE_LABEL, RANGE_PATTERN
from markwell.labs.parsing.text_rows import TextRow, split_numeric_value
from markwell.labs.parsing.unit_text import find_unit

MAX_GAUGE_LINE_COUNT = 4


def remove_badges(lines: list[Line]) -> list[Line]:
    """Drop the "NEW" badge that dashboards print between a name and its value."""
    return [line for line in lines if join_text(line) != "NEW"]


def read_cards(name_line: Line, range_line: Line, following_lines: list[Line]) -> list[TextRow]:
    """Return the cards, one or two side by side, whose range is on `range_line`."""
    labels = [cell for cell in range_line if RANGE_LABEL.match(cell.text)]
    window = [name_line, range_line, *following_lines]
    cards = []
    for index, label in enumerate(labels):
        right = labels[index + 1].left - label.height if index + 1 < len(labels) else math.inf
        names, range_cells, *gauge_lines = (_crop_line(line, label, right) for line in window)
        reference_range = RANGE_LABEL.sub("", " ".join(range_cells))
        value = _find_value(gauge_lines, reference_range)
        if len(names) == 1 and value:
            unit = find_unit(reference_range)
            cards.append(
                TextRow(name=names[0], value=value, unit=unit, reference_range=reference_range)
            )
    return cards


def read_tiles(name_line: Line, value_line: Line) -> list[TextRow]:
    """Return the tiles: each is a marker's name with an exact value and its unit directly below."""
    tiles = []
    for name, value in product(name_line, value_line):
        measurement = split_numeric_value(value.text) if name.overlaps(value) else None
        if measurement is None or measurement.comparator:
            continue
        unit = find_unit(measurement.suffix)
        marker = match_by_name(name.text, unit)
        if unit and marker and can_convert(marker, unit):
            tiles.append(TextRow(name=name.text.rstrip(": "), value=value.text, unit=unit))
    return tiles


def _crop_line(line: Line, label: Box, right: float) -> list[str]:
    return [cell.text for cell in line if label.left - label.height <= cell.left < right]


def _find_value(gauge_lines: list[list[str]], reference_range: str) -> str | None:
    """Return the one number of the gauge that does not label an end of the range."""
    numbers: list[str] = []
    for cells in gauge_lines:
        texts = [cell for cell in cells if cell.lower() != "value" and split_flags(cell)[1]]
        if not all(map(split_numeric_value, texts)):
            break
        numbers.extend(texts)

    match = RANGE_PATTERN.search(reference_range)
    for bound in re.findall(NUMBER_PATTERN, match[0] if match else ""):
        if bound in numbers and len(numbers) > 1:
            numbers.remove(bound)
    return numbers[0] if len(numbers) == 1 else None
