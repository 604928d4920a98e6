"""`python -m dev`: prepares the database, then runs the API and the worker in one process."""

import logging
from threading import Thread

import click
from celery.beat import EmbeddedService
from flask import Flask
from flask_migrate import upgrade
from sqlalchemy import make_url
from werkzeug.serving import make_server

from dev.application import create_app
from dev.databases import create_missing_database
from dev.seed import TEST_LOGINS, seed_test_logins
from markwell.settings import Settings


@click.command()
@click.option("--seed/--no-seed", default=True, help="Create the test logins.")
def run_dev_server(seed: bool) -> None:
    app = create_app()
    settings: Settings = app.extensions["settings"]
    create_missing_database(settings.database_url)
    with app.app_context():
        upgrade()
        if seed:
            seed_test_logins()

    app.extensions["stand_ins"].mail.start_server()
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    server = make_server("127.0.0.1", make_url(settings.public_url).port or 80, app, threaded=True)
    Thread(target=server.serve_forever, daemon=True).start()
    click.echo(f"API: {settings.public_url}")
    if seed:
        click.echo("Test logins (the sign-in code is printed here):")
        for email, (_create_login, description) in TEST_LOGINS.items():
            click.echo(f"  {email:<24}{description}")
    _run_worker(app)


def _run_worker(app: Flask) -> None:
    """Share the API's process, so that jobs reach its sockets and stand-ins without Redis."""
    celery = app.extensions["celery"]
    EmbeddedService(celery, thread=True, scheduler_cls="celery.beat:Scheduler").start()
    celery.Worker(pool="solo", loglevel="WARNING", quiet=True, redirect_stdouts=False).start()


run_dev_server()
