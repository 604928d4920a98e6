"""Creation and removal of databases on the PostgreSQL server that a URL names."""

from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql
from sqlalchemy import make_url


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def create_missing_database(database_url: str) -> None:
    with _connect_to_server(database_url) as (connection, name):
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    with _connect_to_server(database_url) as (connection, name):
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(name)))


@contextmanager
def _connect_to_server(database_url: str) -> Iterator[tuple[psycopg.Connection, str]]:
    url = make_url(database_url)
    server_url = url.set(drivername="postgresql", database="postgres")
    try:
        connection = psycopg.connect(
            server_url.render_as_string(hide_password=False), autocommit=True, connect_timeout=5
        )
    except psycopg.OperationalError as error:
        raise SystemExit(
            f"Cannot connect to PostgreSQL at DATABASE_URL={url}\n"
            "Start PostgreSQL, or set DATABASE_URL in the environment or in .env."
        ) from error
    with connection:
        yield connection, str(url.database)
