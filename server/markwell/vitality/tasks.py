"""The daily recalculation, which advances the member's age and drops inputs that are too old."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, select

from markwell.auth.models import User
from markwell.clock import get_utc_now
from markwell.database import db
from markwell.jobs import enqueue_job, register_job, register_periodic_job
from markwell.profiles.models import Profile
from markwell.vitality.models import VitalityScore
from markwell.vitality.scores import record_score

MAX_SCORE_AGE = timedelta(days=1)


@register_job
def refresh_score(user_id: UUID) -> None:
    if db.session.get(Profile, user_id):
        record_score(user_id)
        db.session.commit()


@register_periodic_job(timedelta(hours=1))
def enqueue_stale_scores() -> None:
    has_fresh_score = exists().where(
        VitalityScore.user_id == Profile.user_id,
        VitalityScore.computed_at > get_utc_now() - MAX_SCORE_AGE,
    )
    user_ids = db.session.scalars(
        select(Profile.user_id)
        .join(User)
        .where(Profile.onboarding_complete, User.deleted_at.is_(None), ~has_fresh_score)
    )
    for user_id in user_ids:
        enqueue_job(refresh_score, user_id)
    db.session.commit()
