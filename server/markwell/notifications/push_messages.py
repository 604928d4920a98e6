"""The fixed text of each push message. It shows on a locked screen, so it has no health detail."""

from typing import NamedTuple

from markwell.integrations.push.protocol import PushMessage
from markwell.notifications.models import Notification, NotificationKind, PushTopic


class PushTemplate(NamedTuple):
    # None for a message that cannot be muted.
    topic: PushTopic | None
    title: str
    body: str


TEMPLATES_BY_KIND = {
    NotificationKind.RESULTS_READY: PushTemplate(
        PushTopic.RESULTS, "Your results are ready", "Open Markwell to see them."
    ),
    NotificationKind.CRITICAL_RESULT: PushTemplate(
        None, "Please open Markwell now", "There's an important message for you."
    ),
    NotificationKind.ANSWER_READY: PushTemplate(
        PushTopic.CLINICIAN, "You have a reply", "Open your conversation to read it."
    ),
    NotificationKind.CLINICIAN_FOLLOW_UP: PushTemplate(
        PushTopic.CLINICIAN, "You have a new message", "Open Markwell to read it."
    ),
    NotificationKind.MEAL_PLAN_READY: PushTemplate(
        PushTopic.CLINICIAN, "Your meal plan is ready", "Open Markwell to see your week."
    ),
    NotificationKind.NEXT_STEPS_READY: PushTemplate(
        PushTopic.NEXT_STEPS, "You have new next steps", "Open Markwell to see them."
    ),
    NotificationKind.ORDER_UPDATED: PushTemplate(
        PushTopic.ORDERS, "Your booking has an update", "Open Markwell to see where it stands."
    ),
    NotificationKind.WEARABLE_DISCONNECTED: PushTemplate(
        PushTopic.ACCOUNT, "A connection needs attention", "Reconnect it to keep syncing."
    ),
    NotificationKind.EXPORT_READY: PushTemplate(
        PushTopic.ACCOUNT, "Your export is ready", "You can download it for 7 days."
    ),
    NotificationKind.URGENT_ALERT: PushTemplate(
        None, "New urgent alert", "Open the review queue now."
    ),
}


def build_push_message(notification: Notification) -> PushMessage:
    template = TEMPLATES_BY_KIND[notification.kind]
    # The app looks up the kind and target, which Apple and Google therefore never see.
    data = {"notificationId": str(notification.id)}
    return PushMessage(str(notification.id), template.title, template.body, data)
