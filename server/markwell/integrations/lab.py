"""The partner lab's FHIR R4 scheduling API: Location, Slot and ServiceRequest."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from http import HTTPStatus
from typing import Protocol
from uuid import UUID

import httpx
from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from markwell.integrations.errors import ServiceUnavailableError
from markwell.integrations.lab_resources import (
    COLLECTION_SITE_TYPE,
    MOBILE_UNIT_TYPE,
    LabAppointment,
    LabLocation,
    LabSlot,
    Requisition,
    Resource,
    build_service_request,
    parse_appointment,
    parse_location,
    parse_slot,
)

FHIR_MEDIA_TYPE = "application/fhir+json"
PAGE_SIZE = 200
MAX_PAGE_COUNT = 10


class LabSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="LAB_", hide_input_in_errors=True)

    fhir_url: str
    access_token: SecretStr
    timeout_seconds: float = 4


class LabUnavailableError(ServiceUnavailableError):
    """The lab did not respond, or responded with an error or a malformed resource."""


class SlotTakenError(Exception):
    """The slot is not free at the requested location."""


class AlreadyDrawnError(Exception):
    """The lab has collected the specimen, so the order cannot change."""


class Lab(Protocol):
    def list_sites(self) -> list[LabLocation]: ...

    def find_mobile_unit(self, state: str) -> LabLocation | None: ...

    def list_free_slots(self, location_id: str, start: datetime, end: datetime) -> list[LabSlot]:
        """Return the free slots that start in [start, end), earliest first."""

    def schedule_draw(self, requisition: Requisition, earliest_start: datetime) -> LabSlot:
        """Create or replace the order and reserve its slot, releasing any earlier slot."""

    def find_appointment(self, order_id: UUID) -> LabAppointment | None:
        """Return what the lab holds for the order, or None if the order is not active there."""

    def cancel_draw(self, order_id: UUID) -> None:
        """Revoke the order and release its slot. An unknown or revoked order is not an error."""


@contextmanager
def _translate_errors() -> Iterator[None]:
    try:
        yield
    except (httpx.HTTPError, AttributeError, LookupError, TypeError, ValueError) as error:
        raise LabUnavailableError(f"The FHIR request failed with {type(error).__name__}") from error


class FhirLabClient:
    def __init__(self, settings: LabSettings, http: httpx.Client) -> None:
        self._base_url = settings.fhir_url.rstrip("/")
        self._http = http
        self._headers = {
            "Accept": FHIR_MEDIA_TYPE,
            "Authorization": f"Bearer {settings.access_token.get_secret_value()}",
            # By default a FHIR server ignores a search parameter that it does not support, and
            # may answer from a cache. Either can return a slot that is taken or at another site.
            "Prefer": "handling=strict",
            "Cache-Control": "no-cache",
        }

    @_translate_errors()
    def list_sites(self) -> list[LabLocation]:
        query = {"status": "active", "type": COLLECTION_SITE_TYPE}
        return [parse_location(resource) for resource in self._search_resources("Location", query)]

    @_translate_errors()
    def find_mobile_unit(self, state: str) -> LabLocation | None:
        query = {"status": "active", "type": MOBILE_UNIT_TYPE, "address-state": state}
        resources = self._search_resources("Location", query)
        return parse_location(resources[0]) if resources else None

    @_translate_errors()
    def list_free_slots(self, location_id: str, start: datetime, end: datetime) -> list[LabSlot]:
        start_range = [f"ge{start.isoformat()}", f"lt{end.isoformat()}"]
        resources = self._search_free_slots(location_id, {"start": start_range})
        return sorted(map(parse_slot, resources), key=lambda slot: slot.starts_at)

    @_translate_errors()
    def schedule_draw(self, requisition: Requisition, earliest_start: datetime) -> LabSlot:
        query = {"_id": requisition.slot_id, "start": f"ge{earliest_start.isoformat()}"}
        free_slots = self._search_free_slots(requisition.location_id, query)
        if not free_slots:
            raise SlotTakenError
        slot = parse_slot(free_slots[0])
        updates = [{**free_slots[0], "status": "busy"}]
        service_request = build_service_request(requisition, slot)
        if current := self._read_changeable_request(requisition.order_id):
            updates += self._build_slot_releases(current)
            service_request["meta"] = current["meta"]
        if self._commit_resources([*updates, service_request]):
            return slot
        raise SlotTakenError

    @_translate_errors()
    def find_appointment(self, order_id: UUID) -> LabAppointment | None:
        resource = self._read_resource(f"ServiceRequest/{order_id}")
        return parse_appointment(resource) if resource and resource["status"] == "active" else None

    @_translate_errors()
    def cancel_draw(self, order_id: UUID) -> None:
        current = self._read_changeable_request(order_id)
        if current is None or current["status"] != "active":
            return
        updates = [*self._build_slot_releases(current), current | {"status": "revoked"}]
        if not self._commit_resources(updates):
            raise LabUnavailableError(f"ServiceRequest/{order_id} changed during cancellation")

    def _read_changeable_request(self, order_id: UUID) -> Resource | None:
        resource = self._read_resource(f"ServiceRequest/{order_id}")
        if resource and (resource.get("specimen") or resource["status"] == "completed"):
            raise AlreadyDrawnError
        return resource

    def _build_slot_releases(self, service_request: Resource) -> list[Resource]:
        if service_request["status"] != "active":
            return []
        references = [item["reference"] for item in service_request.get("supportingInfo", [])]
        slot_references = [reference for reference in references if reference.startswith("Slot/")]
        slots = map(self._read_resource, slot_references)
        return [slot | {"status": "free"} for slot in slots if slot and slot["status"] == "busy"]

    def _search_free_slots(self, location_id: str, query: Resource) -> list[Resource]:
        slots = self._search_resources(
            "Slot", {"status": "free", "schedule.actor": f"Location/{location_id}", **query}
        )
        # A search index can lag behind a booking, while the resources that it returns are current.
        return [slot for slot in slots if slot["status"] == "free"]

    def _search_resources(self, resource_type: str, query: Resource) -> list[Resource]:
        url = httpx.URL(f"{self._base_url}/{resource_type}", params={**query, "_count": PAGE_SIZE})
        resources = []
        for _ in range(MAX_PAGE_COUNT):
            bundle = self._http.get(url, headers=self._headers).raise_for_status().json()
            resources += [entry["resource"] for entry in bundle.get("entry", [])]
            links = {link["relation"]: link["url"] for link in bundle.get("link", [])}
            if "next" not in links:
                break
            # The access token must not follow a link to another host, or from HTTPS to HTTP.
            next_url = httpx.URL(links["next"])
            if (next_url.scheme, next_url.netloc) != (url.scheme, url.netloc):
                raise LabUnavailableError("The Bundle's next link is outside LAB_FHIR_URL")
            url = next_url
        return [resource for resource in resources if resource["resourceType"] == resource_type]

    def _read_resource(self, reference: str) -> Resource | None:
        response = self._http.get(f"{self._base_url}/{reference}", headers=self._headers)
        if response.status_code in {HTTPStatus.NOT_FOUND, HTTPStatus.GONE}:
            return None
        resource: Resource = response.raise_for_status().json()
        return resource

    def _commit_resources(self, resources: list[Resource]) -> bool:
        """Write `resources` in one FHIR transaction. Return False on a version conflict."""
        bundle = {
            "resourceType": "Bundle",
            "type": "transaction",
            "entry": [_build_update_entry(self._base_url, resource) for resource in resources],
        }
        headers = {**self._headers, "Content-Type": FHIR_MEDIA_TYPE}
        response = self._http.post(self._base_url, json=bundle, headers=headers)
        if response.status_code in {HTTPStatus.CONFLICT, HTTPStatus.PRECONDITION_FAILED}:
            return False
        response.raise_for_status()
        return True


def _build_update_entry(base_url: str, resource: Resource) -> Resource:
    request = {"method": "PUT", "url": f"{resource['resourceType']}/{resource['id']}"}
    if version := resource.get("meta", {}).get("versionId"):
        request["ifMatch"] = f'W/"{version}"'
    return {"fullUrl": f"{base_url}/{request['url']}", "resource": resource, "request": request}


def build_lab(settings: LabSettings) -> Lab:
    return FhirLabClient(settings, httpx.Client(timeout=settings.timeout_seconds))
