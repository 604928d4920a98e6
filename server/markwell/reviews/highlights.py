"""Splits a draft's text at the review gate's spans, so that clients need no offset arithmetic."""

from collections.abc import Iterable
from itertools import groupby

from markwell.schemas import ApiModel


class TextSegment(ApiModel):
    text: str
    is_highlighted: bool


def split_at_spans(text: str, spans: Iterable[tuple[int, int]]) -> list[TextSegment]:
    """`spans` are (start, end) offsets in code points. Overlapping spans merge."""
    highlighted_indexes = {index for start, end in spans for index in range(start, end)}
    runs = groupby(enumerate(text), key=lambda entry: entry[0] in highlighted_indexes)
    return [
        TextSegment(text="".join(character for _, character in run), is_highlighted=is_highlighted)
        for is_highlighted, run in runs
    ]
