"""Drafts for a clinician, written so that they can be released to the member unchanged."""

from markwell.advisor.answers import Answer
from markwell.advisor.built_in import sections, wording
from markwell.advisor.context import MemberContext
from markwell.advisor.knowledge import Topic
from markwell.advisor.questions import Question, parse_question

MAX_DRAFT_TOPICS = 2


def write_medication_draft(answer: Answer, context: MemberContext, question: Question) -> None:
    answer.needs_clinician = True
    topics = question.medication_topics[:MAX_DRAFT_TOPICS]
    results = context.select_results(question.marker_codes)
    sections.record_results_read(answer, context, results)
    answer.add_paragraph(sections.describe_results(answer, context, results))
    current_medications = _identify_current_medications(context)
    for topic in topics:
        sections.record_topic_read(answer, topic)
        answer.add_paragraph(_describe_indication(context, topic), topic.summary)
        names_by_topic_id = {other.id: other.title for other in topics} | current_medications
        interactions = [
            text.format(medication=names_by_topic_id[topic_id])
            for topic_id, text in topic.interactions.items()
            if topic_id in names_by_topic_id
        ]
        answer.add_list(*interactions, *topic.tips)
    if not topics:
        answer.add_reasoning("Found no guide to this particular medicine or supplement.")
        answer.add_paragraph(
            "Please don't start, stop or change a medicine or supplement on your own. Your "
            "prescriber or pharmacist can check it against your history and what you already take."
        )
    _add_profile_cautions(answer, context)


def _identify_current_medications(context: MemberContext) -> dict[str, str]:
    """Map the id of each medication topic that the member takes to the name to call it by."""
    names_by_topic_id = {
        topic.id: topic.title
        for fact in context.memory_facts
        for topic in parse_question(fact).medication_topics
    }
    for entry in context.medications:
        for topic in parse_question(entry).medication_topics:
            names_by_topic_id[topic.id] = entry[0].lower() + entry[1:]
    return names_by_topic_id


def _describe_indication(context: MemberContext, topic: Topic) -> str:
    if topic.indication is None:
        return ""
    result = context.results.get(topic.indication.marker_code)
    is_indicated = result is not None and result.flag is topic.indication.flag
    return topic.indication.text if is_indicated else topic.indication.otherwise


def _add_profile_cautions(answer: Answer, context: MemberContext) -> None:
    if entries := (*context.medications, *context.supplements):
        answer.add_reasoning(f"Your profile lists {wording.join_words(entries)}.")
    if context.medication_allergies:
        allergies = wording.join_words(context.medication_allergies)
        answer.add_paragraph(f"Tell any prescriber about your allergy to {allergies}.")
    if context.is_pregnant:
        answer.add_paragraph(
            "As you are pregnant, check any change with your maternity team first."
        )
