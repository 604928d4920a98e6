"""Shared fixtures. Each test process has its own database, built by the migrations."""

import os
from dataclasses import replace
from uuid import uuid4

import pytest
from flask_migrate import upgrade
from hypothesis import settings as hypothesis_settings
from sqlalchemy import text

from dev.databases import create_missing_database, drop_database, replace_database_name
from dev.environment import build_dev_settings, load_environment
from dev.seed import SCENARIOS
from dev.services import StandIns, build_dev_services
from dev.stand_ins.mail import MailStandIn
from markwell import create_app
from markwell.auth.users import sign_in_user
from markwell.database import Model, db
from markwell.storage import Storage
from tests.support.clients import RecordingJobQueue, UserClient
from tests.support.records import MemberRecords

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def settings():
    load_environment()
    name = f"markwell_test_{uuid4().hex[:12]}"
    database_url = replace_database_name(os.environ["DATABASE_URL"], name)
    create_missing_database(database_url)
    yield build_dev_settings(database_url, api_port=8000)
    drop_database(database_url)


@pytest.fixture(scope="session")
def mail_stand_in():
    stand_in = MailStandIn()
    stand_in.start_server()
    yield stand_in
    stand_in.stop_server()


@pytest.fixture(scope="session")
def migrated_app(settings, mail_stand_in):
    app = create_app(settings, build_dev_services(settings, StandIns(mail_stand_in)))
    app.testing = True
    with app.app_context():
        upgrade()
    return app


@pytest.fixture
def stand_ins(mail_stand_in):
    mail_stand_in.codes_by_recipient.clear()
    return StandIns(mail_stand_in)


@pytest.fixture
def services(settings, stand_ins, tmp_path):
    """This test's services. Assign a field to replace one client."""
    return replace(
        build_dev_services(settings, stand_ins),
        storage=Storage(str(tmp_path / "storage")),
        language_model=None,
        job_queue=RecordingJobQueue(),
    )


@pytest.fixture
def app(migrated_app, settings, services, stand_ins):
    """The app with empty tables. Use `with app.app_context():` to call a service directly."""
    migrated_app.extensions.update(
        settings=settings.model_copy(), services=services, stand_ins=stand_ins
    )
    yield migrated_app
    tables = reversed(Model.metadata.sorted_tables)
    with migrated_app.app_context():
        db.session.execute(text(";".join(f"DELETE FROM {table.name}" for table in tables)))
        db.session.commit()


@pytest.fixture
def client(app):
    """An anonymous client."""
    return app.test_client()


@pytest.fixture
def create_user(app):
    """Return a factory of signed-in clients, by scenario name and profile answers."""

    def create_client(scenario="active", **answers):
        with app.app_context():
            user = SCENARIOS[scenario](f"{uuid4().hex[:12]}@example.com", **answers)
            return UserClient(app, user.id, user.email, sign_in_user(user).token)

    return create_client


@pytest.fixture
def member(create_user):
    """An onboarded member with a current membership and no data."""
    return create_user()


@pytest.fixture
def clinician(create_user):
    return create_user("clinician")


@pytest.fixture
def run_jobs(app, services):
    """Return a function that runs enqueued jobs, and the jobs that those enqueue."""
    return lambda: services.job_queue.run_jobs(app)


@pytest.fixture
def records(member, clinician, run_jobs):
    """The member's records of every kind, each created when a test first reads it."""
    return MemberRecords(member, clinician, run_jobs)
