"""The Google Play Developer API, and authentication of its Pub/Sub push notifications."""

from http import HTTPStatus
from typing import Any, Protocol, TypeVar
from urllib.parse import quote

import httpx
from pydantic import FilePath, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

from markwell.clock import get_utc_now
from markwell.integrations.errors import ServiceUnavailableError
from markwell.integrations.google_credentials import GoogleTokenSource, load_service_account_key
from markwell.integrations.identity_tokens import (
    InvalidIdentityTokenError,
    TokenVerifier,
    build_google_verifier,
)
from markwell.integrations.play_resources import (
    PRODUCT_PURCHASE_TYPE_TEST,
    PlayResource,
    ProductPurchase,
    SubscriptionPurchase,
)
from markwell.integrations.store_purchases import InvalidPurchaseError, VerifiedPurchase

API_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
UNKNOWN_TOKEN_STATUSES = {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE}

ResourceType = TypeVar("ResourceType", bound=PlayResource)


class PlayStoreSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="PLAY_STORE_")

    api_url: str = "https://androidpublisher.googleapis.com/androidpublisher/v3"
    package_name: str = "com.labresultshealth.markwell"
    push_audience: str
    push_service_account_email: str
    # License testers are not charged.
    accept_test_purchases: bool = False


class PlayStoreCredentialSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="PLAY_STORE_")

    service_account_file: FilePath


class PlayStore(Protocol):
    package_name: str

    def verify_subscription(self, token: str) -> VerifiedPurchase: ...

    def verify_product(self, product_id: str, token: str) -> VerifiedPurchase: ...

    def acknowledge_purchase(self, purchase: VerifiedPurchase) -> None:
        """Confirm delivery. Google refunds a purchase that is unacknowledged after 3 days."""

    def cancel_renewal(self, token: str) -> None: ...

    def is_authentic_push(self, bearer_token: str) -> bool: ...


class PlayStoreClient:
    def __init__(
        self,
        settings: PlayStoreSettings,
        token_source: GoogleTokenSource,
        push_verifier: TokenVerifier,
        http: httpx.Client,
    ) -> None:
        self.package_name = settings.package_name
        self._settings = settings
        self._token_source = token_source
        self._push_verifier = push_verifier
        self._http = http

    def verify_subscription(self, token: str) -> VerifiedPurchase:
        path = _build_token_path("subscriptionsv2", token)
        subscription = self._get_resource(path, SubscriptionPurchase)
        self._check_test_purchase(subscription.test_purchase is not None)
        return subscription.to_verified_purchase(token, get_utc_now())

    def verify_product(self, product_id: str, token: str) -> VerifiedPurchase:
        path = _build_token_path(f"products/{product_id}", token)
        product = self._get_resource(path, ProductPurchase)
        self._check_test_purchase(product.purchase_type == PRODUCT_PURCHASE_TYPE_TEST)
        return product.to_verified_purchase(product_id, token, get_utc_now())

    def acknowledge_purchase(self, purchase: VerifiedPurchase) -> None:
        collection = "subscriptions" if purchase.expires_at else "products"
        path = _build_token_path(f"{collection}/{purchase.product_id}", purchase.store_reference)
        try:
            self._send_request("POST", f"{path}:acknowledge", {})
        except InvalidPurchaseError as error:
            # The token is verified, so a concurrent request has probably acknowledged it.
            raise ServiceUnavailableError("Google Play refused the acknowledgement") from error

    def cancel_renewal(self, token: str) -> None:
        body = {"cancellationContext": {"cancellationType": "USER_REQUESTED_STOP_RENEWALS"}}
        self._send_request("POST", f"{_build_token_path('subscriptionsv2', token)}:cancel", body)

    def is_authentic_push(self, bearer_token: str) -> bool:
        try:
            claims = self._push_verifier.verify_token(bearer_token)
        except InvalidIdentityTokenError:
            return False
        is_push_account = claims.get("email") == self._settings.push_service_account_email
        return is_push_account and claims.get("email_verified") is True

    def _check_test_purchase(self, is_test_purchase: bool) -> None:
        if is_test_purchase and not self._settings.accept_test_purchases:
            raise InvalidPurchaseError("PLAY_STORE_ACCEPT_TEST_PURCHASES is false")

    def _get_resource(self, path: str, resource_type: type[ResourceType]) -> ResourceType:
        try:
            return resource_type.model_validate_json(self._send_request("GET", path).content)
        except ValidationError as error:
            message = f"Google Play returned a malformed {resource_type.__name__}"
            raise ServiceUnavailableError(message) from error

    def _send_request(
        self, method: str, path: str, body: dict[str, Any] | None = None
    ) -> httpx.Response:
        url = f"{self._settings.api_url}/applications/{self.package_name}/purchases/{path}"
        headers = {"Authorization": f"Bearer {self._token_source.get_access_token()}"}
        try:
            response = self._http.request(method, url, json=body, headers=headers)
            if response.status_code in UNKNOWN_TOKEN_STATUSES:
                raise InvalidPurchaseError(f"Google Play returned status {response.status_code}")
            return response.raise_for_status()
        except httpx.HTTPError as error:
            raise ServiceUnavailableError("The Google Play request failed") from error


def _build_token_path(collection: str, token: str) -> str:
    # URL normalization would resolve "." and ".." as path segments.
    if not token.strip("."):
        raise InvalidPurchaseError("The purchase token is malformed")
    return f"{collection}/tokens/{quote(token, safe='')}"


def build_play_store(settings: PlayStoreSettings, http: httpx.Client) -> PlayStore:
    key = load_service_account_key(PlayStoreCredentialSettings().service_account_file)
    return PlayStoreClient(
        settings,
        GoogleTokenSource(key, API_SCOPE, http),
        build_google_verifier([settings.push_audience], http),
        http,
    )
