import httpx
import pytest

from dev.stand_ins.lab import build_dev_lab
from markwell.integrations.lab import LabUnavailableError


def create_lab(handler):
    return build_dev_lab(httpx.Client(transport=httpx.MockTransport(handler)))


@pytest.mark.parametrize(
    "content", [b"<html>", b"[]", b'{"entry": [{"resource": {"resourceType": "Location"}}]}']
)
def test_malformed_response_is_an_outage(content):
    lab = create_lab(lambda _request: httpx.Response(200, content=content))

    with pytest.raises(LabUnavailableError):
        lab.list_sites()


def test_timeout_is_an_outage():
    def raise_timeout(_request):
        raise httpx.ReadTimeout("timed out")

    with pytest.raises(LabUnavailableError):
        create_lab(raise_timeout).list_sites()


def test_next_link_to_another_host_is_not_followed():
    bundle = {"link": [{"relation": "next", "url": "http://other.test/Location"}]}
    lab = create_lab(lambda _request: httpx.Response(200, json=bundle))

    with pytest.raises(LabUnavailableError, match="outside LAB_FHIR_URL"):
        lab.list_sites()
