"""Every input has a size limit, and every user has a rate limit."""

from uuid import uuid4

import pytest

from markwell.labs.parsing.limits import MAX_FILE_BYTES
from markwell.rate_limits import EXPENSIVE_ENDPOINTS
from tests.support.logs import build_write
from tests.support.operations import OPERATIONS, build_valid_request
from tests.support.records import build_import_body

BODY_OPERATIONS = [name for name, operation in OPERATIONS.items() if "requestBody" in operation]


@pytest.fixture
def rate_settings(app):
    settings = app.extensions["settings"]
    settings.write_rate_limit = settings.expensive_rate_limit = "2/hour"
    return settings


def save_entry(member):
    return member.put(f"/logs/{uuid4()}", json=build_write("workout"))


@pytest.mark.parametrize("operation", BODY_OPERATIONS)
def test_oversized_body_is_refused(operation, records, send_request):
    request = build_valid_request(operation, records)
    oversized_content = b" " * (2 * MAX_FILE_BYTES)
    if request.file is None:
        request.body = oversized_content
    else:
        request.file = oversized_content

    assert send_request(request).status_code == 413


def test_write_beyond_the_rate_is_refused(member, rate_settings):
    assert [save_entry(member).status_code for _ in range(3)] == [200, 200, 429]


def test_rate_is_counted_per_user(member, create_user, rate_settings):
    for _ in range(3):
        save_entry(member)

    assert save_entry(create_user()).status_code == 200


def test_expensive_endpoint_has_its_own_allowance(member, rate_settings):
    statuses = [member.post("/imports", json=build_import_body()).status_code for _ in range(3)]

    assert statuses == [200, 200, 429]
    assert save_entry(member).status_code == 200


def test_plain_reads_are_not_counted(member, rate_settings):
    assert {member.get("/home").status_code for _ in range(3)} == {200}


def test_every_expensive_endpoint_exists(app):
    assert app.view_functions.keys() >= EXPENSIVE_ENDPOINTS
