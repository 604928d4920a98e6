import pytest

from dev.stand_ins.app_store import sign_notification
from tests.support.billing import post_payload


@pytest.fixture
def buyer(create_user):
    """An onboarded member who has never purchased."""
    return create_user("onboarded")


@pytest.fixture
def notify(client):
    def send_notification(*arguments, **options):
        assert post_payload(client, sign_notification(*arguments, **options)).status_code == 204

    return send_notification
