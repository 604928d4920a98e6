"""Finds the rules in `data/emergency/rules/` that a message's findings satisfy.

Each file lists the rules of one kind of emergency by weight. A message alarms at a score of 10:

    20     is not mitigated by any cue
    14-16  outweighs one mitigating cue
    10-13  alarms alone
    7-9    alarms with one more cue, or alone in a short message that nothing explains
    2-6    is non-specific, and adds to other evidence

"+" joins groups that must all be present, each with a different finding; "|" separates the
concepts of a group, and "@" names a group of groups.yaml; a concept after "unless" cancels the
rule. Concepts come from concepts/, readings.yaml, findings.py and course.py.
"""

from collections import defaultdict
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass
from functools import cache

from markwell.safety.emergency_data import load_emergency_directory, load_emergency_file
from markwell.safety.emergency_kinds import EmergencyKind
from markwell.safety.patterns import Match

# Findings that are more tokens apart than this do not describe the same event.
MAX_FINDING_DISTANCE = 60
# Bounds the time for a text that repeats one concept many times.
MAX_FINDINGS_PER_CONCEPT = 8


@dataclass(frozen=True)
class Rule:
    """Applies when each group of `required` has a finding and no `excluded` concept has one."""

    kind: EmergencyKind
    weight: int
    required: tuple[tuple[str, ...], ...]
    excluded: tuple[str, ...]

    @property
    def is_self_harm(self) -> bool:
        return self.kind is EmergencyKind.SELF_HARM


@dataclass(frozen=True)
class Evidence:
    """A rule, with one finding for each of its required groups."""

    rule: Rule
    findings: tuple[Match, ...]


def list_evidence(findings: Sequence[Match]) -> list[Evidence]:
    findings_by_concept: dict[str, list[Match]] = defaultdict(list)
    for finding in findings:
        if len(findings_by_concept[finding.concept]) < MAX_FINDINGS_PER_CONCEPT:
            findings_by_concept[finding.concept].append(finding)
    concepts = findings_by_concept.keys()
    return [
        evidence
        for rule in load_rules()
        if not concepts.isdisjoint(rule.required[0]) and concepts.isdisjoint(rule.excluded)
        for evidence in _apply_rule(rule, findings_by_concept)
    ]


def measure_distance(finding: Match, other: Match) -> int:
    """Return the number of tokens between the matches, which is negative if they overlap."""
    return max(finding.start - other.end, other.start - finding.end)


def is_nearby(finding: Match, other: Match) -> bool:
    return measure_distance(finding, other) <= MAX_FINDING_DISTANCE


def _apply_rule(rule: Rule, findings: Mapping[str, Sequence[Match]]) -> Iterator[Evidence]:
    """Yield evidence for each finding of the first group that the other groups complete."""
    first_group, *other_groups = rule.required
    for anchor in _iterate_findings(first_group, findings):
        selected = [anchor]
        for group in other_groups:
            candidates = (
                finding
                for finding in _iterate_findings(group, findings)
                if is_nearby(finding, anchor)
                and all(_is_distinct(rule, finding, other) for other in selected)
            )
            if finding := next(candidates, None):
                selected.append(finding)
        if len(selected) == len(rule.required):
            yield Evidence(rule, tuple(selected))


def _is_distinct(rule: Rule, finding: Match, other: Match) -> bool:
    """Self-harm concepts share vocabulary, so two overlapping findings are one statement."""
    if rule.is_self_harm and measure_distance(finding, other) < 0:
        return False
    is_same_range = (finding.start, finding.end) == (other.start, other.end)
    return finding.concept != other.concept and not is_same_range


def _iterate_findings(
    concepts: Sequence[str], findings: Mapping[str, Sequence[Match]]
) -> Iterator[Match]:
    for concept in concepts:
        yield from findings.get(concept, ())


@cache
def load_rules() -> tuple[Rule, ...]:
    """Return the rules in the priority order of their kinds."""
    rules_by_kind = load_emergency_directory("rules")
    return tuple(
        _parse_rule(kind, int(weight), rule)
        for kind in EmergencyKind
        for weight, rules in rules_by_kind[kind].items()
        for rule in rules
    )


@cache
def load_leading_concepts() -> frozenset[str]:
    """Return the concepts of every rule's first group."""
    return frozenset(concept for rule in load_rules() for concept in rule.required[0])


def _parse_rule(kind: EmergencyKind, weight: int, rule: str) -> Rule:
    required, _, excluded = rule.replace("| ", "|").partition(" unless ")
    return Rule(
        kind=kind,
        weight=weight,
        required=tuple(_parse_group(group) for group in required.split(" + ")),
        excluded=_parse_group(excluded) if excluded else (),
    )


def _parse_group(group: str) -> tuple[str, ...]:
    """Return the concepts of "a|@b", where "@b" stands for the concepts of the named group b."""
    named_groups = load_emergency_file("groups")
    return tuple(
        concept
        for name in group.split("|")
        for concept in (named_groups[name[1:]].split() if name.startswith("@") else [name])
    )
