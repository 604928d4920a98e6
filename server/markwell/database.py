"""The declarative base, the session and transaction helpers."""

import enum
import logging
from collections.abc import Callable
from contextlib import suppress
from datetime import datetime
from pathlib import Path
from typing import Annotated, Any
from uuid import UUID, uuid4

from flask import Flask, Response, request
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import DateTime, Enum, ForeignKey, MetaData, Text, bindparam, event, func, select
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import DeclarativeBase, Session, SessionTransaction, mapped_column

from markwell.clock import get_utc_now
from markwell.settings import Settings

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"

logger = logging.getLogger(__name__)

PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
UserId = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]
CreatedAt = Annotated[datetime, mapped_column(default=get_utc_now)]

_ACQUIRE_LOCK = select(func.pg_advisory_xact_lock(func.hashtextextended(bindparam("name"), 0)))


class Model(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: Text,
        datetime: DateTime(timezone=True),
        list[str]: ARRAY(Text),
        dict[str, Any]: JSONB(none_as_null=True),
        list[dict[str, Any]]: JSONB(none_as_null=True),
        enum.Enum: Enum(
            enum.Enum,
            native_enum=False,
            length=40,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


db = SQLAlchemy(metadata=Model.metadata, session_options={"expire_on_commit": False})


def init_database(app: Flask, settings: Settings) -> None:
    app.config["SQLALCHEMY_DATABASE_URI"] = settings.database_url
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "pool_size": settings.database_pool_size,
        "pool_pre_ping": True,
        # Keeps health values out of exception messages, and so out of logs.
        "hide_parameters": True,
        "connect_args": {"options": "-c timezone=UTC", "connect_timeout": 5},
    }
    db.init_app(app)
    app.after_request(_commit_successful_read)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))


def _commit_successful_read(response: Response) -> Response:
    """psycopg discards its prepared statements on a rollback, so reads would be planned anew."""
    if request.method == "GET" and response.status_code == 200:
        # The data is already read, so a lost connection must not fail the request.
        with suppress(OperationalError):
            db.session.commit()
    return response


def acquire_lock(name: str) -> None:
    """Block until no other transaction holds `name`. The lock ends with this transaction."""
    db.session.execute(_ACQUIRE_LOCK, {"name": name})


def run_after_commit(callback: Callable[[], object]) -> None:
    """Run `callback`, which must not use the session, once the current transaction commits."""
    db.session.connection()  # Begins the transaction, whose rollback discards the callback.
    db.session.info.setdefault("commit_callbacks", []).append(callback)


@event.listens_for(Session, "after_commit")
def _run_commit_callbacks(session: Session) -> None:
    if session.in_nested_transaction():
        return
    for callback in session.info.pop("commit_callbacks", ()):
        try:
            callback()
        except Exception:
            # The data is committed, so a broker outage must not fail the request.
            logger.exception("A commit callback failed.")


@event.listens_for(Session, "after_transaction_end")
def _discard_commit_callbacks(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop("commit_callbacks", None)
