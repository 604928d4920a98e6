"""The specimen that a PDF's headings and labels give to the results below them."""

import re

from markwell.biomarkers.translation import translate_text
from markwell.labs.parsing.dates import DATE_PATTERN
from markwell.labs.parsing.pdf_lines import Line, join_text
from markwell.labs.parsing.specimens import classify_specimen
from markwell.results.observations import Specimen

MAX_HEADING_WORD_COUNT = 8

_SPECIMEN_LABEL = re.compile(
    r"(?:specimen|sample|materiale?|matériel|muestra|amostra|campione|örnek)"
    r"(?: type| biológico| türü)? ?: ?(.{0,30})",
    re.IGNORECASE,
)
_BLOOD_PANEL = re.compile(
    r"\b(?:h(?:a?e)mat|h(?:a?e)mogram|cbc|fbc|lipid|thyroid|liver|hepatic|kidney|renal|metabolic|"
    r"electrolyte|iron|vitamin|hormon|endocrin|diabet|sedimentation|esr|serolog|immuno|coagul|"
    r"(?:bio)?chemistry$)",
    re.IGNORECASE,
)
_LAB_CODE = re.compile(r"[A-Z][A-Z0-9]{1,2}|0[1-9]")
_SENTENCE = re.compile(r"\b(?:is|are|may|should|can)\b|\.$")


def update_specimen(specimen: Specimen | None, line: Line) -> Specimen | None:
    """Return the specimen that applies after `line`, which may be a heading or a label."""
    if label := _SPECIMEN_LABEL.search(join_text(line)):
        return _classify_single_specimen(label[1], specimen)
    # A panel's heading can share its line with the panel's dates and the performing lab's code.
    heading = [
        cell
        for index, cell in enumerate(line)
        if not DATE_PATTERN.search(cell.text) and not (index and _LAB_CODE.fullmatch(cell.text))
    ]
    if not _is_heading(heading):
        return specimen
    text = translate_text(join_text(heading))
    return _classify_single_specimen(text, None if _BLOOD_PANEL.search(text) else specimen)


def find_own_specimen(line: Line, below: Line | None) -> Specimen | None:
    """Return the specimen in the small print under a result."""
    if below is None or below[0].height >= line[0].height:
        return None
    label = _SPECIMEN_LABEL.match(below[0].text)
    return classify_specimen(label[1]) if label else None


def _is_heading(cells: Line) -> bool:
    text = join_text(cells)
    max_cell_count = 2 if re.search(r"sample|specimen", text, re.IGNORECASE) else 1
    if not 0 < len(cells) <= max_cell_count or len(text.split()) > MAX_HEADING_WORD_COUNT:
        return False
    return not text[0].islower() and not _SENTENCE.search(text)


def _classify_single_specimen(text: str, default: Specimen | None) -> Specimen | None:
    """Classify `text`. One that names two specimens, such as "Serum, urine", settles nothing."""
    if classify_specimen(text) is None:
        return default
    specimens = {classify_specimen(word) for word in translate_text(text).split()} - {None}
    return specimens.pop() if len(specimens) == 1 else None
