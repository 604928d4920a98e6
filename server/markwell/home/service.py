"""Collects each feature's part of Home."""

from markwell.auth.principal import Principal
from markwell.home.schemas import HomeSummary
from markwell.notifications.service import count_unread_notifications


def build_home_summary(member: Principal) -> HomeSummary:
    return HomeSummary(unread_notification_count=count_unread_notifications(member.user_id))
