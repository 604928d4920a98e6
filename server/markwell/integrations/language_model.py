"""A chat-completions server that the operator runs, such as llama.cpp, vLLM or Ollama."""

import re
from collections.abc import Sequence
from typing import Literal, Protocol, TypedDict, TypeVar

import httpx
from pydantic import BaseModel, Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

from markwell.integrations.errors import ServiceUnavailableError

ReplyT = TypeVar("ReplyT", bound=BaseModel)

# A server without a reasoning parser leaves the model's reasoning at the start of `content`.
_THINK_BLOCK = re.compile(r"\A.*?</think>", re.DOTALL)


class LanguageModelSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="LLM_", env_ignore_empty=True)

    base_url: str | None = None
    model: str = "default"
    api_key: SecretStr | None = None
    timeout_seconds: float = Field(default=30, gt=0, le=60)
    max_tokens: int = Field(default=1500, gt=0)


class ChatMessage(TypedDict):
    role: Literal["system", "user", "assistant"]
    content: str


class LanguageModelError(ServiceUnavailableError):
    """The server gave no usable reply. The message never contains prompt or reply text."""


class LanguageModel(Protocol):
    def request_reply(self, messages: Sequence[ChatMessage], reply_type: type[ReplyT]) -> ReplyT:
        """Return the reply parsed as `reply_type`, or raise `LanguageModelError`."""


class _CompletionMessage(BaseModel):
    content: str | None = None


class _Choice(BaseModel):
    message: _CompletionMessage
    finish_reason: str | None = None


class _Completion(BaseModel):
    choices: list[_Choice] = Field(min_length=1)


class ChatCompletionsClient:
    """Does not stream, because the review gate needs the whole output first."""

    def __init__(self, settings: LanguageModelSettings, http: httpx.Client) -> None:
        self._settings = settings
        self._http = http

    def request_reply(self, messages: Sequence[ChatMessage], reply_type: type[ReplyT]) -> ReplyT:
        choice = self._request_choice(messages, reply_type)
        if choice.finish_reason != "stop":
            raise LanguageModelError(f"finish_reason is {choice.finish_reason!r}, not 'stop'.")
        content = _THINK_BLOCK.sub("", choice.message.content or "")
        try:
            return reply_type.model_validate_json(content)
        except ValidationError:
            # The cause is dropped because it quotes the reply, which contains health data.
            raise LanguageModelError(f"content is not a valid {reply_type.__name__}.") from None

    def _request_choice(self, messages: Sequence[ChatMessage], reply_type: type[ReplyT]) -> _Choice:
        settings = self._settings
        json_schema = {"name": reply_type.__name__, "schema": reply_type.model_json_schema()}
        body = {
            "model": settings.model,
            "messages": list(messages),
            "max_tokens": settings.max_tokens,
            "temperature": 0.2,
            "response_format": {"type": "json_schema", "json_schema": json_schema},
        }
        headers = {}
        if settings.api_key:
            headers["Authorization"] = f"Bearer {settings.api_key.get_secret_value()}"
        try:
            response = self._http.post(
                f"{str(settings.base_url).rstrip('/')}/chat/completions",
                json=body,
                headers=headers,
                timeout=settings.timeout_seconds,
            )
        except httpx.HTTPError as error:
            raise LanguageModelError(f"The request raised {type(error).__name__}.") from error
        if not response.is_success:
            raise LanguageModelError(f"The server answered with status {response.status_code}.")
        try:
            return _Completion.model_validate_json(response.content).choices[0]
        except ValidationError:
            raise LanguageModelError("The response body is not a chat completion.") from None


def build_language_model(
    settings: LanguageModelSettings, http: httpx.Client
) -> LanguageModel | None:
    """Return None without `LLM_BASE_URL`, since there is no default vendor."""
    return ChatCompletionsClient(settings, http) if settings.base_url else None
