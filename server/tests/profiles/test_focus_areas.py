def save_sleep_setting(client, **setting):
    return client.put("/profile/focus-areas", json={"items": [{"area": "sleep", **setting}]})


def test_areas_start_off_at_standard_depth(create_user):
    items = create_user("new").get("/profile/focus-areas").json["items"]

    assert {(item["enabled"], item["depth"]) for item in items} == {(False, "standard")}


def test_later_setting_replaces_the_earlier_one(member):
    save_sleep_setting(member, enabled=True, depth="light")
    save_sleep_setting(member, enabled=True, depth="deep")

    items = member.get("/profile/focus-areas").json["items"]
    assert {"area": "sleep", "enabled": True, "depth": "deep"} in items
