"""The feature has no HTTP routes; its blueprint registers the operator commands."""

from markwell.safety.commands import blueprint

__all__ = ["blueprint"]
