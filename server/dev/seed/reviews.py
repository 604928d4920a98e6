"""A queue of other members' questions, held by the real review gate."""

from datetime import timedelta
from typing import Any
from uuid import uuid4

from sqlalchemy import select, update

from dev.seed.members import create_onboarded_member
from dev.seed.memberships import seed_membership
from dev.seed.results import seed_past_results
from markwell.advisor.schemas import MessageSend
from markwell.advisor.service import send_message
from markwell.auth.models import User
from markwell.auth.sessions import authenticate_token
from markwell.auth.users import sign_in_user
from markwell.clock import get_utc_now
from markwell.database import db
from markwell.reviews.models import Review

# (hours waiting, age, question, profile answers)
SAMPLE_QUESTIONS: list[tuple[int, int, str, dict[str, Any]]] = [
    (
        27,
        58,
        "My HbA1c is back in range. Should I stop my metformin?",
        {
            "first_name": "Tomas",
            "sex_at_birth": "male",
            "cycle_status": None,
            "conditions": ["Type 2 diabetes", "High blood pressure"],
            "medications": ["Metformin 1000 mg twice a day", "Lisinopril 10 mg"],
        },
    ),
    (
        19,
        33,
        "Is 5000 IU of vitamin D a day too much while I'm trying for a baby?",
        {"first_name": "Priya", "pregnancy_status": "trying", "conditions": [], "medications": []},
    ),
    (
        6,
        67,
        "Can I take turmeric capsules with my warfarin?",
        {
            "first_name": "Ruth",
            "cycle_status": "menopause",
            "conditions": ["Atrial fibrillation"],
            "medications": ["Warfarin 5 mg", "Atorvastatin 20 mg"],
        },
    ),
]


def seed_review_queue() -> None:
    """Create the members that are missing, each with one held question."""
    existing_emails = set(db.session.scalars(select(User.email)))
    for waiting_hours, age, question, answers in SAMPLE_QUESTIONS:
        email = f"{answers['first_name'].lower()}@example.com"
        if email in existing_emails:
            continue
        dob = (get_utc_now() - timedelta(days=age * 365.25 + 90)).date()
        user = create_onboarded_member(email, dob=dob, **answers)
        seed_membership(user.id)
        seed_past_results(user.id)
        principal = authenticate_token(sign_in_user(user).token)
        send_message(principal, MessageSend(client_id=uuid4(), text=question), lambda _delta: None)
        held_at = get_utc_now() - timedelta(hours=waiting_hours)
        db.session.execute(update(Review).filter_by(user_id=user.id).values(created_at=held_at))
        db.session.commit()
