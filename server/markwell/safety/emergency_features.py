"""Turns a message into the inputs of the two emergency weight tables."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum

from markwell.safety.emergency_rules import Evidence, list_evidence
from markwell.safety.emergency_scoring import RuleScore, score_physical_signs, score_self_harm
from markwell.safety.findings import extract_findings
from markwell.safety.spelling import correct_word
from markwell.safety.spoken_numbers import replace_spoken_numbers
from markwell.safety.tokens import TokenizedText
from markwell.safety.weights import Features, list_phrases, scale_group

MAX_POINTS = 20
POINT_STEPS = (4, 7, 10, 13, 16)
STEP_VALUE = 0.3


class RiskGroup(StrEnum):
    """Scored apart, because low mood does not make a physical sign more dangerous, or the reverse.

    Each value is the name of a weight table.
    """

    SELF_HARM = "self_harm"
    PHYSICAL = "physical"


@dataclass(frozen=True)
class MessageAnalysis:
    token_count: int
    concepts: frozenset[str]
    evidence: Sequence[Evidence]
    wording_features: Features
    rule_scores: dict[RiskGroup, RuleScore]

    @property
    def is_long(self) -> bool:
        return "long_message" in self.concepts


def analyze_message(source: str) -> MessageAnalysis:
    text = TokenizedText(replace_spoken_numbers(source), correct_word)
    findings = extract_findings(text)
    concepts = frozenset(finding.concept for finding in findings)
    evidence = list_evidence(findings)
    return MessageAnalysis(
        token_count=len(text.words),
        concepts=concepts,
        evidence=evidence,
        wording_features={
            **scale_group(list_phrases(text.words)),
            **scale_group({f"@{concept}" for concept in concepts}),
        },
        rule_scores={
            RiskGroup.SELF_HARM: score_self_harm(evidence, findings),
            RiskGroup.PHYSICAL: score_physical_signs(evidence, findings),
        },
    )


def build_message_features(analysis: MessageAnalysis, group: RiskGroup) -> Features:
    return {**analysis.wording_features, **build_score_features(analysis.rule_scores[group])}


def build_score_features(score: RuleScore) -> Features:
    """Return the points, and one feature for each of POINT_STEPS that they reach."""
    return {
        "_points": min(max(score.points, 0), MAX_POINTS) / (MAX_POINTS / 2),
        **{f"_points>={step}": STEP_VALUE for step in POINT_STEPS if score.points >= step},
    }
