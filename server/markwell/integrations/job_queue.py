"""The hand-off of jobs to the Celery broker."""

from collections.abc import Callable
from typing import Protocol
from uuid import UUID

from flask import current_app

Job = Callable[[UUID], None]


class JobQueue(Protocol):
    def send_job(self, job: Job, record_id: UUID) -> None: ...


class CeleryJobQueue:
    def send_job(self, job: Job, record_id: UUID) -> None:
        current_app.extensions["celery"].tasks[get_task_name(job)].delay(record_id)


def get_task_name(job: Callable[..., None]) -> str:
    return f"{job.__module__}.{job.__name__}"
