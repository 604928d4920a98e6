"""Reads a PDF from standard input and prints its words as JSON.

This script runs in its own process, so that a PDF that exhausts time or memory cannot affect the
API. It imports nothing from the application, which keeps its start-up short.
"""

import io
import json
import re
import resource
import statistics
import sys
from collections import Counter
from itertools import product
from typing import Any

import pdfplumber
from pdfminer.pdfdevice import PDFDevice
from pdfminer.pdfdocument import PDFEncryptionError
from pdfminer.pdfinterp import PDFPageInterpreter, PDFResourceManager, PDFTextState
from pdfplumber.page import Page
from pdfplumber.utils.text import extract_words

# Characters that are this many times larger than the body text belong to a logo or watermark.
MAX_RELATIVE_SIZE = 2.5
# In points. Smaller characters, such as those that draw a QR code, can outnumber the body text.
MIN_BODY_SIZE = 2
MAX_SKEW = 0.05
INVISIBLE_RENDER_MODE = 3

# Without a Unicode map, a glyph of the Symbol font comes out as the Latin-1 character with its
# code, or in the private-use area. "µg" would be read as "mg" or "g".
SYMBOL_FONT = re.compile(r"(?:^|\+)Symbol")
SYMBOL_GLYPHS = {
    offset + ord(code): glyph
    for code, glyph in zip("mabg£³´<>", "µαβγ≤≥×<>", strict=True)
    for offset in (0, 0xF000)
}


class RenderModeCounter(PDFDevice):
    """Counts the strings that a page draws in each text rendering mode."""

    def __init__(self, resource_manager: PDFResourceManager) -> None:
        super().__init__(resource_manager)
        self.counts: Counter[int] = Counter()

    def render_string(self, textstate: PDFTextState, *_args: Any, **_kwargs: Any) -> None:
        self.counts[textstate.render] += 1


def extract_document(content: bytes, max_page_count: int) -> dict[str, Any]:
    try:
        with pdfplumber.open(io.BytesIO(content)) as pdf:
            if len(pdf.pages) > max_page_count:
                return {"failure": "too_many_pages"}
            return {"pages": [extract_page(page) for page in pdf.pages]}
    except MemoryError:
        return {"failure": "too_complex"}
    # pdfminer raises many built-in exception types on a damaged file.
    except Exception as error:
        is_encrypted = any(isinstance(cause, PDFEncryptionError) for cause in error.args)
        return {"failure": "password_protected" if is_encrypted else "malformed_file"}


def extract_page(page: Page) -> list[list[str | float]] | None:
    """Return the words of `page`, or None if it is a scan."""
    words = None if is_scan(page) else list_words(page)
    page.close()
    return words


def list_words(page: Page) -> list[list[str | float]]:
    """Return the text, left, right, top and bottom of each word of the body text."""
    sizes = [char["size"] for char in page.chars if char["size"] >= MIN_BODY_SIZE]
    if not sizes:
        return []
    max_size = MAX_RELATIVE_SIZE * statistics.median(sizes)
    chars = remove_overprints(
        [decode_glyph(char) for char in page.chars if is_body_text(char, max_size)]
    )
    # Following the text flow keeps a long name apart from the value that it overlaps.
    words = extract_words(chars, use_text_flow=True, x_tolerance_ratio=0.17, extra_attrs=["size"])
    return [[word["text"], word["x0"], word["x1"], word["top"], word["bottom"]] for word in words]


def is_scan(page: Page) -> bool:
    """Tell whether `page` is an image without text, or with an OCR layer, which misreads digits."""
    if not page.images:
        return False
    counter = RenderModeCounter(page.pdf.rsrcmgr)
    PDFPageInterpreter(page.pdf.rsrcmgr, counter).process_page(page.page_obj)
    return not page.chars or counter.counts[INVISIBLE_RENDER_MODE] > counter.counts.total() / 2


def decode_glyph(char: dict[str, Any]) -> dict[str, Any]:
    """Correct the text of a glyph from the Symbol or ZapfDingbats font."""
    font_name, text = str(char["fontname"]), char["text"]
    if "Dingbats" in font_name and text.isascii() and text.isalpha():
        return char | {"text": "\N{REPLACEMENT CHARACTER}"}
    if SYMBOL_FONT.search(font_name):
        return char | {"text": text.translate(SYMBOL_GLYPHS)}
    return char


def remove_overprints(chars: list[dict[str, Any]]) -> list[dict[str, Any]]:
    """Drop the copies of a character that imitate bold. `dedupe_chars` takes quadratic time."""
    unique_chars: dict[tuple[str, int, int], dict[str, Any]] = {}
    for char in chars:
        text, column, row = char["text"], round(char["x0"]), round(char["top"])
        neighbours = (
            unique_chars.get((text, column + column_step, row + row_step))
            for column_step, row_step in product((-1, 0, 1), repeat=2)
        )
        if not any(
            other and abs(other["x0"] - char["x0"]) < char["width"] / 2 for other in neighbours
        ):
            unique_chars[text, column, row] = char
    return list(unique_chars.values())


def is_body_text(char: dict[str, Any], max_size: float) -> bool:
    horizontal_scale, vertical_shear = char["matrix"][:2]
    is_horizontal = abs(vertical_shear) <= MAX_SKEW * abs(horizontal_scale)
    return bool(is_horizontal and char["size"] <= max_size)


def main() -> None:
    max_page_count, max_memory_bytes = map(int, sys.argv[1:])
    # macOS rejects this limit.
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_AS, (max_memory_bytes, max_memory_bytes))
    json.dump(extract_document(sys.stdin.buffer.read(), max_page_count), sys.stdout)


if __name__ == "__main__":
    main()
