"""Bodies of the notification routes and events."""

from datetime import datetime
from uuid import UUID

from pydantic import Field

from markwell.integrations.push.protocol import PushPlatform
from markwell.notifications.models import NotificationKind, PushTopic
from markwell.schemas import ApiModel, RequestModel


class NotificationItem(ApiModel):
    id: UUID
    kind: NotificationKind
    target_id: UUID | None
    created_at: datetime
    read_at: datetime | None


class NotificationPage(ApiModel):
    items: list[NotificationItem]
    next_cursor: str | None


class TopicSetting(RequestModel):
    topic: PushTopic
    enabled: bool


class NotificationSettings(RequestModel):
    items: list[TopicSetting] = Field(max_length=len(PushTopic))


class DeviceRegistration(RequestModel):
    platform: PushPlatform
    token: str = Field(pattern=r"^[A-Za-z0-9_:-]{16,1024}$")
