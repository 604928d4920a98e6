"""The error that every parser raises for a file that it cannot read."""

from enum import StrEnum


class FailureCause(StrEnum):
    EMPTY_FILE = "empty_file"
    FILE_TOO_LARGE = "file_too_large"
    TOO_MANY_PAGES = "too_many_pages"
    TOO_MANY_RESULTS = "too_many_results"
    TOO_COMPLEX = "too_complex"
    UNSUPPORTED_FORMAT = "unsupported_format"
    MALFORMED_FILE = "malformed_file"
    SCANNED_PDF = "scanned_pdf"
    PASSWORD_PROTECTED = "password_protected"
    NO_RESULTS = "no_results"


class UnreadableFileError(Exception):
    def __init__(self, cause: FailureCause, message: str) -> None:
        super().__init__(message)
        self.cause = cause
