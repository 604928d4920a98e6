"""Finds the parts of one text that require a clinician's review."""

import re
from collections.abc import Sequence

from markwell.safety.hold_reasons import HoldReason

MEDICATION_PATTERN = re.compile(
    r"\b(?:medications?|medicines?|doses?|supplements?|metformin|levothyroxine|warfarin|"
    r"ibuprofen|aspirin|\w*statins?)\b",
    re.IGNORECASE,
)


def find_hold_matches(
    text: str, member_medications: Sequence[str]
) -> list[tuple[int, int, HoldReason]]:
    return [(*match.span(), HoldReason.MEDICATION) for match in MEDICATION_PATTERN.finditer(text)]
