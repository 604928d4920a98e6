"""Answers about one marker, several markers or a body system."""

from collections.abc import Sequence

from markwell.advisor.answers import Answer
from markwell.advisor.built_in import sections, wording
from markwell.advisor.built_in.personalization import describe_personal_factors
from markwell.advisor.context import MarkerResult, MemberContext
from markwell.advisor.knowledge import Topic, TopicKind, load_topics
from markwell.advisor.vocabulary import Intent
from markwell.biomarkers.catalogue import get_biomarker
from markwell.profiles.choices import Depth

MAX_LISTED_RESULTS = 6
MAX_ADVICE_TOPICS = 2
ADVICE_INTENTS = (Intent.IMPROVE, Intent.FOOD)


def write_marker_answer(
    answer: Answer, context: MemberContext, intent: Intent | None, marker_codes: Sequence[str]
) -> None:
    results = context.select_results(marker_codes)
    if not results:
        _write_untested_answer(answer, context, intent, marker_codes)
        return
    sections.record_results_read(answer, context, results)
    flagged = [result for result in results if result.is_flagged]
    if flagged and intent in (*ADVICE_INTENTS, Intent.RETEST):
        answer.add_paragraph(sections.describe_results(answer, context, flagged))
    elif len(results) == 1:
        _describe_single_result(answer, context, intent, results[0])
    else:
        _describe_several_results(answer, context, intent, results)
    if flagged:
        write_guidance(answer, context, intent, flagged)
    elif intent in (*ADVICE_INTENTS, Intent.RETEST, Intent.CONCERN):
        _write_in_range_guidance(answer, intent, results)


def write_guidance(
    answer: Answer, context: MemberContext, intent: Intent | None, flagged: Sequence[MarkerResult]
) -> None:
    """Add what `intent` asks about the flagged results: causes, seriousness, steps or timing."""
    topics = sections.list_improvement_topics(flagged)[:MAX_ADVICE_TOPICS]
    if not topics:
        answer.add_paragraph(
            "One result outside the range is often temporary, so the usual next step is to repeat "
            "it. A clinician can tell you how soon, and you should see one if you feel unwell."
        )
        answer.offers_clinician = True
    for topic in topics:
        sections.record_topic_read(answer, topic)
        _write_topic_guidance(answer, context, intent, topic, flagged)
    answer.offers_clinician |= intent in (Intent.CONCERN, Intent.CAUSE)


def _write_topic_guidance(
    answer: Answer,
    context: MemberContext,
    intent: Intent | None,
    topic: Topic,
    flagged: Sequence[MarkerResult],
) -> None:
    results = [result for result in flagged if result.marker_code in topic.markers]
    heading = topic.title[0].upper() + topic.title[1:]
    match intent:
        case Intent.RETEST:
            answer.add_paragraph(
                f"Retest {wording.join_marker_names(results)} in **{topic.retest}**."
                if topic.retest
                else topic.summary
            )
        case Intent.CAUSE | Intent.CONCERN:
            factors = describe_personal_factors(answer, context, results, topic)
            answer.add_paragraph(topic.summary, factors)
            answer.add_paragraph(topic.seek_care or sections.describe_retest(topic))
        case Intent.IMPROVE | Intent.FOOD:
            if not topic.foods:
                answer.add_paragraph(topic.summary)
            sections.add_advice(answer, context, topic, len(topic.tips), heading)
            answer.add_paragraph(sections.describe_retest(topic), topic.seek_care)
        case Intent.CHANGE:
            answer.add_paragraph(sections.describe_retest(topic), topic.seek_care)
        case _:
            answer.add_paragraph(describe_personal_factors(answer, context, results, topic))
            if context.depth is Depth.DEEP:
                answer.add_paragraph(topic.detail or topic.summary)
            if context.depth is not Depth.LIGHT:
                tip_count = sections.TIP_COUNTS[context.depth]
                sections.add_advice(answer, context, topic, tip_count, heading)
            answer.add_paragraph(topic.seek_care)


def _describe_single_result(
    answer: Answer, context: MemberContext, intent: Intent | None, result: MarkerResult
) -> None:
    explanation = result.biomarker.explanation
    answer.cite_results(result)
    if intent is Intent.DEFINE:
        answer.add_paragraph(explanation.about)
    shows_history = intent is Intent.CHANGE or context.depth is Depth.DEEP
    answer.add_paragraph(
        wording.describe_status(result),
        wording.describe_change(result, context.today),
        wording.describe_history(result) if shows_history else "",
        sections.describe_staleness(context, [result]),
    )
    is_explained_by_topic = intent is Intent.CAUSE and sections.list_improvement_topics([result])
    if result.flag is None:
        answer.add_paragraph(explanation.about)
        answer.offers_clinician = True
    elif intent is not Intent.CHANGE and not is_explained_by_topic:
        answer.add_paragraph(getattr(explanation, result.flag))


def _describe_several_results(
    answer: Answer, context: MemberContext, intent: Intent | None, results: Sequence[MarkerResult]
) -> None:
    flagged = [result for result in results if result.is_flagged]
    if intent is Intent.DEFINE and not flagged:
        answer.add_paragraph(results[0].biomarker.explanation.about)
    if flagged:
        verb = wording.choose_verb(flagged)
        answer.add_paragraph(f"Your {wording.join_marker_names(flagged)} {verb} out of range.")
    else:
        answer.add_paragraph("None of these results is out of range.")
    ordered = sorted(results, key=lambda result: not result.is_flagged)
    listed = ordered[: max(MAX_LISTED_RESULTS, len(flagged))]
    answer.cite_results(*listed)
    answer.add_list(*(_describe_item(context, intent, result) for result in listed))
    if unlisted_count := len(results) - len(listed):
        answer.add_paragraph(f"Results has {unlisted_count} more, with nothing flagged.")
    answer.add_paragraph(sections.describe_staleness(context, listed))


def _describe_item(context: MemberContext, intent: Intent | None, result: MarkerResult) -> str:
    item = f"{wording.describe_list_item(result)}."
    if intent is Intent.CHANGE or result.has_large_change:
        return f"{item} {wording.describe_change(result, context.today)}"
    return item


def _write_in_range_guidance(
    answer: Answer, intent: Intent | None, results: Sequence[MarkerResult]
) -> None:
    if any(result.flag is None for result in results):
        answer.add_paragraph("Without a range that applies, a clinician is the one to judge this.")
        answer.offers_clinician = True
    elif intent is Intent.CONCERN:
        answer.add_paragraph("Nothing here is a concern, but see a doctor if you feel unwell.")
    else:
        answer.add_paragraph("Nothing here needs correcting, and a yearly test is enough.")


def _write_untested_answer(
    answer: Answer, context: MemberContext, intent: Intent | None, marker_codes: Sequence[str]
) -> None:
    names = wording.join_words(map(wording.format_marker_name, marker_codes[:3]), "or")
    answer.add_reasoning(f"Looked for {names} in your results and found none.")
    answer.add_paragraph(get_biomarker(marker_codes[0]).explanation.about)
    answer.add_paragraph(
        f"I don't have a result for {names} from you yet. You can book a draw from the menu, or "
        "import an earlier report in Results."
    )
    topics = [
        topic
        for topic in load_topics().values()
        if topic.kind is TopicKind.IMPROVEMENT and marker_codes[0] in topic.markers
    ]
    if topics and intent in ADVICE_INTENTS:
        heading = f"General guidance on {topics[0].title}"
        sections.add_advice(answer, context, topics[0], len(topics[0].tips), heading)
