"""Emergency detection on text that a member typed."""

import logging
from dataclasses import dataclass
from typing import NamedTuple

from markwell.safety.emergency_features import (
    MessageAnalysis,
    RiskGroup,
    analyze_message,
    build_score_features,
)
from markwell.safety.emergency_kinds import EmergencyKind, get_emergency_message
from markwell.safety.emergency_scoring import ALARM_SCORE, RuleScore
from markwell.safety.weights import compute_log_odds

logger = logging.getLogger(__name__)

# Below 0, because a missed emergency costs more than a false alarm.
ALARM_LOG_ODDS = -1.0
# In a few words, one symptom that is frequent in emergencies ("vomiting") would decide alone.
MAX_TERSE_TOKEN_COUNT = 5
TERSE_ALARM_LOG_ODDS = 1.0

_DEFAULT_KINDS = {
    RiskGroup.SELF_HARM: EmergencyKind.SELF_HARM,
    RiskGroup.PHYSICAL: EmergencyKind.OTHER,
}


@dataclass(frozen=True)
class Emergency:
    kind: EmergencyKind

    @property
    def message(self) -> str:
        return get_emergency_message(self.kind)


class Assessment(NamedTuple):
    group: RiskGroup
    rule_score: RuleScore
    log_odds: float


def detect_emergency(text: str) -> Emergency | None:
    """Return the highest-priority emergency that `text` describes, or None if it is routine.

    Never raises: an exception in a rule gives an alarm, because `text` was not screened.
    """
    try:
        return _classify_message(text)
    except Exception as error:
        # The exception message can contain health data, so only its type is logged.
        logger.error("Emergency detection raised %s; the text is an alarm", type(error).__name__)
        return Emergency(EmergencyKind.OTHER)


def _classify_message(text: str) -> Emergency | None:
    analysis = analyze_message(text)
    is_terse = analysis.token_count <= MAX_TERSE_TOKEN_COUNT
    threshold = TERSE_ALARM_LOG_ODDS if is_terse else ALARM_LOG_ODDS
    assessments = (_assess_group(analysis, group) for group in RiskGroup)
    # The weights can add an alarm to those of the rules, and never remove one.
    alarms = [item for item in assessments if item.rule_score.lead or item.log_odds >= threshold]
    if not alarms:
        return None
    alarm = max(alarms, key=_rank_alarm)
    lead = alarm.rule_score.lead
    return Emergency(lead.kind if lead else _DEFAULT_KINDS[alarm.group])


def _assess_group(analysis: MessageAnalysis, group: RiskGroup) -> Assessment:
    rule_score = analysis.rule_scores[group]
    features = {**analysis.wording_features, **build_score_features(rule_score)}
    return Assessment(group, rule_score, compute_log_odds(group, features))


def _rank_alarm(alarm: Assessment) -> tuple[bool, float]:
    """A direct self-harm statement comes first, and otherwise the more probable group."""
    lead = alarm.rule_score.lead
    is_direct = lead is not None and lead.weight >= ALARM_SCORE
    return is_direct and alarm.group is RiskGroup.SELF_HARM, alarm.log_odds
