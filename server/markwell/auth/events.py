"""Authentication of Socket.IO connections and events."""

from flask import session
from flask_socketio import ConnectionRefusedError as SocketRefusedError
from flask_socketio import join_room

from markwell.auth.principal import Principal
from markwell.auth.sessions import InvalidSessionError, authenticate_token
from markwell.database import db
from markwell.realtime import socketio


def authenticate_socket() -> Principal:
    """Check the connection's session row again. Every event handler calls this first."""
    return authenticate_token(session["token"])


def accept_connection(auth: object = None) -> None:
    """Admit a client that connects with `auth: {token}`."""
    session["token"] = str(auth.get("token")) if isinstance(auth, dict) else ""
    try:
        principal = authenticate_socket()
    except InvalidSessionError as error:
        raise SocketRefusedError(error.body.code) from error
    join_room(str(principal.session_id))
    # A rollback would discard the database connection's prepared statements.
    db.session.commit()


socketio.on_event("connect", accept_connection)
