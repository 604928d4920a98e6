from concurrent.futures import ThreadPoolExecutor
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
from sqlalchemy import update

from markwell.database import db
from markwell.meal_plans.generation import generate_plan
from markwell.meal_plans.models import MealPlan
from tests.meal_plans.plans import (
    check_item,
    create_plan,
    get_overview,
    list_meal_names,
    list_meals,
    swap_first_lunch,
)
from tests.results.reports import build_observation, get_past_date, store_draw, store_observations
from tests.support.clients import record_queries


def list_marker_codes(plan):
    return [emphasis["markerCode"] for emphasis in plan["emphases"] if emphasis["markerCode"]]


def test_plan_has_seven_days_of_three_meals(member):
    days = create_plan(member)["days"]

    meal_types = [[meal["mealType"] for meal in day["meals"]] for day in days]

    assert meal_types == [["breakfast", "lunch", "dinner"]] * 7


def test_meals_name_the_flagged_marker(member):
    store_observations(member, build_observation("ferritin", 8))

    reasons = [meal["reasons"][0] for meal in list_meals(create_plan(member))]

    assert sum(reason.endswith("for your low ferritin.") for reason in reasons) >= 9


def test_plan_for_the_sample_history_is_released(create_user):
    assert create_user("history").post("/mealplans").json["latestState"] == "released"


def test_high_ferritin_removes_the_iron_emphasis(member):
    store_observations(member, build_observation("ferritin", 600))

    assert "iron" not in [emphasis["nutrient"] for emphasis in create_plan(member)["emphases"]]


def test_draw_with_an_undecided_critical_alert_is_not_used(member):
    collected_on = get_past_date(2)
    store_observations(
        member,
        build_observation("ferritin", 8, collected_on),
        build_observation("potassium", 7.2, collected_on),
    )

    assert list_marker_codes(create_plan(member)) == []


def test_new_plan_mostly_has_other_meals(member):
    first_names = set(list_meal_names(create_plan(member)))

    assert len(first_names & set(list_meal_names(create_plan(member)))) <= 10


def test_unanswered_allergy_question_refuses_a_plan(create_user):
    response = create_user(allergies=None).post("/mealplans")

    assert (response.status_code, response.json["code"]) == (409, "allergies_unanswered")


def test_unchecked_allergy_is_named(create_user):
    member = create_user(other_allergies=["Kiwi", "Lupin"])

    assert member.post("/mealplans").json["uncheckedAllergies"] == ["Lupin"]


def test_too_few_recipes_does_not_count_towards_the_limit(create_user):
    member = create_user(diet="vegan", other_allergies=["legumes", "seeds", "gluten"])

    assert member.post("/mealplans").json["code"] == "too_few_recipes"
    assert get_overview(member)["remainingPlanCount"] == 5


def test_concurrent_requests_create_five_plans(member):
    with ThreadPoolExecutor(8) as executor:
        statuses = executor.map(lambda _: member.post("/mealplans").status_code, range(8))

    assert sorted(statuses) == [201] * 5 + [429] * 3


@pytest.mark.parametrize("time_zone", ["Pacific/Kiritimati", "Pacific/Pago_Pago"])
@pytest.mark.parametrize(("offset_seconds", "expected_count"), [(-1, 5), (0, 4)])
def test_limit_resets_at_local_midnight(
    app, create_user, time_zone, offset_seconds, expected_count
):
    member = create_user(time_zone=time_zone)
    create_plan(member)
    midnight = datetime.now(ZoneInfo(time_zone)).replace(hour=0, minute=0, second=0, microsecond=0)
    with app.app_context():
        created_at = midnight + timedelta(seconds=offset_seconds)
        db.session.execute(update(MealPlan).values(created_at=created_at))
        db.session.commit()

    assert get_overview(member)["remainingPlanCount"] == expected_count


def test_change_of_time_zone_does_not_reset_the_limit(create_user):
    member = create_user(time_zone="Pacific/Pago_Pago")
    create_plan(member)

    member.patch("/profile", json={"timeZone": "Pacific/Kiritimati"})

    assert get_overview(member)["remainingPlanCount"] == 4


def test_lapsed_member_cannot_generate_a_plan(create_user):
    assert create_user("lapsed").post("/mealplans").json["code"] == "membership_lapsed"


def test_lapsed_member_can_read_an_earlier_plan(app, create_user):
    member = create_user("lapsed")
    with app.app_context():
        generate_plan(member.user_id)

    assert len(get_overview(member)["plan"]["days"]) == 7


def test_new_allergy_hides_a_plan_that_contains_it(member):
    ingredient_id = list_meals(create_plan(member))[0]["ingredients"][0]["id"]

    member.patch("/profile", json={"otherAllergies": [ingredient_id]})

    overview = get_overview(member)
    assert (overview["plan"], overview["outdatedReason"]) == (None, "exclusions")


def test_pregnancy_hides_an_earlier_plan(member):
    create_plan(member)

    member.patch("/profile", json={"pregnancyStatus": "pregnant"})

    overview = get_overview(member)
    assert (overview["plan"], overview["outdatedReason"]) == (None, "pregnancy")


def test_outdated_plan_refuses_a_swap(member):
    plan = create_plan(member)
    member.patch("/profile", json={"pregnancyStatus": "pregnant"})

    assert swap_first_lunch(member, plan).json["code"] == "meal_plan_outdated"


def test_swap_replaces_only_the_given_meal(member):
    plan = create_plan(member)

    swapped_names = list_meal_names(swap_first_lunch(member, plan).json["plan"])

    names = list_meal_names(plan)
    assert [index for index in range(21) if names[index] != swapped_names[index]] == [1]


def test_plan_of_another_member_is_not_found(member, create_user):
    assert swap_first_lunch(create_user(), create_plan(member)).status_code == 404


def test_shopping_list_has_each_ingredient_once(member):
    plan = create_plan(member)

    listed_ids = [item["id"] for aisle in plan["shoppingList"] for item in aisle["items"]]

    expected_ids = {item["id"] for meal in list_meals(plan) for item in meal["ingredients"]}
    assert sorted(listed_ids) == sorted(expected_ids)


def test_checked_items_are_stored(member):
    plan = create_plan(member)

    check_item(member, plan, "spinach")
    check_item(member, plan, "lemon")
    check_item(member, plan, "spinach", is_checked=False)

    assert get_overview(member)["plan"]["checkedIngredientIds"] == ["lemon"]


def test_unknown_shopping_item_is_not_found(member):
    assert check_item(member, create_plan(member), "unknown").status_code == 404


def test_current_plan_takes_five_queries(app, member):
    create_plan(member)

    with record_queries(app) as statements:
        get_overview(member)

    assert len(statements) == 5


def test_draw_with_an_undecided_critical_alert_still_rules_out_unsafe_nutrients(create_user):
    member = create_user(goals=["build_muscle", "more_energy", "better_sleep"])
    store_draw(member, creatinine=3.5, ferritin=900, potassium=6.8)

    assert create_plan(member)["emphases"] == []


def test_draw_with_an_undecided_critical_alert_still_gives_the_kidney_warning(member):
    store_draw(member, creatinine=3.5, potassium=6.8)

    assert "not a kidney diet" in create_plan(member)["summary"]
