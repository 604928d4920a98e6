"""Access rules. A route names one in `auth_required`, and the OpenAPI file records it."""

from collections.abc import Callable

from apiflask import HTTPTokenAuth
from flask import g

from markwell.auth.models import Role
from markwell.auth.principal import Principal
from markwell.auth.sessions import authenticate_token
from markwell.errors import ApiError
from markwell.rate_limits import enforce_rate_limit


def get_principal() -> Principal:
    """Return the user that the route's access rule admitted."""
    principal: Principal = g.principal
    return principal


def require_member_role(principal: Principal) -> None:
    _require_role(principal, Role.MEMBER)


def require_clinician_role(principal: Principal) -> None:
    _require_role(principal, Role.CLINICIAN)


def require_onboarding(principal: Principal) -> None:
    if not principal.onboarding_complete:
        raise ApiError(403, "onboarding_required", "The member has not completed onboarding.")


def require_membership(principal: Principal) -> None:
    if not principal.has_access:
        raise ApiError(403, "membership_lapsed", "This action needs a current membership.")


def _require_role(principal: Principal, role: Role) -> None:
    if principal.role is not role:
        raise ApiError(403, "forbidden", f"This action needs the {role} role.")


def _create_rule(
    name: str, description: str, *checks: Callable[[Principal], None]
) -> HTTPTokenAuth:
    def verify_token(token: str) -> Principal:
        g.principal = principal = authenticate_token(token)
        for check in checks:
            check(principal)
        enforce_rate_limit(principal.user_id)
        return principal

    rule = HTTPTokenAuth(security_scheme_name=name, description=description)
    rule.verify_token(verify_token)
    return rule


user_auth = _create_rule("User", "Any signed-in user.")
account_auth = _create_rule("Account", "A member, also during onboarding.", require_member_role)
member_auth = _create_rule(
    "Member", "An onboarded member, also when lapsed.", require_member_role, require_onboarding
)
subscriber_auth = _create_rule(
    "Subscriber",
    "An onboarded member with a current membership.",
    require_member_role,
    require_onboarding,
    require_membership,
)
clinician_auth = _create_rule("Clinician", "A clinician.", require_clinician_role)
