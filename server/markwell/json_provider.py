"""JSON request and response bodies through pydantic's parser and serializer."""

from typing import Any

from flask.json.provider import DefaultJSONProvider
from pydantic_core import from_json, to_json


class PydanticJsonProvider(DefaultJSONProvider):
    """Faster than `json`, and refuses NaN, lone surrogates and unbounded nesting."""

    def dumps(self, obj: Any, **kwargs: Any) -> str:
        return to_json(obj, indent=kwargs.get("indent")).decode()

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        return from_json(s, allow_inf_nan=False)
