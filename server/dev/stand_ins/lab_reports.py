"""The report that the lab stand-in delivers for an order."""

from datetime import date
from random import Random
from uuid import UUID

from dev.lab_bundles import SamplePatient, build_report_bundle
from dev.lab_values import generate_values
from markwell.clock import get_utc_now
from markwell.integrations.lab_resources import Resource
from markwell.memberships.catalogue import get_panels_by_id

# A few common findings, so that the report leads to flags and next steps.
FINDINGS = {
    "apolipoprotein_b": 104,
    "hdl_cholesterol": 58,
    "ldl_cholesterol": 131,
    "total_cholesterol": 208,
    "triglycerides": 95,
    "vitamin_d": 18,
}


def build_order_report(service_request: Resource) -> bytes:
    (patient_resource,) = service_request["contained"]
    patient = SamplePatient(
        identifier=patient_resource["identifier"][0]["value"],
        birth_date=date.fromisoformat(patient_resource["birthDate"]),
        sex=patient_resource["gender"],
    )
    panel_ids = [detail["coding"][0]["code"] for detail in service_request["orderDetail"]]
    panels = [get_panels_by_id()[panel_id] for panel_id in panel_ids]
    marker_codes = [code for panel in panels for code in panel.marker_codes]
    values = generate_values(marker_codes, patient, Random(service_request["id"]))
    return build_report_bundle(
        patient=patient,
        collected_at=get_utc_now(),
        values={code: FINDINGS.get(code, value) for code, value in values.items()},
        title=", ".join(panel.name for panel in panels),
        order_id=UUID(service_request["id"]),
    )
