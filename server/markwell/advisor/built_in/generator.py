"""Chooses the kind of answer that a question needs."""

from dataclasses import replace

from markwell.advisor.answers import Answer
from markwell.advisor.built_in.marker_answers import write_marker_answer
from markwell.advisor.built_in.medication_drafts import write_medication_draft
from markwell.advisor.built_in.overview_answers import write_overview_answer
from markwell.advisor.built_in.topic_answers import write_general_answer, write_symptom_answer
from markwell.advisor.built_in.wording import join_marker_names
from markwell.advisor.context import MemberContext
from markwell.advisor.knowledge import Topic, TopicKind
from markwell.advisor.questions import Question
from markwell.advisor.vocabulary import Intent
from markwell.profiles.choices import Depth

MAX_RECALLED_FACTS = 10

CAPABILITIES_TEXT = (
    "I'm Markwell's AI advisor, not a doctor. I can explain any of your results, say what changed "
    "and whether it matters, check a symptom against your bloodwork, and help with sleep, food, "
    "training, fertility and preparing for a draw."
)
NO_GROUNDS_TEXT = (
    "I don't have reliable information on that, and I'd rather not guess. If it's about your "
    "health, a clinician can answer it, and if you feel unwell or are getting worse, get care "
    "today."
)
PARTIAL_GROUNDS_TEXT = (
    "I don't have anything on that specifically, but here is the general picture."
)
CLINICIAN_TEXT = "Of course. Tap **Ask a clinician** below and I'll pass this conversation on."
ESCALATION_DRAFT_TEXT = (
    "This is best assessed in an appointment, where a doctor can ask more and examine you. Please "
    "book one, and get care today if you feel unwell or are getting worse."
)
THANKS_TEXT = "You're welcome. Ask me whenever something else comes up."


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
    if context.new_memory_facts:
        answer.add_reasoning("Saved what you said about yourself to Memory.")
    if is_about_treatment or question.medication_topics:
        write_medication_draft(answer, context, question)
    elif question.is_overview:
        write_overview_answer(answer, context, question.intent)
    elif question.topic:
        _write_topic_answer(answer, context, question, question.topic)
    elif question.marker_groups:
        write_marker_answer(answer, context, question.intent, question.named_marker_codes)
    elif asks_clinician:
        answer.add_reasoning("You asked for a clinician to read this.")
        answer.add_paragraph(ESCALATION_DRAFT_TEXT)
    else:
        _write_conversational_answer(answer, context, question)
    _warn_of_critical_results(answer, context)
    if context.new_memory_facts and "?" not in question.text and not answer.needs_clinician:
        answer.paragraphs.insert(0, "Thanks, I'll remember that.")
    answer.offers_clinician |= question.unknown_word_count > 1 and not context.new_memory_facts
    return answer


def _warn_of_critical_results(answer: Answer, context: MemberContext) -> None:
    critical = [result for result in context.results.values() if result.is_critical]
    if critical:
        answer.cite_results(*critical)
        answer.paragraphs.insert(
            0,
            f"**Your latest {join_marker_names(critical)} result was at a critical level.** If you "
            "haven't had care for it, get urgent care now.",
        )


def _write_topic_answer(
    answer: Answer, context: MemberContext, question: Question, topic: Topic
) -> None:
    match topic.kind:
        case TopicKind.SYMPTOM:
            write_symptom_answer(answer, context, question, topic)
        case TopicKind.IMPROVEMENT:
            marker_codes = question.named_marker_codes or tuple(topic.markers)
            write_marker_answer(answer, context, question.intent, marker_codes)
        case _:
            if topic.is_broad and question.unknown_word_count and not context.new_memory_facts:
                answer.add_paragraph(PARTIAL_GROUNDS_TEXT)
                answer.offers_clinician = True
            write_general_answer(answer, context, question, topic)


def _write_conversational_answer(
    answer: Answer, context: MemberContext, question: Question
) -> None:
    intent = None if question.unknown_word_count > 1 else question.intent
    match intent:
        case Intent.MEMORY:
            _recall_facts(answer, context)
        case Intent.GREETING:
            greeting = f"Hello, {context.first_name}." if context.first_name else "Hello."
            answer.add_paragraph(greeting, CAPABILITIES_TEXT)
        case Intent.CAPABILITIES:
            answer.add_paragraph(CAPABILITIES_TEXT)
        case Intent.THANKS:
            answer.add_paragraph(THANKS_TEXT)
        case Intent.CLINICIAN:
            answer.add_paragraph(CLINICIAN_TEXT)
            answer.offers_clinician = True
        case _ if context.new_memory_facts and "?" not in question.text:
            answer.add_paragraph("You can see or delete it in Settings, under Memory.")
        case _:
            answer.add_reasoning("Found no marker or guide that covers this question.")
            answer.add_paragraph(NO_GROUNDS_TEXT)
            answer.offers_clinician = True


def _recall_facts(answer: Answer, context: MemberContext) -> None:
    answer.add_reasoning("Read the facts saved in Memory.")
    answer.add_paragraph("I can see your profile, results, logs and check-ins.")
    if context.memory_facts:
        answer.add_list(*context.memory_facts[:MAX_RECALLED_FACTS], heading="You've also told me")
        answer.add_paragraph("You can delete any of these in Settings, under Memory.")
    else:
        answer.add_paragraph("I haven't saved anything from our conversations yet.")
