"""Loading of FHIR JSON and NDJSON, and resolution of the references between resources."""

import json
import re
from collections.abc import Iterator
from dataclasses import dataclass, field
from decimal import Decimal
from typing import Any, Generic, TypeVar

from pydantic import ValidationError

from markwell.labs.parsing.errors import FailureCause, UnreadableFileError
from markwell.labs.parsing.fhir_resources import RESOURCE_MODELS, Element, Reference
from markwell.labs.parsing.limits import MAX_RESULT_COUNT

MAX_OBJECT_COUNT = 20 * MAX_RESULT_COUNT

ResourceT = TypeVar("ResourceT", bound=Element, covariant=True)
_TargetT = TypeVar("_TargetT", bound=Element)
# Decimal keeps the trailing zeros that state a value's precision.
_DECODER = json.JSONDecoder(parse_float=Decimal, strict=False)
_WHITESPACE = re.compile(r"\s*")


@dataclass(eq=False, slots=True)
class Entry(Generic[ResourceT]):
    resource: ResourceT
    # The targets of "#id" references, shared by a container and the resources in it.
    contained: "dict[str, Entry[Element]]" = field(default_factory=dict)


class ResourceIndex:
    def __init__(self, text: str) -> None:
        if text.count("{") > MAX_OBJECT_COUNT:
            raise UnreadableFileError(
                FailureCause.TOO_MANY_RESULTS, f"The file has more than {MAX_OBJECT_COUNT} objects."
            )
        self._entries: list[Entry[Element]] = []
        self._entries_by_url: dict[str, Entry[Element]] = {}
        try:
            for document in _decode_documents(text):
                self._add_node(document)
        except (ValueError, RecursionError, ArithmeticError) as error:
            raise UnreadableFileError(
                FailureCause.MALFORMED_FILE, f"The file is not valid JSON: {error}."
            ) from error

    def list_entries(self, model: type[_TargetT]) -> list[Entry[_TargetT]]:
        entries: list[Entry[Any]] = self._entries
        return [entry for entry in entries if isinstance(entry.resource, model)]

    def resolve_reference(
        self, source: Entry[Element], reference: Reference, model: type[_TargetT]
    ) -> Entry[_TargetT] | None:
        url = reference.reference or ""
        entry: Entry[Any] | None = (
            source.contained.get(url)
            or self._entries_by_url.get(url)
            or self._entries_by_url.get(_get_relative_url(url))
        )
        return entry if entry and isinstance(entry.resource, model) else None

    def _add_node(self, node: object, full_url: object = None) -> None:
        """Add the resources in `node`: a resource, a bundle, a bundle entry or any wrapper."""
        if isinstance(node, list):
            for item in node:
                self._add_node(item)
        elif isinstance(node, dict):
            if node.get("resourceType", "Bundle") in ("Bundle", "Parameters"):
                for child in node.values():
                    if isinstance(child, list | dict):
                        self._add_node(child, node.get("fullUrl"))
            else:
                self._add_resource(node, full_url)

    def _add_resource(self, node: dict[str, Any], full_url: object) -> None:
        contained: dict[str, Entry[Element]] = {}
        if entry := self._add_entry(node, contained):
            self._entries_by_url[f"{node['resourceType']}/{node.get('id')}"] = entry
            if isinstance(full_url, str):
                self._entries_by_url[full_url] = entry
        children = node.get("contained")
        for child in children if isinstance(children, list) else ():
            if isinstance(child, dict) and (entry := self._add_entry(child, contained)):
                contained[f"#{child.get('id')}"] = entry

    def _add_entry(
        self, node: dict[str, Any], contained: dict[str, Entry[Element]]
    ) -> Entry[Element] | None:
        model = RESOURCE_MODELS.get(str(node.get("resourceType")))
        if model is None:
            return None
        entry = Entry(_validate_resource(model, node), contained)
        self._entries.append(entry)
        return entry


def _decode_documents(text: str) -> Iterator[object]:
    """Yield the one value of a JSON file, or each value of an NDJSON file."""
    position = 0
    while (whitespace := _WHITESPACE.match(text, position)) and whitespace.end() < len(text):
        document, position = _DECODER.raw_decode(text, whitespace.end())
        yield document


def _validate_resource(model: type[Element], node: dict[str, Any]) -> Element:
    try:
        return model.model_validate(node)
    except ValidationError as error:
        problem = error.errors()[0]
        path = ".".join(str(part) for part in (node["resourceType"], *problem["loc"]))
        raise UnreadableFileError(
            FailureCause.MALFORMED_FILE, f"{path} is invalid: {problem['msg']}."
        ) from error


def _get_relative_url(url: str) -> str:
    """Reduce "https://host/fhir/Specimen/1/_history/2" to "Specimen/1"."""
    return "/".join(url.split("/_history/")[0].split("/")[-2:])
