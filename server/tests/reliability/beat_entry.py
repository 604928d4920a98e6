"""The production scheduler, with every interval shortened so that a test can wait for a retry."""

from markwell.worker import celery

INTERVAL_SECONDS = 2

for entry in celery.conf.beat_schedule.values():
    entry["schedule"] = INTERVAL_SECONDS
