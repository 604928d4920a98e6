"""Sample members, created through the profile services."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from markwell.auth.models import Role, User
from markwell.auth.users import get_or_create_user, set_user_role
from markwell.clock import get_utc_now
from markwell.database import db
from markwell.profiles.choices import Area, Depth
from markwell.profiles.focus_areas import save_focus_areas
from markwell.profiles.schemas import FocusAreaSetting, ProfileAnswers
from markwell.profiles.service import complete_onboarding, update_profile

SAMPLE_AGE = timedelta(days=41 * 365.25 + 14)

SAMPLE_ANSWERS: dict[str, Any] = {
    "first_name": "Maya",
    "sex_at_birth": "female",
    "time_zone": "America/Los_Angeles",
    "height_cm": 168,
    "weight_kg": 64.2,
    "pregnancy_status": "none",
    "cycle_status": "regular",
    "conditions": ["Hypothyroidism"],
    "family_history": ["Heart disease"],
    "medications": ["Levothyroxine"],
    "supplements": ["Vitamin D"],
    "medication_allergies": ["Penicillin"],
    "diet": "pescatarian",
    "allergies": ["peanuts"],
    "other_allergies": [],
    "activity_level": "moderate",
    "exercise_days_per_week": 3,
    "sleep_hours": 7.5,
    "smoking_status": "never",
    "alcohol_use": "occasional",
    "goals": ["more_energy", "heart_health"],
}


def create_new_member(email: str) -> User:
    user = get_or_create_user(email)
    db.session.commit()
    return user


def create_onboarded_member(email: str, **answers: Any) -> User:
    """Create a member who finished onboarding. `answers` override the sample profile's."""
    user = create_new_member(email)
    dob = (get_utc_now() - SAMPLE_AGE).date()
    update_profile(user.id, ProfileAnswers(**SAMPLE_ANSWERS | {"dob": dob} | answers))
    complete_onboarding(user.id)
    return user


def create_clinician(email: str) -> User:
    set_user_role(email, Role.CLINICIAN)
    return create_new_member(email)


def seed_focus_areas(user_id: UUID) -> None:
    settings = [
        FocusAreaSetting(area=area, enabled=True, depth=Depth.STANDARD)
        for area in (Area.LONGEVITY, Area.ENERGY)
    ]
    save_focus_areas(user_id, settings)
