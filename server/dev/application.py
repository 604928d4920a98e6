"""The development app: the product, its stand-ins and the routes that browser tests use."""

from flask import Flask
from werkzeug.middleware.dispatcher import DispatcherMiddleware

import markwell
from dev.environment import read_dev_settings
from dev.routes import blueprint
from dev.services import StandIns, build_dev_services
from dev.stand_ins.lab import STEP_SECONDS, connect_lab_webhooks
from dev.stand_ins.mail import MailStandIn


def create_app() -> Flask:
    settings = read_dev_settings()
    stand_ins = StandIns(mail=MailStandIn())
    app = markwell.create_app(settings, build_dev_services(settings, stand_ins))
    app.extensions["stand_ins"] = stand_ins
    app.register_blueprint(blueprint)
    connect_lab_webhooks(stand_ins.lab, app, STEP_SECONDS)

    mounts = {
        f"/dev/{name}": stand_in
        for name, stand_in in vars(stand_ins).items()
        if isinstance(stand_in, Flask)
    }
    app.wsgi_app = DispatcherMiddleware(app.wsgi_app, dict(mounts))  # type: ignore[method-assign]
    return app
