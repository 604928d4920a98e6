"""The operator command for account deletion."""

from uuid import UUID

import click
from flask.cli import with_appcontext

from markwell.accounts.service import delete_account
from markwell.auth.models import Role, User
from markwell.database import db


@click.command("delete")
@click.argument("user_ids", nargs=-1, required=True, type=click.UUID)
@with_appcontext
def delete_accounts(user_ids: tuple[UUID, ...]) -> None:
    """Delete the members with USER_IDS, such as those that a restored backup brought back."""
    for user_id in user_ids:
        user = db.session.get(User, user_id)
        if user is None or user.role is not Role.MEMBER:
            click.echo(f"{user_id}: no such member")
        else:
            delete_account(user_id)
            click.echo(f"{user_id}: deleted")
