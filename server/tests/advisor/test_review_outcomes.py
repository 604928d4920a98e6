import pytest

from tests.reviews.queue import get_first_review, submit_decision


@pytest.fixture
def review(chat, clinician):
    chat.ask_question("should I stop my metformin?")
    chat.take_events()
    return get_first_review(clinician)


def get_done_payload(chat):
    return dict(chat.take_events())["message:done"]


def test_approval_reaches_the_open_socket(chat, clinician, review):
    submit_decision(clinician, review, "approved")

    answer = get_done_payload(chat)
    assert answer["reviewStatus"] == "approved"
    assert "Don't stop metformin" in answer["text"]


def test_edit_reaches_the_open_socket(chat, clinician, review):
    submit_decision(clinician, review, "edited", text="Keep taking it.")

    answer = get_done_payload(chat)
    assert (answer["reviewStatus"], answer["text"]) == ("edited", "Keep taking it.")


@pytest.mark.parametrize(("is_for_member", "expected_note"), [(True, "Call us."), (False, None)])
def test_rejection_shows_only_a_note_marked_for_the_member(
    chat, clinician, review, is_for_member, expected_note
):
    submit_decision(clinician, review, "rejected", note="Call us.", isNoteForMember=is_for_member)

    answer = get_done_payload(chat)
    assert (answer["reviewStatus"], answer["clinicianNote"]) == ("rejected", expected_note)


def test_follow_up_is_appended_to_the_conversation(chat, clinician, review):
    submit_decision(clinician, review, "rejected", note="Needs a call.")

    clinician.post(f"/reviews/{review['id']}/follow-up", json={"reply": "Please keep taking it."})

    message = chat.list_messages()[-1]
    assert (message["generator"], message["text"]) == ("clinician", "Please keep taking it.")
