"""Applies a clinician's decision to a step. The caller commits and creates the notification."""

from markwell.database import db
from markwell.next_steps.models import NextStep, StepState
from markwell.next_steps.publishing import convert_citations, publish_step
from markwell.profiles.service import get_profile
from markwell.reviews.drafts import Draft
from markwell.reviews.models import Review


def release_draft(review: Review, draft: Draft) -> None:
    step = db.session.get_one(NextStep, review.item_id)
    publish_step(step, draft)
    convert_citations(get_profile(review.user_id), [step])
    step.is_reviewed = True
    step.clinician_note = review.member_note


def reject_draft(review: Review) -> None:
    db.session.get_one(NextStep, review.item_id).state = StepState.REJECTED
