"""Chooses the kind of answer that a question needs."""

from dataclasses import replace

from markwell.advisor.answers import Answer
from markwell.advisor.built_in import wording
from markwell.advisor.built_in.conversational_answers import write_conversational_answer
from markwell.advisor.built_in.marker_answers import write_condition_answer, write_marker_answer
from markwell.advisor.built_in.medication_drafts import write_medication_draft
from markwell.advisor.built_in.overview_answers import write_overview_answer
from markwell.advisor.built_in.topic_answers import write_general_answer, write_symptom_answer
from markwell.advisor.context import MemberContext
from markwell.advisor.knowledge import Topic, TopicKind
from markwell.advisor.questions import Question
from markwell.advisor.value_check import find_misstated_markers
from markwell.advisor.vocabulary import Intent
from markwell.profiles.choices import Depth

PARTIAL_GROUNDS_TEXT = "I don't have anything on that exactly, but here is the general picture."
EXHAUSTED_TEXT = "That's all I reliably know about this. A clinician can take it further."
OTHER_PERSON_TEXT = (
    "I only have your records, and my guidance is written for adults, so I can't judge this for "
    "someone else. Their own doctor is the right person to ask, today if they seem unwell."
)
DIFFERING_VALUE_TEXT = (
    "What you describe differs from your records, so I'm going by those. If you have a newer "
    "result, you can import that report in Results."
)
ESCALATION_DRAFT_TEXT = (
    "This is best assessed in an appointment, where a doctor can ask more and examine you. Please "
    "book one, and get care today if you feel unwell or are getting worse."
)


def generate_answer(
    question: Question,
    context: MemberContext,
    *,
    is_about_treatment: bool = False,
    asks_clinician: bool = False,
) -> Answer:
    """Compose an answer. `is_about_treatment` is the review gate's verdict on the question."""
    answer = Answer()
    if question.intent is Intent.MORE:
        context = replace(context, depth=Depth.DEEP)
    if is_about_treatment or question.medication_topics:
        write_medication_draft(answer, context, question)
    elif question.is_about_other_person and not context.new_memory_facts:
        answer.add_paragraph(OTHER_PERSON_TEXT)
    elif question.is_overview:
        write_overview_answer(answer, context, question.intent)
    elif question.topic:
        _write_topic_answer(answer, context, question, question.topic)
    elif question.marker_groups:
        _write_named_marker_answer(answer, context, question)
    elif asks_clinician:
        answer.add_reasoning("You asked for a clinician to read this.")
        answer.add_paragraph(ESCALATION_DRAFT_TEXT)
    else:
        write_conversational_answer(answer, context, question)

    if not answer.needs_clinician and not asks_clinician:
        _remove_repetition(answer, question)
    _note_differing_values(answer, context, question)
    _warn_of_critical_results(answer, context)
    _record_sources(answer, context, question)
    answer.offers_clinician |= question.unknown_word_count > 1 and not context.new_memory_facts
    return answer


def _write_named_marker_answer(answer: Answer, context: MemberContext, question: Question) -> None:
    intent = question.intent
    if intent is Intent.EFFECT:
        intent = Intent.IMPROVE
        if question.unknown_word_count:
            answer.add_paragraph(PARTIAL_GROUNDS_TEXT)
            answer.offers_clinician = True
    write_marker_answer(answer, context, intent, question.named_marker_codes)


def _write_topic_answer(
    answer: Answer, context: MemberContext, question: Question, topic: Topic
) -> None:
    match topic.kind:
        case TopicKind.SYMPTOM:
            write_symptom_answer(answer, context, question, topic)
        case TopicKind.IMPROVEMENT if question.marker_groups:
            _write_named_marker_answer(answer, context, question)
        case TopicKind.IMPROVEMENT:
            write_condition_answer(answer, context, question.intent, topic)
        case _:
            if topic.is_broad and question.unknown_word_count and not context.new_memory_facts:
                answer.add_paragraph(PARTIAL_GROUNDS_TEXT)
                answer.offers_clinician = True
            write_general_answer(answer, context, question, topic)


def _remove_repetition(answer: Answer, question: Question) -> None:
    """Drop what the earlier answers already said, except when the member asks about risk."""
    if not question.is_follow_up or question.intent is Intent.CONCERN:
        return
    said = "\n\n".join(question.referenced_answers).split("\n\n")
    answer.paragraphs = [paragraph for paragraph in answer.paragraphs if paragraph not in said]
    if not answer.paragraphs:
        answer.add_paragraph(EXHAUSTED_TEXT)
        answer.offers_clinician = True


def _note_differing_values(answer: Answer, context: MemberContext, question: Question) -> None:
    named_results = context.select_results(question.named_marker_codes)
    if not named_results or not answer.cited_results:
        return
    differing_codes = find_misstated_markers(question.text, context.results)
    if any(result.marker_code in differing_codes for result in named_results):
        answer.paragraphs.insert(0, DIFFERING_VALUE_TEXT)


def _warn_of_critical_results(answer: Answer, context: MemberContext) -> None:
    critical = [result for result in context.results.values() if result.is_critical]
    if critical:
        answer.cite_results(*critical)
        answer.paragraphs.insert(
            0,
            f"**Your latest {wording.join_marker_names(critical)} result was at a critical "
            "level.** If you haven't had care for it, get urgent care now.",
        )


def _record_sources(answer: Answer, context: MemberContext, question: Question) -> None:
    if answer.guide_titles:
        answer.add_reasoning(f"Used Markwell's guide to {' and to '.join(answer.guide_titles)}.")
    if context.new_memory_facts:
        answer.add_reasoning("Saved what you said about yourself to Memory.")
        if "?" not in question.text and not answer.needs_clinician:
            answer.paragraphs.insert(0, "Thanks, I'll remember that.")
