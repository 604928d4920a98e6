"""Results that patient portals print as cards: a name, a "Normal range:" line, then a gauge."""

import re
from collections.abc import Iterator

from markwell.labs.parsing.flags import split_flags
from markwell.labs.parsing.numbers import NUMBER_PATTERN
from markwell.labs.parsing.pdf_text import Box, Line, join_text
from markwell.labs.parsing.ranges import RANGE_LABEL, RANGE_PATTERN
from markwell.labs.parsing.text_rows import TextRow, split_numeric_value
from markwell.labs.parsing.unit_text import find_unit

MAX_GAUGE_LINE_COUNT = 4


def remove_badges(lines: list[Line]) -> list[Line]:
    """Drop the "NEW" badge that dashboards print between a name and its value."""
    return [line for line in lines if join_text(line) != "NEW"]


def read_cards(lines: list[Line], index: int) -> Iterator[TextRow]:
    """Yield the cards, one or two side by side, whose range is on the line at `index`."""
    labels = [cell for cell in lines[index] if RANGE_LABEL.match(cell.text)]
    for position, label in enumerate(labels if index else []):
        is_last = position == len(labels) - 1
        right = float("inf") if is_last else labels[position + 1].left - label.height
        window = lines[index - 1 : index + 1 + MAX_GAUGE_LINE_COUNT]
        name_line, range_line, *gauge_lines = (_crop_line(line, label, right) for line in window)
        reference_range = RANGE_LABEL.sub("", " ".join(range_line))
        value = _find_value(gauge_lines, reference_range)
        if len(name_line) == 1 and value:
            yield TextRow(
                name=name_line[0],
                value=value,
                unit=find_unit(reference_range),
                reference_range=reference_range,
            )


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
