"""Extraction of a PDF's text as lines of positioned cells, within time and memory limits."""

import json
import re
import statistics
import subprocess
import sys
from dataclasses import dataclass
from pathlib import Path

from markwell.labs.parsing.errors import FailureCause, UnreadableFileError
from markwell.labs.parsing.limits import clean_text

MAX_PAGE_COUNT = 50
MAX_MEMORY_BYTES = 1024 * 1024 * 1024
TIMEOUT_SECONDS = 40
# A longer line is not a row of a table, and is skipped.
MAX_LINE_LENGTH = 400
MAX_WORD_COUNT = 100_000

# Distances are multiples of the text height.
_LINE_TOLERANCE = 0.45
_CELL_GAP = 0.75
_MAX_OVERLAP = 0.3
_WORD_GAP = 0.12
_DIGIT_GAP = 0.4
_SUPERSCRIPT_HEIGHT = 0.85

# Letter spacing splits an emphasized "59" into the words "5" and "9".
_SPACED_DIGIT = re.compile(r"[<>]?[0-9.,]+ [0-9.,]|[0-9]+[.,] [0-9]+|[0-9]+ [.,][0-9]+")

_WORKER_PATH = Path(__file__).with_name("pdf_worker.py")
_FAILURE_MESSAGES = {
    FailureCause.TOO_MANY_PAGES: f"The PDF has more than {MAX_PAGE_COUNT} pages.",
    FailureCause.TOO_COMPLEX: "The PDF exceeds the time or memory limit for text extraction.",
    FailureCause.PASSWORD_PROTECTED: "The PDF is password-protected.",
    FailureCause.MALFORMED_FILE: "The PDF is damaged or incomplete.",
    FailureCause.SCANNED_PDF: "The PDF is a scan or photo and has no text layer.",
}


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


Line = list[Box]


def extract_pages(content: bytes) -> list[list[Line]]:
    pages = _run_worker(content)
    word_count = sum(len(words) for words in pages)
    if word_count == 0:
        raise _build_error(FailureCause.SCANNED_PDF)
    if word_count > MAX_WORD_COUNT:
        raise _build_error(FailureCause.TOO_COMPLEX)
    return [list(filter(None, map(_merge_cells, _group_lines(words)))) for words in pages]


def join_text(boxes: list[Box]) -> str:
    return " ".join(box.text for box in boxes)


def _build_error(cause: FailureCause) -> UnreadableFileError:
    return UnreadableFileError(cause, _FAILURE_MESSAGES[cause])


def _run_worker(content: bytes) -> list[list[Box]]:
    # -P keeps this directory off sys.path, where numbers.py would shadow the standard library.
    command = [sys.executable, "-P", str(_WORKER_PATH), str(MAX_PAGE_COUNT), str(MAX_MEMORY_BYTES)]
    try:
        process = subprocess.run(
            command, input=content, capture_output=True, timeout=TIMEOUT_SECONDS, check=True
        )
    except subprocess.SubprocessError as error:
        raise _build_error(FailureCause.TOO_COMPLEX) from error
    document = json.loads(process.stdout)
    if "failure" in document:
        raise _build_error(FailureCause(document["failure"]))
    return [
        [Box(text, *edges) for raw_text, *edges in page if (text := _clean_word(raw_text))]
        for page in document["pages"]
    ]


def _clean_word(text: str) -> str:
    """Remove unmapped glyphs, icons from private-use fonts, and dot leaders."""
    return clean_text(re.sub(r"\(cid:\d+\)|[\ue000-\uf8ff]|\.{4,}|_{3,}", " ", text))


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
    is_superscript = word.height < _SUPERSCRIPT_HEIGHT * cell.height and word.middle < cell.middle
    if is_superscript and re.fullmatch(r"[0-9, ]+|[A-Z],?", word.text):
        if re.search(r"(?:[x×*] ?|^)10$", cell.text):
            return f"{cell.text}^{word.text}"
        return cell.text + word.text if re.search(r"[/0-9 ]mm?$", cell.text) else cell.text
    return f"{cell.text} {word.text}" if has_space else cell.text + word.text
