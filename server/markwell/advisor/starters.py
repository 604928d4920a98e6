"""Suggested first questions, drawn from the member's own results."""

from markwell.advisor.built_in.overview_answers import rank_flagged_results
from markwell.advisor.built_in.wording import choose_verb
from markwell.advisor.context import MarkerResult
from markwell.advisor.context_loader import load_results
from markwell.advisor.schemas import StarterList
from markwell.auth.principal import Principal
from markwell.biomarkers.catalogue import find_biomarker
from markwell.errors import NotFoundError
from markwell.phrasing import format_marker_name
from markwell.results.flags import Flag

MAX_STARTER_COUNT = 4
GENERAL_QUESTIONS = (
    "How should I prepare for a blood draw?",
    "How can I sleep better?",
    "What is ApoB?",
    "How much exercise do I need?",
)


def list_starters(principal: Principal, marker_code: str | None) -> StarterList:
    if marker_code is None:
        results = list(_load_usable_results(principal, None).values())
        return StarterList(marker_name=None, questions=_suggest_for_results(results))
    biomarker = find_biomarker(marker_code)
    if biomarker is None:
        raise NotFoundError("biomarker")
    result = _load_usable_results(principal, [marker_code]).get(marker_code)
    questions = _suggest_for_marker(marker_code, result)
    return StarterList(marker_name=biomarker.short_name, questions=questions)


def _load_usable_results(
    principal: Principal, marker_codes: list[str] | None
) -> dict[str, MarkerResult]:
    """Omit critical values, for which a question such as "How can I lower it?" is unsafe."""
    results = load_results(principal.user_id, principal.lab_unit_system, marker_codes)
    return {code: result for code, result in results.items() if not result.is_critical}


def _suggest_for_results(results: list[MarkerResult]) -> list[str]:
    flagged = rank_flagged_results(results)
    questions = [_ask_for_cause(result) for result in flagged[:1]]
    questions += [_ask_for_improvement(result) for result in flagged[1:2]]
    if any(result.earlier for result in results):
        questions.append("What changed since my last test?")
    if results:
        questions.append("What should I focus on first?" if flagged else "How are my results?")
    return [*questions, *GENERAL_QUESTIONS][:MAX_STARTER_COUNT]


def _suggest_for_marker(marker_code: str, result: MarkerResult | None) -> list[str]:
    name = format_marker_name(marker_code)
    questions = [f"What does my {name} result mean?"]
    if result and result.is_flagged:
        questions += [_ask_for_cause(result), _ask_for_improvement(result)]
    if result and result.earlier:
        questions.append(f"Is the change in my {name} real?")
    return [*questions, f"When should I retest {name}?"][:MAX_STARTER_COUNT]


def _ask_for_cause(result: MarkerResult) -> str:
    return f"Why {choose_verb([result])} my {format_marker_name(result.marker_code)} {result.flag}?"


def _ask_for_improvement(result: MarkerResult) -> str:
    verb = "raise" if result.flag is Flag.LOW else "lower"
    return f"How can I {verb} my {format_marker_name(result.marker_code)}?"
