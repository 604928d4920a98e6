from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from tests.support.clients import record_queries
from tests.support.logs import PAYLOADS, build_write, create_entry, list_entries


def get_profile_weight(member):
    return member.get("/profile").json["weightKg"]


@pytest.mark.parametrize("log_type", PAYLOADS)
def test_each_type_is_listed_with_its_payload(member, log_type):
    create_entry(member, log_type)

    (entry,) = list_entries(member)
    assert entry["type"] == log_type
    assert entry["payload"].items() >= PAYLOADS[log_type].items()


@pytest.mark.parametrize(
    ("log_type", "payload", "field"),
    [
        ("weight", {"weightKg": 724}, "payload.weightKg"),
        ("weight", {"activity": "Run"}, "payload.activity"),
        ("workout", {"durationMinutes": 0}, "payload.durationMinutes"),
        ("medication", {"unit": None}, "payload.unit"),
        ("peptide", {"unit": None}, "payload.unit"),
        ("supplement", {"name": "  "}, "payload.name"),
        ("sleep", {"durationMinutes": None}, "payload"),
    ],
)
def test_invalid_payload_is_refused_with_its_field(member, log_type, payload, field):
    response = member.put(f"/logs/{uuid4()}", json=build_write(log_type, **payload))

    assert response.status_code == 422
    assert list(response.json["details"]["fields"]) == [field]


@pytest.mark.parametrize(
    "change",
    [
        {"type": "mood"},
        {"payload": None},
        {"at": "2999-01-01T00:00:00Z"},
        {"at": "0001-01-01T00:00:00+14:00"},
        {"at": "2026-01-01T08:00:00"},
        {"photoId": str(uuid4())},
        {"payload": {"weightKg": 70, "note": "\u0000"}},
    ],
)
def test_invalid_entry_is_refused(member, change):
    assert member.put(f"/logs/{uuid4()}", json=build_write("weight") | change).status_code == 422


def test_concurrent_replays_store_one_entry(member):
    url, write = f"/logs/{uuid4()}", build_write("meal")

    with ThreadPoolExecutor(4) as pool:
        responses = list(pool.map(lambda _: member.put(url, json=write), range(4)))

    assert [response.status_code for response in responses] == [200] * 4
    assert len(list_entries(member)) == 1


def test_replayed_create_does_not_undo_an_edit(member):
    url, create = f"/logs/{uuid4()}", build_write("weight", weightKg=70)
    member.put(url, json=create)
    member.put(url, json=build_write("weight", weightKg=71))

    member.put(url, json=create)

    assert list_entries(member)[0]["payload"]["weightKg"] == 71


def test_replayed_create_does_not_restore_a_deleted_entry(member):
    url = create_entry(member, "weight")
    member.delete(url)

    response = member.put(url, json=build_write("weight"))

    assert (response.status_code, response.json["code"]) == (410, "log_entry_deleted")
    assert list_entries(member) == []


def test_delete_that_overtakes_its_create_wins(member):
    url = f"/logs/{uuid4()}"
    member.delete(url)

    member.put(url, json=build_write("weight"))

    assert list_entries(member) == []


def test_repeated_delete_succeeds(member):
    url = create_entry(member, "meal")

    assert [member.delete(url).status_code for _ in range(2)] == [204, 204]


def test_another_member_cannot_change_an_entry(member, create_user):
    url = create_entry(member, "weight", weightKg=70)
    other_member = create_user()

    other_member.put(url, json=build_write("weight", weightKg=99))
    other_member.delete(url)

    assert list_entries(member)[0]["payload"]["weightKg"] == 70


def test_lapsed_member_can_log(create_user):
    member = create_user("lapsed")

    create_entry(member, "workout")

    assert len(list_entries(member)) == 1


def test_supplement_category_includes_medications(member):
    for log_type in PAYLOADS:
        create_entry(member, log_type)

    types = {entry["type"] for entry in list_entries(member, category="supplement")}

    assert types == {"supplement", "medication"}


def test_pages_follow_entry_time(member):
    for days_ago in (2, 0, 1):
        create_entry(member, "weight", days_ago=days_ago, weightKg=70 + days_ago)

    first_page = member.get("/logs?limit=2").json
    items = first_page["items"] + list_entries(member, cursor=first_page["nextCursor"])

    assert [item["payload"]["weightKg"] for item in items] == [70, 71, 72]


@pytest.mark.parametrize("url", ["/logs", "/logs/summary"])
def test_list_takes_one_query_after_authentication(app, member, url):
    for log_type in PAYLOADS:
        create_entry(member, log_type)

    with record_queries(app) as statements:
        member.get(url)

    assert len(statements) == 2


def test_summary_has_the_quantities_of_the_last_month(member):
    create_entry(member, "workout", durationMinutes=45)
    create_entry(member, "workout", days_ago=40)
    create_entry(member, "meal")

    points = member.get("/logs/summary?category=workout").json["points"]

    assert [point["quantity"] for point in points] == [45]


def test_profile_weight_follows_entry_time_not_entry_order(member):
    create_entry(member, "weight", weightKg=72.4)
    create_entry(member, "weight", days_ago=3, weightKg=75)

    assert get_profile_weight(member) == 72.4


def test_deleting_the_newest_weight_restores_the_previous_one(member):
    create_entry(member, "weight", days_ago=3, weightKg=75)
    member.delete(create_entry(member, "weight", weightKg=72.4))

    assert get_profile_weight(member) == 75


def test_backdated_first_weight_keeps_a_weight_typed_into_the_profile(member):
    member.patch("/profile", json={"weightKg": 68})

    create_entry(member, "weight", days_ago=30, weightKg=75)

    assert get_profile_weight(member) == 68


def test_backdated_weight_fills_a_profile_without_one(create_user):
    member = create_user(weight_kg=None)

    create_entry(member, "weight", days_ago=30, weightKg=75)

    assert get_profile_weight(member) == 75


def test_unrelated_entry_keeps_a_weight_typed_into_the_profile(member):
    create_entry(member, "weight", weightKg=75)
    member.patch("/profile", json={"weightKg": 68})

    create_entry(member, "meal")

    assert get_profile_weight(member) == 68
