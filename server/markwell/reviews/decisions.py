"""A clinician's decisions. The first one on an item wins, and a later one gets 409."""

from uuid import UUID

from markwell.clock import get_utc_now
from markwell.database import db
from markwell.errors import ApiError, InvalidFieldsError
from markwell.results.models import Result
from markwell.results.records import list_current_records
from markwell.reviews.audit import record_audit_event
from markwell.reviews.drafts import Citation, Draft
from markwell.reviews.models import (
    AuditAction,
    Review,
    ReviewDecision,
    ReviewItemType,
    ReviewSection,
)
from markwell.reviews.outcomes import reject_item, release_item, send_clinician_message
from markwell.reviews.queue import AlreadyDecidedError, find_next_review_id, lock_open_review
from markwell.reviews.schemas import DecisionReceipt, DecisionRequest
from markwell.reviews.signals import alert_closed

EDITED_REASONING = "Reviewed and edited by a clinician"

_AUDIT_ACTIONS = {
    ReviewDecision.APPROVED: AuditAction.APPROVE,
    ReviewDecision.EDITED: AuditAction.EDIT,
    ReviewDecision.REJECTED: AuditAction.REJECT,
    ReviewDecision.CLOSED: AuditAction.CLOSE_ALERT,
}


def decide_review(clinician_id: UUID, review_id: UUID, request: DecisionRequest) -> DecisionReceipt:
    review, section = lock_open_review(review_id)
    if section is ReviewSection.FOLLOW_UP:
        raise AlreadyDecidedError
    _validate_decision(request, section)
    review.decision = ReviewDecision(request.decision)
    review.clinician_id = clinician_id
    review.decided_at = get_utc_now()
    review.note = request.note
    review.is_note_for_member = request.is_note_for_member and request.note is not None
    _apply_decision(review, request.text)
    record_audit_event(clinician_id, _AUDIT_ACTIONS[review.decision], review)
    db.session.commit()
    return DecisionReceipt(next_review_id=find_next_review_id(section))


def close_follow_up(clinician_id: UUID, review_id: UUID, reply: str | None) -> DecisionReceipt:
    review, section = lock_open_review(review_id)
    if section is not ReviewSection.FOLLOW_UP:
        raise ApiError(409, "not_rejected", "Only a rejected review item has a follow-up.")
    review.follow_up_reply = reply
    review.follow_up_closed_at = get_utc_now()
    if reply:
        send_clinician_message(review, reply)
    action = AuditAction.REPLY if reply else AuditAction.CLOSE_FOLLOW_UP
    record_audit_event(clinician_id, action, review)
    db.session.commit()
    return DecisionReceipt(next_review_id=find_next_review_id(section))


def _validate_decision(request: DecisionRequest, section: ReviewSection) -> None:
    if (request.decision == "closed") != (section is ReviewSection.URGENT):
        raise InvalidFieldsError({"decision": [f"Not a decision for an item that is {section}."]})
    if (request.decision == "edited") != (request.text is not None):
        raise InvalidFieldsError({"text": ["Must be set if, and only if, decision is edited."]})
    if request.decision in ("rejected", "closed") and request.note is None:
        raise InvalidFieldsError({"note": [f"Required when decision is {request.decision}."]})


def _apply_decision(review: Review, edited_text: str | None) -> None:
    draft = Draft.model_validate(review.draft)
    match review.decision:
        case ReviewDecision.APPROVED:
            if _list_current_citations(review, draft) != draft.citations:
                message = "The draft cites a result that has since been corrected or deleted."
                raise ApiError(409, "draft_outdated", message)
            release_item(review, draft)
        case ReviewDecision.EDITED:
            citations = _list_current_citations(review, draft)
            changes = {"text": edited_text, "reasoning": EDITED_REASONING, "citations": citations}
            release_item(review, draft.model_copy(update=changes))
        case ReviewDecision.REJECTED:
            reject_item(review)
        case ReviewDecision.CLOSED:
            if review.member_note:
                send_clinician_message(review, review.member_note)
            alert_closed.send(review)


def _list_current_citations(review: Review, draft: Draft) -> list[Citation]:
    """Only a message needs the check: a change of results withdraws an outdated step."""
    if review.item_type is not ReviewItemType.MESSAGE:
        return draft.citations
    is_cited = Result.id.in_([citation.record_id for citation in draft.citations])
    current_ids = {record.id for record in list_current_records(review.user_id, is_cited)}
    return [
        citation
        for citation in draft.citations
        if citation.kind != "result" or citation.record_id in current_ids
    ]
