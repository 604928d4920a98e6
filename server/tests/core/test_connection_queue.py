from threading import Thread

import pytest

from markwell.database import db, run_after_commit
from markwell.fair_semaphore import FairSemaphore

TIMEOUT_SECONDS = 60


@pytest.fixture
def semaphore(app, monkeypatch):
    """Limits the app to one transaction, and refuses a second one at once."""
    semaphore = FairSemaphore(1)
    monkeypatch.setitem(app.extensions, "transaction_semaphore", semaphore)
    app.extensions["settings"].database_wait_seconds = 0
    return semaphore


def start_waiter(semaphore, target):
    expected_count = semaphore.waiter_count + 1
    thread = Thread(target=lambda: semaphore.acquire(TIMEOUT_SECONDS) and target())
    thread.start()
    while semaphore.waiter_count < expected_count:
        thread.join(0.001)
    return thread


def test_permit_goes_to_the_oldest_waiter_and_not_to_a_new_caller():
    semaphore, served_names = FairSemaphore(0), []
    first_thread = start_waiter(semaphore, lambda: served_names.append("first"))
    second_thread = start_waiter(semaphore, lambda: served_names.append("second"))

    semaphore.release()
    assert not semaphore.acquire(0)
    first_thread.join()
    semaphore.release()
    second_thread.join()

    assert served_names == ["first", "second"]


def test_request_that_gets_no_connection_in_time_gives_503_and_keeps_no_permit(client, semaphore):
    semaphore.acquire(0)
    assert client.get("/ready").status_code == 503

    semaphore.release()

    assert [semaphore.acquire(0), semaphore.acquire(0)] == [True, False]


def test_liveness_probe_needs_no_permit(client, semaphore):
    semaphore.acquire(0)

    assert client.get("/health").status_code == 200


def test_refused_request_returns_its_permit(member, semaphore):
    assert [member.get("/reviews").status_code for _ in range(2)] == [403, 403]


def test_commit_callback_holds_no_permit(app, semaphore):
    outcomes = []
    with app.app_context():
        run_after_commit(lambda: outcomes.append(semaphore.acquire(0)))
        db.session.commit()
    semaphore.release()

    assert outcomes == [True]
