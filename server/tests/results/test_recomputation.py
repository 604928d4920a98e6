from sqlalchemy import delete

from markwell.database import db
from markwell.results.models import Draw
from tests.results.reports import (
    MARCH,
    get_draw_results,
    get_history,
    get_past_date,
    get_value_texts,
    store_values,
)

RECENT_DATE = get_past_date(20)


def get_flag(member, marker_code):
    return get_history(member, marker_code)["results"][-1]["flag"]


def test_change_of_sex_selects_the_other_range(member):
    store_values(member, "hemoglobin", {MARCH: 12.5})

    member.patch("/profile", json={"sexAtBirth": "male"})

    assert get_draw_results(member)["hemoglobin"]["flag"] == "low"


def test_change_of_birth_date_recalculates_egfr(member):
    store_values(member, "creatinine", {MARCH: 1.0})

    member.patch("/profile", json={"dob": "1966-01-01"})

    assert get_value_texts(member, "egfr") == ["64"]


def test_change_of_unit_system_converts_stored_draws(member):
    store_values(member, "glucose", {MARCH: 90})

    member.patch("/profile", json={"labUnitSystem": "si"})

    glucose = get_draw_results(member)["glucose"]
    assert (glucose["valueText"], glucose["unit"]) == ("5.0", "mmol/L")


def test_pregnancy_removes_the_catalogue_flag_of_a_recent_result(member):
    store_values(member, "hemoglobin", {RECENT_DATE: 11.2})

    member.patch("/profile", json={"pregnancyStatus": "pregnant"})

    assert get_flag(member, "hemoglobin") is None


def test_pregnancy_keeps_the_flag_of_a_result_from_before_it(member):
    store_values(member, "hemoglobin", {get_past_date(400): 11.2})

    member.patch("/profile", json={"pregnancyStatus": "pregnant"})

    assert get_flag(member, "hemoglobin") == "low"


def test_result_from_a_pregnancy_stays_unflagged_after_the_birth(create_user):
    member = create_user(pregnancy_status="pregnant")
    store_values(member, "hemoglobin", {RECENT_DATE: 11.2})

    member.patch("/profile", json={"pregnancyStatus": "postpartum"})

    assert get_flag(member, "hemoglobin") is None


def test_rebuild_command_restores_the_stored_draws(app, member):
    store_values(member, "glucose", {MARCH: 90})
    with app.app_context():
        db.session.execute(delete(Draw))
        db.session.commit()

    app.test_cli_runner().invoke(args=["results", "rebuild"])

    assert get_draw_results(member)["glucose"]["valueText"] == "90"
