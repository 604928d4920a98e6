"""The audit trail of clinicians' reads and decisions."""

from uuid import UUID

from markwell.database import db
from markwell.reviews.models import AuditAction, Review, ReviewAuditEvent


def record_audit_event(
    clinician_id: UUID, action: AuditAction, review: Review | None = None
) -> None:
    """Add the row to the caller's transaction, which must commit before data is returned."""
    event = ReviewAuditEvent(clinician_id=clinician_id, action=action)
    if review is not None:
        event.member_id, event.review_id = review.user_id, review.id
    db.session.add(event)
