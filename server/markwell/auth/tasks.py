"""Removal of expired sign-in state."""

from datetime import timedelta

from sqlalchemy import delete

from markwell.auth.email_codes import RATE_LIMIT_WINDOW
from markwell.auth.models import SignInCode, UserSession
from markwell.clock import get_utc_now
from markwell.database import db
from markwell.jobs import register_periodic_job


@register_periodic_job(timedelta(hours=1))
def delete_expired_credentials() -> None:
    now = get_utc_now()
    db.session.execute(delete(SignInCode).where(SignInCode.created_at < now - RATE_LIMIT_WINDOW))
    db.session.execute(delete(UserSession).where(UserSession.expires_at < now))
    db.session.commit()
