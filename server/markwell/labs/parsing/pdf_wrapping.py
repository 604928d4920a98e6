"""Completion of a result whose name, unit or range continues on the adjacent lines."""

import re
from dataclasses import replace
from itertools import pairwise

from markwell.biomarkers.matching import match_by_name
from markwell.biomarkers.units import normalize_unit
from markwell.labs.parsing.numbers import parse_number
from markwell.labs.parsing.pdf_rows import VALUE_LABEL
from markwell.labs.parsing.pdf_text import Box, Line, join_text
from markwell.labs.parsing.ranges import RANGE_LABEL
from markwell.labs.parsing.text_rows import TextRow

# The distance between the middles of two lines of one cell, as a multiple of the text height.
_MAX_LINE_PITCH = 1.6
# In mg/dL. No lab reports a higher serum level as normal.
_MAX_NORMAL_SERUM_MAGNESIUM = 3
# A second line that changes what was measured, whether or not the whole name is known.
_QUALIFIER = re.compile(r"\(?(?:ratio|index|urine|free|direct|indirect|ioni[sz]ed)\)?", re.I)
_OPEN_ENDING = re.compile(r"(?:[,/&-]|\([^)]*)$")
_OPEN_PREFIX = re.compile(r"non|free|mean (?:corpuscular|cell)|glyc\w+|.*\w ?[,/-]", re.I)
_TEST_LABEL = re.compile(r"^(?:test|analyte|investigation)(?: name)? ?: ?", re.IGNORECASE)


def join_wrapped_units(lines: list[Line]) -> list[Line]:
    """Move the second half of a unit, such as "/uL" under "x10(3)", up into its cell."""
    joined_lines = [list(line) for line in lines]
    for upper_line, lower_line in pairwise(joined_lines):
        for index, cell in enumerate(upper_line):
            fragment = next((item for item in lower_line if _continues_unit(cell, item)), None)
            if index and fragment:
                upper_line[index] = replace(cell, text=cell.text + fragment.text)
                lower_line.remove(fragment)
    return [line for line in joined_lines if line]


def complete_result(result: TextRow, line: Line, above: Line | None, below: Line | None) -> TextRow:
    """Extend `result`. `above` and `below` are the adjacent lines, if they hold no result."""
    if VALUE_LABEL.fullmatch(result.name):
        name = _TEST_LABEL.sub("", join_text(above or []))
        name = "Magnesium, RBC" if _is_red_cell_magnesium(name, result) else name
    else:
        name = _complete_name(result, _get_fragment(line, above), _get_fragment(line, below))
    text_below = join_text(below or [])
    range_below = RANGE_LABEL.sub("", text_below) if RANGE_LABEL.match(text_below) else ""
    return replace(result, name=name, reference_range=result.reference_range or range_below)


def _is_red_cell_magnesium(name: str, result: TextRow) -> bool:
    """Function Health's dashboard calls the red cell test "Magnesium", and prints no range."""
    is_not_high = result.name.lower() in ("in range", "below range")
    if name != "Magnesium" or result.unit != "mg/dL" or not is_not_high:
        return False
    return any(value > _MAX_NORMAL_SERUM_MAGNESIUM for value in parse_number(result.value, "."))


def _continues_unit(cell: Box, fragment: Box) -> bool:
    is_below = fragment.middle - cell.middle <= _MAX_LINE_PITCH * cell.height
    overlaps = fragment.left < cell.right and cell.left < fragment.right
    if not is_below or not overlaps:
        return False
    last_word = cell.text.split()[-1]
    return (
        normalize_unit(last_word) is None
        and (last_word.endswith(("/", ".")) or fragment.text.startswith("/"))
        and normalize_unit(last_word + fragment.text) is not None
    )


def _complete_name(result: TextRow, prefix: str, suffix: str) -> str:
    def is_marker(text: str) -> bool:
        return match_by_name(text, result.unit) is not None

    name = result.name
    if not name:
        return f"{prefix} {suffix}".strip()
    # A marker's name on the next line is the heading of the next result.
    if is_marker(name) and is_marker(suffix) and not _OPEN_ENDING.search(name):
        suffix = ""

    candidates = [f"{name} {suffix}"] if suffix else []
    if prefix and (not is_marker(name) or _OPEN_PREFIX.fullmatch(prefix)):
        candidates = [f"{prefix} {name} {suffix}".strip(), *candidates, f"{prefix} {name}"]
    if known_name := next(filter(is_marker, candidates), None):
        return known_name
    if _OPEN_PREFIX.fullmatch(prefix):
        return f"{prefix} {name}"
    if _QUALIFIER.fullmatch(suffix) or _OPEN_ENDING.search(name):
        return f"{name} {suffix}".strip()
    return name


def _get_fragment(line: Line, neighbour: Line | None) -> str:
    if not neighbour:
        return ""
    cell, fragment = line[0], neighbour[0]
    is_adjacent = abs(fragment.middle - cell.middle) <= _MAX_LINE_PITCH * cell.height
    is_in_name_column = fragment.left <= cell.left + 2 * cell.height
    return fragment.text if is_adjacent and is_in_name_column else ""
