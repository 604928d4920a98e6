"""Sign-in with a single-use code that is sent by email."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import ColumnElement, delete, func, select

from markwell.auth.models import SignInCode
from markwell.auth.schemas import SessionGrant
from markwell.auth.users import get_or_create_user, sign_in_user
from markwell.clock import get_utc_now
from markwell.database import acquire_lock, db
from markwell.errors import ApiError
from markwell.integrations.errors import ServiceUnavailableError
from markwell.services import get_services
from markwell.settings import get_settings

CODE_LIFETIME = timedelta(minutes=10)
RATE_LIMIT_WINDOW = timedelta(hours=1)
MAX_ATTEMPTS = 5

MAIL_SUBJECT = "Your Markwell sign-in code"
MAIL_BODY = (
    "Your Markwell code is {code}\n\n"
    "It works once, for the next 10 minutes. If you didn't ask for it, you can ignore this email.\n"
)


def send_code(email: str, client_address: str) -> None:
    """Email a new code, which replaces earlier ones. No account is read, so none is revealed."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    row = SignInCode(
        email_digest=_compute_digest(email),
        address_digest=_compute_digest(client_address),
        code_digest=_compute_digest(f"{email}:{code}"),
    )
    _enforce_rate_limits(row)
    db.session.add(row)
    db.session.commit()
    try:
        get_services().mailer.send_mail(email, MAIL_SUBJECT, MAIL_BODY.format(code=code))
    except ServiceUnavailableError:
        # An undelivered code must not replace a delivered one or use up the rate limit.
        # One that was guessed at stays, or an outage would allow unlimited guesses.
        is_unattempted = (SignInCode.id == row.id) & (SignInCode.attempt_count == 0)
        db.session.execute(delete(SignInCode).where(is_unattempted))
        db.session.commit()
        raise


def verify_code(email: str, code: str) -> SessionGrant:
    row = db.session.scalar(
        select(SignInCode)
        .where(SignInCode.email_digest == _compute_digest(email))
        .order_by(SignInCode.created_at.desc())
        .limit(1)
        .with_for_update()
    )
    if row is None or not _is_usable(row):
        raise ApiError(422, "code_expired", "No usable code exists for email. Request a new one.")
    row.attempt_count += 1
    if not hmac.compare_digest(row.code_digest, _compute_digest(f"{email}:{code}")):
        db.session.commit()
        details = {"remainingAttempts": MAX_ATTEMPTS - row.attempt_count}
        raise ApiError(422, "code_incorrect", "code does not match the emailed code.", details)
    row.is_used = True
    return sign_in_user(get_or_create_user(email))


def _is_usable(row: SignInCode) -> bool:
    is_fresh = get_utc_now() - row.created_at < CODE_LIFETIME
    return is_fresh and not row.is_used and row.attempt_count < MAX_ATTEMPTS


def _enforce_rate_limits(row: SignInCode) -> None:
    settings = get_settings()
    acquire_lock(f"code-address:{row.address_digest}")
    acquire_lock(f"code-email:{row.email_digest}")
    email_count = _count_recent_codes(SignInCode.email_digest == row.email_digest)
    address_count = _count_recent_codes(SignInCode.address_digest == row.address_digest)
    if (
        email_count >= settings.hourly_codes_per_email
        or address_count >= settings.hourly_codes_per_address
    ):
        raise ApiError(429, "rate_limited", "Too many codes were requested in the last hour.")


def _count_recent_codes(condition: ColumnElement[bool]) -> int:
    is_recent = SignInCode.created_at > get_utc_now() - RATE_LIMIT_WINDOW
    return db.session.execute(select(func.count()).where(condition, is_recent)).scalar_one()


def _compute_digest(value: str) -> str:
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.digest(key, value.encode(), "sha256").hex()
