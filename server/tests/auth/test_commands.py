from markwell.auth.users import get_or_create_user


def run_command(app, *arguments):
    return app.test_cli_runner().invoke(args=["auth", *arguments])


def test_grant_creates_a_clinician(app):
    run_command(app, "grant-clinician", "Doctor@Example.com")

    with app.app_context():
        assert get_or_create_user("doctor@example.com").role == "clinician"


def test_grant_refuses_a_members_address(app, member):
    assert run_command(app, "grant-clinician", member.email).exit_code == 1
    assert member.get("/account").json["role"] == "member"


def test_revoke_ends_the_clinicians_sessions(app, clinician):
    run_command(app, "revoke-clinician", clinician.email)

    assert clinician.get("/account").status_code == 401


def test_revoke_refuses_an_address_that_no_clinician_has(app):
    result = run_command(app, "revoke-clinician", "docter@example.com")

    assert (result.exit_code, "No clinician" in result.output) == (1, True)
