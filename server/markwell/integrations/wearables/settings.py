"""Credentials and addresses of the wearable providers, read from the environment."""

import httpx
from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class ProviderSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    client_id: str
    client_secret: SecretStr
    authorize_url: str
    token_url: str
    api_url: str

    def build_authorization_url(self, scope: str, state: str, redirect_uri: str) -> str:
        query = {
            "response_type": "code",
            "client_id": self.client_id,
            "redirect_uri": redirect_uri,
            "scope": scope,
            "state": state,
        }
        return str(httpx.URL(self.authorize_url, params=query))

    def build_credentials_form(self) -> dict[str, str]:
        return {"client_id": self.client_id, "client_secret": self.client_secret.get_secret_value()}


class OuraSettings(ProviderSettings):
    model_config = SettingsConfigDict(env_prefix="OURA_")

    authorize_url: str = "https://cloud.ouraring.com/oauth/authorize"
    # The documented api.ouraring.com/oauth/token rejects newly registered applications.
    token_url: str = "https://moi.ouraring.com/oauth/v2/ext/oauth-token"
    revoke_url: str = "https://moi.ouraring.com/oauth/v2/ext/oauth-revoke"
    api_url: str = "https://api.ouraring.com/v2/usercollection"


class WhoopSettings(ProviderSettings):
    model_config = SettingsConfigDict(env_prefix="WHOOP_")

    authorize_url: str = "https://api.prod.whoop.com/oauth/oauth2/auth"
    token_url: str = "https://api.prod.whoop.com/oauth/oauth2/token"
    api_url: str = "https://api.prod.whoop.com/developer/v2"


class PolarSettings(ProviderSettings):
    model_config = SettingsConfigDict(env_prefix="POLAR_")

    authorize_url: str = "https://flow.polar.com/oauth2/authorization"
    token_url: str = "https://polarremote.com/v2/oauth2/token"
    api_url: str = "https://www.polaraccesslink.com/v3"
