"""The application factory."""

from typing import Any

from apiflask import APIFlask
from flask import Response
from flask_mail import Mail
from werkzeug.middleware.proxy_fix import ProxyFix

from markwell.database import init_database
from markwell.errors import register_error_handlers
from markwell.features import load_feature_blueprints
from markwell.jobs import init_jobs
from markwell.json_provider import PydanticJsonProvider
from markwell.operations.request_logging import init_request_logging
from markwell.operations.settings_check import check_settings
from markwell.realtime import init_realtime
from markwell.services import Services, build_services
from markwell.settings import Settings

MAX_REQUEST_BYTES = 1024 * 1024


class _Application(APIFlask):
    def log_exception(self, exc_info: Any) -> None:
        """Leave out the request's path, which Flask logs and which can name a marker."""
        self.logger.error("Unhandled exception.", exc_info=exc_info)


def create_app(settings: Settings | None = None, services: Services | None = None) -> APIFlask:
    """Build the app. Omitted arguments are read from the environment."""
    if settings is None:
        check_settings()
        settings = Settings()
    app = _Application(
        "markwell",
        title="Markwell API",
        version="1.0.0",
        docs_path=None,
        spec_path="",
        static_folder=None,  # type: ignore[arg-type]
    )
    app.spec_processor(_sort_components)
    app.json = PydanticJsonProvider(app)
    app.config.update(OPENAPI_VERSION="3.1.0", MAX_CONTENT_LENGTH=MAX_REQUEST_BYTES)
    app.extensions["settings"] = settings
    app.extensions["services"] = services or build_services(settings)

    init_request_logging(app)
    register_error_handlers(app)
    app.after_request(_add_privacy_headers)
    for blueprint in load_feature_blueprints():
        app.register_blueprint(blueprint)

    Mail(app)
    init_database(app, settings)
    init_jobs(app, settings)
    init_realtime(app, settings)
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=settings.trusted_proxy_count
    )
    return app


def _sort_components(spec: Any) -> Any:
    """APIFlask lists security schemes in an order that differs between runs."""
    for kind, components in spec["components"].items():
        spec["components"][kind] = dict(sorted(components.items()))
    return spec


def _add_privacy_headers(response: Response) -> Response:
    response.headers["Cache-Control"] = "no-store"
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
