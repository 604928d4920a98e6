"""An export from its request to its expiry."""

from unittest.mock import Mock
from uuid import UUID

import pytest

from markwell.exports import tasks
from markwell.exports.archive import write_archive
from tests.reviews.queue import list_notification_kinds
from tests.support.clock import run_periodic_job, travel_forward
from tests.support.member_data import (
    download_export,
    export_archive,
    get_latest_export,
    list_stored_files,
    read_dataset,
)


@pytest.fixture
def pending_export(member):
    return member.post("/export").json["latest"]


@pytest.fixture
def ready_export(member, pending_export, run_jobs):
    run_jobs()
    return get_latest_export(member)


@pytest.fixture
def archive_writer(monkeypatch):
    """Set `side_effect` to interrupt an attempt."""
    writer = Mock(wraps=write_archive)
    monkeypatch.setattr(tasks, "write_archive", writer)
    return writer


def exhaust_attempts(app, archive_writer):
    archive_writer.side_effect = OSError
    for attempt_index in range(tasks.MAX_ATTEMPT_COUNT + 1):
        run_periodic_job(app, tasks.retry_exports, minutes=2 * attempt_index)


def test_member_has_no_export_at_first(member):
    assert get_latest_export(member) is None


@pytest.mark.parametrize("scenario", ["new", "onboarded", "active", "lapsed"])
def test_export_works_in_every_membership_status(create_user, scenario):
    member = create_user(scenario)

    assert read_dataset(export_archive(member), "account")[0]["email"] == member.email


def test_clinician_cannot_export(clinician):
    assert clinician.post("/export").status_code == 403


def test_request_during_a_pending_export_returns_that_export(member, pending_export):
    assert member.post("/export").json["latest"]["id"] == pending_export["id"]


def test_pending_export_cannot_be_downloaded(member, pending_export):
    assert download_export(member, pending_export).json["code"] == "export_not_ready"


def test_ready_export_notifies_once_if_its_job_repeats(app, member, ready_export):
    with app.app_context():
        tasks.build_export(UUID(ready_export["id"]))

    assert list_notification_kinds(member) == ["export_ready"]


def test_download_has_the_announced_size(member, ready_export):
    assert len(download_export(member, ready_export).data) == ready_export["sizeBytes"]


def test_another_member_cannot_download(create_user, ready_export):
    assert download_export(create_user(), ready_export).status_code == 404


def test_download_needs_a_session(client, ready_export):
    assert download_export(client, ready_export).status_code == 401


def test_export_is_kept_for_seven_days(app, member, ready_export):
    run_periodic_job(app, tasks.expire_exports, days=6, hours=23)

    assert download_export(member, ready_export).status_code == 200


def test_link_expires_after_seven_days(member, ready_export):
    with travel_forward(days=7, seconds=1):
        assert download_export(member, ready_export).status_code == 410
        assert get_latest_export(member)["status"] == "expired"


def test_expiry_deletes_the_file(app, ready_export, tmp_path):
    run_periodic_job(app, tasks.expire_exports, days=7, seconds=1)

    assert list_stored_files(tmp_path) == []


def test_fourth_export_in_a_day_is_refused(member):
    for _ in range(3):
        export_archive(member)

    assert member.post("/export").json["code"] == "export_limit_reached"


def test_limit_resets_after_a_day(member):
    for _ in range(3):
        export_archive(member)

    with travel_forward(days=1, seconds=1):
        assert member.post("/export").status_code == 202


def test_job_that_the_broker_lost_is_retried(app, services, member, pending_export):
    services.job_queue.pending_jobs.clear()

    run_periodic_job(app, tasks.retry_exports)

    assert get_latest_export(member)["status"] == "ready"


def test_failed_attempt_is_retried(app, member, pending_export, archive_writer, run_jobs):
    archive_writer.side_effect = OSError
    run_jobs()
    archive_writer.side_effect = None

    run_periodic_job(app, tasks.retry_exports, minutes=2)

    assert get_latest_export(member)["status"] == "ready"


def test_export_fails_after_the_last_attempt(app, member, pending_export, archive_writer):
    exhaust_attempts(app, archive_writer)

    assert get_latest_export(member)["status"] == "failed"


def test_failed_export_leaves_no_file(app, pending_export, archive_writer, tmp_path):
    exhaust_attempts(app, archive_writer)

    assert list_stored_files(tmp_path) == []


@pytest.mark.parametrize(("delay_minutes", "expected_status"), [(2, "pending"), (16, "ready")])
def test_crashed_attempt_is_retried_after_its_lease(
    app, member, pending_export, archive_writer, run_jobs, delay_minutes, expected_status
):
    archive_writer.side_effect = SystemExit
    with pytest.raises(SystemExit):
        run_jobs()
    archive_writer.side_effect = None

    run_periodic_job(app, tasks.retry_exports, minutes=delay_minutes)

    assert get_latest_export(member)["status"] == expected_status


def test_worker_that_lost_its_lease_discards_its_file(
    app, pending_export, archive_writer, run_jobs, tmp_path
):
    def run_second_attempt(_user_id, _file):
        archive_writer.side_effect = None
        run_periodic_job(app, tasks.retry_exports, minutes=16)

    archive_writer.side_effect = run_second_attempt

    run_jobs()

    assert [path.name for path in list_stored_files(tmp_path)] == ["2.zip"]
