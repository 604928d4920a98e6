"""The documented backup procedure, and the log output of real processes."""

import shutil
import socket
import subprocess
from uuid import uuid4

import httpx
import pytest

from tests.reliability.members import create_http_client
from tests.reliability.processes import find_postgres_tool, wait_until

pytestmark = pytest.mark.reliability


def run_postgres_tool(name, *arguments):
    subprocess.run([find_postgres_tool(name), *arguments], check=True)


def test_restored_backup_serves_the_same_records_and_files(deployment, member, tmp_path):
    member.deliver_report(deployment).raise_for_status()
    member.save_log_entry(uuid4()).raise_for_status()
    export_id = member.http.post("/export").json()["latest"]["id"]
    wait_until(lambda: "export_ready" in member.list_notification_kinds())
    dump_path, storage_path = tmp_path / "markwell.dump", tmp_path / "storage"

    database_url = deployment.environment["DATABASE_URL"]
    run_postgres_tool("pg_dump", "--format=custom", f"--file={dump_path}", database_url)
    shutil.copytree(deployment.environment["STORAGE_URL"], storage_path)
    restored_url = deployment.postgres.create_database("restored")
    restore_options = ("--no-owner", "--single-transaction", f"--dbname={restored_url}")
    run_postgres_tool("pg_restore", *restore_options, dump_path)
    variables = {"DATABASE_URL": restored_url, "STORAGE_URL": str(storage_path)}
    deployment.run_command("flask", "--app", "markwell", "db", "upgrade", **variables)

    restored = create_http_client(deployment.start_web_server(**variables), member.token)
    for path in ("/profile", "/results/markers/ferritin", "/logs", f"/export/{export_id}/file"):
        assert restored.get(path).raise_for_status().content == member.http.get(path).content


def test_every_process_logs_json_without_health_data(deployment, member):
    url = httpx.URL(deployment.web_urls[0])
    member.connect_socket(str(url))
    member.deliver_report(deployment)
    member.fetch_json("/results/markers/ferritin")
    member.send_message("Should I stop my metformin?")
    with socket.create_connection((url.host, url.port)) as connection:
        connection.sendall(b"GET /results/markers/ferritin\r\n\r\n")
        connection.recv(1024)
    wait_until(lambda: "next_steps_ready" in member.list_notification_kinds())

    entries = deployment.read_log_entries()

    logged_messages = {entry["message"] for entry in entries if "requestId" in entry}
    assert logged_messages >= {"request", "socket event", "job"}
    for private_text in ("ferritin", "metformin", "levothyroxine", "@example.com", member.token):
        assert private_text.lower() not in str(entries).lower()
