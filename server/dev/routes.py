"""Routes that let browser tests read mail and create accounts."""

from uuid import uuid4

from flask import Blueprint, current_app, request
from flask.typing import ResponseReturnValue

from dev.seed import SCENARIOS
from markwell.auth.users import sign_in_user

blueprint = Blueprint("dev", __name__, url_prefix="/dev")


@blueprint.get("/mail/code")
def get_latest_code() -> ResponseReturnValue:
    codes_by_recipient = current_app.extensions["stand_ins"].mail.codes_by_recipient
    code = codes_by_recipient.get(request.args["email"].strip().lower())
    return {"code": code}, 200 if code else 404


@blueprint.post("/members")
def create_member() -> ResponseReturnValue:
    scenario = request.get_json()["scenario"]
    user = SCENARIOS[scenario](f"{scenario}-{uuid4().hex[:8]}@example.com")
    return {"email": user.email, **sign_in_user(user).model_dump(mode="json")}
