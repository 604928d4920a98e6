"""The clients for everything outside the process. An entry point hands them to `create_app`."""

from dataclasses import dataclass

import httpx
from flask import current_app

from markwell.integrations.app_store import AppStore, AppStoreSettings, build_app_store
from markwell.integrations.apple_sign_in import AppleTokenClient, HttpAppleTokenClient
from markwell.integrations.identity_tokens import (
    IdentitySettings,
    TokenVerifier,
    build_apple_verifier,
    build_google_verifier,
)
from markwell.integrations.job_queue import CeleryJobQueue, JobQueue
from markwell.integrations.lab import Lab, LabSettings, build_lab
from markwell.integrations.language_model import (
    LanguageModel,
    LanguageModelSettings,
    build_language_model,
)
from markwell.integrations.mail import Mailer, MailSettings, SmtpMailer
from markwell.integrations.play_store import PlayStore, PlayStoreSettings, build_play_store
from markwell.integrations.push.senders import PushSenders, build_push_senders
from markwell.integrations.wearables.clients import (
    WearableClients,
    WearablesSettings,
    build_wearables,
)
from markwell.settings import Settings
from markwell.storage import Storage


@dataclass
class Services:
    storage: Storage
    job_queue: JobQueue
    mailer: Mailer
    apple_identity: TokenVerifier
    apple_tokens: AppleTokenClient
    google_identity: TokenVerifier
    app_store: AppStore
    play_store: PlayStore
    lab: Lab
    language_model: LanguageModel | None
    push: PushSenders
    wearables: WearableClients


def build_services(settings: Settings) -> Services:
    """Build the real clients. A missing setting raises `ValidationError`."""
    identity = IdentitySettings()
    http = httpx.Client(timeout=10)
    return Services(
        storage=Storage(settings.storage_url),
        job_queue=CeleryJobQueue(),
        mailer=SmtpMailer(MailSettings()),
        apple_identity=build_apple_verifier(identity, http),
        apple_tokens=HttpAppleTokenClient(identity, http),
        google_identity=build_google_verifier(identity.google_client_ids, http),
        language_model=build_language_model(LanguageModelSettings(), http),
        push=build_push_senders(),
        app_store=build_app_store(AppStoreSettings()),
        play_store=build_play_store(PlayStoreSettings(), http),
        lab=build_lab(LabSettings()),
        wearables=build_wearables(WearablesSettings()),
    )


def get_services() -> Services:
    services: Services = current_app.extensions["services"]
    return services
