"""Blocks of previous results under the current ones, whose rows look like results."""

import re

from markwell.labs.parsing.dates import DATE_PATTERN
from markwell.labs.parsing.pdf_headers import read_header
from markwell.labs.parsing.pdf_lines import Box, Line, join_text

# The distance between two lines of one block, as a multiple of the text height.
_MAX_LINE_PITCH = 2
_HISTORY_LABEL = re.compile(
    r"(?:previous|prior|past) (?:results?|values?)|(?:resultados? )?anterior(?:es)?|vorwerte?|"
    r"(?:résultats? )?antérieurs?|antériorités?|(?:risultati|valori) precedenti",
    re.IGNORECASE,
)


def remove_previous_results(lines: list[Line]) -> list[Line]:
    """Drop each "Previous results" label that heads a dated block, and the block's lines."""
    kept_lines: list[Line] = []
    label: Box | None = None
    for index, line in enumerate(lines):
        if _is_block_start(lines[index : index + 2]):
            label = line[0]
        elif label is None or not _is_in_block(line, lines[index - 1], label):
            label = None
            kept_lines.append(line)
    return kept_lines


def _is_block_start(lines: list[Line]) -> bool:
    label = re.sub(r"[():]", "", DATE_PATTERN.sub("", join_text(lines[0]))).strip()
    if not _HISTORY_LABEL.fullmatch(label):
        return False
    return any(DATE_PATTERN.search(join_text(line)) for line in lines)


def _is_in_block(line: Line, line_above: Line, label: Box) -> bool:
    is_adjacent = line[0].middle - line_above[0].middle <= _MAX_LINE_PITCH * label.height
    is_under_label = line[0].left >= label.left - label.height
    return is_adjacent and is_under_label and read_header(line) is None
