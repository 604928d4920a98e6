"""Answers about one marker, several markers or a body system."""

from collections.abc import Sequence

from markwell.advisor.answers import Answer
from markwell.advisor.built_in import sections, wording
from markwell.advisor.built_in.guidance import write_guidance
from markwell.advisor.context import MarkerResult, MemberContext
from markwell.advisor.knowledge import Topic, TopicKind, load_topics
from markwell.advisor.vocabulary import Intent
from markwell.biomarkers.catalogue import get_biomarker
from markwell.phrasing import join_words
from markwell.profiles.choices import Depth

MAX_LISTED_RESULTS = 6
ADVICE_INTENTS = (Intent.IMPROVE, Intent.FOOD)
# These ask what to do, so their answer states the values only briefly.
ACTION_INTENTS = (*ADVICE_INTENTS, Intent.RETEST, Intent.CONCERN, Intent.DOCTOR_VISIT)


def write_marker_answer(
    answer: Answer, context: MemberContext, intent: Intent | None, marker_codes: Sequence[str]
) -> None:
    results = context.select_results(marker_codes)
    if not results:
        _write_untested_answer(answer, context, intent, marker_codes)
        return
    sections.record_results_read(answer, results)
    flagged = [result for result in results if result.is_flagged]
    if flagged and intent in ACTION_INTENTS:
        answer.add_paragraph(sections.describe_results(answer, context, flagged))
    elif len(results) == 1:
        _describe_single_result(answer, context, intent, results[0])
    else:
        _describe_several_results(answer, context, intent, results)
    if flagged:
        write_guidance(answer, context, intent, flagged)
    elif intent in ACTION_INTENTS:
        _write_in_range_guidance(answer, context, intent, results)


def write_condition_answer(
    answer: Answer, context: MemberContext, intent: Intent | None, topic: Topic
) -> None:
    """Answer a question that names an improvement topic, such as "Am I anemic?"."""
    indication = topic.indication
    result = context.results.get(indication.marker_code) if indication else None
    if indication and result and result.flag and intent not in ADVICE_INTENTS:
        is_met = indication.is_met(context.results)
        answer.add_paragraph(indication.text if is_met else indication.otherwise)
    if intent is Intent.DEFINE:
        sections.record_topic_read(answer, topic)
        answer.add_paragraph(topic.summary)
    write_marker_answer(
        answer, context, None if intent is Intent.DEFINE else intent, topic.marker_codes
    )


def _describe_single_result(
    answer: Answer, context: MemberContext, intent: Intent | None, result: MarkerResult
) -> None:
    explanation = result.biomarker.explanation
    answer.cite_results(result)
    if intent is Intent.DEFINE or result.flag is None:
        answer.add_paragraph(explanation.about)
    answer.add_paragraph(
        wording.describe_status(result),
        wording.describe_change(result, context.today),
        sections.describe_staleness(context, [result]),
    )
    if intent is Intent.CHANGE or context.depth is Depth.DEEP:
        answer.add_paragraph(wording.describe_history(result))
    is_explained_by_topic = intent is Intent.CAUSE and sections.list_improvement_topics([result])
    is_brief = intent is Intent.CHANGE or (context.depth is Depth.LIGHT and not intent)
    if result.flag is None:
        answer.offers_clinician = True
    elif not is_brief and not is_explained_by_topic:
        answer.add_paragraph(getattr(explanation, result.flag))


def _describe_several_results(
    answer: Answer, context: MemberContext, intent: Intent | None, results: Sequence[MarkerResult]
) -> None:
    flagged = [result for result in results if result.is_flagged]
    if intent is Intent.DEFINE:
        defined = results if len(results) == 2 else results[:1]
        answer.add_paragraph(*(result.biomarker.explanation.about for result in defined))
    if flagged:
        names, verb = wording.join_marker_names(flagged), wording.choose_verb(flagged)
        answer.add_paragraph(
            f"Your {names} {verb} out of range.",
            getattr(flagged[0].biomarker.explanation, str(flagged[0].flag)),
        )
    elif all(result.flag for result in results):
        answer.add_paragraph("These are all in range.")
    ordered = sorted(results, key=lambda result: not result.is_flagged)
    listed = ordered[: max(MAX_LISTED_RESULTS, len(flagged))]
    answer.cite_results(*listed)
    answer.add_list(*(_describe_item(context, intent, result) for result in listed))
    if len(listed) < len(results):
        answer.add_paragraph("The rest are in the Results tab, and none of them is flagged.")
    answer.add_paragraph(sections.describe_staleness(context, listed))


def _describe_item(context: MemberContext, intent: Intent | None, result: MarkerResult) -> str:
    item = f"{wording.describe_list_item(result)}."
    if intent is Intent.CHANGE or (result.is_flagged and result.has_large_change):
        return f"{item} {wording.describe_change(result, context.today)}"
    return item


def _write_in_range_guidance(
    answer: Answer, context: MemberContext, intent: Intent | None, results: Sequence[MarkerResult]
) -> None:
    if any(result.flag is None for result in results):
        answer.add_paragraph("Without a range that applies, a clinician is the one to judge this.")
        answer.offers_clinician = True
    elif intent is Intent.RETEST:
        answer.add_paragraph("Once a year is enough, unless your doctor has asked for more.")
    elif intent in ADVICE_INTENTS:
        answer.add_paragraph("Nothing here needs correcting.")
        _add_general_advice(answer, context, results[0].marker_code, "To keep it that way")
    else:
        answer.add_paragraph("Nothing here is a concern, but see a doctor if you feel unwell.")


def _write_untested_answer(
    answer: Answer, context: MemberContext, intent: Intent | None, marker_codes: Sequence[str]
) -> None:
    sections.record_untested_markers(answer, context, marker_codes[:3])
    names = join_words(map(wording.format_marker_name, marker_codes[:3]), "or")
    answer.add_paragraph(get_biomarker(marker_codes[0]).explanation.about)
    answer.add_paragraph(
        f"I don't have a result for {names} from you yet. You can book a draw from the menu, or "
        "import an earlier report in Results."
    )
    if intent in ADVICE_INTENTS:
        _add_general_advice(answer, context, marker_codes[0], "What generally keeps it in range")


def _add_general_advice(
    answer: Answer, context: MemberContext, marker_code: str, heading: str
) -> None:
    topics = (
        topic
        for topic in load_topics().values()
        if topic.kind is TopicKind.IMPROVEMENT and marker_code in topic.markers and topic.foods
    )
    if topic := next(topics, None):
        sections.add_advice(answer, context, topic, 1, heading)
