"""Reads the vocabularies in `data/`."""

from functools import cache
from pathlib import Path
from typing import Any

import yaml

DATA_DIRECTORY = Path(__file__).parent / "data"


@cache
def load_words(file_name: str) -> frozenset[str]:
    """Return the whitespace-separated words of a file, without its "#" comment lines."""
    lines = (DATA_DIRECTORY / file_name).read_text(encoding="utf-8").splitlines()
    return frozenset(word for line in lines if not line.startswith("#") for word in line.split())


@cache
def load_yaml(file_name: str) -> dict[str, Any]:
    # The base loader keeps "no", "on" and "off" as strings.
    document: dict[str, Any] = yaml.load(
        (DATA_DIRECTORY / file_name).read_text(encoding="utf-8"), Loader=yaml.CBaseLoader
    )
    return document
