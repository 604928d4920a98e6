"""Emergency detection on text that a member typed."""

import re
from dataclasses import dataclass

from markwell.safety.emergency_kinds import EmergencyKind, get_emergency_message

PATTERNS = {
    EmergencyKind.SELF_HARM: re.compile(r"kill myself|end my life", re.IGNORECASE),
    EmergencyKind.CARDIAC: re.compile(r"chest pain|having a heart attack", re.IGNORECASE),
    EmergencyKind.BREATHING: re.compile(r"can'?t breathe", re.IGNORECASE),
}


@dataclass(frozen=True)
class EmergencySpan:
    """Code point offsets into the classified text."""

    start: int
    end: int
    text: str
    kind: EmergencyKind


@dataclass(frozen=True)
class Emergency:
    kind: EmergencyKind
    spans: tuple[EmergencySpan, ...]

    @property
    def message(self) -> str:
        return get_emergency_message(self.kind)


def detect_emergency(text: str) -> Emergency | None:
    """Return the highest-priority emergency that `text` describes, or None if it is routine."""
    spans = tuple(
        EmergencySpan(*match.span(), match.group(), kind)
        for kind, pattern in PATTERNS.items()
        for match in pattern.finditer(text)
    )
    return Emergency(spans[0].kind, spans) if spans else None
