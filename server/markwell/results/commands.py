"""Operator commands for results."""

import click
from flask.cli import with_appcontext
from sqlalchemy import select

from markwell.database import db
from markwell.results.models import LabReport
from markwell.results.recomputation import reinterpret_results


@click.command("rebuild")
@with_appcontext
def rebuild_results() -> None:
    """Interpret all stored results again. Run after the catalogue or a draw's schema changes."""
    user_ids = db.session.scalars(select(LabReport.user_id).distinct()).all()
    for user_id in user_ids:
        reinterpret_results(user_id)
        db.session.commit()
    click.echo(f"Members rebuilt: {len(user_ids)}")
