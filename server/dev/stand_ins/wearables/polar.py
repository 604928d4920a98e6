"""The Polar AccessLink v3 endpoints that the client uses."""

from datetime import date, timedelta
from typing import Any

from flask import Blueprint, request
from flask.typing import ResponseReturnValue

from dev.stand_ins.wearables.oauth import OAuthServer, abort_with_json, get_grant_id
from dev.stand_ins.wearables.sample_data import SampleDay, generate_days, get_today

AUTHORIZE_PATH = "/oauth2/authorization"
TOKEN_LIFETIME_SECONDS = 365 * 24 * 3600
MAX_RANGE = timedelta(days=27)
MAX_ACTIVITY_AGE = timedelta(days=365)


def generate_recent_days() -> list[SampleDay]:
    return generate_days("polar", get_today() - MAX_RANGE, get_today())


def serialize_night(sample: SampleDay) -> dict[str, Any]:
    quarter = sample.sleep_seconds // 4
    return {
        "date": sample.day.isoformat(),
        "light_sleep": 2 * quarter,
        "deep_sleep": quarter,
        "rem_sleep": quarter - 60,
        "unrecognized_sleep_stage": 60,
    }


def serialize_recharge(sample: SampleDay) -> dict[str, Any]:
    return {
        "date": sample.day.isoformat(),
        "heart_rate_avg": sample.resting_hr,
        "nightly_recharge_status": max(1, min((sample.recovery_score - 50) // 6, 6)),
    }


def create_blueprint(oauth: OAuthServer) -> Blueprint:
    blueprint = Blueprint("polar", __name__)
    blueprint.route(AUTHORIZE_PATH, methods=["GET", "POST"])(oauth.handle_authorization)
    unregistered_grant_ids: set[str] = set()

    def require_registered_user() -> str:
        grant_id = oauth.require_access_token()
        if grant_id in unregistered_grant_ids:
            abort_with_json(403, message="User is not registered")
        return grant_id

    @blueprint.post("/v2/oauth2/token")
    def issue_token() -> ResponseReturnValue:
        if request.authorization is None:
            abort_with_json(401, error="invalid_client")
        tokens = oauth.redeem_grant(request.authorization.username, request.authorization.password)
        grant_id = get_grant_id(tokens["access_token"])
        unregistered_grant_ids.add(grant_id)
        return {
            "access_token": tokens["access_token"],
            "token_type": "bearer",
            "expires_in": TOKEN_LIFETIME_SECONDS,
            "x_user_id": int(grant_id),
        }

    @blueprint.post("/v3/users")
    def register_user() -> ResponseReturnValue:
        grant_id = oauth.require_access_token()
        if grant_id not in unregistered_grant_ids:
            return "", 409
        unregistered_grant_ids.remove(grant_id)
        return {"polar-user-id": int(grant_id), "member-id": request.get_json()["member-id"]}

    @blueprint.delete("/v3/users/<int:user_id>")
    def delete_user(user_id: int) -> ResponseReturnValue:
        if require_registered_user() != str(user_id):
            return "", 403
        oauth.revoked_grant_ids.add(str(user_id))
        return "", 204

    @blueprint.get("/v3/users/sleep")
    def list_nights() -> ResponseReturnValue:
        require_registered_user()
        return {"nights": [serialize_night(sample) for sample in generate_recent_days()]}

    @blueprint.get("/v3/users/nightly-recharge")
    def list_recharges() -> ResponseReturnValue:
        require_registered_user()
        return {"recharges": [serialize_recharge(sample) for sample in generate_recent_days()]}

    @blueprint.get("/v3/users/activities")
    def list_activities() -> ResponseReturnValue:
        require_registered_user()
        start_day = date.fromisoformat(request.args["from"])
        end_day = date.fromisoformat(request.args["to"])
        if end_day - start_day > MAX_RANGE or get_today() - start_day > MAX_ACTIVITY_AGE:
            abort_with_json(400, message="Date range is too long or too old")
        return [
            {"start_time": f"{sample.day}T00:00:00", "steps": sample.steps}
            for sample in generate_days("polar", start_day, end_day)
        ]

    return blueprint
