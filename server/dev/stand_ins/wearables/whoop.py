"""The WHOOP API v2 endpoints that the client uses."""

from collections.abc import Callable
from datetime import UTC, datetime, time, timedelta
from typing import Any
from uuid import UUID

from flask import Blueprint, request
from flask.typing import ResponseReturnValue

from dev.stand_ins.wearables.oauth import OAuthServer, abort_with_json, paginate_records
from dev.stand_ins.wearables.sample_data import SampleDay, generate_days, get_today

AUTHORIZE_PATH = "/oauth/oauth2/auth"
DEFAULT_PAGE_SIZE = 10
MAX_PAGE_SIZE = 25


def get_sleep_onset(sample: SampleDay) -> datetime:
    return datetime.combine(sample.day, time.min, UTC) - timedelta(hours=1)


def get_sleep_id(sample: SampleDay) -> str:
    return str(UUID(int=sample.day.toordinal()))


def serialize_sleep(sample: SampleDay) -> dict[str, Any]:
    onset = get_sleep_onset(sample)
    stage_summary = {
        "total_light_sleep_time_milli": sample.sleep_seconds * 550,
        "total_slow_wave_sleep_time_milli": sample.sleep_seconds * 200,
        "total_rem_sleep_time_milli": sample.sleep_seconds * 250,
    }
    return {
        "id": get_sleep_id(sample),
        "start": onset.isoformat(),
        "end": (onset + timedelta(seconds=sample.sleep_seconds)).isoformat(),
        "timezone_offset": "Z",
        "nap": False,
        "score_state": "SCORED",
        "score": {"stage_summary": stage_summary},
    }


def serialize_recovery(sample: SampleDay) -> dict[str, Any]:
    return {
        "cycle_id": sample.day.toordinal(),
        "sleep_id": get_sleep_id(sample),
        "score_state": "SCORED",
        "score": {
            "user_calibrating": False,
            "recovery_score": float(sample.recovery_score),
            "resting_heart_rate": float(sample.resting_hr),
        },
    }


def serialize_cycle(sample: SampleDay) -> dict[str, Any]:
    onset = get_sleep_onset(sample)
    is_open = sample.day == get_today()
    return {
        "id": sample.day.toordinal(),
        "start": onset.isoformat(),
        "end": None if is_open else (onset + timedelta(days=1)).isoformat(),
        "timezone_offset": "Z",
        "step_count": sample.steps,
    }


def create_blueprint(oauth: OAuthServer) -> Blueprint:
    blueprint = Blueprint("whoop", __name__)
    blueprint.route(AUTHORIZE_PATH, methods=["GET", "POST"])(oauth.handle_authorization)

    @blueprint.post("/oauth/oauth2/token")
    def issue_tokens() -> ResponseReturnValue:
        if request.form["grant_type"] == "refresh_token" and request.form.get("scope") != "offline":
            abort_with_json(400, error="invalid_request")
        return oauth.redeem_grant(request.form.get("client_id"), request.form.get("client_secret"))

    @blueprint.delete("/developer/v2/user/access")
    def revoke_access() -> ResponseReturnValue:
        oauth.revoked_grant_ids.add(oauth.require_access_token())
        return "", 204

    @blueprint.get("/developer/v2/activity/sleep", defaults={"serialize": serialize_sleep})
    @blueprint.get("/developer/v2/recovery", defaults={"serialize": serialize_recovery})
    @blueprint.get("/developer/v2/cycle", defaults={"serialize": serialize_cycle})
    def list_records(serialize: Callable[[SampleDay], dict[str, Any]]) -> ResponseReturnValue:
        oauth.require_access_token()
        page_size = request.args.get("limit", DEFAULT_PAGE_SIZE, type=int)
        if page_size > MAX_PAGE_SIZE:
            abort_with_json(400, message=f"limit must be at most {MAX_PAGE_SIZE}")
        start = datetime.fromisoformat(request.args["start"])
        end = datetime.fromisoformat(request.args["end"])
        records = [
            serialize(sample)
            for sample in reversed(generate_days("whoop", start.date(), end.date()))
            if start <= get_sleep_onset(sample) < end
        ]
        page, next_token = paginate_records(records, request.args.get("nextToken"), page_size)
        return {"records": page, "next_token": next_token}

    return blueprint
