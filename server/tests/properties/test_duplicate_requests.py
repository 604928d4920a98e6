"""A double tap or a retry can deliver one write several times at once."""

from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.operations import OPERATIONS, build_valid_request

COPY_COUNT = 4
WRITE_OPERATIONS = [operation for operation in OPERATIONS if not operation.startswith("GET ")]


@pytest.mark.parametrize("operation", WRITE_OPERATIONS)
def test_simultaneous_copies_of_a_write_give_no_server_error(operation, records, send_request):
    request = build_valid_request(operation, records)

    with ThreadPoolExecutor(COPY_COUNT) as executor:
        responses = executor.map(send_request, [request] * COPY_COUNT)
        statuses = [response.status_code for response in responses]

    assert min(statuses) < 300
    assert max(statuses) < 500
