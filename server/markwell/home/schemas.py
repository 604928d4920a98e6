"""The body of the Home route."""

from markwell.check_ins.schemas import CheckInItem
from markwell.next_steps.schemas import HomeNextSteps
from markwell.orders.schemas import Order
from markwell.results.schemas import HomeResults
from markwell.schemas import ApiModel
from markwell.vitality.schemas import VitalitySummary
from markwell.wearables.schemas import WearablesSummary


class HomeSummary(ApiModel):
    unread_notification_count: int
    upcoming_order: Order | None
    results: HomeResults
    vitality: VitalitySummary
    wearables: WearablesSummary
    next_steps: HomeNextSteps
    check_in: CheckInItem | None
