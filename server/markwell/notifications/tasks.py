"""Delivery of push messages, with retries."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, exists, select

from markwell.auth.models import UserSession
from markwell.clock import get_utc_now
from markwell.database import db
from markwell.integrations.push.protocol import PushOutcome
from markwell.jobs import enqueue_job, register_job, register_periodic_job
from markwell.notifications.models import MutedPushTopic, Notification, PushDelivery, PushDevice
from markwell.notifications.push_messages import TEMPLATES_BY_KIND, build_push_message
from markwell.services import get_services

MAX_ATTEMPT_COUNT = 8
# Doubles after each failed attempt.
FIRST_RETRY_DELAY = timedelta(minutes=1)


def schedule_deliveries(notification: Notification) -> None:
    """Record a delivery to each signed-in device, unless the user muted the topic."""
    is_muted = exists().where(
        MutedPushTopic.user_id == notification.user_id,
        MutedPushTopic.topic == TEMPLATES_BY_KIND[notification.kind].topic,
    )
    now = get_utc_now()
    session_ids = db.session.scalars(
        select(PushDevice.session_id)
        .join(UserSession, UserSession.id == PushDevice.session_id)
        .where(PushDevice.user_id == notification.user_id, UserSession.expires_at > now, ~is_muted)
        # A concurrent sign-out would otherwise fail the caller's transaction on the foreign key.
        .with_for_update(of=PushDevice, read=True, key_share=True)
    )
    for session_id in session_ids.all():
        delivery = PushDelivery(
            id=uuid4(),
            notification_id=notification.id,
            session_id=session_id,
            next_attempt_at=now + FIRST_RETRY_DELAY,
        )
        db.session.add(delivery)
        enqueue_job(deliver_push_message, delivery.id)


@register_job
def deliver_push_message(delivery_id: UUID) -> None:
    delivery = db.session.get(PushDelivery, delivery_id, with_for_update={"skip_locked": True})
    if delivery is None:
        return
    device = db.session.get_one(PushDevice, delivery.session_id)
    message = build_push_message(db.session.get_one(Notification, delivery.notification_id))
    outcome = get_services().push[device.platform].send_message(device.token, message)

    delivery.attempt_count += 1
    if outcome is PushOutcome.UNAVAILABLE and delivery.attempt_count < MAX_ATTEMPT_COUNT:
        delay = FIRST_RETRY_DELAY * 2 ** (delivery.attempt_count - 1)
        delivery.next_attempt_at = get_utc_now() + delay
    else:
        db.session.delete(delivery)
    db.session.commit()
    if outcome is PushOutcome.TOKEN_INVALID:
        db.session.execute(delete(PushDevice).filter_by(token=device.token))
        db.session.commit()


@register_periodic_job(FIRST_RETRY_DELAY)
def enqueue_due_deliveries() -> None:
    due_deliveries = select(PushDelivery.id).where(PushDelivery.next_attempt_at <= get_utc_now())
    for delivery_id in db.session.scalars(due_deliveries):
        enqueue_job(deliver_push_message, delivery_id)
    db.session.commit()
