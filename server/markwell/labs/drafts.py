"""Conversion between observations and the rows of the review screen."""

from dataclasses import replace
from functools import cache

from rapidfuzz import fuzz, process, utils

from markwell.biomarkers.catalogue import get_biomarker, list_biomarkers
from markwell.biomarkers.definitions import Biomarker
from markwell.biomarkers.translation import translate_text
from markwell.biomarkers.units import can_convert, format_unit
from markwell.labs.parsing.report import ParsedRow
from markwell.labs.questions import Question, list_questions
from markwell.labs.schemas import ConfirmedResult, DraftRow, ImportResult, MarkerSuggestion
from markwell.results.interpretation import Interpretation, MemberTraits, interpret_observation
from markwell.results.observations import LabRange, Observation

MAX_SUGGESTION_COUNT = 3
MIN_SUGGESTION_SCORE = 75


def build_draft_row(row: ParsedRow, traits: MemberTraits) -> DraftRow:
    observation = row.observation
    interpretation = interpret_observation(observation, traits)
    questions = list_questions(row, interpretation)
    unit = observation.ucum_unit or observation.raw_unit
    return DraftRow(
        result=ImportResult.model_validate(
            replace(observation, marker_code=interpretation.marker_code)
        ),
        marker_name=interpretation.name if interpretation.marker_code else None,
        unit_label=format_unit(unit),
        flag=interpretation.flag,
        is_critical=interpretation.is_critical,
        questions=questions,
        value_options=row.value_options,
        date_options=row.date_options,
        marker_suggestions=(
            _suggest_markers(interpretation, unit) if Question.UNKNOWN_MARKER in questions else []
        ),
    )


def build_observation(result: ConfirmedResult) -> Observation:
    number = "" if result.value is None else f"{result.comparator or ''}{result.value:.12g}"
    return Observation(
        **result.model_dump(by_alias=False, exclude={"lab_range", "raw_value"}),
        raw_value=result.raw_value or result.text_value or number,
        lab_range=LabRange(**dict(result.lab_range)) if result.lab_range else None,
    )


def _suggest_markers(interpretation: Interpretation, unit: str | None) -> list[MarkerSuggestion]:
    """Return the conflicting markers, else similar ones. Only the member can accept one."""
    markers = [get_biomarker(code) for code in interpretation.conflicting_marker_codes]
    return [
        MarkerSuggestion(code=marker.code, name=marker.short_name)
        for marker in markers or _find_similar_markers(interpretation.name, unit)
    ]


def _find_similar_markers(name: str, unit: str | None) -> list[Biomarker]:
    """Return the markers whose name is similar to `name` and that `unit` fits."""
    codes_by_name = _index_marker_names()
    matches = process.extract(
        utils.default_process(translate_text(name)),
        list(codes_by_name),
        scorer=fuzz.token_sort_ratio,
        score_cutoff=MIN_SUGGESTION_SCORE,
        limit=None,
    )
    markers = dict.fromkeys(get_biomarker(codes_by_name[match[0]]) for match in matches)
    return [marker for marker in markers if can_convert(marker, unit)][:MAX_SUGGESTION_COUNT]


@cache
def _index_marker_names() -> dict[str, str]:
    return {
        utils.default_process(name): marker.code
        for marker in list_biomarkers()
        for name in (marker.name, marker.short_name, *marker.aliases)
    }
