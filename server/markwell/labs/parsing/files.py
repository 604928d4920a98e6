"""The entry point of parsing, which selects a parser by the content of a file."""

import re
from enum import StrEnum

from markwell.labs.parsing.attachments import PDF_SIGNATURE
from markwell.labs.parsing.csv_files import parse_csv
from markwell.labs.parsing.errors import FailureCause, UnreadableFileError
from markwell.labs.parsing.fhir import parse_fhir
from markwell.labs.parsing.hl7v2 import parse_hl7
from markwell.labs.parsing.limits import MAX_FILE_BYTES, check_result_count
from markwell.labs.parsing.pdf_files import parse_pdf
from markwell.labs.parsing.report import ParsedReport

_SIGNATURE_SEARCH_BYTES = 1024


class FileFormat(StrEnum):
    PDF = "pdf"
    FHIR = "fhir"
    HL7_V2 = "hl7v2"
    CSV = "csv"


_TEXT_PARSERS = {
    FileFormat.FHIR: parse_fhir,
    FileFormat.HL7_V2: parse_hl7,
    FileFormat.CSV: parse_csv,
}


def parse_file(content: bytes) -> ParsedReport:
    """Return a report with at least one row, or raise `UnreadableFileError`."""
    if len(content) > MAX_FILE_BYTES:
        raise UnreadableFileError(
            FailureCause.FILE_TOO_LARGE, f"The file is larger than {MAX_FILE_BYTES // 2**20} MB."
        )
    if not content.strip():
        raise UnreadableFileError(FailureCause.EMPTY_FILE, "The file is empty.")

    file_format = detect_format(content)
    if file_format is FileFormat.PDF:
        report = parse_pdf(content)
    else:
        report = _TEXT_PARSERS[file_format](content.decode("utf-8-sig", errors="replace"))
    if not report.rows:
        raise UnreadableFileError(FailureCause.NO_RESULTS, "The file contains no lab results.")
    check_result_count(len(report.rows))
    return report


def detect_format(content: bytes) -> FileFormat:
    start = content[:_SIGNATURE_SEARCH_BYTES].removeprefix(b"\xef\xbb\xbf").lstrip()
    if start.startswith((b"{", b"[")):
        return FileFormat.FHIR
    if re.search(rb"(?:^|[\r\n\x0b])(?:MSH|FHS|BHS)\W\W", start):
        return FileFormat.HL7_V2
    return FileFormat.PDF if PDF_SIGNATURE in start else FileFormat.CSV
