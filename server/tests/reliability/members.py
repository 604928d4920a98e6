"""A signed-in user who reaches the deployment over HTTP and a WebSocket."""

from datetime import date, timedelta
from uuid import uuid4

import httpx
import socketio

from dev.lab_bundles import SamplePatient, build_report_bundle
from markwell.clock import get_utc_now
from markwell.labs.signatures import build_signature_headers
from tests.reliability.processes import TIMEOUT_SECONDS
from tests.support.logs import build_write

DATE_OF_BIRTH = date(1985, 3, 12)
# Both values are out of range, which gives released and held next steps.
REPORT_VALUES = {"ferritin": 9, "ldl_cholesterol": 191}


def create_http_client(url, token=None):
    headers = {"Authorization": f"Bearer {token}"} if token else {}
    # The servers use plain HTTP, and loading the certificate store is slow for 200 clients.
    return httpx.Client(
        base_url=url, headers=headers, timeout=TIMEOUT_SECONDS, trust_env=False, verify=False
    )


class RemoteUser:
    def __init__(self, url, user_id, token, patient_identifier):
        self.user_id = user_id
        self.token = token
        self.http = create_http_client(url, token)
        self.events = []
        # Built here, because 200 threads would each parse the catalogue before it is cached.
        self._report = build_report_bundle(
            patient=SamplePatient(patient_identifier, DATE_OF_BIRTH, "female"),
            collected_at=get_utc_now() - timedelta(days=2),
            values=REPORT_VALUES,
        )
        self._socket = socketio.Client(
            reconnection=False, handle_sigint=False, request_timeout=TIMEOUT_SECONDS
        )
        self._socket.on("*", lambda name, payload: self.events.append((name, payload)))

    def fetch_json(self, path):
        return self.http.get(path).raise_for_status().json()

    def list_items(self, path):
        return self.fetch_json(path)["items"]

    def list_notification_kinds(self):
        return sorted(item["kind"] for item in self.list_items("/notifications"))

    def save_log_entry(self, entry_id):
        return self.http.put(f"/logs/{entry_id}", json=build_write("workout"))

    def deliver_report(self, deployment):
        """Post the member's one report to the webhook, as the lab would."""
        secret = deployment.environment["LAB_WEBHOOK_SECRET"]
        headers = build_signature_headers(secret, self._report)
        return self.http.post("/webhooks/lab/results", content=self._report, headers=headers)

    def connect_socket(self, url):
        self._socket.connect(
            url, auth={"token": self.token}, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS
        )

    def send_message(self, text, client_id=None):
        """Return the acknowledgement."""
        payload = {"clientId": client_id or str(uuid4()), "text": text}
        return self._socket.call("message:send", payload, timeout=TIMEOUT_SECONDS)

    def list_events(self, *names):
        return [payload for name, payload in self.events if name in names]

    def close_connections(self):
        self._socket.disconnect()
        self.http.close()
