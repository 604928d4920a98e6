"""Emergency detection on text that a member typed."""

from dataclasses import dataclass

from markwell.safety.emergency_kinds import EmergencyKind, get_emergency_message
from markwell.safety.emergency_scoring import select_alarming_evidence
from markwell.safety.findings import extract_findings
from markwell.safety.spelling import correct_word
from markwell.safety.spoken_numbers import replace_spoken_numbers
from markwell.safety.tokens import TokenizedText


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
    tokenized_text = TokenizedText(replace_spoken_numbers(text), correct_word)
    evidence = select_alarming_evidence(extract_findings(tokenized_text))
    if not evidence:
        return None
    kinds_by_span = {
        tokenized_text.get_source_span(finding.start, finding.end): item.rule.kind
        for item in evidence
        for finding in item.findings
    }
    spans = tuple(
        EmergencySpan(start, end, text[start:end], kind)
        for (start, end), kind in sorted(kinds_by_span.items())
    )
    return Emergency(kind=evidence[0].rule.kind, spans=spans)
