"""Answers about a symptom or a general topic, set against the member's own data."""

from collections.abc import Sequence

from markwell.advisor.answers import Answer
from markwell.advisor.built_in import sections, wording
from markwell.advisor.built_in.marker_answers import write_guidance, write_marker_answer
from markwell.advisor.built_in.personalization import describe_personal_factors
from markwell.advisor.context import MarkerResult, MemberContext
from markwell.advisor.knowledge import Topic, matches_direction
from markwell.advisor.questions import Question
from markwell.advisor.vocabulary import Intent
from markwell.profiles.choices import Depth
from markwell.results.flags import Flag

MARKER_FOLLOW_UP_INTENTS = (Intent.IMPROVE, Intent.FOOD, Intent.RETEST, Intent.CONCERN)


def write_symptom_answer(
    answer: Answer, context: MemberContext, question: Question, topic: Topic
) -> None:
    candidates = context.select_results(topic.markers)
    causes = [result for result in candidates if matches_direction(result, topic.markers)]
    if causes and question.is_follow_up and question.intent is Intent.CHANGE:
        write_marker_answer(answer, context, question.intent, [r.marker_code for r in causes])
        return
    sections.record_results_read(answer, context, context.select_results(question.marker_codes))
    _record_untested_markers(answer, context, topic)
    answer.add_paragraph(_judge_named_markers(answer, context, question, causes))
    if causes and question.intent in MARKER_FOLLOW_UP_INTENTS:
        answer.add_paragraph(_describe_causes(answer, context, topic, causes))
        write_guidance(answer, context, question.intent, causes)
        return
    if causes:
        _write_explained_symptom(answer, context, topic, causes)
    else:
        _write_unexplained_symptom(answer, context, topic)
    sections.record_topic_read(answer, topic)
    answer.add_paragraph(topic.seek_care)
    answer.offers_clinician = True


def write_general_answer(
    answer: Answer, context: MemberContext, question: Question, topic: Topic
) -> None:
    results = context.select_results(question.marker_codes)
    sections.record_results_read(answer, context, results)
    own_data = (
        sections.describe_signals(answer, context),
        sections.describe_results(answer, context, results),
        describe_personal_factors(answer, context, results, topic),
    )
    if topic.signals and not topic.related_markers:
        # The member's own average is the direct answer to "How is my sleep?".
        answer.add_paragraph(*own_data)
    answer.add_paragraph(topic.summary)
    answer.add_paragraph(*own_data)
    if topic.signals and not context.signals:
        answer.add_reasoning("Found no recent wearable, log or check-in data on this.")
    if context.depth is Depth.DEEP:
        answer.add_paragraph(topic.detail)
    tip_count = 1 if context.depth is Depth.LIGHT else len(topic.tips)
    sections.add_advice(answer, context, topic, tip_count)
    answer.add_paragraph(topic.seek_care)


def _write_explained_symptom(
    answer: Answer, context: MemberContext, topic: Topic, causes: Sequence[MarkerResult]
) -> None:
    in_range = [r for r in context.select_results(topic.markers) if r.flag is Flag.NORMAL]
    ruled_out = "those are" if len(in_range) > 1 else "that is"
    answer.add_paragraph(
        _describe_causes(answer, context, topic, causes),
        f"Your {wording.describe_in_range(in_range)}, so {ruled_out} less likely."
        if in_range
        else "",
    )
    answer.cite_results(*in_range[:2])
    answer.add_paragraph(
        sections.describe_signals(answer, context),
        describe_personal_factors(answer, context, causes, topic),
    )
    if context.depth is Depth.DEEP:
        answer.add_paragraph(topic.summary, topic.detail)
    if context.depth is not Depth.LIGHT:
        for improvement in sections.list_improvement_topics(causes)[:1]:
            tip_count = sections.TIP_COUNTS[context.depth] - 1
            heading = improvement.title[0].upper() + improvement.title[1:]
            sections.add_advice(answer, context, improvement, tip_count, heading)


def _write_unexplained_symptom(answer: Answer, context: MemberContext, topic: Topic) -> None:
    candidates = context.select_results(topic.markers)
    related = context.select_results(topic.related_markers)
    in_range = [result for result in candidates if result.flag is Flag.NORMAL]
    answer.add_paragraph(sections.describe_results(answer, context, related))
    if in_range and not related:
        answer.cite_results(*in_range)
        answer.add_paragraph(
            f"**Nothing in your results points to a cause of {topic.title}.**",
            f"Your {wording.describe_in_range(in_range)}.",
            sections.describe_staleness(context, in_range),
        )
    elif topic.markers and not candidates:
        names = wording.join_words(map(wording.format_marker_name, list(topic.markers)[:4]))
        answer.add_paragraph(f"For {topic.title} I would check {names}, which you haven't tested.")
    answer.add_paragraph(
        topic.summary,
        topic.detail if context.depth is Depth.DEEP else "",
        sections.describe_signals(answer, context),
        describe_personal_factors(answer, context, [], topic),
    )
    sections.add_advice(answer, context, topic, sections.TIP_COUNTS[context.depth])


def _describe_causes(
    answer: Answer, context: MemberContext, topic: Topic, causes: Sequence[MarkerResult]
) -> str:
    answer.cite_results(*causes)
    findings = wording.join_words(
        f"your {wording.describe_finding(result, context.today)}" for result in causes
    )
    sentence = f"{findings[0].upper()}{findings[1:]}, which can cause {topic.title}."
    return f"{sentence} {sections.describe_staleness(context, causes)}".strip()


def _judge_named_markers(
    answer: Answer, context: MemberContext, question: Question, causes: Sequence[MarkerResult]
) -> str:
    """Answer the yes-or-no part of a question such as "Is my thyroid making me tired?"."""
    named = context.select_results(question.named_marker_codes)
    if any(result in causes for result in named):
        return "It could well be part of it."
    if not named or any(result.flag is not Flag.NORMAL for result in named):
        return sections.describe_results(answer, context, named)
    answer.cite_results(named[0])
    return f"Probably not. {wording.describe_status(named[0])}"


def _record_untested_markers(answer: Answer, context: MemberContext, topic: Topic) -> None:
    untested_codes = [code for code in topic.markers if code not in context.results]
    if untested_codes:
        names = wording.join_words(map(wording.format_marker_name, untested_codes), "or")
        answer.add_reasoning(f"Found no result for {names}.")
