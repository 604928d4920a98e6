"""The clinician's queue, and the notes that a member reads."""

from uuid import UUID

from apiflask import APIBlueprint

from markwell.auth.access import clinician_auth, get_principal, member_auth
from markwell.reviews import decisions, detail, member_notes, queue
from markwell.reviews.member_notes import ClinicianNote
from markwell.reviews.schemas import (
    DecisionReceipt,
    DecisionRequest,
    FollowUpRequest,
    QueuePage,
    QueueQuery,
    ReviewDetail,
)

blueprint = APIBlueprint("reviews", __name__)


@blueprint.get("/reviews")
@blueprint.auth_required(clinician_auth)
@blueprint.input(QueueQuery, location="query", arg_name="query")
@blueprint.output(QueuePage)
def list_queue(query: QueueQuery) -> QueuePage:
    """List one section of the queue, oldest first."""
    return queue.list_queue(get_principal().user_id, query)


@blueprint.get("/reviews/<uuid:review_id>")
@blueprint.auth_required(clinician_auth)
@blueprint.output(ReviewDetail)
def get_review(review_id: UUID) -> ReviewDetail:
    """Get an open item with the member's record. An item that is no longer open gives 409."""
    return detail.get_review_detail(get_principal().user_id, review_id)


@blueprint.post("/reviews/<uuid:review_id>/decision")
@blueprint.auth_required(clinician_auth)
@blueprint.input(DecisionRequest, arg_name="body")
@blueprint.output(DecisionReceipt)
def decide_review(review_id: UUID, body: DecisionRequest) -> DecisionReceipt:
    """Approve, edit or reject a held draft, or close an urgent alert."""
    return decisions.decide_review(get_principal().user_id, review_id, body)


@blueprint.post("/reviews/<uuid:review_id>/follow-up")
@blueprint.auth_required(clinician_auth)
@blueprint.input(FollowUpRequest, arg_name="body")
@blueprint.output(DecisionReceipt)
def close_follow_up(review_id: UUID, body: FollowUpRequest) -> DecisionReceipt:
    """Close a rejected item's follow-up, with or without a reply to the member."""
    return decisions.close_follow_up(get_principal().user_id, review_id, body.reply)


@blueprint.get("/clinician-notes/<uuid:review_id>")
@blueprint.auth_required(member_auth)
@blueprint.output(ClinicianNote)
def get_clinician_note(review_id: UUID) -> ClinicianNote:
    """Get what a clinician wrote to the member about a review item."""
    return member_notes.get_clinician_note(get_principal().user_id, review_id)
