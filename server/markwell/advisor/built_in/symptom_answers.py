"""Answers about symptoms, set against the member's own data."""

from collections.abc import Sequence

from markwell.advisor.answers import Answer
from markwell.advisor.built_in import sections, wording
from markwell.advisor.built_in.guidance import suggest_follow_ups, write_guidance
from markwell.advisor.built_in.marker_answers import ACTION_INTENTS, write_marker_answer
from markwell.advisor.built_in.personalization import describe_personal_factors, is_pregnant
from markwell.advisor.context import MarkerResult, MemberContext
from markwell.advisor.knowledge import Topic, TopicKind, matches_direction
from markwell.advisor.questions import Question
from markwell.advisor.vocabulary import Intent
from markwell.phrasing import format_marker_name, join_words
from markwell.profiles.choices import Depth
from markwell.results.flags import Flag

MAX_CITED_IN_RANGE = 2

WORSENING_TEXT = "**Since it is getting worse, call a doctor today.**"
PREGNANCY_TEXT = (
    "In pregnancy, tell your maternity team about any new symptom the same day. Bleeding, a severe "
    "headache, vision changes or fewer movements from the baby need care now."
)


def write_symptom_answer(
    answer: Answer, context: MemberContext, question: Question, topic: Topic
) -> None:
    causes = _find_causes(context, topic)
    if question.inherits_subject and question.intent is Intent.WORSE:
        answer.add_paragraph(WORSENING_TEXT, topic.seek_care)
        answer.offers_clinician = True
    elif causes and question.inherits_subject and question.intent in (Intent.CHANGE, Intent.CAUSE):
        write_marker_answer(answer, context, question.intent, [r.marker_code for r in causes])
    else:
        _write_assessment(answer, context, question, topic, causes)
    if is_pregnant(context, question):
        answer.add_paragraph(PREGNANCY_TEXT)


def _write_assessment(
    answer: Answer,
    context: MemberContext,
    question: Question,
    topic: Topic,
    causes: Sequence[MarkerResult],
) -> None:
    sections.record_results_read(answer, context.select_results(question.marker_codes))
    sections.record_untested_markers(answer, context, topic.markers)
    sections.record_topic_read(answer, topic)
    answer.offers_clinician = True
    if question.marker_groups:
        _judge_named_markers(answer, context, question, topic, causes)
    elif causes and question.intent in ACTION_INTENTS:
        if not question.inherits_subject:
            answer.add_paragraph(_describe_causes(answer, context, topic, causes))
        answer.cite_results(*causes)
        if question.intent is Intent.IMPROVE:
            sections.add_advice(answer, context, topic, sections.TIP_COUNTS[context.depth])
        write_guidance(answer, context, question.intent, causes)
    elif causes:
        _write_explained_symptom(answer, context, topic, causes)
    else:
        _write_unexplained_symptom(answer, context, question.intent, topic)
    answer.add_paragraph(topic.seek_care)
    for other_topic in question.other_topics:
        _write_other_topic(answer, context, other_topic)


def _write_other_topic(answer: Answer, context: MemberContext, topic: Topic) -> None:
    causes = _find_causes(context, topic)
    if topic.kind is TopicKind.SYMPTOM and causes:
        sections.record_topic_read(answer, topic)
        answer.cite_results(*causes)
        names = wording.join_marker_names(causes)
        answer.add_paragraph(
            f"**{wording.capitalize_first(topic.title)}.** Your {names} may play a part.",
            topic.seek_care,
        )
    elif topic.kind is not TopicKind.IMPROVEMENT:
        sections.add_topic_outline(answer, topic)


def _find_causes(context: MemberContext, topic: Topic) -> list[MarkerResult]:
    candidates = context.select_results(topic.markers)
    return [result for result in candidates if matches_direction(result, topic.markers)]


def _write_explained_symptom(
    answer: Answer, context: MemberContext, topic: Topic, causes: Sequence[MarkerResult]
) -> None:
    in_range = [r for r in context.select_results(topic.markers) if r.flag is Flag.NORMAL]
    subject = "those are" if len(in_range) > 1 else "that is"
    answer.add_paragraph(
        _describe_causes(answer, context, topic, causes),
        f"Your {wording.describe_in_range(in_range)}, so {subject} less likely."
        if in_range
        else "",
        sections.describe_signals(answer, context),
        describe_personal_factors(answer, context, causes, topic),
    )
    answer.cite_results(*in_range[:MAX_CITED_IN_RANGE])
    if context.depth is not Depth.LIGHT:
        answer.add_paragraph(topic.summary, topic.detail if context.depth is Depth.DEEP else "")
    if context.depth is Depth.DEEP:
        sections.add_advice(answer, context, topic, len(topic.tips), "Worth trying")
    for improvement in sections.list_improvement_topics(causes)[:1]:
        suggest_follow_ups(answer, None, improvement)


def _write_unexplained_symptom(
    answer: Answer, context: MemberContext, intent: Intent | None, topic: Topic
) -> None:
    candidates = context.select_results(topic.markers)
    related = context.select_results(topic.related_markers)
    in_range = [result for result in candidates if result.flag is Flag.NORMAL]
    answer.add_paragraph(sections.describe_results(answer, context, related))
    if in_range and not related:
        answer.cite_results(*in_range)
        answer.add_paragraph(
            f"**I don't see a cause of {topic.title} in your results.**",
            f"Your {wording.describe_in_range(in_range)}.",
            _describe_untested_causes(context, topic),
            sections.describe_staleness(context, in_range),
        )
    elif topic.markers and not candidates:
        names = join_words(map(format_marker_name, list(topic.markers)[:4]))
        answer.add_paragraph(f"For {topic.title} I would check {names}, which you haven't tested.")
    answer.add_paragraph(
        topic.summary,
        sections.describe_signals(answer, context),
        describe_personal_factors(answer, context, [], topic),
    )
    if context.depth is Depth.DEEP or intent is Intent.CONCERN:
        answer.add_paragraph(topic.detail)
    tip_count = len(topic.tips) if intent is Intent.IMPROVE else sections.TIP_COUNTS[context.depth]
    sections.add_advice(answer, context, topic, tip_count)


def _describe_untested_causes(context: MemberContext, topic: Topic) -> str:
    names = [format_marker_name(code) for code in topic.markers if code not in context.results]
    return f"I have no result for {join_words(names, 'or')}." if names else ""


def _describe_causes(
    answer: Answer, context: MemberContext, topic: Topic, causes: Sequence[MarkerResult]
) -> str:
    answer.cite_results(*causes)
    findings = join_words(
        f"your {wording.describe_finding(result, context.today)}" for result in causes
    )
    sentence = f"{wording.capitalize_first(findings)}, which can cause {topic.title}."
    return f"{sentence} {sections.describe_staleness(context, causes)}".strip()


def _judge_named_markers(
    answer: Answer,
    context: MemberContext,
    question: Question,
    topic: Topic,
    causes: Sequence[MarkerResult],
) -> None:
    """Answer a question such as "Is my thyroid making me tired?"."""
    named = context.select_results(question.named_marker_codes)
    candidates = [result for result in named if result.marker_code in topic.markers]
    if named_causes := [result for result in named if result in causes]:
        answer.add_paragraph("Possibly.", _describe_causes(answer, context, topic, named_causes))
    elif not named:
        label = question.marker_groups[0].label
        answer.add_paragraph(f"I can't tell, because I don't have a {label} result from you yet.")
    elif candidates and all(result.flag is Flag.NORMAL for result in named):
        answer.cite_results(candidates[0])
        answer.add_paragraph("Probably not.", wording.describe_status(candidates[0]))
    else:
        answer.add_paragraph(
            sections.describe_results(answer, context, named),
            f"That can neither confirm nor rule out a cause of {topic.title}.",
        )
    if causes and not named_causes:
        answer.add_paragraph(_describe_causes(answer, context, topic, causes))
    answer.add_paragraph(topic.summary if not question.is_follow_up else "")
