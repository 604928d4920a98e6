"""Completion of a result whose name or unit continues on the adjacent lines."""

import re
from dataclasses import replace
from itertools import pairwise

from markwell.biomarkers.matching import match_by_name
from markwell.biomarkers.units import can_convert, normalize_unit
from markwell.labs.parsing.pdf_lines import Box, Line, join_text
from markwell.labs.parsing.text_rows import TextRow
from markwell.labs.parsing.unit_text import is_unit

# A second line that changes what was measured, whether or not the whole name is known.
_QUALIFIER = re.compile(r"\(?(?:ratio|index|urine|free|direct|indirect|ioni[sz]ed)\)?", re.I)
_OPEN_ENDING = re.compile(r"(?:[,/&-]|\([^)]*)$")
_OPEN_PREFIX = re.compile(r"non|free|mean (?:corpuscular|cell)|glyc\w+|.*\w ?[,/-]", re.I)
_UNIT_FIELD = re.compile(r"\W*units? ?: ?(.+)", re.IGNORECASE)
_FIELD_LABEL = re.compile(r"\(?(?:m[eé]th?od|sample|specimen)\w* ?:", re.IGNORECASE)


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


def join_unit_fields(lines: list[Line]) -> list[Line]:
    """Move the unit of a line such as "Unit: g/dL" to the end of the line above."""
    joined_lines: list[Line] = []
    for line in lines:
        field = _UNIT_FIELD.fullmatch(join_text(line))
        if field and is_unit(field[1]) and joined_lines:
            joined_lines[-1] = [*joined_lines[-1], replace(line[-1], text=field[1])]
        else:
            joined_lines.append(line)
    return joined_lines


def complete_name(result: TextRow, line: Line, above: Line | None, below: Line | None) -> TextRow:
    """Extend the name of `result`. `above` and `below` are adjacent lines that hold no result."""
    prefix, suffix = _get_fragment(line, above), _get_fragment(line, below)
    # A remark in parentheses, such as "(Serum)", ends the name of the previous result.
    if re.fullmatch(r"\([^()]*\)", prefix):
        prefix = ""
    # Without a first half above, a name a whole line lower belongs to the next result.
    if not result.name and not prefix and below and below[0].top >= line[0].bottom:
        return result
    return replace(result, name=_join_name(result, prefix, suffix))


def _continues_unit(cell: Box, fragment: Box) -> bool:
    if not cell.is_adjacent(fragment) or not cell.overlaps(fragment):
        return False
    last_word = cell.text.split()[-1]
    return (
        normalize_unit(last_word) is None
        and (last_word.endswith(("/", ".")) or fragment.text.startswith("/"))
        and normalize_unit(last_word + fragment.text) is not None
    )


def _join_name(result: TextRow, prefix: str, suffix: str) -> str:
    def is_marker(text: str) -> bool:
        return match_by_name(text, result.unit) is not None

    name = result.name
    if not name:
        return f"{prefix} {suffix}".strip()
    # A marker's name on the next line is the heading of the next result.
    if _fits_unit(name, result.unit) and is_marker(suffix) and not _OPEN_ENDING.search(name):
        suffix = ""

    candidates = [f"{name} {suffix}"] if suffix else []
    if prefix and (not is_marker(name) or _OPEN_PREFIX.fullmatch(prefix)):
        candidates = [f"{prefix} {name} {suffix}".strip(), *candidates, f"{prefix} {name}"]
    if known_name := next(filter(is_marker, candidates), None):
        is_same_marker = match_by_name(known_name, result.unit) is match_by_name(name, result.unit)
        return name if is_same_marker and not _OPEN_ENDING.search(name) else known_name
    if _OPEN_PREFIX.fullmatch(prefix):
        return f"{prefix} {name}"
    if _QUALIFIER.fullmatch(suffix) or _OPEN_ENDING.search(name):
        return f"{name} {suffix}".strip()
    return name


def _fits_unit(name: str, unit: str) -> bool:
    marker = match_by_name(name, unit)
    return marker is not None and (not normalize_unit(unit) or can_convert(marker, unit))


def _get_fragment(line: Line, neighbour: Line | None) -> str:
    if not neighbour:
        return ""
    cell, fragment = line[0], neighbour[0]
    is_in_name_column = (
        cell.is_centered_with(fragment) or fragment.left <= cell.left + 2 * cell.height
    )
    is_name = is_in_name_column and not _FIELD_LABEL.match(fragment.text)
    return fragment.text if is_name and cell.is_adjacent(fragment) else ""
