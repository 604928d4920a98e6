"""Builds the client of each wearable provider."""

from collections.abc import Mapping

import httpx
from pydantic import BaseModel, Field

from markwell.integrations.wearables.oura import OuraClient
from markwell.integrations.wearables.polar import PolarClient
from markwell.integrations.wearables.protocol import Provider, WearableClient
from markwell.integrations.wearables.settings import OuraSettings, PolarSettings, WhoopSettings
from markwell.integrations.wearables.whoop import WhoopClient

TIMEOUT_SECONDS = 10
# Oura refuses requests without a User-Agent.
USER_AGENT = "Markwell/1.0"

WearableClients = Mapping[Provider, WearableClient]


class WearablesSettings(BaseModel):
    oura: OuraSettings = Field(default_factory=OuraSettings)
    whoop: WhoopSettings = Field(default_factory=WhoopSettings)
    polar: PolarSettings = Field(default_factory=PolarSettings)


def build_wearables(
    settings: WearablesSettings, transport: httpx.BaseTransport | None = None
) -> WearableClients:
    http = httpx.Client(
        transport=transport, timeout=TIMEOUT_SECONDS, headers={"User-Agent": USER_AGENT}
    )
    return {
        Provider.OURA: OuraClient(settings.oura, http),
        Provider.WHOOP: WhoopClient(settings.whoop, http),
        Provider.POLAR: PolarClient(settings.polar, http),
    }
