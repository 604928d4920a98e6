"""Hands a decision to the feature that owns the item, and notifies the member."""

from typing import Protocol

from markwell.advisor import review_outcomes as advisor_outcomes
from markwell.meal_plans import review_outcomes as meal_plan_outcomes
from markwell.next_steps import review_outcomes as next_step_outcomes
from markwell.notifications.models import NotificationKind
from markwell.notifications.service import create_notification
from markwell.reviews.drafts import Draft
from markwell.reviews.models import Review, ReviewItemType

_RELEASE_KINDS = {
    ReviewItemType.NEXT_STEP: NotificationKind.NEXT_STEPS_READY,
    ReviewItemType.MEAL_PLAN: NotificationKind.MEAL_PLAN_READY,
}
_CONVERSATION_ITEM_TYPES = (ReviewItemType.MESSAGE, ReviewItemType.URGENT_MESSAGE)


class ReviewOutcomes(Protocol):
    """The interface of `markwell.<feature>.review_outcomes`. Neither function commits."""

    def release_draft(self, review: Review, draft: Draft) -> None: ...

    def reject_draft(self, review: Review) -> None: ...


_OUTCOMES_BY_ITEM_TYPE: dict[ReviewItemType, ReviewOutcomes] = {
    ReviewItemType.MESSAGE: advisor_outcomes,
    ReviewItemType.NEXT_STEP: next_step_outcomes,
    ReviewItemType.MEAL_PLAN: meal_plan_outcomes,
}


def release_item(review: Review, draft: Draft) -> None:
    _OUTCOMES_BY_ITEM_TYPE[review.item_type].release_draft(review, draft)
    if review.item_type in _RELEASE_KINDS:
        create_notification(review.user_id, _RELEASE_KINDS[review.item_type], review.item_id)
    else:
        _notify_of_response(review)


def reject_item(review: Review) -> None:
    _OUTCOMES_BY_ITEM_TYPE[review.item_type].reject_draft(review)
    _notify_of_response(review)


def send_clinician_message(review: Review, text: str) -> None:
    """Append `text` to the item's conversation. Without one, the member reads it on the review."""
    if review.item_type in _CONVERSATION_ITEM_TYPES:
        advisor_outcomes.deliver_follow_up(review, text)
    _notify_of_response(review)


def _notify_of_response(review: Review) -> None:
    if review.item_type in _CONVERSATION_ITEM_TYPES:
        conversation_id = advisor_outcomes.get_conversation_id(review)
        create_notification(review.user_id, NotificationKind.ANSWER_READY, conversation_id)
    else:
        create_notification(review.user_id, NotificationKind.CLINICIAN_FOLLOW_UP, review.id)
