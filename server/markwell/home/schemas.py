"""The body of the Home route."""

from markwell.schemas import ApiModel


class HomeSummary(ApiModel):
    unread_notification_count: int
