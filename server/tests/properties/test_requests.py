"""No body, query or path value gives a 500, and no accepted value breaks a later read."""

from dataclasses import replace

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from markwell.advisor.schemas import MessageSend
from tests.advisor.chat import Chat
from tests.properties.strategies import (
    build_schema_strategy,
    json_values,
    malformed_bodies,
    mutate_json,
    scalars,
)
from tests.support.operations import (
    OPERATIONS,
    READ_PATHS,
    ApiRequest,
    build_play_notification,
    build_valid_request,
)

BODY_EXAMPLE_COUNT = 60
PARAMETER_EXAMPLE_COUNT = 30

BODY_OPERATIONS = [
    name for name, item in OPERATIONS.items() if "requestBody" in item or "/webhooks/" in name
]
PARAMETER_OPERATIONS = [name for name, item in OPERATIONS.items() if item.get("parameters")]


def assert_no_server_errors(send_request, requests, example_count):
    @settings(max_examples=example_count)
    @given(requests)
    def check_request(request):
        assert send_request(request).status_code < 500

    check_request()


def build_body_strategy(request):
    """Return the valid `request` with another body or file."""
    if request.file is not None:
        prefixes = st.integers(0, len(request.file)).map(lambda length: request.file[:length])
        files = st.builds(bytes.__add__, prefixes, malformed_bodies)
        return files.map(lambda file: replace(request, file=file))
    bodies = [mutate_json(request.body), json_values | malformed_bodies]
    if content := OPERATIONS[request.operation].get("requestBody", {}).get("content"):
        shaped_bodies = build_schema_strategy(content["application/json"]["schema"])
        # One generated field in a valid body passes the checks that span several fields.
        fields = shaped_bodies.filter(bool).flatmap(lambda body: st.sampled_from([*body.items()]))
        bodies += [shaped_bodies, fields.map(lambda field: request.body | dict([field]))]
    return st.one_of(bodies).map(lambda body: replace(request, body=body))


@st.composite
def replace_parameter(draw, request):
    parameter = draw(st.sampled_from(OPERATIONS[request.operation]["parameters"]))
    value = draw(build_schema_strategy(parameter["schema"]) | scalars)
    # A URL is bytes, and so cannot carry a lone surrogate.
    values = {parameter["name"]: str(value).encode(errors="replace").decode()}
    if parameter["in"] == "path":
        return replace(request, path_values=request.path_values | values)
    return replace(request, query=request.query | values)


@pytest.mark.parametrize("operation", BODY_OPERATIONS)
def test_no_body_gives_a_server_error(operation, records, send_request, member, run_jobs):
    requests = build_body_strategy(build_valid_request(operation, records))

    assert_no_server_errors(send_request, requests, BODY_EXAMPLE_COUNT)

    run_jobs()
    assert [path for path in READ_PATHS if member.get(path).status_code >= 500] == []


@pytest.mark.parametrize("operation", PARAMETER_OPERATIONS)
def test_no_parameter_gives_a_server_error(operation, records, send_request):
    requests = replace_parameter(build_valid_request(operation, records))

    assert_no_server_errors(send_request, requests, PARAMETER_EXAMPLE_COUNT)


def test_no_play_notification_gives_a_server_error(send_request):
    fields = {
        "subscriptionNotification": {"purchaseToken": "token"},
        "voidedPurchaseNotification": {"purchaseToken": "token", "orderId": "GPA.1"},
    }
    notifications = st.one_of(mutate_json({name: value}) for name, value in fields.items())
    requests = notifications.map(
        lambda notification: ApiRequest(
            "POST /webhooks/play-store", body=build_play_notification(**notification)
        )
    )

    assert_no_server_errors(send_request, requests, BODY_EXAMPLE_COUNT)


def test_no_message_payload_fails_its_handler(member):
    socket = Chat(member).socket
    shaped_payloads = build_schema_strategy(MessageSend.model_json_schema())

    @given(shaped_payloads | shaped_payloads.flatmap(mutate_json) | json_values)
    def check_payload(payload):
        acknowledgement = socket.emit("message:send", payload, callback=True)

        if "error" in acknowledgement:
            assert acknowledgement["error"]["code"] in ("validation_failed", "message_too_long")
        else:
            assert acknowledgement["answer"]["status"] != "failed"

    check_payload()
