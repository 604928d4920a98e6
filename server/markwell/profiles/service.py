"""Reading and changing a profile."""

from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel

from markwell.clock import calculate_age, get_local_today, get_utc_now
from markwell.database import db
from markwell.errors import ApiError, InvalidFieldsError
from markwell.profiles.models import Profile
from markwell.profiles.schemas import ProfileAnswers
from markwell.profiles.signals import profile_changed

MIN_AGE = 18
MAX_AGE = 120
REQUIRED_FIELDS = ("first_name", "dob", "sex_at_birth")


def get_profile(user_id: UUID) -> Profile:
    return db.session.get_one(Profile, user_id)


def update_profile(user_id: UUID, answers: ProfileAnswers) -> Profile:
    changes = answers.model_dump(exclude_unset=True, by_alias=False)
    profile = apply_profile_changes(user_id, changes)
    db.session.commit()
    return profile


def apply_profile_changes(user_id: UUID, values_by_field: dict[str, Any]) -> Profile:
    """Set the fields and send `profile_changed`, in the caller's transaction."""
    profile = get_profile(user_id)
    changed_fields = {
        field for field, value in values_by_field.items() if getattr(profile, field) != value
    }
    for field in changed_fields:
        setattr(profile, field, values_by_field[field])
    _validate_age(profile)
    if profile.onboarding_complete:
        _validate_required_fields(profile)
        if changed_fields:
            profile_changed.send(profile, changed_fields=changed_fields)
    return profile


def complete_onboarding(user_id: UUID) -> Profile:
    """Record that the member accepted the disclaimer. A repeat keeps the first time."""
    completion = {
        "onboarding_complete": True,
        "onboarding_step": None,
        "disclaimer_accepted_at": get_profile(user_id).disclaimer_accepted_at or get_utc_now(),
    }
    profile = apply_profile_changes(user_id, completion)
    db.session.commit()
    return profile


def _validate_age(profile: Profile) -> None:
    if profile.dob is None:
        return
    age = calculate_age(profile.dob, get_local_today(profile.time_zone))
    if not 0 <= age <= MAX_AGE:
        raise InvalidFieldsError({"dob": [f"Must be within the last {MAX_AGE} years."]})
    if age < MIN_AGE:
        raise ApiError(422, "underage", f"dob must give an age of at least {MIN_AGE}.")


def _validate_required_fields(profile: Profile) -> None:
    missing_fields = [field for field in REQUIRED_FIELDS if getattr(profile, field) is None]
    if missing_fields:
        raise InvalidFieldsError({to_camel(field): ["Field required"] for field in missing_fields})
