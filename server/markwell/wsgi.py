"""The production entry for the API. `gunicorn.conf.py` names it."""

from markwell import create_app
from markwell.operations.json_logging import configure_logging

configure_logging()
app = create_app()
