"""Keeps results consistent with the profile."""

from datetime import date

from markwell.profiles.models import Profile
from markwell.profiles.signals import profile_changed
from markwell.results.draws import rebuild_draws
from markwell.results.members import lock_member
from markwell.results.recomputation import reinterpret_results

INTERPRETATION_FIELDS = frozenset({"dob", "sex_at_birth", "pregnancy_status"})


@profile_changed.connect
def update_results_for_profile(profile: Profile, changed_fields: set[str]) -> None:
    if changed_fields & INTERPRETATION_FIELDS:
        reinterpret_results(profile.user_id)
    elif "lab_unit_system" in changed_fields:
        rebuild_draws(lock_member(profile.user_id), since=date.min)
