"""Plain-text mail over SMTP."""

import smtplib
import ssl
from typing import Literal, Protocol

from flask import current_app
from flask_mail import Connection, Message
from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from markwell.integrations.errors import ServiceUnavailableError


class MailSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_", hide_input_in_errors=True)

    host: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr = SecretStr("")
    sender: str
    timeout_seconds: float = 10


class Mailer(Protocol):
    def send_mail(self, recipient: str, subject: str, body: str) -> None: ...


class SmtpMailer:
    def __init__(self, settings: MailSettings) -> None:
        self._settings = settings

    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        message = Message(subject, [recipient], body, sender=self._settings.sender)
        try:
            with _VerifiedConnection(self._settings) as connection:
                connection.send(message)
        except OSError as error:
            raise ServiceUnavailableError("The SMTP server did not accept the message.") from error


class _VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout and does not verify the server's certificate."""

    def __init__(self, settings: MailSettings) -> None:
        super().__init__(current_app.extensions["mail"])
        self._settings = settings

    def configure_host(self) -> smtplib.SMTP:
        settings = self._settings
        context = ssl.create_default_context()
        host: smtplib.SMTP
        if settings.security == "tls":
            host = smtplib.SMTP_SSL(
                settings.host, settings.port, timeout=settings.timeout_seconds, context=context
            )
        else:
            host = smtplib.SMTP(settings.host, settings.port, timeout=settings.timeout_seconds)
        if settings.security == "starttls":
            host.starttls(context=context)
        if settings.username:
            host.login(settings.username, settings.password.get_secret_value())
        return host
