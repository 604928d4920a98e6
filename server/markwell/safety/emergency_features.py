"""Turns a message into the inputs of the two emergency weight tables."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum

from markwell.safety.emergency_rules import list_evidence
from markwell.safety.emergency_scoring import (
    ALARM_SCORE,
    RuleScore,
    score_physical_signs,
    score_self_harm,
)
from markwell.safety.findings import MAX_MEDIUM_MESSAGE_TOKENS, extract_findings
from markwell.safety.passages import list_current_passages
from markwell.safety.patterns import Match
from markwell.safety.spelling import correct_word
from markwell.safety.spoken_numbers import replace_spoken_numbers
from markwell.safety.tokens import TokenizedText
from markwell.safety.weights import Features, list_phrases, scale_group

# In a long history, a moderate sign is often dated or explained by another sentence.
MIN_LONG_MESSAGE_PASSAGE_WEIGHT = 13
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


def analyze_message(source: str) -> MessageAnalysis:
    text = _tokenize_message(source)
    findings = extract_findings(text)
    rule_scores = _score_groups(findings)
    # A cue about something else must not mitigate: "I can't breathe. My labs came back normal."
    is_long = len(text.words) > MAX_MEDIUM_MESSAGE_TOKENS
    min_weight = MIN_LONG_MESSAGE_PASSAGE_WEIGHT if is_long else ALARM_SCORE
    for passage in list_current_passages(source):
        for group, score in _score_groups(extract_findings(_tokenize_message(passage))).items():
            if score.lead and score.lead.weight >= min_weight and not rule_scores[group].lead:
                rule_scores[group] = score
    return MessageAnalysis(
        token_count=len(text.words),
        wording_features={
            **scale_group(list_phrases(text.words)),
            **scale_group({f"@{finding.concept}" for finding in findings}),
        },
        rule_scores=rule_scores,
    )


def _tokenize_message(source: str) -> TokenizedText:
    return TokenizedText(replace_spoken_numbers(source), correct_word)


def _score_groups(findings: Sequence[Match]) -> dict[RiskGroup, RuleScore]:
    evidence = list_evidence(findings)
    return {
        RiskGroup.SELF_HARM: score_self_harm(evidence, findings),
        RiskGroup.PHYSICAL: score_physical_signs(evidence, findings),
    }


def build_score_features(score: RuleScore) -> Features:
    """Return the points, and one feature for each of POINT_STEPS that they reach."""
    return {
        "_points": min(max(score.points, 0), MAX_POINTS) / (MAX_POINTS / 2),
        **{f"_points>={step}": STEP_VALUE for step in POINT_STEPS if score.points >= step},
    }
