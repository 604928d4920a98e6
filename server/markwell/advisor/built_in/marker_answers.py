"""Answers about one marker, several markers or a body system."""

import re
from collections.abc import Sequence

from markwell.advisor.answers import Answer
from markwell.advisor.built_in import sections, wording
from markwell.advisor.built_in.guidance import ADVICE_INTENTS, write_guidance
from markwell.advisor.context import MarkerResult, MemberContext
from markwell.advisor.knowledge import Topic, TopicKind, load_topics
from markwell.advisor.questions import Question
from markwell.advisor.vocabulary import Intent, MarkerGroup
from markwell.biomarkers.catalogue import get_biomarker
from markwell.phrasing import format_marker_name, join_words
from markwell.profiles.choices import Depth

MAX_LISTED_RESULTS = 6
MAX_DATED_HISTORIES = 2
MAX_UNTESTED_NAMES = 3
# These ask what to do, so their answer states the values only briefly.
ACTION_INTENTS = (*ADVICE_INTENTS, Intent.RETEST, Intent.CONCERN, Intent.DOCTOR_VISIT)

_SUPPOSED_FLAG = re.compile(r"\b(?:an?|causes?|do|does|if .*|would) (low|high)\b", re.IGNORECASE)


def write_marker_answer(
    answer: Answer, context: MemberContext, intent: Intent | None, marker_codes: Sequence[str]
) -> None:
    if intent in (Intent.BETTER, Intent.WORSE):
        intent = Intent.CHANGE
    results = context.select_results(marker_codes)
    if intent is Intent.TARGET:
        answer.add_paragraph(_describe_target(answer, marker_codes))
    if not results:
        _write_untested_answer(answer, context, intent, marker_codes)
        return
    sections.record_results_read(answer, results)
    flagged = [result for result in results if result.is_flagged]
    if flagged and intent in ACTION_INTENTS:
        answer.add_paragraph(sections.describe_results(answer, context, flagged))
    elif intent in (Intent.HISTORY, Intent.DRAW_DATE) and any(r.earlier for r in results):
        _describe_histories(answer, results)
    elif len(results) == 1:
        _describe_single_result(answer, context, intent, results[0])
    else:
        _describe_several_results(answer, context, intent, results)
    if flagged:
        write_guidance(answer, context, intent, flagged)
    elif intent in ACTION_INTENTS:
        _write_in_range_guidance(answer, context, intent, results)


def write_condition_answer(
    answer: Answer, context: MemberContext, question: Question, topic: Topic
) -> None:
    """Answer a question that names an improvement topic, such as "Am I anemic?"."""
    intent, indication = question.intent, topic.indication
    result = context.results.get(indication.marker_code) if indication else None
    if indication and result and result.flag and intent not in ADVICE_INTENTS:
        is_met = indication.is_met(context.results)
        answer.add_paragraph(indication.text if is_met else indication.otherwise)
    if intent is Intent.DEFINE:
        sections.record_topic_read(answer, topic)
        answer.add_paragraph(topic.summary)
    marker_codes = question.named_marker_codes or topic.marker_codes
    write_marker_answer(answer, context, None if intent is Intent.DEFINE else intent, marker_codes)


def describe_supposed_flag(context: MemberContext, question: Question) -> str:
    """Answer "What does a low MCH mean?" for a member whose own result is not low."""
    match, code = _SUPPOSED_FLAG.search(question.text), question.named_marker_codes[0]
    flag = match[1].lower() if match else None
    if flag is None or (code in context.results and context.results[code].flag == flag):
        return ""
    explanation = getattr(get_biomarker(code).explanation, flag)
    return f'If your {format_marker_name(code)} were {flag}, I would tell you: "{explanation}"'


def describe_untested_groups(context: MemberContext, groups: Sequence[MarkerGroup]) -> str:
    """Name what an answer from some of `groups` leaves out, so that it reads as no all-clear."""
    if not any(context.select_results(group.marker_codes) for group in groups):
        return ""
    codes = [
        code
        for group in groups
        if _lacks_main_markers(context, group)
        for code in group.marker_codes
        if code not in context.results
    ]
    if not codes:
        return ""
    names = join_words(map(format_marker_name, codes[:MAX_UNTESTED_NAMES]), "or")
    return f"That is only part of the picture, because I have no result for {names} from you."


def _lacks_main_markers(context: MemberContext, group: MarkerGroup) -> bool:
    """A group lists its main marker first. A pair, such as hsCRP and CRP, needs either one."""
    main_codes = group.marker_codes if len(group.marker_codes) <= 2 else group.marker_codes[:1]
    return not context.select_results(main_codes)


def _describe_target(answer: Answer, marker_codes: Sequence[str]) -> str:
    for topic in load_topics().values():
        if topic.target and marker_codes[0] in topic.markers:
            sections.record_topic_read(answer, topic)
            return topic.target
    return "I know of no agreed ideal level for this beyond the lab's range."


def _describe_histories(answer: Answer, results: Sequence[MarkerResult]) -> None:
    compared = [result for result in results if result.earlier][:MAX_LISTED_RESULTS]
    answer.cite_results(*compared)
    if len(compared) > MAX_DATED_HISTORIES:
        answer.add_list(*map(wording.describe_long_term_movement, compared))
        return
    for result in compared:
        measurements = (*result.earlier, result.latest)
        name = format_marker_name(result.marker_code)
        answer.add_list(
            *(wording.describe_dated_value(item, result.unit) for item in measurements),
            heading=f"Your last {len(measurements)} {name} results",
        )
        answer.add_paragraph(f"The latest is {wording.describe_position(result)}.")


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
    if intent is Intent.CHANGE and result.earlier and result.change is None:
        answer.add_paragraph(
            "I don't know this marker's normal variation, so I can't say if that is real."
        )
    if intent is Intent.CHANGE or context.depth is Depth.DEEP:
        answer.add_paragraph(wording.describe_history(result))
    if intent is Intent.CAUSE and result.has_large_change and not result.is_flagged:
        answer.add_paragraph("It is in range, and the result alone can't tell me why it moved.")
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
    named_codes = marker_codes[:MAX_UNTESTED_NAMES]
    sections.record_untested_markers(answer, context, named_codes)
    names = join_words(map(format_marker_name, named_codes), "or")
    if len(marker_codes) <= 2 or intent is Intent.DEFINE:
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
