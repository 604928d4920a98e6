import pytest

from markwell.database import db, run_after_commit


@pytest.fixture
def calls(app):
    with app.app_context():
        calls = []
        run_after_commit(lambda: calls.append("called"))
        yield calls


def test_callback_runs_once_after_the_commit(calls):
    db.session.commit()
    db.session.commit()

    assert calls == ["called"]


def test_rollback_discards_the_callback(calls):
    db.session.rollback()
    db.session.commit()

    assert calls == []


def test_savepoint_does_not_run_the_callback(calls):
    db.session.begin_nested().commit()

    assert calls == []


def test_failing_callback_does_not_stop_later_ones(calls):
    run_after_commit(lambda: 1 / 0)
    run_after_commit(lambda: calls.append("later"))

    db.session.commit()

    assert calls == ["called", "later"]
