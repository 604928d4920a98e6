"""Results as a FHIR R4 bundle that the import reads back with the same values and flags."""

from collections.abc import Iterable
from dataclasses import replace
from datetime import UTC, timedelta, timezone
from decimal import Decimal
from typing import Any
from zoneinfo import ZoneInfo

from markwell.biomarkers.catalogue import get_biomarker
from markwell.clock import get_utc_now
from markwell.profiles.models import Profile
from markwell.results.columns import restore_observation
from markwell.results.flags import Flag
from markwell.results.interpretation import match_biomarker
from markwell.results.models import Result
from markwell.results.observations import LabRange, Observation, Specimen

Element = dict[str, Any]

LOINC_SYSTEM = "http://loinc.org"
UCUM_SYSTEM = "http://unitsofmeasure.org"
CATEGORY_SYSTEM = "http://terminology.hl7.org/CodeSystem/observation-category"
INTERPRETATION_SYSTEM = "http://terminology.hl7.org/CodeSystem/v3-ObservationInterpretation"

INTERPRETATION_CODES = {None: None, Flag.LOW: "L", Flag.NORMAL: "N", Flag.HIGH: "H"}
SPECIMEN_LABELS = {
    Specimen.BLOOD: "Blood",
    Specimen.URINE: "Urine",
    Specimen.OTHER: "Other fluid or tissue",
}
EXTREME_TIME_ZONES = (timezone(timedelta(hours=-12)), timezone(timedelta(hours=14)))


def build_bundle(profile: Profile, results: Iterable[tuple[Result, str | None]]) -> Element:
    """Build a collection from pairs of a result and the name of its lab."""
    entries = [{"fullUrl": f"urn:uuid:{profile.user_id}", "resource": _build_patient(profile)}]
    entries += [
        {"fullUrl": f"urn:uuid:{result.id}", "resource": _build_resource(profile, result, lab_name)}
        for result, lab_name in results
    ]
    return {
        "resourceType": "Bundle",
        "type": "collection",
        "timestamp": get_utc_now(),
        "entry": entries,
    }


def _build_element(**children: object) -> Element:
    """FHIR forbids null values, empty strings and empty arrays."""
    return {name: child for name, child in children.items() if child not in (None, "", [])}


def _build_patient(profile: Profile) -> Element:
    return _build_element(
        resourceType="Patient",
        identifier=[{"value": profile.patient_identifier}],
        name=profile.first_name and [{"given": [profile.first_name]}],
        gender=profile.sex_at_birth,
        birthDate=profile.dob,
    )


def _build_resource(profile: Profile, result: Result, lab_name: str | None) -> Element:
    observation = _apply_selected_marker(restore_observation(result))
    interpretation_code = "AA" if result.is_lab_critical else INTERPRETATION_CODES[result.flag]
    codings = [{"system": LOINC_SYSTEM, "code": code} for code in observation.loinc_codes]
    is_numeric = observation.value is not None
    return _build_element(
        resourceType="Observation",
        identifier=observation.identifier and [{"value": observation.identifier}],
        status=observation.status,
        category=[_build_concept(CATEGORY_SYSTEM, "laboratory")],
        code=_build_element(coding=codings, text=observation.name),
        subject={"reference": f"urn:uuid:{profile.user_id}"},
        effectiveDateTime=_format_collection_time(result, profile.time_zone),
        performer=lab_name and [{"display": lab_name}],
        valueQuantity=_build_quantity(observation, observation.value, observation.comparator),
        valueString=None if is_numeric else observation.text_value,
        interpretation=interpretation_code
        and [_build_concept(INTERPRETATION_SYSTEM, interpretation_code)],
        specimen=observation.specimen and {"display": SPECIMEN_LABELS[observation.specimen]},
        referenceRange=_build_ranges(observation, observation.lab_range or LabRange()),
    )


def _apply_selected_marker(observation: Observation) -> Observation:
    """Use the catalogue's name and code if only the member's selection identifies the marker."""
    if observation.marker_code is None:
        return observation
    marker = get_biomarker(observation.marker_code)
    if match_biomarker(replace(observation, marker_code=None)) == marker:
        return observation
    return replace(
        observation, name=marker.name, loinc_codes=tuple(marker.loinc_codes[:1]), specimen=None
    )


def _build_concept(system: str, code: str) -> Element:
    return {"coding": [{"system": system, "code": code}]}


def _build_quantity(
    observation: Observation, value: float | None, comparator: str | None = None
) -> Element | None:
    if value is None:
        return None
    return _build_element(
        value=int(value) if float(value).is_integer() else value,
        comparator=comparator,
        unit=observation.raw_unit,
        system=observation.ucum_unit and UCUM_SYSTEM,
        code=observation.ucum_unit,
    )


def _build_ranges(observation: Observation, bounds: LabRange) -> list[Element]:
    """FHIR's bounds are inclusive, so an exclusive one is stated in the range's text."""
    low_comparator = None if bounds.is_low_inclusive else ">"
    high_comparator = None if bounds.is_high_inclusive else "<"
    text = None
    if low_comparator and bounds.low is not None and bounds.high is None:
        text = f">{_format_bound(bounds.low)}"
    elif high_comparator and bounds.high is not None and not low_comparator:
        prefix = "" if bounds.low is None else f"{_format_bound(bounds.low)}-"
        text = f"{prefix}<{_format_bound(bounds.high)}"
    # An interval with an exclusive lower bound has no text form that the import reads.
    reference_range = _build_element(
        low=_build_quantity(observation, bounds.low, None if text else low_comparator),
        high=_build_quantity(observation, bounds.high, None if text else high_comparator),
        text=text,
    )
    return [reference_range] if reference_range else []


def _format_bound(bound: float) -> str:
    return f"{Decimal(str(bound)).normalize():f}"


def _format_collection_time(result: Result, time_zone: str) -> str:
    """The report's UTC offset is not stored, so use one that keeps the instant and the date."""
    if result.collected_at:
        for zone in (ZoneInfo(time_zone), UTC, *EXTREME_TIME_ZONES):
            local_time = result.collected_at.astimezone(zone)
            if local_time.date() == result.collected_on:
                return local_time.isoformat()
    return result.collected_on.isoformat()
