"""The generation job and its retry."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from markwell.auth.models import User
from markwell.clock import get_utc_now
from markwell.database import db
from markwell.jobs import enqueue_job, register_job, register_periodic_job
from markwell.next_steps.generation import generate_steps
from markwell.next_steps.models import StepGenerationRequest

RETRY_INTERVAL = timedelta(minutes=5)


@register_job
def run_step_generation(user_id: UUID) -> None:
    generate_steps(user_id)


def request_step_generation(user_id: UUID) -> None:
    """Record the work in the caller's transaction, and enqueue the job."""
    values = {"requested_at": get_utc_now(), "is_blocked": False}
    db.session.execute(
        insert(StepGenerationRequest)
        .values(user_id=user_id, **values)
        .on_conflict_do_update(index_elements=[StepGenerationRequest.user_id], set_=values)
    )
    enqueue_job(run_step_generation, user_id)


@register_periodic_job(RETRY_INTERVAL)
def enqueue_unfinished_generations() -> None:
    is_overdue = StepGenerationRequest.requested_at < get_utc_now() - RETRY_INTERVAL
    statement = select(StepGenerationRequest.user_id).join(User)
    for user_id in db.session.scalars(statement.where(is_overdue, User.deleted_at.is_(None))):
        enqueue_job(run_step_generation, user_id)
    db.session.commit()
