"""Hypothesis strategies for values that fit a JSON Schema, and for values that do not."""

from copy import deepcopy

from hypothesis import strategies as st

from tests.results.reports import get_past_date
from tests.support.operations import SPEC

EXTREME_DATES = ["0001-01-01", "1899-12-31", "1900-01-01", "2024-02-29", "9999-12-31"]
DATES = [*EXTREME_DATES, *(get_past_date(days).isoformat() for days in (-1, 0, 2, 400, 9000))]
TIMES = ["T00:00:00+23:59", "T23:59:59.999999-23:59", "T12:00:00Z", "T12:00:00"]
EXTREME_NUMBERS = [0, -1, -0.0, 5e-324, 1e-9, 1e11, -1e11, 1.7e308, 2**31, 2**63, 10**99]
UNUSUAL_TEXTS = [
    *("", " ", "\x00", "a\x00b", "\ud800", "\r\n", "..", "/", "%", "\\", "{0}", "<b", "&", "=1"),
    *("NaN", "1e999", "-", "²", "٣", "ß", "😀", "\u202e", "a" * 5000, "America", "mg/dL", "0"),
]

date_times = st.builds(str.__add__, st.sampled_from(DATES), st.sampled_from(TIMES))
texts = st.sampled_from(UNUSUAL_TEXTS) | st.text(max_size=30)
scalars = st.one_of(
    st.sampled_from([None, True, float("nan"), float("inf")]),
    st.sampled_from(EXTREME_NUMBERS),
    st.sampled_from(DATES),
    date_times,
    texts,
)
json_values = st.one_of(
    scalars, st.lists(scalars, max_size=2), st.dictionaries(texts, scalars, max_size=2)
)
malformed_bodies = st.binary(max_size=40) | st.sampled_from(
    [b"[" * 5000, b'{"a":', b"\xff\xfe{}", b"9" * 5000]
)

_STRATEGIES_BY_FORMAT = {
    "date": st.sampled_from(DATES),
    "date-time": date_times,
    "email": st.emails(),
    "uuid": st.uuids().map(str),
}


def build_schema_strategy(schema):
    """Return values of the type that `schema` describes, with a bias toward its bounds."""
    if "$ref" in schema:
        return build_schema_strategy(SPEC["components"]["schemas"][schema["$ref"].split("/")[-1]])
    if "anyOf" in schema:
        return st.one_of(*map(build_schema_strategy, schema["anyOf"]))
    if "enum" in schema or "const" in schema:
        return st.sampled_from(schema.get("enum") or [schema["const"]])
    match schema["type"]:
        case "object":
            return _build_object_strategy(schema)
        case "array":
            items = build_schema_strategy(schema["items"])
            return st.lists(items, min_size=schema.get("minItems", 0), max_size=3)
        case "string":
            return _build_string_strategy(schema)
        case "integer" | "number":
            return _build_number_strategy(schema)
        case "boolean":
            return st.booleans()
    return st.none()


@st.composite
def mutate_json(draw, document):
    """Return a copy of `document` in which one value, at any depth, is replaced or removed."""
    copy = deepcopy(document)
    container, key = draw(st.sampled_from(list(_list_locations(copy))))
    if draw(st.integers(0, 5)) == 0:
        del container[key]
    else:
        container[key] = draw(json_values)
    return copy


def _list_locations(value):
    if isinstance(value, dict | list):
        for key in value.keys() if isinstance(value, dict) else range(len(value)):
            yield value, key
            yield from _list_locations(value[key])


def _build_object_strategy(schema):
    optional = {name: build_schema_strategy(item) for name, item in schema["properties"].items()}
    required = {name: optional.pop(name) for name in schema.get("required", ())}
    return st.fixed_dictionaries(required, optional=optional)


def _build_string_strategy(schema):
    if schema.get("format") in _STRATEGIES_BY_FORMAT:
        return _STRATEGIES_BY_FORMAT[schema["format"]]
    if "pattern" in schema:
        return st.from_regex(schema["pattern"], fullmatch=True)
    return st.text(min_size=1, max_size=20) | st.just("w" * schema.get("maxLength", 100)) | texts


def _build_number_strategy(schema):
    low = schema.get("minimum", schema.get("exclusiveMinimum", -(2**63)))
    high = schema.get("maximum", schema.get("exclusiveMaximum", 2**63))
    if schema["type"] == "integer":
        return st.integers(int(low), int(high))
    return st.floats(low, high)
