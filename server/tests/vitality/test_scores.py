from datetime import timedelta

import pytest

from markwell.clock import get_utc_now
from markwell.results.observations import Comparator, ResultStatus
from markwell.vitality.service import get_vitality_summary
from markwell.vitality.tasks import enqueue_stale_scores
from tests.results.reports import build_observation, get_past_date, store_draw, store_observations
from tests.support.clients import record_queries
from tests.support.wearables import link_wearable, store_days

LAB_VALUES = {"hba1c": 5.4, "apolipoprotein_b": 110, "hs_crp": 0.8}


@pytest.fixture(autouse=True)
def noon_clock(time_machine):
    """Each run of the daily task adds a minute, which near midnight would skip a date."""
    time_machine.move_to(get_utc_now().replace(hour=12))


@pytest.fixture
def member(create_user):
    """The member of the worked example: 50 years old, with a BMI of 27."""
    return create_user(time_zone="UTC", dob=get_past_date(18262), height_cm=200, weight_kg=108)


@pytest.fixture
def run_daily_task_after(app, run_jobs, services, time_machine):
    def run_daily_task(day_count):
        services.job_queue.pending_jobs.clear()
        time_machine.move_to(get_utc_now() + timedelta(days=day_count, minutes=1))
        with app.app_context():
            enqueue_stale_scores()
        run_jobs()

    return run_daily_task


def store_wearable_days(member, day_count=7):
    link_wearable(member)
    days = [get_past_date(offset) for offset in range(day_count)]
    store_days(member, days, sleep_min=360, resting_hr=62)


def get_vitality(member):
    return member.get("/vitality").json


def get_input(member, name):
    return next(item for item in get_vitality(member)["inputs"] if item["name"] == name)


def test_stored_inputs_give_the_worked_example(member):
    store_wearable_days(member)
    store_draw(member, 10, **LAB_VALUES)

    assert get_vitality(member)["vitalityAge"] == pytest.approx(47.05, abs=0.01)


def test_three_inputs_are_not_enough_data(member):
    store_wearable_days(member)

    vitality = get_vitality(member)

    assert (vitality["status"], vitality["vitalityAge"]) == ("not_enough_data", None)
    assert vitality["missingInputs"] == ["hba1c", "apob", "hsCrp"]
    assert vitality["neededInputCount"] == 1


def test_six_days_of_wearable_data_are_not_an_input(member):
    store_wearable_days(member, day_count=6)

    assert get_vitality(member)["presentInputs"] == ["bmi"]


def test_newest_result_is_used_whatever_the_entry_order(member):
    store_draw(member, 10, apolipoprotein_b=90)
    store_draw(member, 100, apolipoprotein_b=130)

    assert get_input(member, "apob")["value"] == 90


def test_hs_crp_above_10_is_excluded(member):
    store_draw(member, 100, hs_crp=1)
    store_draw(member, 10, hs_crp=24)

    vitality = get_vitality(member)

    assert (vitality["presentInputs"], vitality["excludedInputs"]) == (["bmi"], ["hsCrp"])


def test_lab_value_is_shown_in_the_members_units(member):
    store_draw(member, 10, hba1c=5.4)
    member.patch("/profile", json={"labUnitSystem": "si"})

    hba1c = get_input(member, "hba1c")

    assert (hba1c["displayValue"], hba1c["unit"]) == ("36", "mmol/mol")


def test_new_weight_changes_the_score(member):
    store_draw(member, 10, **LAB_VALUES)
    previous_age = get_vitality(member)["vitalityAge"]

    member.patch("/profile", json={"weightKg": 96})

    assert get_vitality(member)["vitalityAge"] == pytest.approx(previous_age - 2 * 1.5 / 7.2)


def test_pregnancy_pauses_the_score(member):
    store_draw(member, 10, **LAB_VALUES)

    member.patch("/profile", json={"pregnancyStatus": "pregnant"})

    vitality = get_vitality(member)
    assert (vitality["status"], vitality["vitalityAge"]) == ("paused", None)


def test_daily_task_drops_results_older_than_12_months(member, run_daily_task_after):
    store_draw(member, 360, **LAB_VALUES)
    assert get_vitality(member)["status"] == "scored"

    run_daily_task_after(7)

    assert get_vitality(member)["presentInputs"] == ["bmi"]


def test_history_has_one_point_per_week(member, run_daily_task_after):
    store_draw(member, 10, **LAB_VALUES)

    for _ in range(7):
        run_daily_task_after(1)

    assert len(get_vitality(member)["history"]) == 2


def test_unlinking_erases_the_scores_derived_from_that_source(member, run_daily_task_after):
    store_wearable_days(member)
    store_draw(member, 10, **LAB_VALUES)
    run_daily_task_after(7)

    member.delete("/wearables/oura")

    vitality = get_vitality(member)
    assert vitality["sources"] == []
    assert [point["date"] for point in vitality["history"]] == [str(get_past_date(0))]


def test_correction_erases_the_scores_that_used_the_wrong_value(member, run_daily_task_after):
    store_draw(member, 10, **LAB_VALUES)
    run_daily_task_after(7)

    correction = build_observation("hba1c", 6.1, get_past_date(17), status=ResultStatus.CORRECTED)
    store_observations(member, correction)

    assert get_input(member, "hba1c")["value"] == 6.1
    assert len(get_vitality(member)["history"]) == 1


@pytest.mark.parametrize(
    ("comparator", "value", "expected_inputs"),
    [(Comparator.LESS_THAN, 0.3, ["bmi", "hsCrp"]), (Comparator.GREATER_THAN, 10, ["bmi"])],
)
def test_bounded_hs_crp_counts_unless_above_10(member, comparator, value, expected_inputs):
    observation = build_observation("hs_crp", value, get_past_date(10), comparator=comparator)

    store_observations(member, observation)

    assert get_vitality(member)["presentInputs"] == expected_inputs


def test_score_derived_from_oura_may_not_reach_a_language_model(app, member):
    store_wearable_days(member)

    with app.app_context():
        assert not get_vitality_summary(member.user_id).allows_language_model


def test_summary_takes_one_query(app, member):
    with app.app_context(), record_queries(app) as statements:
        get_vitality_summary(member.user_id)

    assert len(statements) == 1
