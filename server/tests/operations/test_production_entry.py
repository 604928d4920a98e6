"""The production entries, in a process whose directory has no `dev/`."""

import json
import subprocess
import sys

import pytest

from dev.production_environment import build_production_environment
from tests.support.release import copy_release

TIMEOUT_SECONDS = 120
DESCRIBE_APP = """
import json, sys
from markwell.wsgi import app
client = app.test_client()
print(json.dumps({
    "paths": [rule.rule for rule in app.url_map.iter_rules()],
    "modules": list(sys.modules),
    "statuses": [client.get(path).status_code for path in ("/health", "/ready", "/openapi.json")],
}))
"""


@pytest.fixture(scope="module")
def release_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("release")
    copy_release(directory)
    return directory


@pytest.fixture(scope="module")
def production_app(release_directory):
    environment = build_production_environment(release_directory)
    process = run_python(release_directory, environment, "-c", DESCRIBE_APP)
    assert process.returncode == 0, process.stderr
    return json.loads(process.stdout)


def run_python(directory, environment, *arguments):
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=directory,
        env=environment,
        capture_output=True,
        text=True,
        timeout=TIMEOUT_SECONDS,
    )


def test_app_starts_while_its_database_is_unreachable(production_app):
    assert production_app["statuses"] == [200, 503, 404]


def test_app_serves_no_dev_route(production_app):
    assert [path for path in production_app["paths"] if path.startswith("/dev")] == []


def test_app_imports_no_dev_package(production_app):
    dev_packages = {"aiosmtpd", "dev", "hypothesis", "pytest", "tests", "time_machine"}

    assert dev_packages.isdisjoint(production_app["modules"])


@pytest.mark.parametrize(
    "command",
    ["gunicorn", "celery --app markwell.worker worker", "flask --app markwell db upgrade"],
)
def test_missing_settings_give_one_message_without_a_traceback(release_directory, command):
    process = run_python(release_directory, {}, "-m", *command.split())

    assert process.returncode == 1
    assert process.stderr.startswith("Markwell cannot start.")
    assert process.stderr.count("DATABASE_URL") == process.stderr.count("OURA_CLIENT_ID") == 1
    assert "Traceback" not in process.stderr
