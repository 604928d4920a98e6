"""Operator commands for the clinician role."""

import click
from flask.cli import with_appcontext
from pydantic import TypeAdapter, ValidationError

from markwell.auth.models import Role
from markwell.auth.schemas import Email
from markwell.auth.users import set_user_role
from markwell.errors import ApiError


@click.command("grant-clinician")
@click.argument("email")
@with_appcontext
def grant_clinician_role(email: str) -> None:
    """Give EMAIL the clinician role. A missing account is created."""
    _change_role(email, Role.CLINICIAN)


@click.command("revoke-clinician")
@click.argument("email")
@with_appcontext
def revoke_clinician_role(email: str) -> None:
    """Take the clinician role from EMAIL and end its sessions."""
    _change_role(email, Role.MEMBER)


def _change_role(email: str, role: Role) -> None:
    try:
        set_user_role(TypeAdapter(Email).validate_python(email), role)
    except ValidationError as error:
        raise click.BadParameter(f"{email!r} is not an email address.") from error
    except ApiError as error:
        raise click.ClickException(str(error)) from error
    click.echo(f"{email} has the {role} role.")
