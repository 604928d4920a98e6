"""What to say about flagged results: causes, seriousness, steps, timing and questions to ask."""

from collections.abc import Sequence

from markwell.advisor.answers import Answer
from markwell.advisor.built_in import sections, wording
from markwell.advisor.built_in.personalization import describe_personal_factors
from markwell.advisor.context import MarkerResult, MemberContext
from markwell.advisor.knowledge import Topic, find_improvement_topic
from markwell.advisor.vocabulary import Intent
from markwell.phrasing import format_marker_name
from markwell.profiles.choices import Depth

ADVICE_INTENTS = (Intent.IMPROVE, Intent.FOOD, Intent.CAUSE_AND_IMPROVE)
MAX_ADVICE_TOPICS = 2
# A value beyond these multiples of the range's bounds should not wait for changes in habits.
FAR_ABOVE_FACTOR = 3
FAR_BELOW_FACTOR = 0.5


def write_guidance(
    answer: Answer, context: MemberContext, intent: Intent | None, flagged: Sequence[MarkerResult]
) -> None:
    topics = sections.list_improvement_topics(flagged)[:MAX_ADVICE_TOPICS]
    if far_results := list(filter(_is_far_outside_range, flagged)):
        names, verb = wording.join_marker_names(far_results), wording.choose_verb(far_results)
        answer.add_paragraph(f"Your {names} {verb} far outside the range, so see a doctor soon.")
    if intent is Intent.DOCTOR_VISIT:
        _list_doctor_questions(answer, flagged)
        return
    for topic in topics:
        sections.record_topic_read(answer, topic)
        results = [result for result in flagged if result.marker_code in topic.markers]
        _write_topic_guidance(answer, context, intent, topic, results, len(topics) > 1)
    if unguided := [result for result in flagged if find_improvement_topic(result) is None]:
        answer.add_paragraph(
            f"A clinician should look at your {wording.join_marker_names(unguided)} and say how "
            "soon to repeat the test. Get care today if you feel unwell."
        )
    answer.offers_clinician |= bool(far_results or unguided) or intent is Intent.CONCERN
    if topics:
        suggest_follow_ups(answer, intent, topics[0])


def suggest_follow_ups(answer: Answer, intent: Intent | None, topic: Topic) -> None:
    questions_by_intent = {
        Intent.IMPROVE: "What can I do about it?",
        Intent.CONCERN: "How serious is it?",
        Intent.RETEST: "When should I retest?" if topic.retest else "",
    }
    answered = {intent, Intent.IMPROVE} if intent in ADVICE_INTENTS else {intent}
    if Intent.IMPROVE in answered:
        answered.add(Intent.RETEST)
    answer.suggested_questions = [
        question
        for key, question in questions_by_intent.items()
        if question and key not in answered
    ][:2]


def _write_topic_guidance(
    answer: Answer,
    context: MemberContext,
    intent: Intent | None,
    topic: Topic,
    results: Sequence[MarkerResult],
    is_one_of_several: bool,
) -> None:
    match intent:
        case Intent.RETEST:
            names = wording.join_marker_names(results)
            retest = f"Retest {names} in **{topic.retest}**." if topic.retest else topic.summary
            answer.add_paragraph(retest)
        case Intent.CAUSE:
            factors = describe_personal_factors(answer, context, results, topic)
            answer.add_paragraph(topic.summary, factors)
            answer.add_paragraph(topic.seek_care or sections.describe_retest(topic))
        case Intent.CONCERN:
            opening = "" if is_one_of_several else "It's worth acting on."
            answer.add_paragraph(opening, topic.concern or topic.summary)
            answer.add_paragraph(topic.seek_care or sections.describe_retest(topic))
        case Intent.IMPROVE | Intent.FOOD | Intent.CAUSE_AND_IMPROVE:
            if intent is Intent.CAUSE_AND_IMPROVE:
                factors = describe_personal_factors(answer, context, results, topic)
                answer.add_paragraph(topic.summary, factors)
            elif not topic.foods:
                answer.add_paragraph(topic.summary)
            tip_count = 1 if is_one_of_several else len(topic.tips)
            sections.add_advice(answer, context, topic, tip_count, topic.title)
            answer.add_paragraph(sections.describe_retest(topic), topic.seek_care)
        case Intent.CHANGE | Intent.HISTORY:
            answer.add_paragraph(sections.describe_retest(topic))
        case _:
            answer.add_paragraph(describe_personal_factors(answer, context, results, topic))
            if context.depth is Depth.DEEP:
                answer.add_paragraph(topic.summary, topic.detail)
                sections.add_advice(answer, context, topic, len(topic.tips), topic.title)
            answer.add_paragraph(topic.seek_care)


def _list_doctor_questions(answer: Answer, flagged: Sequence[MarkerResult]) -> None:
    # One question per improvement topic, since related markers share a cause.
    results_by_subject: dict[str, MarkerResult] = {}
    for result in flagged:
        topic = find_improvement_topic(result)
        results_by_subject.setdefault(topic.id if topic else result.marker_code, result)
    questions = (
        f"What is behind my {result.flag} {format_marker_name(result.marker_code)}, and "
        "what should we do about it?"
        for result in results_by_subject.values()
    )
    answer.add_list(*questions, "When should I repeat these tests?", heading="Questions to bring")


def _is_far_outside_range(result: MarkerResult) -> bool:
    low, high, value = result.low_bound, result.high_bound, result.latest.value
    return bool(high and value >= high * FAR_ABOVE_FACTOR) or bool(
        low and value <= low * FAR_BELOW_FACTOR
    )
