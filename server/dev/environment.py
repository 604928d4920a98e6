"""Settings for development and tests. These keys are public and protect nothing."""

import os
from pathlib import Path

from dotenv import load_dotenv
from pydantic import SecretStr
from sqlalchemy import make_url

from markwell.settings import Settings

PROJECT_DIRECTORY = Path(__file__).resolve().parents[2]


def load_environment() -> None:
    """Fill unset variables from `.env`, then from `.env.development`."""
    load_dotenv(PROJECT_DIRECTORY / ".env")
    load_dotenv(PROJECT_DIRECTORY / ".env.development")


def build_dev_settings(database_url: str, api_port: int) -> Settings:
    storage_directory = (
        PROJECT_DIRECTORY / "build" / "storage" / str(make_url(database_url).database)
    )
    return Settings(
        database_url=database_url,
        broker_url=f"sqla+{database_url}",
        socket_queue_url=None,
        storage_url=str(storage_directory),
        public_url=f"http://127.0.0.1:{api_port}",
        app_return_url_pattern=r"(markwell:/|http://(localhost|127\.0\.0\.1):\d+)/connections",
        secret_key=SecretStr("development-only-secret-key-0000"),
        encryption_key=SecretStr("ZGV2ZWxvcG1lbnQtb25seS1lbmNyeXB0aW9uLWtleSE="),
        lab_webhook_secret=SecretStr("development-only-webhook-secret0"),
        write_rate_limit="10000/minute",
        expensive_rate_limit="10000/minute",
        hourly_codes_per_email=100,
        hourly_codes_per_address=10_000,
    )


def read_dev_settings() -> Settings:
    load_environment()
    return build_dev_settings(os.environ["DATABASE_URL"], int(os.environ["API_PORT"]))
