"""Normalizes a US state, ZIP code and phone number as people type or autofill them."""

import re
from functools import cache
from pathlib import Path
from typing import Annotated

from pydantic import AfterValidator, StringConstraints

from markwell.data_files import read_yaml_file

STATES_PATH = Path(__file__).parent / "data" / "us_states.yaml"
POSTAL_CODE_PATTERN = re.compile(r"(\d{5})(?:[- ]?(\d{4}))?", re.ASCII)
PHONE_SEPARATOR_PATTERN = re.compile(r"[\s().\-‐‑–]")
PHONE_PATTERN = re.compile(r"(?:\+?1)?([2-9]\d{9})", re.ASCII)


@cache
def _get_state_codes_by_spelling() -> dict[str, str]:
    names_by_code = read_yaml_file(STATES_PATH)
    return {
        spelling.upper(): code for code, name in names_by_code.items() for spelling in (code, name)
    }


def normalize_state(text: str) -> str:
    """Return the two-letter code for "or", "N.Y." or "New York"."""
    code = _get_state_codes_by_spelling().get(" ".join(text.replace(".", "").upper().split()))
    if code is None:
        raise ValueError("Not the name or two-letter code of a US state.")
    return code


def normalize_postal_code(text: str) -> str:
    match = POSTAL_CODE_PATTERN.fullmatch(text)
    if match is None:
        raise ValueError("Not a ZIP code of 5 or 9 digits.")
    return "-".join(filter(None, match.groups()))


def normalize_phone(text: str) -> str:
    """Return the number in E.164 format."""
    match = PHONE_PATTERN.fullmatch(PHONE_SEPARATOR_PATTERN.sub("", text))
    if match is None:
        raise ValueError("Not a US phone number of 10 digits.")
    return f"+1{match[1]}"


_ContactText = Annotated[str, StringConstraints(max_length=40)]
State = Annotated[_ContactText, AfterValidator(normalize_state)]
PostalCode = Annotated[_ContactText, AfterValidator(normalize_postal_code)]
Phone = Annotated[_ContactText, AfterValidator(normalize_phone)]
