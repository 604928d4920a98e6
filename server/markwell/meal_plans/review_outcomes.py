"""Applies a clinician's decision to a plan. The caller commits and creates the notification."""

from markwell.database import db
from markwell.meal_plans.content import PlanContent
from markwell.meal_plans.drafts import publish_plan
from markwell.meal_plans.models import MealPlan, PlanState
from markwell.reviews.drafts import Draft
from markwell.reviews.models import Review, ReviewDecision


def release_draft(review: Review, draft: Draft) -> None:
    plan = db.session.get_one(MealPlan, review.item_id)
    publish_plan(plan, draft)
    plan.is_reviewed = True
    plan.clinician_note = review.member_note
    content = PlanContent.model_validate(plan.content)
    content.has_clinician_advice = (
        review.decision is ReviewDecision.EDITED or review.member_note is not None
    )
    plan.content = content.model_dump(mode="json")


def reject_draft(review: Review) -> None:
    db.session.get_one(MealPlan, review.item_id).state = PlanState.REJECTED
