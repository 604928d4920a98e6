"""Background jobs on Celery.

Work is recorded in a domain row first. A job takes that row's id and is idempotent, and a
periodic job enqueues unfinished rows again, so a crash or a broker outage loses nothing.
"""

import logging
from collections.abc import Callable
from datetime import timedelta
from typing import Any
from uuid import UUID

from celery import Celery
from flask import Flask

from markwell.database import run_after_commit
from markwell.integrations.job_queue import Job, get_task_name
from markwell.services import get_services
from markwell.settings import Settings

# Shorter than an export's lease, so that a stuck attempt ends before the next one starts.
JOB_TIMEOUT = timedelta(minutes=10)
# A request publishes its jobs itself, so an unreachable broker must fail at once.
REDIS_TRANSPORT_OPTIONS = {"max_retries": 0, "socket_connect_timeout": 2, "socket_timeout": 2}

logger = logging.getLogger(__name__)

PeriodicJob = Callable[[], None]

_jobs: list[Job] = []
_intervals_by_job: dict[PeriodicJob, timedelta] = {}


def register_job(job: Job) -> Job:
    """Decorate a function that `enqueue_job` can hand to the worker."""
    _jobs.append(job)
    return job


def register_periodic_job(interval: timedelta) -> Callable[[PeriodicJob], PeriodicJob]:
    def register_function(job: PeriodicJob) -> PeriodicJob:
        _intervals_by_job[job] = interval
        return job

    return register_function


def enqueue_job(job: Job, record_id: UUID) -> None:
    """Send `job` to the worker once the current transaction commits."""
    run_after_commit(lambda: get_services().job_queue.send_job(job, record_id))


def init_jobs(app: Flask, settings: Settings) -> None:
    celery = Celery("markwell", broker=settings.broker_url)
    celery.conf.update(
        task_ignore_result=True,
        task_acks_late=True,
        task_publish_retry=False,
        task_time_limit=JOB_TIMEOUT.total_seconds(),
        worker_prefetch_multiplier=1,
        broker_connection_max_retries=None,
    )
    # The SQLAlchemy transport of development refuses these options.
    if settings.broker_url.startswith("redis"):
        celery.conf.broker_transport_options = REDIS_TRANSPORT_OPTIONS
    for job in _jobs:
        _create_task(celery, app, job)
    for periodic_job, interval in _intervals_by_job.items():
        task = _create_task(celery, app, periodic_job)
        celery.conf.beat_schedule[task.name] = {
            "task": task.name,
            "schedule": interval,
            # Runs that accumulate while no worker is up would each enqueue the same rows.
            "options": {"expires": interval.total_seconds()},
        }
    app.extensions["celery"] = celery


def _create_task(celery: Celery, app: Flask, job: Callable[..., None]) -> Any:
    name = get_task_name(job)

    def run_job(*arguments: UUID) -> None:
        fields = {"job": name, "arguments": [str(argument) for argument in arguments]}
        with app.app_context():
            try:
                job(*arguments)
            except Exception:
                # Celery's own failure log quotes the exception's message, and so member data.
                logger.exception("job failed", extra={"fields": fields})
            else:
                logger.info("job", extra={"fields": fields})

    return celery.task(run_job, name=name, shared=False, lazy=False)
