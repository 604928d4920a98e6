"""The operations of `openapi.json`, and a request that succeeds for each."""

import json
from base64 import b64encode
from dataclasses import dataclass, field
from io import BytesIO
from pathlib import Path
from string import Formatter
from urllib.parse import quote
from uuid import uuid4

import httpx

from dev.stand_ins.app_store import build_transaction, sign_notification, sign_transaction
from dev.stand_ins.identity import sign_identity_token
from dev.stand_ins.play_store import SETTINGS as PLAY_SETTINGS
from markwell.clock import get_utc_now
from markwell.labs.signatures import build_signature_headers
from tests.results.reports import get_past_date
from tests.support.billing import HEART_PRODUCT_ID, build_appointment
from tests.support.logs import build_photo, build_write
from tests.support.records import build_import_body
from tests.support.wearables import RETURN_URL, obtain_callback_url, obtain_ticket

SPEC = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
# Only a browser calls it, so the OpenAPI file omits it.
CALLBACK_OPERATION = "GET /wearables/callback"
CALLBACK_PARAMETERS = [
    {"name": name, "in": "query", "required": True, "schema": {"type": "string"}}
    for name in ("state", "code")
]
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in SPEC["paths"].items()
    for method, operation in operations.items()
} | {CALLBACK_OPERATION: {"parameters": CALLBACK_PARAMETERS}}
# The reads that need no parameter.
READ_PATHS = [
    name.removeprefix("GET ")
    for name, operation in OPERATIONS.items()
    if name.startswith("GET ")
    and not any(parameter.get("required") for parameter in operation.get("parameters", ()))
]


@dataclass
class ApiRequest:
    operation: str
    path_values: dict = field(default_factory=dict)
    query: dict = field(default_factory=dict)
    # JSON data, or the bytes to send as they are.
    body: object = None
    file: bytes | None = None

    def send(self, client):
        method, template = self.operation.split()
        values = {name: quote(str(value), safe="") for name, value in self.path_values.items()}
        options = {"method": method, "query_string": self.query}
        if self.file is not None:
            options["data"] = {"file": (BytesIO(self.file), "upload")}
        elif self.body is not None:
            options |= {"data": self.encode_body(), "content_type": "application/json"}
        return client.open(template.format(**values), **options)

    def encode_body(self):
        return self.body if isinstance(self.body, bytes) else json.dumps(self.body).encode()


def create_webhook_client(app, request):
    """Return a client with the credentials of the service that posts `request`."""
    if "/lab/" in request.operation:
        secret = app.extensions["settings"].lab_webhook_secret.get_secret_value()
        headers = build_signature_headers(secret, request.encode_body())
    else:
        email, audience = PLAY_SETTINGS.push_service_account_email, PLAY_SETTINGS.push_audience
        headers = {"Authorization": f"Bearer {sign_identity_token('google', email, aud=audience)}"}
    client = app.test_client()
    for name, value in headers.items():
        client.environ_base[f"HTTP_{name.upper().replace('-', '_')}"] = value
    return client


def build_valid_request(operation, records):
    """Return a request on `records`, and create the records that it names."""
    request = ApiRequest(operation)
    for _text, name, _format, _conversion in Formatter().parse(operation):
        if name:
            record_name = _RECORD_NAMES.get(operation, name)
            request.path_values[name] = getattr(records, record_name)
    if operation in _QUERY_BUILDERS:
        request.query = _QUERY_BUILDERS[operation](records)
    if operation in _BODY_BUILDERS:
        request.body = _BODY_BUILDERS[operation](records)
    request.file = _FILES.get(operation)
    return request


def build_play_notification(**fields):
    notification = {"packageName": PLAY_SETTINGS.package_name, **fields}
    return {"message": {"data": b64encode(json.dumps(notification).encode()).decode()}}


def _build_code_verification(records):
    email = f"{uuid4().hex}@example.com"
    records.member.post("/auth/code/request", json={"email": email})
    return {"email": email, "code": records.stand_ins.mail.codes_by_recipient[email]}


def _build_purchase(records):
    proof = sign_transaction(build_transaction(records.member.user_id, HEART_PRODUCT_ID))
    return {"store": "apple", "productId": HEART_PRODUCT_ID, "proof": proof}


def _build_check_in(_records):
    ratings = {"energy": 3, "mood": 3, "sleepQuality": 3, "symptoms": ["Headache"]}
    return ratings | {"date": get_past_date(1).isoformat(), "editedAt": get_utc_now().isoformat()}


# Path parameters that `MemberRecords` fills from a property with another name.
_RECORD_NAMES = {
    "GET /clinician-notes/{review_id}": "rejected_review_id",
    "GET /results/reports/{report_id}/pdf": "lab_report_id",
    "POST /reviews/{review_id}/follow-up": "rejected_review_id",
}

_FILES = {
    "POST /imports/drafts": b"Test,Result,Unit,Range,Date\nFerritin,12,ng/mL,16-154,2026-03-05\n",
    "PUT /logs/{entry_id}/photos/{photo_id}": build_photo(),
}

_QUERY_BUILDERS = {
    CALLBACK_OPERATION: lambda records: dict(httpx.URL(obtain_callback_url(records.member)).params),
    "GET /nextsteps/history": lambda _: {"state": "done"},
    "GET /orders/availability": lambda _: {"siteId": "pearl"},
    "GET /results/comparison": lambda records: {
        "first": records.marker_code and get_past_date(9).isoformat(),
        "second": records.collected_on,
    },
    "GET /wearables/draw-averages": lambda records: {"dates": records.collected_on},
}

_BODY_BUILDERS = {
    "PATCH /nextsteps/{step_id}": lambda _: {"state": "done"},
    "PATCH /profile": lambda _: {"firstName": "Ana"},
    "POST /account/deletion": lambda _: {"confirmation": "DELETE"},
    "POST /auth/code/request": lambda _: {"email": "ana@example.com"},
    "POST /auth/code/verify": _build_code_verification,
    "POST /auth/oauth": lambda _: {
        "provider": "google",
        "identityToken": sign_identity_token("google", "ana@example.com", hd="example.com"),
    },
    "POST /checkins": _build_check_in,
    "POST /imports": lambda _: build_import_body(),
    "POST /mealplans/{plan_id}/swaps": lambda _: {"dayIndex": 0, "mealType": "lunch"},
    "POST /membership/purchases": _build_purchase,
    "POST /nextsteps/read": lambda records: {"ids": [records.step_id]},
    "POST /orders": lambda records: build_appointment(records.member) | {"panelIds": ["baseline"]},
    "POST /profile/onboarding/complete": lambda _: {"disclaimerAccepted": True},
    "POST /reviews/{review_id}/decision": lambda _: {"decision": "approved"},
    "POST /reviews/{review_id}/follow-up": lambda _: {"reply": "Keep your usual dose."},
    "POST /wearables": lambda records: {"ticket": obtain_ticket(records.member, "whoop")},
    "POST /wearables/authorizations": lambda _: {
        "provider": "polar",
        "returnUrl": RETURN_URL,
        "clinicianConsent": True,
    },
    "POST /webhooks/app-store": lambda records: {
        "signedPayload": sign_notification("DID_RENEW", build_transaction(records.member.user_id))
    },
    "POST /webhooks/lab/order-status": lambda records: {
        "resourceType": "ServiceRequest",
        "id": records.order_id,
        "status": "revoked",
    },
    "POST /webhooks/lab/results": lambda records: json.loads(records.build_lab_report()),
    "POST /webhooks/play-store": lambda _: build_play_notification(testNotification={}),
    "PUT /imports/{report_id}": lambda _: build_import_body(days_ago=41),
    "PUT /logs/{entry_id}": lambda _: build_write("weight"),
    "PUT /mealplans/{plan_id}/shopping-list/{ingredient_id}": lambda _: {"isChecked": True},
    "PUT /notifications/device": lambda _: {"platform": "ios", "token": uuid4().hex},
    "PUT /notifications/settings": lambda _: {"items": [{"topic": "orders", "enabled": False}]},
    "PUT /orders/{order_id}/appointment": lambda records: build_appointment(records.member),
    "PUT /profile/focus-areas": lambda _: {
        "items": [{"area": "sleep", "enabled": True, "depth": "deep"}]
    },
}
