"""APNs and FCM in one app, written from their documented requests and errors."""

from collections import deque
from typing import Any

import httpx
import jwt
from flask import Flask, request
from flask.typing import ResponseReturnValue

from dev.stand_ins.google_credentials import (
    add_token_route,
    create_service_account_key,
    has_access_token,
)
from dev.stand_ins.identity import get_apple_private_key
from markwell.integrations.google_credentials import GoogleTokenSource
from markwell.integrations.push.apns import ApnsSender, ApnsSettings
from markwell.integrations.push.fcm import FCM_SCOPE, FcmSender
from markwell.integrations.push.protocol import PushPlatform
from markwell.integrations.push.senders import PushSenders

FCM_ERROR_TYPE = "type.googleapis.com/google.firebase.fcm.v1.FcmError"


class PushStandIn(Flask):
    def __init__(self) -> None:
        super().__init__(__name__)
        # (device token, request body, request headers) of each accepted message.
        self.messages: deque[tuple[str, Any, dict[str, str]]] = deque(maxlen=100)
        # A token in this map gets (status, error code) instead of delivery.
        self.errors_by_token: dict[str, tuple[int, str]] = {}


def create_push_stand_in() -> PushStandIn:
    app = PushStandIn()
    add_token_route(app, FCM_SCOPE)

    @app.post("/3/device/<token>")
    def send_apns_message(token: str) -> ResponseReturnValue:
        if not _has_provider_token():
            return {"reason": "InvalidProviderToken"}, 403
        if "apns-topic" not in request.headers:
            return {"reason": "MissingTopic"}, 400
        if token in app.errors_by_token:
            status, reason = app.errors_by_token[token]
            return {"reason": reason}, status
        app.messages.append((token, request.get_json(), dict(request.headers)))
        return ""

    @app.post("/v1/projects/<project_id>/messages:send")
    def send_fcm_message(project_id: str) -> ResponseReturnValue:
        if not has_access_token():
            return {"error": {"code": 401, "status": "UNAUTHENTICATED"}}, 401
        message = request.get_json()["message"]
        if message["token"] in app.errors_by_token:
            status, error_code = app.errors_by_token[message["token"]]
            details = [{"@type": FCM_ERROR_TYPE, "errorCode": error_code}]
            return {"error": {"code": status, "details": details}}, status
        app.messages.append((message["token"], message, dict(request.headers)))
        return {"name": f"projects/{project_id}/messages/{len(app.messages)}"}

    return app


def build_dev_push_senders(http: httpx.Client) -> PushSenders:
    apns = ApnsSettings(team_id="TEAM", key_id="KEY", private_key=get_apple_private_key())
    tokens = GoogleTokenSource(create_service_account_key("http://push.test"), FCM_SCOPE, http)
    return {
        PushPlatform.IOS: ApnsSender(apns, http),
        PushPlatform.ANDROID: FcmSender("markwell-dev", tokens, http),
    }


def _has_provider_token() -> bool:
    """Each process has its own key, so only the header and claims are checked."""
    token = request.headers.get("authorization", "").removeprefix("bearer ")
    header = jwt.get_unverified_header(token)
    claims = jwt.decode(token, options={"verify_signature": False})
    return header["alg"] == "ES256" and "kid" in header and {"iss", "iat"} <= claims.keys()
