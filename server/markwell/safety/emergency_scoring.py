"""Adds up a message's evidence, so that several weak signs can alarm as one strong sign does.

score = weight of the leading evidence + support from other evidence + modifiers
"""

import math
from collections.abc import Sequence
from typing import NamedTuple

from markwell.safety.emergency_rules import Evidence, Rule, is_nearby, measure_distance
from markwell.safety.patterns import Match

ALARM_SCORE = 10
# No modifier applies to evidence of this weight.
DECISIVE_WEIGHT = 20
# Supporting evidence adds half of its weight, up to MAX_SUPPORT.
MAX_SUPPORT = 4
MAX_SUPPORT_COUNT = 2
MAX_AGGRAVATION = 5
# Doubt alarms: this is added when the message has no cue of weight 0 or less.
UNEXPLAINED_WEIGHT = 3
OVERLAP_DISTANCE = -1


class Modifier(NamedTuple):
    """A cue that counts once, if it is within `max_distance` tokens of the leading evidence."""

    weight: int
    max_distance: float = math.inf


MODIFIERS = {
    "acute": Modifier(3, 60),
    "sudden": Modifier(3, 15),
    "severe": Modifier(2, 8),
    "distress": Modifier(2, 120),
    "vulnerable": Modifier(2, 30),
    "acute_time": Modifier(1, 25),
    "recent": Modifier(1, 20),
    "witnessed": Modifier(1, 15),
    "everyday_topic": Modifier(0),
    "medium_message": Modifier(0),
    "heredity": Modifier(0),
    "normal_test": Modifier(0),
    "outcome": Modifier(0),
    "long_message": Modifier(-1),
    "undated_history": Modifier(-1),
    "routine_request": Modifier(-2, 40),
    "assessed": Modifier(-3),
    "mild": Modifier(-3, 8),
    "benign_cause": Modifier(-3, 15),
    "improved": Modifier(-4, 20),
    "humor": Modifier(-4, 30),
    "tested": Modifier(-4, OVERLAP_DISTANCE),
    "longstanding": Modifier(-5, OVERLAP_DISTANCE),
    "family_history": Modifier(-9, OVERLAP_DISTANCE),
    "settled": Modifier(-8, OVERLAP_DISTANCE),
}
# A long duration does not make a suicidal thought safer, and sudden improvement is a warning sign.
PHYSICAL_MODIFIERS = frozenset(
    {"assessed", "benign_cause", "improved", "longstanding", "mild", "tested", "undated_history"}
)


class RuleScore(NamedTuple):
    """The highest score of a group of kinds. `lead` is None unless it reaches ALARM_SCORE."""

    points: int
    lead: Rule | None


def score_self_harm(evidence: Sequence[Evidence], findings: Sequence[Match]) -> RuleScore:
    concepts = MODIFIERS.keys() - PHYSICAL_MODIFIERS
    cues = [cue for cue in findings if cue.concept in concepts]
    return _score_group([item for item in evidence if item.rule.is_self_harm], cues)


def score_physical_signs(evidence: Sequence[Evidence], findings: Sequence[Match]) -> RuleScore:
    cues = [cue for cue in findings if cue.concept in MODIFIERS]
    return _score_group([item for item in evidence if not item.rule.is_self_harm], cues)


def _score_group(evidence: Sequence[Evidence], cues: Sequence[Match]) -> RuleScore:
    by_weight = sorted(evidence, key=lambda item: -item.rule.weight)
    scores = [
        (lead.rule, _compute_score(lead, _select_support(lead, by_weight), cues))
        for lead in evidence
    ]
    alarming_rules = [rule for rule, points in scores if points >= ALARM_SCORE]
    return RuleScore(
        points=max((points for _, points in scores), default=0),
        lead=max(alarming_rules, key=_rank_rule, default=None),
    )


def _rank_rule(rule: Rule) -> int:
    """Rules that alarm alone tie, so that among them the order of the kinds decides."""
    return min(rule.weight, ALARM_SCORE)


def _compute_score(lead: Evidence, support: Sequence[Evidence], cues: Sequence[Match]) -> int:
    if lead.rule.weight >= DECISIVE_WEIGHT:
        return lead.rule.weight
    base = lead.rule.weight + sum(min(item.rule.weight // 2, MAX_SUPPORT) for item in support)
    weights = _list_modifier_weights(lead, cues)
    # Urgent wording strengthens a sign, but does not make an emergency of a trivial one.
    aggravation = min(sum(weight for weight in weights if weight > 0), base // 2, MAX_AGGRAVATION)
    mitigations = [weight for weight in weights if weight <= 0]
    return base + aggravation + (sum(mitigations) if mitigations else UNEXPLAINED_WEIGHT)


def _list_modifier_weights(lead: Evidence, cues: Sequence[Match]) -> list[int]:
    concepts = {
        cue.concept
        for cue in cues
        for finding in lead.findings
        if measure_distance(cue, finding) <= MODIFIERS[cue.concept].max_distance
    }
    return [MODIFIERS[concept].weight for concept in concepts]


def _select_support(lead: Evidence, candidates: Sequence[Evidence]) -> list[Evidence]:
    """Return the first candidates near `lead` that reuse no word and no concept."""
    support: list[Evidence] = []
    counted = list(lead.findings)
    for candidate in candidates:
        if is_nearby(candidate.findings[0], lead.findings[0]) and not any(
            _is_same_sign(finding, other) for finding in candidate.findings for other in counted
        ):
            support.append(candidate)
            counted.extend(candidate.findings)
    return support[:MAX_SUPPORT_COUNT]


def _is_same_sign(finding: Match, other: Match) -> bool:
    return finding.concept == other.concept or measure_distance(finding, other) < 0
