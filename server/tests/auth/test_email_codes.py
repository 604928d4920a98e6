import pytest
from sqlalchemy import select

from dev.stand_ins.mail import find_free_port
from markwell.auth.models import SignInCode
from markwell.database import db
from markwell.integrations.mail import SmtpMailer
from tests.support.clock import travel_forward

EMAIL = "ada@example.com"


@pytest.fixture
def request_code(client, stand_ins):
    def send_request(email=EMAIL):
        client.post("/auth/code/request", json={"email": email})
        return stand_ins.mail.codes_by_recipient[email.strip().lower()]

    return send_request


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/code/verify", json={"email": email, "code": code})


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_emailed_code_signs_in_a_new_member(client, request_code):
    grant = verify_code(client, request_code()).json

    account = client.get("/account", headers={"Authorization": f"Bearer {grant['token']}"}).json
    assert (account["email"], account["role"]) == (EMAIL, "member")
    assert grant["onboardingComplete"] is False


def test_email_case_and_spaces_reach_the_same_account(client, request_code):
    first_grant = verify_code(client, request_code()).json

    second_grant = verify_code(client, request_code(" Ada@Example.COM "), "ADA@example.com ").json

    assert second_grant["userId"] == first_grant["userId"]


def test_known_and_unknown_emails_get_the_same_reply(client, member):
    known = client.post("/auth/code/request", json={"email": member.email})
    unknown = client.post("/auth/code/request", json={"email": EMAIL})

    assert (known.status_code, known.data) == (unknown.status_code, unknown.data) == (204, b"")


def test_code_works_once(client, request_code):
    code = request_code()
    verify_code(client, code)

    assert verify_code(client, code).json["code"] == "code_expired"


def test_code_expires_after_ten_minutes(client, request_code):
    code = request_code()

    with travel_forward(minutes=10, seconds=1):
        assert verify_code(client, code).json["code"] == "code_expired"


def test_wrong_code_reports_the_remaining_attempts(client, request_code):
    error = verify_code(client, build_wrong_code(request_code())).json

    assert (error["code"], error["details"]) == ("code_incorrect", {"remainingAttempts": 4})


def test_correct_code_is_refused_after_five_wrong_attempts(client, request_code):
    code = request_code()
    for _ in range(5):
        verify_code(client, build_wrong_code(code))

    assert verify_code(client, code).json["code"] == "code_expired"


def test_code_does_not_work_for_another_email(client, request_code):
    assert verify_code(client, request_code(), "grace@example.com").status_code == 422


def test_stored_row_holds_neither_code_nor_email(app, request_code):
    code = request_code()

    with app.app_context():
        row = db.session.execute(select(SignInCode.__table__)).one()
    assert {code, EMAIL}.isdisjoint(row)


def test_requests_are_limited_per_email(app, client, request_code):
    app.extensions["settings"].hourly_codes_per_email = 2
    request_code()
    request_code()

    assert client.post("/auth/code/request", json={"email": EMAIL}).status_code == 429


def test_requests_are_limited_per_client_address(app, client, request_code):
    app.extensions["settings"].hourly_codes_per_address = 1
    request_code("grace@example.com")

    assert client.post("/auth/code/request", json={"email": EMAIL}).status_code == 429


def test_smtp_outage_gives_503_and_keeps_the_earlier_code(
    client, services, stand_ins, request_code
):
    code = request_code()
    closed_port = {"port": find_free_port()}
    services.mailer = SmtpMailer(stand_ins.mail.settings.model_copy(update=closed_port))

    assert client.post("/auth/code/request", json={"email": EMAIL}).status_code == 503
    assert verify_code(client, code).status_code == 200


def test_malformed_email_names_the_field(client):
    error = client.post("/auth/code/request", json={"email": "ada@"}).json

    assert list(error["details"]["fields"]) == ["email"]


def test_address_that_needs_smtputf8_is_refused(client):
    response = client.post("/auth/code/request", json={"email": "zoë@example.com"})

    assert list(response.json["details"]["fields"]) == ["email"]
