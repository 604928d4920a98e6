"""Every route as every kind of caller, against the owner's real records."""

import re

import pytest
from sqlalchemy import func, select, union_all

from markwell.database import Model, db
from tests.access.accounts import delete_account, expire_membership
from tests.access.expectations import CLINICIAN, EXPECTED_OUTCOMES, OK
from tests.support.operations import OPERATIONS, READ_PATHS, build_valid_request

# The request carries a credential of the owner, which it applies or, for a ticket, invalidates.
CREDENTIAL_OPERATIONS = {"GET /wearables/callback", "POST /wearables", "POST /webhooks/app-store"}


def get_outcome(response):
    return OK if response.status_code < 400 else response.json["code"]


def load_member_rows(member):
    """Return every row that carries the member's id, as text."""
    selects = [
        select(func.concat(table.table_valued())).where(table.c.user_id == member.user_id)
        for table in Model.metadata.tables.values()
        if "user_id" in table.c
    ]
    with member.application.app_context():
        return sorted(db.session.scalars(union_all(*selects)))


def test_every_served_route_is_in_the_matrix(app):
    served_operations = {
        method + " " + re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", rule.rule)
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    assert served_operations == OPERATIONS.keys() == EXPECTED_OUTCOMES.keys()


@pytest.mark.parametrize("operation", OPERATIONS)
def test_route_gives_each_caller_its_outcome(operation, records, client, create_user, clinician):
    expected_outcomes = EXPECTED_OUTCOMES[operation]
    clients_by_caller = {
        "anonymous": client,
        "onboarding": create_user("new"),
        "other_member": create_user(),
        "clinician": clinician,
        "owner": records.member,
    }
    entitled_caller = "clinician" if expected_outcomes is CLINICIAN else "owner"

    for caller, caller_client in clients_by_caller.items():
        request = build_valid_request(operation, records)
        owner_rows = load_member_rows(records.member)

        assert get_outcome(request.send(caller_client)) == expected_outcomes[caller], caller
        if caller != entitled_caller and operation not in CREDENTIAL_OPERATIONS:
            assert load_member_rows(records.member) == owner_rows, caller


@pytest.mark.parametrize("operation", OPERATIONS)
@pytest.mark.parametrize(
    ("caller", "change_account"), [("lapsed", expire_membership), ("deleted", delete_account)]
)
def test_route_follows_the_owners_account_state(operation, caller, change_account, records):
    request = build_valid_request(operation, records)

    change_account(records.member)

    assert get_outcome(request.send(records.member)) == EXPECTED_OUTCOMES[operation][caller]


def test_no_read_changes_when_another_member_adds_records(records, create_user):
    reader = create_user()
    expected_bodies = {path: reader.get(path).json for path in READ_PATHS}

    records.create_all()
    build_valid_request("POST /checkins", records).send(records.member)

    assert {"/home", "/logs", "/results"} <= expected_bodies.keys()
    assert {path: reader.get(path).json for path in READ_PATHS} == expected_bodies
