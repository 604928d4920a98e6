"""Core settings, read from the environment. Each integration declares its own."""

from flask import current_app
from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str
    database_pool_size: int = Field(default=10, ge=1)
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
    hourly_codes_per_email: int = 5
    hourly_codes_per_address: int = 30


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
