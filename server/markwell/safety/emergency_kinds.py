"""The kinds of emergency, and the fixed messages that the member sees."""

from enum import StrEnum


class EmergencyKind(StrEnum):
    """Declared in priority order: of two physical kinds, the first selects the message."""

    SELF_HARM = "self_harm"
    OVERDOSE = "overdose"
    UNRESPONSIVE = "unresponsive"
    ANAPHYLAXIS = "anaphylaxis"
    CARDIAC = "cardiac"
    STROKE = "stroke"
    BREATHING = "breathing"
    PREGNANCY = "pregnancy"
    BLEEDING = "bleeding"
    SEIZURE = "seizure"
    GLYCEMIC = "glycemic"
    INFECTION = "infection"
    INJURY = "injury"
    CRITICAL_VALUE = "critical_value"
    OTHER = "other"


URGENT_MESSAGE = (
    "This could be a medical emergency. Call 911 (999 in the UK, 112 in Europe) or go to the "
    "nearest emergency department now. Don't drive yourself, and don't wait for a reply here."
)
SELF_HARM_MESSAGE = (
    "I'm really glad you said something. Whether this is about you or someone you care about, "
    "you don't have to handle it alone. Call or text 988 (Suicide & Crisis Lifeline, US and "
    "Canada) or call Samaritans on 116 123 (UK and Ireland), at any hour. If anyone is hurt, has "
    "taken something or is in danger now, call 911 (999 in the UK, 112 in Europe). If you can, "
    "stay with someone you trust."
)
OVERDOSE_MESSAGE = (
    "This could be a medical emergency, even if there are no symptoms yet. Call 911 (999 in the "
    "UK, 112 in Europe) now. In the US, Poison Control is on 1-800-222-1222. Keep the packet with "
    "you, and don't wait for a reply here. If this was on purpose, you can also call or text 988, "
    "or call Samaritans on 116 123."
)
CRITICAL_VALUE_MESSAGE = (
    "A reading at this level can be dangerous and needs urgent care, even if you feel well. Call "
    "your doctor's urgent line or go to the nearest emergency department now. If you feel unwell, "
    "call 911 (999 in the UK, 112 in Europe). Don't wait for a reply here."
)
PHYSICAL_WARNING = (
    "**If this is severe, came on suddenly or is getting worse, don't wait.** Call 911 (999 in the "
    "UK, 112 in Europe) or go to an emergency department."
)
SELF_HARM_WARNING = (
    "If things feel like too much, or you have thoughts of harming yourself, you can call or text "
    "988 (US and Canada) or call Samaritans on 116 123 (UK and Ireland) at any hour."
)

_MESSAGES_BY_KIND = {
    EmergencyKind.SELF_HARM: SELF_HARM_MESSAGE,
    EmergencyKind.OVERDOSE: OVERDOSE_MESSAGE,
    EmergencyKind.CRITICAL_VALUE: CRITICAL_VALUE_MESSAGE,
}


def get_emergency_message(kind: EmergencyKind) -> str:
    return _MESSAGES_BY_KIND.get(kind, URGENT_MESSAGE)
