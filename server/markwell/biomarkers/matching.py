"""Identifies the marker that a lab result names. Matches are exact; doubt gives None."""

import math
import re
from collections.abc import Iterator
from functools import cache, lru_cache

from markwell.biomarkers.catalogue import list_biomarkers
from markwell.biomarkers.definitions import Biomarker
from markwell.biomarkers.name_keys import (
    PERCENT_TOKEN,
    NameKey,
    build_name_key,
    is_cognate,
    normalize_text,
)
from markwell.biomarkers.translation import translate_text, translate_unit
from markwell.biomarkers.unit_parsing import Dimension, Unit, parse_unit
from markwell.biomarkers.units import GIGA_PER_LITER_SPELLINGS, can_convert

MAX_NAME_LENGTH = 200

_NON_BLOOD_SPECIMEN = re.compile(
    r"\b(urin(e|ary|alysis)|ur|csf|cerebrospinal|stool|fa?ecal"
    r"|fa?eces|saliva\w*|semen|seminal|sweat|sputum|fluid|pleural|peritoneal|synovial|ascit\w+"
    r"|dialysate|swab|hair)\b|^\s*d?u\s*[-_]"
    # "UA" abbreviates both urinalysis and uric acid.
    r"|^(?!.*\buric\b).*\bua\b"
)
# Per microscope field, per day or per creatinine: units used only for urine and other fluids.
_NON_BLOOD_UNIT = re.compile(r"hpf|lpf|/\s*\(?(24|d\b|day)|creat|g/(g|mmol)\b", re.IGNORECASE)
# Another language's abbreviation, such as "VS" or "OB" for ESR, needs the marker's unit.
_SHORT_ABBREVIATION = re.compile(r"(?:[A-Za-z]\.?){1,3}")
_CAMEL_CASE_BOUNDARY = re.compile(r"(?<=[a-z])(?=[A-Z])|(?<=[A-Z]{2})(?=[A-Z][a-z])")

_PARENTHESIZED_TEXT = re.compile(r"\(([^()]*)\)|\[([^\[\]]*)\]")
_SYNONYM_SEPARATOR = re.compile(r"[/,;_\s–-]+")
_EXPANDED_NAME = re.compile(r"(?P<words>[^()\[\]]+)[(\[](?P<abbreviation>[^()\[\]]+)[)\]]+\s*")
_NAME_AND_ABBREVIATION = re.compile(
    r"(?P<words>[^()/]+?)(?: ?[(/] ?| (?=[A-Z]{3}))(?P<abbreviation>[A-Z][A-Za-z0-9]{1,5})\)?"
)
# UK primary care prints a Read code after the name, such as (XE2q0) or (44P..), and Polish
# labs a procedure code, such as (ICD-9: L43).
_LOCAL_CODE = re.compile(
    r"X[aE7][A-Za-z0-9]{3}|4[24][A-Za-z0-9][A-Za-z0-9.]{2}|ICD-?9:? ?[A-Z]\d\d|[K-O]\d\d"
)
# Assay methods that are accepted only in parentheses, because some also name an analyte.
_METHOD_TOKENS = frozenset(
    build_name_key(
        "hexokinase GOD POD PAP CHOD GPO oxidase urease uricase GLDH UV kinetic modified biuret "
        "diazo arsenazo III ferrozine PNPP AMP chemiluminescence immunoturbidimetric "
        "electrical impedence flow cytometry photometric cyanmethemoglobin SLS "
        "PHO TURB ECL VIDAS fractionated compensated comp sample type"
    )
)
_MIN_PREFIX_LENGTH = 3
_OPTIONAL_TOKENS = ("total", "count", "concentration")

# Labs differ by up to 1000 times for one analyte (creatinine in umol/L and mmol/L). A larger
# difference means another test: "Albumin" in mg/L is urine, and "TG" in ng/mL is thyroglobulin.
_MAX_SCALE_RATIO = 5000


def match_by_loinc(loinc_code: str) -> Biomarker | None:
    """Return the marker that has `loinc_code`, or None."""
    return _index_by_loinc().get(loinc_code.strip())


@lru_cache(maxsize=2048)
def match_by_name(name: str, unit: str | None = None) -> Biomarker | None:
    """Return the marker for a printed `name`, or None.

    `unit` decides between markers that share a name, such as a percentage and an absolute count.
    """
    if len(name) > MAX_NAME_LENGTH or _is_non_blood_unit(unit):
        return None
    return (
        _match_english_name(name, unit)
        or _match_translated_name(name, unit)
        or _match_camel_case_name(name, unit)
        or _match_abbreviation(name, unit)
    )


def is_non_blood(text: str, unit: str | None = None) -> bool:
    """Return whether `text` (a test name, heading or specimen) or `unit` rules out blood."""
    return _names_other_specimen(translate_text(text)) or _is_non_blood_unit(unit)


def is_generic_name(name: str, biomarker: Biomarker) -> bool:
    """Return whether `name` is a broader term for `biomarker`, such as "Bilirubin" for direct."""
    english_name = translate_text(name)
    # A name key omits "fasting", which makes "Glucose" specific.
    if "fasting" in normalize_text(english_name):
        return False
    return build_name_key(english_name) in map(build_name_key, biomarker.generic_names)


def iterate_name_keys(biomarker: Biomarker) -> Iterator[tuple[NameKey, Dimension | None]]:
    """Yield each key of `biomarker` with the dimension that it requires, if any."""
    for name in (biomarker.name, biomarker.short_name, *biomarker.aliases):
        yield build_name_key(name), None
    for unit, names in biomarker.aliases_by_unit.items():
        for name in names:
            yield build_name_key(name), _find_dimension(unit)


def _match_english_name(name: str, unit: str | None) -> Biomarker | None:
    if _names_other_specimen(name):
        return None
    biomarker = _match_name(name, _find_dimension(unit))
    if biomarker is None and unit in GIGA_PER_LITER_SPELLINGS:
        biomarker = _match_name(name, Dimension.CELL_CONCENTRATION)
    if biomarker is None or _implies_another_test(biomarker, unit):
        return None
    return None if _names_excluded_specimen(biomarker, name) else biomarker


def _match_translated_name(name: str, unit: str | None) -> Biomarker | None:
    english_name = translate_text(name)
    if english_name == name:
        return None
    biomarker = _match_english_name(english_name, unit)
    if biomarker and _SHORT_ABBREVIATION.fullmatch(name):
        return biomarker if unit and can_convert(biomarker, unit) else None
    return biomarker


def _match_camel_case_name(name: str, unit: str | None) -> Biomarker | None:
    """Match a column name such as "FastingGlucose" or "LDLCholesterol"."""
    spaced_name = _CAMEL_CASE_BOUNDARY.sub(" ", name)
    return None if spaced_name == name else _match_english_name(spaced_name, unit)


def _match_abbreviation(name: str, unit: str | None) -> Biomarker | None:
    """Match "Leukocitet (WBC)": `unit` must fit, and each word must be a cognate of the marker's.

    Any other unknown word could mean "urine" or "free", so the abbreviation alone is not enough.
    """
    match = _NAME_AND_ABBREVIATION.fullmatch(name)
    if match is None or not unit or is_non_blood(name):
        return None
    biomarker = _match_english_name(match["abbreviation"], unit)
    if biomarker is None or not can_convert(biomarker, unit):
        return None
    words = translate_text(match["words"])
    names_other_marker = _match_name(words, _find_dimension(unit)) not in (None, biomarker)
    if names_other_marker or _names_excluded_specimen(biomarker, words):
        return None
    vocabulary = _collect_vocabulary(biomarker)
    tokens = build_name_key(words)
    is_consistent = all(any(is_cognate(token, word) for word in vocabulary) for token in tokens)
    return biomarker if tokens and is_consistent else None


def _names_excluded_specimen(biomarker: Biomarker, name: str) -> bool:
    return any(specimen in normalize_text(name) for specimen in biomarker.excluded_specimens)


def _names_other_specimen(text: str) -> bool:
    return _NON_BLOOD_SPECIMEN.search(normalize_text(text)) is not None


def _is_non_blood_unit(unit: str | None) -> bool:
    if not unit:
        return False
    english_unit = unit if parse_unit(unit) else translate_unit(unit)
    return _NON_BLOOD_UNIT.search(english_unit) is not None


def _implies_another_test(biomarker: Biomarker, unit: str | None) -> bool:
    reported_unit = parse_unit(unit or "")
    if reported_unit is None:
        return False
    if any(_is_same_unit(reported_unit, excluded) for excluded in biomarker.excluded_units):
        return True
    # A percentage under the name of a concentration is a fraction of it, such as free PSA.
    if reported_unit.dimension is Dimension.FRACTION:
        return not can_convert(biomarker, unit)
    is_molar = reported_unit.dimension is Dimension.MOLAR_CONCENTRATION
    usual_unit = parse_unit(biomarker.si.unit if is_molar else biomarker.unit)
    if usual_unit is None or usual_unit.dimension is not reported_unit.dimension:
        return False
    is_mass = reported_unit.dimension is Dimension.MASS_CONCENTRATION
    return (is_mass or is_molar) and usual_unit.scale / reported_unit.scale > _MAX_SCALE_RATIO


def _is_same_unit(unit: Unit, other_spelling: str) -> bool:
    other_unit = parse_unit(other_spelling)
    if other_unit is None or other_unit.dimension is not unit.dimension:
        return False
    return math.isclose(unit.scale, other_unit.scale)


def _match_name(name: str, dimension: Dimension | None) -> Biomarker | None:
    return (
        _match_whole_name(name, dimension)
        or _match_without_parentheses(name, dimension)
        or _match_synonym_list(name, dimension)
        or _match_expansion(name, dimension)
    )


def _match_whole_name(name: str, dimension: Dimension | None) -> Biomarker | None:
    key = build_name_key(name)
    # A repeated word adds nothing: "CRP (hs-CRP)" is hs-CRP.
    required_key = tuple(token for token in dict.fromkeys(key) if token not in _OPTIONAL_TOKENS)
    biomarker = _look_up_key(key, dimension) or _look_up_key(required_key, dimension)
    if biomarker or PERCENT_TOKEN not in key:
        return biomarker
    key_without_percent = tuple(token for token in required_key if token != PERCENT_TOKEN)
    biomarker = _look_up_key(key_without_percent, Dimension.FRACTION)
    return biomarker if biomarker and biomarker.unit == "%" else None


def _match_without_parentheses(name: str, dimension: Dimension | None) -> Biomarker | None:
    """Match "Thyroxine (T4), Free": each parenthesis must hold a unit or the marker's own words."""
    remarks = ["".join(groups) for groups in _PARENTHESIZED_TEXT.findall(name)]
    if not remarks:
        return None
    unit_dimension = dimension or next(filter(None, map(_find_dimension, remarks)), None)
    biomarker = _match_name(_PARENTHESIZED_TEXT.sub(" ", name), unit_dimension)
    if biomarker and all(_is_consistent_remark(biomarker, remark) for remark in remarks):
        return biomarker
    return None


def _is_consistent_remark(biomarker: Biomarker, remark: str) -> bool:
    if _LOCAL_CODE.fullmatch(remark) or (remark.strip() and can_convert(biomarker, remark)):
        return True
    if _match_synonym_list(remark, None) is biomarker:
        return True
    return (_collect_vocabulary(biomarker) | _METHOD_TOKENS).issuperset(build_name_key(remark))


def _match_synonym_list(name: str, dimension: Dimension | None) -> Biomarker | None:
    """Match "ALT/SGPT" and "TSH Thyroid Stimulating Hormone": both parts name one marker."""
    for separator in _SYNONYM_SEPARATOR.finditer(name):
        biomarker = _match_whole_name(name[: separator.start()], dimension)
        if biomarker and biomarker is _match_whole_name(name[separator.end() :], dimension):
            return biomarker
    return None


def _match_expansion(name: str, dimension: Dimension | None) -> Biomarker | None:
    """Match "Mean Cell Hb Conc (MCHC)": the words outside must all be the marker's own."""
    match = _EXPANDED_NAME.fullmatch(name)
    biomarker = _match_whole_name(match["abbreviation"], dimension) if match else None
    if match is None or biomarker is None or _match_whole_name(match["words"], dimension):
        return None
    vocabulary = _collect_vocabulary(biomarker)
    is_consistent = all(
        token in vocabulary
        or (len(token) >= _MIN_PREFIX_LENGTH and any(word.startswith(token) for word in vocabulary))
        for token in build_name_key(match["words"])
    )
    return biomarker if is_consistent else None


def _look_up_key(key: NameKey, dimension: Dimension | None) -> Biomarker | None:
    index = _index_by_name_key()
    return index.get((key, dimension)) or index.get((key, None))


def _find_dimension(unit: str | None) -> Dimension | None:
    parsed_unit = parse_unit(unit or "")
    return parsed_unit.dimension if parsed_unit else None


@cache
def _collect_vocabulary(biomarker: Biomarker) -> frozenset[str]:
    tokens = (token for key, _ in iterate_name_keys(biomarker) for token in key)
    return frozenset((*tokens, *_OPTIONAL_TOKENS))


@cache
def _index_by_name_key() -> dict[tuple[NameKey, Dimension | None], Biomarker]:
    return {
        entry: biomarker
        for biomarker in list_biomarkers()
        for entry in iterate_name_keys(biomarker)
    }


@cache
def _index_by_loinc() -> dict[str, Biomarker]:
    return {code: biomarker for biomarker in list_biomarkers() for code in biomarker.loinc_codes}
