"""The inbox, push preferences and device registration."""

from uuid import UUID

from apiflask import APIBlueprint

from markwell.auth.access import get_principal, member_auth, user_auth
from markwell.notifications import push_settings, service
from markwell.notifications.schemas import (
    DeviceRegistration,
    NotificationItem,
    NotificationPage,
    NotificationSettings,
)
from markwell.pagination import PageQuery

blueprint = APIBlueprint("notifications", __name__, url_prefix="/notifications")


@blueprint.get("")
@blueprint.auth_required(user_auth)
@blueprint.input(PageQuery, location="query", arg_name="page")
@blueprint.output(NotificationPage)
def list_notifications(page: PageQuery) -> NotificationPage:
    """List the inbox, newest first."""
    return service.list_notifications(get_principal().user_id, page)


@blueprint.post("/read")
@blueprint.auth_required(user_auth)
@blueprint.output({}, status_code=204)
def mark_all_notifications_read() -> str:
    """Mark the whole inbox read."""
    service.mark_all_notifications_read(get_principal().user_id)
    return ""


@blueprint.post("/<uuid:notification_id>/read")
@blueprint.auth_required(user_auth)
@blueprint.output(NotificationItem)
def mark_notification_read(notification_id: UUID) -> NotificationItem:
    """Mark one notification read. The response tells a tapped push message what to open."""
    return service.mark_notification_read(get_principal().user_id, notification_id)


@blueprint.get("/settings")
@blueprint.auth_required(member_auth)
@blueprint.output(NotificationSettings)
def get_notification_settings() -> NotificationSettings:
    """List every push topic with the member's setting."""
    return push_settings.get_topic_settings(get_principal().user_id)


@blueprint.put("/settings")
@blueprint.auth_required(member_auth)
@blueprint.input(NotificationSettings, arg_name="body")
@blueprint.output(NotificationSettings)
def save_notification_settings(body: NotificationSettings) -> NotificationSettings:
    """Set the given push topics."""
    return push_settings.save_topic_settings(get_principal().user_id, body.items)


@blueprint.put("/device")
@blueprint.auth_required(user_auth)
@blueprint.input(DeviceRegistration, arg_name="body")
@blueprint.output({}, status_code=204)
def register_device(body: DeviceRegistration) -> str:
    """Send this session's push messages to the given device token."""
    push_settings.register_device(get_principal(), body)
    return ""
