"""Helpers for tests that use the review queue."""

from tests.advisor.chat import Chat


def ask_advisor(member, text="should I stop my metformin?"):
    """Send `text` in a new conversation and return the conversation's id."""
    chat = Chat(member)
    chat.ask_question(text)
    return chat.conversation_id


def list_section(clinician, section="held"):
    return clinician.get("/reviews", query_string={"section": section}).json["items"]


def get_first_review(clinician, section="held"):
    return clinician.get(f"/reviews/{list_section(clinician, section)[0]['id']}").json


def submit_decision(clinician, review, decision, **fields):
    return clinician.post(
        f"/reviews/{review['id']}/decision", json={"decision": decision, **fields}
    )


def join_segments(segments):
    return "".join(segment["text"] for segment in segments)


def list_notification_kinds(user):
    return [item["kind"] for item in user.get("/notifications").json["items"]]
