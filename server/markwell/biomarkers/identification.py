"""Combines the LOINC codes, name and unit of a result into the markers that it can be."""

from markwell.biomarkers.definitions import Biomarker
from markwell.biomarkers.matching import is_generic_name, match_by_loinc, match_by_name
from markwell.biomarkers.units import can_convert


def list_candidate_markers(
    loinc_codes: tuple[str, ...], name: str, unit: str | None
) -> tuple[Biomarker, ...]:
    """Return no marker, the identified one, or several if `loinc_codes` and `name` conflict."""
    named_marker = match_by_name(name, unit)
    coded_markers = [
        _select_sibling(marker, unit) for marker in map(match_by_loinc, loinc_codes) if marker
    ]
    if named_marker is None:
        return tuple(dict.fromkeys(coded_markers))
    if named_marker in coded_markers:
        return (named_marker,)
    if not set(named_marker.generic_loinc_codes).isdisjoint(loinc_codes):
        return (named_marker,)
    for coded_marker in coded_markers:
        if is_generic_name(name, coded_marker):
            return (coded_marker,)
        # The name fits both, and the unit selects: "Neutrophils" in 10*9/L under the percent code.
        if match_by_name(name, coded_marker.unit) is coded_marker:
            return (named_marker,)
    return tuple(dict.fromkeys([named_marker, *coded_markers]))


def _select_sibling(marker: Biomarker, unit: str | None) -> Biomarker:
    """Return the series that `unit` fits: labs send Lp(a) in nmol/L under its mass code."""
    if can_convert(marker, unit):
        return marker
    sibling = match_by_name(marker.short_name.removesuffix("%").removesuffix("(abs)"), unit)
    return sibling if sibling and can_convert(sibling, unit) else marker
