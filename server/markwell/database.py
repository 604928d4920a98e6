"""The declarative base, the session and transaction helpers."""

import enum
import logging
from collections.abc import Callable, Sequence
from contextlib import suppress
from datetime import datetime
from pathlib import Path
from typing import Annotated, Any
from uuid import UUID, uuid4

from flask import Flask, Response, current_app, request
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import (
    DateTime,
    Enum,
    Executable,
    ForeignKey,
    MetaData,
    Row,
    Text,
    bindparam,
    event,
    func,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.orm import DeclarativeBase, Session, SessionTransaction, mapped_column

from markwell.clock import get_utc_now
from markwell.fair_semaphore import FairSemaphore
from markwell.settings import Settings, get_settings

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
        "max_overflow": 0,
        "pool_pre_ping": True,
        # Keeps health values out of exception messages, and so out of logs.
        "hide_parameters": True,
        "connect_args": {
            "options": "-c timezone=UTC",
            "connect_timeout": 5,
            # After a failover, the old server may never close its connections.
            "keepalives_idle": 10,
            "keepalives_interval": 5,
            "tcp_user_timeout": 30_000,
        },
    }
    app.extensions["transaction_semaphore"] = FairSemaphore(settings.database_pool_size)
    db.init_app(app)
    app.after_request(_commit_successful_read)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))


def _commit_successful_read(response: Response) -> Response:
    """psycopg discards its prepared statements on a rollback, so reads would be planned anew."""
    if request.method == "GET" and response.status_code == 200 and db.session().in_transaction():
        # The data is already read, so a lost connection must not fail the request.
        with suppress(OperationalError):
            db.session.commit()
    return response


def read_without_transaction() -> None:
    """A `before_request` hook that saves BEGIN and COMMIT, two round trips, on a GET request.

    Only for a blueprint whose GET routes take no lock. Under READ COMMITTED they read the same.
    """
    if request.method == "GET":
        db.session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})


def read_rows(statement: Executable, **parameters: object) -> Sequence[Row[*tuple[Any, ...]]]:
    """Run a select of columns past the ORM, and so without flushing pending entities."""
    return db.session.connection().execute(statement, parameters).all()


def acquire_lock(name: str) -> None:
    """Block until no other transaction holds `name`. The lock ends with this transaction."""
    db.session.execute(_ACQUIRE_LOCK, {"name": name})


def release_connection() -> None:
    """End a transaction that has only read, so that slow work after it holds no connection."""
    db.session.commit()


def run_after_commit(callback: Callable[[], object]) -> None:
    """Run `callback`, which must not use the session, once the current transaction commits."""
    db.session.connection()  # Begins the transaction, whose rollback discards the callback.
    db.session.info.setdefault("commit_callbacks", []).append(callback)


@event.listens_for(db.session, "after_transaction_create")
def _wait_for_connection(session: Session, transaction: SessionTransaction) -> None:
    """Queue transactions in order. In a burst, SQLAlchemy's pool starves its oldest waiters."""
    if transaction.parent is None:
        semaphore = current_app.extensions["transaction_semaphore"]
        if not semaphore.acquire(get_settings().database_wait_seconds):
            raise PoolTimeoutError("No connection became free within DATABASE_WAIT_SECONDS.")
        session.info["held_semaphore"] = semaphore


@event.listens_for(db.session, "after_commit")
def _record_commit(session: Session) -> None:
    if not session.in_nested_transaction():
        session.info["is_committed"] = True


@event.listens_for(db.session, "after_transaction_end")
def _finish_transaction(session: Session, transaction: SessionTransaction) -> None:
    """The connection is back in the pool by now, so a slow broker does not hold it."""
    if transaction.parent is not None:
        return
    if semaphore := session.info.pop("held_semaphore", None):
        semaphore.release()
    callbacks = session.info.pop("commit_callbacks", ())
    if session.info.pop("is_committed", False):
        for callback in callbacks:
            _run_commit_callback(callback)


def _run_commit_callback(callback: Callable[[], object]) -> None:
    try:
        callback()
    except Exception:
        # The data is committed, so a broker outage must not fail the request.
        logger.exception("A commit callback failed.")
