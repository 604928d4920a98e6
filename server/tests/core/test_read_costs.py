"""Query counts include the session check. Paged routes are pinned in their feature's tests."""

import pytest
from sqlalchemy import event

from dev.seed.results import seed_result_history
from markwell.database import db
from tests.support.clients import record_queries


@pytest.mark.parametrize(
    ("path", "expected_count"),
    [
        ("/home", 8),
        ("/advisor/starters", 2),
        ("/membership", 5),
        ("/notifications/settings", 2),
        ("/orders/sites", 1),
        ("/profile/focus-areas", 2),
        ("/results/biomarkers", 1),
        ("/vitality", 3),
    ],
)
def test_read_takes_a_fixed_number_of_queries(app, member, path, expected_count):
    with app.app_context():
        seed_result_history(member.user_id)

    with record_queries(app) as statements:
        response = member.get(path)

    assert (response.status_code, len(statements)) == (200, expected_count)


def test_successful_read_ends_without_a_rollback(app, member):
    rollbacks = []
    record_rollback = rollbacks.append
    with app.app_context():
        engine = db.engine

    event.listen(engine, "rollback", record_rollback)
    member.get("/logs")
    event.remove(engine, "rollback", record_rollback)

    assert rollbacks == []


def test_read_without_a_transaction_leaves_no_pooled_connection_in_autocommit(app, member):
    member.get("/home")

    with app.app_context():
        connections = [db.engine.raw_connection() for _ in range(db.engine.pool.checkedin())]
        modes = {connection.driver_connection.autocommit for connection in connections}
        for connection in connections:
            connection.close()

    assert modes == {False}
