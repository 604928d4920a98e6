"""Converts between observations and rows of `Result`, and inserts those rows."""

from typing import Any

from pydantic_core import to_json
from sqlalchemy import text

from markwell.database import db
from markwell.results.interpretation import Interpretation
from markwell.results.models import Result
from markwell.results.observations import LabRange, Observation

# One JSON parameter, because binding each column of each row would dominate ingestion time.
_INSERT_RESULTS = text(
    "INSERT INTO results SELECT * FROM json_populate_recordset(NULL::results, CAST(:rows AS json))"
)


def insert_results(rows: list[dict[str, Any]]) -> None:
    """Insert `rows`, keyed by column name. A missing column is null."""
    if rows:
        db.session.execute(_INSERT_RESULTS, {"rows": to_json(rows).decode()})


def build_observation_columns(observation: Observation) -> dict[str, Any]:
    return {
        "name": observation.name,
        "loinc_codes": list(observation.loinc_codes),
        "selected_marker_code": observation.marker_code,
        "specimen": observation.specimen,
        "reported_value": observation.value,
        "comparator": observation.comparator,
        "text_value": observation.text_value,
        "raw_value": observation.raw_value,
        "raw_unit": observation.raw_unit,
        "ucum_unit": observation.ucum_unit,
        "lab_range": observation.lab_range,
        "is_lab_critical": observation.is_lab_critical,
        "status": observation.status,
        "identifier": observation.identifier,
        "collected_on": observation.collected_on,
        "collected_at": observation.collected_at,
    }


def build_interpretation_columns(interpretation: Interpretation) -> dict[str, Any]:
    return {
        "marker_code": interpretation.marker_code,
        "value": interpretation.converted_value,
        "unit": interpretation.unit,
        "ref_low": interpretation.ref_low,
        "ref_high": interpretation.ref_high,
        "is_low_inclusive": interpretation.is_low_inclusive,
        "is_high_inclusive": interpretation.is_high_inclusive,
        "is_catalogue_range": interpretation.is_catalogue_range,
        "flag": interpretation.flag,
        "is_critical": interpretation.is_critical,
    }


def restore_observation(result: Result) -> Observation:
    """Return the observation that `result` was stored from."""
    return Observation(
        name=result.name,
        loinc_codes=tuple(result.loinc_codes),
        marker_code=result.selected_marker_code,
        specimen=result.specimen,
        value=result.reported_value,
        comparator=result.comparator,
        text_value=result.text_value,
        raw_value=result.raw_value,
        raw_unit=result.raw_unit,
        ucum_unit=result.ucum_unit,
        lab_range=LabRange(**result.lab_range) if result.lab_range else None,
        is_lab_critical=result.is_lab_critical,
        status=result.status,
        identifier=result.identifier,
        collected_on=result.collected_on,
        collected_at=result.collected_at,
    )
