"""Scores the physical signs of a long message, which is usually a medical history.

In a history, a sign is often old or already examined, and the cue that says so can be anywhere. So
the rules' score decides alone only for a red flag. The coefficients are log-odds.
"""

import math

from markwell.safety.emergency_features import MessageAnalysis
from markwell.safety.emergency_rules import Evidence

# One finding with a rule of this weight alarms whatever the score of the history is.
RED_FLAG_WEIGHT = 13

INTERCEPT = -4.0
MESSAGE_LOG_ODDS_COEFFICIENT = 0.15
PASSAGE_LOG_ODDS_COEFFICIENT = 0.3
RULE_WEIGHT_COEFFICIENT = 0.14
SIGN_COUNT_COEFFICIENT = 0.33
# Multiplies the logarithm of the token count over TYPICAL_TOKEN_COUNT.
LENGTH_COEFFICIENT = -1.3
TYPICAL_TOKEN_COUNT = 80
# Beyond this length, more text would hide a sign that it has no bearing on.
MAX_TOKEN_COUNT = 240
MAX_SIGN_COUNT = 6
CUE_COEFFICIENTS = {
    "emergency_question": 2.4,
    "same_day": 0.7,
    "worsening": 0.6,
    "witnessed": 0.4,
    "chronic": -0.4,
    "workup": -0.65,
    "death_review": -1.0,
    "inpatient": -2.3,
}


def score_history(analysis: MessageAnalysis, log_odds: float, passage_log_odds: float) -> float:
    """Return the log-odds of an emergency.

    `log_odds` is the weight table's score of the message, and `passage_log_odds` its highest score
    of one passage.
    """
    evidence = _list_physical_evidence(analysis)
    max_rule_weight = max((item.rule.weight for item in evidence), default=0)
    sign_count = len({item.findings[0].concept for item in evidence})
    relative_length = min(analysis.token_count, MAX_TOKEN_COUNT) / TYPICAL_TOKEN_COUNT
    return (
        INTERCEPT
        + MESSAGE_LOG_ODDS_COEFFICIENT * log_odds
        + PASSAGE_LOG_ODDS_COEFFICIENT * passage_log_odds
        + RULE_WEIGHT_COEFFICIENT * max_rule_weight
        + SIGN_COUNT_COEFFICIENT * min(sign_count, MAX_SIGN_COUNT)
        + LENGTH_COEFFICIENT * math.log(relative_length)
        + sum(value for cue, value in CUE_COEFFICIENTS.items() if cue in analysis.concepts)
    )


def has_untreated_red_flag(analysis: MessageAnalysis) -> bool:
    return analysis.concepts.isdisjoint({"inpatient", "death_review"}) and any(
        len(item.findings) == 1 and item.rule.weight >= RED_FLAG_WEIGHT
        for item in _list_physical_evidence(analysis)
    )


def _list_physical_evidence(analysis: MessageAnalysis) -> list[Evidence]:
    return [item for item in analysis.evidence if not item.rule.is_self_harm]
