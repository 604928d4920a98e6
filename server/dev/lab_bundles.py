"""Builds the FHIR R4 bundles that the partner lab delivers, for seeds, stand-ins and benchmarks."""

import json
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date, datetime
from typing import Any
from uuid import UUID, uuid4

from markwell.biomarkers.catalogue import get_biomarker
from markwell.biomarkers.definitions import Biomarker, ReferenceRange
from markwell.biomarkers.ranges import find_reference_range
from markwell.biomarkers.units import format_unit
from markwell.clock import calculate_age

LAB_NAME = "Cascade Clinical Laboratory"

# A lab's ranges and detection limits are its own, so these differ from the catalogue on purpose.
LAB_RANGES = {("ferritin", "female"): ReferenceRange(low=16, high=154)}
DETECTION_LIMITS = {"hs_crp": 0.3}

Resource = dict[str, Any]


@dataclass(frozen=True)
class SamplePatient:
    identifier: str
    birth_date: date
    sex: str | None

    def find_range(self, biomarker: Biomarker, on_date: date) -> ReferenceRange | None:
        age = calculate_age(self.birth_date, on_date)
        catalogue_range = find_reference_range(biomarker, sex=self.sex, age=age)
        return LAB_RANGES.get((biomarker.code, self.sex or ""), catalogue_range)


def build_report_bundle(
    *,
    patient: SamplePatient,
    collected_at: datetime,
    values: Mapping[str, float],
    title: str = "Baseline panel",
    order_id: UUID | None = None,
) -> bytes:
    """Return a bundle with one Observation per entry of `values`, in the catalogue's units."""
    patient_resource = {
        "resourceType": "Patient",
        "id": str(uuid4()),
        "identifier": [{"value": patient.identifier}],
        "birthDate": patient.birth_date.isoformat(),
    }
    shared_fields = {
        "status": "final",
        "subject": _build_reference(patient_resource),
        "effectiveDateTime": collected_at.isoformat(timespec="seconds"),
    }
    observations = [
        shared_fields | _build_observation(get_biomarker(code), value, patient, collected_at.date())
        for code, value in values.items()
    ]
    report: Resource = shared_fields | {
        "resourceType": "DiagnosticReport",
        "id": str(uuid4()),
        "code": {"text": title},
        "performer": [{"display": LAB_NAME}],
        "result": [_build_reference(observation) for observation in observations],
    }
    if order_id:
        report["basedOn"] = [{"reference": f"ServiceRequest/{order_id}"}]
    entries = [
        {"fullUrl": f"urn:uuid:{resource['id']}", "resource": resource}
        for resource in (report, patient_resource, *observations)
    ]
    return json.dumps({"resourceType": "Bundle", "type": "collection", "entry": entries}).encode()


def _build_observation(
    biomarker: Biomarker, value: float, patient: SamplePatient, collected_on: date
) -> Resource:
    quantity = _build_quantity(biomarker, value)
    detection_limit = DETECTION_LIMITS.get(biomarker.code)
    if detection_limit is not None and value < detection_limit:
        quantity |= {"value": detection_limit, "comparator": "<"}
    observation: Resource = {
        "resourceType": "Observation",
        "id": str(uuid4()),
        "code": {"text": biomarker.name},
        "valueQuantity": quantity,
    }
    if biomarker.loinc_codes:
        coding = {"system": "http://loinc.org", "code": biomarker.loinc_codes[0]}
        observation["code"]["coding"] = [coding]
    if lab_range := patient.find_range(biomarker, collected_on):
        observation["referenceRange"] = [_build_range(biomarker, lab_range)]
    return observation


def _build_range(biomarker: Biomarker, lab_range: ReferenceRange) -> Resource:
    # FHIR's bounds are inclusive, so an exclusive limit is sent as text.
    if lab_range.low is None and not lab_range.is_high_inclusive:
        return {"text": f"<{lab_range.high:g}"}
    bounds = {"low": lab_range.low, "high": lab_range.high}
    return {
        name: _build_quantity(biomarker, bound)
        for name, bound in bounds.items()
        if bound is not None
    }


def _build_quantity(biomarker: Biomarker, value: float) -> Resource:
    return {
        "value": value,
        "unit": format_unit(biomarker.unit) or "ratio",
        "system": "http://unitsofmeasure.org",
        "code": biomarker.unit,
    }


def _build_reference(resource: Resource) -> Resource:
    return {"reference": f"urn:uuid:{resource['id']}"}
