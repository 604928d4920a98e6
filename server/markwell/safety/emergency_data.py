"""Reads the files of `data/emergency/`."""

from functools import cache
from typing import Any

from markwell.safety.data_files import DATA_DIRECTORY, load_yaml

_DIRECTORY_NAME = "emergency"


def load_emergency_file(name: str) -> dict[str, Any]:
    return load_yaml(f"{_DIRECTORY_NAME}/{name}.yaml")


@cache
def load_emergency_directory(name: str) -> dict[str, Any]:
    """Return the top-level entries of every file in the directory."""
    paths = sorted((DATA_DIRECTORY / _DIRECTORY_NAME / name).glob("*.yaml"))
    return {
        key: value
        for path in paths
        for key, value in load_emergency_file(f"{name}/{path.stem}").items()
    }


@cache
def load_term(name: str) -> frozenset[str]:
    return frozenset(load_emergency_directory("terms")[name].split())
