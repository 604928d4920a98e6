"""Completes a pending answer: context, generation, the review gate, then release or hold."""

import logging
from collections.abc import Sequence
from dataclasses import dataclass, replace
from functools import cached_property

from markwell.advisor.answers import Answer
from markwell.advisor.built_in.generator import generate_answer
from markwell.advisor.citations import build_citations
from markwell.advisor.context import MemberContext, Turn
from markwell.advisor.context_loader import depends_on_critical_draw, load_context
from markwell.advisor.conversations import load_earlier_turns
from markwell.advisor.emergency_follow_ups import REMINDER_TEXT, find_routine_question
from markwell.advisor.model_generator import generate_model_answer
from markwell.advisor.models import Generator, Message, MessageStatus, ReviewStatus
from markwell.advisor.parsing import parse_question
from markwell.advisor.publishing import copy_draft
from markwell.advisor.questions import Question
from markwell.database import db
from markwell.integrations.language_model import LanguageModel, LanguageModelError
from markwell.reviews.drafts import Draft
from markwell.reviews.models import ReviewItemType
from markwell.reviews.service import hold_draft, open_urgent_alert
from markwell.safety.emergency_kinds import URGENT_MESSAGE
from markwell.safety.gate import GateDecision, classify_output
from markwell.safety.hold_reasons import HoldReason

logger = logging.getLogger(__name__)

HELD_TEXT = "Sent to a clinician, usually within 24 h"
CRITICAL_DRAW_TEXT = (
    "One of your results needs urgent attention. Call your doctor or go to urgent care now, even "
    "if you feel well. I can't discuss that draw until a clinician has reviewed it."
)


@dataclass(frozen=True)
class Request:
    """Everything that a generator and the review gate are given for one question."""

    message: Message
    question: Question
    context: MemberContext
    referenced_turns: Sequence[Turn]
    # Fixed safety texts that open a released answer.
    notices: Sequence[str] = ()

    @property
    def referenced_texts(self) -> list[str]:
        texts = (text for turn in self.referenced_turns for text in (turn.question, turn.answer))
        return list(filter(None, texts))

    @cached_property
    def substance_names(self) -> list[str]:
        """What the member takes. "Vitamin D3" is omitted, or it would hold every result answer."""
        supplements = self.context.supplements
        distinct_names = (name for name in supplements if not parse_question(name).marker_groups)
        return [*self.context.medications, *distinct_names]


def complete_answer(
    question: Message,
    answer: Message,
    model: LanguageModel | None,
    warning: str,
    new_facts: Sequence[str] = (),
) -> None:
    """Fill in the pending `answer`. Commits only before a model call; the caller commits last."""
    turns = load_earlier_turns(question)
    parsed_question = _parse_message(question, turns)
    if parsed_question is None:
        answer.text, answer.status = turns[-1].urgent_text, MessageStatus.URGENT
        return
    request = _build_request(question, parsed_question, turns, new_facts, model is not None)
    reminder = REMINDER_TEXT if _ends_in_emergency(turns) else ""
    request = replace(request, notices=tuple(filter(None, (reminder, warning))))
    if depends_on_critical_draw(question.user_id, request.context):
        answer.text, answer.status = CRITICAL_DRAW_TEXT, MessageStatus.URGENT
        return
    if model is not None:
        model_answer = _request_model_answer(model, request)
        db.session.refresh(answer, with_for_update=True)
        if answer.status is not MessageStatus.PENDING:
            return
        if model_answer is not None:
            _apply_answer(request, answer, model_answer, Generator.LANGUAGE_MODEL)
            return
    _apply_answer(request, answer, _generate_built_in_answer(request), Generator.BUILT_IN)


def raise_alarm(question: Message, answer: Message, text: str) -> None:
    """Answer with the fixed urgent `text`, and alert the clinicians."""
    answer.text, answer.status = text, MessageStatus.URGENT
    open_urgent_alert(question.user_id, ReviewItemType.URGENT_MESSAGE, question.id, question.text)


def _ends_in_emergency(turns: Sequence[Turn]) -> bool:
    return bool(turns) and turns[-1].urgent_text not in ("", CRITICAL_DRAW_TEXT)


def _parse_message(message: Message, turns: Sequence[Turn]) -> Question | None:
    """Return None if `message` continues an emergency, as "What should I do?" does."""
    if _ends_in_emergency(turns):
        return find_routine_question(message.text, message.marker_code, turns)
    return parse_question(message.text, message.marker_code, turns)


def _build_request(
    message: Message,
    question: Question,
    turns: Sequence[Turn],
    new_facts: Sequence[str],
    uses_model: bool,
) -> Request:
    turn_count = question.referenced_turn_count
    if message.asks_clinician:
        turn_count = max(turn_count, 2)
    # A model can answer what the parser does not recognize, so it is given the whole picture.
    needs_all_results = question.needs_all_results or (uses_model and not question.has_subject)
    context = load_context(message.user_id, question, needs_all_results)
    context = replace(context, new_memory_facts=tuple(new_facts))
    return Request(message, question, context, turns[max(0, len(turns) - turn_count) :])


def _request_model_answer(model: LanguageModel, request: Request) -> Answer | None:
    # The question is stored, and the lock and connection released, before the slow call.
    db.session.commit()
    try:
        return generate_model_answer(
            model, request.question, request.context, request.referenced_turns
        )
    except LanguageModelError as error:
        logger.warning("Falling back to the built-in generator: %s", error)
        return None


def _generate_built_in_answer(request: Request) -> Answer:
    question_decision = _classify_answer(request, Answer())
    return generate_answer(
        request.question,
        request.context,
        is_about_treatment=question_decision.is_held,
        asks_clinician=request.message.asks_clinician,
    )


def _classify_answer(request: Request, answer: Answer) -> GateDecision:
    return classify_output(
        answer.text,
        reasoning=answer.reasoning,
        question=request.question.text,
        earlier_turns=request.referenced_texts,
        member_medications=request.substance_names,
    )


def _apply_answer(request: Request, message: Message, answer: Answer, generator: Generator) -> None:
    if answer.is_emergency:
        raise_alarm(request.message, message, URGENT_MESSAGE)
        return
    draft = Draft(
        text=answer.text,
        reasoning=answer.reasoning,
        question=request.question.text,
        earlier_turns=request.referenced_texts,
        citations=build_citations(answer, request.context.today),
        payload={"generator": generator},
    )
    decision = _add_requested_holds(_classify_answer(request, answer), request, answer)
    if decision.is_held:
        hold_draft(message.user_id, ReviewItemType.MESSAGE, message.id, draft, decision)
        message.text, message.status = HELD_TEXT, MessageStatus.COMPLETE
        message.review_status = ReviewStatus.HELD
    else:
        copy_draft(message, draft)
        message.text = "\n\n".join((*request.notices, draft.text))
        message.offers_clinician = answer.offers_clinician
        message.suggested_questions = answer.suggested_questions


def _add_requested_holds(decision: GateDecision, request: Request, answer: Answer) -> GateDecision:
    if request.message.asks_clinician:
        return replace(decision, reasons=(HoldReason.MEMBER_REQUEST, *decision.reasons))
    if answer.needs_clinician and not decision.is_held:
        return GateDecision(reasons=(HoldReason.CATEGORY,))
    return decision
