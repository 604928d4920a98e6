from datetime import timedelta

import jwt
import time_machine

from markwell.clock import get_utc_now
from markwell.database import db
from markwell.notifications.models import NotificationKind
from markwell.notifications.service import create_notification
from markwell.realtime import socketio


def get_status_after(client, elapsed_time):
    with time_machine.travel(get_utc_now() + elapsed_time):
        return client.get("/account").status_code


def notify_user(app, user_id):
    with app.app_context():
        create_notification(user_id, NotificationKind.RESULTS_READY)
        db.session.commit()


def test_request_without_a_token_is_refused(client):
    response = client.get("/account")

    assert (response.status_code, response.json["code"]) == (401, "unauthorized")


def test_token_signed_with_another_key_is_refused(client, member):
    claims = jwt.decode(member.token, options={"verify_signature": False})
    other_key = jwt.Key.from_secret("x" * 32, "HS256")
    headers = {"Authorization": f"Bearer {jwt.encode(claims, other_key)}"}

    assert client.get("/account", headers=headers).status_code == 401


def test_sign_out_revokes_the_token(member):
    member.post("/auth/logout")

    response = member.get("/account")

    assert (response.status_code, response.json["code"]) == (401, "unauthorized")


def test_unused_member_session_expires_after_30_days(member):
    assert get_status_after(member, timedelta(days=30, minutes=1)) == 401


def test_use_renews_a_member_session(member):
    get_status_after(member, timedelta(days=20))

    assert get_status_after(member, timedelta(days=45)) == 200


def test_clinician_session_expires_after_12_hours_despite_use(clinician):
    assert get_status_after(clinician, timedelta(hours=11)) == 200
    assert get_status_after(clinician, timedelta(hours=12, minutes=1)) == 401


def test_socket_without_a_valid_token_is_refused(app):
    assert not socketio.test_client(app, auth={"token": "invalid"}).is_connected()


def test_event_reaches_its_own_member_only(app, create_user):
    member, other_member = create_user(), create_user()
    socket, other_socket = member.connect_socket(), other_member.connect_socket()

    notify_user(app, member.user_id)

    assert [event["name"] for event in socket.get_received()] == ["notification:created"]
    assert other_socket.get_received() == []


def test_socket_receives_nothing_after_sign_out(app, member):
    socket = member.connect_socket()
    member.post("/auth/logout")

    notify_user(app, member.user_id)

    assert socket.get_received() == []
