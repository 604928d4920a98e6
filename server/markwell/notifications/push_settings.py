"""Which devices get push messages, and about which topics."""

from uuid import UUID

from sqlalchemy import delete, select

from markwell.auth.principal import Principal
from markwell.database import acquire_lock, db
from markwell.notifications.models import MutedPushTopic, PushDevice, PushTopic
from markwell.notifications.schemas import DeviceRegistration, NotificationSettings, TopicSetting


def register_device(principal: Principal, registration: DeviceRegistration) -> None:
    """Bind the token to this session, and unbind it from any session that had it before."""
    acquire_lock(f"push-session:{principal.session_id}")
    acquire_lock(f"push-token:{registration.token}")
    db.session.execute(
        delete(PushDevice).where(
            PushDevice.token == registration.token, PushDevice.session_id != principal.session_id
        )
    )
    device = PushDevice(
        session_id=principal.session_id, user_id=principal.user_id, **dict(registration)
    )
    db.session.merge(device)
    db.session.commit()


def get_topic_settings(user_id: UUID) -> NotificationSettings:
    muted = set(db.session.scalars(select(MutedPushTopic.topic).filter_by(user_id=user_id)))
    items = [TopicSetting(topic=topic, enabled=topic not in muted) for topic in PushTopic]
    return NotificationSettings(items=items)


def save_topic_settings(user_id: UUID, settings: list[TopicSetting]) -> NotificationSettings:
    acquire_lock(f"push-topics:{user_id}")
    for setting in settings:
        if setting.enabled:
            statement = delete(MutedPushTopic).filter_by(user_id=user_id, topic=setting.topic)
            db.session.execute(statement)
        else:
            db.session.merge(MutedPushTopic(user_id=user_id, topic=setting.topic))
    db.session.commit()
    return get_topic_settings(user_id)
