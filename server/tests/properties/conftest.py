import pytest

from tests.support.operations import create_webhook_client


@pytest.fixture
def send_request(app, member, clinician):
    """Return a function that sends a request with the credentials that its route admits."""

    def send_with_credentials(request):
        if "/webhooks/" in request.operation:
            return request.send(create_webhook_client(app, request))
        return request.send(clinician if " /reviews" in request.operation else member)

    return send_with_credentials
