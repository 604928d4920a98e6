"""Risk bands, such as "<100  100-129  130-159 mg/dL", which are neither result nor range."""

import re
from dataclasses import replace

from markwell.labs.parsing.dates import DATE_PATTERN
from markwell.labs.parsing.pdf_text import Line
from markwell.labs.parsing.ranges import RANGE_PATTERN
from markwell.labs.parsing.unit_text import find_unit

MIN_BAND_COUNT = 3


def remove_risk_bands(line: Line, is_cumulative: bool) -> Line:
    """Return `line` without its bands, but with their unit."""
    bands = [cell for cell in line if _is_band(cell.text)]
    # A cumulative row repeats a capped result such as ">90", whereas bands all differ.
    has_repeated_result = is_cumulative and len({cell.text for cell in bands}) < len(bands)
    if len(bands) < MIN_BAND_COUNT or has_repeated_result:
        return line
    cells = [replace(cell, text=find_unit(cell.text)) if cell in bands else cell for cell in line]
    return [cell for cell in cells if cell.text]


def _is_band(text: str) -> bool:
    is_numeric = re.match(r"[<>≤≥0-9]", text) and not DATE_PATTERN.match(text)
    return bool(is_numeric and RANGE_PATTERN.match(text))
