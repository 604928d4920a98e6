"""Turns a message into the inputs of the two emergency weight tables."""

from dataclasses import dataclass
from enum import StrEnum

from markwell.safety.emergency_rules import list_evidence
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
    wording_features: Features
    rule_scores: dict[RiskGroup, RuleScore]


def analyze_message(text: str) -> MessageAnalysis:
    tokenized_text = TokenizedText(replace_spoken_numbers(text), correct_word)
    findings = extract_findings(tokenized_text)
    evidence = list_evidence(findings)
    return MessageAnalysis(
        token_count=len(tokenized_text.words),
        wording_features={
            **scale_group(list_phrases(tokenized_text.words)),
            **scale_group({f"@{finding.concept}" for finding in findings}),
        },
        rule_scores={
            RiskGroup.SELF_HARM: score_self_harm(evidence, findings),
            RiskGroup.PHYSICAL: score_physical_signs(evidence, findings),
        },
    )


def build_score_features(score: RuleScore) -> Features:
    """Return the points, and one feature for each of POINT_STEPS that they reach."""
    return {
        "_points": min(max(score.points, 0), MAX_POINTS) / (MAX_POINTS / 2),
        **{f"_points>={step}": STEP_VALUE for step in POINT_STEPS if score.points >= step},
    }
