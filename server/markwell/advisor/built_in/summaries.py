"""Answers about the previous answer: a plainer version of it, and what it rests on."""

from markwell.advisor.answers import Answer
from markwell.advisor.built_in import sections, wording
from markwell.advisor.built_in.overview_answers import rank_flagged_results
from markwell.advisor.context import MemberContext
from markwell.advisor.knowledge import find_improvement_topic
from markwell.advisor.questions import Question
from markwell.phrasing import format_marker_name
from markwell.results.flags import Flag

MAX_SUMMARIZED_RESULTS = 2

RECORDS_TEXT = "The numbers are copied from your own records, and you can tap each one to check it."
GUIDANCE_TEXT = (
    "My advice is general guidance. I can't examine you and I can misread a question, so ask a "
    "clinician about anything important."
)


def write_sources(answer: Answer, context: MemberContext) -> None:
    results = list(context.results.values())
    answer.cite_results(*(rank_flagged_results(results) or results)[:MAX_SUMMARIZED_RESULTS])
    answer.add_paragraph(RECORDS_TEXT if results else "", GUIDANCE_TEXT)
    answer.offers_clinician = True


def write_plain_summary(answer: Answer, context: MemberContext, question: Question) -> None:
    results = list(context.results.values())
    sections.record_results_read(answer, results)
    flagged = rank_flagged_results(results)[:MAX_SUMMARIZED_RESULTS]
    if question.topic and not (question.is_about_symptom and flagged):
        sections.record_topic_read(answer, question.topic)
        answer.add_paragraph("In short:", *question.topic.tips[:1] or [question.topic.summary])
    elif flagged:
        answer.cite_results(*flagged)
        for result in flagged:
            name = format_marker_name(result.marker_code)
            topic = find_improvement_topic(result)
            answer.add_paragraph(
                f"**Your {name} {wording.choose_verb([result])} too {result.flag}.**",
                result.biomarker.explanation.about,
                topic.seek_care if topic else "Ask a clinician what to do about it.",
            )
    elif results and all(result.flag is Flag.NORMAL for result in results):
        answer.add_paragraph("In short, these results are where they should be.")
    else:
        answer.add_paragraph("In short, I have no result here that I can judge against a range.")
    if question.topic:
        answer.add_paragraph(question.topic.seek_care)
