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
from markwell.wearables.sync import sync_link
from markwell.wearables.tokens import get_client

HISTORY_WEEK_COUNT = 24


def seed_wearables(user_id: UUID, provider: Provider = Provider.OURA) -> None:
    """Link `provider` with six months of data. Call it after the member's results exist."""
    code = current_app.extensions["stand_ins"].wearables.oauth_servers[provider].issue_code()
    link = save_link(
        user_id, provider, get_client(provider).exchange_code(code, get_redirect_uri())
    )
    db.session.commit()
    sync_link(link.id)
    today = get_local_today(get_profile(user_id).time_zone)
    for weeks_ago in reversed(range(HISTORY_WEEK_COUNT + 1)):
        record_score(user_id, today - timedelta(weeks=weeks_ago))
    db.session.commit()
