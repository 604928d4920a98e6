"""Prepares an answer's Markdown for the app."""

import re

WORDS_PER_DELTA = 4

_IMAGE = re.compile(r"!\[[^\]]*\](?:\([^)]*\)|\[[^\]]*\])?")
_LINK = re.compile(r"\[([^\]]*)\]\([^)]*\)")
_HTML_TAG = re.compile(r"</?[a-zA-Z!][^>]*>")
_DELTA = re.compile(rf"\s*(?:\S+\s*){{1,{WORDS_PER_DELTA}}}")


def remove_unsafe_markup(text: str) -> str:
    """Remove images, link targets and HTML, any of which could send data to another host."""
    without_links = _LINK.sub(r"\1", _IMAGE.sub("", text))
    return _HTML_TAG.sub("", without_links).replace("\x00", "").strip()


def split_into_deltas(text: str) -> list[str]:
    return _DELTA.findall(text)
