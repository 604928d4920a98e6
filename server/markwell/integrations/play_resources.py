"""The Google Play Developer API's purchase resources and real-time developer notifications."""

from datetime import datetime

from pydantic import AwareDatetime, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from markwell.integrations.store_purchases import (
    InvalidPurchaseError,
    PendingPurchaseError,
    RenewalState,
    Store,
    VerifiedPurchase,
    parse_account_id,
)

PRODUCT_STATE_CANCELED = 1
PRODUCT_STATE_PENDING = 2
PRODUCT_PURCHASE_TYPE_TEST = 0
ENTITLED_SUBSCRIPTION_STATES = {"ACTIVE", "IN_GRACE_PERIOD", "CANCELED"}


class PlayResource(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


class AutoRenewingPlan(PlayResource):
    auto_renew_enabled: bool = False


class LineItem(PlayResource):
    product_id: str
    expiry_time: AwareDatetime | None = None
    latest_successful_order_id: str | None = None
    auto_renewing_plan: AutoRenewingPlan = AutoRenewingPlan()


class AccountIdentifiers(PlayResource):
    obfuscated_external_account_id: str | None = None


class OutOfAppPurchaseContext(PlayResource):
    expired_purchase_token: str | None = None


class SubscriptionPurchase(PlayResource):
    subscription_state: str
    acknowledgement_state: str
    line_items: list[LineItem] = Field(min_length=1)
    linked_purchase_token: str | None = None
    test_purchase: dict[str, object] | None = None
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()
    out_of_app_purchase_context: OutOfAppPurchaseContext = OutOfAppPurchaseContext()

    def to_verified_purchase(self, token: str, now: datetime) -> VerifiedPurchase:
        state = self.subscription_state.removeprefix("SUBSCRIPTION_STATE_")
        item = self.line_items[0]
        if state == "PENDING":
            raise PendingPurchaseError
        if item.expiry_time is None or item.latest_successful_order_id is None:
            raise InvalidPurchaseError(f"The subscription in state {state} has no paid order")
        is_entitled = state in ENTITLED_SUBSCRIPTION_STATES
        return VerifiedPurchase(
            store=Store.GOOGLE,
            transaction_id=item.latest_successful_order_id,
            store_reference=token,
            product_id=item.product_id,
            account_id=parse_account_id(
                self.external_account_identifiers.obfuscated_external_account_id
            ),
            reported_at=now,
            expires_at=item.expiry_time if is_entitled else min(item.expiry_time, now),
            renewal=RenewalState(
                will_renew=item.auto_renewing_plan.auto_renew_enabled,
                # Google moves expiryTime to the end of the grace period.
                grace_ends_at=item.expiry_time if state == "IN_GRACE_PERIOD" else None,
                reported_at=now,
            ),
            previous_store_reference=self.linked_purchase_token
            or self.out_of_app_purchase_context.expired_purchase_token,
            needs_acknowledgement=is_entitled
            and self.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING",
        )


class ProductPurchase(PlayResource):
    purchase_state: int
    acknowledgement_state: int = 0
    purchase_type: int | None = None
    order_id: str | None = None
    obfuscated_external_account_id: str | None = None

    def to_verified_purchase(self, product_id: str, token: str, now: datetime) -> VerifiedPurchase:
        if self.purchase_state == PRODUCT_STATE_PENDING:
            raise PendingPurchaseError
        is_canceled = self.purchase_state == PRODUCT_STATE_CANCELED
        return VerifiedPurchase(
            store=Store.GOOGLE,
            # A purchase made with a promo code has no orderId.
            transaction_id=self.order_id or token,
            store_reference=token,
            product_id=product_id,
            account_id=parse_account_id(self.obfuscated_external_account_id),
            reported_at=now,
            is_refunded=True if is_canceled else None,
            needs_acknowledgement=not is_canceled and self.acknowledgement_state == 0,
        )


class SubscriptionNotification(PlayResource):
    purchase_token: str


class OneTimeProductNotification(PlayResource):
    purchase_token: str
    sku: str


class VoidedPurchaseNotification(PlayResource):
    purchase_token: str
    order_id: str


class DeveloperNotification(PlayResource):
    package_name: str
    subscription_notification: SubscriptionNotification | None = None
    one_time_product_notification: OneTimeProductNotification | None = None
    voided_purchase_notification: VoidedPurchaseNotification | None = None
