"""Conversion between our booking types and the partner lab's FHIR R4 resources."""

from dataclasses import dataclass
from datetime import date, datetime
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

IDENTIFIER_BASE_URL = "https://markwell.labresultshealth.com/fhir"
ORDER_REFERENCE_SYSTEM = f"{IDENTIFIER_BASE_URL}/order-reference"
PATIENT_IDENTIFIER_SYSTEM = f"{IDENTIFIER_BASE_URL}/patient-identifier"
PANEL_SYSTEM = f"{IDENTIFIER_BASE_URL}/panel"
TIME_ZONE_EXTENSION_URL = "http://hl7.org/fhir/StructureDefinition/timezone"
# Location.type codes, from HL7 v3 ServiceDeliveryLocationRoleType.
COLLECTION_SITE_TYPE = "OUTLAB"
MOBILE_UNIT_TYPE = "MOBL"

Resource = dict[str, Any]


@dataclass(frozen=True)
class LabLocation:
    """A collection site, or the mobile unit that makes home visits in one state."""

    id: str
    name: str
    street: str
    city: str
    state: str
    time_zone: ZoneInfo


@dataclass(frozen=True)
class LabSlot:
    id: str
    starts_at: datetime


@dataclass(frozen=True)
class HomeAddress:
    lines: list[str]
    city: str
    state: str
    postal_code: str


@dataclass(frozen=True)
class LabPatient:
    identifier: str
    first_name: str
    date_of_birth: date
    sex: str
    phone: str
    address: HomeAddress | None


@dataclass(frozen=True)
class Requisition:
    order_id: UUID
    reference: str
    patient: LabPatient
    panel_ids: list[str]
    location_id: str
    slot_id: str


@dataclass(frozen=True)
class LabAppointment:
    location_id: str
    starts_at: datetime
    patient: LabPatient


def parse_location(resource: Resource) -> LabLocation:
    address = resource["address"]
    extensions = {extension["url"]: extension for extension in resource["extension"]}
    return LabLocation(
        id=resource["id"],
        name=resource["name"],
        street=", ".join(address.get("line", [])),
        city=address.get("city", ""),
        state=address["state"],
        time_zone=ZoneInfo(extensions[TIME_ZONE_EXTENSION_URL]["valueCode"]),
    )


def parse_slot(resource: Resource) -> LabSlot:
    return LabSlot(id=resource["id"], starts_at=datetime.fromisoformat(resource["start"]))


def parse_appointment(service_request: Resource) -> LabAppointment:
    contained_by_id = {resource["id"]: resource for resource in service_request["contained"]}
    return LabAppointment(
        location_id=service_request["locationReference"][0]["reference"].removeprefix("Location/"),
        starts_at=datetime.fromisoformat(service_request["occurrenceDateTime"]),
        patient=_parse_patient(contained_by_id["patient"]),
    )


def build_service_request(requisition: Requisition, slot: LabSlot) -> Resource:
    return {
        "resourceType": "ServiceRequest",
        "id": str(requisition.order_id),
        "contained": [_build_patient(requisition.patient)],
        "identifier": [{"system": ORDER_REFERENCE_SYSTEM, "value": requisition.reference}],
        "status": "active",
        "intent": "order",
        "code": {"coding": [{"system": "http://snomed.info/sct", "code": "396550006"}]},
        "orderDetail": [
            {"coding": [{"system": PANEL_SYSTEM, "code": panel_id}]}
            for panel_id in requisition.panel_ids
        ],
        "subject": {"reference": "#patient"},
        "occurrenceDateTime": slot.starts_at.isoformat(),
        "locationReference": [{"reference": f"Location/{requisition.location_id}"}],
        "supportingInfo": [{"reference": f"Slot/{slot.id}"}],
    }


def _parse_patient(resource: Resource) -> LabPatient:
    addresses = [
        HomeAddress(address["line"], address["city"], address["state"], address["postalCode"])
        for address in resource.get("address", [])
    ]
    return LabPatient(
        identifier=resource["identifier"][0]["value"],
        first_name=resource["name"][0]["given"][0],
        date_of_birth=date.fromisoformat(resource["birthDate"]),
        sex=resource["gender"],
        phone=resource["telecom"][0]["value"],
        address=addresses[0] if addresses else None,
    )


def _build_patient(patient: LabPatient) -> Resource:
    resource: Resource = {
        "resourceType": "Patient",
        "id": "patient",
        "identifier": [{"system": PATIENT_IDENTIFIER_SYSTEM, "value": patient.identifier}],
        "birthDate": patient.date_of_birth.isoformat(),
        "gender": patient.sex,
        "name": [{"given": [patient.first_name]}],
        "telecom": [{"system": "phone", "value": patient.phone}],
    }
    if patient.address:
        resource["address"] = [
            {
                "line": patient.address.lines,
                "city": patient.address.city,
                "state": patient.address.state,
                "postalCode": patient.address.postal_code,
            }
        ]
    return resource
