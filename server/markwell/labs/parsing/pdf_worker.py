"""Reads a PDF from standard input and prints its words as JSON.

This script runs in its own process, so that a PDF that exhausts time or memory cannot affect the
API. It imports nothing from the application, which keeps its start-up short.
"""

import io
import json
import resource
import statistics
import sys
from typing import Any

import pdfplumber
from pdfminer.pdfdocument import PDFEncryptionError
from pdfplumber.page import Page

# Characters that are this many times larger than the body text belong to a logo or watermark.
MAX_RELATIVE_SIZE = 2.5
MAX_SKEW = 0.05


def extract_document(content: bytes, max_page_count: int) -> dict[str, Any]:
    try:
        with pdfplumber.open(io.BytesIO(content)) as pdf:
            if len(pdf.pages) > max_page_count:
                return {"failure": "too_many_pages"}
            return {"pages": [extract_words(page) for page in pdf.pages]}
    except MemoryError:
        return {"failure": "too_complex"}
    # pdfminer raises many built-in exception types on a damaged file.
    except Exception as error:
        is_encrypted = any(isinstance(cause, PDFEncryptionError) for cause in error.args)
        return {"failure": "password_protected" if is_encrypted else "malformed_file"}


def extract_words(page: Page) -> list[list[str | float]]:
    """Return the text, left, right, top and bottom of each word of the body text."""
    if not page.chars:
        return []
    max_size = MAX_RELATIVE_SIZE * statistics.median(char["size"] for char in page.chars)
    body = page.filter(lambda item: item["object_type"] == "char" and is_body_text(item, max_size))
    # Some producers print each character several times to make it bold.
    words = body.dedupe_chars().extract_words(x_tolerance_ratio=0.17, extra_attrs=["size"])
    page.close()
    return [[word["text"], word["x0"], word["x1"], word["top"], word["bottom"]] for word in words]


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
