from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import text

from markwell.database import db
from markwell.next_steps.planning import MAX_STEP_COUNT
from markwell.next_steps.subscribers import update_steps_for_profile, update_steps_for_results
from markwell.next_steps.tasks import enqueue_unfinished_generations
from markwell.profiles.service import get_profile
from markwell.results.members import lock_member
from markwell.results.observations import LabRange
from markwell.results.subscribers import update_results_for_profile
from markwell.safety import gate
from tests.next_steps.steps import get_steps, get_titles, set_state
from tests.results.reports import build_observation, get_past_date, store_draw, store_observations
from tests.reviews.queue import (
    get_first_review,
    list_notification_kinds,
    list_section,
    submit_decision,
)
from tests.support.clock import run_periodic_job

IRON_FOOD_TITLE = "Add iron-rich food four days a week"
FIBER_TITLE = "Eat soluble fiber every day"


def test_a_step_cites_its_result(member, run_jobs):
    store_draw(member, ferritin=12)
    run_jobs()

    citation = get_steps(member)["items"][0]["citation"]
    assert (citation["subject"], citation["value"], citation["flag"]) == ("ferritin", "12", "low")


def test_food_steps_follow_the_diet_and_allergies(create_user, run_jobs):
    member = create_user(diet="vegan", allergies=["soy"])
    store_draw(member, ferritin=12)
    run_jobs()

    assert "lentils, chickpeas or pumpkin seeds" in get_steps(member)["items"][0]["text"]


def test_a_new_allergy_rewrites_the_open_step(member, run_jobs):
    store_draw(member, ferritin=12)
    run_jobs()

    member.patch("/profile", json={"allergies": ["fish"]})
    run_jobs()

    assert IRON_FOOD_TITLE in get_titles(member)
    assert "sardines" not in member.get("/nextsteps").text


def test_a_postpartum_member_gets_no_strength_training_step(create_user, run_jobs):
    member = create_user(pregnancy_status="postpartum")
    store_draw(member, hba1c=5.1)
    run_jobs()

    assert [step["category"] for step in get_steps(member)["items"]] == ["test"]


def test_a_medication_step_shows_only_as_a_count(member, run_jobs):
    store_draw(member, ferritin=12)
    run_jobs()

    response = member.get("/nextsteps")
    assert response.json["heldCount"] == 1
    assert "65 mg" not in response.text + member.get("/home").text


def test_a_gate_failure_holds_every_step(member, run_jobs, monkeypatch):
    monkeypatch.setattr(gate, "find_hold_matches", None)
    store_draw(member, ferritin=12)
    run_jobs()

    steps = get_steps(member)
    assert (steps["items"], steps["heldCount"]) == ([], 3)


def test_many_flags_give_a_limited_number_of_steps(member, run_jobs):
    store_draw(
        member, ferritin=12, ldl_cholesterol=170, hba1c=6.1, vitamin_d=14, alt=90, triglycerides=260
    )
    run_jobs()

    steps = get_steps(member)
    assert len(steps["items"]) + steps["heldCount"] == MAX_STEP_COUNT


def test_a_deep_focus_area_moves_its_step_first(member, run_jobs):
    store_draw(member, ferritin=12, ldl_cholesterol=170)
    run_jobs()
    assert get_titles(member)[0] == IRON_FOOD_TITLE

    setting = {"area": "heart", "enabled": True, "depth": "deep"}
    member.put("/profile/focus-areas", json={"items": [setting]})
    run_jobs()

    assert get_titles(member)[0] == FIBER_TITLE


def test_a_large_drop_within_the_range_gives_a_step(member, run_jobs):
    store_draw(member, days_ago=200, ferritin=120)
    store_draw(member, ferritin=45)
    run_jobs()

    assert get_titles(member)[0] == "Keep an eye on ferritin"


def test_a_result_older_than_a_year_gives_no_step(member, run_jobs):
    store_draw(member, days_ago=400, ferritin=12)
    run_jobs()

    assert get_titles(member) == []


def test_a_newer_result_supersedes_the_open_steps(member, run_jobs):
    store_draw(member, days_ago=90, ferritin=12)
    run_jobs()

    store_draw(member, ferritin=60)
    run_jobs()

    assert IRON_FOOD_TITLE not in get_titles(member)


def test_a_superseded_held_step_leaves_the_queue(member, clinician, run_jobs):
    store_draw(member, days_ago=90, ferritin=12)
    run_jobs()

    store_draw(member, ferritin=60)
    run_jobs()

    assert (list_section(clinician), get_steps(member)["heldCount"]) == ([], 0)


def test_a_dismissed_step_does_not_return_for_the_same_draw(member, run_jobs):
    store_draw(member, ferritin=12)
    run_jobs()
    set_state(member, get_steps(member)["items"][0], "dismissed")

    member.patch("/profile", json={"diet": "vegan"})
    run_jobs()

    assert IRON_FOOD_TITLE not in get_titles(member)


def test_an_unchanged_plan_sends_no_second_notification(member, run_jobs):
    store_draw(member, ferritin=12)
    run_jobs()

    member.patch("/profile", json={"alcoholUse": "none"})
    run_jobs()

    assert list_notification_kinds(member).count("next_steps_ready") == 1


def test_an_undecided_critical_alert_blocks_generation(member, run_jobs):
    store_draw(member, ferritin=12, potassium=6.4)
    run_jobs()

    steps = get_steps(member)
    assert (steps["status"], steps["items"], steps["heldCount"]) == ("blocked", [], 0)


def test_closing_the_critical_alert_resumes_generation(member, clinician, run_jobs):
    store_draw(member, ferritin=12, potassium=6.4)
    run_jobs()

    submit_decision(
        clinician, get_first_review(clinician, "urgent"), "closed", note="Reached by phone."
    )
    run_jobs()

    assert IRON_FOOD_TITLE in get_titles(member)


def test_the_periodic_job_recovers_a_lost_job(app, member, services):
    store_draw(member, ferritin=12)
    services.job_queue.pending_jobs.clear()
    assert get_steps(member)["status"] == "preparing"

    run_periodic_job(app, enqueue_unfinished_generations, minutes=6)

    assert IRON_FOOD_TITLE in get_titles(member)


def test_a_flag_during_pregnancy_gives_only_a_held_step(create_user, run_jobs):
    member = create_user(pregnancy_status="pregnant")
    lab_range = LabRange(low=16, high=154)
    store_observations(
        member, build_observation("ferritin", 12, get_past_date(3), lab_range=lab_range)
    )
    run_jobs()

    steps = get_steps(member)
    assert (steps["items"], steps["heldCount"]) == ([], 1)


def test_a_later_critical_value_withdraws_the_steps_of_its_draw(member, run_jobs):
    store_draw(member, ferritin=12)
    run_jobs()

    store_draw(member, potassium=6.4)
    run_jobs()

    assert get_titles(member) == []


def test_a_critical_value_keeps_the_steps_of_other_draws(member, run_jobs):
    store_draw(member, days_ago=60, ferritin=12)
    run_jobs()

    store_draw(member, potassium=6.4)
    run_jobs()

    assert IRON_FOOD_TITLE in get_titles(member)


def test_changing_units_keeps_a_step_that_a_clinician_edited(member, clinician, run_jobs):
    store_draw(member, vitamin_b12=120)
    run_jobs()
    submit_decision(
        clinician, get_first_review(clinician), "edited", text="Book a visit\nThis week."
    )

    member.patch("/profile", json={"labUnitSystem": "si"})
    run_jobs()

    assert "Book a visit" in get_titles(member)


def test_changing_units_converts_the_citation_of_a_done_step(member, run_jobs):
    store_draw(member, ldl_cholesterol=170)
    run_jobs()
    set_state(member, get_steps(member)["items"][0], "done")

    member.patch("/profile", json={"labUnitSystem": "si"})
    run_jobs()

    citation = member.get("/nextsteps/history?state=done").json["items"][0]["citation"]
    assert (citation["value"], citation["unit"]) == ("4.40", "mmol/L")


def test_a_step_approved_after_a_change_of_units_cites_the_new_unit(member, clinician, run_jobs):
    store_draw(member, vitamin_b12=120)
    run_jobs()
    member.patch("/profile", json={"labUnitSystem": "si"})
    run_jobs()

    submit_decision(clinician, get_first_review(clinician), "approved")

    assert {step["citation"]["unit"] for step in get_steps(member)["items"]} == {"pmol/L"}


def test_a_profile_change_during_a_delivery_does_not_deadlock(app, member):
    store_draw(member, ferritin=12)
    is_blocking = text(
        "SELECT EXISTS (SELECT FROM pg_locks WHERE pg_backend_pid() = ANY (pg_blocking_pids(pid)))"
    )

    def run_profile_receivers():
        with app.app_context():
            # A signal calls its receivers in an arbitrary order, of which this is one.
            for receiver in (update_steps_for_profile, update_results_for_profile):
                receiver(get_profile(member.user_id), changed_fields={"dob"})
            db.session.commit()

    with ThreadPoolExecutor() as executor, app.app_context():
        lock_member(member.user_id)
        profile_change = executor.submit(run_profile_receivers)
        while not (profile_change.done() or db.session.scalar(is_blocking)):
            pass
        update_steps_for_results(member.user_id)
        db.session.commit()

    assert profile_change.exception() is None


def test_marker_name_is_lowercase_inside_a_title(member, run_jobs):
    store_draw(member, ferritin=12)
    run_jobs()

    assert any(title.startswith("Retest ferritin ") for title in get_titles(member))


def test_low_iron_advises_a_doctor_without_a_clinicians_approval(member, run_jobs):
    store_draw(member, ferritin=12)
    run_jobs()

    assert "ask a doctor" in get_steps(member)["items"][0]["text"]


def test_small_red_cells_with_ample_ferritin_get_no_iron_step(member, run_jobs):
    store_draw(member, mcv=70, ferritin=120)
    run_jobs()

    assert IRON_FOOD_TITLE not in get_titles(member)
    assert any("MCV" in title for title in get_titles(member))
