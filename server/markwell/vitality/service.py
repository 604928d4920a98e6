"""Reads of the stored vitality age."""

from datetime import date, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, select

from markwell.auth.principal import Principal
from markwell.database import db, read_rows
from markwell.profiles.choices import LabUnitSystem
from markwell.results.display import get_marker_scale
from markwell.vitality.formula import MIN_INPUT_COUNT, InputName
from markwell.vitality.models import VitalityScore, VitalityStatus
from markwell.vitality.schemas import HistoryPoint, InputDetail, VitalityDetail, VitalitySummary

HISTORY_PERIOD = timedelta(days=365)

_NEWEST_SCORE = (
    select(
        VitalityScore.status,
        VitalityScore.vitality_age,
        VitalityScore.chronological_age,
        VitalityScore.input_names,
        VitalityScore.sources,
    )
    .where(VitalityScore.user_id == bindparam("user_id"))
    .order_by(VitalityScore.day.desc())
    .limit(1)
)
_NEWEST_SCORE_WITH_INPUTS = _NEWEST_SCORE.add_columns(VitalityScore.inputs)


def get_vitality_summary(user_id: UUID) -> VitalitySummary:
    """Return the newest score, in one query."""
    scores = read_rows(_NEWEST_SCORE, user_id=user_id)
    return _build_summary(scores[0] if scores else None)


def get_vitality_detail(member: Principal) -> VitalityDetail:
    score = db.session.execute(_NEWEST_SCORE_WITH_INPUTS, {"user_id": member.user_id}).first()
    unit_system = member.lab_unit_system
    inputs = [_build_input(stored, unit_system) for stored in score.inputs] if score else []
    return VitalityDetail(
        **dict(_build_summary(score)),
        inputs=[detail for detail in inputs if not detail.is_excluded],
        excluded_inputs=[detail.name for detail in inputs if detail.is_excluded],
        history=_list_history(member.user_id, member.today),
    )


def _build_summary(score: Row[*tuple[Any, ...]] | None) -> VitalitySummary:
    present_inputs = score.input_names if score else []
    return VitalitySummary(
        status=score.status if score else VitalityStatus.NOT_ENOUGH_DATA,
        vitality_age=score.vitality_age if score else None,
        chronological_age=score.chronological_age if score else None,
        sources=score.sources if score else [],
        present_inputs=present_inputs,
        missing_inputs=[name for name in InputName if name not in present_inputs],
        needed_input_count=max(MIN_INPUT_COUNT - len(present_inputs), 0),
    )


def _build_input(stored_input: dict[str, Any], unit_system: LabUnitSystem) -> InputDetail:
    detail = InputDetail.model_validate(stored_input)
    if detail.marker_code:
        scale = get_marker_scale(detail.marker_code, unit_system)
        detail.display_value = scale.format_value(scale.convert(detail.value))
        detail.unit = scale.unit_label
    return detail


def _list_history(user_id: UUID, today: date) -> list[HistoryPoint]:
    """Return the last score of each week, oldest first."""
    rows = db.session.execute(
        select(VitalityScore.day, VitalityScore.vitality_age, VitalityScore.chronological_age)
        .where(
            VitalityScore.user_id == user_id,
            VitalityScore.status == VitalityStatus.SCORED,
            VitalityScore.day >= today - HISTORY_PERIOD,
        )
        .order_by(VitalityScore.day)
    )
    rows_by_week = {row.day.isocalendar()[:2]: row for row in rows}
    return [HistoryPoint.model_validate(row) for row in rows_by_week.values()]
