"""Firebase Cloud Messaging's HTTP v1 API."""

import logging
from typing import Any

import httpx
from pydantic import BaseModel, FilePath, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

from markwell.integrations.errors import ServiceUnavailableError
from markwell.integrations.google_credentials import GoogleTokenSource
from markwell.integrations.push.protocol import PushMessage, PushOutcome, classify_error_status

logger = logging.getLogger(__name__)

FCM_API_URL = "https://fcm.googleapis.com/v1"
FCM_SCOPE = "https://www.googleapis.com/auth/firebase.messaging"
# The app's push service creates the channel under this id.
ANDROID_CHANNEL_ID = "updates"

_INVALID_TOKEN_CODES = ("UNREGISTERED", "INVALID_ARGUMENT")


class FcmSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="FCM_")

    project_id: str
    service_account_file: FilePath


class _Error(BaseModel):
    details: list[dict[str, Any]] = []


class _ErrorResponse(BaseModel):
    error: _Error


class FcmSender:
    def __init__(self, project_id: str, tokens: GoogleTokenSource, http: httpx.Client) -> None:
        self._url = f"{FCM_API_URL}/projects/{project_id}/messages:send"
        self._tokens = tokens
        self._http = http

    def send_message(self, token: str, message: PushMessage) -> PushOutcome:
        body = {
            "token": token,
            "notification": {"title": message.title, "body": message.body},
            "data": message.data,
            "android": {
                "priority": "HIGH",
                "notification": {"channel_id": ANDROID_CHANNEL_ID, "tag": message.id},
            },
        }
        try:
            headers = {"Authorization": f"Bearer {self._tokens.get_access_token()}"}
            response = self._http.post(self._url, headers=headers, json={"message": body})
        except (httpx.HTTPError, ServiceUnavailableError) as error:
            logger.warning("The FCM request raised %s.", type(error).__name__)
            return PushOutcome.UNAVAILABLE
        if response.is_success:
            return PushOutcome.SENT
        if _reports_invalid_token(response):
            return PushOutcome.TOKEN_INVALID
        logger.warning("FCM answered %d.", response.status_code)
        return classify_error_status(response.status_code)


def _reports_invalid_token(response: httpx.Response) -> bool:
    """A `BadRequest` detail means that the payload is at fault, and not the token."""
    try:
        details = _ErrorResponse.model_validate_json(response.content).error.details
    except ValidationError:
        return False
    has_token_code = any(detail.get("errorCode") in _INVALID_TOKEN_CODES for detail in details)
    return has_token_code and not any("fieldViolations" in detail for detail in details)
