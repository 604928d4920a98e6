"""Turns one report's observations into the rows to insert and the rows to supersede."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import select

from markwell.database import db
from markwell.errors import ApiError
from markwell.results.columns import (
    build_interpretation_columns,
    build_observation_columns,
    insert_results,
    restore_observation,
)
from markwell.results.critical_values import requires_urgent_message
from markwell.results.interpretation import interpret_observation
from markwell.results.members import Member
from markwell.results.models import LabReport, ReportSource, Result, ResultSource
from markwell.results.observations import Observation, ResultStatus
from markwell.results.reconciliation import ResultVersion, reconcile_results

MAX_RESULTS_PER_REPORT = 5000
# The lab's calendar can be a day ahead of the member's.
_MAX_CLOCK_LEAD = timedelta(days=1)


@dataclass(frozen=True, slots=True)
class ResultBatch:
    rows: list[dict[str, Any]]
    # Each stored result that a row replaces, with that row's id.
    superseded: list[tuple[Result, UUID | None]]
    repeated: list[Result]

    @property
    def draw_dates(self) -> set[date]:
        stored = [*self.repeated, *(result for result, _ in self.superseded)]
        return {row["collected_on"] for row in self.rows} | {r.collected_on for r in stored}

    @property
    def marker_codes(self) -> set[str | None]:
        return {row["marker_code"] for row in self.rows}

    @property
    def urgent_ids(self) -> list[UUID]:
        return [row["id"] for row in self.rows if row["is_urgent"]]


def prepare_batch(
    member: Member, report: LabReport, observations: Sequence[Observation]
) -> ResultBatch:
    """Interpret `observations` and reconcile them with the stored results. Writes nothing."""
    if len(observations) > MAX_RESULTS_PER_REPORT:
        message = f"A report can have at most {MAX_RESULTS_PER_REPORT} results."
        raise ApiError(422, "too_many_results", message)
    rows_by_id = {}
    incoming = []
    for observation in observations:
        row = _build_row(member, report, observation)
        rows_by_id[row["id"]] = row
        incoming.append(
            ResultVersion(
                row["id"],
                observation,
                row["marker_code"],
                row["value"],
                report.lab_name,
                is_from_lab=report.source is ReportSource.LAB,
            )
        )

    related = _fetch_related_results(member.user_id, observations)
    stored_by_id = {result.id: result for result, _ in related}
    outcome = reconcile_results([_restore_version(*pair) for pair in related], incoming)
    for version in outcome.added:
        if version.superseded_by_id:
            rows_by_id[version.id].update(
                superseded_by_id=version.superseded_by_id, is_urgent=False
            )
    return ResultBatch(
        rows=[rows_by_id[version.id] for version in outcome.added],
        superseded=[(stored_by_id[old.id], old.superseded_by_id) for old in outcome.superseded],
        repeated=[stored_by_id[version.id] for version in outcome.repeated],
    )


def write_batch(batch: ResultBatch) -> None:
    insert_results(batch.rows)
    for result, successor_id in batch.superseded:
        result.superseded_by_id = successor_id
    db.session.flush()


def _build_row(member: Member, report: LabReport, observation: Observation) -> dict[str, Any]:
    collected_on = observation.collected_on
    if collected_on is None:
        raise ApiError(422, "missing_collection_date", "Every result needs a collection date.")
    if collected_on > member.today + _MAX_CLOCK_LEAD:
        raise ApiError(422, "future_collection_date", "A collection date is in the future.")
    traits = member.get_traits(collected_on)
    interpretation = interpret_observation(observation, traits)
    return {
        "id": uuid4(),
        "user_id": member.user_id,
        "report_id": report.id,
        "source": ResultSource(report.source),
        "superseded_by_id": None,
        "was_pregnant": traits.is_pregnant,
        "is_urgent": interpretation.is_critical
        and observation.status is not ResultStatus.CANCELLED
        and requires_urgent_message(report.source, collected_on, member.today),
        **build_observation_columns(observation),
        **build_interpretation_columns(interpretation),
    }


def _fetch_related_results(
    user_id: UUID, observations: Sequence[Observation]
) -> list[tuple[Result, str | None]]:
    """Return the stored results that `observations` could repeat or correct, with their lab."""
    dates = {observation.collected_on for observation in observations}
    corrected_identifiers = {
        observation.identifier
        for observation in observations
        if observation.identifier and observation.status is ResultStatus.CORRECTED
    }
    rows = db.session.execute(
        select(Result, LabReport.lab_name)
        .join(LabReport)
        .where(
            Result.user_id == user_id,
            Result.collected_on.in_(dates) | Result.identifier.in_(corrected_identifiers),
        )
    )
    return [(result, lab_name) for result, lab_name in rows]


def _restore_version(result: Result, lab_name: str | None) -> ResultVersion:
    return ResultVersion(
        result.id,
        restore_observation(result),
        result.marker_code,
        result.value,
        lab_name,
        is_from_lab=result.source is ResultSource.LAB,
        superseded_by_id=result.superseded_by_id,
    )
