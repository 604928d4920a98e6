from datetime import timedelta

import pytest

from markwell.check_ins.history import compute_check_in_averages
from markwell.clock import get_local_today, get_utc_now
from markwell.safety.emergency_kinds import SELF_HARM_MESSAGE, URGENT_MESSAGE
from tests.support.clients import record_queries


def get_day(days_ago=0):
    return get_local_today("America/Los_Angeles") - timedelta(days=days_ago)


def build_write(days_ago=0, **fields):
    return {
        "date": get_day(days_ago).isoformat(),
        "energy": 3,
        "mood": 4,
        "sleepQuality": 2,
        "editedAt": get_utc_now().isoformat(),
    } | fields


def save_check_in(member, **fields):
    return member.post("/checkins", json=build_write(**fields))


def list_energy_ratings(member):
    return [item["energy"] for item in member.get("/checkins").json["items"]]


def count_notifications(clinician):
    return len(clinician.get("/notifications").json["items"])


def test_second_save_of_a_day_edits_the_first(member):
    save_check_in(member, energy=2)
    save_check_in(member, energy=5)

    assert list_energy_ratings(member) == [5]


def test_replay_does_not_undo_an_edit(member):
    first_write = build_write(energy=2)
    member.post("/checkins", json=first_write)
    save_check_in(member, energy=5)

    member.post("/checkins", json=first_write)

    assert list_energy_ratings(member) == [5]


@pytest.mark.parametrize(
    "fields",
    [{"energy": 0}, {"mood": 6}, {"mood": True}, {"days_ago": -2}, {"symptoms": ["Cough"] * 21}],
)
def test_invalid_check_in_is_refused(member, fields):
    assert save_check_in(member, **fields).status_code == 422


def test_pages_follow_the_date(member):
    for days_ago in (1, 2, 0):
        save_check_in(member, days_ago=days_ago, energy=days_ago + 1)

    first_page = member.get("/checkins?limit=2").json
    last_page = member.get(f"/checkins?cursor={first_page['nextCursor']}").json

    assert [item["energy"] for item in first_page["items"] + last_page["items"]] == [1, 2, 3]


def test_list_takes_one_query_after_authentication(app, member):
    for days_ago in range(3):
        save_check_in(member, days_ago=days_ago)

    with record_queries(app) as statements:
        member.get("/checkins")

    assert len(statements) == 2


def test_home_has_only_todays_check_in(member):
    save_check_in(member, days_ago=1)
    assert member.get("/home").json["checkIn"] is None

    check_in = save_check_in(member).json

    assert member.get("/home").json["checkIn"] == check_in


def test_averages_cover_only_the_period(app, member):
    for days_ago, energy in [(0, 2), (1, 3), (9, 5)]:
        save_check_in(member, days_ago=days_ago, energy=energy)

    with app.app_context():
        averages = compute_check_in_averages(member.user_id, get_day(6), get_day())

    assert (averages.day_count, averages.energy) == (2, 2.5)


@pytest.mark.parametrize("scenario", ["active", "lapsed", "onboarded"])
def test_emergency_alerts_in_every_membership_status(create_user, clinician, scenario):
    response = save_check_in(create_user(scenario), symptoms=["Crushing chest pain"])

    assert response.json["urgentMessage"] == URGENT_MESSAGE
    assert count_notifications(clinician) == 1


def test_self_harm_gets_the_crisis_message(member):
    response = save_check_in(member, symptoms=["I want to end my life"])

    assert response.json["urgentMessage"] == SELF_HARM_MESSAGE


def test_negation_does_not_extend_to_the_next_symptom(member):
    response = save_check_in(member, symptoms=["No appetite", "Chest pain"])

    assert response.json["urgentMessage"] == URGENT_MESSAGE


def test_routine_symptoms_raise_no_alert(member, clinician):
    response = save_check_in(member, symptoms=["Tiredness", "Headache", "Bloating", "Nausea"])

    assert response.json["urgentMessage"] is None
    assert count_notifications(clinician) == 0


def test_rating_edit_does_not_alert_again(member, clinician):
    save_check_in(member, symptoms=["Crushing chest pain"])
    save_check_in(member, symptoms=["Crushing chest pain"], mood=1)

    assert count_notifications(clinician) == 1


def test_outdated_write_with_an_emergency_still_alerts(member, clinician):
    delayed_write = build_write(symptoms=["Crushing chest pain"])
    save_check_in(member)

    member.post("/checkins", json=delayed_write)

    assert count_notifications(clinician) == 1


def test_check_in_without_symptoms_skips_emergency_detection(member, monkeypatch):
    screened_texts = []
    monkeypatch.setattr("markwell.check_ins.service.detect_emergency", screened_texts.append)

    save_check_in(member)

    assert screened_texts == []
