"""Firebase Cloud Messaging's HTTP v1 API."""

import logging

import httpx
from pydantic import BaseModel, Field, FilePath, ValidationError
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


class _FieldViolation(BaseModel):
    field: str = ""


class _ErrorDetail(BaseModel):
    error_code: str = Field(default="", alias="errorCode")
    field_violations: list[_FieldViolation] = Field(default=[], alias="fieldViolations")


class _Error(BaseModel):
    details: list[_ErrorDetail] = []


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
    """INVALID_ARGUMENT also reports a fault in the payload, and then names that field."""
    try:
        details = _ErrorResponse.model_validate_json(response.content).error.details
    except ValidationError:
        return False
    has_token_code = any(detail.error_code in _INVALID_TOKEN_CODES for detail in details)
    fields = {violation.field for detail in details for violation in detail.field_violations}
    return has_token_code and fields <= {"message.token"}
