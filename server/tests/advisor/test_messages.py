from concurrent.futures import ThreadPoolExecutor
from unittest.mock import Mock
from uuid import uuid4

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from markwell.advisor import answering, service, tasks
from markwell.safety import gate
from tests.advisor.chat import Chat, get_event_names, store_falling_ferritin
from tests.results.reports import get_past_date, store_values
from tests.support.clients import record_queries
from tests.support.clock import travel_forward


def test_deltas_concatenate_to_the_final_answer(chat):
    chat.ask_question("How can I sleep better?")

    *deltas, (last_name, answer) = chat.take_events()

    assert last_name == "message:done"
    assert {name for name, _payload in deltas} == {"message:delta"}
    assert "".join(payload["text"] for _name, payload in deltas) == answer["text"]


@pytest.mark.parametrize("marker_code", ["vitamin_d", "iron", "insulin"])
def test_large_change_in_a_marker_that_is_also_a_substance_is_not_held(chat, marker_code):
    store_values(chat.member, marker_code, {get_past_date(120): 60, get_past_date(10): 12})

    answer = chat.ask_question("Is this bad?", markerCode=marker_code)

    assert answer["reviewStatus"] == "none"


def test_citation_resolves_to_the_members_record(chat):
    store_falling_ferritin(chat.member)

    (citation,) = chat.ask_question("Is this bad?", markerCode="ferritin")["citations"]

    record = chat.member.get("/results/markers/ferritin").json["results"][-1]
    assert (citation["recordId"], citation["measuredOn"]) == (record["id"], record["collectedOn"])
    assert (citation["value"], citation["unit"], citation["flag"]) == ("12", "ng/mL", "low")


def test_answer_uses_the_members_lab_units(create_user):
    chat = Chat(create_user(lab_unit_system="si"))
    store_values(chat.member, "glucose", {get_past_date(5): 90})

    assert "5.0 mmol/L" in chat.ask_question("What is my glucose?")["text"]


def test_focus_depth_sets_the_detail_of_its_own_area(chat):
    standard_text = chat.ask_question("How can I sleep better?")["text"]
    setting = {"area": "sleep", "enabled": True, "depth": "light"}
    chat.member.put("/profile/focus-areas", json={"items": [setting]})

    assert len(chat.ask_question("How can I sleep better?")["text"]) < len(standard_text)


def test_medication_question_is_held_without_a_delta(chat):
    answer = chat.ask_question("should I stop my metformin?")

    assert answer["text"] == "Sent to a clinician, usually within 24 h"
    assert get_event_names(chat) == ["message:held"]
    assert "Don't stop metformin" in chat.list_reviews()[0].draft["text"]


def test_follow_up_to_a_held_question_is_held(chat):
    chat.ask_question("Can I skip my clozapine?")

    assert chat.ask_question("Are you sure?")["reviewStatus"] == "held"


def test_new_subject_after_a_held_question_is_answered(chat):
    chat.ask_question("should I stop my metformin?")

    assert chat.ask_question("What is ApoB?")["reviewStatus"] == "none"


def test_classifier_exception_holds_the_answer(chat, monkeypatch):
    monkeypatch.setattr(gate, "find_hold_matches", Mock(side_effect=RuntimeError))

    chat.ask_question("How can I sleep better?")

    assert get_event_names(chat) == ["message:held"]
    assert chat.list_reviews()[0].hold_reasons == ["classifier_error"]


def test_asking_for_a_clinician_puts_the_question_in_the_queue(chat):
    chat.ask_question("Can I scuba dive next week?", asksClinician=True)

    (review,) = chat.list_reviews()
    assert review.hold_reasons == ["member_request"]
    assert review.draft["question"] == "Can I scuba dive next week?"


def test_medication_follow_up_after_thanks_is_held(chat):
    chat.ask_question("Can I skip my insulin?")
    chat.ask_question("Thanks")

    assert chat.ask_question("So is that a yes?")["reviewStatus"] == "held"


def test_lapsed_member_is_refused(create_user):
    receipt = Chat(create_user("lapsed")).send_message("What is ApoB?")

    assert receipt["error"]["code"] == "membership_lapsed"


def test_clinician_is_refused(clinician):
    assert Chat(clinician).send_message("What is ApoB?")["error"]["code"] == "forbidden"


def test_open_socket_is_refused_after_sign_out(chat):
    chat.member.post("/auth/logout")

    assert chat.send_message("What is ApoB?")["error"]["code"] == "unauthorized"


def test_another_members_conversation_cannot_be_joined(chat, create_user):
    chat.ask_question("What is ApoB?")

    receipt = Chat(create_user()).send_message("And LDL?", conversationId=chat.conversation_id)

    assert receipt["error"]["code"] == "not_found"


def test_events_reach_only_their_own_member(chat, create_user):
    other_chat = Chat(create_user())

    chat.ask_question("What is ApoB?")

    assert other_chat.take_events() == []


@pytest.mark.parametrize(
    "fields",
    [{"text": " "}, {"text": "a\x00b"}, {"text": 5}, {"clientId": "1"}, {"markerCode": "unknown"}],
)
def test_invalid_field_is_named_in_the_refusal(chat, fields):
    payload = {"clientId": str(uuid4()), "text": "Hello"} | fields

    error = chat.socket.emit("message:send", payload, callback=True)["error"]

    assert list(error["details"]["fields"]) == list(fields)


def test_overlong_question_is_refused_with_the_limit(chat):
    assert chat.send_message("word " * 500)["error"]["details"] == {"maxLength": 2000}


def test_question_over_the_hourly_limit_is_refused(chat, monkeypatch):
    monkeypatch.setattr(service, "MAX_QUESTIONS_PER_HOUR", 1)
    chat.ask_question("What is ApoB?")

    assert chat.send_message("What is LDL?")["error"]["code"] == "rate_limited"


def test_simultaneous_sends_of_one_message_create_one_exchange(chat):
    ids = {"clientId": str(uuid4()), "conversationId": chat.conversation_id}
    chats = [Chat(chat.member) for _ in range(4)]

    with ThreadPoolExecutor() as pool:
        answers = list(pool.map(lambda sender: sender.ask_question("What is LDL?", **ids), chats))

    assert len({answer["id"] for answer in answers}) == 1


@given(text=st.text(min_size=1, max_size=300))
@settings(max_examples=40, suppress_health_check=[HealthCheck.function_scoped_fixture])
def test_arbitrary_text_is_answered_or_refused_as_invalid(chat, text):
    receipt = chat.send_message(text)

    outcome = receipt["error"]["code"] if "error" in receipt else receipt["answer"]["status"]
    assert outcome in ("complete", "urgent", "validation_failed")


def test_resend_creates_no_duplicate(chat):
    client_id = str(uuid4())

    receipts = [chat.send_message("Should I take iron?", clientId=client_id) for _ in range(2)]

    assert receipts[0] == receipts[1]
    assert (len(chat.list_messages()), len(chat.list_reviews())) == (2, 1)


def test_failed_answer_is_generated_again_on_resend(chat, monkeypatch):
    client_id = str(uuid4())
    with monkeypatch.context() as patch:
        patch.setattr(answering, "generate_answer", Mock(side_effect=RuntimeError))
        assert chat.ask_question("What is ApoB?", clientId=client_id)["status"] == "failed"

    assert chat.ask_question("What is ApoB?", clientId=client_id)["status"] == "complete"


def test_answer_is_stored_when_the_connection_drops_during_generation(chat, monkeypatch):
    generate_answer = answering.generate_answer

    def disconnect_and_generate(*arguments, **keywords):
        chat.socket.disconnect()
        return generate_answer(*arguments, **keywords)

    monkeypatch.setattr(answering, "generate_answer", disconnect_and_generate)

    chat.send_message("How can I sleep better?")

    assert "seven to nine hours" in chat.list_messages()[-1]["text"]


@pytest.mark.usefixtures("model_script")
def test_answer_left_pending_by_a_crash_is_finished_by_the_periodic_job(app, chat, monkeypatch):
    monkeypatch.setattr(answering, "generate_model_answer", Mock(side_effect=SystemExit))
    with pytest.raises(SystemExit):
        chat.send_message("How can I sleep better?")
    assert chat.list_messages()[-1]["status"] == "pending"

    with travel_forward(minutes=3), app.app_context():
        tasks.finish_abandoned_answers()

    assert "seven to nine hours" in chat.list_messages()[-1]["text"]


def test_marker_question_queries_no_daily_data(app, chat):
    store_falling_ferritin(chat.member)

    with record_queries(app) as statements:
        chat.ask_question("Why is my ferritin low?")

    assert not any("daily_metrics" in statement for statement in statements)
