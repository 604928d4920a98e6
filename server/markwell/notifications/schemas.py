"""Bodies of the notification routes and events."""

from datetime import datetime
from uuid import UUID

from markwell.notifications.models import NotificationKind
from markwell.schemas import ApiModel


class NotificationItem(ApiModel):
    id: UUID
    kind: NotificationKind
    target_id: UUID | None
    created_at: datetime
    read_at: datetime | None
