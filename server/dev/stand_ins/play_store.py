"""A local Google Play Developer API with the purchase routes that the server calls."""

from dataclasses import dataclass, field
from typing import Any
from uuid import UUID, uuid4

import httpx
from dateutil.relativedelta import relativedelta
from flask import Blueprint, Flask, abort, request
from flask.typing import ResponseReturnValue

from dev.stand_ins.google_credentials import (
    add_token_route,
    create_service_account_key,
    has_access_token,
)
from markwell.clock import get_utc_now
from markwell.integrations.google_credentials import GoogleTokenSource
from markwell.integrations.identity_tokens import build_google_verifier
from markwell.integrations.play_store import (
    API_SCOPE,
    PlayStore,
    PlayStoreClient,
    PlayStoreSettings,
)
from markwell.memberships.catalogue import MEMBERSHIP_PRODUCT_ID

SETTINGS = PlayStoreSettings(
    api_url="http://play-store.test",
    push_audience="https://api.example.com/webhooks/play-store",
    push_service_account_email="push@markwell.example.com",
)

Resource = dict[str, Any]


@dataclass
class PlayStoreState:
    """Purchases by token. Tests edit a resource to simulate renewal, grace and expiry."""

    subscriptions: dict[str, Resource] = field(default_factory=dict)
    products: dict[str, Resource] = field(default_factory=dict)
    is_unavailable: bool = False

    def create_subscription(self, account_id: UUID) -> str:
        token = uuid4().hex
        line_item = {
            "productId": MEMBERSHIP_PRODUCT_ID,
            "expiryTime": (get_utc_now() + relativedelta(years=1)).isoformat(),
            "latestSuccessfulOrderId": f"GPA.{uuid4()}",
            "autoRenewingPlan": {"autoRenewEnabled": True},
        }
        self.subscriptions[token] = {
            "subscriptionState": "SUBSCRIPTION_STATE_ACTIVE",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
            "externalAccountIdentifiers": {"obfuscatedExternalAccountId": str(account_id)},
            "lineItems": [line_item],
        }
        return token

    def create_product_purchase(self, account_id: UUID, product_id: str) -> str:
        token = uuid4().hex
        self.products[token] = {
            "productId": product_id,
            "purchaseState": 0,
            "acknowledgementState": 0,
            "orderId": f"GPA.{uuid4()}",
            "obfuscatedExternalAccountId": str(account_id),
        }
        return token


def build_dev_play_store(play_http: httpx.Client, identity_http: httpx.Client) -> PlayStore:
    """Return the real client, connected to this stand-in and to the identity stand-in's keys."""
    return PlayStoreClient(
        SETTINGS,
        GoogleTokenSource(create_service_account_key(SETTINGS.api_url), API_SCOPE, play_http),
        build_google_verifier([SETTINGS.push_audience], identity_http),
        play_http,
    )


def create_play_store_stand_in() -> Flask:
    app = Flask(__name__)
    app.extensions["state"] = state = PlayStoreState()
    add_token_route(app, API_SCOPE)
    app.register_blueprint(
        _create_purchase_routes(state),
        url_prefix=f"/applications/{SETTINGS.package_name}/purchases",
    )
    return app


def _create_purchase_routes(state: PlayStoreState) -> Blueprint:
    routes = Blueprint("purchases", __name__)

    @routes.before_request
    def check_request() -> None:
        if state.is_unavailable:
            abort(503)
        if not has_access_token():
            abort(401)

    @routes.get("/subscriptionsv2/tokens/<token>")
    def get_subscription(token: str) -> Resource:
        return state.subscriptions.get(token) or abort(400)

    @routes.post("/subscriptions/<product_id>/tokens/<token>:acknowledge")
    def acknowledge_subscription(product_id: str, token: str) -> ResponseReturnValue:
        get_subscription(token)["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
        return "", 204

    @routes.post("/subscriptionsv2/tokens/<token>:cancel")
    def cancel_subscription(token: str) -> Resource:
        if "cancellationType" not in request.get_json()["cancellationContext"]:
            abort(400)
        subscription = get_subscription(token)
        subscription["subscriptionState"] = "SUBSCRIPTION_STATE_CANCELED"
        subscription["lineItems"][0]["autoRenewingPlan"] = {}
        return {}

    @routes.get("/products/<product_id>/tokens/<token>")
    def get_product_purchase(product_id: str, token: str) -> Resource:
        purchase = state.products.get(token) or abort(400)
        return purchase if purchase["productId"] == product_id else abort(400)

    @routes.post("/products/<product_id>/tokens/<token>:acknowledge")
    def acknowledge_product_purchase(product_id: str, token: str) -> ResponseReturnValue:
        get_product_purchase(product_id, token)["acknowledgementState"] = 1
        return "", 204

    return routes
