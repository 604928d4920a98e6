"""The real clients, connected to stand-ins. Development and tests share this wiring."""

from dataclasses import dataclass, field
from functools import cache

import httpx
from flask import Flask

from dev.stand_ins.app_store import build_dev_app_store, create_app_store_stand_in
from dev.stand_ins.identity import build_identity_settings, create_identity_stand_in
from dev.stand_ins.lab import build_dev_lab, create_lab_stand_in
from dev.stand_ins.mail import MailStandIn
from dev.stand_ins.play_store import build_dev_play_store, create_play_store_stand_in
from dev.stand_ins.push import PushStandIn, build_dev_push_senders, create_push_stand_in
from dev.stand_ins.wearables.app import (
    WearablesStandIn,
    build_stand_in_wearables,
    create_wearables_stand_in,
)
from markwell.integrations.apple_sign_in import HttpAppleTokenClient
from markwell.integrations.identity_tokens import build_apple_verifier, build_google_verifier
from markwell.integrations.job_queue import CeleryJobQueue
from markwell.integrations.language_model import LanguageModelSettings, build_language_model
from markwell.integrations.mail import SmtpMailer
from markwell.services import Services
from markwell.settings import Settings
from markwell.storage import Storage


@dataclass
class StandIns:
    """The dev entry serves each Flask app at `/dev/<field name>`."""

    mail: MailStandIn
    identity: Flask = field(default_factory=create_identity_stand_in)
    push: PushStandIn = field(default_factory=create_push_stand_in)
    app_store: Flask = field(default_factory=create_app_store_stand_in)
    play_store: Flask = field(default_factory=create_play_store_stand_in)
    lab: Flask = field(default_factory=create_lab_stand_in)
    wearables: WearablesStandIn = field(default_factory=create_wearables_stand_in)


def connect_client(stand_in: Flask) -> httpx.Client:
    """Return a client whose every request, whatever its host, goes to `stand_in` in process."""
    return httpx.Client(transport=httpx.WSGITransport(stand_in), trust_env=False)


@cache
def _get_network_client() -> httpx.Client:
    """Shared, because each new client parses the CA bundle and each test builds its services."""
    return httpx.Client()


def build_dev_services(settings: Settings, stand_ins: StandIns) -> Services:
    identity = build_identity_settings()
    identity_http = connect_client(stand_ins.identity)
    return Services(
        storage=Storage(settings.storage_url),
        job_queue=CeleryJobQueue(),
        mailer=SmtpMailer(stand_ins.mail.settings),
        apple_identity=build_apple_verifier(identity, identity_http),
        apple_tokens=HttpAppleTokenClient(identity, identity_http),
        google_identity=build_google_verifier(identity.google_client_ids, identity_http),
        language_model=build_language_model(LanguageModelSettings(), _get_network_client()),
        push=build_dev_push_senders(connect_client(stand_ins.push)),
        app_store=build_dev_app_store(),
        play_store=build_dev_play_store(connect_client(stand_ins.play_store), identity_http),
        lab=build_dev_lab(connect_client(stand_ins.lab)),
        wearables=build_stand_in_wearables(
            stand_ins.wearables, f"{settings.public_url}/dev/wearables"
        ),
    )
