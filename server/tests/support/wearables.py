"""Drives the wearable link flow the way that the app and the browser do."""

import httpx

from markwell.database import db
from markwell.integrations.wearables.protocol import DailyReading
from markwell.wearables.models import WearableLink
from markwell.wearables.sync import store_readings

RETURN_URL = "markwell://connections"


def start_authorization(member, provider="oura", **overrides):
    body = {"provider": provider, "returnUrl": RETURN_URL, "clinicianConsent": True, **overrides}
    return member.post("/wearables/authorizations", json=body)


def obtain_callback_url(member, provider="oura", decision="allow"):
    url = httpx.URL(start_authorization(member, provider).json["authorizationUrl"])
    consent_page = member.application.extensions["stand_ins"].wearables.test_client()
    path = url.raw_path.decode().removeprefix("/dev/wearables")
    return consent_page.post(path, data={"decision": decision}).location


def open_callback(app, callback_url):
    """Return the query with which the callback sends a browser back to the app."""
    return dict(httpx.URL(app.test_client().get(callback_url).location).params)


def obtain_ticket(member, provider="oura"):
    return open_callback(member.application, obtain_callback_url(member, provider))["ticket"]


def link_wearable(member, provider="oura"):
    """Link `provider`. The backfill is enqueued, and runs only if the test runs jobs."""
    response = member.post("/wearables", json={"ticket": obtain_ticket(member, provider)})
    assert response.status_code == 201
    return response.json


def get_link(member, provider="oura"):
    links = member.get("/wearables").json["items"]
    return next(link for link in links if link["provider"] == provider)


def store_days(member, days, provider="oura", **values):
    """Store the same `DailyReading` values on each of `days`, for a linked provider."""
    with member.application.app_context():
        query = db.select(WearableLink).filter_by(user_id=member.user_id, provider=provider)
        store_readings(db.session.scalar(query), [DailyReading(day, **values) for day in days])
        db.session.commit()


def get_points(member, metric, days=30):
    trends = member.get("/wearables/trends", query_string={"days": days}).json["metrics"]
    return next(trend["points"] for trend in trends if trend["metric"] == metric)
