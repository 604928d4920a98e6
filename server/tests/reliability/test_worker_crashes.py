"""Both workers are killed while a job is blocked on a lock that the test holds."""

from contextlib import contextmanager
from io import BytesIO
from zipfile import ZipFile

import pytest

from tests.reliability.processes import simulate_outage, wait_until

pytestmark = pytest.mark.reliability

COUNT_BLOCKED_BACKENDS = (
    "SELECT count(*) FROM pg_stat_activity WHERE %s = ANY(pg_blocking_pids(pid)) AND query LIKE %s"
)


@contextmanager
def kill_workers_during(deployment, statement_prefix, lock_statement):
    """After the block, wait until the lock blocks `statement_prefix`, and kill the workers."""
    with deployment.connect_database() as connection:
        connection.execute(lock_statement)
        yield
        parameters = (connection.info.backend_pid, f"{statement_prefix}%")
        wait_until(lambda: deployment.execute_sql(COUNT_BLOCKED_BACKENDS, *parameters)[0])
        with simulate_outage(*deployment.workers):
            connection.rollback()


def list_stored_steps(deployment, member):
    statement = "SELECT (template_key, state)::text FROM next_steps WHERE user_id = %s ORDER BY 1"
    return deployment.execute_sql(statement, member.user_id)


def test_next_steps_are_generated_once_after_a_crash(deployment, create_user):
    member, control_member = create_user(), create_user()
    control_member.deliver_report(deployment)
    expected_steps = wait_until(lambda: list_stored_steps(deployment, control_member))

    with kill_workers_during(deployment, "INSERT INTO next_steps", "LOCK next_steps IN SHARE MODE"):
        member.deliver_report(deployment).raise_for_status()
    deployment.execute_sql("UPDATE step_generation_requests SET requested_at = '2020-01-01'")

    assert wait_until(lambda: list_stored_steps(deployment, member)) == expected_steps
    assert any(step.endswith(",held)") for step in expected_steps)
    assert member.list_notification_kinds() == ["next_steps_ready", "results_ready"]


def test_export_is_published_once_after_a_crash(deployment, member):
    lock_statement = "LOCK notifications IN EXCLUSIVE MODE"

    with kill_workers_during(deployment, "INSERT INTO notifications", lock_statement):
        export_id = member.http.post("/export").json()["latest"]["id"]
    deployment.execute_sql("UPDATE exports SET next_attempt_at = now() WHERE id = %s", export_id)

    wait_until(lambda: member.fetch_json("/export")["latest"]["status"] == "ready")
    archive = ZipFile(BytesIO(member.http.get(f"/export/{export_id}/file").content))
    assert archive.testzip() is None
    assert b"Levothyroxine" in archive.read("json/profile.json")
    assert member.list_notification_kinds() == ["export_ready"]


def test_erasure_finishes_after_a_crash(deployment, member):
    member.http.post("/export")
    wait_until(lambda: member.list_notification_kinds() == ["export_ready"])
    member_directory = deployment.get_member_directory(member)
    assert member_directory.exists()
    lock_statement = f"SELECT FROM notifications WHERE user_id = '{member.user_id}' FOR UPDATE"

    with kill_workers_during(deployment, "DELETE FROM users", lock_statement):
        member.http.post("/account/deletion", json={"confirmation": "DELETE"}).raise_for_status()

    wait_until(lambda: not member_directory.exists())
    assert deployment.execute_sql("SELECT id FROM users WHERE id = %s", member.user_id) == []
