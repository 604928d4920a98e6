"""Loads each feature package's tables, jobs, socket handlers and routes."""

import pkgutil
from importlib import import_module
from pathlib import Path

from apiflask import APIBlueprint

REGISTERING_MODULES = ("models", "tasks", "events", "subscribers")


def load_feature_blueprints() -> list[APIBlueprint]:
    """Import the modules that register themselves, and return the `routes.blueprint` objects."""
    root = Path(__file__).parent
    blueprints = []
    for package in pkgutil.iter_modules([str(root)]):
        modules = {module.name for module in pkgutil.iter_modules([str(root / package.name)])}
        for name in REGISTERING_MODULES:
            if name in modules:
                import_module(f"markwell.{package.name}.{name}")
        if "routes" in modules:
            blueprints.append(import_module(f"markwell.{package.name}.routes").blueprint)
    return blueprints
