"""Writes of the stored vitality age. Nothing here commits."""

from datetime import date
from uuid import UUID

from sqlalchemy import Text, cast, delete, func, select

from markwell.clock import get_utc_now
from markwell.database import db
from markwell.integrations.wearables.protocol import Provider
from markwell.profiles.choices import PregnancyStatus
from markwell.profiles.models import Profile
from markwell.results.members import lock_member
from markwell.results.models import Result
from markwell.vitality.formula import calculate_fractional_age, estimate_vitality_age
from markwell.vitality.inputs import build_result_filter, collect_inputs
from markwell.vitality.models import VitalityScore, VitalityStatus
from markwell.vitality.schemas import InputValue


def record_score(user_id: UUID, day: date | None = None) -> None:
    """Store the score of `day`, by default the member's today."""
    db.session.flush()
    # Without a lock, two transactions could each store a score that lacks the other's input.
    # It is the results' lock, because a second one could be taken in either order and deadlock.
    member = lock_member(user_id)
    profile = db.session.get_one(Profile, user_id, populate_existing=True)
    if profile.dob is None:
        return
    day = day or member.today
    age = calculate_fractional_age(profile.dob, day)
    if profile.pregnancy_status is PregnancyStatus.PREGNANT:
        score = _build_score(age, [])
        score.status = VitalityStatus.PAUSED
    else:
        score = _build_score(age, collect_inputs(profile, day))
    score.user_id = user_id
    score.day = day
    # A move to an earlier time zone can leave a later day's score, which would stay the newest.
    db.session.execute(
        delete(VitalityScore).where(VitalityScore.user_id == user_id, VitalityScore.day >= day)
    )
    db.session.add(score)
    db.session.flush()


def delete_scores_from_source(user_id: UUID, source: Provider) -> None:
    db.session.execute(
        delete(VitalityScore).where(
            VitalityScore.user_id == user_id, VitalityScore.sources.contains([source])
        )
    )


def delete_scores_from_withdrawn_results(user_id: UUID) -> None:
    """Delete the past scores that used a result which has since been corrected or deleted."""
    query = select(cast(Result.id, Text)).where(build_result_filter(user_id))
    current_ids = func.array(query.scalar_subquery())
    db.session.execute(
        delete(VitalityScore).where(
            VitalityScore.user_id == user_id, ~VitalityScore.result_ids.contained_by(current_ids)
        )
    )


def _build_score(age: float, inputs: list[InputValue]) -> VitalityScore:
    used_inputs = [candidate for candidate in inputs if not candidate.is_excluded]
    estimate = estimate_vitality_age(age, {used.name: used.value for used in used_inputs})
    if estimate:
        for used in used_inputs:
            used.years = estimate.years_by_input[used.name]
    return VitalityScore(
        computed_at=get_utc_now(),
        status=VitalityStatus.SCORED if estimate else VitalityStatus.NOT_ENOUGH_DATA,
        chronological_age=age,
        vitality_age=estimate.vitality_age if estimate else None,
        inputs=[stored.model_dump(mode="json", exclude_defaults=True) for stored in inputs],
        input_names=[used.name for used in used_inputs],
        sources=sorted({source for used in used_inputs for source in used.sources}),
        result_ids=[str(used.result_id) for used in used_inputs if used.result_id],
    )
