"""Helpers that run code at a later time."""

from datetime import timedelta

import time_machine

from markwell.clock import get_utc_now


def travel_forward(**duration):
    return time_machine.travel(get_utc_now() + timedelta(**duration))


def run_periodic_job(app, job, **delay):
    """Run `job` and the jobs that it enqueues, `delay` from now."""
    with travel_forward(**delay):
        with app.app_context():
            job()
        app.extensions["services"].job_queue.run_jobs(app)
