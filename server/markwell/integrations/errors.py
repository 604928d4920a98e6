"""The failure that all integrations share."""


class ServiceUnavailableError(Exception):
    """An outside service timed out or failed. Uncaught in a route, it gives a 503."""
