"""Validates every environment variable at start-up, so that one message names all problems."""

import os
import re
from collections.abc import Callable, Iterator
from pathlib import Path
from urllib.parse import urlsplit

from cryptography.fernet import Fernet
from cryptography.hazmat.primitives.serialization import load_pem_private_key
from fsspec.core import url_to_fs
from limits import parse_many
from pydantic import HttpUrl, RedisDsn, TypeAdapter, ValidationError
from pydantic.fields import FieldInfo
from pydantic_settings import BaseSettings, SettingsError
from sqlalchemy import create_engine

from markwell.integrations.app_store import AppStoreSettings
from markwell.integrations.google_credentials import load_service_account_key
from markwell.integrations.identity_tokens import IdentitySettings
from markwell.integrations.lab import LabSettings
from markwell.integrations.language_model import LanguageModelSettings
from markwell.integrations.mail import MailSettings
from markwell.integrations.play_store import PlayStoreCredentialSettings, PlayStoreSettings
from markwell.integrations.push.apns import ApnsSettings
from markwell.integrations.push.fcm import FcmSettings
from markwell.integrations.wearables.settings import OuraSettings, PolarSettings, WhoopSettings
from markwell.settings import Settings

SETTINGS_CLASSES: tuple[type[BaseSettings], ...] = (
    Settings,
    MailSettings,
    IdentitySettings,
    AppStoreSettings,
    PlayStoreSettings,
    PlayStoreCredentialSettings,
    LabSettings,
    LanguageModelSettings,
    ApnsSettings,
    FcmSettings,
    OuraSettings,
    WhoopSettings,
    PolarSettings,
)


def _parse_database_url(url: str) -> None:
    if urlsplit(url).scheme.partition("+")[0] != "postgresql":
        raise ValueError("The scheme of url is not postgresql.")
    create_engine(url)


def _parse_service_account_file(path: str) -> None:
    pem = load_service_account_key(Path(path)).private_key.get_secret_value()
    load_pem_private_key(pem.encode(), password=None)


# (pattern of the variable's name, parser, expected format). The first match applies.
VALUE_FORMATS: tuple[tuple[str, Callable[[str], object], str], ...] = (
    ("DATABASE_URL", _parse_database_url, "a postgresql:// URL"),
    ("BROKER_URL|SOCKET_QUEUE_URL", RedisDsn, "a redis:// or rediss:// URL"),
    ("STORAGE_URL", url_to_fs, "a path, or the URL of an installed fsspec back end"),
    (".*_URL", HttpUrl, "an http:// or https:// URL"),
    (".*_PATTERN", re.compile, "a regular expression"),
    (".*_RATE_LIMIT", parse_many, "rates such as 30/minute;500/day"),
    ("ENCRYPTION_KEY", Fernet, "32 bytes in URL-safe Base64"),
    (".*_SERVICE_ACCOUNT_FILE", _parse_service_account_file, "the path of a Google JSON key"),
    (".*_IDS", TypeAdapter(list[str]).validate_json, "a JSON array of strings"),
)


def check_settings() -> None:
    """Exit with a message that names each missing or malformed variable, and quotes no value."""
    problems: dict[str, str] = {}
    for settings_class in SETTINGS_CLASSES:
        problems.update(_find_field_problems(settings_class))
        for name, field in get_variables(settings_class).items():
            if problem := _find_value_problem(name, field):
                problems[name] = problem
    if problems:
        lines = "".join(f"\n  {name}: {problem}" for name, problem in sorted(problems.items()))
        raise SystemExit(f"Markwell cannot start. Fix these variables (docs/deployment.md):{lines}")


def get_variables(settings_class: type[BaseSettings]) -> dict[str, FieldInfo]:
    """Return the fields of `settings_class` by the name of their environment variable."""
    return {
        _get_variable_name(settings_class, field_name): field
        for field_name, field in settings_class.model_fields.items()
    }


def _get_variable_name(settings_class: type[BaseSettings], field_name: object) -> str:
    return f"{settings_class.model_config['env_prefix']}{field_name}".upper()


def _find_field_problems(settings_class: type[BaseSettings]) -> Iterator[tuple[str, str]]:
    try:
        settings_class()
    except ValidationError as error:
        for item in error.errors():
            yield _get_variable_name(settings_class, item["loc"][0]), item["msg"]
    except SettingsError:
        # A list that is not JSON. `VALUE_FORMATS` names the variable.
        return


def _find_value_problem(name: str, field: FieldInfo) -> str | None:
    value = os.environ.get(name)
    if not value:
        return "Not set" if field.is_required() else None
    for name_pattern, parse_value, expected_format in VALUE_FORMATS:
        if re.fullmatch(name_pattern, name):
            try:
                parse_value(value)
            except Exception:
                # Each parser raises its own types, and their messages can quote a secret.
                return f"Must be {expected_format}"
            break
    return None
