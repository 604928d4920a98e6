"""Grouping of a page's words into lines of table cells."""

import re
import statistics
from dataclasses import dataclass, replace

from markwell.labs.parsing.numbers import COMPARATOR_PATTERN, NUMBER_PATTERN
from markwell.labs.parsing.ranges import RANGE_CONNECTOR

# A longer line is not a row of a table, and is skipped.
MAX_LINE_LENGTH = 400
MAX_CELL_COUNT = 24

# Distances are multiples of the text height.
_LINE_TOLERANCE = 0.45
_MAX_WRAPPED_LINE_PITCH = 1.6
_CELL_GAP = 0.75
_MAX_OVERLAP = 0.3
_WORD_GAP = 0.12
_DIGIT_GAP = 0.4
_SUPERSCRIPT_HEIGHT = 0.85
_SUPERSCRIPT_RISE = 0.25
_SMALL_PRINT_HEIGHT = 0.7

# Letter spacing splits an emphasized "59" into the words "5" and "9".
_SPACED_DIGIT = re.compile(r"[<>]?[0-9.,]+ [0-9.,]|[0-9]+[.,] [0-9]+|[0-9]+ [.,][0-9]+")
_SPLIT_COMPARISON = re.compile(rf"{COMPARATOR_PATTERN}\t[0-9][^\t]*")
_SPLIT_RANGE = re.compile(rf"[(\[]?{NUMBER_PATTERN}\t{RANGE_CONNECTOR}\t{NUMBER_PATTERN}[)\]]?")


@dataclass(frozen=True, slots=True)
class Box:
    """A word, or a run of adjacent words that forms a table cell."""

    text: str
    left: float
    right: float
    top: float
    bottom: float

    @property
    def height(self) -> float:
        return self.bottom - self.top

    @property
    def middle(self) -> float:
        return (self.top + self.bottom) / 2

    def overlaps(self, other: "Box") -> bool:
        """Tell whether the two boxes share some of their horizontal extent."""
        return self.left < other.right and other.left < self.right

    def is_centered_with(self, other: "Box") -> bool:
        return abs(other.left + other.right - self.left - self.right) <= self.height

    def is_adjacent(self, other: "Box") -> bool:
        """Tell whether the two boxes are vertically as close as two lines of one cell."""
        return abs(other.middle - self.middle) <= _MAX_WRAPPED_LINE_PITCH * self.height


Line = list[Box]


def build_lines(words: list[Box]) -> list[Line]:
    lines = (_merge_cells(_remove_small_print(line)) for line in _group_lines(words))
    return [_join_split_numbers(line) for line in lines if 0 < len(line) <= MAX_CELL_COUNT]


def join_text(boxes: list[Box]) -> str:
    return " ".join(box.text for box in boxes)


def _group_lines(words: list[Box]) -> list[Line]:
    lines: list[Line] = []
    for word in sorted(words, key=lambda word: word.middle):
        anchor = lines[-1][len(lines[-1]) // 2] if lines else None
        tolerance = _LINE_TOLERANCE * max(word.height, anchor.height) if anchor else 0
        if anchor and word.middle - anchor.middle <= tolerance:
            lines[-1].append(word)
        else:
            lines.append([word])
    short_lines = (
        line for line in lines if sum(len(word.text) for word in line) <= MAX_LINE_LENGTH
    )
    return [sorted(line, key=lambda word: word.left) for line in short_lines]


def _merge_cells(words: Line) -> Line:
    height = statistics.median_high(word.height for word in words)
    cells = [words[0]]
    for word in words[1:]:
        cell = cells[-1]
        gap = word.left - cell.right
        if not -_MAX_OVERLAP * height < gap <= _CELL_GAP * height or "|" in (cell.text, word.text):
            cells.append(word)
        else:
            is_spaced_digit = gap < _DIGIT_GAP * height and _SPACED_DIGIT.fullmatch(
                f"{cell.text} {word.text}"
            )
            text = _append_word(cell, word, gap > _WORD_GAP * height and not is_spaced_digit)
            cells[-1] = Box(text, cell.left, max(cell.right, word.right), cell.top, cell.bottom)
    return [cell for cell in cells if cell.text != "|"]


def _append_word(cell: Box, word: Box, has_space: bool) -> str:
    """Append `word`. A superscript is an exponent in a unit, and otherwise a footnote mark."""
    is_raised = word.bottom < cell.bottom - _SUPERSCRIPT_RISE * cell.height
    is_superscript = is_raised and word.height < _SUPERSCRIPT_HEIGHT * cell.height
    if is_superscript and re.fullmatch(r"[0-9, ]+|[A-Z],?", word.text):
        if re.search(r"(?:[x×*] ?|^)10$", cell.text):
            return f"{cell.text}^{word.text}"
        return cell.text + word.text if re.search(r"[/0-9 ]mm?$", cell.text) else cell.text
    return f"{cell.text} {word.text}" if has_space else cell.text + word.text


def _remove_small_print(words: Line) -> Line:
    """Drop words in much smaller type between a name and its value, which name the method."""
    value_index = next((i for i, word in enumerate(words) if i and word.text[0].isdigit()), 0)
    max_height = _SMALL_PRINT_HEIGHT * min(words[0].height, words[value_index].height)
    start_index = next((i for i in range(value_index) if words[i].height < max_height), 0)
    # Small type that adjoins the name, such as a subscript, is part of it.
    if not start_index or not _is_cell_gap(words[start_index - 1], words[start_index]):
        return words
    return [
        word
        for index, word in enumerate(words)
        if index >= value_index or word.height >= max_height or not word.text[0].isalpha()
    ]


def _is_cell_gap(word: Box, next_word: Box) -> bool:
    return next_word.left - word.right > _CELL_GAP * word.height


def _join_split_numbers(cells: Line) -> Line:
    """Join the cells of "<", "0.3" and of "3.5", "-", "5.1", which aligned columns set apart."""
    joined_cells: Line = []
    for cell in cells:
        joined_cells.append(cell)
        for cell_count, pattern in ((2, _SPLIT_COMPARISON), (3, _SPLIT_RANGE)):
            parts = joined_cells[-cell_count:]
            if pattern.fullmatch("\t".join(part.text for part in parts)):
                joined = replace(parts[0], text=join_text(parts), right=cell.right)
                joined_cells[-cell_count:] = [joined]
    return joined_cells
