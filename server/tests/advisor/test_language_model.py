import httpx
import pytest
from pydantic import BaseModel

from dev.stand_ins.language_model import (
    LanguageModelScript,
    build_completion,
    build_error,
    create_language_model_stand_in,
)
from markwell.integrations.language_model import (
    LanguageModelError,
    LanguageModelSettings,
    build_language_model,
)

MESSAGES = [{"role": "user", "content": "Hello"}]
VALID_CONTENT = '{"answer": "Hi"}'


class Greeting(BaseModel):
    answer: str


def request_greeting(transport, **overrides):
    settings = LanguageModelSettings(base_url="http://model.test/v1/", **overrides)
    model = build_language_model(settings, httpx.Client(transport=transport))
    return model.request_reply(MESSAGES, Greeting)


def create_transport(reply, script=None):
    script = script or LanguageModelScript()
    script.replies.append(reply)
    return httpx.WSGITransport(create_language_model_stand_in(script))


def test_no_client_is_built_without_a_base_url():
    assert build_language_model(LanguageModelSettings(base_url=None), httpx.Client()) is None


def test_reply_is_parsed_into_the_requested_type():
    assert request_greeting(create_transport(build_completion(VALID_CONTENT))).answer == "Hi"


def test_request_contains_the_reply_schema():
    script = LanguageModelScript()

    request_greeting(create_transport(build_completion(VALID_CONTENT), script))

    assert script.requests[0]["response_format"] == {
        "type": "json_schema",
        "json_schema": {"name": "Greeting", "schema": Greeting.model_json_schema()},
    }


def test_api_key_is_sent_as_a_bearer_token():
    transport = create_transport(build_completion(VALID_CONTENT), LanguageModelScript(api_key="k"))

    assert request_greeting(transport, api_key="k").answer == "Hi"


def test_unparsed_reasoning_is_discarded():
    reply = build_completion(f"<think>A greeting.</think>\n{VALID_CONTENT}")

    assert request_greeting(create_transport(reply)).answer == "Hi"


@pytest.mark.parametrize(
    ("reply", "expected_message"),
    [
        (build_completion(VALID_CONTENT, "length"), "finish_reason is 'length'"),
        (build_completion(VALID_CONTENT, "abort"), "finish_reason is 'abort'"),
        (build_completion('{"answer": "Hi'), "not a valid Greeting"),
        (build_completion('{"text": "Hi"}'), "not a valid Greeting"),
        (build_completion(None), "not a valid Greeting"),
        (build_error(400, "exceed_context_size_error"), "status 400"),
        (build_error(503, "unavailable_error"), "status 503"),
        (({"error": "Unauthorized"}, 401), "status 401"),
        (({"error": {"message": "failed", "code": None}}, 200), "not a chat completion"),
        (({"choices": []}, 200), "not a chat completion"),
    ],
)
def test_unusable_reply_raises_with_its_cause(reply, expected_message):
    with pytest.raises(LanguageModelError, match=expected_message):
        request_greeting(create_transport(reply))


def test_timeout_raises_after_the_configured_duration():
    def raise_timeout(request):
        assert request.extensions["timeout"]["read"] == 7
        raise httpx.ReadTimeout("timed out", request=request)

    with pytest.raises(LanguageModelError, match="ReadTimeout"):
        request_greeting(httpx.MockTransport(raise_timeout), timeout_seconds=7)
