"""PostgreSQL crashes and recovers while the other processes keep running."""

from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from threading import Event
from uuid import uuid4

import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from tests.reliability.processes import simulate_outage, wait_until

pytestmark = pytest.mark.reliability

MEMBER_COUNT = 12
REQUEST_COUNT_PER_PHASE = 60


def save_entries(member, status_counts, stop_event):
    """Save entries until `stop_event`. Like the app's outbox, repeat a failed one with its id."""

    def save_entry(entry_id):
        status = member.save_log_entry(entry_id).status_code
        status_counts[status] += 1
        return status == 200

    entry_ids = []
    while not stop_event.wait(0.05):
        entry_ids.append(uuid4())
        wait_until(lambda: save_entry(entry_ids[-1]))
    return entry_ids


def wait_for_responses(status_counts, status):
    expected_count = status_counts[status] + REQUEST_COUNT_PER_PHASE
    wait_until(lambda: status_counts[status] >= expected_count)


def test_each_write_is_stored_once_across_a_restart_under_load(deployment, create_user):
    members = [create_user(web_index=index % 2) for index in range(MEMBER_COUNT)]
    status_counts, stop_event = Counter(), Event()

    with ThreadPoolExecutor(MEMBER_COUNT) as executor:
        futures = [executor.submit(save_entries, m, status_counts, stop_event) for m in members]
        try:
            wait_for_responses(status_counts, 200)
            with simulate_outage(deployment.postgres):
                wait_for_responses(status_counts, 503)
            wait_for_responses(status_counts, 200)
        finally:
            stop_event.set()

    assert set(status_counts) == {200, 503}
    for member, future in zip(members, futures, strict=True):
        statement = "SELECT id FROM log_entries WHERE user_id = %s"
        assert sorted(deployment.execute_sql(statement, member.user_id)) == sorted(future.result())


def test_only_the_readiness_probe_fails_during_the_outage(deployment, member):
    with simulate_outage(deployment.postgres):
        statuses = [member.http.get(path).status_code for path in ("/health", "/ready")]

    assert statuses == [200, 503]


def test_refused_report_is_stored_and_followed_up_on_redelivery(deployment, member):
    with simulate_outage(deployment.postgres):
        assert member.deliver_report(deployment).status_code == 503

    member.deliver_report(deployment).raise_for_status()

    wait_until(lambda: "next_steps_ready" in member.list_notification_kinds())
    assert member.list_notification_kinds() == ["next_steps_ready", "results_ready"]


def test_open_socket_answers_an_emergency_during_the_outage(deployment, member):
    member.connect_socket(deployment.web_urls[0])

    with simulate_outage(deployment.postgres):
        error = member.send_message("I have crushing chest pain")["error"]

    assert error["code"] == "service_unavailable"
    assert error["details"]["urgentText"]


def test_new_socket_is_refused_during_the_outage(deployment, member):
    with simulate_outage(deployment.postgres), pytest.raises(SocketConnectionError):
        member.connect_socket(deployment.web_urls[0])
