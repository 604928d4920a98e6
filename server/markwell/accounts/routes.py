"""Account deletion."""

from apiflask import APIBlueprint

from markwell.accounts import service
from markwell.accounts.commands import delete_accounts
from markwell.accounts.schemas import DeletionRequest
from markwell.auth.access import account_auth, get_principal

blueprint = APIBlueprint("accounts", __name__, url_prefix="/account", cli_group="accounts")
blueprint.cli.add_command(delete_accounts)


@blueprint.post("/deletion")
@blueprint.auth_required(account_auth)
@blueprint.input(DeletionRequest, arg_name="_body")
@blueprint.output({}, status_code=204)
def delete_account(_body: DeletionRequest) -> str:
    """Close the account and end all of its sessions. A job erases its data."""
    service.delete_account(get_principal().user_id)
    return ""
