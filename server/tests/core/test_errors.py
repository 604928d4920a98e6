import pytest


def test_unknown_route_has_the_error_shape(client):
    error = client.get("/missing").json

    assert (set(error), error["code"]) == ({"code", "message", "details"}, "not_found")


@pytest.mark.parametrize("body", [b"{", b'{"heightCm": NaN}', b'"\\ud800"', b"[" * 5000, b"\xff"])
def test_malformed_json_gives_400(member, body):
    assert member.patch("/profile", data=body).status_code == 400


def test_nul_character_gives_422(member):
    assert member.patch("/profile", json={"firstName": "A\0"}).json["code"] == "unstorable_value"


def test_body_past_the_limit_gives_413(member):
    assert member.patch("/profile", data=b" " * (1024 * 1024 + 1)).status_code == 413


def test_responses_are_not_cacheable(member):
    assert member.get("/profile").headers["Cache-Control"] == "no-store"
