"""The production entries as real processes: two gunicorn servers, two workers and a scheduler."""

import json
import shutil
import subprocess
import sys
from collections import deque
from pathlib import Path

import httpx
import psycopg
import redis
from aiosmtpd.controller import Controller

from dev.production_environment import build_production_environment
from dev.stand_ins.lab import create_lab_stand_in
from dev.stand_ins.language_model import LanguageModelScript, create_language_model_stand_in
from dev.stand_ins.mail import MailStandIn, find_free_port
from dev.stand_ins.wearables.app import build_stand_in_settings, create_wearables_stand_in
from tests.advisor.chat import build_model_reply
from tests.reliability.processes import (
    TIMEOUT_SECONDS,
    PostgresCluster,
    Process,
    StandInServer,
    wait_until,
)
from tests.support.release import copy_release

CELERY_COMMAND = ("celery", "--quiet", "--app")
MODEL_REPLY_COUNT = 1000


def _create_model_stand_in():
    reply = build_model_reply("Ferritin shows how much iron your body has stored.")
    return create_language_model_stand_in(LanguageModelScript(deque([reply] * MODEL_REPLY_COUNT)))


class SmtpServer:
    def __init__(self):
        self.stand_in = MailStandIn()

    def start(self):
        # A controller cannot start twice.
        port = self.stand_in.settings.port
        self._controller = Controller(self.stand_in, hostname="127.0.0.1", port=port)
        self._controller.start()

    def stop(self):
        self._controller.stop()


class RedisServer(Process):
    """Persists nothing, so a restart loses every queued job."""

    def __init__(self, directory):
        port = str(find_free_port())
        self.url = f"redis://127.0.0.1:{port}/0"
        command = ["redis-server", "--bind", "127.0.0.1", "--port", port, "--save", ""]
        super().__init__(command, directory / "redis.txt", cwd=directory)

    def start(self):
        super().start()
        wait_until(redis.Redis.from_url(self.url).ping, [redis.ConnectionError])


class Deployment:
    def __init__(self, directory, exit_stack):
        self.directory = directory
        self._exit_stack = exit_stack
        copy_release(directory)
        shutil.copy(Path(__file__).with_name("beat_entry.py"), directory)
        self._start_dependencies()
        self.environment = build_production_environment(directory) | self._build_variables()
        self.run_command("flask", "--app", "markwell", "db", "upgrade")

        worker_command = (*CELERY_COMMAND, "markwell.worker", "worker", "--concurrency=1")
        self.workers = [
            self._start_module(f"worker-{index}", *worker_command, f"--hostname={index}@test")
            for index in range(2)
        ]
        self._start_module("beat", *CELERY_COMMAND, "beat_entry", "beat")
        self.web_urls = [self.start_web_server() for _ in range(2)]

    def start_web_server(self, **variables):
        """Start gunicorn with one process, and return its URL once it is ready."""
        port = find_free_port()
        self._start_module(f"web-{port}", "gunicorn", f"--bind=127.0.0.1:{port}", **variables)
        url = f"http://127.0.0.1:{port}"
        wait_until(lambda: httpx.get(f"{url}/ready", trust_env=False).is_success, [httpx.HTTPError])
        return url

    def run_command(self, *arguments, **variables):
        subprocess.run(
            [sys.executable, "-m", *arguments],
            cwd=self.directory,
            env=self.environment | variables,
            timeout=TIMEOUT_SECONDS,
            check=True,
        )

    def connect_database(self):
        return psycopg.connect(self.environment["DATABASE_URL"])

    def execute_sql(self, statement, *parameters):
        """Run and commit `statement`, and return the first column of its rows."""
        with self.connect_database() as connection:
            cursor = connection.execute(statement, parameters)
            return [row[0] for row in cursor] if cursor.description else []

    def read_log_entries(self):
        """Parse the output of every Markwell process, except a line that is still being written."""
        texts = [path.read_text() for path in self.directory.glob("*.log")]
        return [json.loads(line) for text in texts for line in text.split("\n")[:-1]]

    def get_member_directory(self, member):
        return Path(self.environment["STORAGE_URL"], "members", str(member.user_id))

    def _start_dependencies(self):
        self.postgres = PostgresCluster()
        self._exit_stack.callback(self.postgres.delete_directory)
        self._start_service(self.postgres)
        self.redis = self._start_service(RedisServer(self.directory))
        self.smtp = self._start_service(SmtpServer())
        self.lab = self._start_service(StandInServer(create_lab_stand_in()))
        self.model = self._start_service(StandInServer(_create_model_stand_in()))
        self.wearables = {
            provider: self._start_service(StandInServer(create_wearables_stand_in()))
            for provider in ("oura", "whoop", "polar")
        }

    def _build_variables(self):
        variables = {
            "DATABASE_URL": self.postgres.create_database("markwell"),
            # These two keep a slow machine from causing a failure.
            "LAB_TIMEOUT_SECONDS": str(TIMEOUT_SECONDS),
            "DATABASE_WAIT_SECONDS": str(TIMEOUT_SECONDS),
            "BROKER_URL": self.redis.url,
            "SOCKET_QUEUE_URL": self.redis.url,
            "SMTP_PORT": str(self.smtp.stand_in.settings.port),
            "SMTP_SECURITY": "none",
            "LAB_FHIR_URL": f"{self.lab.url}/fhir",
            "LLM_BASE_URL": f"{self.model.url}/v1",
        }
        for provider, settings in build_stand_in_settings(mount_url=""):
            for name, value in settings:
                if name.endswith("_url"):
                    url = self.wearables[provider].url + httpx.URL(value).path
                    variables[f"{provider}_{name}".upper()] = url
        return variables

    def _start_module(self, name, *arguments, **variables):
        command = [sys.executable, "-m", *arguments]
        options = {"cwd": self.directory, "env": self.environment | variables}
        return self._start_service(Process(command, self.directory / f"{name}.log", **options))

    def _start_service(self, service):
        self._exit_stack.callback(service.stop)
        service.start()
        return service
