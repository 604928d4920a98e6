"""The development entry: the real app, with stand-ins for outside services."""

from dev.application import create_app

__all__ = ["create_app"]
