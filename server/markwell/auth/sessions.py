"""Session rows, and the tokens that name them. The row decides expiry and revocation."""

from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy import bindparam, delete, select, update

from markwell.auth.lookup import is_user_deleted
from markwell.auth.models import Role, User, UserSession
from markwell.auth.principal import Principal
from markwell.clock import get_utc_now
from markwell.database import db
from markwell.errors import ApiError
from markwell.memberships.models import Membership
from markwell.profiles.models import Profile
from markwell.settings import get_settings

TOKEN_ALGORITHM = "HS256"
TOKEN_AUDIENCE = "markwell"
SESSION_LIFETIMES = {Role.MEMBER: timedelta(days=30), Role.CLINICIAN: timedelta(hours=12)}
RENEWAL_INTERVAL = timedelta(days=1)

# The columns are in the order of `Principal`'s fields.
_SELECT_PRINCIPAL = (
    select(
        User.id,
        UserSession.id,
        UserSession.expires_at,
        User.role,
        User.email,
        Profile.first_name,
        Profile.time_zone,
        Profile.onboarding_complete,
        Profile.dob,
        Profile.sex_at_birth,
        Profile.pregnancy_status,
        Profile.unit_system,
        Profile.lab_unit_system,
        Membership.status,
        Membership.period_end,
    )
    .join_from(UserSession, User)
    .join(Profile, Profile.user_id == User.id)
    .outerjoin(Membership, Membership.user_id == User.id)
    .where(UserSession.id == bindparam("session_id"), User.deleted_at.is_(None))
)


class InvalidSessionError(ApiError):
    def __init__(
        self,
        code: str = "unauthorized",
        message: str = "The session token is missing, invalid or expired.",
    ) -> None:
        super().__init__(401, code, message)


def create_session(user: User) -> str:
    """Add a session row to the transaction and return its token."""
    now = get_utc_now()
    session = UserSession(user_id=user.id, expires_at=now + SESSION_LIFETIMES[user.role])
    db.session.add(session)
    db.session.flush()
    claims = {"sub": str(user.id), "role": user.role, "sid": str(session.id), "aud": TOKEN_AUDIENCE}
    return jwt.encode(claims, _get_signing_key(), TOKEN_ALGORITHM)


def authenticate_token(token: str) -> Principal:
    """Return the token's user in one query, or raise `InvalidSessionError`."""
    user_id, session_id = _read_token_ids(token)
    row = db.session.connection().execute(_SELECT_PRINCIPAL, {"session_id": session_id}).first()
    if row is None:
        if is_user_deleted(user_id):
            raise InvalidSessionError("account_deleted", "The token's account has been deleted.")
        raise InvalidSessionError
    principal = Principal._make(row)
    remaining_time = principal.session_expires_at - get_utc_now()
    if remaining_time <= timedelta(0):
        raise InvalidSessionError
    if principal.role is Role.MEMBER:
        _renew_member_session(principal.session_id, remaining_time)
    return principal


def end_session(session_id: UUID) -> None:
    db.session.execute(delete(UserSession).where(UserSession.id == session_id))
    db.session.commit()


def revoke_user_sessions(user_id: UUID) -> None:
    """Delete all of the user's sessions in the caller's transaction."""
    db.session.execute(delete(UserSession).where(UserSession.user_id == user_id))


def _get_signing_key() -> jwt.Key:
    return jwt.Key.from_secret(get_settings().secret_key.get_secret_value(), TOKEN_ALGORITHM)


def _read_token_ids(token: str) -> tuple[UUID, UUID]:
    """Return the user id and the session id."""
    try:
        claims = jwt.decode(token, _get_signing_key(), [TOKEN_ALGORITHM], audience=TOKEN_AUDIENCE)
    except jwt.InvalidTokenError as error:
        raise InvalidSessionError from error
    return UUID(claims["sub"]), UUID(claims["sid"])


def _renew_member_session(session_id: UUID, remaining_time: timedelta) -> None:
    """Extend the session at most once per `RENEWAL_INTERVAL`, so that reads rarely write."""
    lifetime = SESSION_LIFETIMES[Role.MEMBER]
    if remaining_time < lifetime - RENEWAL_INTERVAL:
        renewal = update(UserSession).where(UserSession.id == session_id)
        db.session.execute(renewal.values(expires_at=get_utc_now() + lifetime))
        db.session.commit()
