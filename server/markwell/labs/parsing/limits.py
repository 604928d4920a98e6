"""Limits on a lab file, and the normalization of the text that it contains."""

import re

from markwell.labs.parsing.errors import FailureCause, UnreadableFileError

MAX_FILE_BYTES = 20 * 1024 * 1024
MAX_RESULT_COUNT = 20_000
MAX_LOINC_CODE_COUNT = 20
MAX_NAME_LENGTH = 200
MAX_UNIT_LENGTH = 40
MAX_TEXT_LENGTH = 500

# Control characters (PostgreSQL rejects NUL), zero-width characters and lone surrogates.
_INVISIBLE_CHARACTERS = re.compile("[\x00-\x08\x0e-\x1f\x7f\u200b-\u200f\ufeff\ud800-\udfff]")
_FULL_WIDTH_TO_ASCII = {code: code - 0xFEE0 for code in range(0xFF01, 0xFF5F)}


def clean_text(text: str | None, max_length: int = MAX_TEXT_LENGTH) -> str:
    """Normalize invisible, full-width and space characters, and truncate to `max_length`."""
    if not text:
        return ""
    visible_text = _INVISIBLE_CHARACTERS.sub("", text).translate(_FULL_WIDTH_TO_ASCII)
    return " ".join(visible_text.split())[:max_length]


def check_result_count(result_count: int) -> None:
    if result_count > MAX_RESULT_COUNT:
        raise UnreadableFileError(
            FailureCause.TOO_MANY_RESULTS, f"The file has more than {MAX_RESULT_COUNT} results."
        )
