"""The Markwell server."""

from markwell.application import create_app

__all__ = ["create_app"]
