"""The files of a release."""

import shutil
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parents[2]


def copy_release(directory):
    """Copy what a release needs, which excludes `dev/` and `tests/`."""
    for name in ("markwell", "migrations"):
        shutil.copytree(SERVER_DIRECTORY / name, directory / name)
    shutil.copy(SERVER_DIRECTORY / "gunicorn.conf.py", directory)
