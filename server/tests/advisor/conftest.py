import pytest

from tests.advisor.chat import Chat, install_language_model


@pytest.fixture
def chat(member):
    return Chat(member)


@pytest.fixture
def model_script(services):
    return install_language_model(services)
