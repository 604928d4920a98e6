from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import delete, select, update

from markwell.auth.models import User
from markwell.clock import get_utc_now
from markwell.database import db
from markwell.reviews.drafts import Draft
from markwell.reviews.highlights import split_at_spans
from markwell.reviews.models import Review, ReviewAuditEvent, ReviewItemType
from markwell.reviews.service import hold_draft
from markwell.safety.gate import classify_output
from tests.results.reports import store_draw
from tests.reviews.queue import (
    ask_advisor,
    get_first_review,
    list_notification_kinds,
    list_section,
    submit_decision,
)
from tests.support.clients import record_queries


def execute_statement(app, statement):
    with app.app_context():
        db.session.execute(statement)
        db.session.commit()


def list_audit_events(app):
    with app.app_context():
        events = db.session.scalars(select(ReviewAuditEvent).order_by(ReviewAuditEvent.created_at))
        return [(event.action, event.clinician_id, event.member_id) for event in events]


def test_a_member_cannot_open_the_queue(member, clinician):
    ask_advisor(member)
    review = get_first_review(clinician)

    responses = [
        member.get("/reviews"),
        member.get(f"/reviews/{review['id']}"),
        submit_decision(member, review, "approved"),
        member.post(f"/reviews/{review['id']}/follow-up", json={"reply": None}),
    ]

    assert {response.status_code for response in responses} == {403}


def test_held_items_are_listed_oldest_first(create_user, clinician):
    ask_advisor(create_user(sex_at_birth="male", cycle_status=None))
    ask_advisor(create_user())

    assert [item["sexAtBirth"] for item in list_section(clinician)] == ["male", "female"]


@pytest.mark.parametrize(("hours", "is_overdue"), [(23, False), (24, True)])
def test_an_item_is_overdue_after_24_hours(app, member, clinician, hours, is_overdue):
    ask_advisor(member)
    execute_statement(app, update(Review).values(created_at=get_utc_now() - timedelta(hours=hours)))

    (item,) = list_section(clinician)
    assert (item["waitingMinutes"], item["isOverdue"]) == (hours * 60, is_overdue)


def test_a_critical_value_is_in_the_urgent_section_only(member, clinician):
    store_draw(member, potassium=6.4)

    assert clinician.get("/reviews").json["counts"] == {"urgent": 1, "held": 0, "followUp": 0}


def test_an_urgent_alert_notifies_the_clinicians(member, clinician):
    store_draw(member, potassium=6.4)

    assert list_notification_kinds(clinician) == ["urgent_alert"]


def test_the_detail_highlights_the_span_after_an_emoji(member, clinician):
    ask_advisor(member, "😟😟 is warfarin ok?")

    segments = get_first_review(clinician)["draft"]["question"]
    assert [segment["text"] for segment in segments if segment["isHighlighted"]] == ["warfarin"]


def test_overlapping_spans_merge():
    segments = split_at_spans("start iron now", [(0, 7), (6, 10)])

    assert [(segment.text, segment.is_highlighted) for segment in segments] == [
        ("start iron", True),
        (" now", False),
    ]


def test_the_detail_has_the_medications_and_allergies(member, clinician):
    ask_advisor(member)

    profile = get_first_review(clinician)["member"]["profile"]
    assert profile["medications"] == ["Levothyroxine"]
    assert profile["medicationAllergies"] == ["Penicillin"]


def test_the_detail_has_the_recent_check_ins(member, clinician):
    now = get_utc_now()
    ratings = {"energy": 1, "mood": 2, "sleepQuality": 3}
    day = (now - timedelta(days=1)).date().isoformat()
    member.post("/checkins", json={"date": day, "editedAt": now.isoformat(), **ratings})
    ask_advisor(member)

    (check_in,) = get_first_review(clinician)["member"]["checkIns"]
    assert ratings.items() <= check_in.items()


def test_the_cited_marker_comes_first_with_its_history(member, clinician, run_jobs):
    store_draw(member, days_ago=200, ferritin=41, hdl_cholesterol=60)
    store_draw(member, ferritin=12, hdl_cholesterol=62)
    run_jobs()

    first_lab = get_first_review(clinician)["member"]["labs"][0]
    assert [result["valueText"] for result in first_lab["results"]] == ["41", "12"]


def test_the_detail_shows_a_drafts_sections(app, member, clinician):
    sections = [{"title": "Monday", "lines": ["Breakfast: oats"]}]
    draft = Draft(text="A week at 1,800 kcal a day.", payload={"sections": sections})
    with app.app_context():
        gate = classify_output(draft.text, category="careplan")
        hold_draft(member.user_id, ReviewItemType.MEAL_PLAN, uuid4(), draft, gate)
        db.session.commit()

    assert get_first_review(clinician)["draft"]["sections"] == sections


def test_a_decided_item_no_longer_gives_access_to_the_member(member, clinician):
    ask_advisor(member)
    review = get_first_review(clinician)
    submit_decision(clinician, review, "approved")

    assert clinician.get(f"/reviews/{review['id']}").json["code"] == "already_decided"


def test_a_deleted_members_item_leaves_the_queue(app, member, clinician):
    ask_advisor(member)
    review = get_first_review(clinician)

    execute_statement(
        app, update(User).filter_by(id=member.user_id).values(deleted_at=get_utc_now())
    )

    assert list_section(clinician) == []
    assert clinician.get(f"/reviews/{review['id']}").status_code == 404
    assert submit_decision(clinician, review, "approved").status_code == 404


def test_each_read_and_decision_is_audited(app, member, clinician):
    ask_advisor(member)

    submit_decision(clinician, get_first_review(clinician), "approved")

    assert list_audit_events(app) == [
        ("list", clinician.user_id, None),
        ("read", clinician.user_id, member.user_id),
        ("approve", clinician.user_id, member.user_id),
    ]


def test_audit_rows_survive_the_members_erasure(app, member, clinician):
    ask_advisor(member)
    get_first_review(clinician)

    execute_statement(app, delete(User).filter_by(id=member.user_id))

    assert ("read", clinician.user_id, member.user_id) in list_audit_events(app)


def test_the_queue_takes_a_fixed_number_of_queries(app, create_user, clinician):
    for _ in range(3):
        ask_advisor(create_user())

    with record_queries(app) as statements:
        clinician.get("/reviews")

    assert len(statements) == 4
