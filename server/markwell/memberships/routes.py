"""The membership, purchases and the stores' server notifications."""

from apiflask import APIBlueprint
from flask import request
from pydantic import ValidationError

from markwell.auth.access import account_auth, get_principal
from markwell.errors import ApiError, InvalidFieldsError
from markwell.integrations.play_resources import DeveloperNotification
from markwell.memberships import service, store_notifications
from markwell.memberships.overview import get_membership_overview
from markwell.memberships.schemas import (
    AppStoreNotification,
    MembershipOverview,
    PubSubPush,
    PurchaseRequest,
)
from markwell.services import get_services

blueprint = APIBlueprint("memberships", __name__)


@blueprint.get("/membership")
@blueprint.auth_required(account_auth)
@blueprint.output(MembershipOverview)
def get_membership() -> MembershipOverview:
    """Get the membership status, the baseline panel and the add-on catalogue."""
    return get_membership_overview(get_principal())


@blueprint.post("/membership/purchases")
@blueprint.auth_required(account_auth)
@blueprint.input(PurchaseRequest, arg_name="body")
@blueprint.output(MembershipOverview)
def submit_purchase(body: PurchaseRequest) -> MembershipOverview:
    """Verify a purchase with its store and record it. Idempotent on the transaction id."""
    service.submit_purchase(get_principal().user_id, body)
    return get_membership_overview(get_principal())


@blueprint.post("/webhooks/app-store")
@blueprint.input(AppStoreNotification, arg_name="body")
@blueprint.output({}, status_code=204)
def receive_app_store_notification(body: AppStoreNotification) -> str:
    """Receive an App Store server notification, authenticated by its signature."""
    store_notifications.handle_app_store_notification(body.signed_payload)
    return ""


@blueprint.post("/webhooks/play-store")
@blueprint.input(PubSubPush, arg_name="body")
@blueprint.output({}, status_code=204)
def receive_play_store_notification(body: PubSubPush) -> str:
    """Receive a real-time developer notification, authenticated by Pub/Sub's bearer token."""
    token = request.authorization.token if request.authorization else None
    if not token or not get_services().play_store.is_authentic_push(token):
        raise ApiError(401, "unauthorized", "The Pub/Sub bearer token is missing or invalid.")
    try:
        notification = DeveloperNotification.model_validate_json(body.message.data)
    except ValidationError as error:
        raise InvalidFieldsError({"message.data": ["Not a DeveloperNotification."]}) from error
    store_notifications.handle_play_notification(notification)
    return ""
