import pytest
from sqlalchemy import select

from markwell.database import db
from markwell.next_steps.models import NextStep, StepState
from tests.next_steps.steps import get_steps, get_titles, set_state
from tests.results.reports import store_draw
from tests.support.clients import record_queries


@pytest.fixture
def step(member, run_jobs):
    store_draw(member, days_ago=30, ferritin=12)
    run_jobs()
    return get_steps(member)["items"][0]


def test_a_member_without_results_has_that_status(member):
    assert get_steps(member)["status"] == "no_results"


@pytest.mark.parametrize("state", ["done", "dismissed"])
def test_a_closed_step_moves_to_its_history(member, step, state):
    set_state(member, step, state)

    history = member.get("/nextsteps/history", query_string={"state": state}).json["items"]
    assert [item["id"] for item in history] == [step["id"]]
    assert step["title"] not in get_titles(member)


def test_undo_reopens_a_step(member, step):
    set_state(member, step, "done")

    set_state(member, step, "released")

    assert get_titles(member)[0] == step["title"]


def test_a_superseded_step_cannot_be_reopened(member, step, run_jobs):
    set_state(member, step, "done")
    store_draw(member, ferritin=60)
    run_jobs()

    assert set_state(member, step, "released").json["code"] == "step_superseded"


@pytest.mark.usefixtures("step")
def test_a_member_cannot_release_a_held_step(app, member):
    with app.app_context():
        held_id = db.session.scalar(select(NextStep.id).filter_by(state=StepState.HELD))

    assert set_state(member, {"id": held_id}, "released").status_code == 404


def test_another_members_step_is_not_found(create_user, step):
    assert set_state(create_user(), step, "done").status_code == 404


def test_home_lists_a_step_until_it_is_read(member, step):
    def list_unread_ids():
        return [item["id"] for item in member.get("/home").json["nextSteps"]["unread"]]

    assert step["id"] in list_unread_ids()

    member.post("/nextsteps/read", json={"ids": [step["id"]]})

    assert step["id"] not in list_unread_ids()


@pytest.mark.usefixtures("step")
@pytest.mark.parametrize(
    ("path", "expected_count"), [("/nextsteps", 4), ("/nextsteps/history?state=done", 2)]
)
def test_a_list_takes_a_fixed_number_of_queries(app, member, path, expected_count):
    with record_queries(app) as statements:
        member.get(path)

    assert len(statements) == expected_count
