"""Decides whether the message after an emergency alarm asks about something else."""

import re
from collections.abc import Sequence
from dataclasses import replace

from markwell.advisor.context import Turn
from markwell.advisor.knowledge import TopicKind
from markwell.advisor.parsing import parse_question
from markwell.advisor.questions import Question
from markwell.advisor.sentences import is_question

REMINDER_TEXT = "If what you described earlier is still going on, please get urgent help now."

_CLAUSE_BOUNDARY = re.compile(r"(?<=[.!?,;])\s+|\n+|\s(?=(?:what|how|why|which)\b)", re.IGNORECASE)
# "Is it just stress?" and "Is my heart ok?" offer an explanation or seek reassurance.
_REASSURANCE_CUE = re.compile(r"\b(?:just|only|heart|pulse|breath\w*)\b", re.IGNORECASE)


def find_routine_question(
    text: str, marker_code: str | None, turns: Sequence[Turn]
) -> Question | None:
    """Return the first clause of `text` with a routine subject, or None if it has no such clause.

    The result keeps the whole of `text`, because the review gate must read all of it.
    """
    emergency = parse_question(" ".join(turn.question for turn in turns if turn.urgent_text))
    clauses = filter(is_question, _CLAUSE_BOUNDARY.split(text))
    questions = (parse_question(clause, marker_code) for clause in clauses)
    routine = (item for item in questions if _is_routine(item, emergency, bool(marker_code)))
    return next((replace(question, text=text) for question in routine), None)


def _is_routine(question: Question, emergency: Question, has_attached_marker: bool) -> bool:
    refers_back = question.has_reference_word and not has_attached_marker
    repeats_subject = any(topic in emergency.topics for topic in question.topics) or any(
        code in emergency.named_marker_codes for code in question.named_marker_codes
    )
    is_about_care = question.is_about_symptom or bool(question.medication_topics)
    if refers_back or repeats_subject or is_about_care or _REASSURANCE_CUE.search(question.text):
        return False
    if question.topic and question.topic.kind is TopicKind.GENERAL:
        # "Can I go to sleep?" asks for permission to wait.
        return not question.is_yes_or_no and (question.has_subject or question.mentions_all_results)
    return question.has_subject or question.mentions_all_results
