"""Reads the YAML files that features bundle in their `data/` directories."""

from pathlib import Path
from typing import Any

import yaml


def read_yaml_file(path: Path) -> Any:
    return yaml.load(path.read_bytes(), Loader=yaml.CSafeLoader)
