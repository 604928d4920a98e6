from uuid import uuid4

import httpx
import pytest
from sqlalchemy import func, select

from dev.stand_ins.push import build_dev_push_senders
from markwell.database import db
from markwell.integrations.push.protocol import PushMessage, PushOutcome, PushPlatform
from markwell.notifications.models import NotificationKind, PushDelivery, PushDevice, PushTopic
from markwell.notifications.push_messages import TEMPLATES_BY_KIND
from markwell.notifications.service import create_notification
from markwell.notifications.tasks import MAX_ATTEMPT_COUNT, enqueue_due_deliveries
from tests.support.clock import run_periodic_job, travel_forward

TOKEN = "ab12" * 16
MESSAGE = PushMessage("1", "Title", "Body", {})


def register_device(user, platform="ios", token=TOKEN):
    return user.put("/notifications/device", json={"platform": platform, "token": token})


def set_topics(member, topics, enabled):
    items = [{"topic": topic, "enabled": enabled} for topic in topics]
    member.put("/notifications/settings", json={"items": items})


def count_rows(app, model):
    with app.app_context():
        return db.session.scalar(select(func.count()).select_from(model))


@pytest.fixture
def messages(stand_ins):
    return stand_ins.push.messages


@pytest.fixture
def notify_member(app, member, run_jobs):
    def send_notification(kind=NotificationKind.RESULTS_READY):
        with app.app_context():
            create_notification(member.user_id, kind, uuid4())
            db.session.commit()
        run_jobs()

    return send_notification


def test_every_kind_has_a_push_message():
    assert set(TEMPLATES_BY_KIND) == set(NotificationKind)


def test_an_apns_payload_has_only_fixed_text_and_the_id(member, notify_member, messages):
    register_device(member, "ios")

    notify_member(NotificationKind.CRITICAL_RESULT)

    alert = {"title": "Please open Markwell now", "body": "There's an important message for you."}
    assert messages[0][1] == {
        "aps": {"alert": alert, "sound": "default"},
        "notificationId": member.get("/notifications").json["items"][0]["id"],
    }


def test_an_fcm_payload_has_the_notification_id(member, notify_member, messages):
    register_device(member, "android")

    notify_member()

    notification_id = member.get("/notifications").json["items"][0]["id"]
    assert messages[0][1]["data"] == {"notificationId": notification_id}


def test_signing_out_stops_push_messages(member, notify_member, messages):
    register_device(member)
    member.post("/auth/logout")

    notify_member()

    assert not messages


def test_a_token_moves_to_the_next_user_of_the_device(member, create_user, notify_member, messages):
    register_device(member)
    register_device(create_user())

    notify_member()

    assert not messages


def test_a_new_token_replaces_the_sessions_earlier_one(member, notify_member, messages):
    register_device(member, token="cd34" * 16)
    register_device(member)

    notify_member()

    assert [token for token, _body, _headers in messages] == [TOKEN]


def test_a_malformed_token_is_refused(member):
    assert register_device(member, token="not a device token").status_code == 422


def test_a_muted_topic_reaches_the_inbox_only(member, notify_member, messages):
    register_device(member)
    set_topics(member, ["results"], enabled=False)

    notify_member()

    assert (len(messages), len(member.get("/notifications").json["items"])) == (0, 1)


def test_an_unmuted_topic_is_pushed_again(member, notify_member, messages):
    register_device(member)
    set_topics(member, ["results"], enabled=False)
    set_topics(member, ["results"], enabled=True)

    notify_member()

    assert len(messages) == 1


def test_a_critical_result_cannot_be_muted(member, notify_member, messages):
    register_device(member)
    set_topics(member, PushTopic, enabled=False)

    notify_member(NotificationKind.CRITICAL_RESULT)

    assert len(messages) == 1


@pytest.mark.parametrize(
    ("platform", "error", "expected_device_count"),
    [
        ("ios", (410, "Unregistered"), 0),
        ("ios", (400, "BadDeviceToken"), 1),
        ("android", (404, "UNREGISTERED"), 0),
        ("android", (400, "INVALID_ARGUMENT"), 0),
        ("android", (403, "SENDER_ID_MISMATCH"), 1),
    ],
)
def test_only_an_invalid_token_is_deleted(
    app, member, stand_ins, notify_member, platform, error, expected_device_count
):
    register_device(member, platform)
    stand_ins.push.errors_by_token[TOKEN] = error

    notify_member()

    assert count_rows(app, PushDevice) == expected_device_count


@pytest.mark.parametrize("platform", ["ios", "android"])
@pytest.mark.parametrize("status", [429, 503])
def test_a_transient_failure_is_delivered_once_on_retry(
    app, member, stand_ins, notify_member, messages, platform, status
):
    register_device(member, platform)
    stand_ins.push.errors_by_token[TOKEN] = (status, "UNAVAILABLE")
    notify_member()
    stand_ins.push.errors_by_token.clear()

    run_periodic_job(app, enqueue_due_deliveries, minutes=2)
    run_periodic_job(app, enqueue_due_deliveries, minutes=10)

    assert len(messages) == 1


def test_a_delivery_ends_after_the_last_attempt(app, member, stand_ins, notify_member):
    register_device(member)
    stand_ins.push.errors_by_token[TOKEN] = (503, "ServiceUnavailable")
    notify_member()

    for day in range(1, MAX_ATTEMPT_COUNT):
        run_periodic_job(app, enqueue_due_deliveries, days=day)

    assert count_rows(app, PushDelivery) == 0


@pytest.mark.parametrize("platform", PushPlatform)
def test_a_timeout_is_a_transient_failure(platform):
    def raise_timeout(request):
        raise httpx.ReadTimeout("Timed out.", request=request)

    senders = build_dev_push_senders(httpx.Client(transport=httpx.MockTransport(raise_timeout)))

    assert senders[platform].send_message(TOKEN, MESSAGE) is PushOutcome.UNAVAILABLE


@pytest.mark.parametrize(("minutes", "is_reused"), [(19, True), (59, False)])
def test_the_apns_provider_token_is_renewed_within_apples_limits(
    services, messages, minutes, is_reused
):
    sender = services.push[PushPlatform.IOS]
    sender.send_message(TOKEN, MESSAGE)

    with travel_forward(minutes=minutes):
        sender.send_message(TOKEN, MESSAGE)

    first, second = (headers["Authorization"] for _token, _body, headers in messages)
    assert (first == second) is is_reused
