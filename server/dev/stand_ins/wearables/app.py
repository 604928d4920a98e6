"""Assembles the stand-in, and the real clients that call it."""

from typing import Any

import httpx
from flask import Flask

from dev.stand_ins.wearables import oura, polar, whoop
from dev.stand_ins.wearables.oauth import CLIENT_ID, CLIENT_SECRET, OAuthServer
from markwell.integrations.wearables.clients import (
    WearableClients,
    WearablesSettings,
    build_wearables,
)
from markwell.integrations.wearables.protocol import Provider
from markwell.integrations.wearables.settings import OuraSettings, PolarSettings, WhoopSettings


class WearablesStandIn(Flask):
    def __init__(self) -> None:
        super().__init__(__name__)
        self.oauth_servers = {
            Provider.OURA: OAuthServer("Oura", {"Retry-After": "120"}),
            Provider.WHOOP: OAuthServer("WHOOP", {"X-RateLimit-Reset": "120"}),
            Provider.POLAR: OAuthServer("Polar", {"RateLimit-Reset": "120, 40000"}),
        }
        self.register_blueprint(oura.create_blueprint(self.oauth_servers[Provider.OURA]))
        self.register_blueprint(whoop.create_blueprint(self.oauth_servers[Provider.WHOOP]))
        self.register_blueprint(polar.create_blueprint(self.oauth_servers[Provider.POLAR]))


def create_wearables_stand_in() -> WearablesStandIn:
    return WearablesStandIn()


def build_stand_in_settings(mount_url: str) -> WearablesSettings:
    """`mount_url` is where a browser reaches the stand-in's consent pages."""
    credentials: dict[str, Any] = {"client_id": CLIENT_ID, "client_secret": CLIENT_SECRET}
    return WearablesSettings(
        oura=OuraSettings(authorize_url=mount_url + oura.AUTHORIZE_PATH, **credentials),
        whoop=WhoopSettings(authorize_url=mount_url + whoop.AUTHORIZE_PATH, **credentials),
        polar=PolarSettings(authorize_url=mount_url + polar.AUTHORIZE_PATH, **credentials),
    )


def build_stand_in_wearables(stand_in: WearablesStandIn, mount_url: str) -> WearableClients:
    """Return the real clients, with every request delivered to `stand_in` in this process."""
    return build_wearables(build_stand_in_settings(mount_url), httpx.WSGITransport(stand_in))
