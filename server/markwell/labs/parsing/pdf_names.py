"""Completion of test names that wrap onto the lines above and below their value."""

import re
from dataclasses import replace

from markwell.biomarkers.matching import match_by_name
from markwell.labs.parsing.pdf_text import Line
from markwell.labs.parsing.text_rows import TextRow

# The distance between the middles of two lines of one cell, as a multiple of the text height.
_MAX_LINE_PITCH = 1.6
# A second line that changes what was measured, whether or not the whole name is known.
_QUALIFIER = re.compile(r"\(?(?:ratio|index|urine|free|direct|indirect|ioni[sz]ed)\)?", re.I)
_OPEN_ENDING = re.compile(r"(?:[,/&-]|\([^)]*)$")


def complete_name(result: TextRow, line: Line, above: Line | None, below: Line | None) -> TextRow:
    """Extend the name of `result`. `above` and `below` are adjacent lines without a result."""
    prefix, suffix = _get_fragment(line, above), _get_fragment(line, below)
    name = result.name
    if not name:
        return replace(result, name=f"{prefix} {suffix}".strip())

    candidates = [f"{prefix} {name} {suffix}", f"{name} {suffix}"]
    if suffix and match_by_name(suffix, result.unit) and match_by_name(name, result.unit):
        candidates = []
    if not match_by_name(name, result.unit) or _OPEN_ENDING.search(prefix):
        candidates.append(f"{prefix} {name}")
    else:
        candidates = candidates[1:]
    for candidate in candidates:
        if match_by_name(candidate.strip(), result.unit):
            return replace(result, name=candidate.strip())
    if _QUALIFIER.fullmatch(suffix) or _OPEN_ENDING.search(name):
        return replace(result, name=f"{name} {suffix}".strip())
    if prefix.endswith(("/", "-")):
        return replace(result, name=f"{prefix}{name}")
    return result


def _get_fragment(line: Line, neighbour: Line | None) -> str:
    if not neighbour:
        return ""
    cell, fragment = line[0], neighbour[0]
    is_adjacent = abs(fragment.middle - cell.middle) <= _MAX_LINE_PITCH * cell.height
    is_in_name_column = fragment.left <= cell.left + 2 * cell.height
    return fragment.text if is_adjacent and is_in_name_column else ""
