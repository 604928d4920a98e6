"""Bodies of the membership routes and the stores' webhooks."""

from datetime import date
from typing import Annotated

from pydantic import Base64Bytes, Field, StringConstraints

from markwell.integrations.store_purchases import Store
from markwell.memberships.models import MembershipStatus
from markwell.profiles.choices import Area
from markwell.schemas import ApiModel, RequestModel, ShortText

SignedData = Annotated[str, StringConstraints(min_length=1, max_length=50_000)]


class PanelDetail(ApiModel):
    id: str
    name: str
    summary: str
    product_id: str
    marker_codes: list[str]
    marker_names: list[str]
    fasting_hours: int


class AddOn(PanelDetail):
    focus_area: Area
    suggested_for: Area | None
    credit_count: int = Field(description="Purchases of this add-on that no order has used.")


class MembershipOverview(ApiModel):
    status: MembershipStatus
    period_end: date | None = Field(description="In the grace status, the end of the grace period.")
    store: Store | None
    baseline_used_for_period: bool
    baseline: PanelDetail
    add_ons: list[AddOn]


class PurchaseRequest(RequestModel):
    store: Store
    product_id: ShortText
    proof: SignedData = Field(description="Apple's signed transaction or Google's purchase token.")


class AppStoreNotification(ApiModel):
    signed_payload: SignedData


class PubSubMessage(ApiModel):
    data: Base64Bytes


class PubSubPush(ApiModel):
    message: PubSubMessage
