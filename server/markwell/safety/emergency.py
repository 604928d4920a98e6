"""Emergency detection on text that a member typed."""

from collections import defaultdict
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass
from functools import cache

from markwell.safety.data_files import load_yaml
from markwell.safety.emergency_kinds import EmergencyKind, get_emergency_message
from markwell.safety.findings import extract_findings
from markwell.safety.patterns import Match
from markwell.safety.spelling import correct_word
from markwell.safety.tokens import TokenizedText

# The findings of one rule lie within this many tokens of its first finding.
MAX_FINDING_DISTANCE = 60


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


@dataclass(frozen=True)
class _Rule:
    """Applies when each group of `required` has a finding and no `excluded` concept has one."""

    kind: EmergencyKind
    required: tuple[tuple[str, ...], ...]
    excluded: tuple[str, ...]


def detect_emergency(text: str) -> Emergency | None:
    """Return the highest-priority emergency that `text` describes, or None if it is routine."""
    tokenized_text = TokenizedText(text, correct_word)
    findings_by_concept = defaultdict(list)
    for finding in extract_findings(tokenized_text):
        findings_by_concept[finding.concept].append(finding)

    kinds_by_span: dict[tuple[int, int], EmergencyKind] = {}
    for rule in _load_rules():
        for finding in _apply_rule(rule, findings_by_concept):
            span = tokenized_text.get_source_span(finding.start, finding.end)
            kinds_by_span.setdefault(span, rule.kind)
    if not kinds_by_span:
        return None
    spans = tuple(
        EmergencySpan(start, end, text[start:end], kind)
        for (start, end), kind in sorted(kinds_by_span.items())
    )
    return Emergency(kind=next(iter(kinds_by_span.values())), spans=spans)


def _apply_rule(rule: _Rule, findings: Mapping[str, Sequence[Match]]) -> Sequence[Match]:
    """Return the first set of findings that satisfies `rule`, or an empty sequence."""
    first_group, *other_groups = rule.required
    if not all(any(concept in findings for concept in group) for group in rule.required):
        return ()
    if any(concept in findings for concept in rule.excluded):
        return ()
    for anchor in _iterate_findings(first_group, findings):
        evidence = [anchor]
        for group in other_groups:
            nearby = (
                finding
                for finding in _iterate_findings(group, findings)
                if abs(finding.start - anchor.start) <= MAX_FINDING_DISTANCE
                and all(finding.concept != used.concept for used in evidence)
            )
            if finding := next(nearby, None):
                evidence.append(finding)
        if len(evidence) == len(rule.required):
            return evidence
    return ()


def _iterate_findings(
    concepts: Sequence[str], findings: Mapping[str, Sequence[Match]]
) -> Iterator[Match]:
    for concept in concepts:
        yield from findings.get(concept, ())


@cache
def _load_rules() -> tuple[_Rule, ...]:
    rules_by_kind = load_yaml("emergency_rules.yaml")
    return tuple(_parse_rule(kind, rule) for kind in EmergencyKind for rule in rules_by_kind[kind])


def _parse_rule(kind: EmergencyKind, rule: str) -> _Rule:
    required, _, excluded = rule.partition(" unless ")
    return _Rule(
        kind=kind,
        required=tuple(tuple(group.split("|")) for group in required.split(" + ")),
        excluded=tuple(excluded.split("|")),
    )
