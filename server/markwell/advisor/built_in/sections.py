"""Parts that several kinds of answer share."""

from collections.abc import Iterable, Sequence

from markwell.advisor.answers import Answer
from markwell.advisor.built_in import wording
from markwell.advisor.built_in.personalization import suggest_foods
from markwell.advisor.built_in.signal_wording import SIGNAL_STYLES, describe_signal
from markwell.advisor.context import MarkerResult, MemberContext
from markwell.advisor.knowledge import Topic, find_improvement_topic
from markwell.phrasing import format_marker_name, format_short_date, join_words
from markwell.profiles.choices import Depth
from markwell.results.flags import OUT_OF_RANGE_FLAGS, Flag

STALE_RESULT_DAYS = 365
MAX_NAMED_RESULTS = 6
TIP_COUNTS = {Depth.LIGHT: 1, Depth.STANDARD: 2, Depth.DEEP: 4}


def list_improvement_topics(results: Sequence[MarkerResult]) -> list[Topic]:
    topics = filter(None, map(find_improvement_topic, results))
    return list({topic.id: topic for topic in topics}.values())


def record_results_read(answer: Answer, results: Sequence[MarkerResult]) -> None:
    if not results:
        return
    newest_date = max(result.latest.collected_on for result in results)
    is_short = len(results) <= MAX_NAMED_RESULTS
    names = wording.join_marker_names(results) if is_short else f"{len(results)} latest results"
    answer.add_reasoning(f"Read your {names}, as of {format_short_date(newest_date)}.")
    changed = [result for result in results if result.has_large_change]
    if changed:
        answer.add_reasoning(
            f"Found that your {_join_or_count_names(changed)} moved more than usual."
        )
    elif any(result.change for result in results):
        answer.add_reasoning("Found no change beyond normal variation since the draw before.")


def record_untested_markers(answer: Answer, context: MemberContext, codes: Iterable[str]) -> None:
    names = [format_marker_name(code) for code in codes if code not in context.results]
    if names:
        answer.add_reasoning(f"Found no result for {join_words(names, 'or')}.")


def record_topic_read(answer: Answer, topic: Topic) -> None:
    if topic.title not in answer.guide_titles:
        answer.guide_titles.append(topic.title)


def describe_staleness(context: MemberContext, results: Sequence[MarkerResult]) -> str:
    stale_results = [
        result
        for result in results
        if (context.today - result.latest.collected_on).days > STALE_RESULT_DAYS
    ]
    if not stale_results:
        return ""
    names = _join_or_count_names(stale_results)
    return f"You last tested {names} over a year ago, so it may have changed."


def describe_signals(answer: Answer, context: MemberContext) -> str:
    if context.signals:
        subjects = (SIGNAL_STYLES[signal.kind].subject for signal in context.signals)
        answer.add_reasoning(f"Looked at your recent {join_words(subjects)}.")
        answer.cited_signals = list(context.signals)
    return " ".join(map(describe_signal, context.signals))


def describe_results(
    answer: Answer, context: MemberContext, results: Sequence[MarkerResult]
) -> str:
    """State the values of results that are not in range, and name the ones that are."""
    in_range = [result for result in results if result.flag is Flag.NORMAL and len(results) > 1]
    notable = [result for result in results if result not in in_range]
    answer.cite_results(*notable, *in_range)
    steady_groups = [
        [result for result in notable if result.flag is flag and not result.has_large_change]
        for flag in OUT_OF_RANGE_FLAGS
    ]
    groups = [group for group in steady_groups if len(group) > 1]
    singles = [result for result in notable if not any(result in group for group in groups)]
    clauses = [wording.describe_finding(result, context.today) for result in singles]
    clauses += map(wording.describe_flag_group, groups)
    if in_range:
        clauses.append(wording.describe_in_range(in_range))
    sentences = (*(f"Your {clause}." for clause in clauses), describe_staleness(context, results))
    return " ".join(filter(None, sentences))


def add_advice(
    answer: Answer, context: MemberContext, topic: Topic, tip_count: int, heading: str = ""
) -> None:
    record_topic_read(answer, topic)
    items = list(filter(None, (suggest_foods(answer, topic, context), *topic.tips[:tip_count])))
    if len(items) == 1 and not heading:
        answer.add_paragraph(*items)
    else:
        answer.add_list(*items, heading=wording.capitalize_first(heading))


def add_topic_outline(answer: Answer, topic: Topic) -> None:
    """Cover, in one paragraph, a topic that is not the question's main one."""
    record_topic_read(answer, topic)
    answer.add_paragraph(
        f"**{wording.capitalize_first(topic.title)}.**", topic.summary, topic.seek_care
    )


def describe_bmi(answer: Answer, context: MemberContext, topic: Topic) -> str:
    if not topic.uses_bmi or context.bmi is None or context.is_pregnant:
        return ""
    answer.add_reasoning("Read the height and weight in your profile.")
    return f"Your **BMI is {context.bmi:.1f}**."


def describe_retest(topic: Topic) -> str:
    return f"Retest in {topic.retest} to see where it stands." if topic.retest else ""


def _join_or_count_names(results: Sequence[MarkerResult]) -> str:
    is_short = len(results) <= MAX_NAMED_RESULTS
    return wording.join_marker_names(results) if is_short else f"{len(results)} markers"
