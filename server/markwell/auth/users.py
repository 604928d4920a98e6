"""Creation of users, and their roles."""

from sqlalchemy import select

from markwell.auth.models import Role, User
from markwell.auth.principal import Principal
from markwell.auth.schemas import Account, MembershipSummary, SessionGrant
from markwell.auth.sessions import create_session, revoke_user_sessions
from markwell.database import acquire_lock, db
from markwell.errors import ApiError
from markwell.memberships.access import get_effective_status
from markwell.profiles.models import Profile


def get_or_create_user(email: str) -> User:
    """Return the user with the normalized address `email`, added to the transaction if new."""
    acquire_lock(f"user:{email}")
    user = db.session.scalar(select(User).where(User.email == email))
    if user is None:
        user = User(email=email)
        db.session.add(user)
        db.session.flush()
        db.session.add(Profile(user_id=user.id))
        db.session.flush()
    return user


def sign_in_user(user: User) -> SessionGrant:
    grant = SessionGrant(
        token=create_session(user),
        user_id=user.id,
        role=user.role,
        onboarding_complete=db.session.get_one(Profile, user.id).onboarding_complete,
    )
    db.session.commit()
    return grant


def set_user_role(email: str, role: Role) -> None:
    """Change the role and end the user's sessions, whose lifetime depends on it."""
    user = get_or_create_user(email)
    if role is Role.MEMBER and user.role is not Role.CLINICIAN:
        raise ApiError(409, "not_clinician", f"No clinician has the address {email}.")
    if role is Role.CLINICIAN and db.session.get_one(Profile, user.id).onboarding_complete:
        message = f"{email} is a member's address. A clinician needs a separate account."
        raise ApiError(409, "member_account", message)
    user.role = role
    revoke_user_sessions(user.id)
    db.session.commit()


def describe_account(principal: Principal) -> Account:
    status = get_effective_status(
        principal.membership_status, principal.period_end, principal.today
    )
    membership = MembershipSummary(
        status=status, period_end=principal.period_end, has_access=principal.has_access
    )
    return Account.model_validate({**principal._asdict(), "membership": membership})
