"""A local partner lab: takes bookings, then reports the draw and results to the real webhooks."""

import json
import threading
from dataclasses import dataclass, field
from typing import Literal

import httpx
from flask import Flask, abort
from flask.typing import ResponseReturnValue
from pydantic import SecretStr

from dev.stand_ins.lab_fhir import ACCESS_TOKEN, LabState, create_fhir_routes
from dev.stand_ins.lab_reports import build_order_report
from markwell.integrations.lab import FhirLabClient, Lab, LabSettings
from markwell.integrations.lab_resources import Resource
from markwell.labs.signatures import build_signature_headers

SETTINGS = LabSettings(fhir_url="http://lab.test/fhir", access_token=SecretStr(ACCESS_TOKEN))
STEP_SECONDS = 75
STATUS_WEBHOOK_PATH = "/webhooks/lab/order-status"
RESULTS_WEBHOOK_PATH = "/webhooks/lab/results"

Step = Literal["draw", "result", "revoke"]


@dataclass
class OrderProcessor:
    """Advances orders. With `step_seconds`, a booking is drawn and then resulted on a timer."""

    state: LabState = field(default_factory=LabState)
    api: Flask | None = None
    step_seconds: float | None = None

    def advance_order(self, order_id: str, step: Step) -> None:
        order = self.state.resources[f"ServiceRequest/{order_id}"]
        if step == "result":
            self.state.save_resource(order | {"status": "completed"})
            self._post_webhook(RESULTS_WEBHOOK_PATH, build_order_report(order))
            return
        specimen = [{"reference": f"Specimen/{order_id}"}]
        changes = {"specimen": specimen} if step == "draw" else {"status": "revoked"}
        updated_order = self.state.save_resource(order | changes)
        self._post_webhook(STATUS_WEBHOOK_PATH, json.dumps(updated_order).encode())
        self.schedule_next_step(updated_order)

    def schedule_next_step(self, order: Resource) -> None:
        if self.step_seconds is not None and order["status"] == "active":
            timer = threading.Timer(self.step_seconds, self._run_next_step, [order])
            timer.daemon = True
            timer.start()

    def _run_next_step(self, order: Resource) -> None:
        is_unchanged = self.state.resources[f"ServiceRequest/{order['id']}"] is order
        if is_unchanged:
            self.advance_order(order["id"], "result" if "specimen" in order else "draw")

    def _post_webhook(self, path: str, body: bytes) -> None:
        if self.api is None:
            raise RuntimeError("connect_lab_webhooks has not been called")
        secret = self.api.extensions["settings"].lab_webhook_secret.get_secret_value()
        headers = {"Content-Type": "application/fhir+json", **build_signature_headers(secret, body)}
        with httpx.Client(transport=httpx.WSGITransport(self.api), trust_env=False) as client:
            client.post(f"http://api.test{path}", content=body, headers=headers).raise_for_status()


def build_dev_lab(lab_http: httpx.Client) -> Lab:
    return FhirLabClient(SETTINGS, lab_http)


def connect_lab_webhooks(stand_in: Flask, api: Flask, step_seconds: float | None = None) -> None:
    processor: OrderProcessor = stand_in.extensions["processor"]
    processor.api = api
    processor.step_seconds = step_seconds


def create_lab_stand_in() -> Flask:
    app = Flask(__name__)
    app.extensions["processor"] = processor = OrderProcessor()
    fhir_routes = create_fhir_routes(processor.state, processor.schedule_next_step)
    app.register_blueprint(fhir_routes, url_prefix="/fhir")

    @app.post("/orders/<order_id>/<any(draw, result, revoke):step>")
    def advance_order(order_id: str, step: Step) -> ResponseReturnValue:
        """Run a step now, without waiting for the timer."""
        if f"ServiceRequest/{order_id}" not in processor.state.resources:
            abort(404)
        processor.advance_order(order_id, step)
        return "", 204

    return app
