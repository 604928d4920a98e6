"""Test clients and recorders."""

from collections import deque
from contextlib import contextmanager

from flask.testing import FlaskClient
from sqlalchemy import event

from markwell.database import db
from markwell.realtime import socketio


class UserClient(FlaskClient):
    """An HTTP client that sends a user's session token."""

    def __init__(self, app, user_id, email, token):
        super().__init__(app, app.response_class, use_cookies=False)
        self.user_id = user_id
        self.email = email
        self.token = token
        self.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"

    def connect_socket(self):
        return socketio.test_client(self.application, auth={"token": self.token})


class RecordingJobQueue:
    def __init__(self):
        self.pending_jobs = deque()

    def send_job(self, job, record_id):
        self.pending_jobs.append((job, record_id))

    def run_jobs(self, app):
        while self.pending_jobs:
            job, record_id = self.pending_jobs.popleft()
            with app.app_context():
                job(record_id)


@contextmanager
def record_queries(app):
    """Yield a list that collects the SQL statements executed inside the block."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    with app.app_context():
        engine = db.engine
    event.listen(engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)
