"""Matches an observation to the catalogue, converts it, flags it and tests it for criticality."""

from dataclasses import dataclass, replace
from datetime import date

from markwell.biomarkers.catalogue import find_biomarker
from markwell.biomarkers.definitions import Biomarker
from markwell.biomarkers.identification import list_candidate_markers
from markwell.biomarkers.ranges import (
    find_reference_range,
    is_critical,
    is_possible_value,
    is_range_mismatch,
)
from markwell.biomarkers.units import can_convert, convert_to_canonical, normalize_unit
from markwell.clock import calculate_age
from markwell.results.flags import Flag, compute_flag
from markwell.results.observations import LabRange, Observation, Specimen

# Far above any analyte, and low enough that trend statistics cannot overflow.
MAX_CONVERTED_VALUE = 1e15


@dataclass(frozen=True, slots=True)
class MemberTraits:
    """What selects a catalogue range. `is_pregnant` refers to the time of collection."""

    sex_at_birth: str | None = None
    date_of_birth: date | None = None
    is_pregnant: bool = False

    def get_age(self, on_date: date | None) -> int | None:
        if self.date_of_birth is None or on_date is None:
            return None
        return calculate_age(self.date_of_birth, on_date)


@dataclass(frozen=True, slots=True)
class Interpretation:
    """`value`, `ref_low` and `ref_high` share `unit`.

    That is the catalogue's unit for a converted result. Otherwise (no catalogue marker, or
    `has_unknown_unit`) all four are as reported, and not comparable with other results.
    """

    observation: Observation
    marker_code: str | None
    name: str
    value: float | None
    unit: str | None
    ref_low: float | None
    ref_high: float | None
    flag: Flag | None
    is_critical: bool
    has_unknown_unit: bool = False
    is_catalogue_range: bool = False
    is_low_inclusive: bool = True
    is_high_inclusive: bool = True
    # The markers of the name and of the LOINC codes, when they differ. `marker_code` is then None.
    conflicting_marker_codes: tuple[str, ...] = ()

    @property
    def converted_value(self) -> float | None:
        return None if self.marker_code is None or self.has_unknown_unit else self.value


def interpret_observation(
    observation: Observation, member: MemberTraits | None = None
) -> Interpretation:
    """Interpret `observation`. Without `member`, only ranges that apply to every adult are used."""
    candidates = _list_candidates(observation)
    if len(candidates) > 1:
        return _interpret_conflict(observation, candidates)
    biomarker = candidates[0] if candidates else None
    if biomarker is None or observation.value is None:
        return _interpret_as_reported(observation, biomarker)
    unit = _find_convertible_unit(biomarker, observation)
    value = _convert_value(biomarker, observation.value, unit)
    if value is None or not is_possible_value(biomarker, value):
        return _interpret_as_reported(observation, biomarker)

    if lab_range := _get_valid_lab_range(observation):
        bounds = replace(
            lab_range,
            low=_convert_value(biomarker, lab_range.low, unit),
            high=_convert_value(biomarker, lab_range.high, unit),
        )
        if is_range_mismatch(biomarker, value, bounds.low, bounds.high):
            return _interpret_as_reported(observation, biomarker)
    else:
        bounds = _find_catalogue_range(biomarker, member or MemberTraits(), observation)
    return Interpretation(
        observation=observation,
        marker_code=biomarker.code,
        name=biomarker.short_name,
        value=value,
        unit=biomarker.unit,
        ref_low=bounds.low,
        ref_high=bounds.high,
        flag=compute_flag(value, observation.comparator, bounds),
        is_critical=observation.is_lab_critical
        or is_critical(biomarker, value, observation.comparator),
        is_catalogue_range=lab_range is None,
        is_low_inclusive=bounds.is_low_inclusive,
        is_high_inclusive=bounds.is_high_inclusive,
    )


def match_biomarker(observation: Observation) -> Biomarker | None:
    """Return the marker of `observation`, or None if it is unknown or its code and name differ."""
    candidates = _list_candidates(observation)
    return candidates[0] if len(candidates) == 1 else None


def _list_candidates(observation: Observation) -> tuple[Biomarker, ...]:
    if observation.marker_code is not None:
        selected_marker = find_biomarker(observation.marker_code)
        return (selected_marker,) if selected_marker else ()
    if observation.specimen in (Specimen.URINE, Specimen.OTHER):
        return ()
    is_coded_unit_known = normalize_unit(observation.ucum_unit) is not None
    unit = observation.ucum_unit if is_coded_unit_known else observation.raw_unit
    return list_candidate_markers(
        observation.loinc_codes, observation.name, unit or observation.ucum_unit
    )


def _interpret_conflict(
    observation: Observation, candidates: tuple[Biomarker, ...]
) -> Interpretation:
    """Keep `observation` as reported. It is critical if it would be for any of `candidates`."""
    codes = tuple(candidate.code for candidate in candidates)
    alternatives = (interpret_observation(replace(observation, marker_code=code)) for code in codes)
    return replace(
        _interpret_as_reported(observation, None),
        is_critical=any(alternative.is_critical for alternative in alternatives),
        conflicting_marker_codes=codes,
    )


def _interpret_as_reported(observation: Observation, biomarker: Biomarker | None) -> Interpretation:
    bounds = _get_valid_lab_range(observation) or LabRange()
    flag = None
    if biomarker is None and observation.value is not None:
        flag = compute_flag(observation.value, observation.comparator, bounds)
    return Interpretation(
        observation=observation,
        marker_code=biomarker.code if biomarker else None,
        name=biomarker.short_name if biomarker else observation.name,
        value=observation.value,
        unit=observation.raw_unit or observation.ucum_unit,
        ref_low=bounds.low,
        ref_high=bounds.high,
        flag=flag,
        is_critical=observation.is_lab_critical,
        has_unknown_unit=biomarker is not None and observation.value is not None,
        is_low_inclusive=bounds.is_low_inclusive,
        is_high_inclusive=bounds.is_high_inclusive,
    )


def _find_convertible_unit(biomarker: Biomarker, observation: Observation) -> str | None:
    if observation.ucum_unit and can_convert(biomarker, observation.ucum_unit):
        return observation.ucum_unit
    return observation.raw_unit or observation.ucum_unit


def _convert_value(biomarker: Biomarker, value: float | None, unit: str | None) -> float | None:
    converted = None if value is None else convert_to_canonical(biomarker, value, unit)
    return converted if converted is not None and abs(converted) <= MAX_CONVERTED_VALUE else None


def _get_valid_lab_range(observation: Observation) -> LabRange | None:
    bounds = observation.lab_range
    if bounds is None or (bounds.low is None and bounds.high is None):
        return None
    if bounds.low is not None and bounds.high is not None and bounds.low > bounds.high:
        return None
    return bounds


def _find_catalogue_range(
    biomarker: Biomarker, member: MemberTraits, observation: Observation
) -> LabRange:
    found = find_reference_range(
        biomarker,
        sex=member.sex_at_birth,
        age=member.get_age(observation.collected_on),
        is_pregnant=member.is_pregnant,
    )
    if found is None:
        return LabRange()
    return LabRange(found.low, found.high, is_high_inclusive=found.is_high_inclusive)
