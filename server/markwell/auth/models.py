"""Users and the ways they sign in."""

from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from markwell.database import CreatedAt, Model, PrimaryKey, UserId


class Role(StrEnum):
    MEMBER = "member"
    CLINICIAN = "clinician"


class IdentityProvider(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class User(Model):
    __tablename__ = "users"

    id: Mapped[PrimaryKey]
    role: Mapped[Role] = mapped_column(default=Role.MEMBER)
    # Deletion clears the address, which frees it for a new account.
    email: Mapped[str | None] = mapped_column(unique=True)
    created_at: Mapped[CreatedAt]
    deleted_at: Mapped[datetime | None]


class UserSession(Model):
    __tablename__ = "user_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    created_at: Mapped[CreatedAt]
    expires_at: Mapped[datetime]


class Identity(Model):
    __tablename__ = "identities"
    __table_args__ = (Index(None, "provider", "subject", unique=True),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    provider: Mapped[IdentityProvider]
    # Deletion clears the subject, and keeps the refresh token until the erase job revokes it.
    subject: Mapped[str | None]
    encrypted_refresh_token: Mapped[str | None]


class SignInCode(Model):
    """An emailed code. The row holds keyed digests only, so it identifies nobody."""

    __tablename__ = "sign_in_codes"

    id: Mapped[PrimaryKey]
    email_digest: Mapped[str] = mapped_column(index=True)
    address_digest: Mapped[str] = mapped_column(index=True)
    code_digest: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    is_used: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt]
