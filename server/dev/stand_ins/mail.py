"""An SMTP server on loopback that keeps the latest sign-in code of each recipient."""

import email
import re
import socket

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from markwell.integrations.mail import MailSettings


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server:
        return int(server.getsockname()[1])


class MailStandIn:
    def __init__(self) -> None:
        self.codes_by_recipient: dict[str, str] = {}
        self.settings = MailSettings(
            host="127.0.0.1",
            port=find_free_port(),
            security="none",
            username=None,
            sender="Markwell <hello@markwell.example>",
        )
        self._controller = Controller(self, hostname=self.settings.host, port=self.settings.port)

    def start_server(self) -> None:
        self._controller.start()

    def stop_server(self) -> None:
        self._controller.stop()

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        body = str(email.message_from_bytes(envelope.original_content or b"").get_payload())
        (recipient,), (code,) = envelope.rcpt_tos, re.findall(r"\b\d{6}\b", body)
        self.codes_by_recipient[recipient] = code
        print(f"Sign-in code for {recipient}: {code}", flush=True)  # noqa: T201
        return "250 OK"
