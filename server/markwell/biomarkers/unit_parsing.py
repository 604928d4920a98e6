"""Parses a unit as labs and UCUM spell it into a dimension and a scale."""

import re
import unicodedata
from dataclasses import dataclass
from enum import Enum, auto
from functools import lru_cache

from markwell.biomarkers.translation import translate_unit

MAX_UNIT_LENGTH = 64


class Dimension(Enum):
    MASS_CONCENTRATION = auto()
    MOLAR_CONCENTRATION = auto()
    EQUIVALENT_CONCENTRATION = auto()
    ACTIVITY_CONCENTRATION = auto()
    CELL_CONCENTRATION = auto()
    FRACTION = auto()
    MOLAR_FRACTION = auto()
    RATIO = auto()
    CELL_VOLUME = auto()
    CELL_MASS = auto()
    CELL_AMOUNT = auto()
    DURATION = auto()
    SEDIMENTATION_RATE = auto()
    FILTRATION_RATE = auto()
    OSMOLALITY = auto()
    LENGTH = auto()


@dataclass(frozen=True)
class Unit:
    """`scale` is the size of the unit relative to the other units of its `dimension`."""

    ucum_code: str
    label: str
    dimension: Dimension
    scale: float = 1


# "Mil" is a million in English, and a thousand in Spanish and Portuguese. The marker decides.
MIL_PER_MICROLITER = Unit("{mil}/uL", "mil/µL", Dimension.CELL_CONCENTRATION)

_SUPERSCRIPT_DIGITS = "⁰¹²³⁴⁵⁶⁷⁸⁹"
_TO_SUPERSCRIPT = str.maketrans("0123456789", _SUPERSCRIPT_DIGITS)

_PREFIX_SCALES = {"": 1, "k": 1e3, "m": 1e-3, "u": 1e-6, "n": 1e-9, "p": 1e-12}
_VOLUME_SCALES = {"l": 1, "dl": 0.1, "ml": 1e-3, "ul": 1e-6, "nl": 1e-9, "pl": 1e-12}
_ENZYME_UNITS_PER_KATAL = 6e7

_BASE_UNITS = {
    "g": Unit("g", "g", Dimension.MASS_CONCENTRATION),
    "mol": Unit("mol", "mol", Dimension.MOLAR_CONCENTRATION),
    "eq": Unit("eq", "Eq", Dimension.EQUIVALENT_CONCENTRATION),
    "u": Unit("U", "U", Dimension.ACTIVITY_CONCENTRATION),
    "iu": Unit("[IU]", "IU", Dimension.ACTIVITY_CONCENTRATION),
    "kat": Unit("kat", "kat", Dimension.ACTIVITY_CONCENTRATION, _ENZYME_UNITS_PER_KATAL),
}

# Applied in order to the lowercase text, after spaces and brackets are removed.
_SPELLING_REPLACEMENTS = [
    (re.compile(pattern), replacement)
    for pattern, replacement in [
        (r"(?<=.)calc$", ""),
        (r"^(mc|micro)(?=g|mol|iu|u|l)", "u"),
        (r"(gms?|grams?|gr)(?=/|%|$)", "g"),
        (r"(?<=g)%$", "/dl"),
        (r"/100ml$", "/dl"),
        (r"^(?=c[um]mm?$)", "/"),
        # An exponent of -1 in place of the slash: giga.l-1.
        (r"^([a-z]+?)([dm]?l)-1$", r"\1/\2"),
        # A lowercase L that stands for the I of IU in the lab's font.
        (r"^([mu])lu/", r"\1iu/"),
        # A capital I that stands for the l of litre.
        (r"^(i?u)/i$", r"\1/l"),
        # A cell count without the slash: 10^6 uL.
        (r"^(x?10[*^e]\d+)(u?l|cumm|mm3)$", r"\1/\2"),
        (r"/(mcl|microl|cumm|cmm|mm[*^]?3)$", "/ul"),
        (r"/(liter|litre|ltr?)$", "/l"),
        (r"^([kmu]?)(ui|ie|intunits?)/", r"\1iu/"),
        (r"^([kmu]?)(units?|e)/", r"\1u/"),
        (r"^mval/", "meq/"),
        # Some HL7 v2 feeds omit the slash: MMOLL, UMOLL, MGDL.
        (r"^([munp]?(?:mol|g|eq|iu))([dm]?l)$", r"\1/\2"),
    ]
]

_FIXED_UNITS = [
    (re.compile(pattern), unit)
    for pattern, unit in [
        (
            r"%|percent|%(of)?(total)?(hb|hgb)|%(ngsp|dcct)|/100(wbcs?|leukocytes)",
            Unit("%", "%", Dimension.FRACTION, 0.01),
        ),
        (r"l/l", Unit("L/L", "L/L", Dimension.FRACTION)),
        (r"mmol/mol(hb|ifcc)?", Unit("mmol/mol", "mmol/mol", Dimension.MOLAR_FRACTION)),
        (r"1|ratio|index|inr|calc|fraction|mg/mg", Unit("{ratio}", "", Dimension.RATIO)),
        (r"fl|um[*^]?3|cumicrons?|femtolit(er|re)s?", Unit("fL", "fL", Dimension.CELL_VOLUME)),
        (r"p[gq](/|/cell?)?|picograms?", Unit("pg", "pg", Dimension.CELL_MASS)),
        (r"fmol", Unit("fmol", "fmol", Dimension.CELL_AMOUNT)),
        (r"s|secs?|seconds?|sek", Unit("s", "s", Dimension.DURATION)),
        (r"mm/?(in|at)?(1|1st)?(h|hr|hour)", Unit("mm/h", "mm/h", Dimension.SEDIMENTATION_RATE)),
        (
            r"ml/?min([/x]?1[.,]73(m[*^]?2?|sqm)?)?",
            Unit("mL/min/{1.73_m2}", "mL/min/1.73 m²", Dimension.FILTRATION_RATE),
        ),
        (
            r"ml/s/1[.,]73m[*^]?2",
            Unit("mL/s/{1.73_m2}", "mL/s/1.73 m²", Dimension.FILTRATION_RATE, 60),
        ),
        (r"(mosm(ol)?|mmol)/kg(h2o)?", Unit("mosm/kg", "mOsm/kg", Dimension.OSMOLALITY)),
        (r"nm", Unit("nm", "nm", Dimension.LENGTH)),
        (r"x?mil/ul", MIL_PER_MICROLITER),
    ]
]

_CELL_COUNT_EXPONENTS = [
    (re.compile(pattern), exponent)
    for pattern, exponent in [
        (r"", 0),
        (r"10[*^e]?3|1000|k|th|thou|thous|thousands?|tsd", 3),
        (r"10[*^e]4", 4),
        (r"10[*^e]5|lakhs?|lacs?", 5),
        (r"10[*^e]?6|m|mill|millions?|mio", 6),
        (r"10[*^e]?9|e9|giga|gpt", 9),
        (r"10[*^e]?12|e12|t|tera|tpt", 12),
    ]
]

_ANNOTATION_ONLY = re.compile(r"\{(ratio|inr|index|index_val|score|calc)\}")
_IGNORED_TEXT = re.compile(r"\{(?!1[.,]73)[^}]*\}|[\s_\[\](){}]|(?<!\d)\.|\.(?!\d)")
_CONCENTRATION = re.compile(r"([kmunp]??)(g|mol|eq|iu|u|kat)/([dm]?l)(?:feu)?")
_CELL_COUNT = re.compile(r"[x*]?(.*?)(?:cells?|#)?/([munp]?l)")


@lru_cache(maxsize=1024)
def parse_unit(text: str) -> Unit | None:
    """Return the unit that `text` spells, or None if it is not recognised."""
    if not text or len(text) > MAX_UNIT_LENGTH:
        return None
    return _parse_english_unit(text) or _parse_english_unit(translate_unit(text))


def _parse_english_unit(text: str) -> Unit | None:
    spelling = _normalize_spelling(text)
    for pattern, unit in _FIXED_UNITS:
        if pattern.fullmatch(spelling):
            return unit
    return _parse_concentration(spelling) or _parse_cell_count(spelling)


def _normalize_spelling(text: str) -> str:
    spelling = unicodedata.normalize("NFKC", text).casefold().strip()
    spelling = spelling.replace("μ", "u").replace("×", "x").replace("**", "*")
    spelling = "".join(char for char in spelling if unicodedata.category(char) != "Cf")
    if _ANNOTATION_ONLY.fullmatch(spelling):
        return "ratio"
    # D-dimer units (DDU) are half the size of the fibrinogen-equivalent units in the catalogue.
    spelling = _IGNORED_TEXT.sub("", spelling.replace("{ddu}", "ddu").replace("{d-du}", "ddu"))
    for pattern, replacement in _SPELLING_REPLACEMENTS:
        spelling = pattern.sub(replacement, spelling)
    return spelling


def _parse_concentration(spelling: str) -> Unit | None:
    match = _CONCENTRATION.fullmatch(spelling)
    # No blood analyte is reported in g/mL; feeds that send it mean another unit.
    if match is None or spelling == "g/ml":
        return None
    prefix, base_name, volume = match.groups()
    base_unit = _BASE_UNITS[base_name]
    denominator = volume.replace("l", "L")
    return Unit(
        ucum_code=f"{prefix}{base_unit.ucum_code}/{denominator}",
        label=f"{prefix.replace('u', 'µ')}{base_unit.label}/{denominator}",
        dimension=base_unit.dimension,
        scale=_PREFIX_SCALES[prefix] * base_unit.scale / _VOLUME_SCALES[volume],
    )


def _parse_cell_count(spelling: str) -> Unit | None:
    match = _CELL_COUNT.fullmatch(spelling)
    if match is None:
        return None
    multiplier, volume = match.groups()
    for pattern, exponent in _CELL_COUNT_EXPONENTS:
        if pattern.fullmatch(multiplier):
            return _build_cell_count_unit(exponent, volume)
    return None


def _build_cell_count_unit(exponent: int, volume: str) -> Unit:
    denominator = volume.replace("l", "L")
    ucum_multiplier = f"10*{exponent}" if exponent else ""
    label_multiplier = f"×10{str(exponent).translate(_TO_SUPERSCRIPT)}" if exponent else "cells"
    return Unit(
        ucum_code=f"{ucum_multiplier}/{denominator}",
        label=f"{label_multiplier}/{denominator.replace('u', 'µ')}",
        dimension=Dimension.CELL_CONCENTRATION,
        scale=10**exponent / _VOLUME_SCALES[volume],
    )
