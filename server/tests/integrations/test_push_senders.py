import socket
from concurrent.futures import ThreadPoolExecutor

import httpx
import pytest
from h2.config import H2Configuration
from h2.connection import H2Connection
from h2.events import StreamEnded

from dev.stand_ins.push import build_dev_push_senders
from markwell.integrations.push.protocol import PushMessage, PushOutcome
from markwell.integrations.push.senders import build_push_senders

MESSAGE = PushMessage("1", "Title", "Body", {})


def answer_http2_request(listener, tls_context):
    """Answer one request with status 200. Like APNs, this server does not speak HTTP/1.1."""
    tls_context.set_alpn_protocols(["h2"])
    connection = H2Connection(H2Configuration(client_side=False))
    connection.initiate_connection()
    client_socket = tls_context.wrap_socket(listener.accept()[0], server_side=True)
    while data := client_socket.recv(65536):
        for event in connection.receive_data(data):
            if isinstance(event, StreamEnded):
                connection.send_headers(event.stream_id, [(":status", "200")], end_stream=True)
                client_socket.sendall(connection.data_to_send())
                return client_socket
    raise ConnectionError("The client closed the connection before its request ended.")


@pytest.mark.usefixtures("production_environment")
def test_apns_sender_uses_http2(monkeypatch, certificate_path, server_tls_context):
    with socket.create_server(("127.0.0.1", 0)) as listener, ThreadPoolExecutor() as executor:
        listener.settimeout(10)
        monkeypatch.setenv("APNS_API_URL", f"https://127.0.0.1:{listener.getsockname()[1]}")
        monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
        monkeypatch.setenv("no_proxy", "127.0.0.1")
        server = executor.submit(answer_http2_request, listener, server_tls_context)

        outcome = build_push_senders()["ios"].send_message("token", MESSAGE)
        server.result().close()

    assert outcome is PushOutcome.SENT


@pytest.mark.parametrize(
    ("field", "expected_outcome"),
    [("message.token", PushOutcome.TOKEN_INVALID), ("message.data", PushOutcome.REJECTED)],
)
def test_fcm_field_violation_invalidates_only_a_malformed_token(field, expected_outcome):
    details = [{"errorCode": "INVALID_ARGUMENT"}, {"fieldViolations": [{"field": field}]}]

    def refuse_message(request):
        if request.url.path == "/token":
            return httpx.Response(200, json={"access_token": "token", "expires_in": 3599})
        return httpx.Response(400, json={"error": {"details": details}})

    senders = build_dev_push_senders(httpx.Client(transport=httpx.MockTransport(refuse_message)))

    assert senders["android"].send_message("token", MESSAGE) is expected_outcome
