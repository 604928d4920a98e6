"""Helpers for tests that need generated steps."""

from tests.results.reports import build_observation, get_past_date, store_observations


def store_draw(member, days_ago=3, **values_by_marker):
    collected_on = get_past_date(days_ago)
    observations = [
        build_observation(code, value, collected_on) for code, value in values_by_marker.items()
    ]
    return store_observations(member, *observations)


def get_steps(member):
    return member.get("/nextsteps").json


def get_titles(member):
    return [step["title"] for step in get_steps(member)["items"]]


def set_state(member, step, state):
    return member.patch(f"/nextsteps/{step['id']}", json={"state": state})
