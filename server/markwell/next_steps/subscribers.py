"""Requests new steps when an input of the plan changes."""

from uuid import UUID

from sqlalchemy import exists, select

from markwell.database import db
from markwell.next_steps.tasks import request_step_generation
from markwell.profiles.models import Profile
from markwell.profiles.signals import focus_areas_changed, profile_changed
from markwell.results.members import lock_member
from markwell.results.models import Result
from markwell.results.signals import results_changed
from markwell.reviews.models import Review, ReviewItemType
from markwell.reviews.signals import alert_closed

PLANNING_FIELDS = frozenset(
    {
        "alcohol_use",
        "allergies",
        "conditions",
        "diet",
        "dob",
        "lab_unit_system",
        "medications",
        "other_allergies",
        "pregnancy_status",
        "sex_at_birth",
        "smoking_status",
    }
)


@results_changed.connect
def update_steps_for_results(user_id: UUID, **_details: object) -> None:
    request_step_generation(user_id)


@profile_changed.connect
def update_steps_for_profile(profile: Profile, changed_fields: set[str]) -> None:
    if changed_fields & PLANNING_FIELDS:
        # Other receivers take this lock, and a delivery holds it before it writes the request row.
        lock_member(profile.user_id)
        update_steps_if_member_has_results(profile.user_id)


@focus_areas_changed.connect
def update_steps_if_member_has_results(user_id: UUID) -> None:
    if db.session.scalar(select(exists().where(Result.user_id == user_id))):
        request_step_generation(user_id)


@alert_closed.connect
def resume_blocked_generation(review: Review) -> None:
    if review.item_type is ReviewItemType.CRITICAL_RESULT:
        request_step_generation(review.user_id)
