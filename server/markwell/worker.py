"""The production entry for Celery: `celery --app markwell.worker worker` and `beat`."""

from markwell import create_app

celery = create_app().extensions["celery"]
