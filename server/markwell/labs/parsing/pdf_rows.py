"""Reading of one PDF line as a result, with the table's columns when it has a header."""

import re
from dataclasses import replace

from markwell.biomarkers.matching import is_non_blood, match_by_name
from markwell.biomarkers.units import can_convert
from markwell.labs.parsing.columns import ColumnRole
from markwell.labs.parsing.dates import DATE_PATTERN
from markwell.labs.parsing.flags import split_flags
from markwell.labs.parsing.numbers import COMPARATOR_PATTERN, NUMBER_PATTERN
from markwell.labs.parsing.pdf_bands import remove_risk_bands
from markwell.labs.parsing.pdf_headers import Column, find_column
from markwell.labs.parsing.pdf_text import Line
from markwell.labs.parsing.ranges import RANGE_LABEL, RANGE_PATTERN
from markwell.labs.parsing.text_rows import LOINC_CODE, TextRow
from markwell.labs.parsing.unit_text import find_unit, is_unit, split_trailing_unit

MAX_NAME_WORD_COUNT = 10

# Text that stands before a value in place of the name, which is then on the line above.
VALUE_LABEL = re.compile(
    r"(?:your |test |observed )?(?:result|value)|(?P<status>(?:in|above|below|out of) range)",
    re.IGNORECASE,
)

_VALUE = re.compile(
    rf"(?P<flag>[HL] |[*↑↓▲▼] ?)?(?P<value>(?:{COMPARATOR_PATTERN} ?)?-?"
    rf"(?:[1-9][0-9]{{0,2}}(?: [0-9]{{3}})+(?![0-9.,]| ?[-–])|{NUMBER_PATTERN}))"
    # A plus sign after one digit is a grade ("2+"), and after a longer number a flag.
    r"(?![0-9]|[.,:/][0-9]|(?<![0-9.,][0-9])\+| ?(?:[-–—]|to) ?[0-9]|-[A-Za-z])"
    # Digits after a space may be the rest of the number, so such a value is not read at all.
    r"(?! [0-9]+(?: [HL]\b|$))(?P<suffix>.*)"
)
_LOINC_LABEL = re.compile(rf" ?[(\[]?LOINC:? ?({LOINC_CODE.pattern})[)\]]?")
_CELL_BREAK = " \t"
_VALUE_START = re.compile(r"(?<=\S)(?: \t?|[:=] ?)(?=[<>≤≥*↑↓▲▼0-9]|[-.][0-9]|[HL] [0-9<>])")
# Labcorp prints the performing lab's number, such as "01", after the name.
_FOOTNOTE = re.compile(r"(?<=[\w)]) 0[1-9](?=$|\s+[<>]?[0-9.]+(?:\s(?![-–])|$))")
_PREVIOUS_RESULT = re.compile(
    r"(?P<current>\s[<>]?[0-9.]+(?:\s+(?:High|Low))?)\s+[<>]?[0-9.]+\*?(?:\s+(?:High|Low))?"
    r"\s+[0-9]{2}/[0-9]{2}/[0-9]{4}"
)
_TEXT_VALUE = re.compile(
    r"(?:negative|positive|(?:non[- ]?)?reactive|(?:not )?detected|absent|present|trace|nil)\b"
    r"|[1-4]\+",
    re.IGNORECASE,
)
# Labels of interpretation tables and of the patient block, which also precede numbers.
_NOT_A_TEST = re.compile(
    r"(?:very |near |above |borderline )?(?:normal|optimal|desirable|borderline|high|low|"
    r"(?:in)?sufficien\w+|deficien\w+|toxic\w*|(?:non|pre)?[- ]?diabet\w+|(?:fe)?males?|adults?|"
    r"accession|barcode|patient|below|above|less|more|"
    r"age|page|phone|tel|fax|ref\w*|range|stage|goal|target|note|comments?)\b"
    r"(?![- ](?:density|sensitiv))|.*\b(?:is|are|was|were|should|if|than|between|may|years)\b"
    r"|[<>=0-9.]+ ?%",
    re.IGNORECASE,
)
_SKIPPED_ROLES = {ColumnRole.IGNORED, ColumnRole.CODE, ColumnRole.SPECIMEN, ColumnRole.CATEGORY}
_DATE_ROLES = {ColumnRole.COLLECTION_DATE, ColumnRole.FALLBACK_DATE}


def read_results(line: Line, columns: list[Column]) -> list[TextRow]:
    """Return the results in `line`: several when the table has a value column for each date.

    A result has an empty name when its name is wrapped onto the adjacent lines.
    """
    line, loinc_codes = _remove_loinc_labels(line)
    is_cumulative = sum(bool(column.date) for column in columns) > 1
    line = remove_risk_bands(line, is_cumulative)
    results = _read_by_columns(line, columns) if columns and len(line) > 1 else []
    if not results and not is_cumulative and not _starts_outside_value_column(line, columns):
        results = _read_by_order(line)
    return [
        replace(result, loinc_codes=loinc_codes)
        for result in results
        if _is_plausible_name(result.name)
    ]


def _remove_loinc_labels(line: Line) -> tuple[Line, tuple[str, ...]]:
    """Take "(LOINC: 718-7)" out of `line`, where it would be read as a range."""
    codes = tuple(code for cell in line for code in _LOINC_LABEL.findall(cell.text))
    cells = [replace(cell, text=_LOINC_LABEL.sub("", cell.text)) for cell in line]
    return [cell for cell in cells if cell.text], codes[:1]


def _read_by_columns(line: Line, columns: list[Column]) -> list[TextRow]:
    cells = [(find_column(columns, cell), cell.text.lstrip(": ")) for cell in line]
    values = [
        (index, column, text)
        for index, (column, text) in enumerate(cells)
        if column.role is ColumnRole.VALUE and (_VALUE.match(text) or _TEXT_VALUE.match(text))
    ]
    if not values:
        return []
    name_parts, details, bounds, date = [], [], [], ""
    value_indexes = [index for index, _, _ in values]
    for index, (column, text) in enumerate(cells):
        if column.role in _DATE_ROLES and DATE_PATTERN.search(text):
            date = text
        elif column.role in (ColumnRole.RANGE_LOW, ColumnRole.RANGE_HIGH):
            bounds.append(text)
        elif index in value_indexes or (index and column.role in _SKIPPED_ROLES):
            continue
        elif index < value_indexes[0] and _is_name_cell(column, text, index):
            name_parts.append(text)
        else:
            details.append(text)
    details.append(" to ".join(bounds) if len(bounds) == 2 else "")

    is_dated = all(column.date for _, column, _ in values)
    results = [
        replace(_build_result(name_parts, text, details), collection_date=column.date or date)
        for _, column, text in (values if is_dated else values[:1])
    ]
    return [result for result in results if _has_evidence(result, is_in_value_column=True)]


def _is_name_cell(column: Column, text: str, index: int) -> bool:
    if column.role in (ColumnRole.UNIT, ColumnRole.RANGE, ColumnRole.FLAG):
        return index == 0 and not is_unit(text)
    return index == 0 or bool(split_flags(text)[1])


def _starts_outside_value_column(line: Line, columns: list[Column]) -> bool:
    """Tell whether the first number in `line` is in a column that is never the result."""
    first_number = next((cell for cell in line[1:] if _VALUE.match(cell.text)), None)
    if not columns or first_number is None:
        return False
    column = find_column(columns, first_number)
    is_under_heading = first_number.right > column.heading.left
    return column.role is ColumnRole.IGNORED or (
        column.role is ColumnRole.RANGE and is_under_heading
    )


def _read_by_order(line: Line) -> list[TextRow]:
    """Read "name, value, then unit and range in any order", at the first number that fits."""
    text = _CELL_BREAK.join(cell.text for cell in line)
    text = _PREVIOUS_RESULT.sub(r"\g<current>", _FOOTNOTE.sub("", text))
    for boundary in _VALUE_START.finditer(text):
        name, remainder = text[: boundary.start()], text[boundary.end() :]
        if re.search(r"(?:\t|: )[0-9<>]|[-–<>=]$", name):
            break
        value, *details = remainder.split(_CELL_BREAK)
        if not _VALUE.match(value):
            continue
        result = _build_result(name.split(_CELL_BREAK), value, details)
        is_separated = boundary[0] != " " or name.endswith(":")
        # In "Vitamin B 12 412", the first number is part of the name and not a digit group.
        if " " in result.value and not is_separated and not match_by_name(result.name):
            continue
        is_tabular = (is_separated and len(line) > 2) or _has_only_result_parts(result, remainder)
        # A colon after the name marks the value as surely as a column does.
        is_labelled = boundary[0].startswith(":") and not result.unit and result.value[0].isdigit()
        if is_tabular and _has_evidence(result, is_in_value_column=is_labelled):
            return [result]
        if _is_capped_egfr(result, remainder):
            return [result]
    return []


def _is_capped_egfr(result: TextRow, remainder: str) -> bool:
    """Tell whether the line is only "Estimated GFR >90", which UK labs print without a range."""
    marker = match_by_name(result.name, result.unit)
    ends_after_unit = remainder.split() == f"{result.value} {result.unit}".split()
    # Interpretation notes use the bare abbreviation.
    is_full_name = " " in result.name
    return bool(marker and marker.code == "egfr") and ends_after_unit and is_full_name


def _has_only_result_parts(result: TextRow, remainder: str) -> bool:
    """Tell whether only flags and a range follow the value up to its unit, unlike in prose."""
    match = _VALUE.match(" ".join(remainder.split()))
    suffix = RANGE_LABEL.sub(" ", RANGE_PATTERN.sub(" ", match["suffix"])) if match else ""
    rest = split_flags(suffix)[1].lstrip("([ )]")
    return rest.startswith(result.unit.split()[0]) if result.unit else not rest


def _build_result(name_parts: list[str], value_text: str, details: list[str]) -> TextRow:
    # Medichecks prints "X" as a flag before the value.
    name_parts = [part for part in name_parts if re.search("[A-Za-z]", part) and part != "X"]
    name, name_unit = split_trailing_unit(_clean_name(name_parts))
    match = _VALUE.match(value_text)
    if match is None:
        return TextRow(name=name, value=value_text)
    details = [detail for detail in (match["suffix"].strip(), *details) if detail]
    details = [DATE_PATTERN.sub("", detail) for detail in details]
    unit = next(filter(None, map(find_unit, details)), name_unit)
    ranges = [detail for detail in details if RANGE_PATTERN.search(detail)]
    flag_cells = [detail.replace(unit, " ") for detail in details if detail not in ranges]
    reference_range = ranges[0].replace(unit, " ") if ranges and unit else "".join(ranges[:1])
    return TextRow(
        name=name,
        value=match["value"],
        unit=unit,
        # A flag that shares the range's cell is not a label of the range.
        reference_range=re.sub(
            r"^\W*(?:high|low|borderline) (?!:)", "", reference_range.strip(), flags=re.I
        ),
        flag=" ".join(
            [match["flag"] or "", *(cell for cell in flag_cells if len(cell.split()) < 4)]
        ),
    )


def _clean_name(parts: list[str]) -> str:
    """Join the cells of a name, without a cell that holds a translation or the lab's own code."""
    name = _FOOTNOTE.sub("", " ".join(parts))
    if len(parts) > 1 and not match_by_name(name) and not is_non_blood(name):
        if re.fullmatch(r"[A-Z0-9-]{2,8}", parts[0]) and match_by_name(parts[1]):
            name = " ".join(parts[1:])
        elif not any(character.isascii() for character in parts[1][:2]):
            name = parts[0]
    name = re.sub(r"^(?:[0-9]{1,2}[.)] |[-#*•·| ]+)", "", name)
    return name.rstrip(" :*†‡=.¹²³")


def _has_evidence(result: TextRow, is_in_value_column: bool) -> bool:
    """Tell whether `result` has enough of a result's parts to rule out prose and addresses."""
    marker = match_by_name(result.name, result.unit)
    is_known = marker is not None
    has_unit, has_range = bool(result.unit), bool(result.reference_range)
    if _TEXT_VALUE.match(result.value):
        return bool(result.name)
    if label := VALUE_LABEL.fullmatch(result.name):
        return has_unit or has_range or bool(label["status"])
    if result.value[0] in "<>≤≥":
        # With less, "LDL <100 mg/dL" is more likely a target than a result.
        return has_unit + has_range + (is_in_value_column and is_known) >= 2
    if is_in_value_column:
        return has_unit or has_range or is_known
    if has_range:
        return has_unit or is_known
    # The unit of a dose, as in "Vitamin D3 1000 IU", does not convert.
    return marker is not None and can_convert(marker, result.unit)


def _is_plausible_name(name: str) -> bool:
    if match_by_name(name) or VALUE_LABEL.fullmatch(name):
        return True
    return len(name.split()) <= MAX_NAME_WORD_COUNT and not _NOT_A_TEST.match(name)
