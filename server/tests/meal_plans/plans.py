"""Builders and readers for meal plan tests."""

from datetime import date
from random import Random

from markwell.meal_plans.emphases import choose_emphases
from markwell.meal_plans.exclusions import collect_exclusions
from markwell.meal_plans.planner import Planner
from markwell.profiles.choices import ActivityLevel, SexAtBirth
from markwell.profiles.models import Profile

TODAY = date(2026, 6, 1)


def build_profile(**answers):
    defaults = {
        "dob": date(1986, 1, 1),
        "sex_at_birth": SexAtBirth.FEMALE,
        "height_cm": 168,
        "weight_kg": 70,
        "activity_level": ActivityLevel.MODERATE,
        "allergies": [],
    }
    return Profile(**defaults | answers)


def build_planner(profile, seed=0, calorie_target=2000):
    recipes = collect_exclusions(profile).list_allowed_recipes()
    return Planner(recipes, choose_emphases(profile, {}), calorie_target, (), Random(seed))


def plan_meals(profile, **options):
    return [meal for day in build_planner(profile, **options).plan_week() for meal in day]


def create_plan(member):
    return member.post("/mealplans").json["plan"]


def get_overview(member):
    return member.get("/mealplans/current").json


def list_meals(plan):
    return [meal for day in plan["days"] for meal in day["meals"]]


def list_meal_names(plan):
    return [meal["name"] for meal in list_meals(plan)]


def swap_first_lunch(member, plan):
    return member.post(f"/mealplans/{plan['id']}/swaps", json={"dayIndex": 0, "mealType": "lunch"})


def check_item(member, plan, ingredient_id, is_checked=True):
    path = f"/mealplans/{plan['id']}/shopping-list/{ingredient_id}"
    return member.put(path, json={"isChecked": is_checked})
