"""Sign-in, sign-out and the signed-in account."""

from apiflask import APIBlueprint
from flask import request

from markwell.auth import email_codes, identities, sessions, users
from markwell.auth.access import get_principal, user_auth
from markwell.auth.commands import grant_clinician_role, revoke_clinician_role
from markwell.auth.schemas import Account, CodeRequest, CodeVerification, OAuthSignIn, SessionGrant

blueprint = APIBlueprint("auth", __name__, cli_group="auth")
blueprint.cli.add_command(grant_clinician_role)
blueprint.cli.add_command(revoke_clinician_role)


@blueprint.post("/auth/code/request")
@blueprint.input(CodeRequest, arg_name="body")
@blueprint.output({}, status_code=204)
@blueprint.doc(responses=[429, 503])
def request_code(body: CodeRequest) -> str:
    """Email a six-digit sign-in code."""
    email_codes.send_code(body.email, request.remote_addr or "")
    return ""


@blueprint.post("/auth/code/verify")
@blueprint.input(CodeVerification, arg_name="body")
@blueprint.output(SessionGrant)
def verify_code(body: CodeVerification) -> SessionGrant:
    """Exchange an emailed code for a session."""
    return email_codes.verify_code(body.email, body.code)


@blueprint.post("/auth/oauth")
@blueprint.input(OAuthSignIn, arg_name="body")
@blueprint.output(SessionGrant)
@blueprint.doc(responses=[503])
def sign_in_with_provider(body: OAuthSignIn) -> SessionGrant:
    """Exchange an Apple or Google identity token for a session."""
    return identities.sign_in_with_provider(body)


@blueprint.post("/auth/logout")
@blueprint.auth_required(user_auth)
@blueprint.output({}, status_code=204)
def sign_out() -> str:
    """End the current session."""
    sessions.end_session(get_principal().session_id)
    return ""


@blueprint.get("/account")
@blueprint.auth_required(user_auth)
@blueprint.output(Account)
def get_account() -> Account:
    """Get the signed-in user's role, preferences and membership status."""
    return users.describe_account(get_principal())
