"""Collects each feature's part of Home."""

from markwell.auth.principal import Principal
from markwell.check_ins.history import find_check_in
from markwell.home.schemas import HomeSummary
from markwell.next_steps.service import get_home_next_steps
from markwell.notifications.service import count_unread_notifications
from markwell.orders.views import get_upcoming_order
from markwell.results.home import get_home_results
from markwell.vitality.service import get_vitality_summary
from markwell.wearables.metrics import get_wearables_summary


def build_home_summary(member: Principal) -> HomeSummary:
    return HomeSummary(
        upcoming_order=get_upcoming_order(member),
        unread_notification_count=count_unread_notifications(member.user_id),
        results=get_home_results(member),
        vitality=get_vitality_summary(member.user_id),
        wearables=get_wearables_summary(member.user_id, member.today),
        next_steps=get_home_next_steps(member.user_id),
        check_in=find_check_in(member.user_id, member.today),
    )
