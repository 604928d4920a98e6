"""Recomputes what depends on stored results: calculated markers, flags and draws."""

from collections.abc import Iterable
from datetime import date
from typing import Any
from uuid import UUID, uuid5

from sqlalchemy import delete, select

from markwell.biomarkers.catalogue import get_biomarker
from markwell.database import db
from markwell.results.calculated_markers import calculate_markers
from markwell.results.columns import (
    build_interpretation_columns,
    build_observation_columns,
    insert_results,
    restore_observation,
)
from markwell.results.draws import rebuild_draws
from markwell.results.interpretation import interpret_observation
from markwell.results.members import Member, lock_member
from markwell.results.models import IS_CURRENT_RESULT, LabReport, Result, ResultSource
from markwell.results.observations import Observation
from markwell.results.signals import results_changed


def propagate_changes(
    member: Member,
    draw_dates: set[date],
    marker_codes: Iterable[str | None],
    new_report: LabReport | None = None,
) -> None:
    """Update everything that depends on the results of `draw_dates`."""
    if not draw_dates:
        return
    calculated_codes = _replace_calculated_results(member, draw_dates)
    rebuild_draws(member, since=min(draw_dates))
    results_changed.send(
        member.user_id,
        marker_codes=set(filter(None, marker_codes)) | calculated_codes,
        draw_dates=draw_dates,
        report=new_report,
    )


def reinterpret_results(user_id: UUID) -> None:
    """Interpret the member's results again, after a change of profile or catalogue."""
    member = lock_member(user_id)
    results = db.session.scalars(
        select(Result).where(Result.user_id == user_id, Result.source != ResultSource.CALCULATED)
    ).all()
    for result in results:
        traits = member.get_traits(result.collected_on, was_pregnant=result.was_pregnant)
        interpretation = interpret_observation(restore_observation(result), traits)
        result.was_pregnant = traits.is_pregnant
        for column, value in build_interpretation_columns(interpretation).items():
            setattr(result, column, value)
    db.session.flush()
    draw_dates = {result.collected_on for result in results}
    propagate_changes(member, draw_dates, (result.marker_code for result in results))


def _replace_calculated_results(member: Member, draw_dates: set[date]) -> set[str]:
    """Return the codes of the calculated results that were removed or added."""
    in_draws = (Result.user_id == member.user_id) & Result.collected_on.in_(draw_dates)
    removed_codes = db.session.scalars(
        delete(Result)
        .where(in_draws, Result.source == ResultSource.CALCULATED)
        .returning(Result.marker_code)
    ).all()
    measured = db.session.execute(
        select(
            Result.collected_on,
            Result.marker_code,
            Result.value,
            Result.comparator,
            Result.was_pregnant,
        )
        .where(in_draws, IS_CURRENT_RESULT, Result.marker_code.is_not(None))
        .order_by(Result.collected_at.desc().nulls_last(), Result.id)
    ).all()
    measured_by_date: dict[date, list[Any]] = {}
    for row in measured:
        measured_by_date.setdefault(row.collected_on, []).append(row)

    rows = [
        row
        for collected_on, draw_rows in measured_by_date.items()
        for row in _build_calculated_rows(member, collected_on, draw_rows)
    ]
    insert_results(rows)
    return {*filter(None, removed_codes), *(row["marker_code"] for row in rows)}


def _build_calculated_rows(
    member: Member, collected_on: date, measured: list[Any]
) -> list[dict[str, Any]]:
    traits = member.get_traits(collected_on, was_pregnant=any(row.was_pregnant for row in measured))
    # `measured` is newest first, so the earliest sample of a repeated marker is used: in a
    # glucose tolerance test, that is the fasting one.
    exact_values = {
        row.marker_code: row.value
        for row in measured
        if row.value is not None and row.comparator is None
    }
    values = calculate_markers(
        exact_values,
        age_years=traits.get_age(collected_on),
        sex_at_birth=traits.sex_at_birth,
        is_pregnant=traits.is_pregnant,
    )
    rows = []
    for code in values.keys() - {row.marker_code for row in measured}:
        observation = _build_calculated_observation(code, values[code], collected_on)
        rows.append(
            {
                # Stable across recalculation, so that citations of it still resolve.
                "id": uuid5(member.user_id, f"{collected_on}/{code}"),
                "user_id": member.user_id,
                "source": ResultSource.CALCULATED,
                "was_pregnant": traits.is_pregnant,
                "is_urgent": False,
                **build_observation_columns(observation),
                **build_interpretation_columns(interpret_observation(observation, traits)),
            }
        )
    return rows


def _build_calculated_observation(code: str, value: float, collected_on: date) -> Observation:
    biomarker = get_biomarker(code)
    # A value rounded in US units would be inexact after its conversion to SI units.
    extra_decimals = 0 if biomarker.si.unit == biomarker.us.unit else 2
    return Observation(
        name=biomarker.name,
        marker_code=code,
        value=round(value, biomarker.us.precision + extra_decimals),
        ucum_unit=biomarker.unit,
        collected_on=collected_on,
    )
