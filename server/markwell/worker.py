"""The production entry for Celery: `celery --app markwell.worker worker` and `beat`."""

from celery.signals import setup_logging

from markwell import create_app
from markwell.operations.json_logging import configure_logging

setup_logging.connect(lambda **_arguments: configure_logging(), weak=False)
celery = create_app().extensions["celery"]
