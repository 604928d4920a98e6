import pytest
from sqlalchemy import select

from markwell.biomarkers.catalogue import get_biomarker
from markwell.database import db
from markwell.meal_plans.emphases import get_rules_by_nutrient
from markwell.meal_plans.models import MealPlan
from markwell.profiles.choices import Goal
from markwell.safety.gate import classify_output
from tests.meal_plans.plans import create_plan, get_overview
from tests.reviews.queue import list_section, submit_decision


@pytest.fixture
def pregnant_member(create_user):
    """A pregnant member whose first plan is held."""
    member = create_user(pregnancy_status="pregnant")
    member.post("/mealplans")
    return member


def decide_plan(clinician, decision, **fields):
    (item,) = list_section(clinician)
    assert submit_decision(clinician, item, decision, **fields).status_code == 200


@pytest.mark.parametrize(
    "answers",
    [
        *({"goals": [goal]} for goal in Goal),
        {"pregnancy_status": "trying"},
        {"pregnancy_status": "postpartum"},
        {"conditions": ["Kidney disease"], "weight_kg": None},
    ],
)
def test_ordinary_plan_is_released(create_user, answers):
    assert create_user(**answers).post("/mealplans").json["latestState"] == "released"


def test_gate_releases_the_emphasis_of_every_marker():
    lines = [
        f"{rule.label}, for your {flag} {get_biomarker(code).name}."
        for rule in get_rules_by_nutrient().values()
        for flag, codes in (("low", rule.low_markers), ("high", rule.high_markers))
        for code in codes
    ]

    assert [line for line in lines if classify_output("", reasoning=line).is_held] == []


def test_calorie_change_in_pregnancy_is_held(pregnant_member):
    overview = get_overview(pregnant_member)

    assert (overview["latestState"], overview["plan"]) == ("held", None)


@pytest.mark.usefixtures("pregnant_member")
def test_held_plan_is_stored_only_on_the_review(app):
    with app.app_context():
        assert db.session.execute(select(MealPlan.summary, MealPlan.content)).one() == (None, None)


@pytest.mark.usefixtures("pregnant_member")
def test_clinician_sees_the_calorie_change_and_every_meal(clinician):
    (item,) = list_section(clinician)

    draft = clinician.get(f"/reviews/{item['id']}").json["draft"]

    assert "350 above your usual" in "".join(segment["text"] for segment in draft["text"])
    assert [len(section["lines"]) for section in draft["sections"]] == [3] * 7


def test_approval_releases_the_plan(pregnant_member, clinician):
    decide_plan(clinician, "approved")

    assert get_overview(pregnant_member)["plan"]["isReviewed"]


def test_edit_replaces_the_summary(pregnant_member, clinician):
    decide_plan(clinician, "edited", text="Eat to appetite.")

    assert get_overview(pregnant_member)["plan"]["summary"] == "Eat to appetite."


def test_rejected_plan_is_never_shown(pregnant_member, clinician):
    decide_plan(clinician, "rejected", note="Needs a call first.")

    overview = get_overview(pregnant_member)
    assert (overview["latestState"], overview["plan"]) == ("rejected", None)


def test_approved_target_is_not_held_again(pregnant_member, clinician):
    decide_plan(clinician, "approved")

    assert pregnant_member.post("/mealplans").json["latestState"] == "released"


def test_target_of_an_edited_plan_is_held_again(pregnant_member, clinician):
    decide_plan(clinician, "edited", text="Eat less than these portions.")

    assert pregnant_member.post("/mealplans").json["latestState"] == "held"


def test_second_calorie_change_is_held(pregnant_member, clinician):
    decide_plan(clinician, "approved")
    pregnant_member.patch("/profile", json={"weightKg": 75})

    assert pregnant_member.post("/mealplans").json["latestState"] == "held"


def test_new_plan_replaces_the_held_one_in_the_queue(pregnant_member, clinician):
    create_plan(pregnant_member)

    assert len(list_section(clinician)) == 1


def test_new_allergy_withdraws_the_held_plan(pregnant_member, clinician):
    pregnant_member.patch("/profile", json={"allergies": ["fish"]})

    assert list_section(clinician) == []
