"""Completion of a reference range that starts or continues on the lines around its result."""

import re
from dataclasses import replace

from markwell.labs.parsing.dates import DATE_PATTERN
from markwell.labs.parsing.pdf_lines import Box, Line, join_text
from markwell.labs.parsing.ranges import RANGE_LABEL, RANGE_PATTERN
from markwell.labs.parsing.text_rows import TextRow

MAX_RANGE_LINE_COUNT = 4


def complete_range(
    result: TextRow, line: Line, above: Line | None, following_lines: list[Line]
) -> TextRow:
    """Give `result` every line of its range, so that `parse_range` can tell which one applies.

    `above` and `following_lines` are the neighbouring lines that hold no result.
    """
    range_cells = [cell for cell in line[1:] if RANGE_PATTERN.search(cell.text)]
    if result.reference_range and range_cells:
        parts = [result.reference_range, *_list_continuation(range_cells[-1], following_lines)]
    elif not result.reference_range and _starts_range(result, line, following_lines):
        below, *later_lines = following_lines
        parts = [
            RANGE_LABEL.sub("", _strip_bullet(below)),
            *_list_continuation(below[-1], later_lines),
            *_list_continuation(below[-1], [above] if above else []),
        ]
    else:
        return result
    return replace(result, reference_range="; ".join(filter(None, parts)))


def _starts_range(result: TextRow, line: Line, following_lines: list[Line]) -> bool:
    """Tell whether the first of `following_lines` is a range label, or a wrapped range cell."""
    if not following_lines:
        return False
    below = following_lines[0]
    text = _strip_bullet(below)
    is_wrapped = line[-1].is_adjacent(below[0]) and below[0].left > line[-1].right
    is_bare_range = is_wrapped and result.unit and RANGE_PATTERN.fullmatch(text)
    return bool(RANGE_LABEL.match(text) or is_bare_range)


def _strip_bullet(line: Line) -> str:
    return join_text(line).lstrip("•·- ")


def _list_continuation(range_cell: Box, neighbours: list[Line]) -> list[str]:
    """Return the ranges in the unbroken run of `neighbours` that are aligned with `range_cell`."""
    texts = []
    for neighbour in neighbours:
        cells = [cell for cell in neighbour if cell.right > range_cell.left]
        if not cells or not _continues_cell(range_cell, cells[0]):
            break
        # A number further left is the value of another row, which owns the range.
        has_value = any(re.match(r"[<>]?[0-9]", cell.text) for cell in neighbour[1 : -len(cells)])
        if has_value or not RANGE_PATTERN.search(DATE_PATTERN.sub("", join_text(cells))):
            break
        texts.append(join_text(cells))
        range_cell = cells[0]
    return texts


def _continues_cell(cell: Box, fragment: Box) -> bool:
    is_aligned = abs(fragment.left - cell.left) <= cell.height or cell.is_centered_with(fragment)
    return is_aligned and cell.is_adjacent(fragment)
