"""Check-ins and the keychain code. They work in every membership status."""

from apiflask import APIBlueprint

from markwell.auth.access import get_principal, member_auth
from markwell.check_ins import history, keychain, service
from markwell.check_ins.schemas import (
    CheckInItem,
    CheckInPage,
    CheckInPageQuery,
    CheckInWrite,
    KeychainCodeState,
)

blueprint = APIBlueprint("check_ins", __name__, url_prefix="/checkins")


@blueprint.get("")
@blueprint.auth_required(member_auth)
@blueprint.input(CheckInPageQuery, location="query", arg_name="query")
@blueprint.output(CheckInPage)
def list_check_ins(query: CheckInPageQuery) -> CheckInPage:
    """List check-ins, newest first."""
    return history.list_check_ins(get_principal().user_id, query)


@blueprint.post("")
@blueprint.auth_required(member_auth)
@blueprint.input(CheckInWrite, arg_name="body")
@blueprint.output(CheckInItem)
def save_check_in(body: CheckInWrite) -> CheckInItem:
    """Create or replace the check-in of a day. Emergency symptoms alert the clinicians."""
    member = get_principal()
    return service.save_check_in(member.user_id, member.today, body)


@blueprint.get("/code")
@blueprint.auth_required(member_auth)
@blueprint.output(KeychainCodeState)
def get_keychain_code() -> KeychainCodeState:
    """Get the member's keychain code, the only one that the app recognises."""
    return keychain.get_code_state(get_principal().user_id)


@blueprint.post("/code")
@blueprint.auth_required(member_auth)
@blueprint.output(KeychainCodeState)
def issue_keychain_code() -> KeychainCodeState:
    """Create a keychain code, or return the existing one."""
    return keychain.issue_code(get_principal().user_id)


@blueprint.delete("/code")
@blueprint.auth_required(member_auth)
@blueprint.output({}, status_code=204)
def revoke_keychain_code() -> str:
    """Revoke the keychain code."""
    keychain.revoke_code(get_principal().user_id)
    return ""
