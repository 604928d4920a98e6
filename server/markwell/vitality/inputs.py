"""Collects the formula's inputs from the profile, wearables and results."""

from datetime import date
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import ColumnElement, and_, select

from markwell.database import db
from markwell.profiles.bmi import calculate_bmi
from markwell.profiles.models import Profile
from markwell.results.models import IS_CURRENT_RESULT, Result
from markwell.vitality.formula import InputName
from markwell.vitality.schemas import InputValue
from markwell.wearables.merging import Metric
from markwell.wearables.metrics import list_averages

MAX_RESULT_AGE = relativedelta(months=12)
MIN_WEARABLE_DAY_COUNT = 7
# A higher value usually reflects an infection rather than baseline inflammation.
MAX_HS_CRP_MG_PER_L = 10

INPUTS_BY_MARKER_CODE = {
    "hba1c": InputName.HBA1C,
    "apolipoprotein_b": InputName.APOB,
    "hs_crp": InputName.HS_CRP,
}
# Each metric's input, and the divisor that gives the formula's unit.
INPUTS_BY_METRIC = {
    Metric.SLEEP: (InputName.SLEEP, 60),
    Metric.RESTING_HEART_RATE: (InputName.RESTING_HEART_RATE, 1),
}


def collect_inputs(profile: Profile, day: date) -> list[InputValue]:
    """Return the inputs available on `day`, in the order of `InputName`."""
    inputs = [
        *_collect_bmi(profile),
        *_collect_wearable_inputs(profile.user_id, day),
        *_collect_lab_inputs(profile.user_id, day),
    ]
    return sorted(inputs, key=lambda collected: list(InputName).index(collected.name))


def build_result_filter(user_id: UUID) -> ColumnElement[bool]:
    """Match the member's results, of any date, that can be an input."""
    return and_(
        Result.user_id == user_id,
        Result.marker_code.in_(INPUTS_BY_MARKER_CODE),
        Result.value.is_not(None),
        ~Result.was_pregnant,
        IS_CURRENT_RESULT,
    )


def _collect_bmi(profile: Profile) -> list[InputValue]:
    bmi = calculate_bmi(profile.height_cm, profile.weight_kg)
    return [] if bmi is None else [InputValue(name=InputName.BMI, value=bmi)]


def _collect_wearable_inputs(user_id: UUID, day: date) -> list[InputValue]:
    averages = {average.metric: average for average in list_averages(user_id, day)}
    return [
        InputValue(
            name=name,
            value=average.value / divisor,
            sources=average.sources,
            day_count=average.day_count,
        )
        for metric, (name, divisor) in INPUTS_BY_METRIC.items()
        if (average := averages.get(metric)) and average.day_count >= MIN_WEARABLE_DAY_COUNT
    ]


def _collect_lab_inputs(user_id: UUID, day: date) -> list[InputValue]:
    """Return each marker's newest result. One such as "< 0.3" counts as its bound."""
    rows = db.session.execute(
        select(Result.id, Result.marker_code, Result.value, Result.comparator, Result.collected_on)
        .where(build_result_filter(user_id), Result.collected_on.between(day - MAX_RESULT_AGE, day))
        .order_by(Result.collected_on, Result.collected_at.nulls_first())
    )
    newest_rows = {INPUTS_BY_MARKER_CODE[row.marker_code]: row for row in rows}
    return [
        InputValue(
            name=name,
            value=row.value,
            is_excluded=name is InputName.HS_CRP and _exceeds_crp_limit(row.value, row.comparator),
            result_id=row.id,
            marker_code=row.marker_code,
            comparator=row.comparator,
            collected_on=row.collected_on,
        )
        for name, row in newest_rows.items()
    ]


def _exceeds_crp_limit(value: float, comparator: str | None) -> bool:
    return value > MAX_HS_CRP_MG_PER_L or (value == MAX_HS_CRP_MG_PER_L and comparator == ">")
