"""Answers about the member's results as a whole."""

from collections.abc import Sequence

from markwell.advisor.answers import Answer
from markwell.advisor.built_in import sections, wording
from markwell.advisor.built_in.guidance import write_guidance
from markwell.advisor.built_in.marker_answers import ACTION_INTENTS
from markwell.advisor.context import MarkerResult, MemberContext
from markwell.advisor.vocabulary import Intent

MAX_LISTED_RESULTS = 6


def rank_flagged_results(results: Sequence[MarkerResult]) -> list[MarkerResult]:
    """Return flagged results, those with a large change first and otherwise in catalogue order."""
    flagged = (result for result in results if result.is_flagged)
    return sorted(flagged, key=lambda result: not result.has_large_change)


def write_overview_answer(answer: Answer, context: MemberContext, intent: Intent | None) -> None:
    results = list(context.results.values())
    if not results:
        answer.add_reasoning("Looked for your results and found none.")
        answer.add_paragraph(
            "I don't have any blood results from you yet. Book your first draw from the menu, or "
            "import an earlier report in Results, and I'll go through it with you."
        )
        return
    sections.record_results_read(answer, results)
    flagged = rank_flagged_results(results)
    if intent is Intent.CHANGE:
        _describe_changes(answer, context, results)
    elif not flagged:
        answer.add_paragraph(
            f"**None of your {len(results)} latest results is out of range.** Keep up your current "
            "habits and retest in a year. See a doctor if you feel unwell, whatever the numbers "
            "say."
        )
    elif intent in ACTION_INTENTS:
        answer.add_paragraph(
            sections.describe_results(answer, context, flagged[:MAX_LISTED_RESULTS])
        )
        write_guidance(answer, context, intent, flagged)
    else:
        _describe_flags(answer, context, flagged)


def _describe_flags(answer: Answer, context: MemberContext, flagged: list[MarkerResult]) -> None:
    verb = "is" if len(flagged) == 1 else "are"
    draw_date = max(result.latest.collected_on for result in context.results.values())
    answer.add_paragraph(
        f"**{len(flagged)} of your {len(context.results)} latest results {verb} out of range.**",
        f"Your last draw was on {draw_date.day} {wording.format_month(draw_date, context.today)}.",
    )
    listed = flagged[:MAX_LISTED_RESULTS]
    answer.cite_results(*listed)
    answer.add_list(*map(wording.describe_list_item, listed))
    answer.suggested_questions = [
        "What should I focus on first?",
        "What changed since my last test?",
    ]
    first = flagged[0]
    reason = ", because it also moved more than usual" if first.has_large_change else ""
    answer.add_paragraph(
        f"I'd look at {wording.format_marker_name(first.marker_code)} first{reason}.",
        getattr(first.biomarker.explanation, str(first.flag)),
        sections.describe_staleness(context, listed),
    )


def _describe_changes(
    answer: Answer, context: MemberContext, results: Sequence[MarkerResult]
) -> None:
    compared = [result for result in results if result.change]
    if not compared:
        answer.add_paragraph("I need two results for a marker to see a change, and have none yet.")
        return
    changed = [result for result in compared if result.has_large_change]
    changed.sort(key=lambda result: not result.is_flagged)
    if changed:
        answer.add_paragraph(
            f"Of the {len(compared)} results I can compare, {len(changed)} moved more than normal "
            "variation explains."
        )
        listed = changed[:MAX_LISTED_RESULTS]
        answer.cite_results(*listed)
        answer.add_list(*(f"Your {wording.describe_finding(r, context.today)}." for r in listed))
    else:
        answer.add_paragraph(
            f"**Nothing has really changed.** All {len(compared)} results that I can compare "
            "stayed within normal variation."
        )
    steady_flags = [result for result in compared if result.is_flagged and result not in changed]
    if drifting := [result for result in steady_flags if wording.find_drift(result)]:
        answer.cite_results(*drifting)
        answer.add_paragraph(
            f"Your {wording.join_marker_names(drifting)} moved only a little this time, but in the "
            f"same direction at every draw, and {wording.choose_verb(drifting)} out of range."
        )
    if steady_flags := [result for result in steady_flags if result not in drifting]:
        answer.cite_results(*steady_flags)
        answer.add_paragraph(
            f"Your {wording.join_marker_names(steady_flags)} moved little, but "
            f"{wording.choose_verb(steady_flags)} out of range."
        )
