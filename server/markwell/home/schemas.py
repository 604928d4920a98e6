"""The body of the Home route."""

from markwell.results.schemas import HomeResults
from markwell.schemas import ApiModel


class HomeSummary(ApiModel):
    unread_notification_count: int
    results: HomeResults
