"""A sentinel in a held or rejected draft must reach nothing that the member can read."""

import io
import json
import re
import zipfile
from pathlib import Path

import pytest

from tests.advisor.chat import Chat, build_model_reply
from tests.reviews.queue import submit_decision

SENTINEL = "Zqsentinel"
OPENAPI = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
MEMBER_RULES = {"User", "Account", "Member", "Subscriber"}
MEMBER_GET_OPERATIONS = {
    path: operations["get"]
    for path, operations in OPENAPI["paths"].items()
    if any(MEMBER_RULES & set(rule) for rule in operations.get("get", {}).get("security", []))
}
UUID_PATTERN = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}")


@pytest.fixture(params=["held", "rejected", "edited"])
def chat(request, create_user, clinician, model_script):
    """A conversation whose first answer was drafted with the sentinel and never approved."""
    chat = Chat(create_user("history"))
    draft_text = f"I am taking {SENTINEL}. Double your metformin."
    model_script.replies.append(build_model_reply(draft_text, reasoning=[SENTINEL]))
    chat.ask_question("I take metformin. Should I change the dose?")
    (chat.review,) = [review for review in chat.list_reviews() if review.item_type == "message"]
    assert SENTINEL in chat.review.draft["text"]
    review = {"id": chat.review.id}
    if request.param == "rejected":
        assert (
            submit_decision(clinician, review, "rejected", note=f"{SENTINEL} is wrong.").status_code
            < 300
        )
    if request.param == "edited":
        assert (
            submit_decision(clinician, review, "edited", text="Keep the same dose.").status_code
            < 300
        )
    return chat


def read_body(response):
    if response.mimetype != "application/zip":
        return response.data
    with zipfile.ZipFile(io.BytesIO(response.data)) as archive:
        return b"".join(map(archive.read, archive.namelist()))


def read_member_routes(member, known_values):
    """Return each GET route's bodies, with every known id tried as its path parameter."""
    bodies = {
        path: read_body(member.get(path)) for path in MEMBER_GET_OPERATIONS if "{" not in path
    }
    listed_ids = UUID_PATTERN.findall(b"".join(bodies.values()).decode("latin-1"))
    for path in MEMBER_GET_OPERATIONS.keys() - bodies.keys():
        values = {*known_values, *(listed_ids if path.startswith("/export") else ())}
        urls = (re.sub(r"\{\w+\}", value, path) for value in values)
        bodies[path] = b"".join(read_body(member.get(url)) for url in urls)
    return bodies


def test_sentinel_is_in_no_member_route(chat, run_jobs):
    chat.member.post("/export")
    run_jobs()
    review = chat.review
    known_values = [chat.conversation_id, str(review.id), str(review.item_id), "ferritin"]

    bodies = read_member_routes(chat.member, known_values)

    assert b"metformin" in bodies["/advisor/conversations/{conversation_id}/messages"]
    assert b"Should I change the dose?" in bodies["/export/{export_id}/file"]
    assert {"/notifications", "/advisor/memory", "/home"} <= bodies.keys()
    assert [path for path, body in bodies.items() if SENTINEL.encode() in body] == []


def test_sentinel_is_in_no_socket_event(chat):
    events = chat.take_events()

    assert "message:held" in dict(events)
    assert SENTINEL not in json.dumps(events)


def test_sentinel_is_not_in_the_reply_to_a_resend(chat):
    question = chat.list_messages()[0]

    receipt = chat.send_message(question["text"], clientId=question["clientId"])

    assert receipt["answer"]["id"] == str(chat.review.item_id)
    assert SENTINEL not in json.dumps([receipt, chat.take_events()])


def test_sentinel_is_in_no_later_prompt(chat, model_script):
    chat.ask_question("Why is that?")

    later_prompt = json.dumps(model_script.requests[-1])

    assert "Should I change the dose?" in later_prompt
    assert SENTINEL not in later_prompt
