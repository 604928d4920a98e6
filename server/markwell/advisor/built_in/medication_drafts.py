"""Drafts for a clinician, written so that they can be released to the member unchanged."""

from markwell.advisor.answers import Answer
from markwell.advisor.built_in import sections
from markwell.advisor.built_in.allergies import warn_of_drug_allergies
from markwell.advisor.context import MemberContext
from markwell.advisor.knowledge import Topic, TopicKind, load_topics
from markwell.advisor.parsing import parse_question
from markwell.advisor.questions import Question
from markwell.advisor.vocabulary import Intent
from markwell.phrasing import join_words

MAX_DRAFT_TOPICS = 2

NO_GUIDANCE_TEXT = (
    "Please don't start, stop or change a medicine on your own. Your prescriber or pharmacist can "
    "check it against your history and what you already take."
)


def write_medication_draft(answer: Answer, context: MemberContext, question: Question) -> None:
    answer.needs_clinician = True
    if question.intent is Intent.MEDICATION_LIST:
        _list_medications(answer, context)
        return
    warn_of_drug_allergies(answer, context, question)
    results = context.select_results(question.marker_codes)
    sections.record_results_read(answer, results)
    answer.add_paragraph(sections.describe_results(answer, context, results))
    topics = _choose_topics(context, question)
    # Asking about two medications at once is a question about their interaction.
    names_by_topic_id = {topic.id: topic.title for topic in topics} | _identify_medications(context)
    for topic in topics:
        sections.record_topic_read(answer, topic)
        answer.add_paragraph(
            sections.describe_bmi(answer, context, topic),
            _describe_indication(context, topic),
            topic.summary,
        )
        interactions = (
            text.format(medication=names_by_topic_id[topic_id])
            for topic_id, text in topic.interactions.items()
            if topic_id in names_by_topic_id
        )
        answer.add_list(*interactions, *topic.tips)
    if not topics and question.topic:
        sections.record_topic_read(answer, question.topic)
        answer.add_paragraph(question.topic.summary)
    if not topics:
        answer.add_reasoning("Found no guidance on this particular medicine.")
        answer.add_paragraph(NO_GUIDANCE_TEXT)
    answer.add_paragraph(question.topic.seek_care if question.topic else "")
    _add_profile_cautions(answer, context)


def _list_medications(answer: Answer, context: MemberContext) -> None:
    answer.add_reasoning("Read your profile and log.")
    answer.add_list(*context.medications, heading="Medications")
    answer.add_list(*context.supplements, heading="Supplements")
    answer.add_list(*context.medication_allergies, heading="Medication allergies")
    answer.add_paragraph(
        "That is what your profile and log list."
        if answer.paragraphs
        else "Your profile and log list no medications or supplements.",
        "You can update them in Settings, under Profile.",
    )


def _choose_topics(context: MemberContext, question: Question) -> list[Topic]:
    """Return the named medications or, failing that, those that the member's results call for."""
    named_topics = [topic for topic in question.medication_topics if not topic.is_broad]
    if named_topics or not (question.medication_topics or question.marker_groups):
        return named_topics[:MAX_DRAFT_TOPICS]
    indicated_topics = (
        topic
        for topic in load_topics().values()
        if topic.kind is TopicKind.MEDICATION
        and topic.indication
        and topic.indication.is_met(context.results)
    )
    return [*indicated_topics, *question.medication_topics]


def _identify_medications(context: MemberContext) -> dict[str, str]:
    """Map the id of each medication topic that the member takes to the name to call it by."""
    names_by_topic_id = {
        topic.id: topic.title
        for fact in context.memory_facts
        for topic in parse_question(fact).medication_topics
    }
    for entry in context.medications:
        for topic in parse_question(entry).medication_topics:
            names_by_topic_id[topic.id] = entry.lower() if entry.istitle() else entry
    return names_by_topic_id


def _describe_indication(context: MemberContext, topic: Topic) -> str:
    if topic.indication is None:
        return ""
    is_met = topic.indication.is_met(context.results)
    return topic.indication.text if is_met else topic.indication.otherwise


def _add_profile_cautions(answer: Answer, context: MemberContext) -> None:
    if entries := (*context.medications, *context.supplements):
        answer.add_reasoning(f"Your profile and log list {join_words(entries)}.")
    if context.medication_allergies:
        allergies = join_words(context.medication_allergies)
        answer.add_reasoning(f"Your profile lists an allergy to {allergies}.")
    if context.is_pregnant:
        answer.add_paragraph("As you are pregnant, check any change with your maternity team.")
