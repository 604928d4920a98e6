"""The parser of HL7 v2 ORU messages and batches of them."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, field

import hl7

from markwell.labs.parsing.attachments import decode_pdf
from markwell.labs.parsing.dates import parse_date
from markwell.labs.parsing.errors import FailureCause, UnreadableFileError
from markwell.labs.parsing.limits import MAX_NAME_LENGTH, MAX_RESULT_COUNT, clean_text
from markwell.labs.parsing.numbers import get_message_separator
from markwell.labs.parsing.report import ParsedReport, ReportedPatient
from markwell.labs.parsing.specimens import classify_specimen
from markwell.labs.parsing.text_rows import LOINC_CODE, TextRow, convert_text_row
from markwell.results.observations import ResultStatus, Specimen

MAX_FIELD_COUNT = 50 * MAX_RESULT_COUNT

# MLLP framing characters end a segment too.
_SEGMENT = re.compile(r"(?:^|(?<=[\r\n\x0b\x1c]))[ \t]*((?:MSH|PID|ORC|OBR|OBX|SPM)\W[^\r\n\x1c]*)")
_STATUSES = {
    "C": ResultStatus.CORRECTED,
    "A": ResultStatus.CORRECTED,
    "P": ResultStatus.PRELIMINARY,
    "R": ResultStatus.PRELIMINARY,
    "S": ResultStatus.PRELIMINARY,
    "I": ResultStatus.PRELIMINARY,
    "D": ResultStatus.CANCELLED,
    "W": ResultStatus.CANCELLED,
    "X": ResultStatus.CANCELLED,
}
_CODED_TYPES = {"CE", "CWE", "CNE"}
_ATTACHMENT_TYPES = {"ED", "RP"}
_TIMESTAMP = re.compile(r"([0-9]{8})([0-9]{4}(?:[0-9]{2})?)[.0-9]*([-+][0-9]{4})")


@dataclass(slots=True)
class _Order:
    """An OBR segment, and the OBX and SPM segments that follow it."""

    request: hl7.Segment | None = None
    results: list[hl7.Segment] = field(default_factory=list)
    specimen: hl7.Segment | None = None


def parse_hl7(text: str) -> ParsedReport:
    segments = list(_iterate_segments(text))
    orders = _group_orders(segments)
    results = [(order, result) for order in orders for result in order.results]
    text_rows = [
        _read_result(order, result)
        for order, result in results
        if _get_field(result, 2) not in _ATTACHMENT_TYPES
    ]
    attachments = (
        decode_pdf(_get_field(result, 5, 5))
        for _, result in results
        if _get_field(result, 2) == "ED"
    )
    order_segments = _select_segments(segments, "ORC", "OBR")
    references = (clean_text(_get_field(segment, 2)) for segment in order_segments)
    lab_names = (_get_field(header, 4) for header in _select_segments(segments, "MSH"))
    return ParsedReport(
        rows=[
            convert_text_row(row, get_message_separator(row.value))
            for row in text_rows
            if row.name and (row.value or (row.status is ResultStatus.CANCELLED and row.identifier))
        ],
        lab_name=clean_text(next(lab_names, ""), MAX_NAME_LENGTH) or None,
        patients=list(dict.fromkeys(map(_read_patient, _select_segments(segments, "PID")))),
        order_references=tuple(dict.fromkeys(filter(None, references))),
        pdf=next(filter(None, attachments), None),
    )


def _iterate_segments(text: str) -> Iterator[hl7.Segment]:
    if sum(text.count(delimiter) for delimiter in "|^~&\r\n") > MAX_FIELD_COUNT:
        raise UnreadableFileError(
            FailureCause.TOO_MANY_RESULTS, f"The file has more than {MAX_FIELD_COUNT} fields."
        )
    for message in re.split("\r(?=MSH)", "\r".join(_SEGMENT.findall(text))):
        try:
            yield from hl7.parse(message)
        except (hl7.HL7Exception, IndexError, AssertionError) as error:
            raise UnreadableFileError(
                FailureCause.MALFORMED_FILE, "The HL7 v2 message has no valid MSH segment."
            ) from error


def _select_segments(segments: list[hl7.Segment], *names: str) -> Iterator[hl7.Segment]:
    return (segment for segment in segments if str(segment[0]) in names)


def _get_field(
    segment: hl7.Segment | None, number: int, component: int = 1, repetition: int = 1
) -> str:
    """Return the unescaped text at a 1-based position, or "" when it is absent or null."""
    if segment is None:
        return ""
    try:
        text = str(segment.extract_field(1, number, repetition, component, 1)).strip()
    except (IndexError, ValueError):
        return ""
    return "" if text == '""' else text


def _get_whole_field(segment: hl7.Segment | None, number: int) -> str:
    """Return a field with its delimiters, which senders often leave unescaped in "10^9/L"."""
    return str(segment(number)) if segment is not None and number < len(segment) else ""


def _group_orders(segments: list[hl7.Segment]) -> list[_Order]:
    orders = [_Order()]
    for segment in segments:
        match str(segment[0]):
            case "MSH":
                orders.append(_Order())
            case "OBR":
                orders.append(_Order(request=segment))
            case "OBX":
                orders[-1].results.append(segment)
            case "SPM":
                orders[-1].specimen = segment
    return orders


def _read_patient(segment: hl7.Segment) -> ReportedPatient:
    identifiers = [_get_field(segment, 3, repetition=number) for number in range(1, 6)]
    return ReportedPatient(
        identifiers=tuple(filter(None, map(clean_text, [*identifiers, _get_field(segment, 2)]))),
        date_of_birth=next(iter(parse_date(_get_field(segment, 7)[:8])), None),
    )


def _read_result(order: _Order, result: hl7.Segment) -> TextRow:
    code = _get_field(result, 3) or _get_field(result, 3, 4)
    order_number = _get_field(order.request, 3) or _get_field(order.request, 2)
    identifier = f"{order_number}/{code}/{_get_field(result, 4)}"
    times = (_get_field(result, 14), _get_field(order.request, 7), _get_field(order.specimen, 17))
    # A sender that omits an empty field shifts other text into OBX-14.
    collection_time = next((time for time in times if time[:1].isdigit()), "")
    return TextRow(
        name=_get_field(result, 3, 2) or _get_field(result, 3, 5) or code,
        value=_read_value(result),
        unit=_read_unit(result),
        reference_range=_get_whole_field(result, 7).replace("^", "-"),
        flag=_get_whole_field(result, 8),
        collection_date=_format_timestamp(collection_time),
        issue_date=_get_field(order.request, 22),
        loinc_codes=_read_loinc_codes(result),
        specimen=_read_specimen(order),
        status=_STATUSES.get(_get_field(result, 11), ResultStatus.FINAL),
        identifier=clean_text(identifier, MAX_NAME_LENGTH) if order_number else None,
    )


def _read_value(result: hl7.Segment) -> str:
    value_type = _get_field(result, 2)
    if value_type in _CODED_TYPES:
        return _get_field(result, 5, 2) or _get_field(result, 5)
    if value_type == "SN":
        return "".join(_get_field(result, 5, component) for component in range(1, 5))
    return _get_field(result, 5) or _get_field(result, 5, 2)


def _read_unit(result: hl7.Segment) -> str:
    unit = _get_field(result, 6)
    if unit.endswith("10"):
        return f"{unit}^{_get_field(result, 6, 2)}"
    return unit or _get_field(result, 6, 2)


def _read_loinc_codes(result: hl7.Segment) -> tuple[str, ...]:
    codings = ((_get_field(result, 3, start), _get_field(result, 3, start + 2)) for start in (1, 4))
    # Old messages omit the coding system, or put the rest of the LOINC name in its position.
    return tuple(
        code
        for code, system in codings
        if LOINC_CODE.fullmatch(code) and not re.fullmatch(r"L|99\w+|(?i:local)", system)
    )


def _read_specimen(order: _Order) -> Specimen | None:
    source = f"{_get_whole_field(order.specimen, 4)} {_get_whole_field(order.request, 15)}"
    return classify_specimen(clean_text(source)) or classify_specimen(
        clean_text(_get_field(order.request, 4, 2))
    )


def _format_timestamp(text: str) -> str:
    """Rewrite an HL7 timestamp that has a UTC offset in ISO 8601's basic format."""
    match = _TIMESTAMP.fullmatch(text)
    return "{}T{}{}".format(*match.groups()) if match else text[:8]
