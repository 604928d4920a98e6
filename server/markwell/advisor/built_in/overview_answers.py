"""Answers about the member's results as a whole."""

import math
from collections.abc import Sequence

from markwell.advisor.answers import Answer
from markwell.advisor.built_in import sections, wording
from markwell.advisor.built_in.guidance import write_guidance
from markwell.advisor.built_in.marker_answers import ACTION_INTENTS
from markwell.advisor.context import MarkerResult, MemberContext
from markwell.advisor.vocabulary import Intent
from markwell.phrasing import format_marker_name
from markwell.results.flags import Flag

MAX_LISTED_RESULTS = 6
# A share of the range's width, or of its only bound.
BORDERLINE_MARGIN = 0.1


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
    elif intent is Intent.HISTORY and any(result.earlier for result in results):
        _describe_long_term_changes(answer, results)
    elif intent is Intent.BETTER:
        _describe_improved_results(answer, context, results)
    elif intent is Intent.WORSE:
        _describe_worsened_results(answer, context, flagged)
    elif intent is Intent.BORDERLINE:
        _describe_borderline_results(answer, results, flagged)
    elif intent is Intent.DRAW_DATE:
        answer.add_paragraph(_describe_last_draw(context))
    elif not flagged:
        answer.add_paragraph(
            f"**None of your {len(results)} latest results is out of range.** Keep up your current "
            "habits and retest in a year. See a doctor if you feel unwell, whatever the numbers "
            "say."
        )
    elif intent in (*ACTION_INTENTS, Intent.CAUSE):
        answer.add_paragraph(
            sections.describe_results(answer, context, flagged[:MAX_LISTED_RESULTS])
        )
        write_guidance(answer, context, intent, flagged)
    else:
        _describe_flags(answer, context, flagged)


def _describe_flags(answer: Answer, context: MemberContext, flagged: list[MarkerResult]) -> None:
    verb = "is" if len(flagged) == 1 else "are"
    answer.add_paragraph(
        f"**{len(flagged)} of your {len(context.results)} latest results {verb} out of range.**",
        _describe_last_draw(context),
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
        f"I'd look at {format_marker_name(first.marker_code)} first{reason}.",
        getattr(first.biomarker.explanation, str(first.flag)),
        sections.describe_staleness(context, listed),
    )


def _describe_last_draw(context: MemberContext) -> str:
    draw_date = max(result.latest.collected_on for result in context.results.values())
    return (
        f"Your last draw was on {draw_date.day} {wording.format_month(draw_date, context.today)}."
    )


def _describe_borderline_results(
    answer: Answer, results: Sequence[MarkerResult], flagged: Sequence[MarkerResult]
) -> None:
    in_range = sorted((r for r in results if r.flag is Flag.NORMAL), key=_compute_margin)
    listed = [r for r in in_range if _compute_margin(r) <= BORDERLINE_MARGIN][:MAX_LISTED_RESULTS]
    answer.cite_results(*listed, *flagged[:MAX_LISTED_RESULTS])
    answer.add_list(
        *map(wording.describe_list_item, listed), heading="In range, nearest to a limit"
    )
    answer.add_paragraph(
        "Being near a limit is common, and matters mainly if a result keeps moving that way."
        if listed
        else "None of your in-range results is near a limit."
    )
    answer.add_list(
        *map(wording.describe_list_item, flagged[:MAX_LISTED_RESULTS]), heading="Out of range"
    )


def _compute_margin(result: MarkerResult) -> float:
    """Return the distance to the nearest bound. Zero is no bound, since nothing is below it."""
    bounds = [bound for bound in (result.low_bound, result.high_bound) if bound]
    if not bounds or math.isnan(result.latest.value):
        return math.inf
    width = (max(bounds) - min(bounds)) or bounds[0]
    return min(abs(result.latest.value - bound) for bound in bounds) / width


def _describe_improved_results(
    answer: Answer, context: MemberContext, results: Sequence[MarkerResult]
) -> None:
    in_range_count = sum(result.flag is Flag.NORMAL for result in results)
    answer.add_paragraph(
        f"**{in_range_count} of your {len(results)} latest results are in range.**"
    )
    improved = [result for result in results if result.is_improved][:MAX_LISTED_RESULTS]
    answer.cite_results(*improved)
    findings = (f"Your {wording.describe_finding(result, context.today)}." for result in improved)
    answer.add_list(*findings, heading="Better than last time")
    if not improved and any(result.earlier for result in results):
        answer.add_paragraph("Nothing has moved back into range since the draw before.")


def _describe_worsened_results(
    answer: Answer, context: MemberContext, flagged: Sequence[MarkerResult]
) -> None:
    worsened = list(filter(_has_moved_away_from_range, flagged))[:MAX_LISTED_RESULTS]
    if not worsened:
        _describe_changes(answer, context, list(context.results.values()))
        return
    answer.cite_results(*worsened)
    items = (
        f"{wording.describe_list_item(result)}. {wording.describe_change(result, context.today)}"
        for result in worsened
    )
    answer.add_list(*items, heading="Out of range, and worse than last time")


def _has_moved_away_from_range(result: MarkerResult) -> bool:
    if not result.earlier:
        return False
    difference = result.latest.value - result.earlier[-1].value
    return difference > 0 if result.flag is Flag.HIGH else difference < 0


def _describe_long_term_changes(answer: Answer, results: Sequence[MarkerResult]) -> None:
    notable = [r for r in results if r.earlier and (r.is_flagged or _was_out_of_range(r))]
    listed = sorted(notable, key=lambda result: not result.is_flagged)[:MAX_LISTED_RESULTS]
    answer.cite_results(*listed)
    answer.add_list(
        *map(wording.describe_long_term_movement, listed), heading="Out of range then or now"
    )
    answer.add_paragraph(
        "" if listed else "Nothing that I can compare was out of range then, or is now.",
        "I see your last five draws. For any two, open the menu in Results and choose Compare two "
        "draws.",
    )


def _was_out_of_range(result: MarkerResult) -> bool:
    """Whether the oldest loaded value is outside the latest result's range."""
    low, high, value = result.low_bound, result.high_bound, result.earlier[0].value
    return (low is not None and value < low) or (high is not None and value > high)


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
