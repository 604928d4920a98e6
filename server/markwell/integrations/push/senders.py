"""Builds the sender of each platform."""

from collections.abc import Mapping

import httpx

from markwell.integrations.google_credentials import GoogleTokenSource, load_service_account_key
from markwell.integrations.push.apns import ApnsSender, ApnsSettings
from markwell.integrations.push.fcm import FCM_SCOPE, FcmSender, FcmSettings
from markwell.integrations.push.protocol import PushPlatform, PushSender

# Apple asks providers to reuse a connection, which httpx by default closes after 5 idle seconds.
KEEPALIVE_SECONDS = 240

PushSenders = Mapping[PushPlatform, PushSender]


def build_push_senders() -> PushSenders:
    """A missing setting raises `ValidationError`."""
    fcm = FcmSettings()
    http = httpx.Client(
        http2=True, timeout=10, limits=httpx.Limits(keepalive_expiry=KEEPALIVE_SECONDS)
    )
    tokens = GoogleTokenSource(load_service_account_key(fcm.service_account_file), FCM_SCOPE, http)
    return {
        PushPlatform.IOS: ApnsSender(ApnsSettings(), http),
        PushPlatform.ANDROID: FcmSender(fcm.project_id, tokens, http),
    }
