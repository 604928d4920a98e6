"""Answers about a general topic, set against the member's own data."""

from markwell.advisor.answers import Answer
from markwell.advisor.built_in import sections
from markwell.advisor.built_in.personalization import describe_personal_factors, is_pregnant
from markwell.advisor.context import MemberContext
from markwell.advisor.knowledge import Topic, TopicKind
from markwell.advisor.periods import find_period
from markwell.advisor.questions import PREGNANCY_TOPIC_ID, Question
from markwell.phrasing import format_marker_name, join_words
from markwell.profiles.choices import Depth

PREGNANCY_TEXT = "Advice can differ in pregnancy, so check with your maternity team."
MISSING_PERIOD_TEXT = "I have no wearable data from {period}, so these are your recent averages."


def write_general_answer(
    answer: Answer, context: MemberContext, question: Question, topic: Topic
) -> None:
    results = context.select_results((*question.named_marker_codes, *topic.marker_codes))
    sections.record_results_read(answer, results)
    sections.record_untested_markers(answer, context, topic.related_markers)
    own_data = (
        sections.describe_bmi(answer, context, topic),
        sections.describe_signals(answer, context),
        sections.describe_results(answer, context, results),
        describe_personal_factors(answer, context, [], topic),
    )
    if question.asks_about_own_data or any(signal.period for signal in context.signals):
        answer.add_paragraph(_describe_missing_period(context, question))
        answer.add_paragraph(*own_data if any(own_data) else [_describe_missing_data(topic)])
    answer.add_paragraph(topic.summary)
    answer.add_paragraph(*own_data)
    if context.depth is Depth.DEEP:
        answer.add_paragraph(topic.detail)
    tip_count = 1 if context.depth is Depth.LIGHT else len(topic.tips)
    sections.add_advice(answer, context, topic, tip_count)
    answer.add_paragraph(topic.seek_care)
    for other_topic in question.other_topics:
        if other_topic.kind is TopicKind.GENERAL:
            sections.add_topic_outline(answer, other_topic)
    if is_pregnant(context, question) and topic.id != PREGNANCY_TOPIC_ID:
        answer.add_paragraph(PREGNANCY_TEXT)


def _describe_missing_period(context: MemberContext, question: Question) -> str:
    averages = [signal for signal in context.signals if signal.source != "vitality"]
    period = find_period(question.text, context.today)
    if period is None or not averages or any(signal.period for signal in averages):
        return ""
    return MISSING_PERIOD_TEXT.format(period=period.label.removeprefix("over ").removeprefix("on "))


def _describe_missing_data(topic: Topic) -> str:
    if topic.signals:
        return "I have no recent wearable, log or check-in data on this from you."
    if topic.related_markers:
        names = join_words(map(format_marker_name, topic.related_markers), "or")
        return f"I don't have a result for {names} from you yet."
    return ""
