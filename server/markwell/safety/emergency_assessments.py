"""Decides, for each risk group, whether a message alarms and how near it comes to that."""

from collections.abc import Sequence
from typing import NamedTuple

from markwell.safety.emergency_features import (
    MessageAnalysis,
    RiskGroup,
    analyze_message,
    build_message_features,
)
from markwell.safety.emergency_histories import (
    RED_FLAG_WEIGHT,
    has_untreated_red_flag,
    score_history,
)
from markwell.safety.emergency_rules import Rule
from markwell.safety.emergency_scoring import ALARM_SCORE
from markwell.safety.passages import list_current_passages, list_passages
from markwell.safety.weights import compute_log_odds

# Below 0, because a missed emergency costs more than a false alarm.
ALARM_LOG_ODDS = -1.0
HISTORY_ALARM_LOG_ODDS = -2.0
# In a few words, one symptom that is frequent in emergencies ("vomiting") would decide alone.
MAX_TERSE_TOKEN_COUNT = 5
TERSE_ALARM_LOG_ODDS = 1.0
# A passage lacks its context, so it needs more than a message does.
PASSAGE_ALARM_LOG_ODDS = 3.0
# A message is doubtful from these values. Only a history can be so without a sign of the rules.
DOUBTFUL_MARGIN = -1.5
MIN_DOUBTFUL_POINTS = 6
HISTORY_DOUBTFUL_MARGIN = -2.0
PASSAGE_DOUBTFUL_LOG_ODDS = 0.5


class Assessment(NamedTuple):
    group: RiskGroup
    # The rule that alarms, if one does.
    lead: Rule | None
    # The log-odds minus their alarm threshold.
    margin: float
    # Whether the message comes near enough to an alarm for a warning.
    is_doubtful: bool = False

    @property
    def is_alarm(self) -> bool:
        return self.lead is not None or self.margin >= 0


def assess_message(text: str) -> list[Assessment]:
    """Return an assessment of the whole of `text` and of each current passage, for each group."""
    message = analyze_message(text)
    current_passages = list_current_passages(text)
    passages = {
        passage: analyze_message(passage)
        for passage in set(list_passages(text) if message.is_long else current_passages)
    }
    assessments = [_assess_whole_message(message, RiskGroup.SELF_HARM)]
    # In chat about the app's own subjects, the rest of a long message is no history of the sign.
    if not message.is_long or "wellness_chat" in message.concepts:
        assessments.append(_assess_whole_message(message, RiskGroup.PHYSICAL))
    if message.is_long:
        assessments.append(_assess_history(message, list(passages.values())))
    # A cue about something else must not mitigate: "I can't breathe. My labs came back normal."
    min_weight = RED_FLAG_WEIGHT if message.is_long else ALARM_SCORE
    for passage in current_passages:
        assessments += (
            _assess_passage(passages[passage], group, min_weight) for group in RiskGroup
        )
    return assessments


def _assess_whole_message(message: MessageAnalysis, group: RiskGroup) -> Assessment:
    is_terse = message.token_count <= MAX_TERSE_TOKEN_COUNT
    threshold = TERSE_ALARM_LOG_ODDS if is_terse else ALARM_LOG_ODDS
    margin = _score_message(message, group) - threshold
    points, lead = message.rule_scores[group]
    is_doubtful = margin >= DOUBTFUL_MARGIN and points >= MIN_DOUBTFUL_POINTS
    return Assessment(group, lead, margin, is_doubtful)


def _assess_history(message: MessageAnalysis, passages: Sequence[MessageAnalysis]) -> Assessment:
    group = RiskGroup.PHYSICAL
    passage_log_odds = max(_score_message(passage, group) for passage in passages)
    log_odds = score_history(message, _score_message(message, group), passage_log_odds)
    margin = log_odds - HISTORY_ALARM_LOG_ODDS
    is_decisive = margin >= 0 or has_untreated_red_flag(message)
    lead = message.rule_scores[group].lead if is_decisive else None
    is_doubtful = margin >= HISTORY_DOUBTFUL_MARGIN or passage_log_odds >= PASSAGE_DOUBTFUL_LOG_ODDS
    return Assessment(group, lead, margin, is_doubtful)


def _assess_passage(passage: MessageAnalysis, group: RiskGroup, min_weight: int) -> Assessment:
    lead = passage.rule_scores[group].lead
    margin = _score_message(passage, group) - PASSAGE_ALARM_LOG_ODDS
    is_decisive = lead is not None and lead.weight >= min_weight
    return Assessment(group, lead if is_decisive else None, margin, is_doubtful=lead is not None)


def _score_message(analysis: MessageAnalysis, group: RiskGroup) -> float:
    return compute_log_odds(group, build_message_features(analysis, group))
