"""Erasure of rows and files. The row counts come from the database's metadata."""

from unittest.mock import Mock

import pytest
from sqlalchemy import select

from markwell.accounts.models import Erasure
from markwell.accounts.tasks import erase_account, retry_erasures
from markwell.database import db
from markwell.exports import tasks as export_tasks
from markwell.exports.archive import write_archive
from markwell.reviews.models import ReviewAuditEvent
from markwell.storage import build_member_path
from tests.support.clock import run_periodic_job
from tests.support.logs import add_meal_photo
from tests.support.member_data import (
    count_member_rows,
    delete_account,
    fill_every_table,
    list_stored_files,
)


@pytest.fixture
def filled_member(member, clinician, run_jobs):
    fill_every_table(member, clinician, run_jobs)
    return member


def test_fixture_has_a_row_in_every_member_table(filled_member):
    assert [name for name, count in count_member_rows(filled_member).items() if not count] == []


def test_erasure_empties_every_member_table(filled_member, run_jobs):
    delete_account(filled_member)
    run_jobs()

    assert [name for name, count in count_member_rows(filled_member).items() if count] == []


def test_erasure_deletes_the_photo_the_lab_pdf_and_the_export(filled_member, run_jobs, tmp_path):
    assert {path.suffix for path in list_stored_files(tmp_path)} == {".jpg", ".pdf", ".zip"}

    delete_account(filled_member)
    run_jobs()

    assert list_stored_files(tmp_path) == []


def test_erasure_keeps_another_members_data(filled_member, create_user, run_jobs, tmp_path):
    expected = count_member_rows(filled_member), list_stored_files(tmp_path)
    other_member = create_user()
    add_meal_photo(other_member)

    delete_account(other_member)
    run_jobs()

    assert (count_member_rows(filled_member), list_stored_files(tmp_path)) == expected


def test_erasure_keeps_the_clinicians_audit_trail(app, filled_member, run_jobs):
    delete_account(filled_member)
    run_jobs()

    with app.app_context():
        assert filled_member.user_id in db.session.scalars(select(ReviewAuditEvent.member_id))


def test_job_ignores_an_account_that_is_not_deleted(app, member):
    with app.app_context():
        erase_account(member.user_id)

    assert member.get("/account").status_code == 200


def test_job_that_the_broker_lost_is_retried(app, services, member):
    delete_account(member)
    services.job_queue.pending_jobs.clear()

    run_periodic_job(app, retry_erasures)

    assert count_member_rows(member)["users"] == 0


def test_files_are_deleted_after_a_storage_outage(app, services, member, run_jobs, tmp_path):
    add_meal_photo(member)
    storage = services.storage
    services.storage = Mock(delete_path=Mock(side_effect=OSError("unreachable")))
    delete_account(member)
    with pytest.raises(OSError, match="unreachable"):
        run_jobs()
    services.storage = storage

    run_periodic_job(app, retry_erasures, days=3)

    assert list_stored_files(tmp_path) == []


def test_export_that_finishes_after_erasure_leaves_no_file(
    services, member, run_jobs, tmp_path, monkeypatch
):
    def erase_during_upload(user_id, file):
        write_archive(user_id, file)
        with member.application.app_context():
            delete_account(member)
        run_jobs()
        # An object store creates the file only when its upload completes.
        services.storage.write_bytes(file.path.removeprefix(f"{tmp_path}/storage/"), b"archive")

    monkeypatch.setattr(export_tasks, "write_archive", erase_during_upload)
    member.post("/export")

    run_jobs()

    assert count_member_rows(member)["users"] == 0
    assert list_stored_files(tmp_path) == []


def test_sweep_deletes_a_file_written_after_erasure(app, services, member, run_jobs, tmp_path):
    delete_account(member)
    run_jobs()
    services.storage.write_bytes(build_member_path(member.user_id, "late.pdf"), b"report")

    run_periodic_job(app, retry_erasures, minutes=15)

    assert list_stored_files(tmp_path) == []


def test_last_sweep_deletes_the_erasure_row(app, member, run_jobs):
    delete_account(member)
    run_jobs()

    run_periodic_job(app, retry_erasures, hours=13)

    with app.app_context():
        assert db.session.scalars(select(Erasure)).all() == []
