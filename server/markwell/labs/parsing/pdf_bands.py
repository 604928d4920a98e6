"""Risk bands, such as "<100  100-129  130-159 mg/dL", which are neither result nor range."""

import re
from dataclasses import replace

from markwell.labs.parsing.dates import DATE_PATTERN
from markwell.labs.parsing.numbers import NUMBER_PATTERN
from markwell.labs.parsing.pdf_lines import Line
from markwell.labs.parsing.ranges import RANGE_PATTERN
from markwell.labs.parsing.unit_text import find_unit

MIN_BAND_COUNT = 3


def join_band_lines(lines: list[Line]) -> list[Line]:
    """Append each line of nothing but bands to the name and value above it."""
    joined_lines: list[Line] = []
    for line in lines:
        has_only_bands = len(line) >= MIN_BAND_COUNT and all(_is_band(cell.text) for cell in line)
        if has_only_bands and joined_lines and _is_name_and_value(joined_lines[-1]):
            joined_lines[-1] = joined_lines[-1] + line
        else:
            joined_lines.append(line)
    return joined_lines


def remove_risk_bands(line: Line, is_cumulative: bool) -> Line:
    """Return `line` without its bands, but with their unit."""
    bands = [cell for cell in line if _is_band(cell.text)]
    # A cumulative row repeats a capped result such as ">90", whereas bands all differ.
    has_repeated_result = is_cumulative and len({cell.text for cell in bands}) < len(bands)
    if len(bands) < MIN_BAND_COUNT or has_repeated_result:
        return line
    cells = [replace(cell, text=find_unit(cell.text)) if cell in bands else cell for cell in line]
    return [cell for cell in cells if cell.text]


def _is_name_and_value(line: Line) -> bool:
    return len(line) == 2 and re.fullmatch(NUMBER_PATTERN, line[1].text) is not None


def _is_band(text: str) -> bool:
    is_numeric = re.match(r"[<>≤≥0-9]", text) and not DATE_PATTERN.match(text)
    return bool(is_numeric and RANGE_PATTERN.match(text))
