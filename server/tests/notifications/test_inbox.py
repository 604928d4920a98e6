import pytest

from markwell.database import db
from markwell.notifications.models import NotificationKind
from markwell.notifications.service import create_notification
from tests.support.clients import record_queries


@pytest.fixture
def notifications(app, member):
    with app.app_context():
        create_notification(member.user_id, NotificationKind.RESULTS_READY)
        create_notification(member.user_id, NotificationKind.EXPORT_READY)
        db.session.commit()
    return member.get("/notifications").json["items"]


def count_unread(member):
    return member.get("/home").json["unreadNotificationCount"]


def test_the_inbox_lists_the_newest_first(notifications):
    assert [item["kind"] for item in notifications] == ["export_ready", "results_ready"]


def test_reading_one_notification_leaves_the_other_unread(member, notifications):
    member.post(f"/notifications/{notifications[0]['id']}/read")

    assert count_unread(member) == 1


@pytest.mark.usefixtures("notifications")
def test_reading_all_clears_the_count(member):
    member.post("/notifications/read")

    assert count_unread(member) == 0


def test_another_users_notification_is_not_found(create_user, notifications):
    assert create_user().post(f"/notifications/{notifications[0]['id']}/read").status_code == 404


@pytest.mark.usefixtures("notifications")
def test_the_inbox_takes_two_queries(app, member):
    with record_queries(app) as statements:
        member.get("/notifications")

    assert len(statements) == 2
