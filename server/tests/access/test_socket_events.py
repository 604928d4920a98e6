"""Every socket event as every kind of caller."""

import pytest

from markwell.realtime import socketio
from tests.access.accounts import delete_account, expire_membership
from tests.advisor.chat import Chat
from tests.reviews.queue import list_section, submit_decision

QUESTION = "What is ferritin?"
EMERGENCY = "I have crushing chest pain"


def get_outcome(acknowledgement):
    error = acknowledgement.get("error")
    return error["code"] if error else acknowledgement["answer"]["status"]


def test_every_handled_event_is_in_the_matrix(app):
    assert set(socketio.server.handlers["/"]) == {"connect", "message:send"}


@pytest.mark.parametrize("auth", [None, "text", {}, {"token": None}, {"token": "a.b.c"}])
def test_anonymous_connection_is_refused(app, auth):
    assert not socketio.test_client(app, auth=auth).is_connected()


def test_deleted_members_connection_is_refused(member):
    delete_account(member)

    assert not member.connect_socket().is_connected()


def test_connection_is_refused_when_authentication_raises(member, monkeypatch):
    monkeypatch.setattr("markwell.auth.events.authenticate_token", lambda _token: 1 / 0)

    assert not member.connect_socket().is_connected()


@pytest.mark.parametrize(
    ("scenario", "text", "expected_outcome"),
    [
        ("active", QUESTION, "complete"),
        ("active", EMERGENCY, "urgent"),
        ("new", QUESTION, "onboarding_required"),
        ("new", EMERGENCY, "urgent"),
        ("clinician", QUESTION, "forbidden"),
        ("clinician", EMERGENCY, "forbidden"),
    ],
)
def test_message_gives_each_caller_its_outcome(create_user, scenario, text, expected_outcome):
    assert get_outcome(Chat(create_user(scenario)).send_message(text)) == expected_outcome


@pytest.mark.parametrize(
    ("change_account", "text", "expected_outcome"),
    [
        (expire_membership, QUESTION, "membership_lapsed"),
        (expire_membership, EMERGENCY, "urgent"),
        (delete_account, QUESTION, "account_deleted"),
        (delete_account, EMERGENCY, "account_deleted"),
    ],
)
def test_open_socket_follows_the_account_state(member, change_account, text, expected_outcome):
    chat = Chat(member)

    change_account(member)

    assert get_outcome(chat.send_message(text)) == expected_outcome


def test_other_member_cannot_write_to_a_conversation(member, create_user):
    chat = Chat(member)
    chat.ask_question(QUESTION)

    response = Chat(create_user()).send_message(QUESTION, conversationId=chat.conversation_id)

    assert get_outcome(response) == "not_found"
    assert len(chat.list_messages()) == 2


def test_other_members_client_id_does_not_replay_their_answer(member, create_user):
    answer = Chat(member).ask_question(QUESTION)

    other_answer = Chat(create_user()).ask_question("What is ApoB?", clientId=answer["clientId"])

    assert other_answer["text"] != answer["text"]


def test_each_emitted_event_reaches_only_the_owner(member, create_user, clinician):
    chat = Chat(member)
    other_sockets = [create_user().connect_socket(), clinician.connect_socket()]

    chat.ask_question(QUESTION)
    chat.ask_question("Should I stop my metformin?")
    submit_decision(clinician, list_section(clinician)[0], "approved")

    event_names = {name for name, _payload in chat.take_events()}
    assert event_names == {"message:delta", "message:done", "message:held", "notification:created"}
    assert [socket.get_received() for socket in other_sockets] == [[], []]
