"""What a deletion does before its job runs."""

import pytest
from sqlalchemy import select

from markwell.database import db
from markwell.orders.models import LabOrder
from tests.reviews.queue import ask_advisor, list_section
from tests.support.billing import book_draw
from tests.support.clients import UserClient
from tests.support.member_data import (
    PUSH_TOKEN,
    count_member_rows,
    delete_account,
    sign_in_with_apple,
)


@pytest.mark.parametrize("confirmation", ["", "delete", "DELETE ME", None, ["DELETE"]])
def test_wrong_confirmation_keeps_the_account(member, confirmation):
    assert delete_account(member, confirmation).status_code == 422
    assert member.get("/account").status_code == 200


def test_spaces_around_the_confirmation_are_ignored(member):
    assert delete_account(member, " DELETE ").status_code == 204


@pytest.mark.parametrize("scenario", ["new", "onboarded", "active", "lapsed"])
def test_deletion_ends_the_session_in_every_membership_status(create_user, scenario):
    member = create_user(scenario)

    delete_account(member)

    assert member.get("/account").status_code == 401


def test_deletion_ends_the_sessions_of_other_devices(app, member):
    other_device = UserClient(
        app, member.user_id, member.email, sign_in_with_apple(member)["token"]
    )

    delete_account(member)

    assert other_device.get("/account").status_code == 401


def test_token_of_a_deleted_account_is_refused_with_its_own_code(member):
    delete_account(member)

    assert member.get("/account").json["code"] == "account_deleted"


def test_token_of_an_erased_account_is_refused_with_its_own_code(member, run_jobs):
    delete_account(member)
    run_jobs()

    assert member.get("/account").json["code"] == "account_deleted"


def test_clinician_cannot_delete_an_account(clinician):
    assert delete_account(clinician).status_code == 403


def test_same_email_starts_a_new_account(client, member, stand_ins):
    delete_account(member)
    client.post("/auth/code/request", json={"email": member.email})
    code = stand_ins.mail.codes_by_recipient[member.email]

    grant = client.post("/auth/code/verify", json={"email": member.email, "code": code}).json

    assert grant["userId"] != str(member.user_id)


def test_same_apple_identity_starts_a_new_account(member):
    sign_in_with_apple(member)

    delete_account(member)

    assert sign_in_with_apple(member)["userId"] != str(member.user_id)


def test_deletion_cancels_a_scheduled_order(app, member):
    book_draw(member)

    delete_account(member)

    with app.app_context():
        assert db.session.scalars(select(LabOrder.status)).all() == ["cancelled"]


def test_deletion_removes_push_devices(member):
    member.put("/notifications/device", json={"platform": "ios", "token": PUSH_TOKEN})
    assert count_member_rows(member)["push_devices"] == 1

    delete_account(member)

    assert count_member_rows(member)["push_devices"] == 0


def test_deletion_removes_the_member_from_the_review_queue(member, clinician):
    ask_advisor(member)

    delete_account(member)

    assert list_section(clinician) == []
