import pytest


@pytest.fixture
def buyer(create_user):
    """An onboarded member who has never purchased."""
    return create_user("onboarded")
