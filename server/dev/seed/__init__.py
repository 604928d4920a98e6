"""The test logins, and the scenarios that create them."""

from collections.abc import Callable

from sqlalchemy import select
from tzlocal import get_localzone_name

from dev.seed.daily import seed_daily_use
from dev.seed.members import (
    create_clinician,
    create_new_member,
    create_onboarded_member,
    seed_focus_areas,
)
from dev.seed.memberships import seed_membership
from dev.seed.notifications import backdate_result_notifications
from dev.seed.results import seed_critical_result, seed_past_results, seed_result_history
from dev.seed.reviews import seed_review_queue
from dev.seed.wearables import seed_wearables
from markwell.auth.models import User
from markwell.database import db
from markwell.meal_plans.generation import generate_plan
from markwell.next_steps.generation import generate_steps


def create_active_member(email: str, **answers: object) -> User:
    user = create_onboarded_member(email, **answers)
    seed_focus_areas(user.id)
    seed_membership(user.id)
    return user


def create_member_with_history(email: str, **answers: object) -> User:
    user = create_active_member(email, **answers)
    seed_result_history(user.id)
    seed_daily_use(user.id)
    seed_wearables(user.id)
    generate_steps(user.id)
    generate_plan(user.id)
    backdate_result_notifications(user.id)
    return user


def create_member_with_critical_value(email: str) -> User:
    user = create_active_member(email, first_name="Noor", conditions=[], medications=[])
    seed_critical_result(user.id)
    generate_steps(user.id)
    backdate_result_notifications(user.id)
    return user


def create_lapsed_member(email: str) -> User:
    user = create_onboarded_member(email, first_name="Lena")
    seed_membership(user.id, age_in_days=405)
    return user


def create_lapsed_member_with_history(email: str) -> User:
    user = create_lapsed_member(email)
    seed_past_results(user.id)
    generate_steps(user.id)
    generate_plan(user.id)
    backdate_result_notifications(user.id)
    return user


def create_local_member_with_history(email: str) -> User:
    """Use this machine's time zone, so that seeded logs show at plausible hours in the preview."""
    return create_member_with_history(email, time_zone=get_localzone_name())


SCENARIOS: dict[str, Callable[[str], User]] = {
    "new": create_new_member,
    "onboarded": create_onboarded_member,
    "active": create_active_member,
    "history": create_member_with_history,
    "critical": create_member_with_critical_value,
    "lapsed": create_lapsed_member,
    "lapsed_history": create_lapsed_member_with_history,
    "clinician": create_clinician,
}

TEST_LOGINS: dict[str, tuple[Callable[[str], User], str]] = {
    "maya@example.com": (create_local_member_with_history, "five draws over two years"),
    "new@example.com": (create_new_member, "starts at onboarding"),
    "critical@example.com": (create_member_with_critical_value, "has a critical value"),
    "lapsed@example.com": (create_lapsed_member_with_history, "membership expired"),
    "clinician@example.com": (create_clinician, "opens the review queue"),
}


def seed_test_logins() -> None:
    """Create the logins that are missing, and leave the others' data as it is."""
    existing_emails = set(db.session.scalars(select(User.email)))
    for email, (create_login, _description) in TEST_LOGINS.items():
        if email not in existing_emails:
            create_login(email)
    seed_review_queue()
