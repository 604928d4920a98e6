"""The production entry for Celery: `celery --app markwell.worker worker` and `beat`."""

from celery.signals import setup_logging

from markwell import create_app
from markwell.operations.json_logging import configure_logging

configure_logging()
# Celery replaces the logging configuration unless this signal has a receiver.
setup_logging.connect(lambda **_arguments: None, weak=False)
celery = create_app().extensions["celery"]
