"""Warnings that any answer can need, whatever it is about."""

from collections.abc import Iterator

from markwell.advisor.answers import Answer
from markwell.advisor.built_in import wording
from markwell.advisor.context import MemberContext
from markwell.advisor.questions import Question
from markwell.advisor.value_check import find_claimed_flags, find_claimed_values, rounds_to

DIFFERING_VALUE_TEXT = (
    "What you describe differs from your records, so I'm going by those. If you have a newer "
    "result, import that report in Results, and call a doctor promptly if it is out of range."
)
UNRECORDED_VALUE_TEXT = (
    "I can't judge a number without its unit and the lab's range, and this one isn't in your "
    "records. If your report flags it, ask your doctor this week what it means for you."
)


def note_differing_values(answer: Answer, context: MemberContext, question: Question) -> None:
    if not question.marker_groups or question.is_about_other_person:
        return
    claimed_values = [
        (code, number)
        for code, number in find_claimed_values(question.text)
        if code in question.named_marker_codes
    ]
    if any(code not in context.results for code, _ in claimed_values):
        answer.paragraphs.insert(0, UNRECORDED_VALUE_TEXT)
        answer.offers_clinician = True
    elif any(_list_contradictions(context, question, claimed_values)):
        answer.paragraphs.insert(0, DIFFERING_VALUE_TEXT)


def add_missing_care_advice(answer: Answer, question: Question) -> None:
    """Ensure that `answer` says when to seek care for every symptom of `question`."""
    for topic in question.symptom_topics:
        if topic.seek_care not in answer.text:
            answer.add_paragraph(f"**{wording.capitalize_first(topic.title)}.**", topic.seek_care)


def warn_of_critical_results(answer: Answer, context: MemberContext) -> None:
    critical = [result for result in context.results.values() if result.is_critical]
    if critical:
        answer.cite_results(*critical)
        answer.paragraphs.insert(
            0,
            f"**Your latest {wording.join_marker_names(critical)} result was at a critical "
            "level.** If you haven't had care for it, get urgent care now.",
        )


def _list_contradictions(
    context: MemberContext, question: Question, claimed_values: list[tuple[str, str]]
) -> Iterator[bool]:
    """A lay name such as "iron" stands for a group, so any result of it can confirm a claim."""
    for group in question.marker_groups:
        results = context.select_results(group.marker_codes)
        for code, number in claimed_values:
            if code in group.marker_codes:
                yield not any(rounds_to(result.latest.value, number) for result in results)
        for code, flag in find_claimed_flags(question.text):
            if results and code in group.marker_codes:
                yield all(result.flag is not flag for result in results)
