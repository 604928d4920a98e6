"""Bodies of the sign-in routes."""

from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from markwell.auth.models import IdentityProvider, Role
from markwell.memberships.models import MembershipStatus
from markwell.profiles.choices import LabUnitSystem, UnitSystem
from markwell.schemas import ApiModel, RequestModel


def _normalize_email(email: str) -> str:
    # The mailer encodes an international domain, but does not use the SMTPUTF8 extension.
    if not email.rpartition("@")[0].isascii():
        raise ValueError("Must have only ASCII characters before the @-sign")
    return email.lower()


Email = Annotated[EmailStr, Field(max_length=254), AfterValidator(_normalize_email)]


class CodeRequest(RequestModel):
    email: Email


class CodeVerification(RequestModel):
    email: Email
    code: str = Field(pattern=r"^[0-9]{6}$")


class OAuthSignIn(RequestModel):
    provider: IdentityProvider
    identity_token: str = Field(min_length=1, max_length=8000)
    nonce: str | None = Field(default=None, max_length=200, description="Required for Apple.")
    authorization_code: str | None = Field(
        default=None, max_length=1000, description="Required for Apple."
    )


class SessionGrant(ApiModel):
    token: str
    user_id: UUID
    role: Role
    onboarding_complete: bool


class MembershipSummary(ApiModel):
    status: MembershipStatus
    period_end: date | None
    has_access: bool


class Account(ApiModel):
    user_id: UUID
    role: Role
    email: str
    first_name: str | None
    time_zone: str
    onboarding_complete: bool
    unit_system: UnitSystem
    lab_unit_system: LabUnitSystem
    membership: MembershipSummary
