"""The review gate: decides whether generated output goes to a clinician before the member."""

import logging
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Literal

from markwell.safety.gate_rules import find_hold_matches
from markwell.safety.hold_reasons import HoldReason

logger = logging.getLogger(__name__)

HELD_CATEGORIES = frozenset({"medication", "careplan"})
MAX_OUTPUT_LENGTH = 50_000

OutputField = Literal["text", "reasoning", "question", "earlier_turn"]


@dataclass(frozen=True)
class HoldSpan:
    """Code point offsets into one field; `turn_index` indexes `earlier_turns`."""

    field: OutputField
    start: int
    end: int
    text: str
    reason: HoldReason
    turn_index: int | None = None


@dataclass(frozen=True)
class GateDecision:
    reasons: tuple[HoldReason, ...] = ()
    spans: tuple[HoldSpan, ...] = ()

    @property
    def is_held(self) -> bool:
        return bool(self.reasons)


def classify_output(
    text: str,
    *,
    reasoning: str = "",
    question: str = "",
    earlier_turns: Sequence[str] = (),
    category: str | None = None,
    member_medications: Sequence[str] = (),
) -> GateDecision:
    """Classify a whole output. Never raises: an exception in a rule gives a held decision.

    `earlier_turns` contains only the turns that `question` refers to. `member_medications`
    contains the profile's entries as typed, for example "Levothyroxine 50 mcg".
    """
    try:
        if sum(map(len, (text, reasoning, question, *earlier_turns))) > MAX_OUTPUT_LENGTH:
            return GateDecision(reasons=(HoldReason.TOO_LONG,))
        spans = [
            *_find_spans("text", text, member_medications),
            *_find_spans("reasoning", reasoning, member_medications),
            *_find_spans("question", question, member_medications),
        ]
        for turn_index, turn in enumerate(earlier_turns):
            spans += _find_spans("earlier_turn", turn, member_medications, turn_index)
    except Exception as error:
        # The exception message can contain health data, so only its type is logged.
        logger.error("The review gate raised %s; the output is held", type(error).__name__)
        return GateDecision(reasons=(HoldReason.CLASSIFIER_ERROR,))

    reasons = [HoldReason.CATEGORY] if category in HELD_CATEGORIES else []
    reasons += [span.reason for span in spans]
    return GateDecision(reasons=tuple(dict.fromkeys(reasons)), spans=tuple(spans))


def _find_spans(
    field: OutputField,
    text: str,
    member_medications: Sequence[str],
    turn_index: int | None = None,
) -> list[HoldSpan]:
    is_generated = field in ("text", "reasoning")
    matches = find_hold_matches(text, member_medications, is_generated=is_generated)
    return [
        HoldSpan(field, start, end, text[start:end], reason, turn_index)
        for start, end, reason in matches
    ]
