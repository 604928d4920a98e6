"""Recovery of answers that a crash left pending."""

from datetime import timedelta

from markwell.advisor import service
from markwell.jobs import register_periodic_job


@register_periodic_job(timedelta(minutes=1))
def finish_abandoned_answers() -> None:
    service.finish_abandoned_answers()
