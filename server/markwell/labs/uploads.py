"""Parsing of a file that arrived over HTTP, with its failures as API errors."""

import hashlib

from markwell.errors import ApiError
from markwell.labs.parsing.errors import FailureCause, UnreadableFileError
from markwell.labs.parsing.files import parse_file
from markwell.labs.parsing.report import ParsedReport

MAX_STORED_RESULT_COUNT = 2000


def parse_upload(content: bytes) -> ParsedReport:
    try:
        report = parse_file(content)
    except UnreadableFileError as error:
        status = 413 if error.cause is FailureCause.FILE_TOO_LARGE else 422
        raise ApiError(status, error.cause, str(error)) from error
    if len(report.rows) > MAX_STORED_RESULT_COUNT:
        message = f"The file has more than {MAX_STORED_RESULT_COUNT} results."
        raise ApiError(422, FailureCause.TOO_MANY_RESULTS, message)
    return report


def compute_content_hash(content: bytes) -> str:
    return hashlib.sha256(content).hexdigest()
