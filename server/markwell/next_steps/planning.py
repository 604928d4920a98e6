"""Chooses and words a member's steps. No function here reads or writes the database."""

import hashlib
from collections.abc import Iterator, Mapping
from dataclasses import dataclass
from datetime import date, timedelta

from dateutil.relativedelta import relativedelta

from markwell.next_steps.foods import format_food_list
from markwell.next_steps.library import ANY_MARKER, StepTemplate, Topic, Trait, list_topics
from markwell.next_steps.models import StepCategory
from markwell.next_steps.traits import classify_finding
from markwell.phrasing import format_marker_name
from markwell.profiles.choices import Area, Depth
from markwell.results.schemas import ResultItem
from markwell.results.trends import LARGE_CHANGES

MAX_STEP_COUNT = 6
MAX_RESULT_AGE = timedelta(days=365)
# Subtracted for each earlier step of the topic, so that one topic does not fill the list.
STEP_INDEX_PENALTY = 18
WORSENING_BONUS = 8
FOCUS_BONUSES = {Depth.LIGHT: 3, Depth.STANDARD: 6, Depth.DEEP: 12}


@dataclass(frozen=True)
class PlanningInputs:
    # The latest result of each marker, by marker code.
    results: Mapping[str, ResultItem]
    # Their values in the catalogue's units, which a change of display units does not affect.
    catalogue_values: Mapping[str | None, float | None]
    traits: frozenset[Trait]
    excluded_food_terms: frozenset[str]
    focus_depths: Mapping[Area, Depth]
    today: date


@dataclass(frozen=True)
class PlannedStep:
    template_key: str
    category: StepCategory
    title: str
    text: str
    result: ResultItem
    catalogue_value: float | None
    priority: int

    @property
    def content_hash(self) -> str:
        measurement = (self.result.collected_on, self.result.comparator, self.catalogue_value)
        content = (self.template_key, self.title, self.text, measurement)
        return hashlib.sha256(repr(content).encode()).hexdigest()


def plan_steps(inputs: PlanningInputs) -> list[PlannedStep]:
    """Return at most `MAX_STEP_COUNT` steps, the highest priority first."""
    unclaimed_results = {
        code: result
        for code, result in inputs.results.items()
        if inputs.today - result.collected_on <= MAX_RESULT_AGE
    }
    steps: list[PlannedStep] = []
    for topic in list_topics():
        if topic.requires_focus and topic.areas.isdisjoint(inputs.focus_depths):
            continue
        if not topic.not_for.isdisjoint(inputs.traits):
            continue
        marker_codes = _match_markers(topic, unclaimed_results)
        if not marker_codes:
            continue
        topic_steps = list(_build_topic_steps(topic, unclaimed_results[marker_codes[0]], inputs))
        if topic_steps:
            steps += topic_steps
            for code in marker_codes:
                del unclaimed_results[code]
    return sorted(steps, key=lambda step: -step.priority)[:MAX_STEP_COUNT]


def _match_markers(topic: Topic, results: Mapping[str, ResultItem]) -> list[str]:
    return [
        code
        for finding, codes in topic.triggers.items()
        for code in (results if codes == [ANY_MARKER] else codes)
        if code in results and classify_finding(results[code]) is finding
    ]


def _build_topic_steps(
    topic: Topic, result: ResultItem, inputs: PlanningInputs
) -> Iterator[PlannedStep]:
    priority = _score_topic(topic, result, inputs.focus_depths)
    values = {
        "marker": format_marker_name(result.marker_code) if result.marker_code else result.name,
        "retest_time": _format_retest_time(result.collected_on, topic.retest_months, inputs.today),
    }
    for template in topic.steps:
        food_lists = {
            name: format_food_list(foods, inputs.excluded_food_terms)
            for name, foods in template.foods.items()
        }
        if not _is_applicable(template, inputs.traits) or None in food_lists.values():
            continue
        yield PlannedStep(
            template_key=f"{topic.key}.{template.key}",
            category=template.category,
            title=template.title.format(**values),
            text=template.text.format(**values, **food_lists),
            result=result,
            catalogue_value=inputs.catalogue_values[result.marker_code],
            priority=priority,
        )
        priority -= STEP_INDEX_PENALTY


def _is_applicable(template: StepTemplate, traits: frozenset[Trait]) -> bool:
    has_required_trait = not template.only_for or not template.only_for.isdisjoint(traits)
    return has_required_trait and template.not_for.isdisjoint(traits)


def _score_topic(topic: Topic, result: ResultItem, focus_depths: Mapping[Area, Depth]) -> int:
    bonuses = [FOCUS_BONUSES[depth] for area, depth in focus_depths.items() if area in topic.areas]
    change = result.change
    is_worsening = change and change.significance in LARGE_CHANGES and not change.is_improved
    return topic.priority + max(bonuses, default=0) + (WORSENING_BONUS if is_worsening else 0)


def _format_retest_time(collected_on: date, month_count: int, today: date) -> str:
    due_on = collected_on + relativedelta(months=month_count)
    if due_on <= today:
        return "now"
    # A bare month name that is a year away reads as the current month.
    return f"in {due_on:%B}" if month_count < 12 else f"in {due_on:%B %Y}"
