"""The lab stand-in's FHIR R4 server: search, read, and transactions with version checks."""

import operator
import threading
from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import datetime
from urllib.parse import urlencode

from flask import Blueprint, abort, request

from dev.stand_ins.lab_schedule import LOCATIONS, generate_slots
from markwell.integrations.lab_resources import Resource

ACCESS_TOKEN = "stand-in-lab-token"
MAX_PAGE_SIZE = 100
DATE_COMPARATORS = {"ge": operator.ge, "lt": operator.lt}


@dataclass
class LabState:
    """Written resources by reference, such as "Slot/pearl.202701121530"."""

    resources: dict[str, Resource] = field(default_factory=dict)
    is_unavailable: bool = False
    lock: threading.Lock = field(default_factory=threading.Lock)

    def get_version(self, reference: str) -> int:
        """Return the current versionId. A generated slot that was never written has version 1."""
        resource = self.resources.get(reference)
        return int(resource["meta"]["versionId"]) if resource else 1

    def save_resource(self, resource: Resource) -> Resource:
        reference = f"{resource['resourceType']}/{resource['id']}"
        meta = {"versionId": str(self.get_version(reference) + 1)}
        self.resources[reference] = resource | {"meta": meta}
        return self.resources[reference]


def create_fhir_routes(state: LabState, on_order_saved: Callable[[Resource], None]) -> Blueprint:
    routes = Blueprint("fhir", __name__)

    @routes.before_request
    def check_request() -> None:
        if state.is_unavailable:
            abort(503)
        if request.headers.get("Authorization") != f"Bearer {ACCESS_TOKEN}":
            abort(401)

    @routes.get("/Location")
    def search_locations() -> Resource:
        return _build_search_page(list(filter(_matches_location_query, LOCATIONS.values())))

    @routes.get("/Slot")
    def search_slots() -> Resource:
        location_id = request.args["schedule.actor"].removeprefix("Location/")
        generated_slots = generate_slots(location_id) if location_id in LOCATIONS else []
        slots = [state.resources.get(f"Slot/{slot['id']}", slot) for slot in generated_slots]
        return _build_search_page(list(filter(_matches_slot_query, slots)))

    @routes.get("/<resource_type>/<resource_id>")
    def read_resource(resource_type: str, resource_id: str) -> Resource:
        return state.resources.get(f"{resource_type}/{resource_id}") or abort(404)

    @routes.post("")
    def apply_transaction() -> Resource:
        entries = request.get_json()["entry"]
        with state.lock:
            for update in (entry["request"] for entry in entries):
                current_etag = f'W/"{state.get_version(update["url"])}"'
                if update.get("ifMatch", current_etag) != current_etag:
                    abort(412)
            saved_resources = [state.save_resource(entry["resource"]) for entry in entries]
        for resource in saved_resources:
            if resource["resourceType"] == "ServiceRequest":
                on_order_saved(resource)
        responses = [{"response": {"status": "200 OK"}} for _ in entries]
        return {"resourceType": "Bundle", "type": "transaction-response", "entry": responses}

    return routes


def _matches_location_query(location: Resource) -> bool:
    state = location["address"]["state"]
    has_type = location["type"][0]["coding"][0]["code"] == request.args["type"]
    return bool(has_type and request.args.get("address-state", state) == state)


def _matches_slot_query(slot: Resource) -> bool:
    start = datetime.fromisoformat(slot["start"])
    return (
        slot["status"] == request.args["status"]
        and slot["id"] == request.args.get("_id", slot["id"])
        and all(
            DATE_COMPARATORS[bound[:2]](start, datetime.fromisoformat(bound[2:]))
            for bound in request.args.getlist("start")
        )
    )


def _build_search_page(resources: list[Resource]) -> Resource:
    offset = request.args.get("_offset", 0, type=int)
    end = offset + min(request.args.get("_count", MAX_PAGE_SIZE, type=int), MAX_PAGE_SIZE)
    bundle: Resource = {"resourceType": "Bundle", "type": "searchset", "total": len(resources)}
    if page := resources[offset:end]:
        bundle["entry"] = [{"resource": resource} for resource in page]
    if end < len(resources):
        query = urlencode(request.args.to_dict(flat=False) | {"_offset": [end]}, doseq=True)
        bundle["link"] = [{"relation": "next", "url": f"{request.base_url}?{query}"}]
    return bundle
