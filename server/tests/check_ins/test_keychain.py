def issue_code(member):
    return member.post("/checkins/code").json["code"]


def test_code_is_a_check_in_link(member):
    code = issue_code(member)

    assert code["url"] == f"markwell://checkin/{code['id']}"


def test_issuing_again_keeps_the_code(member):
    assert issue_code(member) == issue_code(member)


def test_member_does_not_see_another_members_code(member, create_user):
    issue_code(create_user())

    assert member.get("/checkins/code").json == {"code": None}


def test_revoked_code_is_never_issued_again(member):
    revoked_code = issue_code(member)

    member.delete("/checkins/code")

    assert issue_code(member)["id"] != revoked_code["id"]
