"""The mailer against a loopback SMTP server that requires STARTTLS and a login."""

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from dev.stand_ins.mail import MailStandIn
from markwell.integrations.errors import ServiceUnavailableError
from markwell.integrations.mail import MailSettings, SmtpMailer

RECIPIENT = "ada@example.com"


def check_password(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=credentials.password == b"s3cret", handled=False)


@pytest.fixture
def mailbox(server_tls_context):
    stand_in = MailStandIn()
    controller = Controller(
        stand_in,
        hostname=stand_in.settings.host,
        port=stand_in.settings.port,
        tls_context=server_tls_context,
        require_starttls=True,
        auth_required=True,
        authenticator=check_password,
    )
    controller.start()
    yield stand_in
    controller.stop()


def send_code(app, mailbox, password="s3cret"):
    fields = mailbox.settings.model_dump(include={"host", "port", "sender"})
    mailer = SmtpMailer(MailSettings(**fields, username="markwell", password=password))
    with app.app_context():
        mailer.send_mail(RECIPIENT, "Your code", "123456")


def test_mail_is_sent_over_starttls_by_default(app, mailbox, monkeypatch, certificate_path):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))

    send_code(app, mailbox)

    assert mailbox.codes_by_recipient == {RECIPIENT: "123456"}


def test_untrusted_certificate_is_an_outage(app, mailbox):
    with pytest.raises(ServiceUnavailableError):
        send_code(app, mailbox)


def test_wrong_password_is_an_outage(app, mailbox, monkeypatch, certificate_path):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))

    with pytest.raises(ServiceUnavailableError):
        send_code(app, mailbox, password="wrong")
