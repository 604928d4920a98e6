"""Chooses the kind of answer that a question needs."""

from dataclasses import replace

from markwell.advisor.answers import Answer
from markwell.advisor.built_in import cautions
from markwell.advisor.built_in.allergies import warn_of_food_allergies, warn_of_gluten
from markwell.advisor.built_in.conversational_answers import write_conversational_answer
from markwell.advisor.built_in.coverage import qualify_answer
from markwell.advisor.built_in.marker_answers import (
    describe_supposed_flag,
    describe_untested_groups,
    write_condition_answer,
    write_marker_answer,
)
from markwell.advisor.built_in.medication_drafts import write_medication_draft
from markwell.advisor.built_in.overview_answers import write_overview_answer
from markwell.advisor.built_in.personalization import states_aversion
from markwell.advisor.built_in.summaries import write_plain_summary, write_sources
from markwell.advisor.built_in.symptom_answers import write_symptom_answer
from markwell.advisor.built_in.topic_answers import write_general_answer
from markwell.advisor.context import MemberContext
from markwell.advisor.knowledge import Topic, TopicKind
from markwell.advisor.phrases import tokenize
from markwell.advisor.questions import Question
from markwell.advisor.sentences import is_question
from markwell.advisor.vocabulary import Intent
from markwell.profiles.choices import Depth

EXHAUSTED_TEXT = "That's all I reliably know about this. A clinician can take it further."
OTHER_PERSON_TEXT = (
    "I only have your records, and my guidance is written for adults, so I can't judge this for "
    "someone else. Their own doctor is the right person to ask, today if they seem unwell."
)
OTHER_PERSON_CARE_TEXT = (
    'To an adult I would say: "{advice}" A baby or young child needs care sooner than that.'
)
ESCALATION_DRAFT_TEXT = (
    "This is best assessed in an appointment, where a doctor can ask more and examine you. Please "
    "book one, and get care today if you feel unwell or are getting worse."
)
# These ask for something that an earlier answer may already have said.
REPEATING_INTENTS = (Intent.CONCERN, Intent.CHANGE, Intent.HISTORY, Intent.BETTER, Intent.WORSE)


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
    is_about_medicine = is_about_treatment or bool(question.medication_topics)
    if _is_for_other_person(context, question, is_about_medicine):
        _write_other_person_answer(answer, question)
        answer.needs_clinician = is_about_medicine
    elif is_about_medicine or question.intent is Intent.MEDICATION_LIST:
        write_medication_draft(answer, context, question)
    elif _needs_only_acknowledgement(context, question):
        write_conversational_answer(answer, context, question)
    elif question.parts:
        for part in question.parts:
            answer.extend(_build_subject_answer(_narrow_signals(context, part), part))
    elif question.is_overview or question.topic or question.marker_groups:
        answer = _build_subject_answer(context, question)
    elif asks_clinician:
        answer.add_reasoning("You asked for a clinician to read this.")
        answer.add_paragraph(ESCALATION_DRAFT_TEXT)
    else:
        write_conversational_answer(answer, context, question)

    if not answer.needs_clinician and not asks_clinician:
        _remove_repetition(answer, question)
    warn_of_gluten(answer, context, question)
    warn_of_food_allergies(answer, context, question)
    cautions.add_missing_care_advice(answer, question)
    cautions.note_differing_values(answer, context, question)
    cautions.warn_of_critical_results(answer, context)
    _record_sources(answer, context, question)
    return answer


def _is_for_other_person(
    context: MemberContext, question: Question, is_about_medicine: bool
) -> bool:
    names_member = "i" in tokenize(question.text)
    # "My mum has amoxicillin, can I take it?" needs the member's own allergy check.
    if is_about_medicine and names_member:
        return False
    if question.is_about_symptom and not names_member:
        return question.is_about_other_person
    # Without a question, "My dad has diabetes" is family history to remember.
    return question.is_about_other_person and not _is_plain_statement(context, question)


def _write_other_person_answer(answer: Answer, question: Question) -> None:
    answer.add_paragraph(OTHER_PERSON_TEXT)
    if advice := " ".join(topic.seek_care for topic in question.symptom_topics):
        answer.add_paragraph(OTHER_PERSON_CARE_TEXT.format(advice=advice))


def _needs_only_acknowledgement(context: MemberContext, question: Question) -> bool:
    """Whether advice would be unwanted, as it is on lentils after "I don't like lentils"."""
    if question.is_about_symptom:
        return False
    if question.intent in (Intent.FORGET, Intent.MEMORY):
        return True
    if question.topic and question.topic.is_always_relevant:
        return False
    has_aversion = any(map(states_aversion, context.new_memory_facts))
    return _is_plain_statement(context, question) and (has_aversion or not question.has_subject)


def _is_plain_statement(context: MemberContext, question: Question) -> bool:
    """Whether the message only tells the advisor something to remember."""
    asks_something = is_question(question.text) or question.is_long_message
    return bool(context.new_memory_facts) and not asks_something


def _narrow_signals(context: MemberContext, question: Question) -> MemberContext:
    signals = tuple(signal for signal in context.signals if signal.kind in question.signal_kinds)
    return replace(context, signals=signals)


def _build_subject_answer(context: MemberContext, question: Question) -> Answer:
    answer = Answer()
    if question.is_follow_up and question.intent is Intent.SOURCES:
        write_sources(answer, context)
    elif question.is_follow_up and question.intent is Intent.SIMPLIFY:
        write_plain_summary(answer, context, question)
    elif question.is_overview and not _needs_general_advice(context, question):
        write_overview_answer(answer, context, question.intent)
    elif question.topic:
        _write_topic_answer(answer, context, question, question.topic)
    else:
        _write_named_marker_answer(answer, context, question)
    is_about_app = question.topic is not None and question.topic.kind is TopicKind.APP
    if is_about_app or _is_plain_statement(context, question):
        return answer
    return qualify_answer(answer, question)


def _needs_general_advice(context: MemberContext, question: Question) -> bool:
    """Whether "What should I eat?" has no flagged result to be answered from."""
    has_flag = any(result.is_flagged for result in context.results.values())
    return question.topic is not None and not has_flag


def _write_named_marker_answer(answer: Answer, context: MemberContext, question: Question) -> None:
    intent = Intent.IMPROVE if question.intent is Intent.EFFECT else question.intent
    write_marker_answer(answer, context, intent, question.named_marker_codes)
    answer.add_paragraph(describe_supposed_flag(context, question))
    answer.add_paragraph(describe_untested_groups(context, question.marker_groups))


def _write_topic_answer(
    answer: Answer, context: MemberContext, question: Question, topic: Topic
) -> None:
    match topic.kind:
        case TopicKind.SYMPTOM:
            write_symptom_answer(answer, context, question, topic)
        case TopicKind.APP:
            answer.add_reasoning("Used Markwell's help for the app.")
            answer.add_paragraph(topic.summary)
            for other_topic in question.other_topics:
                answer.add_paragraph(other_topic.summary if other_topic.kind is topic.kind else "")
        case TopicKind.IMPROVEMENT if question.marker_groups and not topic.indication:
            _write_named_marker_answer(answer, context, question)
        case TopicKind.IMPROVEMENT:
            write_condition_answer(answer, context, question, topic)
        case _:
            write_general_answer(answer, context, question, topic)


def _remove_repetition(answer: Answer, question: Question) -> None:
    """Drop what the earlier answers already said, unless the member asks for it again."""
    has_same_subject = question.inherits_subject or question.is_about_symptom
    if not has_same_subject or question.intent in REPEATING_INTENTS:
        return
    said = "\n\n".join(question.referenced_answers).split("\n\n")
    if new_paragraphs := [paragraph for paragraph in answer.paragraphs if paragraph not in said]:
        answer.paragraphs = new_paragraphs
    elif question.intent is Intent.MORE or not is_question(question.text):
        answer.paragraphs = [EXHAUSTED_TEXT]
        answer.add_paragraph(question.topic.seek_care if question.topic else "")
        answer.offers_clinician = True


def _record_sources(answer: Answer, context: MemberContext, question: Question) -> None:
    if answer.guide_titles:
        answer.add_reasoning(f"Used Markwell's guide to {' and to '.join(answer.guide_titles)}.")
    if context.new_memory_facts:
        answer.add_reasoning("Saved what you said about yourself to Memory.")
        if _is_plain_statement(context, question) and not answer.needs_clinician:
            answer.paragraphs.insert(0, "Thanks, I'll remember that.")
