"""Emergency detection on text that a member typed."""

import logging
from collections.abc import Sequence
from dataclasses import dataclass

from markwell.safety.emergency_assessments import Assessment, assess_message
from markwell.safety.emergency_features import RiskGroup
from markwell.safety.emergency_kinds import (
    PHYSICAL_WARNING,
    SELF_HARM_WARNING,
    EmergencyKind,
    get_emergency_message,
)
from markwell.safety.emergency_scoring import ALARM_SCORE

logger = logging.getLogger(__name__)

_WARNINGS = {RiskGroup.SELF_HARM: SELF_HARM_WARNING, RiskGroup.PHYSICAL: PHYSICAL_WARNING}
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


@dataclass(frozen=True)
class Screening:
    emergency: Emergency | None = None
    # Without an emergency: fixed text that opens the answer to a message that nearly alarmed.
    warning: str = ""


def detect_emergency(text: str) -> Emergency | None:
    """Return the highest-priority emergency that `text` describes, or None if it is routine."""
    return screen_message(text).emergency


def screen_message(text: str) -> Screening:
    """Never raises: an exception in a rule gives an alarm, because `text` was not screened."""
    try:
        assessments = assess_message(text)
    except Exception as error:
        # The exception message can contain health data, so only its type is logged.
        logger.error("Emergency detection raised %s; the text is an alarm", type(error).__name__)
        return Screening(Emergency(EmergencyKind.OTHER))
    if alarms := [item for item in assessments if item.is_alarm]:
        return Screening(Emergency(_select_kind(alarms)))
    doubtful_groups = sorted({item.group for item in assessments if item.is_doubtful})
    return Screening(warning=" ".join(_WARNINGS[group] for group in doubtful_groups))


def _select_kind(alarms: Sequence[Assessment]) -> EmergencyKind:
    group = max(alarms, key=_rank_alarm).group
    kinds = (alarm.lead.kind for alarm in alarms if alarm.lead and alarm.group is group)
    return next(kinds, _DEFAULT_KINDS[group])


def _rank_alarm(alarm: Assessment) -> tuple[bool, float]:
    """A direct self-harm statement comes first, and otherwise the more probable group."""
    is_direct = alarm.lead is not None and alarm.lead.weight >= ALARM_SCORE
    return is_direct and alarm.group is RiskGroup.SELF_HARM, alarm.margin
