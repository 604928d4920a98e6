from datetime import UTC, datetime

import pytest
import time_machine

from markwell.profiles.signals import profile_changed

REQUIRED_ANSWERS = {"firstName": "Ada", "dob": "1990-01-01", "sexAtBirth": "female"}


@pytest.fixture
def new_member(create_user):
    return create_user("new")


def complete_onboarding(client, is_accepted=True):
    return client.post("/profile/onboarding/complete", json={"disclaimerAccepted": is_accepted})


def test_answers_accumulate_across_steps(new_member):
    new_member.patch("/profile", json={"firstName": " Ada ", "onboardingStep": "body"})
    new_member.patch("/profile", json={"heightCm": 170})

    profile = new_member.get("/profile").json
    assert (profile["firstName"], profile["heightCm"]) == ("Ada", 170)
    assert profile["onboardingStep"] == "body"


def test_none_differs_from_skipped(new_member):
    profile = new_member.patch("/profile", json={"medications": [], "allergies": None}).json

    assert (profile["medications"], profile["allergies"]) == ([], None)


@pytest.mark.parametrize("time_zone", ["America/Los_Angeles", "Pacific/Auckland"])
def test_date_of_birth_survives_two_saves_in_any_zone(new_member, time_zone):
    saved = new_member.patch("/profile", json={"dob": "1990-01-01", "timeZone": time_zone}).json

    assert new_member.patch("/profile", json={"dob": saved["dob"]}).json["dob"] == "1990-01-01"


@pytest.mark.parametrize(
    ("time_zone", "expected_status"), [("Pacific/Auckland", 200), ("America/Los_Angeles", 422)]
)
@time_machine.travel(datetime(2026, 6, 1, 2, tzinfo=UTC))
def test_eighteenth_birthday_follows_the_local_date(create_user, time_zone, expected_status):
    answers = {"dob": "2008-06-01", "timeZone": time_zone}

    assert create_user("new").patch("/profile", json=answers).status_code == expected_status


@pytest.mark.parametrize(
    "answers",
    [{"heightCm": 5.6}, {"timeZone": "Mars/Olympus"}, {"dob": "2999-01-01"}, {"role": "clinician"}],
)
def test_invalid_answer_is_refused_by_field(new_member, answers):
    error = new_member.patch("/profile", json=answers).json

    assert list(error["details"]["fields"]) == list(answers)


def test_onboarding_completes_with_the_required_answers(new_member):
    new_member.patch("/profile", json=REQUIRED_ANSWERS)

    assert complete_onboarding(new_member).json["disclaimerAcceptedAt"] is not None
    assert new_member.get("/home").status_code == 200


def test_onboarding_needs_the_disclaimer(new_member):
    new_member.patch("/profile", json=REQUIRED_ANSWERS)

    assert complete_onboarding(new_member, is_accepted=False).status_code == 422
    assert new_member.get("/home").json["code"] == "onboarding_required"


def test_onboarding_names_the_missing_answers(new_member):
    new_member.patch("/profile", json={"firstName": "Ada"})

    assert list(complete_onboarding(new_member).json["details"]["fields"]) == ["dob", "sexAtBirth"]


def test_required_answer_cannot_be_cleared_after_onboarding(member):
    assert member.patch("/profile", json={"dob": None}).status_code == 422


def test_signal_names_only_the_changed_fields(member):
    received_fields = []

    def record_fields(_profile, changed_fields):
        received_fields.append(changed_fields)

    with profile_changed.connected_to(record_fields):
        member.patch("/profile", json={"firstName": "Maya", "weightKg": 70})

    assert received_fields == [{"weight_kg"}]
