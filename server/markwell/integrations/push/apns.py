"""Apple's push service, with token-based authentication. It accepts HTTP/2 only."""

import logging
import threading
import time
from http import HTTPStatus
from urllib.parse import quote

import httpx
import jwt
from pydantic_settings import BaseSettings, SettingsConfigDict

from markwell.integrations.apple_keys import ApplePrivateKey, load_apple_key
from markwell.integrations.push.protocol import PushMessage, PushOutcome, classify_error_status

logger = logging.getLogger(__name__)

# Apple refuses a provider token older than 60 minutes, and renewals under 20 minutes apart.
PROVIDER_TOKEN_LIFETIME_SECONDS = 40 * 60


class ApnsSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="APNS_", hide_input_in_errors=True)

    api_url: str = "https://api.push.apple.com"
    topic: str = "com.labresultshealth.markwell"
    team_id: str
    key_id: str
    private_key: ApplePrivateKey


class ApnsSender:
    def __init__(self, settings: ApnsSettings, http: httpx.Client) -> None:
        self._settings = settings
        self._http = http
        self._lock = threading.Lock()
        self._provider_token = ""
        self._issued_at = 0

    def send_message(self, token: str, message: PushMessage) -> PushOutcome:
        alert = {"title": message.title, "body": message.body}
        try:
            response = self._http.post(
                f"{self._settings.api_url}/3/device/{quote(token, safe='')}",
                headers={
                    "authorization": f"bearer {self._get_provider_token()}",
                    "apns-topic": self._settings.topic,
                    "apns-push-type": "alert",
                    "apns-collapse-id": message.id,
                },
                json={"aps": {"alert": alert, "sound": "default"}, **message.data},
            )
        except httpx.HTTPError as error:
            logger.warning("The APNs request raised %s.", type(error).__name__)
            return PushOutcome.UNAVAILABLE
        if response.is_success:
            return PushOutcome.SENT
        # 400 BadDeviceToken can also mean a wrong APNS_API_URL, so only 410 deletes a token.
        if response.status_code == HTTPStatus.GONE:
            return PushOutcome.TOKEN_INVALID
        logger.warning("APNs answered %d: %.200s", response.status_code, response.text)
        return classify_error_status(response.status_code)

    def _get_provider_token(self) -> str:
        with self._lock:
            now = int(time.time())
            if now - self._issued_at >= PROVIDER_TOKEN_LIFETIME_SECONDS:
                key = load_apple_key(self._settings.private_key)
                claims = {"iss": self._settings.team_id, "iat": now}
                headers = {"kid": self._settings.key_id}
                self._provider_token = jwt.encode(claims, key, "ES256", headers)
                self._issued_at = now
            return self._provider_token
