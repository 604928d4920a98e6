import pytest

from dev.stand_ins.lab import connect_lab_webhooks
from tests.support.billing import book_draw


@pytest.fixture
def lab(app, stand_ins):
    """The lab stand-in's order processor, which posts to the app's webhooks."""
    connect_lab_webhooks(stand_ins.lab, app)
    return stand_ins.lab.extensions["processor"]


@pytest.fixture
def order(member):
    """A scheduled baseline order."""
    return book_draw(member).json
