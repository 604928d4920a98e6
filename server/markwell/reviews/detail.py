"""One open item with the member's record. This is a clinician's only access to member data."""

from datetime import timedelta
from uuid import UUID

from markwell.auth.models import User
from markwell.check_ins.history import list_recent_check_ins
from markwell.clock import get_local_today, get_utc_now
from markwell.database import db
from markwell.logs.history import compute_log_totals, list_logged_substances
from markwell.profiles.models import Profile
from markwell.profiles.schemas import ProfileAnswers
from markwell.profiles.service import get_profile
from markwell.results.history import list_recent_histories
from markwell.results.presentation import is_out_of_range
from markwell.results.schemas import MarkerHistory
from markwell.reviews.audit import record_audit_event
from markwell.reviews.drafts import Draft
from markwell.reviews.highlights import TextSegment, split_at_spans
from markwell.reviews.models import AuditAction, Review
from markwell.reviews.queue import build_queue_item, get_queue_position, lock_open_review
from markwell.reviews.schemas import HighlightedDraft, MemberRecord, ReviewDetail
from markwell.wearables.metrics import list_averages

LOG_TOTALS_PERIOD = timedelta(days=30)
CHECK_IN_COUNT = 7


def get_review_detail(clinician_id: UUID, review_id: UUID) -> ReviewDetail:
    review, section = lock_open_review(review_id)
    profile = get_profile(review.user_id)
    draft = Draft.model_validate(review.draft)
    position, section_count = get_queue_position(review, section)
    detail = ReviewDetail(
        **dict(build_queue_item(review, profile, section)),
        position=position,
        section_count=section_count,
        draft=_highlight_draft(review, draft),
        note=review.note,
        is_note_for_member=review.is_note_for_member,
        member=_load_member_record(profile, draft),
    )
    record_audit_event(clinician_id, AuditAction.READ, review)
    db.session.commit()
    return detail


def _highlight_draft(review: Review, draft: Draft) -> HighlightedDraft:
    def split_field(field: str, text: str, turn_index: int | None = None) -> list[TextSegment]:
        spans = [
            (span["start"], span["end"])
            for span in review.hold_spans
            if span["field"] == field and span["turn_index"] == turn_index
        ]
        return split_at_spans(text, spans)

    return HighlightedDraft(
        earlier_turns=[
            split_field("earlier_turn", turn, index)
            for index, turn in enumerate(draft.earlier_turns)
        ],
        question=split_field("question", draft.question),
        text=split_field("text", draft.text),
        reasoning=split_field("reasoning", draft.reasoning),
        citations=draft.citations,
        sections=draft.payload.get("sections", []),
    )


def _load_member_record(profile: Profile, draft: Draft) -> MemberRecord:
    user_id = profile.user_id
    cited_codes = {citation.subject for citation in draft.citations if citation.kind == "result"}

    def rank_marker(history: MarkerHistory) -> tuple[bool, bool, bool]:
        latest = history.results[-1]
        return latest.is_critical, history.marker_code in cited_codes, is_out_of_range(latest)

    histories = list_recent_histories(user_id, profile.lab_unit_system)
    now = get_utc_now()
    return MemberRecord(
        email=db.session.get_one(User, user_id).email,
        profile=ProfileAnswers.model_validate(profile),
        labs=sorted(histories, key=rank_marker, reverse=True),
        wearables=list_averages(user_id, get_local_today(profile.time_zone)),
        logged_substances=list_logged_substances(user_id),
        log_totals=compute_log_totals(user_id, now - LOG_TOTALS_PERIOD, now),
        check_ins=list_recent_check_ins(user_id, CHECK_IN_COUNT),
    )
