"""A marker's results over time. Each function runs one query."""

from collections.abc import Collection, Iterator
from typing import NamedTuple
from uuid import UUID

from markwell.biomarkers.catalogue import find_biomarker, get_biomarker, list_biomarkers
from markwell.errors import NotFoundError
from markwell.profiles.choices import LabUnitSystem
from markwell.results.display import get_marker_scale
from markwell.results.presentation import (
    format_reported_value,
    get_catalogue_index,
    present_personal_range,
    present_result,
)
from markwell.results.records import (
    ResultRecord,
    find_previous_record,
    group_by_marker,
    list_current_records,
    list_marker_records,
    list_recent_records,
    list_records_by_id,
)
from markwell.results.schemas import MarkerHistory, ResultItem
from markwell.results.trends import PERSONAL_RANGE_MAX_RESULTS

RECENT_DRAW_COUNT = 5


class LatestResult(NamedTuple):
    # In the catalogue's unit, for rules.
    record: ResultRecord
    # In the member's unit system, for text.
    item: ResultItem
    # At least the last `RECENT_DRAW_COUNT` draws, oldest first, ending with `record`.
    history: list[ResultRecord]


def get_marker_history(
    user_id: UUID, marker_code: str, unit_system: LabUnitSystem
) -> MarkerHistory:
    records = list_marker_records(user_id, marker_code) if find_biomarker(marker_code) else []
    if not records:
        raise NotFoundError("result")
    return _present_history(marker_code, records, unit_system)


def iterate_marker_histories(user_id: UUID, unit_system: LabUnitSystem) -> Iterator[MarkerHistory]:
    """Yield the whole history of each marker that has a result, in catalogue order."""
    for code, records in _group_in_catalogue_order(list_current_records(user_id)).items():
        yield _present_history(code, records, unit_system)


def list_recent_histories(user_id: UUID, unit_system: LabUnitSystem) -> list[MarkerHistory]:
    """Return each marker's history over as many draws as its personal range can use."""
    histories = _fetch_recent_histories(user_id, None, PERSONAL_RANGE_MAX_RESULTS)
    return [_present_history(code, records, unit_system) for code, records in histories.items()]


def get_latest_results(
    user_id: UUID, unit_system: LabUnitSystem, marker_codes: Collection[str] | None = None
) -> dict[str, LatestResult]:
    """Return the newest result of each of `marker_codes` (default: all), in catalogue order."""
    histories = _fetch_recent_histories(user_id, marker_codes, RECENT_DRAW_COUNT)
    return {
        code: LatestResult(
            records[-1],
            present_result(records[-1], unit_system, find_previous_record(records[-1], records)),
            records,
        )
        for code, records in histories.items()
    }


def get_results_by_id(
    user_id: UUID, result_ids: Collection[UUID], unit_system: LabUnitSystem
) -> dict[UUID, ResultItem]:
    """Return the member's own results among `result_ids`, superseded ones included."""
    records = list_records_by_id(user_id, result_ids)
    return {record.id: present_result(record, unit_system) for record in records}


def _fetch_recent_histories(
    user_id: UUID, marker_codes: Collection[str] | None, draw_count: int
) -> dict[str, list[ResultRecord]]:
    if marker_codes is None:
        marker_codes = [biomarker.code for biomarker in list_biomarkers()]
    return _group_in_catalogue_order(list_recent_records(user_id, set(marker_codes), draw_count))


def _group_in_catalogue_order(records: list[ResultRecord]) -> dict[str, list[ResultRecord]]:
    histories = group_by_marker(records)
    return dict(sorted(histories.items(), key=lambda entry: get_catalogue_index(entry[1][0])))


def _present_history(
    marker_code: str, records: list[ResultRecord], unit_system: LabUnitSystem
) -> MarkerHistory:
    biomarker = get_biomarker(marker_code)
    scale = get_marker_scale(marker_code, unit_system)
    latest = records[-1]
    # The calm wording for a flag would contradict the urgent message.
    has_meaning = latest.flag is not None and not latest.is_critical
    return MarkerHistory(
        marker_code=marker_code,
        name=biomarker.short_name,
        full_name=biomarker.name,
        unit=scale.unit_label,
        about=biomarker.explanation.about,
        meaning=getattr(biomarker.explanation, str(latest.flag)) if has_meaning else None,
        reported_text=format_reported_value(latest, scale),
        personal_range=present_personal_range(records, scale),
        results=[
            present_result(record, unit_system, find_previous_record(record, records))
            for record in records
        ],
    )
