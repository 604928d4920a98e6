"""A chat-completions server that returns scripted replies and records the requests."""

import json
from collections import deque
from dataclasses import dataclass, field
from typing import Any

from flask import Flask, request

DEFAULT_CONTENT = json.dumps(
    {
        "answer": "This reply comes from the development stand-in for the language model.",
        "reasoning": ["The stand-in does not read the prompt."],
        "citations": [],
        "needs_clinician": False,
        "is_emergency": False,
    }
)

Reply = tuple[dict[str, Any], int]


def build_completion(content: str | None, finish_reason: str = "stop") -> Reply:
    message = {"role": "assistant", "content": content}
    choice = {"index": 0, "message": message, "finish_reason": finish_reason}
    return {"id": "chatcmpl-stand-in", "object": "chat.completion", "choices": [choice]}, 200


def build_error(status: int, error_type: str) -> Reply:
    return {"error": {"message": error_type, "type": error_type, "code": status}}, status


@dataclass
class LanguageModelScript:
    replies: deque[Reply] = field(default_factory=deque)
    requests: list[dict[str, Any]] = field(default_factory=list)
    api_key: str | None = None


def create_language_model_stand_in(script: LanguageModelScript | None = None) -> Flask:
    app = Flask(__name__)
    script = script or LanguageModelScript()

    @app.post("/v1/chat/completions")
    def create_completion() -> Reply:
        if script.api_key and request.headers.get("Authorization") != f"Bearer {script.api_key}":
            # vLLM's 401 has a string where other errors have an object.
            return {"error": "Unauthorized"}, 401
        body = request.get_json()
        if not body.get("model") or not body.get("messages"):
            return build_error(400, "invalid_request_error")
        script.requests.append(body)
        return script.replies.popleft() if script.replies else build_completion(DEFAULT_CONTENT)

    return app
