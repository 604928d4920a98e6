"""The Oura API v2 endpoints that the client uses."""

from collections.abc import Callable
from datetime import date
from typing import Any

from flask import Blueprint, request
from flask.typing import ResponseReturnValue

from dev.stand_ins.wearables.oauth import (
    OAuthServer,
    abort_with_json,
    get_grant_id,
    paginate_records,
)
from dev.stand_ins.wearables.sample_data import SampleDay, generate_days

AUTHORIZE_PATH = "/oauth/authorize"
PAGE_SIZE = 50

SERIALIZERS: dict[str, Callable[[SampleDay], dict[str, Any]]] = {
    "sleep": lambda sample: {
        "type": "long_sleep",
        "total_sleep_duration": sample.sleep_seconds,
        "lowest_heart_rate": sample.resting_hr,
    },
    "daily_readiness": lambda sample: {"score": sample.recovery_score},
    "daily_activity": lambda sample: {"steps": sample.steps},
}


def create_blueprint(oauth: OAuthServer) -> Blueprint:
    blueprint = Blueprint("oura", __name__)
    blueprint.route(AUTHORIZE_PATH, methods=["GET", "POST"])(oauth.handle_authorization)

    @blueprint.post("/oauth/v2/ext/oauth-token")
    def issue_tokens() -> ResponseReturnValue:
        return oauth.redeem_grant(request.form.get("client_id"), request.form.get("client_secret"))

    @blueprint.post("/oauth/v2/ext/oauth-revoke")
    def revoke_token() -> ResponseReturnValue:
        oauth.require_client(request.form.get("client_id"), request.form.get("client_secret"))
        oauth.revoked_grant_ids.add(get_grant_id(request.form["token"]))
        return ""

    @blueprint.get("/v2/usercollection/<any(sleep, daily_readiness, daily_activity):collection>")
    def list_records(collection: str) -> ResponseReturnValue:
        oauth.require_access_token()
        if "User-Agent" not in request.headers:
            abort_with_json(400, detail="User-Agent is required")
        start_day = date.fromisoformat(request.args["start_date"])
        end_day = date.fromisoformat(request.args["end_date"])
        records = [
            {
                "id": f"{collection}-{sample.day}",
                "day": sample.day.isoformat(),
                **SERIALIZERS[collection](sample),
            }
            for sample in generate_days("oura", start_day, end_day)
        ]
        page, next_token = paginate_records(records, request.args.get("next_token"), PAGE_SIZE)
        return {"data": page, "next_token": next_token}

    return blueprint
