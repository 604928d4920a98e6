"""Withdraws a held plan when the answers that it was checked against change."""

from markwell.meal_plans.generation import withdraw_held_plans
from markwell.profiles.models import Profile
from markwell.profiles.signals import profile_changed

EXCLUSION_FIELDS = frozenset(
    {"allergies", "conditions", "diet", "other_allergies", "pregnancy_status"}
)


@profile_changed.connect
def withdraw_plans_for_profile(profile: Profile, changed_fields: set[str]) -> None:
    if changed_fields & EXCLUSION_FIELDS:
        withdraw_held_plans(profile.user_id)
