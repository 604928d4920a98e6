import io
import json
import logging

import pytest

from markwell.operations.json_logging import JsonFormatter
from tests.advisor.chat import Chat


@pytest.fixture
def log_stream(caplog):
    caplog.set_level(logging.INFO, "markwell")
    handler = logging.StreamHandler(io.StringIO())
    handler.setFormatter(JsonFormatter())
    logging.root.addHandler(handler)
    yield handler.stream
    logging.root.removeHandler(handler)


def read_entries(log_stream):
    return [json.loads(line) for line in log_stream.getvalue().splitlines()]


def test_log_line_carries_the_responses_request_id(client, log_stream):
    response = client.get("/health")

    (entry,) = read_entries(log_stream)
    assert (entry["route"], entry["status"]) == ("/health", 200)
    assert entry["requestId"] == response.headers["X-Request-Id"]


@pytest.mark.parametrize(("proxy_id", "is_kept"), [("proxy-id-1234", True), ("a b <c>", False)])
def test_only_a_well_formed_proxy_id_is_kept(client, proxy_id, is_kept):
    response = client.get("/health", headers={"X-Request-Id": proxy_id})

    assert (response.headers["X-Request-Id"] == proxy_id) is is_kept


def test_failure_is_logged_without_the_path_or_the_exception_message(
    app, member, log_stream, monkeypatch
):
    def raise_error(**arguments):
        raise ValueError(arguments)

    endpoint, _arguments = app.url_map.bind("").match("/results/markers/ferritin")
    monkeypatch.setitem(app.view_functions, endpoint, raise_error)
    monkeypatch.setitem(app.config, "PROPAGATE_EXCEPTIONS", False)

    response = member.get("/results/markers/ferritin")

    assert response.json["code"] == "internal_server_error"
    assert read_entries(log_stream)[0]["exception"] == "ValueError"
    assert "ferritin" not in log_stream.getvalue()


def test_socket_event_is_logged_with_an_id_and_without_its_text(member, log_stream):
    Chat(member).ask_question("What is ferritin?")

    entries = read_entries(log_stream)
    assert [entry["event"] for entry in entries] == ["connect", "message:send"]
    assert entries[0]["requestId"] != entries[1]["requestId"]
    assert "ferritin" not in log_stream.getvalue()


def test_failed_socket_handler_answers_and_logs_no_message(member, log_stream, monkeypatch):
    def raise_error(_principal, body, _send_delta):
        raise ValueError(body.text)

    monkeypatch.setattr("markwell.advisor.service.send_message", raise_error)

    acknowledgement = Chat(member).send_message("What is ferritin?")

    assert acknowledgement["error"]["code"] == "internal_server_error"
    assert "ValueError" in log_stream.getvalue()
    assert "ferritin" not in log_stream.getvalue()


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        (("Error handling request %s", "/results/markers/ferritin"), "Error handling request %s"),
        (("Invalid request: 'GET /results/markers/ferritin'",), "Invalid request"),
    ],
)
def test_library_error_is_logged_without_its_values(log_stream, arguments, expected_message):
    logging.getLogger("some_library").error(*arguments)

    assert read_entries(log_stream)[0]["message"] == expected_message
