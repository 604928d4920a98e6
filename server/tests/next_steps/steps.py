"""Helpers for tests that need generated steps."""


def get_steps(member):
    return member.get("/nextsteps").json


def get_titles(member):
    return [step["title"] for step in get_steps(member)["items"]]


def set_state(member, step, state):
    return member.patch(f"/nextsteps/{step['id']}", json={"state": state})
