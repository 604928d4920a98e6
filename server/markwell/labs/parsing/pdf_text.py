"""Extraction of a PDF's text as lines of positioned cells, within time and memory limits."""

import json
import re
import subprocess
import sys
from pathlib import Path
from typing import Any

from markwell.labs.parsing.errors import FailureCause, UnreadableFileError
from markwell.labs.parsing.limits import clean_text
from markwell.labs.parsing.pdf_lines import Box, Line, build_lines

MAX_PAGE_COUNT = 50
MAX_MEMORY_BYTES = 1024 * 1024 * 1024
TIMEOUT_SECONDS = 40
MAX_WORD_COUNT = 100_000

# An unmapped glyph, or an icon from a private-use font.
_UNKNOWN_GLYPH = r"(?:\(cid:\d+\)|[\ue000-\uf8ff\ufffd-\uffff])"
_WORD_REPLACEMENTS = (
    # Calibri's "ti" ligature, which Windows prints without a Unicode map.
    (re.compile(r"(?<=[a-z])(?:\(cid:415\)|Ɵ)"), "ti"),
    # In a unit, an unknown glyph can be a prefix or an exponent, so the unit must stay unknown.
    (re.compile(rf"{_UNKNOWN_GLYPH}(?=[A-Za-z]{{0,3}}/)"), "?"),
    (re.compile(rf"{_UNKNOWN_GLYPH}|\.{{4,}}|_{{3,}}"), " "),
    (re.compile(r"(?<![0-9.,])10[~ˆ](?=(?:3|6|9|12)/)"), "10^"),
)

_WORKER_PATH = Path(__file__).with_name("pdf_worker.py")
_FAILURE_MESSAGES = {
    FailureCause.TOO_MANY_PAGES: f"The PDF has more than {MAX_PAGE_COUNT} pages.",
    FailureCause.TOO_COMPLEX: "The PDF exceeds the time or memory limit for text extraction.",
    FailureCause.PASSWORD_PROTECTED: "The PDF is password-protected.",
    FailureCause.MALFORMED_FILE: "The PDF is damaged or incomplete.",
    FailureCause.SCANNED_PDF: "The PDF is a scan or photo and has no original text.",
}


def extract_pages(content: bytes) -> tuple[list[list[Line]], tuple[int, ...]]:
    """Return the lines of each page, and the numbers of the pages that are scans."""
    raw_pages = _run_worker(content)
    scanned_page_numbers = tuple(
        number for number, words in enumerate(raw_pages, start=1) if words is None
    )
    pages = [_build_boxes(words or []) for words in raw_pages]
    word_count = sum(len(words) for words in pages)
    if word_count == 0:
        raise _build_error(FailureCause.SCANNED_PDF)
    if word_count > MAX_WORD_COUNT:
        raise _build_error(FailureCause.TOO_COMPLEX)
    return [build_lines(words) for words in pages], scanned_page_numbers


def _build_error(cause: FailureCause) -> UnreadableFileError:
    return UnreadableFileError(cause, _FAILURE_MESSAGES[cause])


def _run_worker(content: bytes) -> list[list[Any] | None]:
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
    return list(document["pages"])


def _build_boxes(words: list[Any]) -> list[Box]:
    return [Box(text, *edges) for raw_text, *edges in words if (text := _clean_word(raw_text))]


def _clean_word(text: str) -> str:
    for pattern, replacement in _WORD_REPLACEMENTS:
        text = pattern.sub(replacement, text)
    return clean_text(text)
