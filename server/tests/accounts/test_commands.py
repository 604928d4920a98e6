from uuid import uuid4


def run_delete_command(app, *user_ids):
    return app.test_cli_runner().invoke(args=["accounts", "delete", *map(str, user_ids)])


def test_command_deletes_only_the_named_member(app, member, create_user):
    other_member = create_user()

    run_delete_command(app, member.user_id)

    assert [user.get("/account").status_code for user in (member, other_member)] == [401, 200]


def test_command_skips_a_clinician_and_an_unknown_id(app, clinician):
    result = run_delete_command(app, clinician.user_id, uuid4())

    assert result.output.count("no such member") == 2
    assert clinician.get("/account").status_code == 200
