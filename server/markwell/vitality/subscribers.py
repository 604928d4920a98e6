"""Recomputes the score in the transaction that changes one of its inputs."""

from uuid import UUID

from markwell.profiles.models import Profile
from markwell.profiles.signals import profile_changed
from markwell.results.signals import results_changed
from markwell.vitality.inputs import INPUTS_BY_MARKER_CODE
from markwell.vitality.scores import (
    delete_scores_from_source,
    delete_scores_from_withdrawn_results,
    record_score,
)
from markwell.wearables.models import WearableLink
from markwell.wearables.signals import daily_metrics_erased, daily_metrics_stored

PROFILE_FIELDS = {"dob", "height_cm", "weight_kg", "pregnancy_status", "onboarding_complete"}


@profile_changed.connect
def handle_profile_change(profile: Profile, changed_fields: set[str]) -> None:
    if not PROFILE_FIELDS.isdisjoint(changed_fields):
        record_score(profile.user_id)


@results_changed.connect
def handle_results_change(user_id: UUID, marker_codes: set[str], **_details: object) -> None:
    if not marker_codes.isdisjoint(INPUTS_BY_MARKER_CODE):
        record_score(user_id)
        delete_scores_from_withdrawn_results(user_id)


@daily_metrics_stored.connect
def handle_stored_metrics(link: WearableLink) -> None:
    record_score(link.user_id)


@daily_metrics_erased.connect
def handle_erased_metrics(link: WearableLink) -> None:
    record_score(link.user_id)
    delete_scores_from_source(link.user_id, link.provider)
