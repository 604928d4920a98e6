"""Parts that several kinds of answer share."""

from collections.abc import Sequence

from markwell.advisor.answers import Answer
from markwell.advisor.built_in import wording
from markwell.advisor.built_in.personalization import suggest_foods
from markwell.advisor.built_in.signal_wording import SIGNAL_STYLES, describe_signal
from markwell.advisor.context import MarkerResult, MemberContext
from markwell.advisor.knowledge import Topic, find_improvement_topic
from markwell.profiles.choices import Depth

STALE_RESULT_DAYS = 365
TIP_COUNTS = {Depth.LIGHT: 1, Depth.STANDARD: 2, Depth.DEEP: 4}


def list_improvement_topics(results: Sequence[MarkerResult]) -> list[Topic]:
    topics = filter(None, map(find_improvement_topic, results))
    return list({topic.id: topic for topic in topics}.values())


def record_results_read(
    answer: Answer, context: MemberContext, results: Sequence[MarkerResult]
) -> None:
    if not results:
        return
    newest_date = max(result.latest.collected_on for result in results)
    names = wording.join_marker_names(results) if len(results) <= 6 else f"{len(results)} results"
    answer.add_reasoning(f"Read your {names}, last tested {newest_date.day} {newest_date:%B %Y}.")
    changed = [result for result in results if result.has_large_change]
    if changed:
        answer.add_reasoning(f"Only {wording.join_marker_names(changed)} changed more than usual.")
    elif any(result.change for result in results):
        answer.add_reasoning("Found no change beyond normal variation since the draw before.")


def record_topic_read(answer: Answer, topic: Topic) -> None:
    answer.add_reasoning(f"Used Markwell's guide to {topic.title}.")


def describe_staleness(context: MemberContext, results: Sequence[MarkerResult]) -> str:
    stale_results = [
        result
        for result in results
        if (context.today - result.latest.collected_on).days > STALE_RESULT_DAYS
    ]
    if not stale_results:
        return ""
    names = wording.join_marker_names(stale_results)
    return f"You last tested {names} over a year ago, so things may have changed."


def describe_signals(answer: Answer, context: MemberContext) -> str:
    if context.signals:
        subjects = (SIGNAL_STYLES[signal.kind].subject for signal in context.signals)
        answer.add_reasoning(f"Looked at your recent {wording.join_words(subjects)}.")
        answer.cited_signals = list(context.signals)
    return " ".join(map(describe_signal, context.signals))


def describe_results(
    answer: Answer, context: MemberContext, results: Sequence[MarkerResult]
) -> str:
    """State flagged results with their values, and name the ones in range."""
    in_range = [result for result in results if result.flag and not result.is_flagged]
    notable = [result for result in results if result not in in_range]
    if len(results) == 1:
        notable, in_range = list(results), []
    answer.cite_results(*notable, *in_range)
    sentences = [f"Your {wording.describe_finding(result, context.today)}." for result in notable]
    if in_range:
        sentences.append(f"Your {wording.describe_in_range(in_range)}.")
    return " ".join(filter(None, (*sentences, describe_staleness(context, results))))


def add_advice(
    answer: Answer, context: MemberContext, topic: Topic, tip_count: int, heading: str = ""
) -> None:
    record_topic_read(answer, topic)
    answer.add_list(suggest_foods(answer, topic, context), *topic.tips[:tip_count], heading=heading)


def describe_retest(topic: Topic) -> str:
    return f"Retest in {topic.retest} to see where it stands." if topic.retest else ""
