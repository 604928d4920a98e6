from contextlib import ExitStack
from dataclasses import replace
from uuid import uuid4

import pytest

from dev.seed import SCENARIOS
from dev.services import StandIns, build_dev_services
from markwell import create_app
from markwell.auth.users import sign_in_user
from markwell.profiles.service import get_profile
from markwell.settings import Settings
from tests.reliability.deployment import Deployment
from tests.reliability.members import DATE_OF_BIRTH, RemoteUser
from tests.support.clients import RecordingJobQueue


@pytest.fixture(scope="package")
def deployment(tmp_path_factory):
    with ExitStack() as exit_stack:
        yield Deployment(tmp_path_factory.mktemp("deployment"), exit_stack)


@pytest.fixture(scope="package")
def seeding_app(deployment):
    """An app in this process on the deployment's database, since production has no test login."""
    environment = deployment.environment
    values = {name: environment.get(name.upper()) for name in Settings.model_fields}
    values = {name: value for name, value in values.items() if value}
    settings = Settings(**values | {"socket_queue_url": None})
    services = build_dev_services(settings, StandIns(deployment.smtp.stand_in))
    return create_app(settings, replace(services, job_queue=RecordingJobQueue()))


@pytest.fixture
def create_user(deployment, seeding_app):
    """Return a factory of signed-in users, by scenario name and the index of their web server."""
    users = []

    def create_remote_user(scenario="active", web_index=0):
        answers = {"dob": DATE_OF_BIRTH} if scenario == "active" else {}
        with seeding_app.app_context():
            user = SCENARIOS[scenario](f"{uuid4().hex[:12]}@example.com", **answers)
            token = sign_in_user(user).token
            patient_identifier = get_profile(user.id).patient_identifier
        users.append(RemoteUser(deployment.web_urls[web_index], user.id, token, patient_identifier))
        return users[-1]

    yield create_remote_user
    for user in users:
        user.close_connections()
