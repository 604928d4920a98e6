"""Many members at once, on two web processes and two workers."""

from concurrent.futures import ThreadPoolExecutor
from threading import Barrier
from uuid import uuid4

import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from tests.reliability.members import create_http_client
from tests.reliability.processes import TIMEOUT_SECONDS, wait_until

pytestmark = pytest.mark.reliability

MEMBER_COUNT = 200
READ_PATHS = ("/home", "/results", "/results/markers/ferritin", "/logs", "/nextsteps")
QUESTIONS = ("What is my ferritin?", "Should I stop my metformin?")


def use_app(deployment, member, socket_url, barrier):
    """Receive results, read, log and chat. Return the client ids of the messages."""
    member.connect_socket(socket_url)
    barrier.wait()
    member.deliver_report(deployment).raise_for_status()
    for path in READ_PATHS:
        member.fetch_json(path)
    member.save_log_entry(uuid4()).raise_for_status()
    return [member.send_message(question)["answer"]["clientId"] for question in QUESTIONS]


def list_error_entries(deployment):
    return [entry for entry in deployment.read_log_entries() if entry["level"] == "ERROR"]


def assert_only_own_events(member, client_ids):
    """The webhook's notification crosses web processes, and the job's comes from a worker."""
    wait_until(lambda: len(member.list_events("notification:created")) >= 2)
    wait_until(lambda: len(member.list_events("message:done", "message:held")) >= len(client_ids))
    notifications = member.list_events("notification:created")
    answers = member.list_events("message:done", "message:held")

    stored_ids = [item["id"] for item in member.list_items("/notifications")]
    assert sorted(item["id"] for item in notifications) == sorted(stored_ids)
    assert sorted(answer["clientId"] for answer in answers) == sorted(client_ids)
    assert {delta["clientId"] for delta in member.list_events("message:delta")} == {client_ids[0]}


def test_200_members_get_no_errors_and_only_their_own_events(deployment, create_user):
    members = [create_user(web_index=index % 2) for index in range(MEMBER_COUNT)]
    earlier_errors = list_error_entries(deployment)
    barrier = Barrier(MEMBER_COUNT, timeout=TIMEOUT_SECONDS)

    with ThreadPoolExecutor(MEMBER_COUNT) as executor:
        futures = [
            # Each socket is on the process that does not serve the member's HTTP requests.
            executor.submit(use_app, deployment, member, deployment.web_urls[1 - i % 2], barrier)
            for i, member in enumerate(members)
        ]

    for member, future in zip(members, futures, strict=True):
        assert_only_own_events(member, future.result())
    assert [entry for entry in list_error_entries(deployment) if entry not in earlier_errors] == []


def test_socket_beyond_the_limit_is_refused_until_another_closes(deployment, create_user):
    url = deployment.start_web_server(MAX_SOCKETS_PER_PROCESS="1")
    first_member, second_member = create_user(), create_user()
    first_member.connect_socket(url)

    with pytest.raises(SocketConnectionError):
        second_member.connect_socket(url)
    assert create_http_client(url, second_member.token).get("/home").status_code == 200

    first_member.close_connections()
    wait_until(lambda: second_member.connect_socket(url) or True, [SocketConnectionError])
    assert second_member.send_message(QUESTIONS[0])["answer"]["status"] == "complete"
