"""Child processes and servers on loopback that a test can stop and start again."""

import os
import shutil
import signal
import subprocess
import tempfile
import time
from contextlib import contextmanager, suppress
from pathlib import Path
from threading import Thread

import psycopg
from werkzeug.serving import make_server

from dev.stand_ins.mail import find_free_port

# Only a failing test waits this long.
TIMEOUT_SECONDS = 90
POLL_SECONDS = 0.1


def wait_until(condition, ignored_errors=()):
    """Return the first truthy result of `condition`."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        with suppress(*ignored_errors):
            if result := condition():
                return result
        time.sleep(POLL_SECONDS)
    raise TimeoutError(f"condition was false for {TIMEOUT_SECONDS} seconds.")


@contextmanager
def simulate_outage(*services):
    for service in services:
        service.stop()
    try:
        yield
    finally:
        for service in services:
            service.start()


class Process:
    """A command in its own process group. Its output is appended to `log_path`."""

    def __init__(self, command, log_path, **options):
        self.log_path = log_path
        self._command = command
        self._options = options
        self._popen = None

    def start(self):
        with self.log_path.open("a") as log:
            self._popen = subprocess.Popen(
                self._command, stdout=log, stderr=log, start_new_session=True, **self._options
            )

    def send_signal(self, signal_number):
        os.killpg(self._popen.pid, signal_number)

    def stop(self):
        """Kill the process and its children, which get no time to clean up."""
        if self._popen and self._popen.returncode is None:
            self.send_signal(signal.SIGKILL)
            self._popen.wait()


class PostgresCluster:
    """A private cluster in a temporary directory. PostgreSQL refuses to run as root."""

    def __init__(self):
        self.port = find_free_port()
        self._user = "nobody" if os.geteuid() == 0 else None
        self._directory = Path(tempfile.mkdtemp(prefix="markwell-postgres-"))
        if self._user:
            shutil.chown(self._directory, self._user)
        self._run_tool("initdb", "--username=markwell", "--auth=trust", "--no-sync", "-E", "UTF8")

    def get_url(self, database_name):
        return f"postgresql://markwell@127.0.0.1:{self.port}/{database_name}"

    def create_database(self, name):
        with psycopg.connect(self.get_url("postgres"), autocommit=True) as connection:
            connection.execute(f"CREATE DATABASE {name}")
        return self.get_url(name)

    def start(self):
        options = f"-h 127.0.0.1 -p {self.port} -k {self._directory} -c max_connections=150"
        self._run_tool("pg_ctl", "start", "--log=server.log", "--options", options)

    def stop(self):
        """Stop without a checkpoint, so that the next start runs crash recovery."""
        self._run_tool("pg_ctl", "stop", "--mode=immediate")

    def delete_directory(self):
        shutil.rmtree(self._directory)

    def _run_tool(self, name, *arguments):
        subprocess.run(
            [find_postgres_tool(name), "--pgdata", self._directory, *arguments],
            user=self._user,
            cwd=self._directory,
            env={"LC_ALL": "C"},
            stdout=subprocess.DEVNULL,
            timeout=TIMEOUT_SECONDS,
            check=True,
        )


def find_postgres_tool(name):
    """Debian keeps the server's tools outside PATH."""
    path = shutil.which(name) or max(Path("/usr/lib/postgresql").glob(f"*/bin/{name}"), default="")
    if not path:
        raise FileNotFoundError(f"PostgreSQL's {name} is not on PATH.")
    return path


class StandInServer:
    """Serves a stand-in app from a thread. It keeps its state and its port across a restart."""

    def __init__(self, app):
        self.app = app
        self._port = find_free_port()
        self.url = f"http://127.0.0.1:{self._port}"

    def start(self):
        self._server = make_server("127.0.0.1", self._port, self.app, threaded=True)
        Thread(target=self._server.serve_forever, daemon=True).start()

    def stop(self):
        self._server.shutdown()
        self._server.server_close()
