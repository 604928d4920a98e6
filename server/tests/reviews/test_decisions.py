from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import pytest

from markwell.results.observations import ResultStatus
from tests.advisor.chat import Chat
from tests.next_steps.steps import get_steps
from tests.results.reports import build_observation, store_draw, store_observations
from tests.reviews.queue import (
    ask_advisor,
    get_first_review,
    join_segments,
    list_notification_kinds,
    list_section,
    submit_decision,
)


@pytest.fixture
def conversation_id(member):
    return ask_advisor(member)


@pytest.fixture
def answer_review(clinician, conversation_id):
    return get_first_review(clinician)


@pytest.fixture
def step_review(member, clinician, run_jobs):
    store_draw(member, ferritin=12)
    run_jobs()
    return get_first_review(clinician)


def get_last_message(member, conversation_id):
    return member.get(f"/advisor/conversations/{conversation_id}/messages").json["items"][0]


def close_follow_up(clinician, review, reply):
    return clinician.post(f"/reviews/{review['id']}/follow-up", json={"reply": reply})


def test_approval_releases_the_answer(member, clinician, conversation_id, answer_review):
    submit_decision(clinician, answer_review, "approved")

    expected_text = join_segments(answer_review["draft"]["text"])
    assert get_last_message(member, conversation_id)["text"] == expected_text


def test_a_decision_notifies_with_the_conversation(
    member, clinician, conversation_id, answer_review
):
    submit_decision(clinician, answer_review, "approved")

    (notification,) = member.get("/notifications").json["items"]
    assert (notification["kind"], notification["targetId"]) == ("answer_ready", conversation_id)


def test_an_edit_replaces_the_text_and_reasoning(member, clinician, conversation_id, answer_review):
    submit_decision(clinician, answer_review, "edited", text="Keep taking it.")

    message = get_last_message(member, conversation_id)
    assert message["text"] == "Keep taking it."
    assert message["reasoning"] == "Reviewed and edited by a clinician"


def test_an_edited_steps_first_line_is_its_title(member, clinician, step_review):
    submit_decision(clinician, step_review, "edited", text="Start iron\nTake it with breakfast.")

    (step,) = [step for step in get_steps(member)["items"] if step["isReviewed"]]
    assert (step["title"], step["text"]) == ("Start iron", "Take it with breakfast.")


def test_a_rejected_step_gives_the_note_and_never_the_text(member, clinician, step_review):
    submit_decision(
        clinician, step_review, "rejected", note="Let's talk first.", isNoteForMember=True
    )

    steps = member.get("/nextsteps")
    note = member.get(f"/clinician-notes/{step_review['id']}")
    assert steps.json["followUps"] == [note.json]
    assert note.json["note"] == "Let's talk first."
    assert "65 mg" not in steps.text + member.get("/home").text


def test_a_note_is_internal_by_default(member, clinician, step_review):
    submit_decision(clinician, step_review, "rejected", note="Possible malabsorption.")

    assert get_steps(member)["followUps"][0]["note"] is None


def test_another_members_note_is_not_found(create_user, clinician, step_review):
    submit_decision(
        clinician, step_review, "rejected", note="Let's talk first.", isNoteForMember=True
    )

    assert create_user().get(f"/clinician-notes/{step_review['id']}").status_code == 404


def test_a_rejection_stays_in_the_queue_as_a_follow_up(clinician, answer_review):
    submit_decision(clinician, answer_review, "rejected", note="Needs a call.")

    assert get_first_review(clinician, "follow_up")["note"] == "Needs a call."


def test_a_reply_reaches_the_conversation(member, clinician, conversation_id, answer_review):
    submit_decision(clinician, answer_review, "rejected", note="Needs a call.")

    close_follow_up(clinician, answer_review, "Please call your prescriber.")

    assert get_last_message(member, conversation_id)["text"] == "Please call your prescriber."


def test_a_reply_about_a_step_reaches_the_member(member, clinician, step_review):
    submit_decision(clinician, step_review, "rejected", note="Needs a call.")

    close_follow_up(clinician, step_review, "Book a visit first.")

    assert get_steps(member)["followUps"][0]["reply"] == "Book a visit first."


def test_closing_a_follow_up_removes_it(clinician, answer_review):
    submit_decision(clinician, answer_review, "rejected", note="Needs a call.")

    close_follow_up(clinician, answer_review, None)

    assert list_section(clinician, "follow_up") == []


def test_an_undecided_item_has_no_follow_up(clinician, answer_review):
    assert close_follow_up(clinician, answer_review, "Hello").json["code"] == "not_rejected"


def test_an_alert_closed_with_an_internal_note_tells_the_member_nothing(member, clinician):
    store_draw(member, potassium=6.4)

    submit_decision(
        clinician, get_first_review(clinician, "urgent"), "closed", note="Reached by phone."
    )

    assert list_notification_kinds(member) == ["critical_result"]


def test_an_alert_cannot_be_approved(member, clinician):
    store_draw(member, potassium=6.4)

    assert (
        submit_decision(clinician, get_first_review(clinician, "urgent"), "approved").status_code
        == 422
    )


@pytest.mark.parametrize(
    ("decision", "fields", "invalid_field"),
    [
        ("rejected", {}, "note"),
        ("rejected", {"note": "  "}, "note"),
        ("edited", {}, "text"),
        ("approved", {"text": "Changed"}, "text"),
        ("closed", {"note": "Done"}, "decision"),
    ],
)
def test_an_incomplete_decision_names_the_field(
    clinician, answer_review, decision, fields, invalid_field
):
    response = submit_decision(clinician, answer_review, decision, **fields)

    assert list(response.json["details"]["fields"]) == [invalid_field]


def test_a_rejected_item_cannot_be_approved(clinician, answer_review):
    submit_decision(clinician, answer_review, "rejected", note="Needs a call.")

    assert submit_decision(clinician, answer_review, "approved").status_code == 409


def test_two_simultaneous_decisions_give_one_winner(
    member, create_user, conversation_id, answer_review
):
    texts = ["First wording.", "Second wording."]
    clinicians = [create_user("clinician") for _ in texts]
    barrier = Barrier(len(texts))

    def submit_edit(clinician, text):
        barrier.wait()
        return submit_decision(clinician, answer_review, "edited", text=text).status_code

    with ThreadPoolExecutor(len(texts)) as executor:
        statuses = list(executor.map(submit_edit, clinicians, texts))

    assert sorted(statuses) == [200, 409]
    assert get_last_message(member, conversation_id)["text"] == texts[statuses.index(200)]
    assert list_notification_kinds(member) == ["answer_ready"]


def test_the_next_item_is_an_urgent_alert_before_an_older_draft(member, clinician, answer_review):
    ask_advisor(member)
    store_draw(member, potassium=6.4)

    receipt = submit_decision(clinician, answer_review, "approved").json

    assert receipt["nextReviewId"] == list_section(clinician, "urgent")[0]["id"]


@pytest.fixture
def chat_before_correction(member):
    """A chat whose held answer cites a TSH of 9.4, which the lab has since corrected to 0.94."""
    store_observations(member, build_observation("tsh", 9.4))
    chat = Chat(member)
    chat.ask_question("Should I increase my levothyroxine given my TSH?")
    store_observations(member, build_observation("tsh", 0.94, status=ResultStatus.CORRECTED))
    return chat


@pytest.mark.usefixtures("chat_before_correction")
def test_answer_that_cites_a_corrected_result_cannot_be_approved(clinician):
    response = submit_decision(clinician, get_first_review(clinician), "approved")

    assert (response.status_code, response.json.get("code")) == (409, "draft_outdated")


def test_edited_answer_omits_the_citation_of_a_corrected_result(clinician, chat_before_correction):
    submit_decision(
        clinician, get_first_review(clinician), "edited", text="Keep your current dose."
    )

    answer = chat_before_correction.list_messages()[-1]
    assert (answer["text"], answer["citations"]) == ("Keep your current dose.", [])
