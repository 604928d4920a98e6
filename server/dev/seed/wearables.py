"""Wearable links and vitality history, created through the real clients and sync."""

from datetime import timedelta
from uuid import UUID

from flask import current_app

from markwell.clock import get_local_today
from markwell.database import db
from markwell.integrations.wearables.protocol import Provider
from markwell.profiles.service import get_profile
from markwell.vitality.scores import record_score
from markwell.wearables.authorization import get_redirect_uri
from markwell.wearables.links import save_link
from markwell.wearables.sync import BACKFILL_PERIOD, store_readings, sync_link
from markwell.wearables.tokens import get_client

HISTORY_WEEK_COUNT = 24
# Longer than the backfill, so that the last two sample draws both have data before them.
WEARING_PERIOD = timedelta(days=270)


def seed_wearables(user_id: UUID, provider: Provider = Provider.OURA) -> None:
    """Link `provider` with `WEARING_PERIOD` of data. Call it after the member's results exist."""
    client = get_client(provider)
    code = current_app.extensions["stand_ins"].wearables.oauth_servers[provider].issue_code()
    tokens = client.exchange_code(code, get_redirect_uri())
    link = save_link(user_id, provider, tokens)
    today = get_local_today(get_profile(user_id).time_zone)
    older_readings = client.fetch_readings(tokens, today - WEARING_PERIOD, today - BACKFILL_PERIOD)
    store_readings(link, older_readings)
    db.session.commit()
    sync_link(link.id)
    for weeks_ago in reversed(range(HISTORY_WEEK_COUNT + 1)):
        record_score(user_id, today - timedelta(weeks=weeks_ago))
    db.session.commit()
