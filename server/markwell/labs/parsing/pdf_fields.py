"""The name, value, unit, range and flag in the cells of one PDF result."""

import re
from itertools import takewhile

from markwell.biomarkers.matching import is_non_blood, match_by_name
from markwell.labs.parsing.dates import DATE_PATTERN
from markwell.labs.parsing.flags import LEADING_FLAG_PATTERN
from markwell.labs.parsing.numbers import COMPARATOR_PATTERN, NUMBER_PATTERN
from markwell.labs.parsing.ranges import RANGE_CONNECTOR, RANGE_PATTERN
from markwell.labs.parsing.text_rows import TextRow, split_numeric_value
from markwell.labs.parsing.unit_text import find_unit, split_trailing_unit

MAX_FLAG_WORD_COUNT = 3

# These also occur as a sign or in other text, so they count only after a marker's name.
_WEAK_PREFIX_PATTERN = r"(?:[-+–=]{1,2}|(?i:high|low)) "
VALUE_PREFIX_PATTERN = f"(?:{LEADING_FLAG_PATTERN}|{_WEAK_PREFIX_PATTERN})"
NUMERIC_VALUE = re.compile(
    rf"(?P<flag>{VALUE_PREFIX_PATTERN})?(?P<value>(?:{COMPARATOR_PATTERN} ?)?-?"
    rf"(?:[1-9][0-9]{{0,2}}(?: [0-9]{{3}})+(?![0-9.,]| ?[-–])|{NUMBER_PATTERN}))"
    # A plus sign after one digit is a grade ("2+"), and after a longer number a flag.
    rf"(?![0-9]|(?:[.,:/]| / )[0-9]|(?<![0-9.,][0-9])\+| ?{RANGE_CONNECTOR} ?[0-9]|-[A-Za-z])"
    # Digits after a space may be the rest of the number, so such a value is not read at all.
    r"(?! [0-9]+(?: [HL]\b|$))(?P<suffix>.*)"
)
# Labcorp prints the performing lab's number, such as "01", after the name.
FOOTNOTE = re.compile(r"(?<=[\w)]) 0[1-9](?=$|\s+[<>]?[0-9.]+(?:\s(?![-–])|$))")
_FLAG_BEFORE_RANGE = re.compile(r"^\W*(?:high|low|borderline) (?!:)", re.IGNORECASE)
# Medichecks prints "X" as a flag before the value.
_FLAG_CELL = re.compile(f"{LEADING_FLAG_PATTERN}|X ")


def build_result(name_parts: list[str], value_text: str, details: list[str]) -> TextRow | None:
    """Build a result, if the cells form one. `details` can hold its unit, range and flag."""
    name, name_unit = split_trailing_unit(_clean_name(name_parts))
    match = NUMERIC_VALUE.match(value_text)
    if match is None:
        return TextRow(name=name, value=value_text)
    details = [DATE_PATTERN.sub("", detail).strip() for detail in (match["suffix"], *details)]
    unit = next(filter(None, map(find_unit, details)), name_unit)
    if re.fullmatch(_WEAK_PREFIX_PATTERN, match["flag"] or "") and not match_by_name(name, unit):
        return None
    details = [detail.replace(unit, " ") if unit else detail for detail in details]
    flags = [
        detail
        for detail in details
        if not RANGE_PATTERN.search(detail) and len(detail.split()) <= MAX_FLAG_WORD_COUNT
    ]
    return TextRow(
        name=name,
        value=match["value"],
        unit=unit,
        reference_range=_join_range_cells([" ".join(detail.split()) for detail in details]),
        flag=" ".join([match["flag"] or "", *flags]),
    )


def _join_range_cells(details: list[str]) -> str:
    """Join the cells that hold a range, each with a label that a colon attaches to it."""
    cells = re.sub(r"\t(?=:)|(?<=:)\t", " ", "\t".join(details)).split("\t")
    # A second value, which is the result in another unit, takes the ranges after it.
    own_cells = takewhile(lambda cell: not _is_measurement(cell), cells)
    text = "; ".join(filter(RANGE_PATTERN.search, own_cells))
    # A flag that shares the range's cell is not a label of the range.
    return _FLAG_BEFORE_RANGE.sub("", text)


def _is_measurement(text: str) -> bool:
    measurement = split_numeric_value(text)
    return bool(measurement and not measurement.comparator and find_unit(measurement.suffix))


def _clean_name(cells: list[str]) -> str:
    """Join the cells of a name, without a cell that holds a translation or the lab's own code."""
    parts = [
        cell
        for cell in cells
        if re.search(r"[^\W\d_]", cell) and not _FLAG_CELL.fullmatch(f"{cell} ")
    ]
    name = FOOTNOTE.sub("", " ".join(parts))
    if len(parts) > 1 and not match_by_name(name) and not is_non_blood(name):
        if re.fullmatch(r"[A-Z0-9-]{2,8}", parts[0]) and match_by_name(parts[1]):
            name = " ".join(parts[1:])
        elif parts[0].isascii() and not any(map(str.isascii, parts[1][:2])):
            name = parts[0]
    name = re.sub(r"^(?:[0-9]{1,2}[.)] |[-#*•·|: ]+)", "", name)
    return re.sub(r" ?\([ª*†‡]\)", "", name).rstrip(" :*†‡=.¹²³")
