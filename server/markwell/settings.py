"""Core settings, read from the environment. Each integration declares its own."""

from flask import current_app
from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str
    database_pool_size: int = Field(default=20, ge=1)
    # The app gives up on a request after 15 seconds.
    database_wait_seconds: float = Field(default=15, gt=0)
    broker_url: str
    # None only where the API and the worker share one process, as in development.
    socket_queue_url: str | None
    storage_url: str
    public_url: str
    app_return_url_pattern: str = "markwell://connections"
    secret_key: SecretStr = Field(min_length=32)
    encryption_key: SecretStr = Field(min_length=44, max_length=44)
    lab_webhook_secret: SecretStr = Field(min_length=32)
    trusted_proxy_count: int = Field(default=0, ge=0)
    max_sockets_per_process: int = Field(default=300, ge=1)
    write_rate_limit: str = "300/minute"
    expensive_rate_limit: str = "30/minute;500/day"
    hourly_codes_per_email: int = Field(default=5, ge=1)
    hourly_codes_per_address: int = Field(default=30, ge=1)


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
