import pytest

from markwell.clock import get_utc_now


@pytest.fixture
def member(create_user):
    """A member in UTC, whose today is the stand-in's."""
    return create_user(time_zone="UTC")


@pytest.fixture
def today():
    return get_utc_now().date()


@pytest.fixture
def oura_server(stand_ins):
    return stand_ins.wearables.oauth_servers["oura"]
