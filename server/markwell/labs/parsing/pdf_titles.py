"""Results that are labelled "Result:", "In Range" or "Fasting", and named by a title above them."""

import re
from dataclasses import replace

from markwell.biomarkers.matching import match_by_name
from markwell.labs.parsing.numbers import parse_number
from markwell.labs.parsing.pdf_lines import Box, Line, join_text
from markwell.labs.parsing.ranges import RANGE_LABEL
from markwell.labs.parsing.text_rows import TextRow

# In lines. A method, a specimen, notes or a page footer can stand between title and result.
MAX_TITLE_DISTANCE = 12

# As a multiple of the height of the result's label.
_MIN_TITLE_HEIGHT = 0.95
# In mg/dL. No lab reports a higher serum level as normal.
_MAX_NORMAL_SERUM_MAGNESIUM = 3
_TEST_LABEL = re.compile(r"^(?:test|analyte|investigation|exame|examen)(?: name)? ?: ?", re.I)
_BARE_QUALIFIER = re.compile(
    r"fasting|random|post[- ]?prandial|total|(?:in)?direct|free|(?:after )?1(?:st)? hour", re.I
)
_FIELD_LABEL = re.compile(r"[^\W\d] ?:")


def name_by_title(result: TextRow, line: Line, candidates: list[Line]) -> TextRow:
    """Name `result` by the first title in `candidates`. Without one, its name is empty."""
    name = next(filter(None, (_read_title(candidate, line[0]) for candidate in candidates)), "")
    return replace(result, name="Magnesium, RBC" if _is_red_cell_magnesium(name, result) else name)


def qualify_by_title(result: TextRow, candidates: list[Line]) -> TextRow:
    """Name a row such as "Direct" by the nearest text above it, such as "Bilirubin"."""
    if not candidates or not _BARE_QUALIFIER.fullmatch(result.name):
        return result
    name = f"{join_text(candidates[0]).rstrip(' :')} {result.name}"
    return replace(result, name=name) if match_by_name(name, result.unit) else result


def _read_title(line: Line, value_label: Box) -> str:
    """Return the text of `line` before its first field, such as "Method:", if it is a title."""
    is_indented = line[0].left > value_label.right
    if is_indented or line[0].height < _MIN_TITLE_HEIGHT * value_label.height:
        return ""
    words = []
    for cell in line:
        text = _TEST_LABEL.sub("", cell.text)
        if _FIELD_LABEL.search(text.removesuffix(":")) or RANGE_LABEL.match(text):
            break
        words.append(text)
    title = " ".join(words).strip(" :")
    return title if re.search(r"[^\W\d_]", title) and ":" not in title else ""


def _is_red_cell_magnesium(name: str, result: TextRow) -> bool:
    """Function Health's dashboard calls the red cell test "Magnesium", and prints no range."""
    is_not_high = result.name.lower() in ("in range", "below range")
    if name != "Magnesium" or result.unit != "mg/dL" or not is_not_high:
        return False
    return any(value > _MAX_NORMAL_SERUM_MAGNESIUM for value in parse_number(result.value, "."))
