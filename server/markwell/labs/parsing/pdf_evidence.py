"""Tests that tell a result from the prose, addresses and interpretation tables around it."""

import re

from markwell.biomarkers.definitions import Biomarker
from markwell.biomarkers.matching import match_by_name
from markwell.biomarkers.units import can_convert, normalize_unit
from markwell.labs.parsing.numbers import parse_comparator
from markwell.labs.parsing.text_rows import TextRow

MAX_NAME_WORD_COUNT = 10

# Text that stands before a value in place of the name, which is then in a title above.
VALUE_LABEL = re.compile(
    r"(?:your |test |observed |patient )?(?:result|value)|resultados?|résultat|risultato|ergebnis|"
    r"(?P<status>(?:in|above|below|out of) range)",
    re.IGNORECASE,
)
TEXT_VALUE = re.compile(
    r"(?:negative|positive|(?:non[- ]?)?reactive|(?:not )?detected|absent|present|trace|nil)\b"
    r"|[1-4]\+",
    re.IGNORECASE,
)
# Labels of interpretation tables and of the patient block, which also precede numbers.
_NOT_A_TEST = re.compile(
    r"(?:very |near |above |borderline )?(?:normal|optimal|desirable|borderline|high|low|"
    r"(?:in)?sufficien\w+|deficien\w+|toxic\w*|(?:non|pre)?[- ]?diabet\w+|(?:fe)?males?|adults?|"
    r"(?:wo)?men|child\w*|newborns?|risco|homens|homem|mulher\w*|crianças|adultos|"
    r"sensibilidade?|accession|barcode|patient|below|above|less|more|previous|current|"
    r"age|page|phone|tel|fax|ref\w*|range|stage|goal|target|note|comments?)\b"
    r"(?![- ](?:density|sensitiv))|"
    r".*\b(?:is|are|was|were|should|if|than|between|may|years|anos|anterior\w*|sensitivity$)\b"
    r"|[<>=0-9.]+ ?%|[0-9.,]+$|[0-9]+:|.*\b(?:of|by|to|at|de)$",
    re.IGNORECASE,
)
# Markers whose results are often outside the assay's measuring range.
_OFTEN_CAPPED_MARKER_CODES = frozenset(
    """
    crp d_dimer egfr estradiol folate hcg hs_crp lead mercury nt_probnp progesterone psa
    rheumatoid_factor thyroglobulin_antibodies tpo_antibodies troponin_i troponin_t tsh vitamin_b12
    """.split()  # noqa: SIM905
)
# Words that continue a sentence, where a row would end or go on with a range.
_SENTENCE_CONTINUATION = re.compile(
    r"(?<![<>] )\b(?:in(?! range)|for|and|or|is|are|was|were|with|may|on|at|"
    r"indicat\w+|suggest\w+|requir\w+)\b"
)


def has_evidence(result: TextRow, *, is_in_value_column: bool, is_separated: bool) -> bool:
    """Tell whether `result` has enough of a result's parts.

    `is_separated` means that a cell break or a colon stands between the name and the value.
    """
    marker = match_by_name(result.name, result.unit)
    is_known = marker is not None
    has_unit, has_range = bool(result.unit), bool(result.reference_range)
    if TEXT_VALUE.match(result.value):
        return bool(result.name)
    if label := VALUE_LABEL.fullmatch(result.name):
        return has_unit or has_range or bool(label["status"])
    if parse_comparator(result.value):
        is_marked = is_in_value_column or (is_separated and _is_often_capped(marker))
        # With less, "LDL <100 mg/dL" is more likely a target than a result.
        return has_unit + has_range + (is_marked and is_known) >= 2
    if is_in_value_column:
        return has_unit or has_range or is_known
    if has_range:
        return has_unit or is_known
    if marker is None:
        return is_separated and "/" in (normalize_unit(result.unit) or "")
    # The unit of a dose, as in "Vitamin D3 1000 IU", does not convert.
    return can_convert(marker, result.unit)


def _is_often_capped(marker: Biomarker | None) -> bool:
    return marker is not None and marker.code in _OFTEN_CAPPED_MARKER_CODES


def is_sentence_continuation(text: str) -> bool:
    """Tell whether `text`, which follows a number in the same cell, is the rest of a sentence."""
    return _SENTENCE_CONTINUATION.search(re.sub(r"\([^)]*\)|\[[^]]*\]", "", text)) is not None


def is_plausible_name(name: str) -> bool:
    if match_by_name(name) or VALUE_LABEL.fullmatch(name):
        return True
    return len(name.split()) <= MAX_NAME_WORD_COUNT and not _NOT_A_TEST.match(name)


def is_complete_name(name: str) -> bool:
    """Reject an empty name, and the end of a wrapped one: "CRP)" can be the end of "(hs-CRP)"."""
    return bool(name) and is_plausible_name(name) and not re.fullmatch(r"[^(]*\)", name)
