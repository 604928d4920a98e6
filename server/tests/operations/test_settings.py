import re

import pytest
from pydantic_settings import BaseSettings

from dev.production_environment import build_production_environment
from markwell.operations.settings_check import SETTINGS_CLASSES, check_settings, get_variables
from tests.support.release import SERVER_DIRECTORY

VARIABLES = {
    name: field
    for settings_class in SETTINGS_CLASSES
    for name, field in get_variables(settings_class).items()
}
REQUIRED_NAMES = {name for name, field in VARIABLES.items() if field.is_required()}


@pytest.fixture
def empty_environment(monkeypatch):
    for name in VARIABLES:
        monkeypatch.delenv(name, raising=False)


@pytest.fixture
def production_environment(empty_environment, monkeypatch, tmp_path):
    for name, value in build_production_environment(tmp_path).items():
        monkeypatch.setenv(name, value)


def read_exit_message():
    with pytest.raises(SystemExit) as exit_info:
        check_settings()
    return exit_info.value.code


def list_named_variables(message):
    return set(re.findall(r"^  (\w+): ", message, re.MULTILINE))


def list_leaf_classes(base_class):
    subclasses = base_class.__subclasses__()
    return [leaf for subclass in subclasses for leaf in list_leaf_classes(subclass)] or [base_class]


def test_one_message_names_every_missing_variable(empty_environment):
    assert list_named_variables(read_exit_message()) == REQUIRED_NAMES


def test_empty_value_counts_as_missing(production_environment, monkeypatch):
    monkeypatch.setenv("SMTP_HOST", "")

    assert read_exit_message().endswith("SMTP_HOST: Not set")


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("APNS_PRIVATE_KEY", "not-a-pem-hunter2"),
        ("APP_RETURN_URL_PATTERN", "(hunter2"),
        ("APP_STORE_APP_APPLE_ID", "hunter2"),
        ("BROKER_URL", "amqp://user:hunter2@127.0.0.1"),
        ("DATABASE_URL", "postgres://user:hunter2@127.0.0.1/markwell"),
        ("ENCRYPTION_KEY", "hunter2!" * 5 + "!!!!"),
        ("FCM_SERVICE_ACCOUNT_FILE", __file__),
        ("LAB_FHIR_URL", "hunter2.example"),
        ("SECRET_KEY", "hunter2"),
        ("SIGN_IN_GOOGLE_CLIENT_IDS", "hunter2,hunter3"),
        ("STORAGE_URL", "unknown://user:hunter2@bucket"),
        ("WRITE_RATE_LIMIT", "hunter2"),
    ],
)
def test_malformed_value_is_named_but_not_quoted(production_environment, monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    message = read_exit_message()

    assert list_named_variables(message) == {name}
    assert value not in message
    assert "hunter2" not in message


def test_every_settings_class_is_checked():
    classes = list_leaf_classes(BaseSettings)

    assert {item for item in classes if item.__module__.startswith("markwell")} == {
        *SETTINGS_CLASSES
    }


def test_deployment_doc_lists_exactly_the_variables_and_marks_the_required_ones():
    text = (SERVER_DIRECTORY.parent / "docs" / "deployment.md").read_text()
    section = text.partition("\n## Settings\n")[2].partition("\n## ")[0]
    rows = re.findall(r"^\| (`.+?`) +\| (.+?) +\|", section, re.MULTILINE)
    defaults = {name: default for names, default in rows for name in re.findall(r"\w+", names)}

    assert defaults.keys() == VARIABLES.keys()
    assert {name for name, default in defaults.items() if default == "required"} == REQUIRED_NAMES
