"""Converts a marker's values between reported, canonical and display units."""

import re
from functools import lru_cache

from markwell.biomarkers.definitions import Biomarker, Conversion, DisplayUnit, UnitSystem
from markwell.biomarkers.unit_parsing import MIL_PER_MICROLITER, Dimension, Unit, parse_unit

# Removes binary rounding error, so that 0.07 L/L converts to exactly 7 % at a range boundary.
_SIGNIFICANT_DIGITS = 12

# Labs omit these units, and no other unit is in use where they do.
_IMPLIED_DIMENSIONS = (
    Dimension.RATIO,
    Dimension.FILTRATION_RATE,
    Dimension.CELL_VOLUME,
    Dimension.SEDIMENTATION_RATE,
)

# French, Swiss, Polish and Ukrainian labs write giga per litre like grams per litre.
GIGA_PER_LITER_SPELLINGS = ("G/L", "G/l", "Г/л")


def normalize_unit(unit: str | None) -> str | None:
    """Return the UCUM code for a lab's spelling of `unit`, or None if it is not recognised."""
    parsed_unit = parse_unit(unit or "")
    return parsed_unit.ucum_code if parsed_unit else None


def format_unit(unit: str | None) -> str:
    """Return a readable label for `unit`. A ratio has none; an unknown unit loses its brackets."""
    parsed_unit = parse_unit(unit or "")
    return parsed_unit.label if parsed_unit else re.sub(r"[{}\[\]]", "", unit or "").strip()


def can_convert(biomarker: Biomarker, unit: str | None) -> bool:
    """Return whether values of `biomarker` in `unit` convert to the canonical unit."""
    return _find_conversion(biomarker, unit) is not None


def convert_to_canonical(biomarker: Biomarker, value: float, unit: str | None) -> float | None:
    """Convert `value` from `unit` to `biomarker.unit`, or return None if no conversion is known."""
    conversion = _find_conversion(biomarker, unit)
    if conversion is None:
        return None
    return _round_significant((value - conversion.offset) / conversion.factor)


def get_display_unit(biomarker: Biomarker, unit_system: UnitSystem) -> DisplayUnit:
    return biomarker.si if unit_system == "si" else biomarker.us


def convert_to_display(biomarker: Biomarker, value: float, unit_system: UnitSystem) -> float:
    """Convert a canonical `value` to the display unit, without rounding to its precision."""
    unit = get_display_unit(biomarker, unit_system).unit
    conversion = _find_conversion(biomarker, unit)
    if conversion is None:
        raise ValueError(f"Marker {biomarker.code} has no conversion to its display unit {unit}")
    return _round_significant(value * conversion.factor + conversion.offset)


def list_entry_units(biomarker: Biomarker) -> tuple[str, ...]:
    """Return the UCUM units offered for manual entry, the canonical unit first."""
    conversion_units = [conversion.unit for conversion in biomarker.conversions]
    units = [biomarker.unit, biomarker.si.unit, *conversion_units, *biomarker.other_entry_units]
    # The ratio unit has no label, so it cannot be one choice among several.
    labelled_units = [unit for unit in dict.fromkeys(units) if format_unit(unit)]
    return tuple(labelled_units) or (biomarker.unit,)


@lru_cache(maxsize=4096)
def _find_conversion(biomarker: Biomarker, unit: str | None) -> Conversion | None:
    reported_unit = _resolve_unit(biomarker, (unit or "").strip())
    if reported_unit is None:
        return None
    for conversion in (Conversion(unit=biomarker.unit, factor=1), *biomarker.conversions):
        known_unit = parse_unit(conversion.unit)
        if known_unit and known_unit.dimension is reported_unit.dimension:
            scale = known_unit.scale / reported_unit.scale
            return Conversion(
                unit=reported_unit.ucum_code,
                factor=conversion.factor * scale,
                offset=conversion.offset * scale,
            )
    return None


def _resolve_unit(biomarker: Biomarker, unit: str) -> Unit | None:
    """Parse `unit`, including the spellings whose meaning depends on the marker."""
    canonical_unit = parse_unit(biomarker.unit)
    dimension = canonical_unit.dimension if canonical_unit else None
    if not unit and dimension in _IMPLIED_DIMENSIONS:
        return canonical_unit
    if unit in GIGA_PER_LITER_SPELLINGS and dimension is Dimension.CELL_CONCENTRATION:
        return parse_unit("10*9/L")
    parsed_unit = parse_unit(unit)
    if parsed_unit is MIL_PER_MICROLITER and dimension is Dimension.CELL_CONCENTRATION:
        # Red cells are counted in millions, and every other cell in thousands.
        return canonical_unit
    return parsed_unit


def _round_significant(value: float) -> float:
    return float(f"{value:.{_SIGNIFICANT_DIGITS}g}")
