"""Loads the part of a member's records that a question needs."""

import math
from collections.abc import Collection, Iterator
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, func, select

from markwell.advisor.context import MarkerResult, Measurement, MemberContext
from markwell.advisor.knowledge import Entry, read_data_file
from markwell.advisor.models import MemoryFact
from markwell.advisor.periods import find_period
from markwell.advisor.questions import Question
from markwell.advisor.signal_loader import load_signals
from markwell.biomarkers.catalogue import get_biomarker
from markwell.clock import calculate_age, get_local_today
from markwell.database import db
from markwell.logs.history import list_logged_substances
from markwell.logs.models import LogType
from markwell.profiles.bmi import calculate_bmi
from markwell.profiles.choices import (
    AlcoholUse,
    Area,
    Depth,
    LabUnitSystem,
    PregnancyStatus,
    SmokingStatus,
)
from markwell.profiles.models import FocusArea, Profile
from markwell.results.critical_values import list_blocked_draw_dates
from markwell.results.display import get_marker_scale
from markwell.results.history import RECENT_DRAW_COUNT, LatestResult, get_latest_results

_user_id = bindparam("user_id", type_=Profile.user_id.type)
_SELECT_MEMBER = select(
    Profile.__table__,
    select(func.json_object_agg(FocusArea.area, FocusArea.depth))
    .where(FocusArea.user_id == _user_id, FocusArea.enabled)
    .label("depths_by_area"),
    func.array(
        select(MemoryFact.fact)
        .where(MemoryFact.user_id == _user_id)
        .order_by(MemoryFact.created_at.desc())
        .scalar_subquery()
    ).label("memory_facts"),
).where(Profile.user_id == _user_id)


class FocusAreaScope(Entry):
    topic_ids: frozenset[str]
    system_codes: frozenset[str] = frozenset()


def load_context(user_id: UUID, question: Question, needs_all_results: bool) -> MemberContext:
    member = db.session.connection().execute(_SELECT_MEMBER, {"user_id": user_id}).one()
    today = get_local_today(member.time_zone)
    marker_codes = None if needs_all_results else question.marker_codes
    period = find_period(question.text, today) if question.signal_kinds else None
    allergies = (*(member.allergies or ()), *(member.other_allergies or ()))
    substances = list_logged_substances(user_id)
    logged_supplements = [item.name for item in substances if item.type is LogType.SUPPLEMENT]
    logged_medications = [item.name for item in substances if item.type is not LogType.SUPPLEMENT]
    return MemberContext(
        today=today,
        first_name=member.first_name,
        age=calculate_age(member.dob, today),
        sex_at_birth=member.sex_at_birth,
        is_pregnant=member.pregnancy_status is PregnancyStatus.PREGNANT,
        bmi=calculate_bmi(member.height_cm, member.weight_kg),
        depth=_choose_depth(question, member.depths_by_area or {}),
        results=load_results(user_id, member.lab_unit_system, marker_codes),
        signals=load_signals(user_id, question.signal_kinds, today, member.unit_system, period),
        medications=_merge_names(member.medications, logged_medications),
        supplements=_merge_names(member.supplements, logged_supplements),
        medication_allergies=tuple(member.medication_allergies or ()),
        food_allergies=allergies,
        food_restrictions=(member.diet, *allergies) if member.diet else allergies,
        profile_facts=tuple(_list_profile_facts(member)),
        memory_facts=tuple(member.memory_facts),
    )


def load_results(
    user_id: UUID, unit_system: LabUnitSystem, marker_codes: Collection[str] | None
) -> dict[str, MarkerResult]:
    """Return the latest result of each of `marker_codes`, or of every marker for None."""
    if marker_codes is not None and not marker_codes:
        return {}
    return {
        code: _build_marker_result(code, latest, unit_system)
        for code, latest in get_latest_results(user_id, unit_system, marker_codes).items()
    }


def depends_on_critical_draw(user_id: UUID, context: MemberContext) -> bool:
    """Return whether a result in `context` is from a draw with an undecided critical alert."""
    draw_dates = {
        measurement.collected_on
        for result in context.results.values()
        for measurement in (result.latest, *result.earlier)
    }
    return bool(draw_dates) and not draw_dates.isdisjoint(list_blocked_draw_dates(user_id))


@cache
def load_focus_area_scopes() -> dict[Area, FocusAreaScope]:
    entries = read_data_file("focus_areas").items()
    return {Area(area): FocusAreaScope(**fields) for area, fields in entries}


def _choose_depth(question: Question, depths_by_area: dict[str, str]) -> Depth:
    """Return the greatest depth among the enabled focus areas that cover the question."""
    topic_ids = {topic.id for topic in question.topics}
    system_codes = {get_biomarker(code).system.code for code in question.named_marker_codes}
    depths = [
        Depth(depths_by_area[area])
        for area, scope in load_focus_area_scopes().items()
        if area in depths_by_area
        and (scope.topic_ids & topic_ids or scope.system_codes & system_codes)
    ]
    return max(depths, key=list(Depth).index, default=Depth.STANDARD)


def _merge_names(profile_names: list[str] | None, logged_names: list[str]) -> tuple[str, ...]:
    names = (*logged_names, *(profile_names or ()))
    return tuple({name.casefold(): name for name in names}.values())


def _list_profile_facts(member: Any) -> Iterator[str]:
    yield from (f"Condition: {condition}" for condition in member.conditions or ())
    yield from (f"Family history: {condition}" for condition in member.family_history or ())
    if member.diet:
        yield f"Diet: {member.diet}"
    if member.pregnancy_status not in (None, PregnancyStatus.NONE):
        yield f"Pregnancy status: {member.pregnancy_status}"
    if member.smoking_status is SmokingStatus.CURRENT:
        yield "Current smoker"
    if member.alcohol_use is AlcoholUse.DAILY:
        yield "Drinks alcohol daily"


def _build_marker_result(
    code: str, latest: LatestResult, unit_system: LabUnitSystem
) -> MarkerResult:
    item, scale = latest.item, get_marker_scale(code, unit_system)
    # Without a change, the latest result is text, a detection limit or in an unknown unit.
    earlier_records = latest.history[-RECENT_DRAW_COUNT:-1] if item.change else []
    earlier = (
        (scale.convert(record.exact_value), record.collected_on)
        for record in earlier_records
        if record.exact_value is not None and record.collected_on < item.collected_on
    )
    earlier_measurements = tuple(
        Measurement(value, scale.format_value(value), day) for value, day in earlier
    )
    value = math.nan if item.value is None else item.value
    return MarkerResult(
        result_id=item.id,
        marker_code=code,
        latest=Measurement(value, item.value_text, item.collected_on),
        unit=item.unit,
        flag=item.flag,
        ref_low=None if item.ref_low is None else scale.format_value(item.ref_low),
        ref_high=None if item.ref_high is None else scale.format_value(item.ref_high),
        is_critical=item.is_critical,
        change=item.change.significance if item.change and earlier_measurements else None,
        is_improved=bool(item.change and item.change.is_improved),
        earlier=earlier_measurements,
        was_tested_before=len(latest.history) > 1,
    )
