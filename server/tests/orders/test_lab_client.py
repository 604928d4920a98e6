import httpx
import pytest

from dev.stand_ins.lab import build_dev_lab
from markwell.clock import get_utc_now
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


@pytest.mark.parametrize("origin", ["http://other.test", "https://lab.test"])
def test_next_link_to_another_origin_is_not_followed(origin):
    bundle = {"link": [{"relation": "next", "url": f"{origin}/fhir/Location"}]}
    lab = create_lab(lambda _request: httpx.Response(200, json=bundle))

    with pytest.raises(LabUnavailableError, match="outside LAB_FHIR_URL"):
        lab.list_sites()


def test_search_forbids_ignored_parameters_and_cached_results():
    requests = []

    def record_request(request):
        requests.append(request)
        return httpx.Response(200, json={})

    create_lab(record_request).list_sites()

    headers = requests[0].headers
    assert (headers["Prefer"], headers["Cache-Control"]) == ("handling=strict", "no-cache")


def test_busy_slot_in_an_outdated_search_result_is_not_free():
    now = get_utc_now()
    slot = {"resourceType": "Slot", "id": "1", "status": "busy", "start": now.isoformat()}
    lab = create_lab(lambda _request: httpx.Response(200, json={"entry": [{"resource": slot}]}))

    assert lab.list_free_slots("pearl", now, now) == []
